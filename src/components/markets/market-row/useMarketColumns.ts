import { useWindowDimensions } from 'react-native';

/** Returns the column widths. The sparkline narrows, then disappears, as the text needs the space. */
export function useMarketColumns(): { sparklineWidth: number; priceWidth: number } {
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;
  if (scaledWidth < 300) return { sparklineWidth: 0, priceWidth: 0 };
  return scaledWidth < 375
    ? { sparklineWidth: 36, priceWidth: 86 * fontScale }
    : { sparklineWidth: 64, priceWidth: 96 * fontScale };
}
