import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsCompact } from '../../hooks/useEffectiveWidth';
import { useIsIndicatorAlertOn } from '../../hooks/useIndicatorAlert';
import { useLanguage } from '../../i18n/i18n';
import type { Indicator } from '../../services/api/types';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/tokens';
import { formatPercent } from '../../utils/formatNumber';
import { formatIndicatorValue, formatReleaseTime } from '../../utils/formatRelease';
import { getReleaseStatus } from '../../utils/releaseSchedule';
import { Card } from '../ui/card/Card';
import { IconButton } from '../ui/icon-button/IconButton';
import { Icon } from '../ui/icon/Icon';
import { Text } from '../ui/text/Text';
import { Touchable } from '../ui/touchable/Touchable';
import { CountdownTile } from './CountdownTile';
import { describeCountdown } from './describeCountdown';
import { ReleaseHistory } from './ReleaseHistory';
import { StarRating } from './StarRating';

interface IndicatorCardProps {
  indicator: Indicator;
  now: number;
  /** Expands the card. It stays expanded when this turns false. */
  isTarget: boolean;
  onAlertPress: () => void;
}

const CHEVRON_SIZE = 16;

export function IndicatorCard({ indicator, now, isTarget, onAlertPress }: IndicatorCardProps) {
  const { t } = useTranslation('home');
  const language = useLanguage();
  const { code, latestValue, impactScore, stars } = indicator;
  const isAlertOn = useIsIndicatorAlertOn(code);
  const isCompact = useIsCompact();
  const [isExpanded, setIsExpanded] = useState(false);
  if (isTarget && !isExpanded) setIsExpanded(true);

  const name = t(`indicatorNames.${code}`);
  const status = getReleaseStatus(indicator, now);
  const schedule =
    status.kind === 'upcoming'
      ? formatReleaseTime(status.releaseAt, now, language)
      : t(`calendar.${status.kind}`);
  const value = formatIndicatorValue(latestValue, indicator, language);
  const impact =
    impactScore === null
      ? t('calendar.notMeasured')
      : t('calendar.averageMove', { percent: formatPercent(impactScore) });
  // Beside "awaiting value", the previous value would read as the new one.
  const showsValue = status.kind !== 'awaitingValue';
  const description = [
    name,
    schedule,
    status.kind === 'upcoming' && describeCountdown(status.countdown, t),
    showsValue && `${t('calendar.latest')} ${value}`,
    stars !== null && t('calendar.stars', { stars }),
    impact,
  ];

  return (
    <Card padded={false} testID={`indicator-${code}`}>
      <View style={styles.header}>
        <Touchable
          feedback="highlight"
          aria-label={description.filter(Boolean).join(', ')}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={[styles.summary, isCompact && styles.compactSummary]}
        >
          <CountdownTile status={status} />
          <View style={[styles.labels, isCompact && styles.compactLabels]}>
            <Text weight="semibold">{name}</Text>
            {showsValue ? (
              <Text variant="caption" color="textMuted">
                {schedule}
                {isCompact ? '\n' : ' · '}
                {t('calendar.latest')}
                {'\u00A0'}
                <Text weight="semibold" color="text">
                  {value}
                </Text>
              </Text>
            ) : (
              <Text variant="caption" weight="semibold" color="accent">
                {schedule}
              </Text>
            )}
            <View style={styles.impact}>
              {stars !== null && <StarRating stars={stars} />}
              <Text variant="micro" color="textMuted">
                {impact}
              </Text>
            </View>
          </View>
          {!isCompact && <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={CHEVRON_SIZE} />}
        </Touchable>
        {/* A sibling of the summary, because screen readers skip a button inside a button. */}
        <IconButton
          icon={isAlertOn ? BellRing : Bell}
          size={18}
          color={isAlertOn ? 'accent' : 'textMuted'}
          filled={isAlertOn}
          label={t(isAlertOn ? 'calendar.alertsOn' : 'calendar.alertsOff', { name })}
          onPress={onAlertPress}
          style={[styles.bell, !isCompact && styles.bellBeforeChevron]}
        />
      </View>
      {isExpanded && <ReleaseHistory indicator={indicator} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'center' },
  summary: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  labels: { flex: 1, gap: 1, marginLeft: spacing.sm, marginRight: MIN_TOUCH_SIZE - spacing.sm },
  compactSummary: { paddingHorizontal: spacing.xs },
  compactLabels: { marginLeft: spacing.xs },
  impact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    marginTop: 2,
  },
  bell: { position: 'absolute', right: 0 },
  bellBeforeChevron: { right: CHEVRON_SIZE + spacing.xs },
});
