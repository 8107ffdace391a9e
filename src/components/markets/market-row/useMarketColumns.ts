import { useWindowDimensions } from 'react-native';

import { useEffectiveWidth } from '../../../hooks/useEffectiveWidth';

/** Returns the column widths. The sparkline narrows, then disappears, as the text needs the space. */
export function useMarketColumns(): { sparklineWidth: number; priceWidth: number } {
  const { fontScale } = useWindowDimensions();
  const effectiveWidth = useEffectiveWidth();
  if (effectiveWidth < 330) return { sparklineWidth: 0, priceWidth: 0 };
  return effectiveWidth < 375
    ? { sparklineWidth: 36, priceWidth: 86 * fontScale }
    : { sparklineWidth: 64, priceWidth: 96 * fontScale };
}
