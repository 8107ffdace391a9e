"""A deterministic exchange whose intervals agree with each other, and a worker for it."""

import asyncio
from dataclasses import replace
from decimal import Decimal

from tidemark.charts.spans import Span
from tidemark.charts.tasks import TASKS
from tidemark.core.clock import MINUTE_MS
from tidemark.core.intervals import Interval, get_open_time, shift_open_time
from tidemark.markets.repository import replace_instruments
from tidemark.sources.exchange.types import (
    Candle,
    ExchangeError,
    Funding,
    Instrument,
    LongShortRatio,
    OpenInterest,
)

SYMBOL = "BTCUSDT"

# The price repeats after this many minutes, a count that divides no interval.
_CYCLE_LENGTH = 37


def build_candles(closes, spread=1, volumes=None):
    """Return closed 1-minute candles with highs and lows `spread` away from `closes`."""
    return [
        Candle(
            symbol=SYMBOL,
            interval=Interval.MINUTE_1,
            open_time=index * MINUTE_MS,
            open=Decimal(close),
            high=Decimal(close) + spread,
            low=Decimal(close) - spread,
            close=Decimal(close),
            volume=Decimal(volumes[index] if volumes else 1),
            is_closed=True,
        )
        for index, close in enumerate(closes)
    ]


async def track_symbols(runtime, symbols, listed_at=None, price_precision=1):
    instruments = [
        Instrument(symbol, symbol[:-4], symbol[:-4], 1, price_precision, listed_at)
        for symbol in symbols
    ]
    async with runtime.sessions.begin() as session:
        await replace_instruments(session, instruments)


class FakeExchange:
    def __init__(self, clock):
        self._clock = clock
        self.candle_requests = []
        self.history_requests = []
        self.tick_size = Decimal(1)
        self.absent_times = range(0)
        self.errors_by_symbol = {}
        self.has_ratio = True

    def build_candle(self, interval, open_time, symbol=SYMBOL):
        first_minute = open_time // MINUTE_MS
        minute_count = shift_open_time(interval, open_time, 1) // MINUTE_MS - first_minute
        tick_counts = [
            700 + (first_minute + offset) % _CYCLE_LENGTH
            for offset in (*range(min(minute_count, _CYCLE_LENGTH)), minute_count)
        ]
        prices = (tick_counts[0], max(tick_counts), min(tick_counts), tick_counts[-1])
        prices = [tick_count * self.tick_size for tick_count in prices]
        return Candle(symbol, interval, open_time, *prices, Decimal(minute_count), is_closed=True)

    def build_minute(self, open_time, **changes):
        return replace(self.build_candle(Interval.MINUTE_1, open_time), **changes)

    async def fetch_candles(self, symbol, interval, start_time, end_time, priority):
        span = Span(interval, start_time, end_time)
        self.candle_requests.append((symbol, span, priority))
        self._raise_error(symbol)
        live_open_time = get_open_time(interval, self._clock.get_time_ms())
        return [
            replace(self.build_candle(interval, time, symbol), is_closed=time < live_open_time)
            for time in span.iterate_open_times()
            if time <= live_open_time and time not in self.absent_times
        ]

    async def fetch_funding(self, symbol):
        self._raise_error(symbol)
        now_ms = self._clock.get_time_ms()
        next_time = shift_open_time(Interval.HOUR_4, get_open_time(Interval.HOUR_4, now_ms), 1)
        return Funding(symbol, Decimal("0.0001"), 4, next_time)

    async def fetch_long_short_ratio(self, symbol):
        if not self.has_ratio:
            raise ExchangeError("no ratio")
        return LongShortRatio(symbol, self._clock.get_time_ms(), Decimal("1.25"))

    async def fetch_open_interest_history(self, symbol, start_time, end_time):
        self.history_requests.append((symbol, start_time, end_time))
        first_time = get_open_time(Interval.MINUTE_5, start_time - 1) + 5 * MINUTE_MS
        times = range(first_time, end_time, 5 * MINUTE_MS)
        return [OpenInterest(symbol, time, Decimal(1_000)) for time in times]

    def _raise_error(self, symbol):
        if symbol in self.errors_by_symbol:
            raise self.errors_by_symbol[symbol]


class InProcessWorker:
    """Runs the tasks that the runtime's `RecordingTaskQueue` receives."""

    def __init__(self, runtime):
        self._runtime = runtime
        self._tasks = {task.name: task for task in TASKS}

    async def run(self):
        index = 0
        while True:
            for task_name, *arguments in self._runtime.task_queue.requests[index:]:
                index += 1
                await self._tasks[task_name].run(self._runtime, *arguments)
            await asyncio.sleep(0.005)
