import type { ReactNode } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { createThemedStyles } from '../../../styles/createThemedStyles';
import { fontFamilies, radii } from '../../../styles/tokens';
import { DrawingLabels } from '../drawing/DrawingLabels';
import { selectAxisLabels } from '../geometry/axisLabels';
import type { CrosshairFrame } from '../geometry/crosshair';
import type { ChartFrame } from '../geometry/frame';
import { MAX_LEVEL_LABEL_COUNT, MAX_TOUCH_LABEL_COUNT } from '../geometry/levels';
import { MAX_PRICE_TICK_COUNT } from '../geometry/priceScale';
import { MAX_TIME_TICK_COUNT } from '../geometry/timeTicks';
import type { ChartOptions } from '../geometry/types';

interface ChartLabelsProps {
  frame: DerivedValue<ChartFrame>;
  crosshairFrame: DerivedValue<CrosshairFrame>;
  options: ChartOptions;
  /** Drawn above the axis labels and below those of the selected level and the crosshair. */
  lastPriceLabel: ReactNode;
}

export function ChartLabels({ frame, crosshairFrame, options, lastPriceLabel }: ChartLabelsProps) {
  const styles = useStyles();
  const axisLabels = useDerivedValue(() => selectAxisLabels(frame.get(), crosshairFrame.get()));
  const axis = { drawing: axisLabels, color: 'textMuted' } as const;
  const crosshair = { drawing: crosshairFrame, color: 'text', style: styles.crosshair } as const;

  return (
    <>
      <DrawingLabels {...axis} group="priceAxis" maxCount={MAX_PRICE_TICK_COUNT} />
      <DrawingLabels {...axis} group="timeAxis" maxCount={MAX_TIME_TICK_COUNT} />
      <DrawingLabels
        drawing={frame}
        group="levels"
        color="textSecondary"
        maxCount={Math.min(options.levels.length, MAX_LEVEL_LABEL_COUNT)}
      />
      {lastPriceLabel}
      {options.selectedLevel && (
        <>
          <DrawingLabels
            drawing={frame}
            group="touchDates"
            maxCount={MAX_TOUCH_LABEL_COUNT}
            color="accent"
            padding={4}
            style={styles.touchDate}
          />
          <DrawingLabels
            drawing={frame}
            group="selectedCaption"
            color="text"
            padding={10}
            style={styles.caption}
          />
          <DrawingLabels
            drawing={frame}
            group="selectedPrice"
            color="textOnFill"
            padding={5}
            style={styles.selectedPrice}
          />
        </>
      )}
      <DrawingLabels {...crosshair} group="price" padding={5} />
      <DrawingLabels {...crosshair} group="time" padding={8} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const filled = { borderRadius: radii.xs, fontFamily: fontFamilies.mono.semibold };
  return {
    crosshair: { ...filled, backgroundColor: colors.borderStrong },
    selectedPrice: { ...filled, backgroundColor: colors.accent },
    touchDate: { borderRadius: radii.xs, backgroundColor: colors.accentTint },
    caption: {
      borderRadius: radii.sm,
      borderWidth: 1,
      borderColor: colors.accent,
      backgroundColor: colors.accentTint,
    },
  };
});
