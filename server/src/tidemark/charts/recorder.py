"""Stores and publishes the streamed 1-minute candles, in the ingest process."""

import asyncio
from collections import defaultdict
from collections.abc import Awaitable, Callable, Sequence
from contextlib import suppress

import structlog
from redis.exceptions import RedisError
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncSession

from tidemark.charts import repository
from tidemark.charts.aggregation import merge_candles
from tidemark.charts.recent_minutes import RECENT_MINUTE_COUNT, save_recent_minutes
from tidemark.charts.spans import PART_INTERVALS, Span, build_trailing_span
from tidemark.core.clock import MINUTE_MS
from tidemark.core.intervals import Interval
from tidemark.runtime import Runtime
from tidemark.sources.exchange.types import Candle

# Candles beyond this count are dropped during a PostgreSQL outage, and backfilled after it.
MAX_UNSAVED_COUNT = 5_000

_FLUSH_INTERVAL_SECONDS = 0.25
_RETRY_DELAY_SECONDS = 1
_DRAIN_TIMEOUT_SECONDS = 5

logger = structlog.get_logger(__name__)


class CandleRecorder:
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self._recent_minutes: defaultdict[str, dict[int, Candle]] = defaultdict(dict)
        self._unpublished_symbols: set[str] = set()
        self._unsaved_minutes: dict[tuple[str, int], Candle] = {}

    def on_candle(self, candle: Candle) -> None:
        minutes = self._recent_minutes[candle.symbol]
        previous_update = minutes.get(candle.open_time)
        if previous_update is not None and previous_update.is_closed:
            return
        minutes[candle.open_time] = candle
        if len(minutes) > RECENT_MINUTE_COUNT:
            del minutes[min(minutes)]
        self._unpublished_symbols.add(candle.symbol)
        if candle.is_closed and len(self._unsaved_minutes) < MAX_UNSAVED_COUNT:
            self._unsaved_minutes[candle.symbol, candle.open_time] = candle

    async def run(self) -> None:
        """Run until cancelled. An outage of PostgreSQL or Redis does not delay the other."""
        try:
            async with asyncio.TaskGroup() as group:
                group.create_task(_repeat_flush(self._save_minutes))
                group.create_task(_repeat_flush(self._publish_minutes))
        except asyncio.CancelledError:
            with suppress(SQLAlchemyError, RedisError, TimeoutError):
                async with asyncio.timeout(_DRAIN_TIMEOUT_SECONDS):
                    await self.flush()
            raise

    async def flush(self) -> None:
        await self._save_minutes()
        await self._publish_minutes()

    async def _save_minutes(self) -> None:
        batch = dict(self._unsaved_minutes)
        if not batch:
            return
        minutes = list(batch.values())
        async with self._runtime.sessions.begin() as session:
            await repository.save_candles(session, Interval.MINUTE_1, minutes, is_aggregated=False)
            await _aggregate_closed_periods(session, minutes)
        for key in batch:
            del self._unsaved_minutes[key]

    async def _publish_minutes(self) -> None:
        symbols, self._unpublished_symbols = self._unpublished_symbols, set()
        minutes_by_symbol = {
            symbol: [minute for _, minute in sorted(self._recent_minutes[symbol].items())]
            for symbol in symbols
        }
        try:
            await save_recent_minutes(self._runtime.redis, minutes_by_symbol)
        except BaseException:
            self._unpublished_symbols |= symbols
            raise


async def _repeat_flush(flush: Callable[[], Awaitable[None]]) -> None:
    while True:
        await asyncio.sleep(_FLUSH_INTERVAL_SECONDS)
        try:
            await flush()
        except (SQLAlchemyError, RedisError) as error:
            logger.warning("candle write failed", error_type=type(error).__name__)
            await asyncio.sleep(_RETRY_DELAY_SECONDS)


async def _aggregate_closed_periods(session: AsyncSession, minutes: Sequence[Candle]) -> None:
    """Store each longer candle that ends with one of `minutes`, if all of its parts are stored."""
    symbols_by_close_time: defaultdict[int, list[str]] = defaultdict(list)
    for minute in minutes:
        symbols_by_close_time[minute.open_time + MINUTE_MS].append(minute.symbol)

    for interval, part_interval in PART_INTERVALS.items():
        candles = []
        for close_time, symbols in symbols_by_close_time.items():
            period = build_trailing_span(interval, 1, close_time)
            if period.end_time != close_time:
                continue
            part_span = Span(part_interval, period.start_time, period.end_time)
            part_count = part_span.count_periods()
            parts_by_symbol = await repository.list_candles(session, symbols, part_span)
            candles += [
                merge_candles(interval, parts, is_closed=True)
                for parts in parts_by_symbol.values()
                if len(parts) == part_count
            ]
        await repository.save_candles(session, interval, candles, is_aggregated=True)
