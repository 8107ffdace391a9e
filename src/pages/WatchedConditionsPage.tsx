import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Layers from 'lucide-react-native/icons/layers';
import Tag from 'lucide-react-native/icons/tag';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';

import { FuturesLabelTable } from '../components/settings/FuturesLabelTable';
import { QueryContent, SettingsSubpage } from '../components/settings/SettingsSubpage';
import { ThresholdTiles } from '../components/settings/ThresholdTiles';
import { TopicCard } from '../components/settings/TopicCard';
import { formatCoinList, useSettingLabels } from '../components/settings/useSettingLabels';
import { Text } from '../components/ui/text/Text';
import { useAlertConditions } from '../hooks/useAlertConditions';
import { useAlertPreferences } from '../services/alerts/alertPreferences';
import type { AlertConditions } from '../services/api/types';

function ConditionCards({ conditions }: { conditions: AlertConditions }) {
  const { t } = useTranslation('settings', { keyPrefix: 'conditions' });
  const { t: translateSettings } = useTranslation('settings');
  const { formatDuration, formatThreshold } = useSettingLabels();
  const enabledCount = useAlertPreferences(
    ({ indicatorAlerts }) => indicatorAlerts.filter(({ enabled }) => enabled).length,
  );
  const { whaleNotionalUsd, priceMovePct } = conditions;
  const majorCoins = formatCoinList(conditions.majorSymbols);
  const cooldown = formatDuration(conditions.priceMoveCooldownMinutes);
  const liquidationAmount = formatThreshold(conditions.liquidationNotionalUsd);
  const groupingAmount = formatThreshold(conditions.groupingBypassNotionalUsd);

  return (
    <>
      <Text variant="caption" color="textMuted">
        {t('intro')}
      </Text>
      <TopicCard icon={Waves} title={t('whaleTitle')} caption={t('whaleScope')}>
        <ThresholdTiles
          tiles={[
            { label: majorCoins, value: formatThreshold(whaleNotionalUsd.major) },
            { label: t('otherCoins'), value: formatThreshold(whaleNotionalUsd.other) },
          ]}
        />
      </TopicCard>
      <TopicCard icon={Tag} title={t('labelTitle')}>
        <Text variant="caption" color="textMuted">
          {t('labelRule', { minutes: conditions.openInterestWindowMinutes })}
        </Text>
        <FuturesLabelTable changePct={conditions.openInterestChangePct} />
        <Text variant="caption" color="textMuted">
          {t('otherwise')}{' '}
          <Text weight="semibold" color="textSecondary">
            {translateSettings('types.largeTrade')}
          </Text>
        </Text>
      </TopicCard>
      <TopicCard
        icon={TrendingUp}
        title={t('priceMoveTitle')}
        caption={t('priceMoveScope', { minutes: conditions.priceMoveWindowMinutes })}
      >
        <ThresholdTiles
          tiles={[
            { label: majorCoins, value: `${priceMovePct.major}%` },
            { label: t('otherCoins'), value: `${priceMovePct.other}%` },
            { label: t('cooldown'), value: cooldown, isExact: true },
          ]}
        />
      </TopicCard>
      <TopicCard icon={Zap} title={t('liquidationTitle')} caption={t('liquidationScope')}>
        <ThresholdTiles tiles={[{ label: t('liquidationLabel'), value: liquidationAmount }]} />
      </TopicCard>
      <TopicCard
        icon={CalendarClock}
        title={t('releasesTitle')}
        caption={t('releasesScope', { enabledCount })}
      >
        <Text variant="caption" color="textMuted">
          {t('releasesRule')}
        </Text>
      </TopicCard>
      <TopicCard
        icon={Layers}
        title={translateSettings('grouping.title')}
        caption={t('groupingScope')}
      >
        <ThresholdTiles tiles={[{ label: t('groupingLabel'), value: groupingAmount }]} />
      </TopicCard>
    </>
  );
}

export function WatchedConditionsPage() {
  const { t } = useTranslation('settings');
  const query = useAlertConditions();

  return (
    <SettingsSubpage title={t('conditions.title')}>
      <QueryContent query={query}>
        {(conditions) => <ConditionCards conditions={conditions} />}
      </QueryContent>
    </SettingsSubpage>
  );
}
