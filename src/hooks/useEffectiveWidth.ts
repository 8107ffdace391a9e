import { useWindowDimensions } from 'react-native';

/** Returns the window width divided by the font scale: the width as text experiences it. */
export function useEffectiveWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
