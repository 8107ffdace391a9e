"""Every write of the ingest process. Buffers are independent, so one outage blocks no other."""

import asyncio
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager, suppress
from functools import partial
from typing import Any, NamedTuple

import structlog

from tidemark.freshness.lag import save_ingest_lag_ms
from tidemark.freshness.repository import record_gap, record_success
from tidemark.ingest.write_buffer import WriteBuffer
from tidemark.markets import service as markets
from tidemark.runtime import Runtime
from tidemark.whales import service as whales
from tidemark.whales.schemas import Liquidation, WhaleTrade

_DRAIN_TIMEOUT_SECONDS = 8

logger = structlog.get_logger(__name__)


class SourceSuccess(NamedTuple):
    source_id: str
    time: int


class SourceGap(NamedTuple):
    source_id: str
    start_time: int
    end_time: int


class Writers:
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self.whale_trades = WriteBuffer("whale_trades", self._store_whale_trades)
        self.liquidations = WriteBuffer(
            "liquidations", self._store_liquidations, interval_seconds=0.1
        )
        self.price_moves = WriteBuffer("price_moves", partial(markets.store_price_moves, runtime))
        self.open_interest = WriteBuffer(
            "open_interest", partial(markets.store_open_interest, runtime), interval_seconds=0.5
        )
        self.tickers = WriteBuffer(
            "tickers", partial(markets.store_tickers, runtime), interval_seconds=1
        )
        self.successes = WriteBuffer("successes", self._store_successes)
        self.gaps = WriteBuffer("gaps", self._store_gaps)
        self.lag = WriteBuffer("lag", self._store_lag)
        self.live_tickers = WriteBuffer(
            "live_tickers", partial(markets.publish_tickers, runtime), interval_seconds=1
        )
        # Only stored records enter these two, so nothing that a client saw can be lost.
        self._live_whale_trades = WriteBuffer(
            "live_whale_trades", partial(whales.publish_whale_trades, runtime)
        )
        self._live_liquidations = WriteBuffer(
            "live_liquidations", partial(whales.publish_liquidations, runtime)
        )
        # In drain order: the most valuable first, and PostgreSQL before Redis.
        self._buffers: list[WriteBuffer[Any]] = [
            self.whale_trades,
            self.liquidations,
            self.price_moves,
            self.open_interest,
            self.tickers,
            self.gaps,
            self.successes,
            self._live_whale_trades,
            self._live_liquidations,
            self.live_tickers,
            self.lag,
        ]

    async def run(self) -> None:
        async with asyncio.TaskGroup() as tasks:
            for buffer in self._buffers:
                tasks.create_task(buffer.run())

    async def drain(self) -> None:
        for buffer in self._buffers:
            await buffer.drain()

    async def republish_recent_records(self) -> None:
        """Publish what the previous active process stored but did not publish before it ended."""
        trades, liquidations = await whales.list_recent_records(self._runtime)
        for trade in trades:
            self._live_whale_trades.put(trade.id, trade)
        for liquidation in liquidations:
            self._live_liquidations.put(liquidation.id, liquidation)

    def count_items(self) -> int:
        return sum(map(len, self._buffers))

    async def _store_whale_trades(self, trades: Sequence[WhaleTrade]) -> None:
        for trade in await whales.store_whale_trades(self._runtime, trades):
            self._live_whale_trades.put(trade.id, trade)

    async def _store_liquidations(self, liquidations: Sequence[Liquidation]) -> None:
        for liquidation in await whales.store_liquidations(self._runtime, liquidations):
            self._live_liquidations.put(liquidation.id, liquidation)

    async def _store_successes(self, successes: Sequence[SourceSuccess]) -> None:
        async with self._runtime.sessions.begin() as session:
            for success in sorted(successes):
                await record_success(session, *success)

    async def _store_gaps(self, gaps: Sequence[SourceGap]) -> None:
        async with self._runtime.sessions.begin() as session:
            for gap in sorted(gaps):
                await record_gap(session, *gap)

    async def _store_lag(self, lags_ms: Sequence[int]) -> None:
        await save_ingest_lag_ms(self._runtime.redis, lags_ms[-1])


@asynccontextmanager
async def open_writers(runtime: Runtime) -> AsyncIterator[Writers]:
    """Write in the background. On exit, also by cancellation, write what is still buffered."""
    writers = Writers(runtime)
    try:
        async with asyncio.TaskGroup() as tasks:
            task = tasks.create_task(writers.run())
            yield writers
            task.cancel()
    finally:
        with suppress(TimeoutError):
            async with asyncio.timeout(_DRAIN_TIMEOUT_SECONDS):
                await writers.drain()
        if lost_count := writers.count_items():
            logger.error("buffers were not drained before the timeout", lost_count=lost_count)
