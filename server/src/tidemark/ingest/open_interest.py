"""Samples the open interest of every tracked symbol."""

import asyncio
from collections.abc import Callable, Collection
from contextlib import suppress

import structlog

from tidemark.core.clock import SECOND_MS, Clock
from tidemark.sources.exchange.types import (
    ExchangeClient,
    ExchangeError,
    OpenInterest,
    TemporaryExchangeError,
)

# After one missed sample, every instant is still within the classifier's tolerance of another.
SAMPLE_INTERVAL_MS = 20 * SECOND_MS

_MAX_STREAMED_AGE_MS = 10 * SECOND_MS
_MAX_CONCURRENT_REQUESTS = 20
_CHECK_INTERVAL_SECONDS = 0.25

logger = structlog.get_logger(__name__)


class OpenInterestSampler:
    """Takes a symbol's streamed figure if it is recent, and requests the figure otherwise."""

    def __init__(
        self,
        exchange: ExchangeClient,
        clock: Clock,
        on_sample: Callable[[OpenInterest], None],
        on_refused_symbol: Callable[[], None],
    ) -> None:
        self._exchange = exchange
        self._clock = clock
        self._on_sample = on_sample
        self._on_refused_symbol = on_refused_symbol
        self._symbols: Collection[str] = ()
        self._streamed_samples: dict[str, OpenInterest] = {}
        self._semaphore = asyncio.Semaphore(_MAX_CONCURRENT_REQUESTS)

    def set_symbols(self, symbols: Collection[str]) -> None:
        self._symbols = symbols

    def add_streamed_sample(self, sample: OpenInterest) -> None:
        self._streamed_samples[sample.symbol] = sample

    async def run(self) -> None:
        due_time = 0
        while True:
            if self._symbols and self._clock.get_time_ms() >= due_time:
                due_time = self._clock.get_time_ms() + SAMPLE_INTERVAL_MS
                await self.sample_symbols()
            await asyncio.sleep(_CHECK_INTERVAL_SECONDS)

    async def sample_symbols(self) -> None:
        unsampled_symbols = set(self._symbols)

        async def sample_symbol(symbol: str) -> None:
            if sample := await self._read_sample(symbol):
                self._on_sample(sample)
                unsampled_symbols.remove(symbol)

        with suppress(TimeoutError):
            async with asyncio.timeout(SAMPLE_INTERVAL_MS / SECOND_MS):
                await asyncio.gather(*map(sample_symbol, self._symbols))
        if unsampled_symbols:
            logger.warning("open interest was not sampled", symbol_count=len(unsampled_symbols))

    async def _read_sample(self, symbol: str) -> OpenInterest | None:
        sample = self._streamed_samples.pop(symbol, None)
        if sample and self._clock.get_time_ms() - sample.time <= _MAX_STREAMED_AGE_MS:
            return sample
        try:
            async with self._semaphore:
                return await self._exchange.fetch_open_interest(symbol)
        except ExchangeError as error:
            logger.debug("open interest request failed", symbol=symbol, reason=str(error))
            # A delisted symbol is refused with codes that ccxt does not map to an unknown symbol.
            if not isinstance(error, TemporaryExchangeError):
                self._on_refused_symbol()
        return None
