import asyncio
from contextlib import suppress

from tidemark.charts import deriv_stats, repository
from tidemark.charts.backfill import Backfill
from tidemark.charts.history import fetch_in_batches, fill_span
from tidemark.charts.on_demand import (
    FETCH_CANDLES_TASK_NAME,
    FETCH_DERIV_STATS_TASK_NAME,
    SLOT_TTL_SECONDS,
    run_in_slot,
)
from tidemark.charts.series import SeriesQuery
from tidemark.charts.spans import build_trailing_span
from tidemark.core.intervals import Interval
from tidemark.core.task_queue import QueueName
from tidemark.markets import repository as markets
from tidemark.runtime import TaskDefinition, WorkerRuntime
from tidemark.sources.exchange.types import RequestPriority

BACKFILL_TASK_NAME = "charts.backfill_candles"

# Covers the largest page with its warm-up. Older candles are fetched again on demand.
RETAINED_CANDLE_COUNT = 2_500

_MAX_RUN_SECONDS = 20
_ON_DEMAND_TIMEOUT_SECONDS = SLOT_TTL_SECONDS - 5


async def fetch_candles(
    runtime: WorkerRuntime,
    slot: str,
    symbol: str,
    interval_name: str,
    page_size: int,
    end_time: int,
) -> None:
    async def fill_series() -> bool:
        async with runtime.sessions() as session:
            instrument = await markets.get_instrument(session, symbol)
        if instrument is None or (exchange := runtime.exchange) is None:
            return False
        query = SeriesQuery(symbol, Interval[interval_name], page_size, end_time)
        incomplete_spans = await fetch_in_batches(
            query.list_spans(instrument.listed_at),
            lambda span: fill_span(runtime, exchange, symbol, span, RequestPriority.ON_DEMAND),
        )
        return not incomplete_spans

    await run_in_slot(runtime, slot, fill_series)


async def fetch_deriv_stats(runtime: WorkerRuntime, slot: str, symbol: str) -> None:
    if (exchange := runtime.exchange) is not None:
        await run_in_slot(
            runtime, slot, lambda: deriv_stats.refresh_symbol(runtime, exchange, symbol)
        )


async def backfill_candles(runtime: WorkerRuntime) -> None:
    if runtime.exchange is not None:
        with suppress(TimeoutError):
            async with asyncio.timeout(_MAX_RUN_SECONDS):
                await Backfill(runtime, runtime.exchange).run()


async def refresh_deriv_stats(runtime: WorkerRuntime) -> None:
    if runtime.exchange is not None:
        await deriv_stats.refresh_due_symbols(runtime, runtime.exchange)


async def delete_old_candles(runtime: WorkerRuntime) -> None:
    now_ms = runtime.clock.get_time_ms()
    for interval in Interval:
        retained_span = build_trailing_span(interval, RETAINED_CANDLE_COUNT, now_ms)
        async with runtime.sessions.begin() as session:
            await repository.delete_candles(session, interval, retained_span.start_time)
    async with runtime.sessions.begin() as session:
        # They are verified again on the next request, so a wrong empty response does not persist.
        await repository.delete_empty_spans(session)
        if symbols := await markets.list_tracked_symbols(session):
            await repository.delete_other_symbols(session, symbols)


TASKS = [
    TaskDefinition(
        FETCH_CANDLES_TASK_NAME, fetch_candles, timeout_seconds=_ON_DEMAND_TIMEOUT_SECONDS
    ),
    TaskDefinition(
        FETCH_DERIV_STATS_TASK_NAME, fetch_deriv_stats, timeout_seconds=_ON_DEMAND_TIMEOUT_SECONDS
    ),
    TaskDefinition(BACKFILL_TASK_NAME, backfill_candles, QueueName.FETCH, interval_seconds=15),
    TaskDefinition(
        "charts.refresh_deriv_stats",
        refresh_deriv_stats,
        QueueName.FETCH,
        interval_seconds=15,
        timeout_seconds=_MAX_RUN_SECONDS,
    ),
    TaskDefinition(
        "charts.delete_old_candles", delete_old_candles, QueueName.FETCH, interval_seconds=3_600
    ),
]
