import { useFocusEffect } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AlertList } from '../components/alerts/AlertList';
import { ClearAlertsButton } from '../components/alerts/ClearAlertsButton';
import { PermissionBanner } from '../components/alerts/PermissionBanner';
import { Banner } from '../components/ui/banner/Banner';
import { EmptyState } from '../components/ui/empty-state/EmptyState';
import { PageHeader } from '../components/ui/page-header/PageHeader';
import { Screen } from '../components/ui/screen/Screen';
import { useServices } from '../context/ServicesContext';
import { useFormatters } from '../hooks/useFormatters';
import { useIsOnline } from '../hooks/useIsOnline';
import { openAlert } from '../navigation/openAlert';
import { useAppNavigation } from '../navigation/routes';
import { markAllAlertsRead, useAlertHistory } from '../services/alerts/alertHistory';
import { useAreAlertsOn, useDeviceState } from '../services/alerts/deviceState';
import type { Alert } from '../services/api/types';
import { spacing } from '../styles/tokens';

function IncompleteHistoryBanner() {
  const { t } = useTranslation(['alerts', 'common']);
  const { formatTimestamp } = useFormatters();
  const { deviceSync } = useServices();
  const isOnline = useIsOnline();
  const hasFailed = useStore(deviceSync.statusStore, (status) => status.hasFailed);
  const recoveredUntil = useDeviceState(({ registration }) => registration?.recoveredUntil);

  if (recoveredUntil === undefined || (isOnline && !hasFailed)) return null;
  return (
    <Banner
      icon={CloudOff}
      title={t(isOnline ? 'incomplete.title' : 'common:dataStatus.offline')}
      message={t('incomplete.message', { time: formatTimestamp(recoveredUntil) })}
      action={{
        label: t('common:actions.retry'),
        icon: RefreshCw,
        onPress: () => deviceSync.sync(),
      }}
      style={styles.banner}
    />
  );
}

export function AlertsPage() {
  const { t } = useTranslation('alerts');
  const navigation = useAppNavigation();
  const { deviceSync } = useServices();
  const entries = useAlertHistory((history) => history.entries);
  const areAlertsOn = useAreAlertsOn();
  const openEntry = useCallback((alert: Alert) => openAlert(navigation, alert), [navigation]);

  // The unread dots stay while the list is visible, and clear when the user leaves it.
  useFocusEffect(
    useCallback(() => {
      void deviceSync.sync();
      return markAllAlertsRead;
    }, [deviceSync]),
  );

  const setUpAction = {
    label: t('empty.action'),
    onPress: () => navigation.navigate('SettingsTab', { screen: 'Settings', pop: true }),
  };

  return (
    <Screen testID="alerts-page">
      <PageHeader title={t('title')} trailing={entries.length > 0 && <ClearAlertsButton />} />
      <PermissionBanner style={styles.banner} />
      <IncompleteHistoryBanner />
      {entries.length > 0 ? (
        <AlertList entries={entries} onPressEntry={openEntry} />
      ) : (
        <ScrollView contentContainerStyle={styles.emptyContent}>
          <EmptyState
            icon={Bell}
            title={t('empty.title')}
            message={t(areAlertsOn ? 'empty.onMessage' : 'empty.offMessage')}
            action={areAlertsOn ? undefined : setUpAction}
          />
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.md, marginBottom: spacing.xs },
  emptyContent: { flexGrow: 1 },
});
