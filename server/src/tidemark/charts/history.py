"""Fetches missing candles from the exchange, in a worker."""

import asyncio
from collections.abc import Awaitable, Callable, Sequence
from typing import TypeVar

import structlog

from tidemark.charts import repository
from tidemark.charts.spans import Span, find_gaps
from tidemark.core.clock import MINUTE_MS
from tidemark.core.intervals import get_open_time
from tidemark.runtime import Runtime
from tidemark.sources.exchange.types import (
    ExchangeClient,
    ExchangeError,
    RequestPriority,
    TemporaryExchangeError,
)

# A candle that the exchange has not published this long after its close does not exist.
PUBLICATION_TIMEOUT_MS = 2 * MINUTE_MS

_BATCH_SIZE = 4

ItemT = TypeVar("ItemT")

logger = structlog.get_logger(__name__)


async def fill_span(
    runtime: Runtime, exchange: ExchangeClient, symbol: str, span: Span, priority: RequestPriority
) -> bool:
    """Fetch the missing and the aggregated candles of `span`; return whether none remains."""
    async with runtime.sessions() as session:
        open_times = await repository.list_exchange_open_times(session, symbol, span)
        gaps = find_gaps(span, open_times, await repository.list_empty_spans(session, symbol, span))
    if not gaps:
        return True

    span = Span(span.interval, gaps[0].start_time, gaps[-1].end_time)
    published_until = get_open_time(
        span.interval, runtime.clock.get_time_ms() - PUBLICATION_TIMEOUT_MS
    )
    candles = await exchange.fetch_candles(
        symbol, span.interval, span.start_time, span.end_time, priority
    )
    closed_candles = [candle for candle in candles if candle.is_closed]
    known_times = [*open_times, *(candle.open_time for candle in closed_candles)]
    published_until = min(span.end_time, max([published_until, *known_times]))
    empty_spans = find_gaps(span._replace(end_time=published_until), known_times)
    async with runtime.sessions.begin() as session:
        await repository.save_candles(session, span.interval, closed_candles, is_aggregated=False)
        await repository.save_empty_spans(session, symbol, empty_spans)
    return not find_gaps(span, known_times, empty_spans)


async def fetch_in_batches(
    items: Sequence[ItemT], fetch: Callable[[ItemT], Awaitable[bool]]
) -> list[ItemT]:
    """Call `fetch` for a few items at a time, and return those for which it did not succeed.

    One failing item delays no other, but a batch of temporary errors ends the attempt.
    """
    failed_items: list[ItemT] = []
    for start in range(0, len(items), _BATCH_SIZE):
        batch = items[start : start + _BATCH_SIZE]
        results = await asyncio.gather(*map(fetch, batch), return_exceptions=True)
        for item, result in zip(batch, results, strict=True):
            if isinstance(result, ExchangeError):
                logger.warning("exchange request failed", item=str(item), error=str(result))
            elif isinstance(result, BaseException):
                raise result
            if result is not True:
                failed_items.append(item)
        if all(isinstance(result, TemporaryExchangeError) for result in results):
            return [*failed_items, *items[start + _BATCH_SIZE :]]
    return failed_items
