import Decimal from 'decimal.js';

import type { Level } from '../../../services/api/types';

/** Returns the `maxCount` levels nearest to `price`, highest first. */
export function selectNearestLevels(levels: Level[], price: string, maxCount: number): Level[] {
  const getDistance = (level: Level) => new Decimal(level.price).minus(price).abs();
  return [...levels]
    .sort((first, second) => getDistance(first).comparedTo(getDistance(second)))
    .slice(0, maxCount)
    .sort((first, second) => new Decimal(second.price).comparedTo(first.price));
}
