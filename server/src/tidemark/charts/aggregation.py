"""Builds the candles of an interval from shorter candles."""

from collections.abc import Iterable, Sequence
from decimal import Decimal

from tidemark.core.clock import MINUTE_MS
from tidemark.core.intervals import Interval, get_open_time
from tidemark.sources.exchange.types import Candle


def merge_candles(interval: Interval, parts: Sequence[Candle], is_closed: bool) -> Candle:
    """Merge `parts`, consecutive candles within one period of `interval`, oldest first."""
    return Candle(
        symbol=parts[0].symbol,
        interval=interval,
        open_time=get_open_time(interval, parts[0].open_time),
        open=parts[0].open,
        high=max(part.high for part in parts),
        low=min(part.low for part in parts),
        close=parts[-1].close,
        volume=sum((part.volume for part in parts), Decimal(0)),
        is_closed=is_closed,
    )


def select_closed_minutes(minutes: Iterable[Candle], start_time: int) -> list[Candle]:
    """Return the closed candles of sorted `minutes` that follow `start_time` without a gap."""
    selected: list[Candle] = []
    for minute in minutes:
        if minute.is_closed and minute.open_time == start_time + len(selected) * MINUTE_MS:
            selected.append(minute)
    return selected


class CandleBuilder:
    """Continues a series from 1-minute candles. It ignores duplicates and stops at a gap."""

    def __init__(self, interval: Interval, parts: Sequence[Candle], next_minute_time: int) -> None:
        """`parts` cover the unfinished period up to `next_minute_time`."""
        self.next_minute_time = next_minute_time
        self._interval = interval
        self._parts = [merge_candles(interval, parts, is_closed=False)] if parts else []

    def append_minutes(self, minutes: Iterable[Candle]) -> list[Candle]:
        """Consume the next closed minutes, and return the candles that they close."""
        closed_candles = []
        for minute in select_closed_minutes(minutes, self.next_minute_time):
            self.next_minute_time += MINUTE_MS
            is_closed = get_open_time(self._interval, self.next_minute_time) > minute.open_time
            self._parts = [merge_candles(self._interval, [*self._parts, minute], is_closed)]
            if is_closed:
                closed_candles.append(self._parts.pop())
        return closed_candles

    def build_live_candle(self, minutes: Iterable[Candle]) -> Candle | None:
        """Return the unfinished candle, or None if no part of its period is known."""
        live_minutes = [minute for minute in minutes if minute.open_time == self.next_minute_time]
        parts = self._parts + live_minutes
        return merge_candles(self._interval, parts, is_closed=False) if parts else None
