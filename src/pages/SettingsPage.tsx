import { useScrollToTop } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Database from 'lucide-react-native/icons/database';
import Info from 'lucide-react-native/icons/info';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { PermissionBanner } from '../components/alerts/PermissionBanner';
import { AlertTypeList } from '../components/settings/AlertTypeList';
import { AppearanceSettings } from '../components/settings/AppearanceSettings';
import { DeliverySettings } from '../components/settings/DeliverySettings';
import { PushAlertsCard } from '../components/settings/PushAlertsCard';
import { Banner } from '../components/ui/banner/Banner';
import { Button } from '../components/ui/button/Button';
import { ListGroup } from '../components/ui/list-group/ListGroup';
import { ListRow } from '../components/ui/list-row/ListRow';
import { PageHeader } from '../components/ui/page-header/PageHeader';
import { Screen } from '../components/ui/screen/Screen';
import { SectionHeader } from '../components/ui/section-header/SectionHeader';
import { useServices } from '../context/ServicesContext';
import { useFormatters } from '../hooks/useFormatters';
import { useSources } from '../hooks/useSources';
import type { PageProps } from '../navigation/routes';
import { DEFAULT_ALERT_TYPES, OPT_IN_ALERT_TYPES } from '../services/alerts/alertSchema';
import { useAreAlertsOn, useDeviceState } from '../services/alerts/deviceState';
import { spacing } from '../styles/tokens';

function useSourceSummary(): string | undefined {
  const { t } = useTranslation('settings');
  const { formatTimestamp } = useFormatters();
  const sources = useSources().data?.items ?? [];
  const delayedCount = sources.filter(({ isStale }) => isStale).length;
  const updatedAt = Math.max(0, ...sources.map((source) => source.updatedAt ?? 0));

  if (delayedCount > 0) return t('sources.delayedCount', { delayedCount });
  return updatedAt > 0 ? t('sources.updated', { time: formatTimestamp(updatedAt) }) : undefined;
}

export function SettingsPage({ navigation }: PageProps<'Settings'>) {
  const { t } = useTranslation('settings');
  const { deviceSync } = useServices();
  const areAlertsOn = useAreAlertsOn();
  const isDeletionQueued = useDeviceState(({ tokensToDelete }) => tokensToDelete.length > 0);
  const hasUnsavedChanges = useStore(deviceSync.statusStore, (status) => status.hasUnsavedChanges);
  const sourceSummary = useSourceSummary();
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  const openConditions = () => navigation.navigate('WatchedConditions');

  return (
    <Screen testID="settings-page">
      <PageHeader title={t('title')} />
      {areAlertsOn && hasUnsavedChanges && (
        <Banner
          icon={CloudOff}
          title={t('push.unsavedTitle')}
          message={t('push.unsavedMessage')}
          style={styles.unsavedBanner}
        />
      )}
      <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
        <PermissionBanner style={styles.permissionBanner} />
        <PushAlertsCard />
        {areAlertsOn && (
          <>
            <SectionHeader
              size="small"
              title={t('sections.defaultAlerts')}
              trailing={
                <Button variant="text" label={t('conditions.title')} onPress={openConditions} />
              }
            />
            <AlertTypeList alertTypes={DEFAULT_ALERT_TYPES} />
            <SectionHeader size="small" title={t('sections.optInAlerts')} />
            <AlertTypeList alertTypes={OPT_IN_ALERT_TYPES} />
            <SectionHeader size="small" title={t('sections.delivery')} />
            <DeliverySettings />
          </>
        )}
        <ListGroup style={styles.links}>
          {!areAlertsOn && (
            <ListRow icon={ScanEye} title={t('conditions.title')} onPress={openConditions} />
          )}
          <ListRow
            icon={ShieldCheck}
            title={t('storedData.title')}
            value={t(
              areAlertsOn || isDeletionQueued ? 'storedData.oneRecord' : 'storedData.nothing',
            )}
            onPress={() => navigation.navigate('StoredData')}
          />
        </ListGroup>
        <SectionHeader size="small" title={t('sections.appearance')} />
        <AppearanceSettings />
        <SectionHeader size="small" title={t('sections.about')} />
        <ListGroup>
          <ListRow
            icon={Database}
            title={t('sources.title')}
            value={sourceSummary}
            onPress={() => navigation.navigate('DataSources')}
          />
          <ListRow
            icon={Info}
            title={t('about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </ListGroup>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.xl },
  unsavedBanner: { marginHorizontal: spacing.md, marginBottom: spacing.xs },
  permissionBanner: { marginBottom: spacing.xs },
  links: { marginTop: spacing.xs },
});
