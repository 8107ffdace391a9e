import { useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { cancelAnimation, withDecay, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { triggerImpactHaptic, triggerSelectionHaptic } from '../../../utils/haptics';
import { locateCrosshair } from '../geometry/crosshair';
import type { ChartFrame } from '../geometry/frame';
import { findLevelAtY } from '../geometry/levels';
import type { ChartOptions } from '../geometry/types';
import { clampViewport, zoomViewport } from '../geometry/viewport';
import type { ChartState } from './useChartState';

const LONG_PRESS_MS = 300;
const PAN_START_DISTANCE = 8;
/** A drag that moves this far vertically first is left to the page's scroll view. */
const SCROLL_START_DISTANCE = 10;
/** Leaves the left edge to the system's back gesture. */
const BACK_GESTURE_WIDTH = 16;
const MAX_TAP_DISTANCE = 8;

/**
 * Pan, pinch, long press and tap, all on the UI thread. The crosshair stays after the finger lifts,
 * until the next tap, pan or pinch. `onTapLevel` receives null for a tap beside the levels.
 */
export function useChartGesture(
  { series, rightIndex, step, viewport, crosshair }: ChartState,
  frame: DerivedValue<ChartFrame>,
  options: ChartOptions,
  onTapLevel: (price: number | null) => void,
): ComposedGesture {
  return useMemo(() => {
    const { plotWidth } = options.layout;

    const pan = Gesture.Pan()
      .withTestId('chart-pan')
      .maxPointers(1)
      .activeOffsetX([-PAN_START_DISTANCE, PAN_START_DISTANCE])
      .failOffsetY([-SCROLL_START_DISTANCE, SCROLL_START_DISTANCE])
      .hitSlop({ left: -BACK_GESTURE_WIDTH })
      .onBegin(() => cancelAnimation(rightIndex))
      .onStart(() => crosshair.set(null))
      .onChange(({ changeX }) => rightIndex.set(rightIndex.get() - changeX / step.get()))
      .onEnd(({ velocityX }, isSuccess) => {
        if (isSuccess) rightIndex.set(withDecay({ velocity: -velocityX / step.get() }));
      });

    const pinch = Gesture.Pinch()
      .withTestId('chart-pinch')
      .onStart(() => crosshair.set(null))
      .onChange(({ scaleChange, focalX }) => {
        const current = { rightIndex: rightIndex.get(), step: step.get() };
        const zoomed = zoomViewport(current, scaleChange, focalX, plotWidth);
        step.set(zoomed.step);
        rightIndex.set(clampViewport(zoomed, series.get(), plotWidth).rightIndex);
      });

    const longPress = Gesture.Pan()
      .withTestId('chart-long-press')
      .maxPointers(1)
      .activateAfterLongPress(LONG_PRESS_MS)
      .onStart((point) => {
        crosshair.set(locateCrosshair(point, series.get(), viewport.get(), options));
        scheduleOnRN(triggerImpactHaptic);
      })
      .onUpdate((point) => {
        const next = locateCrosshair(point, series.get(), viewport.get(), options);
        if (next.index !== crosshair.get()?.index) scheduleOnRN(triggerSelectionHaptic);
        crosshair.set(next);
      });

    const tap = Gesture.Tap()
      .withTestId('chart-tap')
      .maxDistance(MAX_TAP_DISTANCE)
      .onEnd(({ y }, isSuccess) => {
        if (!isSuccess) return;
        if (crosshair.get() !== null) crosshair.set(null);
        else
          scheduleOnRN(onTapLevel, findLevelAtY(y, options.levels, frame.get().projection.scale));
      });

    return Gesture.Race(longPress, Gesture.Simultaneous(pan, pinch), tap);
  }, [crosshair, frame, onTapLevel, options, rightIndex, series, step, viewport]);
}
