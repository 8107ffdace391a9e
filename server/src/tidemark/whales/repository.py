from collections.abc import Sequence
from typing import TypeVar

from sqlalchemy import ColumnElement, case, delete, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import undefer

from tidemark.core.clock import SECOND_MS
from tidemark.core.pagination import Cursor
from tidemark.core.trading import Market, PositionSide
from tidemark.markets.thresholds import OPEN_INTEREST_WINDOW_MS, get_whale_threshold_usd
from tidemark.whales.models import LiquidationRow, WhaleTradeRow
from tidemark.whales.schemas import Liquidation, WhaleTrade

MERGE_TIMEOUT_MS = 2 * SECOND_MS
"""A trade's amount is final this long after it last grew; its fills arrive up to 0.5 s apart."""

RowT = TypeVar("RowT", WhaleTradeRow, LiquidationRow)


async def save_whale_trades(
    session: AsyncSession, trades: Sequence[WhaleTrade], now_ms: int
) -> list[WhaleTrade]:
    """Store the trades that are new or larger than their stored version, and return those."""
    rows = [
        {**dict(trade), "due_at": _compute_due_time(trade, now_ms)}
        for trade in sorted(trades, key=lambda trade: (trade.time, trade.id))
    ]
    statement = insert(WhaleTradeRow)
    excluded = statement.excluded
    saved_rows = await session.scalars(
        statement.on_conflict_do_update(
            index_elements=["id"],
            set_={
                "notional_usd": excluded.notional_usd,
                "price": excluded.price,
                "quantity": excluded.quantity,
                "fill_count": excluded.fill_count,
                "due_at": case((WhaleTradeRow.due_at.is_not(None), excluded.due_at)),
            },
            where=excluded.notional_usd > WhaleTradeRow.notional_usd,
        ).returning(WhaleTradeRow),
        rows,
    )
    return [WhaleTrade.model_validate(row) for row in saved_rows]


def _compute_due_time(trade: WhaleTrade, now_ms: int) -> int:
    merged_at = now_ms + MERGE_TIMEOUT_MS
    return max(merged_at, trade.time + OPEN_INTEREST_WINDOW_MS) if trade.is_pending else merged_at


async def claim_due_trades(
    session: AsyncSession, now_ms: int, limit: int
) -> Sequence[WhaleTradeRow]:
    rows = await session.scalars(
        select(WhaleTradeRow)
        .where(WhaleTradeRow.due_at <= now_ms)
        .order_by(WhaleTradeRow.due_at)
        .limit(limit)
        .with_for_update(skip_locked=True)
    )
    return rows.all()


async def get_whale_trade(session: AsyncSession, trade_id: str) -> WhaleTradeRow | None:
    options = [undefer(WhaleTradeRow.open_interest_samples)]
    return await session.get(WhaleTradeRow, trade_id, options=options)


async def list_whale_trades(
    session: AsyncSession,
    *,
    market: Market | None,
    symbol: str | None,
    cursor: Cursor | None,
    limit: int,
) -> Sequence[WhaleTradeRow]:
    conditions = [WhaleTradeRow.market == market] if market else []
    return await _list_newest(session, WhaleTradeRow, conditions, symbol, cursor, limit)


async def save_liquidations(
    session: AsyncSession, liquidations: Sequence[Liquidation]
) -> list[Liquidation]:
    """Store the liquidations that are new, and return those."""
    rows = [
        {**dict(item), "is_large": item.notional_usd >= get_whale_threshold_usd(item.symbol)}
        for item in liquidations
    ]
    statement = insert(LiquidationRow).on_conflict_do_nothing().returning(LiquidationRow.id)
    saved_ids = set(await session.scalars(statement, rows))
    return [item for item in liquidations if item.id in saved_ids]


async def list_liquidations(
    session: AsyncSession,
    *,
    side: PositionSide | None,
    symbol: str | None,
    is_large: bool,
    cursor: Cursor | None,
    limit: int,
) -> Sequence[LiquidationRow]:
    conditions = [LiquidationRow.side == side] if side else []
    if is_large:
        conditions.append(LiquidationRow.is_large.expression)
    return await _list_newest(session, LiquidationRow, conditions, symbol, cursor, limit)


async def list_rows_since(
    session: AsyncSession, table: type[RowT], start_time: int, limit: int
) -> Sequence[RowT]:
    """Return the newest rows with `time >= start_time`, newest first."""
    return await _list_newest(session, table, [table.time >= start_time], None, None, limit)


async def _list_newest(
    session: AsyncSession,
    table: type[RowT],
    conditions: Sequence[ColumnElement[bool]],
    symbol: str | None,
    cursor: Cursor | None,
    limit: int,
) -> Sequence[RowT]:
    query = select(table).where(*conditions).order_by(table.time.desc(), table.id.desc())
    if symbol is not None:
        query = query.where(table.symbol == symbol)
    if cursor is not None:
        query = query.where(tuple_(table.time, table.id) < tuple(cursor))
    return (await session.scalars(query.limit(limit))).all()


async def delete_oldest_rows(
    session: AsyncSession, table: type[RowT], before: int, limit: int
) -> None:
    expired_ids = select(table.id).where(table.time < before).order_by(table.time).limit(limit)
    await session.execute(
        delete(table).where(table.id.in_(expired_ids)).execution_options(synchronize_session=False)
    )
