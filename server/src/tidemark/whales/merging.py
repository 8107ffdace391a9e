"""Merges fills into trades. This runs once for every fill of the market."""

from collections.abc import Callable
from decimal import Decimal
from typing import NamedTuple

from tidemark.core.trading import Market, TradeSide
from tidemark.markets.thresholds import get_whale_threshold_usd
from tidemark.sources.exchange.types import Fill

_ZERO = Decimal(0)


class MergedTrade(NamedTuple):
    market: Market
    symbol: str
    side: TradeSide
    time: int
    notional: Decimal
    quantity: Decimal
    fill_count: int


class _Accumulator:
    """The fills of one market, symbol and side that share a timestamp."""

    __slots__ = ("late_fills", "notional", "quantity", "threshold", "time", "trade_ids")

    def __init__(self, symbol: str) -> None:
        self.threshold = Decimal(get_whale_threshold_usd(symbol))
        self.time = -1
        self.trade_ids: set[int | str] = set()
        self.notional = _ZERO
        self.quantity = _ZERO
        self.late_fills: _Accumulator | None = None


class FillMerger:
    """Calls `on_whale_trade` when a trade reaches its threshold, and again whenever it grows.

    Only the ids of the current timestamp are kept. A repeat of an earlier timestamp's fills is
    merged and reported again, but never adds up to more than the original trade, so the receiver
    keeps the largest report of each trade. The same holds for a repeat after a restart.
    """

    def __init__(self, on_whale_trade: Callable[[MergedTrade], None]) -> None:
        self._on_whale_trade = on_whale_trade
        self._accumulators: dict[tuple[Market, str, TradeSide], _Accumulator] = {}

    def add_fill(self, fill: Fill) -> None:
        key = (fill.market, fill.symbol, fill.side)
        trade_id, time, quantity = fill.trade_id, fill.time, fill.quantity
        accumulator = self._accumulators.get(key)
        if accumulator is None:
            accumulator = self._accumulators[key] = _Accumulator(fill.symbol)
        elif time < accumulator.time:
            # An earlier fill must not end the current trade, which may still grow.
            accumulator.late_fills = accumulator.late_fills or _Accumulator(fill.symbol)
            accumulator = accumulator.late_fills

        if time != accumulator.time:
            accumulator.time = time
            accumulator.trade_ids = {trade_id}
            accumulator.notional = fill.price * quantity
            accumulator.quantity = quantity
        elif trade_id in accumulator.trade_ids:
            return
        else:
            accumulator.trade_ids.add(trade_id)
            accumulator.notional += fill.price * quantity
            accumulator.quantity += quantity

        if accumulator.notional >= accumulator.threshold:
            totals = (accumulator.notional, accumulator.quantity, len(accumulator.trade_ids))
            self._on_whale_trade(MergedTrade(*key, time, *totals))
