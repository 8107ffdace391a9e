"""Stores whale trades and liquidations together with their totals and events."""

from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from tidemark.events.log import DISPATCH_TASK_NAME, append_events
from tidemark.markets.repository import list_open_interest_samples
from tidemark.markets.schemas import OpenInterestPoint
from tidemark.markets.thresholds import (
    LIQUIDATION_ALERT_THRESHOLD_USD,
    OPEN_INTEREST_TOLERANCE_MS,
    OPEN_INTEREST_WINDOW_MS,
)
from tidemark.realtime.publisher import DEDUPLICATION_WINDOW_MS
from tidemark.realtime.schemas import Topic
from tidemark.runtime import Runtime
from tidemark.whales import repository
from tidemark.whales.models import LiquidationRow, WhaleTradeRow
from tidemark.whales.records import build_liquidation_event
from tidemark.whales.schemas import Liquidation, WhaleTrade
from tidemark.whales.totals import recompute_totals

_MAX_RECENT_RECORD_COUNT = 1_000


async def store_whale_trades(runtime: Runtime, trades: Sequence[WhaleTrade]) -> list[WhaleTrade]:
    """Return the trades that were new or have grown, which are to be published."""
    async with runtime.sessions.begin() as session:
        saved = await repository.save_whale_trades(session, trades, runtime.clock.get_time_ms())
        await recompute_totals(session, WhaleTradeRow, (trade.time for trade in saved))
    return saved


async def publish_whale_trades(runtime: Runtime, trades: Sequence[WhaleTrade]) -> None:
    await runtime.publisher.publish_once(Topic.WHALES, "whale", trades)


async def store_liquidations(
    runtime: Runtime, liquidations: Sequence[Liquidation]
) -> list[Liquidation]:
    """Return the liquidations that were new, which are to be published."""
    async with runtime.sessions.begin() as session:
        saved = await repository.save_liquidations(session, liquidations)
        await recompute_totals(session, LiquidationRow, (item.time for item in saved))
        events = [build_liquidation_event(item) for item in saved if _is_alertable(item)]
        await append_events(session, events, runtime.clock)
    return saved


async def publish_liquidations(runtime: Runtime, liquidations: Sequence[Liquidation]) -> None:
    await runtime.publisher.publish_once(Topic.WHALES, "liquidation", liquidations)
    if any(map(_is_alertable, liquidations)):
        await runtime.task_queue.enqueue(DISPATCH_TASK_NAME)


async def list_recent_records(runtime: Runtime) -> tuple[list[WhaleTrade], list[Liquidation]]:
    """Return, oldest first, the newest records, which publishing again cannot duplicate."""
    # Half of the window allows for the difference between the exchange's clock and ours.
    start_time = runtime.clock.get_time_ms() - DEDUPLICATION_WINDOW_MS // 2
    limit = _MAX_RECENT_RECORD_COUNT
    async with runtime.sessions() as session:
        trades = await repository.list_rows_since(session, WhaleTradeRow, start_time, limit)
        liquidations = await repository.list_rows_since(session, LiquidationRow, start_time, limit)
    return (
        [WhaleTrade.model_validate(row) for row in reversed(trades)],
        [Liquidation.model_validate(row) for row in reversed(liquidations)],
    )


def _is_alertable(liquidation: Liquidation) -> bool:
    return liquidation.notional_usd >= LIQUIDATION_ALERT_THRESHOLD_USD


async def list_trade_samples(
    session: AsyncSession, trade: WhaleTradeRow
) -> list[OpenInterestPoint]:
    """Return the open-interest samples between the boundaries of `trade`, tolerance included."""
    distance_ms = OPEN_INTEREST_WINDOW_MS + OPEN_INTEREST_TOLERANCE_MS
    rows = await list_open_interest_samples(
        session, trade.symbol, trade.time - distance_ms, trade.time + distance_ms
    )
    return [OpenInterestPoint.model_validate(row) for row in rows]
