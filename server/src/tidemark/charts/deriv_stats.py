"""Open interest, funding and the long/short ratio."""

import asyncio
from collections.abc import Awaitable, Sequence
from typing import TypeVar

import structlog
from sqlalchemy.ext.asyncio import AsyncSession

from tidemark.charts import repository
from tidemark.charts.history import fetch_in_batches
from tidemark.charts.models import DerivStatsRow
from tidemark.charts.schemas import DerivStats
from tidemark.core.clock import DAY_MS, MINUTE_MS
from tidemark.core.intervals import Interval, get_open_time
from tidemark.core.trading import compute_change_pct
from tidemark.markets import repository as markets
from tidemark.markets.schemas import OpenInterestPoint
from tidemark.runtime import Runtime
from tidemark.sources.exchange.types import ExchangeClient, ExchangeError, TemporaryExchangeError

# Refreshes are aligned to this interval, so one follows each funding time.
REFRESH_INTERVAL = Interval.MINUTE_5
MAX_SYMBOLS_PER_RUN = 16

_CHANGE_TOLERANCE_MS = 15 * MINUTE_MS
_HISTORY_INTERVAL = Interval.MINUTE_15

FigureT = TypeVar("FigureT")

logger = structlog.get_logger(__name__)


def compute_24h_change_pct(points: Sequence[OpenInterestPoint]) -> float | None:
    """Return the change up to the last point, or None without a point about 24 h before it."""
    if not points:
        return None
    reference_time = points[-1].time - DAY_MS
    reference = min(points, key=lambda point: abs(point.time - reference_time))
    if abs(reference.time - reference_time) > _CHANGE_TOLERANCE_MS:
        return None
    change_pct = compute_change_pct(reference.open_interest, points[-1].open_interest)
    return None if change_pct is None else float(round(change_pct, 2))


def downsample_history(points: Sequence[OpenInterestPoint]) -> list[OpenInterestPoint]:
    """Return the last point of each 15 minutes within the 24 h up to the last point."""
    points_by_period = {
        get_open_time(_HISTORY_INTERVAL, point.time): point
        for point in points
        if point.time >= points[-1].time - DAY_MS
    }
    return list(points_by_period.values())


def _parse_history(row: DerivStatsRow | None) -> list[OpenInterestPoint]:
    return list(map(OpenInterestPoint.model_validate, row.open_interest_history)) if row else []


async def read_deriv_stats(session: AsyncSession, symbol: str) -> DerivStats | None:
    row = await repository.get_deriv_stats(session, symbol)
    if row is None:
        return None
    points = _parse_history(row)
    sample = await markets.get_latest_open_interest(session, symbol)
    if sample and (not points or sample.time > points[-1].time):
        points.append(OpenInterestPoint.model_validate(sample))
    ticker = await markets.get_ticker(session, symbol)
    open_interest = points[-1].open_interest if points else None
    open_interest_usd = None
    if open_interest is not None and ticker is not None:
        open_interest_usd = round(open_interest * ticker.last_price)
    return DerivStats(
        symbol=symbol,
        open_interest=open_interest,
        open_interest_usd=open_interest_usd,
        open_interest_change_24h_pct=compute_24h_change_pct(points),
        open_interest_history=downsample_history(points),
        funding_rate=row.funding_rate,
        funding_interval_hours=row.funding_interval_hours,
        next_funding_at=row.next_funding_at,
        long_short_ratio=row.long_short_ratio,
        fetched_at=row.fetched_at,
    )


async def refresh_symbol(runtime: Runtime, exchange: ExchangeClient, symbol: str) -> bool:
    """Replace the symbol's figures and return True. A temporary error keeps the previous ones."""
    now_ms = runtime.clock.get_time_ms()
    history_start = now_ms - DAY_MS - _CHANGE_TOLERANCE_MS
    async with runtime.sessions() as session:
        previous_points = _parse_history(await repository.get_deriv_stats(session, symbol))
    points = [point for point in previous_points if point.time >= history_start]
    fetch_start = points[-1].time + 1 if points else history_start
    funding, ratio, samples = await asyncio.gather(
        _fetch_optional(exchange.fetch_funding(symbol)),
        _fetch_optional(exchange.fetch_long_short_ratio(symbol)),
        _fetch_optional(exchange.fetch_open_interest_history(symbol, fetch_start, now_ms + 1)),
    )
    points += [
        OpenInterestPoint(time=sample.time, open_interest=sample.quantity)
        for sample in samples or []
    ]
    row = DerivStatsRow(
        symbol=symbol,
        funding_rate=float(funding.rate) if funding else None,
        funding_interval_hours=funding.interval_hours if funding else None,
        next_funding_at=funding.next_funding_time if funding else None,
        long_short_ratio=float(ratio.ratio) if ratio else None,
        open_interest_history=[point.model_dump(mode="json") for point in points],
        fetched_at=now_ms,
    )
    async with runtime.sessions.begin() as session:
        await repository.save_deriv_stats(session, row)
    return True


async def _fetch_optional(request: Awaitable[FigureT]) -> FigureT | None:
    """Return None for a figure that the exchange refuses, so that the others are still stored."""
    try:
        return await request
    except TemporaryExchangeError:
        raise
    except ExchangeError as error:
        logger.warning("exchange refused a statistics request", error=str(error))
        return None


async def refresh_due_symbols(runtime: Runtime, exchange: ExchangeClient) -> None:
    """Refresh the symbols with the oldest figures; among equals, the most traded come first."""
    async with runtime.sessions() as session:
        symbols = await markets.list_tracked_symbols(session)
        fetch_times = await repository.get_deriv_stats_fetch_times(session)
    period_start = get_open_time(REFRESH_INTERVAL, runtime.clock.get_time_ms())
    due_symbols = [symbol for symbol in symbols if fetch_times.get(symbol, 0) < period_start]
    due_symbols.sort(key=lambda symbol: fetch_times.get(symbol, 0))
    await fetch_in_batches(
        due_symbols[:MAX_SYMBOLS_PER_RUN], lambda symbol: refresh_symbol(runtime, exchange, symbol)
    )
