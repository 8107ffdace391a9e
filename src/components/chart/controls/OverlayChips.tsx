import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { OverlayName, OverlayToggles } from '../../../hooks/useChartPreferences';
import { spacing } from '../../../styles/tokens';
import { Chip } from '../../ui/chip/Chip';

interface OverlayChipsProps {
  overlays: OverlayToggles;
  onChange: (name: OverlayName, isVisible: boolean) => void;
}

const OVERLAY_NAMES = ['sma', 'ema', 'rsi', 'volume', 'levels', 'whales'] as const;

export function OverlayChips({ overlays, onChange }: OverlayChipsProps) {
  const { t } = useTranslation('chart');

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {OVERLAY_NAMES.map((name) => (
        <Chip
          key={name}
          role="checkbox"
          label={t(`overlays.${name}`)}
          isSelected={overlays[name]}
          onPress={() => onChange(name, !overlays[name])}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Tighter than `ChipRow`, so that all six fit on most phones.
  row: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
  },
});
