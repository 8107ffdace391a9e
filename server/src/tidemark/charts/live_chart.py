"""Turns a symbol's recent minutes into the updates of one chart."""

from collections.abc import Iterable, Sequence

from tidemark.charts.aggregation import CandleBuilder
from tidemark.charts.rounding import round_overlays
from tidemark.charts.schemas import CandleUpdate
from tidemark.charts.technicals import OverlayCalculator, Overlays
from tidemark.sources.exchange.types import Candle


class LiveChart:
    def __init__(
        self, closed_candles: Iterable[Candle], builder: CandleBuilder, price_precision: int
    ) -> None:
        self._calculator = OverlayCalculator(candle.close for candle in closed_candles)
        self._builder = builder
        self._price_precision = price_precision
        self._live_candle: Candle | None = None

    @property
    def next_minute_time(self) -> int:
        return self._builder.next_minute_time

    def append_closed_candles(self, candles: Iterable[Candle]) -> list[CandleUpdate]:
        return [
            self._build_update(candle, self._calculator.append(candle.close)) for candle in candles
        ]

    def apply_minutes(self, minutes: Sequence[Candle]) -> list[CandleUpdate]:
        """Return each candle that `minutes` close, then the live candle if it has changed."""
        updates = self.append_closed_candles(self._builder.append_minutes(minutes))
        # Without recent minutes, as after a Redis restart, the live candle would move backwards.
        candle = self._builder.build_live_candle(minutes) if minutes else None
        if candle is not None and candle != self._live_candle:
            self._live_candle = candle
            updates.append(self._build_update(candle, self._calculator.preview(candle.close)))
        return updates

    def has_gap(self, minutes: Sequence[Candle], stored_until: int) -> bool:
        """Whether the stream has moved past the next minute, which is also overdue."""
        next_time = self.next_minute_time
        return next_time < stored_until and any(minute.open_time > next_time for minute in minutes)

    def _build_update(self, candle: Candle, overlays: Overlays) -> CandleUpdate:
        return CandleUpdate(
            symbol=candle.symbol,
            interval=candle.interval,
            open_time=candle.open_time,
            open=candle.open,
            high=candle.high,
            low=candle.low,
            close=candle.close,
            volume=candle.volume,
            is_closed=candle.is_closed,
            overlays=round_overlays(overlays, self._price_precision),
        )
