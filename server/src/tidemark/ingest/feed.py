"""The work of the active ingest process."""

import asyncio
from collections.abc import Mapping
from typing import NamedTuple

from tidemark.charts.recorder import CandleRecorder
from tidemark.freshness.repository import get_success_times
from tidemark.ingest.instruments import InstrumentRefresher
from tidemark.ingest.monitor import SourceMonitor
from tidemark.ingest.open_interest import OpenInterestSampler
from tidemark.ingest.pipeline import Pipeline
from tidemark.ingest.writers import Writers
from tidemark.markets.price_moves import PriceMoveDetector
from tidemark.markets.repository import get_cooldown_start_times, list_instruments
from tidemark.runtime import Runtime
from tidemark.sources.exchange.config import ExchangeConfig
from tidemark.sources.exchange.factory import create_exchange_client, create_exchange_stream
from tidemark.sources.exchange.types import OpenInterest


class StoredState(NamedTuple):
    """What the previous active process left in PostgreSQL."""

    price_precisions: Mapping[str, int]
    success_times: Mapping[str, int]
    cooldown_start_times: Mapping[str, int]


async def load_stored_state(runtime: Runtime) -> StoredState:
    source_ids = {descriptor.id for descriptor in runtime.sources.list_descriptors()}
    async with runtime.sessions() as session:
        success_times = await get_success_times(session)
        return StoredState(
            {row.symbol: row.price_precision for row in await list_instruments(session)},
            {key: time for key, time in success_times.items() if time and key in source_ids},
            await get_cooldown_start_times(session),
        )


class Feed:
    """Connects the exchange to the writers, starting from the stored instruments."""

    def __init__(
        self, runtime: Runtime, config: ExchangeConfig, writers: Writers, state: StoredState
    ) -> None:
        clock = runtime.clock
        self._writers = writers
        self._exchange = create_exchange_client(config, runtime.redis, clock)
        self._stream = create_exchange_stream(config, runtime.redis, clock)
        self._recorder = CandleRecorder(runtime)
        self._monitor = SourceMonitor(clock, writers, state.success_times)
        self._refresher = InstrumentRefresher(
            runtime, self._exchange, config.symbol_limit, self._track_symbols
        )
        self._sampler = OpenInterestSampler(
            self._exchange, clock, self._store_sample, self._refresher.request_refresh
        )
        self._pipeline = Pipeline(
            writers,
            self._monitor,
            PriceMoveDetector(state.cooldown_start_times),
            self._recorder.on_candle,
            self._sampler.add_streamed_sample,
        )
        self._track_symbols(state.price_precisions)

    async def run(self) -> None:
        """Run until cancelled."""
        try:
            async with asyncio.TaskGroup() as tasks:
                tasks.create_task(self._stream.run(self._pipeline))
                tasks.create_task(self._refresher.run())
                tasks.create_task(self._sampler.run())
                tasks.create_task(self._recorder.run())
                tasks.create_task(self._monitor.run())
        finally:
            await self._exchange.close()

    def _track_symbols(self, price_precisions: Mapping[str, int]) -> None:
        symbols = list(price_precisions)
        self._pipeline.add_price_precisions(price_precisions)
        self._sampler.set_symbols(symbols)
        self._stream.set_symbols(symbols)

    def _store_sample(self, sample: OpenInterest) -> None:
        self._writers.open_interest.put((sample.symbol, sample.time), sample)
        self._monitor.observe_open_interest(sample.time)
