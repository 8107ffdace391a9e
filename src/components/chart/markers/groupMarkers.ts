import type { Liquidation, WhaleTrade } from '../../../services/api/types';
import { findCandleIndex, type CandleSeries } from '../../../services/charts/candleSeries';
import type { PlotMarker } from '../geometry/types';

/** Sums the events of each candle by kind and side, largest first. */
export function groupMarkers(
  series: CandleSeries,
  { trades, liquidations }: { trades: WhaleTrade[]; liquidations: Liquidation[] },
  formatAmount: (notionalUsd: number) => string,
): PlotMarker[] {
  const events = [
    ...trades.map((trade) => ({ ...trade, kind: 'trade' as const })),
    ...liquidations.map((liquidation) => ({
      ...liquidation,
      kind: 'liquidation' as const,
      // Liquidating a long position sells it.
      side: liquidation.side === 'long' ? ('sell' as const) : ('buy' as const),
    })),
  ];

  const groups = new Map<string, Omit<PlotMarker, 'label'> & { totalUsd: number }>();
  for (const { time, kind, side, notionalUsd } of events) {
    const index = findCandleIndex(series, time);
    if (index === null) continue;
    const key = `${index}:${kind}:${side}`;
    groups.set(key, {
      index,
      kind,
      side,
      totalUsd: (groups.get(key)?.totalUsd ?? 0) + notionalUsd,
    });
  }
  return [...groups.values()]
    .sort((first, second) => second.totalUsd - first.totalUsd)
    .map(({ totalUsd, ...marker }) => ({ ...marker, label: formatAmount(totalUsd) }));
}
