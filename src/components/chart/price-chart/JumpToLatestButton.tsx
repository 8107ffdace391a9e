import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnimatedReaction, withTiming } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { createThemedStyles } from '../../../styles/createThemedStyles';
import { durations, MIN_TOUCH_SIZE, radii } from '../../../styles/tokens';
import { Icon } from '../../ui/icon/Icon';
import { Touchable } from '../../ui/touchable/Touchable';
import type { ChartLayout } from '../geometry/types';
import { getLatestRightIndex } from '../geometry/viewport';
import type { ChartState } from './useChartState';

/** Appears while the latest candle is out of view. */
export function JumpToLatestButton({ state, layout }: { state: ChartState; layout: ChartLayout }) {
  const { t } = useTranslation('chart');
  const styles = useStyles();
  const { series, viewport, rightIndex, step, crosshair } = state;
  const [isVisible, setIsVisible] = useState(false);

  useAnimatedReaction(
    () => viewport.get().rightIndex < series.get().lastIndex,
    (isLatestHidden, wasLatestHidden) => {
      if (isLatestHidden !== wasLatestHidden) scheduleOnRN(setIsVisible, isLatestHidden);
    },
  );

  function jumpToLatest(): void {
    'worklet';
    const target = getLatestRightIndex(series.get().lastIndex, step.get());
    crosshair.set(null);
    rightIndex.set(withTiming(target, { duration: durations.sheet }));
  }

  if (!isVisible) return null;
  return (
    <Touchable
      aria-label={t('plot.jumpToLatest')}
      onPress={() => scheduleOnUI(jumpToLatest)}
      style={[
        styles.target,
        { left: layout.plotWidth - MIN_TOUCH_SIZE, top: layout.priceHeight - MIN_TOUCH_SIZE },
      ]}
    >
      <View style={styles.button}>
        <Icon icon={ChevronsRight} size={16} color="text" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  button: {
    padding: 7,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceOverlay,
  },
}));
