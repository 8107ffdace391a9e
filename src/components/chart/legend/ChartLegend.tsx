import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { useTheme } from '../../../context/ThemeContext';
import type { OverlayToggles } from '../../../hooks/useChartPreferences';
import { radii, spacing } from '../../../styles/tokens';
import type { Crosshair } from '../geometry/crosshair';
import type { Legend } from '../geometry/legend';
import { LegendItem } from './LegendItem';

interface ChartLegendProps {
  legend: DerivedValue<Legend>;
  crosshair: SharedValue<Crosshair | null>;
  overlays: OverlayToggles;
  priceCharacterCount: number;
}

const PRICE_FIELDS = ['open', 'high', 'low', 'close'] as const;

/** The values of the candle under the crosshair, or of the latest one. */
export function ChartLegend({
  legend,
  crosshair,
  overlays,
  priceCharacterCount,
}: ChartLegendProps) {
  const { t } = useTranslation('chart');
  const { surfaceRaised, background } = useTheme().colors;
  const highlight = useAnimatedStyle(() => ({
    backgroundColor: crosshair.get() === null ? background : surfaceRaised,
  }));
  const price = { legend, characterCount: priceCharacterCount };

  return (
    <Animated.View aria-hidden style={[styles.legend, highlight]}>
      {PRICE_FIELDS.map((field) => (
        <LegendItem key={field} {...price} field={field} label={t(`legend.${field}`)} />
      ))}
      <LegendItem legend={legend} field="change" characterCount={8} />
      <LegendItem
        legend={legend}
        field="volume"
        label={t('legend.volume')}
        characterCount={7}
        color="textSecondary"
      />
      {overlays.sma && <LegendItem {...price} field="sma20" label="SMA 20" color="sma20" />}
      {overlays.ema && (
        <View style={styles.group}>
          <LegendItem {...price} field="ema20" label="EMA 20" color="ema20" />
          <LegendItem {...price} field="ema50" label="50" color="ema50" />
          <LegendItem {...price} field="ema200" label="200" color="ema200" />
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    marginHorizontal: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: radii.sm,
  },
  group: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
