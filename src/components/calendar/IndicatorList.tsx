import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNow } from '../../hooks/useNow';
import type { Indicator, IndicatorCode } from '../../services/api/types';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/tokens';
import { IndicatorAlertSheet } from '../alerts/IndicatorAlertSheet';
import { Button } from '../ui/button/Button';
import { IndicatorCard } from './IndicatorCard';
import { NextUpLine } from './NextUpLine';

export interface IndicatorTargetProps {
  /** The card to expand and scroll to. The list resets it through `onTargetChange` afterwards. */
  targetCode: IndicatorCode | undefined;
  onTargetChange: (code: IndicatorCode | undefined) => void;
  scrollToView: (view: View | null) => void;
}

interface IndicatorListProps extends IndicatorTargetProps {
  indicators: Indicator[];
  /** Called after "Show fewer". */
  onCollapse: () => void;
}

export const COLLAPSED_CARD_COUNT = 5;
/** Divides a minute, so a countdown to a release on a whole minute changes on time. */
const COUNTDOWN_INTERVAL_MS = 10_000;

export function IndicatorList({
  indicators,
  targetCode,
  onTargetChange,
  scrollToView,
  onCollapse,
}: IndicatorListProps) {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const now = useNow(COUNTDOWN_INTERVAL_MS);
  const [isShowingAll, setIsShowingAll] = useState(false);
  const [alertCode, setAlertCode] = useState<IndicatorCode | null>(null);
  const targetRef = useRef<View>(null);

  const targetIndex = indicators.findIndex(({ code }) => code === targetCode);
  if (targetIndex >= COLLAPSED_CARD_COUNT && !isShowingAll) setIsShowingAll(true);

  const revealTarget = useEffectEvent(() => {
    scrollToView(targetRef.current);
    onTargetChange(undefined);
  });
  useEffect(() => {
    if (targetCode === undefined) return undefined;
    // The card has its final position one frame after it expands.
    const frame = requestAnimationFrame(() => revealTarget());
    return () => cancelAnimationFrame(frame);
  }, [targetCode]);

  function toggleShowingAll(): void {
    setIsShowingAll(!isShowingAll);
    if (isShowingAll) onCollapse();
  }

  return (
    <View style={styles.list}>
      <NextUpLine indicators={indicators} now={now} onPress={onTargetChange} />
      {indicators.slice(0, isShowingAll ? undefined : COLLAPSED_CARD_COUNT).map((indicator) => (
        <View
          key={indicator.code}
          ref={indicator.code === targetCode ? targetRef : null}
          collapsable={false}
        >
          <IndicatorCard
            indicator={indicator}
            now={now}
            isTarget={indicator.code === targetCode}
            onAlertPress={() => setAlertCode(indicator.code)}
          />
        </View>
      ))}
      {indicators.length > COLLAPSED_CARD_COUNT && (
        <Button
          variant="text"
          icon={isShowingAll ? ChevronUp : ChevronDown}
          label={
            isShowingAll
              ? t('calendar.showFewer')
              : t('calendar.showAll', { indicatorCount: indicators.length })
          }
          onPress={toggleShowingAll}
          style={styles.toggle}
        />
      )}
      <IndicatorAlertSheet
        indicator={indicators.find(({ code }) => code === alertCode) ?? null}
        name={alertCode === null ? '' : t(`indicatorNames.${alertCode}`)}
        onClose={() => setAlertCode(null)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: spacing.xs },
  toggle: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
}));
