"""Fetches BTC's candles around each release whose reaction is due to be measured."""

import asyncio
from contextlib import suppress

import structlog

from tidemark.calendar import repository
from tidemark.calendar.reactions import compute_reaction, find_next_measurement, list_candle_ranges
from tidemark.core.clock import MINUTE_MS
from tidemark.core.intervals import Interval
from tidemark.runtime import WorkerRuntime
from tidemark.sources.exchange.types import ExchangeClient, ExchangeError, TemporaryExchangeError

MEASURE_TASK_NAME = "calendar.measure_reactions"

_BTC_SYMBOL = "BTCUSDT"
_CONCURRENCY = 4
_RUN_TIMEOUT_SECONDS = 20
_REFUSAL_RETRY_DELAY_MS = 10 * MINUTE_MS

logger = structlog.get_logger(__name__)


async def measure_reactions(runtime: WorkerRuntime) -> None:
    """A measurement that this run does not finish stays due for the next run."""
    exchange = runtime.exchange
    if exchange is None:
        return
    async with runtime.sessions() as session:
        due_times = iter(
            await repository.list_due_measurements(session, runtime.clock.get_time_ms())
        )
    deadline = asyncio.get_running_loop().time() + _RUN_TIMEOUT_SECONDS

    async def measure_remaining() -> None:
        try:
            with suppress(TimeoutError):
                for released_at in due_times:
                    await _measure_reaction(runtime, exchange, released_at, deadline)
        except TemporaryExchangeError as error:
            logger.warning("reaction measurement interrupted", reason=str(error))

    await asyncio.gather(*(measure_remaining() for _ in range(_CONCURRENCY)))


async def _measure_reaction(
    runtime: WorkerRuntime, exchange: ExchangeClient, released_at: int, deadline: float
) -> None:
    now_ms = runtime.clock.get_time_ms()
    candles = []
    try:
        async with asyncio.timeout_at(deadline):
            for start_time, end_time in list_candle_ranges(released_at, now_ms):
                candles += await exchange.fetch_candles(
                    _BTC_SYMBOL, Interval.MINUTE_1, start_time, end_time
                )
    except TemporaryExchangeError:
        raise
    except ExchangeError as error:
        logger.warning("exchange refused candles", released_at=released_at, reason=str(error))
        async with runtime.sessions.begin() as session:
            due_at = now_ms + _REFUSAL_RETRY_DELAY_MS
            await repository.set_measurement_time(session, released_at, due_at)
        return
    reaction = compute_reaction(released_at, candles)
    async with runtime.sessions.begin() as session:
        await repository.update_reaction(session, released_at, reaction)
        await repository.set_measurement_time(
            session, released_at, find_next_measurement(released_at, reaction, now_ms)
        )
