from collections import defaultdict
from collections.abc import Collection, Sequence
from typing import NamedTuple

from sqlalchemy import ARRAY, ColumnElement, and_, any_, delete, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tidemark.charts.models import CandleRow, DerivStatsRow, EmptySpanRow
from tidemark.charts.spans import Span
from tidemark.core.intervals import Interval
from tidemark.sources.exchange.types import Candle

_VALUE_COLUMNS = [
    CandleRow.__table__.columns[name]
    for name in ("symbol", "open_time", "open", "high", "low", "close", "volume")
]


class Coverage(NamedTuple):
    first_open_time: int
    exchange_candle_count: int


def _match_span(symbols: Collection[str], span: Span) -> ColumnElement[bool]:
    return and_(
        CandleRow.interval == span.interval,
        CandleRow.symbol == any_(literal(list(symbols), ARRAY(CandleRow.symbol.type))),
        CandleRow.open_time >= span.start_time,
        CandleRow.open_time < span.end_time,
    )


async def save_candles(
    session: AsyncSession, interval: Interval, candles: Sequence[Candle], is_aggregated: bool
) -> None:
    """Store distinct closed candles of `interval`. Only an aggregated row is ever replaced."""
    if not candles:
        return
    # Every writer locks rows in this order, which rules out a deadlock.
    candles = sorted(candles, key=lambda candle: (candle.symbol, candle.open_time))
    # One array per column is several times faster than one parameter set per row.
    values = {
        column.name: func.unnest(
            literal([getattr(candle, column.name) for candle in candles], ARRAY(column.type))
        )
        for column in _VALUE_COLUMNS
    }
    statement = insert(CandleRow).from_select(
        ["interval", "is_aggregated", *values],
        select(literal(interval.name), literal(is_aggregated), *values.values()),
    )
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=["interval", "symbol", "open_time"],
            set_={name: statement.excluded[name] for name in ("is_aggregated", *values)},
            where=CandleRow.is_aggregated.is_(True),
        )
    )


async def list_candles(
    session: AsyncSession, symbols: Collection[str], span: Span
) -> defaultdict[str, list[Candle]]:
    """Return the stored candles of `span` by symbol, oldest first."""
    rows = await session.execute(
        select(*_VALUE_COLUMNS).where(_match_span(symbols, span)).order_by(CandleRow.open_time)
    )
    candles = defaultdict(list)
    for symbol, open_time, open_, high, low, close, volume in rows:
        candles[symbol].append(
            Candle(symbol, span.interval, open_time, open_, high, low, close, volume, True)
        )
    return candles


async def list_exchange_open_times(session: AsyncSession, symbol: str, span: Span) -> Sequence[int]:
    """Return the open times in `span` for which the exchange's own candle is stored."""
    query = select(CandleRow.open_time).where(_match_span([symbol], span), ~CandleRow.is_aggregated)
    return (await session.scalars(query)).all()


async def get_last_open_time(session: AsyncSession, symbol: str, interval: Interval) -> int | None:
    return await session.scalar(
        select(func.max(CandleRow.open_time)).where(
            CandleRow.interval == interval, CandleRow.symbol == symbol
        )
    )


async def get_coverages(
    session: AsyncSession, symbols: Collection[str], span: Span
) -> dict[str, Coverage]:
    """Return the coverage of each symbol that has a candle in `span`."""
    rows = await session.execute(
        select(
            CandleRow.symbol,
            func.min(CandleRow.open_time),
            func.count().filter(~CandleRow.is_aggregated),
        )
        .where(_match_span(symbols, span))
        .group_by(CandleRow.symbol)
    )
    return {symbol: Coverage(first_open_time, count) for symbol, first_open_time, count in rows}


async def save_empty_spans(session: AsyncSession, symbol: str, spans: Sequence[Span]) -> None:
    if spans:
        rows = [{"symbol": symbol, **span._asdict()} for span in spans]
        await session.execute(insert(EmptySpanRow).on_conflict_do_nothing(), rows)


async def list_empty_spans(session: AsyncSession, symbol: str, span: Span) -> list[Span]:
    """Return the empty spans that overlap `span`."""
    rows = await session.execute(
        select(EmptySpanRow.start_time, EmptySpanRow.end_time).where(
            EmptySpanRow.interval == span.interval,
            EmptySpanRow.symbol == symbol,
            EmptySpanRow.start_time < span.end_time,
            EmptySpanRow.end_time > span.start_time,
        )
    )
    return [Span(span.interval, start_time, end_time) for start_time, end_time in rows]


async def delete_candles(session: AsyncSession, interval: Interval, before: int) -> None:
    await session.execute(
        delete(CandleRow).where(CandleRow.interval == interval, CandleRow.open_time < before)
    )


async def delete_empty_spans(session: AsyncSession) -> None:
    await session.execute(delete(EmptySpanRow))


async def delete_other_symbols(session: AsyncSession, retained_symbols: Collection[str]) -> None:
    for table in (CandleRow, DerivStatsRow):
        await session.execute(delete(table).where(table.symbol.not_in(retained_symbols)))


async def get_deriv_stats(session: AsyncSession, symbol: str) -> DerivStatsRow | None:
    return await session.get(DerivStatsRow, symbol)


async def get_deriv_stats_fetch_times(session: AsyncSession) -> dict[str, int]:
    rows = await session.execute(select(DerivStatsRow.symbol, DerivStatsRow.fetched_at))
    return dict(rows.all())


async def save_deriv_stats(session: AsyncSession, row: DerivStatsRow) -> None:
    values = {column.name: getattr(row, column.name) for column in DerivStatsRow.__table__.columns}
    await session.execute(
        insert(DerivStatsRow)
        .values(values)
        .on_conflict_do_update(index_elements=["symbol"], set_=values)
    )
