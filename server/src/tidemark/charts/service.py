"""Answers chart and stats requests from cached snapshots, and waits for history that is missing."""

import asyncio
from collections.abc import Awaitable, Callable, Sequence
from contextlib import suppress
from dataclasses import replace
from http import HTTPStatus
from typing import TypeVar

from redis.exceptions import RedisError

from tidemark.charts import on_demand, repository
from tidemark.charts.aggregation import select_closed_minutes
from tidemark.charts.deriv_stats import read_deriv_stats
from tidemark.charts.recent_minutes import read_recent_minutes
from tidemark.charts.schemas import DerivStats, SymbolStats
from tidemark.charts.series import DEFAULT_PAGE_SIZE, Series, SeriesQuery, read_series
from tidemark.charts.snapshot import ChartSnapshot
from tidemark.charts.spans import get_stored_until
from tidemark.core.cache import LoadingCache
from tidemark.core.clock import MINUTE_MS
from tidemark.core.errors import ApiError, UnknownSymbolError
from tidemark.core.intervals import Interval, get_open_time, shift_open_time
from tidemark.markets import repository as markets
from tidemark.markets.models import InstrumentRow
from tidemark.runtime import Runtime
from tidemark.sources.exchange.types import Candle

FETCH_TIMEOUT_SECONDS = 4.0

_REFUSAL_RETRY_SECONDS = 0.25

ValueT = TypeVar("ValueT")


class HistoryPendingError(ApiError):
    def __init__(self, query: SeriesQuery) -> None:
        super().__init__(
            HTTPStatus.SERVICE_UNAVAILABLE,
            "history_pending",
            f"{query.interval} candles of {query.symbol} are being fetched; retry the request",
        )


class ChartService:
    def __init__(
        self, runtime: Runtime, fetch_timeout_seconds: float = FETCH_TIMEOUT_SECONDS
    ) -> None:
        self._runtime = runtime
        self._fetch_timeout_seconds = fetch_timeout_seconds
        # A snapshot takes about 0.3 MB at the default page size.
        self._snapshots = LoadingCache[ChartSnapshot](runtime.clock, max_size=256, ttl_ms=MINUTE_MS)

    async def serialise_chart(
        self, symbol: str, interval: Interval, before: int | None, limit: int
    ) -> bytes:
        now_ms = self._runtime.clock.get_time_ms()
        if before is not None and before <= get_open_time(interval, now_ms):
            end_time = shift_open_time(interval, get_open_time(interval, before - 1), 1)
            query = SeriesQuery(symbol, interval, limit, end_time)
            snapshot = await self._snapshots.get(query, lambda: self._load_older_page(query))
            return snapshot.serialise_chart([])
        minutes = await self._read_minutes(symbol)
        snapshot = await self._get_latest_page(symbol, interval, limit, minutes)
        return snapshot.serialise_chart(minutes)

    async def get_stats(self, symbol: str, interval: Interval) -> SymbolStats:
        await self._get_instrument(symbol)
        minutes = await self._read_minutes(symbol)
        snapshot, deriv_stats = await asyncio.gather(
            self._get_latest_page(symbol, interval, DEFAULT_PAGE_SIZE, minutes),
            self._load_deriv_stats(symbol),
        )
        technicals = snapshot.compute_technicals(minutes)
        return SymbolStats(technicals=technicals, deriv_stats=deriv_stats)

    async def _get_latest_page(
        self, symbol: str, interval: Interval, page_size: int, minutes: Sequence[Candle]
    ) -> ChartSnapshot:
        stored_until = get_stored_until(self._runtime.clock.get_time_ms())
        query = SeriesQuery(symbol, interval, page_size, stored_until)
        closed_minutes = select_closed_minutes(minutes, stored_until)
        is_streamed = any(minute.open_time >= stored_until for minute in minutes)
        key = (
            replace(query, end_time=stored_until + len(closed_minutes) * MINUTE_MS),
            is_streamed,
        )
        return await self._snapshots.get(
            key, lambda: self._load_latest_page(query, closed_minutes, is_streamed)
        )

    async def _load_latest_page(
        self, query: SeriesQuery, closed_minutes: Sequence[Candle], is_streamed: bool
    ) -> ChartSnapshot:
        instrument = await self._get_instrument(query.symbol)
        precision = instrument.price_precision
        request = on_demand.build_candle_request(query)
        if series := await self._read_or_fetch(lambda: self._read(instrument, query), request):
            candles = series.closed_candles + series.builder.append_minutes(closed_minutes)
            return ChartSnapshot(
                candles, query.page_size, precision, series.builder, has_levels=True
            )
        # While the exchange is unreachable, serve the series that ends at the last stored candle.
        if not is_streamed and (series := await self._read_last_stored(instrument, query)):
            return ChartSnapshot(
                series.closed_candles, query.page_size, precision, builder=None, has_levels=True
            )
        raise HistoryPendingError(query)

    async def _load_older_page(self, query: SeriesQuery) -> ChartSnapshot:
        instrument = await self._get_instrument(query.symbol)
        request = on_demand.build_candle_request(query, is_older_page=True)
        series = await self._read_or_fetch(lambda: self._read(instrument, query), request)
        if series is None:
            raise HistoryPendingError(query)
        return ChartSnapshot(
            series.closed_candles,
            query.page_size,
            instrument.price_precision,
            builder=None,
            has_levels=False,
        )

    async def _load_deriv_stats(self, symbol: str) -> DerivStats | None:
        async def read() -> DerivStats | None:
            async with self._runtime.sessions() as session:
                return await read_deriv_stats(session, symbol)

        return await self._read_or_fetch(read, on_demand.build_deriv_stats_request(symbol))

    async def _read_or_fetch(
        self, read: Callable[[], Awaitable[ValueT | None]], request: on_demand.FetchRequest
    ) -> ValueT | None:
        """Submit `request` until `read` returns a value; return None after the timeout."""
        loop = asyncio.get_running_loop()
        deadline = loop.time() + self._fetch_timeout_seconds
        while (value := await read()) is None and loop.time() < deadline:
            while await on_demand.submit_request(self._runtime, request) == "refused":
                if request.is_older_page or loop.time() >= deadline:
                    return None
                await asyncio.sleep(_REFUSAL_RETRY_SECONDS)
            with suppress(TimeoutError):
                async with asyncio.timeout_at(deadline):
                    await on_demand.wait_for_slot_release(self._runtime, request)
        return value

    async def _read(self, instrument: InstrumentRow, query: SeriesQuery) -> Series | None:
        async with self._runtime.sessions() as session:
            return await read_series(session, instrument, query)

    async def _read_last_stored(
        self, instrument: InstrumentRow, query: SeriesQuery
    ) -> Series | None:
        async with self._runtime.sessions() as session:
            open_time = await repository.get_last_open_time(session, query.symbol, query.interval)
        if open_time is None:
            return None
        end_time = shift_open_time(query.interval, open_time, 1)
        return await self._read(instrument, replace(query, end_time=end_time))

    async def _read_minutes(self, symbol: str) -> list[Candle]:
        """Return no candle while Redis is unreachable; the stored ones are still served."""
        try:
            return (await read_recent_minutes(self._runtime.redis, [symbol]))[symbol]
        except RedisError:
            return []

    async def _get_instrument(self, symbol: str) -> InstrumentRow:
        async with self._runtime.sessions() as session:
            instrument = await markets.get_instrument(session, symbol)
        if instrument is None:
            raise UnknownSymbolError(symbol)
        return instrument
