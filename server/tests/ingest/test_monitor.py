import pytest

from tests.support.fakes import START_TIME_MS
from tidemark.freshness.lag import get_ingest_lag_ms
from tidemark.freshness.repository import get_success_times, list_gaps
from tidemark.ingest.monitor import SourceMonitor
from tidemark.sources.exchange.types import StreamKind


@pytest.fixture
def monitor(clock, writers):
    return SourceMonitor(clock, writers, {})


@pytest.fixture
def read_gaps(runtime, writers):
    async def drain_and_read():
        await writers.drain()
        async with runtime.sessions() as session:
            gaps = await list_gaps(session, since=0, limit=10)
        return [
            (gap.source_id, gap.start_time - START_TIME_MS, gap.end_time - START_TIME_MS)
            for gap in gaps
        ]

    return drain_and_read


async def test_freshness_and_lag_follow_the_latest_record(runtime, monitor, writers):
    monitor.observe_record("futuresTrades", START_TIME_MS - 40)
    monitor.observe_record("futuresTrades", START_TIME_MS - 900)

    monitor.report_status()
    await writers.drain()

    async with runtime.sessions() as session:
        assert await get_success_times(session) == {"futuresTrades": START_TIME_MS - 40}
    assert await get_ingest_lag_ms(runtime.redis) == 40


async def test_gap_is_reported_while_it_lasts(monitor, clock, read_gaps):
    monitor.open_gap(StreamKind.SPOT_FILLS, START_TIME_MS)
    clock.advance(5_000)

    monitor.report_status()

    assert await read_gaps() == [("spotTrades", 0, 5_000)]


async def test_gap_ends_when_every_stream_of_its_source_is_live(monitor, clock, read_gaps):
    kinds = (StreamKind.FUTURES_FILLS, StreamKind.LIQUIDATIONS)
    for kind in kinds:
        monitor.open_gap(kind, START_TIME_MS)
    for kind in kinds:
        monitor.close_gap(kind)
        clock.advance(1_000)

    monitor.report_status()

    assert await read_gaps() == [("futuresTrades", 0, 1_000)]


async def test_time_without_an_ingest_process_is_a_gap(clock, writers, read_gaps):
    monitor = SourceMonitor(clock, writers, {"prices": START_TIME_MS - 9_000})

    monitor.close_gap(StreamKind.TICKERS)

    assert await read_gaps() == [("prices", -9_000, 0)]


async def test_open_interest_gap_starts_beyond_twice_the_tolerance(monitor, read_gaps):
    for offset_ms in (0, 60_000, 120_001):
        monitor.observe_open_interest(START_TIME_MS + offset_ms)

    assert await read_gaps() == [("openInterest", 60_000, 120_001)]
