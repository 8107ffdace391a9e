"""`tidemark check-sources`: reads each configured source once and reports the outcome."""

import asyncio
import os
from collections.abc import Awaitable, Callable
from contextlib import AsyncExitStack
from functools import partial
from typing import NamedTuple

from tidemark.calendar.checks import build_calendar_checks
from tidemark.core.clock import Clock
from tidemark.core.redis import NamespacedRedis
from tidemark.markets.market_caps import fetch_coins
from tidemark.sources.config import SourcesConfig
from tidemark.sources.documents.config import MarketCapSource, NewsSource, SummarySource
from tidemark.sources.documents.errors import SourceError
from tidemark.sources.documents.feed import fetch_feed
from tidemark.sources.documents.fetcher import DocumentFetcher
from tidemark.sources.exchange.factory import create_exchange_client
from tidemark.sources.exchange.types import ExchangeClient, ExchangeError
from tidemark.summary.figures import fetch_figures

Check = Callable[[], Awaitable[str]]

_CONCURRENT_CHECK_COUNT = 4


class CheckResult(NamedTuple):
    label: str
    is_ok: bool
    detail: str


async def _check_exchange(exchange: ExchangeClient) -> str:
    instruments = await exchange.fetch_instruments()
    return f"{len(instruments)} perpetuals, {len(await exchange.fetch_tickers())} tickers"


async def _check_market_caps(documents: DocumentFetcher, source: MarketCapSource) -> str:
    return f"{len(await fetch_coins(documents, source))} coins"


async def _check_figures(documents: DocumentFetcher, source: SummarySource, now_ms: int) -> str:
    figures = await fetch_figures(documents, source, now_ms)
    return ", ".join(f"{figure.name} {figure.value:g}" for figure in figures)


async def _check_feed(documents: DocumentFetcher, source: NewsSource) -> str:
    entries = await fetch_feed(documents, source)
    return f"{len(entries)} items" + (f", first: {entries[0].title:.50}" if entries else "")


def _build_document_checks(
    sources: SourcesConfig, documents: DocumentFetcher, now_ms: int
) -> dict[str, Check]:
    checks: dict[str, Check] = {}
    if sources.market_caps:
        checks["marketCaps"] = partial(_check_market_caps, documents, sources.market_caps)
    for kind, source in sources.summary.get_configured_sources().items():
        checks[kind] = partial(_check_figures, documents, source, now_ms)
    for feed in sources.news:
        checks[feed.id] = partial(_check_feed, documents, feed)
    return {**checks, **build_calendar_checks(sources.calendar, documents, now_ms)}


async def check_sources(
    sources: SourcesConfig, redis: NamespacedRedis, clock: Clock
) -> list[CheckResult]:
    semaphore = asyncio.Semaphore(_CONCURRENT_CHECK_COUNT)

    async def run_check(label: str, check: Check) -> CheckResult:
        try:
            async with semaphore:
                return CheckResult(label, True, await check())
        except (SourceError, ExchangeError) as error:
            return CheckResult(label, False, str(error))

    async with AsyncExitStack() as stack:
        checks: dict[str, Check] = {}
        if sources.exchange:
            exchange = create_exchange_client(sources.exchange, redis, clock)
            stack.push_async_callback(exchange.close)
            checks["exchange"] = partial(_check_exchange, exchange)
        documents = DocumentFetcher(redis, clock, os.environ)
        stack.push_async_callback(documents.close)
        checks |= _build_document_checks(sources, documents, clock.get_time_ms())
        return await asyncio.gather(*(run_check(label, check) for label, check in checks.items()))


def format_results(results: list[CheckResult]) -> str:
    width = max(len(result.label) for result in results)
    return "\n".join(
        f"{'ok' if result.is_ok else 'FAILED':<6}  {result.label:<{width}}  {result.detail}"
        for result in results
    )
