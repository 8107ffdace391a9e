"""Keeps the set of tracked instruments current."""

import asyncio
from collections.abc import Callable, Mapping

import structlog
from sqlalchemy.exc import SQLAlchemyError

from tidemark.charts.tasks import BACKFILL_TASK_NAME
from tidemark.core.clock import HOUR_MS, MINUTE_MS, SECOND_MS
from tidemark.core.retry import Backoff
from tidemark.markets.selection import select_tracked_instruments
from tidemark.markets.service import store_instruments
from tidemark.markets.tasks import MARKET_CAPS_TASK_NAME
from tidemark.runtime import Runtime
from tidemark.sources.exchange.types import ExchangeClient, ExchangeError

REFRESH_INTERVAL_MS = HOUR_MS

_MIN_REFRESH_INTERVAL_MS = MINUTE_MS
_BACKOFF = Backoff(first_delay_ms=SECOND_MS, max_delay_ms=30 * SECOND_MS)
_CHECK_INTERVAL_SECONDS = 0.25
_DEPENDENT_TASK_NAMES = (MARKET_CAPS_TASK_NAME, BACKFILL_TASK_NAME)

logger = structlog.get_logger(__name__)


class InstrumentRefresher:
    """Calls `on_refresh` with the price precision of each tracked symbol."""

    def __init__(
        self,
        runtime: Runtime,
        exchange: ExchangeClient,
        symbol_limit: int,
        on_refresh: Callable[[Mapping[str, int]], None],
    ) -> None:
        self._runtime = runtime
        self._exchange = exchange
        self._symbol_limit = symbol_limit
        self._on_refresh = on_refresh
        self._refreshed_at = 0
        self._interval_ms = REFRESH_INTERVAL_MS

    def request_refresh(self) -> None:
        """Refresh ahead of schedule, because a symbol appears to be delisted."""
        self._interval_ms = _MIN_REFRESH_INTERVAL_MS

    async def run(self) -> None:
        failure_count = 0
        while True:
            try:
                await self._refresh_if_due()
            except (ExchangeError, SQLAlchemyError) as error:
                logger.warning("instruments were not refreshed", reason=str(error))
                await asyncio.sleep(_BACKOFF.compute_delay_ms(failure_count) / SECOND_MS)
                failure_count += 1
            else:
                failure_count = 0
                await asyncio.sleep(_CHECK_INTERVAL_SECONDS)

    async def _refresh_if_due(self) -> None:
        now_ms = self._runtime.clock.get_time_ms()
        if now_ms < self._refreshed_at + self._interval_ms:
            return
        listed_instruments = await self._exchange.fetch_instruments()
        tickers = await self._exchange.fetch_tickers()
        instruments = select_tracked_instruments(listed_instruments, tickers, self._symbol_limit)
        if not instruments:
            raise ExchangeError("the exchange lists no traded USDT perpetual")
        await store_instruments(self._runtime, instruments, tickers)
        self._refreshed_at, self._interval_ms = now_ms, REFRESH_INTERVAL_MS
        self._on_refresh({item.symbol: item.price_precision for item in instruments})
        for task_name in _DEPENDENT_TASK_NAMES:
            await self._runtime.task_queue.enqueue(task_name)
