import { useMutation } from '@tanstack/react-query';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useIndicatorAlert } from '../../hooks/useIndicatorAlert';
import { useNow } from '../../hooks/useNow';
import { useLanguage } from '../../i18n/i18n';
import { LEAD_MINUTES } from '../../services/alerts/alertPreferences';
import { useAreAlertsOn, useDeviceState } from '../../services/alerts/deviceState';
import type { Indicator, IndicatorAlert, LeadMinutes } from '../../services/api/types';
import { spacing } from '../../styles/tokens';
import { formatReleaseTime } from '../../utils/formatRelease';
import { getCountdown } from '../../utils/releaseSchedule';
import { describeCountdown } from '../calendar/describeCountdown';
import { Banner } from '../ui/banner/Banner';
import { Button } from '../ui/button/Button';
import { Checkbox } from '../ui/checkbox/Checkbox';
import { IconTile } from '../ui/icon-tile/IconTile';
import { Icon } from '../ui/icon/Icon';
import { ListGroup } from '../ui/list-group/ListGroup';
import { ListRow } from '../ui/list-row/ListRow';
import { Sheet } from '../ui/sheet/Sheet';
import { Switch } from '../ui/switch/Switch';
import { Text } from '../ui/text/Text';
import { showToast } from '../ui/toast/toastStore';
import { PermissionBanner } from './PermissionBanner';
import { useEnableAlerts } from './useEnableAlerts';

interface IndicatorAlertSheetProps {
  /** Null closes the sheet. */
  indicator: Indicator | null;
  /** The indicator's name in the displayed language. */
  name: string;
  onClose: () => void;
}

const DEFAULT_LEADS: LeadMinutes[] = [15];

function AlertsOffNotice() {
  const { t } = useTranslation('alerts');
  const { enableAlerts, isEnabling } = useEnableAlerts();
  const areAlertsOn = useAreAlertsOn();
  const isBlocked = useDeviceState((state) => state.isBlocked);

  if (areAlertsOn) return null;
  if (isBlocked) return <PermissionBanner />;
  const action = { label: t('sheet.turnOn'), onPress: enableAlerts, isPending: isEnabling };
  return (
    <Banner
      tone="accent"
      icon={BellOff}
      title={t('sheet.alertsOffTitle')}
      message={t('sheet.alertsOffMessage')}
      action={action}
    />
  );
}

const NO_BREAK_SPACE = '\u00A0';

function NextRelease({ releaseAt, now }: { releaseAt: number | null; now: number }) {
  const { t } = useTranslation('alerts');
  const { t: translateHome } = useTranslation('home');
  const language = useLanguage();

  if (releaseAt === null || releaseAt <= now) return t('sheet.noNextRelease');
  return (
    <>
      {t('sheet.nextRelease', { time: formatReleaseTime(releaseAt, now, language) })}
      {' · '}
      <Text weight="semibold" color="accent">
        {describeCountdown(getCountdown(releaseAt, now), translateHome).replaceAll(
          ' ',
          NO_BREAK_SPACE,
        )}
      </Text>
    </>
  );
}

function OpenSheet({
  indicator,
  name,
  onClose,
}: IndicatorAlertSheetProps & { indicator: Indicator }) {
  const { t } = useTranslation(['alerts', 'common']);
  const language = useLanguage();
  const now = useNow(10_000);
  const { deviceSync } = useServices();
  const { code, nextReleaseAt } = indicator;
  const savedAlert = useIndicatorAlert(code);
  const [draft, setDraft] = useState<IndicatorAlert | null>(null);
  const alert = draft ?? savedAlert ?? { indicatorCode: code, enabled: false, leads: [] };

  const { mutate, isPending } = useMutation({
    mutationFn: () => deviceSync.saveIndicatorAlert(alert),
    onError() {
      setDraft(null);
      showToast({
        tone: 'error',
        title: t('sheet.saveFailedTitle'),
        message: t('sheet.saveFailedMessage'),
      });
    },
  });

  function setEnabled(enabled: boolean): void {
    const leads = enabled && alert.leads.length === 0 ? DEFAULT_LEADS : alert.leads;
    setDraft({ ...alert, enabled, leads });
  }

  function setLead(lead: LeadMinutes, isChecked: boolean): void {
    const checkedLeads = alert.enabled ? alert.leads : [];
    const leads = LEAD_MINUTES.filter((other) =>
      other === lead ? isChecked : checkedLeads.includes(other),
    );
    setDraft({ ...alert, enabled: true, leads });
  }

  function describeLead(lead: LeadMinutes): string | undefined {
    if (nextReleaseAt === null) return undefined;
    const time = nextReleaseAt - lead * 60_000;
    return time > now ? formatReleaseTime(time, now, language) : t('sheet.fromNextRelease');
  }

  const isResultOnly = alert.enabled && alert.leads.length === 0;

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={name}
      subtitle={<NextRelease releaseAt={nextReleaseAt} now={now} />}
      leading={<IconTile icon={BellRing} tone="accent" size={44} />}
    >
      <AlertsOffNotice />
      <ListGroup>
        <ListRow
          title={t('sheet.switchLabel')}
          trailing={
            <Switch
              label={t('sheet.switchLabel')}
              value={alert.enabled}
              onValueChange={setEnabled}
              disabled={isPending}
            />
          }
        />
      </ListGroup>
      <Text variant="caption" weight="medium" color="textMuted">
        {t('sheet.leadsTitle')}
      </Text>
      <ListGroup>
        {LEAD_MINUTES.map((lead) => (
          <Checkbox
            key={lead}
            label={t(`sheet.leads.lead${lead}`)}
            detail={describeLead(lead)}
            isChecked={alert.enabled && alert.leads.includes(lead)}
            onChange={(isChecked) => setLead(lead, isChecked)}
            disabled={isPending}
          />
        ))}
      </ListGroup>
      <View style={styles.note}>
        <Icon icon={Info} size={14} />
        <Text variant="caption" color="textMuted" style={styles.noteText}>
          {t(isResultOnly ? 'sheet.resultOnlyNote' : 'sheet.resultNote')}
        </Text>
      </View>
      <Button
        label={t('common:actions.save')}
        isPending={isPending}
        onPress={() => (draft === null ? onClose() : mutate(undefined, { onSuccess: onClose }))}
      />
    </Sheet>
  );
}

export function IndicatorAlertSheet({ indicator, ...props }: IndicatorAlertSheetProps) {
  return indicator && <OpenSheet key={indicator.code} indicator={indicator} {...props} />;
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  noteText: { flex: 1 },
});
