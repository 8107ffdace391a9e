from collections.abc import Iterable, Mapping, Sequence

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tidemark.markets.models import InstrumentRow, OpenInterestRow, PriceMoveCooldownRow, TickerRow
from tidemark.markets.schemas import TickerUpdate
from tidemark.sources.exchange.types import Instrument, OpenInterest


async def list_tracked_symbols(session: AsyncSession) -> list[str]:
    """Return the symbols by descending 24 h volume."""
    return list(
        await session.scalars(select(InstrumentRow.symbol).order_by(InstrumentRow.volume_rank))
    )


async def list_instruments(session: AsyncSession) -> Sequence[InstrumentRow]:
    return (await session.scalars(select(InstrumentRow).order_by(InstrumentRow.volume_rank))).all()


async def get_instrument(session: AsyncSession, symbol: str) -> InstrumentRow | None:
    return await session.get(InstrumentRow, symbol)


async def replace_instruments(session: AsyncSession, instruments: Sequence[Instrument]) -> None:
    """Track exactly `instruments`, which are ordered by descending volume."""
    symbols = [instrument.symbol for instrument in instruments]
    await _lock_instruments(session)
    await session.execute(delete(InstrumentRow).where(InstrumentRow.symbol.not_in(symbols)))
    await session.execute(delete(TickerRow).where(TickerRow.symbol.not_in(symbols)))
    rows = [
        {
            "symbol": instrument.symbol,
            "base_asset": instrument.base,
            "coin": instrument.unscaled_base,
            "multiplier": instrument.multiplier,
            "price_precision": instrument.price_precision,
            "listed_at": instrument.listed_at,
            "volume_rank": volume_rank,
        }
        for volume_rank, instrument in enumerate(instruments)
    ]
    if rows:
        statement = insert(InstrumentRow)
        changes = {name: statement.excluded[name] for name in rows[0] if name != "symbol"}
        await session.execute(
            statement.on_conflict_do_update(index_elements=["symbol"], set_=changes), rows
        )


async def save_market_caps(
    session: AsyncSession, values_by_symbol: Mapping[str, tuple[str | None, float | None]]
) -> None:
    """Store the name and the market cap in USD of each symbol that is still tracked."""
    for instrument in await _lock_instruments(session):
        if instrument.symbol in values_by_symbol:
            instrument.name, instrument.market_cap_usd = values_by_symbol[instrument.symbol]


async def _lock_instruments(session: AsyncSession) -> Sequence[InstrumentRow]:
    """Lock every row in one order, so that two writers of many rows cannot deadlock."""
    query = select(InstrumentRow).order_by(InstrumentRow.symbol).with_for_update()
    return (await session.scalars(query)).all()


async def save_sparkline(session: AsyncSession, symbol: str, closes: Sequence[float]) -> None:
    await session.execute(
        update(InstrumentRow)
        .where(InstrumentRow.symbol == symbol)
        .values(sparkline=list(map(float, closes)))
    )


async def get_ticker(session: AsyncSession, symbol: str) -> TickerRow | None:
    return await session.get(TickerRow, symbol)


async def list_instrument_tickers(
    session: AsyncSession,
) -> Sequence[tuple[InstrumentRow, TickerRow]]:
    rows = await session.execute(
        select(InstrumentRow, TickerRow)
        .join(TickerRow, TickerRow.symbol == InstrumentRow.symbol)
        .order_by(InstrumentRow.market_cap_usd.desc().nulls_last(), InstrumentRow.volume_rank)
    )
    return [(instrument, ticker) for instrument, ticker in rows]


async def save_tickers(session: AsyncSession, tickers: Iterable[TickerUpdate]) -> None:
    """Store each ticker unless a later one is stored."""
    rows = [dict(ticker) for ticker in sorted(tickers, key=lambda ticker: ticker.symbol)]
    if not rows:
        return
    statement = insert(TickerRow)
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=["symbol"],
            set_={name: statement.excluded[name] for name in rows[0] if name != "symbol"},
            where=TickerRow.updated_at <= statement.excluded.updated_at,
        ),
        rows,
    )


async def save_open_interest_samples(
    session: AsyncSession, samples: Iterable[OpenInterest]
) -> None:
    """Store the samples whose symbol and time are new."""
    rows = [
        {"symbol": sample.symbol, "time": sample.time, "open_interest": sample.quantity}
        for sample in samples
    ]
    if rows:
        await session.execute(insert(OpenInterestRow).on_conflict_do_nothing(), rows)


async def get_latest_open_interest(session: AsyncSession, symbol: str) -> OpenInterestRow | None:
    return await session.scalar(
        select(OpenInterestRow)
        .where(OpenInterestRow.symbol == symbol)
        .order_by(OpenInterestRow.time.desc())
        .limit(1)
    )


async def list_open_interest_samples(
    session: AsyncSession, symbol: str, start_time: int, end_time: int
) -> Sequence[OpenInterestRow]:
    """Return the samples with `start_time <= time <= end_time`, oldest first."""
    rows = await session.scalars(
        select(OpenInterestRow)
        .where(OpenInterestRow.symbol == symbol, OpenInterestRow.time.between(start_time, end_time))
        .order_by(OpenInterestRow.time)
    )
    return rows.all()


async def delete_open_interest_samples(session: AsyncSession, before: int) -> None:
    await session.execute(delete(OpenInterestRow).where(OpenInterestRow.time < before))


async def get_cooldown_start_times(session: AsyncSession) -> dict[str, int]:
    rows = await session.scalars(select(PriceMoveCooldownRow))
    return {row.symbol: row.started_at for row in rows}


async def start_cooldown(
    session: AsyncSession, symbol: str, time_ms: int, duration_ms: int
) -> bool:
    """Start the symbol's cooldown and return True, unless one is in progress at `time_ms`."""
    started_symbol = await session.scalar(
        insert(PriceMoveCooldownRow)
        .values(symbol=symbol, started_at=time_ms)
        .on_conflict_do_update(
            index_elements=["symbol"],
            set_={"started_at": time_ms},
            where=PriceMoveCooldownRow.started_at <= time_ms - duration_ms,
        )
        .returning(PriceMoveCooldownRow.symbol)
    )
    return started_symbol is not None


async def delete_cooldowns(session: AsyncSession, before: int) -> None:
    await session.execute(
        delete(PriceMoveCooldownRow).where(PriceMoveCooldownRow.started_at < before)
    )
