"""Candles of any interval as of a given time: the price model with steered moves applied."""

from dataclasses import dataclass
from functools import lru_cache
from itertools import pairwise
from math import prod

from dev.upstream.exchange.candles import Candle, aggregate_candles
from dev.upstream.exchange.instruments import Instrument
from dev.upstream.exchange.price_model import DURATIONS_MS, PriceModel
from tidemark.core.clock import DAY_MS, MINUTE_MS, SECOND_MS
from tidemark.core.intervals import Interval, get_open_time, shift_open_time

_SECOND_DEPTH = DURATIONS_MS.index(SECOND_MS)


@dataclass(frozen=True)
class _PriceMove:
    start: int
    end: int
    change: float

    def get_factor(self, time_ms: int) -> float:
        progress = (time_ms - self.start) / (self.end - self.start)
        return 1 + self.change * min(1, max(0, progress))


class PriceHistory:
    """Reveals only completed seconds, so a candle that was served never changes afterwards."""

    def __init__(self, instrument: Instrument, seed: int) -> None:
        self._listing_time = instrument.listing_time
        self._model = PriceModel(instrument, seed)
        self._moves: list[_PriceMove] = []
        self._get_closed_window = lru_cache(maxsize=1)(self._aggregate_range)

    def add_move(self, now: int, duration_seconds: int, change: float) -> None:
        """Scale prices by a factor that goes linearly from 1 to 1 + `change` and stays there."""
        start = now - now % SECOND_MS
        self._moves.append(_PriceMove(start, start + duration_seconds * SECOND_MS, change))

    def get_price(self, time_ms: int) -> int:
        second = time_ms - time_ms % SECOND_MS
        return self._list_candles(_SECOND_DEPTH, second, second + SECOND_MS)[0].open

    def get_candle(self, interval: Interval, open_time: int, now: int) -> Candle:
        """Return the candle at `open_time`, which is partial if it contains `now`."""
        end = min(shift_open_time(interval, open_time, 1), now - now % SECOND_MS)
        start = min(max(open_time, self._listing_time), end)
        return self._aggregate_range(start, end)._replace(open_time=open_time)

    def get_rolling_day(self, now: int) -> Candle:
        """Return the aggregate of the last 1,440 closed minutes and the live minute."""
        minute = now - now % MINUTE_MS
        closed = self._get_closed_window(minute - DAY_MS, minute)
        live = self._aggregate_range(minute, now - now % SECOND_MS)
        return aggregate_candles(closed.open_time, [closed, live])

    def list_candles(self, interval: Interval, start: int, end: int, now: int) -> list[Candle]:
        """Return the candles that open in [`start`, `end`], from the listing up to `now`."""
        open_time = get_open_time(interval, max(start, self._listing_time))
        if open_time < start:
            open_time = shift_open_time(interval, open_time, 1)
        open_times = []
        while open_time <= min(end, now):
            open_times.append(open_time)
            open_time = shift_open_time(interval, open_time, 1)
        if not open_times or now < self._listing_time:
            return []
        last_candle = self.get_candle(interval, open_times[-1], now)
        return [*self._list_closed_candles(open_times), last_candle]

    def _list_closed_candles(self, boundaries: list[int]) -> list[Candle]:
        depth, duration = next(
            (depth, duration)
            for depth, duration in enumerate(DURATIONS_MS)
            if all(boundary % duration == 0 for boundary in boundaries)
        )
        origin = max(boundaries[0], self._listing_time)
        parts = self._list_candles(depth, origin, boundaries[-1])
        return [
            aggregate_candles(
                start, parts[max(0, start - origin) // duration : (end - origin) // duration]
            )
            for start, end in pairwise(boundaries)
        ]

    def _aggregate_range(self, start: int, end: int) -> Candle:
        if start == end:
            price = self.get_price(start)
            return Candle(start, price, price, price, price, 0)
        return aggregate_candles(start, self._cover_range(0, start, end))

    def _cover_range(self, depth: int, start: int, end: int) -> list[Candle]:
        """Return the fewest candles of `depth` or deeper that cover [`start`, `end`) exactly."""
        if start == end:
            return []
        duration = DURATIONS_MS[depth]
        inner_start, inner_end = start + -start % duration, end - end % duration
        if inner_start >= inner_end:
            return self._cover_range(depth + 1, start, end)
        return [
            *self._cover_range(depth + 1, start, inner_start),
            *self._list_candles(depth, inner_start, inner_end),
            *self._cover_range(depth + 1, inner_end, end),
        ]

    def _list_candles(self, depth: int, start: int, end: int) -> list[Candle]:
        candles = self._model.list_candles(depth, start, end)
        if not self._moves or end <= self._moves[0].start:
            return candles
        return [self._apply_moves(depth, candle) for candle in candles]

    def _apply_moves(self, depth: int, candle: Candle) -> Candle:
        start, end = candle.open_time, candle.open_time + DURATIONS_MS[depth]
        if depth < _SECOND_DEPTH and any(m.start < end and start < m.end for m in self._moves):
            return aggregate_candles(start, self._list_candles(depth + 1, start, end))
        factor = self._get_factor(start)
        close = round(candle.close * self._get_factor(end))
        high = max(round(candle.high * factor), close)
        low = min(round(candle.low * factor), close)
        return Candle(start, round(candle.open * factor), high, low, close, candle.volume)

    def _get_factor(self, time_ms: int) -> float:
        return prod(move.get_factor(time_ms) for move in self._moves)
