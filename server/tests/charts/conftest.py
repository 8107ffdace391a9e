import pytest

from tests.charts.fakes import SYMBOL, FakeExchange, InProcessWorker, track_symbols
from tests.support.fakes import ManualClock
from tidemark.charts.recorder import CandleRecorder
from tidemark.charts.repository import list_candles
from tidemark.charts.spans import Span
from tidemark.core.clock import MINUTE_MS
from tidemark.core.intervals import Interval, get_open_time
from tidemark.core.schemas import MAX_EPOCH_MS


@pytest.fixture
def clock():
    # 2026-10-07 13:07:30 UTC, a Wednesday: every interval is in the middle of a period.
    return ManualClock(1_791_378_450_000)


@pytest.fixture
def minute_time(clock):
    """The open time of the minute in which the test starts."""
    return get_open_time(Interval.MINUTE_1, clock.get_time_ms())


@pytest.fixture
def exchange(clock):
    return FakeExchange(clock)


@pytest.fixture
async def tracked_symbol(runtime):
    await track_symbols(runtime, [SYMBOL])


@pytest.fixture
async def worker(runtime, start_task):
    start_task(InProcessWorker(runtime).run())


@pytest.fixture
def recorder(runtime):
    return CandleRecorder(runtime)


@pytest.fixture
def stream_minutes(recorder, exchange):
    """Return a function that records `closed_count` closed minutes and the live one after them."""

    async def stream(start_time, closed_count=0, **live_changes):
        live_time = start_time + closed_count * MINUTE_MS
        for open_time in range(start_time, live_time, MINUTE_MS):
            recorder.on_candle(exchange.build_minute(open_time))
        recorder.on_candle(exchange.build_minute(live_time, is_closed=False, **live_changes))
        await recorder.flush()

    return stream


@pytest.fixture
def read_stored_candles(runtime):
    async def read(interval, symbol=SYMBOL):
        async with runtime.sessions() as session:
            return (await list_candles(session, [symbol], Span(interval, 0, MAX_EPOCH_MS)))[symbol]

    return read
