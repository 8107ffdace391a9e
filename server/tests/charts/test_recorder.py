import asyncio
from dataclasses import replace
from decimal import Decimal

import pytest
from sqlalchemy import text
from structlog.testing import capture_logs

from tests.charts.fakes import SYMBOL
from tests.support.waiting import wait_until
from tidemark.charts.history import fill_span
from tidemark.charts.recent_minutes import read_recent_minutes
from tidemark.charts.spans import build_trailing_span, split_unfinished_period
from tidemark.core.clock import MINUTE_MS
from tidemark.core.intervals import Interval
from tidemark.sources.exchange.types import RequestPriority

# 2026-06-01 00:00 UTC, a Monday: a boundary of every interval.
COMMON_BOUNDARY = 1_780_272_000_000


@pytest.fixture
def read_published_minutes(runtime):
    async def read():
        return (await read_recent_minutes(runtime.redis, [SYMBOL]))[SYMBOL]

    return read


async def test_live_minute_is_published_but_not_stored(
    exchange, stream_minutes, minute_time, read_stored_candles, read_published_minutes
):
    await stream_minutes(minute_time, closed_count=1)

    closed_minute = exchange.build_minute(minute_time)
    live_minute = exchange.build_minute(minute_time + MINUTE_MS, is_closed=False)
    assert await read_stored_candles(Interval.MINUTE_1) == [closed_minute]
    assert await read_published_minutes() == [closed_minute, live_minute]


async def test_last_minute_of_a_month_closes_every_interval(
    runtime, exchange, stream_minutes, read_stored_candles
):
    last_minute_time = COMMON_BOUNDARY - MINUTE_MS
    for span in split_unfinished_period(Interval.MONTH_1, last_minute_time):
        await fill_span(runtime, exchange, SYMBOL, span, RequestPriority.NORMAL)

    await stream_minutes(last_minute_time, closed_count=1)

    for interval in Interval:
        open_time = build_trailing_span(interval, 1, COMMON_BOUNDARY).start_time
        stored_candles = await read_stored_candles(interval)
        assert stored_candles[-1] == exchange.build_candle(interval, open_time)


async def test_period_with_a_missing_minute_is_not_closed(stream_minutes, read_stored_candles):
    await stream_minutes(COMMON_BOUNDARY, closed_count=3)
    await stream_minutes(COMMON_BOUNDARY + 4 * MINUTE_MS, closed_count=1)

    assert len(await read_stored_candles(Interval.MINUTE_3)) == 1
    assert await read_stored_candles(Interval.MINUTE_5) == []


async def test_repeated_minutes_are_stored_once(exchange, stream_minutes, read_stored_candles):
    for _ in range(2):
        await stream_minutes(COMMON_BOUNDARY, closed_count=5)

    assert len(await read_stored_candles(Interval.MINUTE_1)) == 5
    assert await read_stored_candles(Interval.MINUTE_5) == [
        exchange.build_candle(Interval.MINUTE_5, COMMON_BOUNDARY)
    ]


async def test_late_update_does_not_reopen_a_closed_minute(
    exchange, recorder, minute_time, read_published_minutes
):
    closed_minute = exchange.build_minute(minute_time)
    recorder.on_candle(closed_minute)
    recorder.on_candle(replace(closed_minute, close=Decimal(1), is_closed=False))
    await recorder.flush()

    assert await read_published_minutes() == [closed_minute]


async def test_cancellation_stores_the_pending_minutes(
    exchange, recorder, start_task, minute_time, read_stored_candles, read_published_minutes
):
    task = start_task(recorder.run())
    recorder.on_candle(exchange.build_minute(minute_time, is_closed=False))
    await wait_until(read_published_minutes)

    recorder.on_candle(exchange.build_minute(minute_time))
    task.cancel()
    await asyncio.wait([task])

    assert await read_stored_candles(Interval.MINUTE_1) == [exchange.build_minute(minute_time)]


async def test_failed_write_is_retried_and_does_not_stop_publishing(
    runtime, exchange, recorder, start_task, read_stored_candles, read_published_minutes
):
    async def execute(statement):
        async with runtime.engine.begin() as connection:
            await connection.execute(text(statement))

    await execute("ALTER TABLE candles RENAME TO unavailable_candles")
    try:
        with capture_logs() as logs:
            start_task(recorder.run())
            recorder.on_candle(exchange.build_minute(COMMON_BOUNDARY))
            await wait_until(lambda: logs)
            await wait_until(read_published_minutes)
    finally:
        await execute("ALTER TABLE unavailable_candles RENAME TO candles")

    stored_candles = await wait_until(lambda: read_stored_candles(Interval.MINUTE_1))
    assert stored_candles == [exchange.build_minute(COMMON_BOUNDARY)]
