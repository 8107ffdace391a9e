"""Maintains the totals of each minute, and sums them into windows."""

from collections.abc import Iterable, Mapping
from typing import NamedTuple

from sqlalchemy import ColumnElement, delete, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tidemark.core.clock import MINUTE_MS
from tidemark.core.intervals import Interval, get_open_time
from tidemark.core.schemas import convert_to_camel_case
from tidemark.whales.models import ALL_SYMBOLS, LiquidationRow, MinuteTotalsRow, WhaleTradeRow
from tidemark.whales.schemas import LiquidationBucket, NotionalTotals, TotalsWindow, TradeTotals

SourceTable = type[WhaleTradeRow] | type[LiquidationRow]


class _WindowLayout(NamedTuple):
    bucket_minutes: int
    bucket_count: int


_WINDOW_LAYOUTS: dict[TotalsWindow, _WindowLayout] = {
    "1h": _WindowLayout(5, 12),
    "4h": _WindowLayout(15, 16),
    "24h": _WindowLayout(60, 24),
}

# By source table: each column of `MinuteTotalsRow`, and the rows that it sums.
_COLUMN_FILTERS: dict[SourceTable, Mapping[str, ColumnElement[bool]]] = {
    WhaleTradeRow: {
        name: WhaleTradeRow.label == convert_to_camel_case(name)
        for name in TradeTotals.model_fields
    },
    LiquidationRow: {
        "long_liquidations": LiquidationRow.side == "long",
        "short_liquidations": LiquidationRow.side == "short",
    },
}
_COLUMN_NAMES = [name for filters in _COLUMN_FILTERS.values() for name in filters]


async def recompute_totals(session: AsyncSession, table: SourceTable, times: Iterable[int]) -> None:
    """Recompute from `table` the minutes that contain `times`, after its rows were written."""
    minutes = {get_open_time(Interval.MINUTE_1, time) for time in times}
    if not minutes:
        return
    # Each writer in turn sees the rows that the previous one committed.
    lock_key = func.hashtext(MinuteTotalsRow.__tablename__)
    await session.execute(select(func.pg_advisory_xact_lock(lock_key)))
    filters = _COLUMN_FILTERS[table]
    sums = [func.coalesce(func.sum(table.notional_usd).filter(it), 0) for it in filters.values()]
    for minute in minutes:
        statement = insert(MinuteTotalsRow).from_select(
            ["symbol", "time", *filters],
            select(func.coalesce(table.symbol, ALL_SYMBOLS), literal(minute), *sums)
            .where(table.time >= minute, table.time < minute + MINUTE_MS)
            .group_by(func.rollup(table.symbol)),
        )
        changes = {name: statement.excluded[name] for name in filters}
        await session.execute(
            statement.on_conflict_do_update(index_elements=["symbol", "time"], set_=changes)
        )


async def list_window_totals(
    session: AsyncSession, symbol: str | None, now_ms: int
) -> list[NotionalTotals]:
    """Return the totals of each window. A window ends with the current minute."""
    end_time = get_open_time(Interval.MINUTE_1, now_ms) + MINUTE_MS
    return [
        await _sum_window(session, symbol or ALL_SYMBOLS, window, end_time)
        for window in _WINDOW_LAYOUTS
    ]


async def _sum_window(
    session: AsyncSession, symbol: str, window: TotalsWindow, end_time: int
) -> NotionalTotals:
    bucket_minutes, bucket_count = _WINDOW_LAYOUTS[window]
    bucket_ms = bucket_minutes * MINUTE_MS
    start_time = end_time - bucket_count * bucket_ms
    columns = MinuteTotalsRow.__table__.c
    bucket_index = ((columns.time - start_time) // bucket_ms).label("bucket_index")
    result = await session.execute(
        select(bucket_index, *(func.sum(columns[name]).label(name) for name in _COLUMN_NAMES))
        .where(columns.symbol == symbol, columns.time >= start_time, columns.time < end_time)
        .group_by(bucket_index)
    )
    rows = {row["bucket_index"]: row for row in result.mappings()}
    sums = {name: round(sum(row[name] for row in rows.values()), 2) for name in _COLUMN_NAMES}
    return NotionalTotals(
        window=window,
        trades=TradeTotals.model_validate(sums),
        long_liquidations_usd=sums["long_liquidations"],
        short_liquidations_usd=sums["short_liquidations"],
        bucket_minutes=bucket_minutes,
        liquidation_buckets=[
            LiquidationBucket(
                start_time=start_time + index * bucket_ms,
                long_usd=round(rows[index]["long_liquidations"], 2) if index in rows else 0,
                short_usd=round(rows[index]["short_liquidations"], 2) if index in rows else 0,
            )
            for index in range(bucket_count)
        ],
    )


async def delete_totals(session: AsyncSession, before: int) -> None:
    await session.execute(delete(MinuteTotalsRow).where(MinuteTotalsRow.time < before))
