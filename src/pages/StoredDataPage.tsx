import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryContent, SettingsSubpage } from '../components/settings/SettingsSubpage';
import { formatCoinList, useSettingLabels } from '../components/settings/useSettingLabels';
import { EmptyState } from '../components/ui/empty-state/EmptyState';
import { ListGroup } from '../components/ui/list-group/ListGroup';
import { Text } from '../components/ui/text/Text';
import { useDeviceRecord } from '../hooks/useDeviceRecord';
import { useFormatters } from '../hooks/useFormatters';
import { MARKET_ALERT_TYPES } from '../services/alerts/alertSchema';
import { useDeviceState } from '../services/alerts/deviceState';
import type { DeviceRecord, IndicatorAlert } from '../services/api/types';
import { spacing } from '../styles/tokens';
import { MISSING_VALUE } from '../utils/formatNumber';

const VISIBLE_TOKEN_LENGTH = 6;

function FieldList({ fields }: { fields: [label: string, value: string][] }) {
  return (
    <ListGroup>
      {fields.map(([label, value]) => (
        <View key={label} accessible style={styles.field}>
          <Text color="textMuted">{label}</Text>
          <Text weight="medium" align="right" style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
    </ListGroup>
  );
}

function RecordFields({ record }: { record: DeviceRecord }) {
  const { t } = useTranslation(['settings', 'alerts', 'home']);
  const { formatTimestamp } = useFormatters();
  const { formatGrouping, formatMinAmount, formatQuietHours } = useSettingLabels();
  const token = useDeviceState((state) => state.registration?.token ?? state.tokensToDelete[0]);
  const { settings } = record;

  const joinLines = (lines: string[]) => lines.join('\n') || t('storedData.none');
  const enabledTypes = MARKET_ALERT_TYPES.filter((type) => settings.types[type]);
  const coins = settings.symbols === null ? t('coins.all') : formatCoinList(settings.symbols);

  function describeIndicatorAlert({ indicatorCode, enabled, leads }: IndicatorAlert): string {
    const name = t(`home:indicatorNames.${indicatorCode}`);
    const states = enabled ? leads.map((lead) => t(`alerts:sheet.leads.lead${lead}`)) : [t('off')];
    return [name, ...states].join(' · ');
  }

  return (
    <>
      <Text variant="caption" color="textMuted">
        {t('storedData.intro')}
      </Text>
      <FieldList
        fields={[
          // The token is a credential, so only its end is shown.
          [t('storedData.token'), `•••• ${token?.slice(-VISIBLE_TOKEN_LENGTH) ?? ''}`],
          [t('storedData.platform'), t(`storedData.platforms.${record.platform}`)],
          [t('storedData.registeredAt'), formatTimestamp(record.registeredAt)],
          [t('storedData.updatedAt'), formatTimestamp(record.updatedAt)],
          [
            t('storedData.testedAt'),
            record.testedAt ? formatTimestamp(record.testedAt) : MISSING_VALUE,
          ],
        ]}
      />
      <FieldList
        fields={[
          [t('storedData.alertTypes'), joinLines(enabledTypes.map((type) => t(`types.${type}`)))],
          [t('coins.title'), coins || t('storedData.none')],
          [t('minAmount.title'), formatMinAmount(settings.minNotionalUsd)],
          [t('grouping.title'), formatGrouping(settings.groupingMinutes)],
          [t('quietHours.title'), formatQuietHours(settings.quietHours)],
          [t('storedData.timeZone'), settings.timeZone],
          [t('language.title'), t(`language.${settings.language}`)],
          [
            t('storedData.indicatorAlerts'),
            joinLines(settings.indicatorAlerts.map(describeIndicatorAlert)),
          ],
        ]}
      />
      <Text variant="caption" color="textMuted">
        {t('storedData.footnote')}
      </Text>
    </>
  );
}

export function StoredDataPage() {
  const { t } = useTranslation('settings');
  const query = useDeviceRecord();

  return (
    <SettingsSubpage title={t('storedData.title')}>
      <QueryContent query={query}>
        {(record) =>
          record === null ? (
            <EmptyState
              icon={ShieldCheck}
              title={t('storedData.emptyTitle')}
              message={t('storedData.emptyMessage')}
            />
          ) : (
            <RecordFields record={record} />
          )
        }
      </QueryContent>
    </SettingsSubpage>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', gap: spacing.md, padding: spacing.sm },
  value: { flex: 1 },
});
