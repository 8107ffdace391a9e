import { useCallback, useMemo, useState } from 'react';

import type { Interval, Level } from '../services/api/types';
import { selectIntervalForAge } from '../services/charts/intervals';
import {
  saveInterval,
  saveOverlay,
  useChartPreferences,
  type OverlayName,
  type OverlayToggles,
} from './useChartPreferences';

/** A request to centre the chart on a moment. Each object is handled once. */
export interface ChartFocus {
  time: number;
  hasCrosshair: boolean;
}

interface SelectionState {
  interval: Interval;
  focus: ChartFocus | null;
  selectedLevelPrice: number | null;
  /** Overlays that a focus needs. They apply to this page only, and are not saved. */
  forcedOverlays: Partial<OverlayToggles>;
}

export interface ChartSelection extends Omit<SelectionState, 'forcedOverlays'> {
  overlays: OverlayToggles;
  selectInterval: (interval: Interval) => void;
  setOverlay: (name: OverlayName, isVisible: boolean) => void;
  /** Selects the level at `price`, or clears the selection if it is that level or null. */
  toggleLevel: (price: number | null) => void;
  showLevel: (level: Level) => void;
  showEvent: (time: number) => void;
}

function focusOnEvent(state: SelectionState, time: number): SelectionState {
  return {
    interval: selectIntervalForAge(state.interval, Date.now() - time),
    focus: { time, hasCrosshair: true },
    selectedLevelPrice: null,
    forcedOverlays: { ...state.forcedOverlays, whales: true },
  };
}

/** What one coin's chart shows: the saved preferences, a selected level and a focused moment. */
export function useChartSelection(eventTime: number | undefined): ChartSelection {
  const savedOverlays = useChartPreferences(({ overlays }) => overlays);
  const [state, setState] = useState<SelectionState>(() => {
    const { interval } = useChartPreferences.getState();
    const initial = { interval, focus: null, selectedLevelPrice: null, forcedOverlays: {} };
    return eventTime === undefined ? initial : focusOnEvent(initial, eventTime);
  });

  const showEvent = useCallback((time: number) => {
    setState((current) => focusOnEvent(current, time));
  }, []);

  const [shownEventTime, setShownEventTime] = useState(eventTime);
  if (eventTime !== shownEventTime) {
    setShownEventTime(eventTime);
    if (eventTime !== undefined) showEvent(eventTime);
  }

  const toggleLevel = useCallback((price: number | null) => {
    setState((current) => ({
      ...current,
      selectedLevelPrice: price === current.selectedLevelPrice ? null : price,
    }));
  }, []);

  const { forcedOverlays, ...selection } = state;
  const overlays = useMemo(
    () => ({ ...savedOverlays, ...forcedOverlays }),
    [forcedOverlays, savedOverlays],
  );

  return {
    ...selection,
    overlays,
    toggleLevel,
    showEvent,
    selectInterval(interval) {
      saveInterval(interval);
      if (interval === state.interval) return;
      setState({ interval, focus: null, selectedLevelPrice: null, forcedOverlays });
    },
    setOverlay(name, isVisible) {
      saveOverlay(name, isVisible);
      const { [name]: _released, ...otherOverlays } = forcedOverlays;
      setState({ ...state, forcedOverlays: otherOverlays });
    },
    showLevel(level) {
      setState({
        interval: state.interval,
        focus: { time: level.lastTouchAt, hasCrosshair: false },
        selectedLevelPrice: Number(level.price),
        forcedOverlays: { ...forcedOverlays, levels: true },
      });
    },
  };
}
