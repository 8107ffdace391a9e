import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** Returns the window width divided by the font scale: the width as text experiences it. */
export function useEffectiveWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** Returns whether the screen is too narrow for the regular spacing, at the current font scale. */
export function useIsCompact(): boolean {
  return useEffectiveWidth() < MIN_REGULAR_WIDTH;
}
