import Activity from 'lucide-react-native/icons/activity';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { useAlertPreview } from '../../hooks/useAlertPreview';
import { useAreAlertsOn, useDeviceState } from '../../services/alerts/deviceState';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { spacing } from '../../styles/tokens';
import { formatNumber } from '../../utils/formatNumber';
import { useEnableAlerts } from '../alerts/useEnableAlerts';
import { Card } from '../ui/card/Card';
import { IconTile } from '../ui/icon-tile/IconTile';
import { Icon } from '../ui/icon/Icon';
import { Switch } from '../ui/switch/Switch';
import { Text } from '../ui/text/Text';

function AlertPreview() {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const { data: count, isError } = useAlertPreview();

  return (
    <View style={styles.preview}>
      <Icon icon={Activity} size={16} color="accent" />
      <Text variant="caption" color="textSecondary" aria-live="polite" style={styles.labels}>
        {count === undefined ? (
          t(isError ? 'push.previewFailed' : 'push.previewLoading')
        ) : (
          <Trans
            t={t}
            i18nKey="push.preview"
            count={count}
            values={{ total: formatNumber(count) }}
            components={{ bold: <Text weight="bold" color="text" /> }}
          />
        )}
      </Text>
    </View>
  );
}

export function PushAlertsCard() {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const { deviceSync } = useServices();
  const { enableAlerts, isEnabling } = useEnableAlerts();
  const isOn = useAreAlertsOn();
  const isDeleting = useDeviceState(({ tokensToDelete }) => tokensToDelete.length > 0);
  const hasFailed = useStore(deviceSync.statusStore, (status) => status.hasFailed);

  function getStatusText(): string {
    if (isOn) return t('push.on');
    if (isEnabling) return t('push.turningOn');
    if (isDeleting) return t(hasFailed ? 'push.deletionQueued' : 'push.deleting');
    return t('push.off');
  }

  return (
    <Card padded={false}>
      <View style={styles.row}>
        <IconTile icon={isOn ? BellRing : BellOff} tone={isOn ? 'accent' : 'neutral'} size={40} />
        <View style={styles.labels}>
          <Text variant="subheading">{t('push.title')}</Text>
          <Text variant="caption" color="textMuted" aria-live="polite">
            {getStatusText()}
          </Text>
        </View>
        <Switch
          label={t('push.title')}
          value={isOn || isEnabling}
          disabled={isEnabling}
          onValueChange={(value) => (value ? enableAlerts() : void deviceSync.disable())}
        />
      </View>
      {isOn && <AlertPreview />}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  labels: { flex: 1 },
  preview: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
