from collections.abc import Awaitable, Callable, Hashable, Sequence
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Path, Query, Request, Response
from pydantic_core import to_json
from sqlalchemy.ext.asyncio import AsyncSession

from tidemark.core.coalescing import LoadCoalescer
from tidemark.core.errors import ApiError, UnknownSymbolError
from tidemark.core.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize, parse_cursor, split_page
from tidemark.core.schemas import Page, Symbol
from tidemark.core.trading import Market, PositionSide
from tidemark.markets.page_cache import get_cached_page
from tidemark.markets.repository import get_instrument
from tidemark.markets.schemas import OpenInterestPoint
from tidemark.markets.thresholds import OPEN_INTEREST_WINDOW_MS, get_whale_threshold_usd
from tidemark.runtime import RuntimeDependency
from tidemark.whales import repository
from tidemark.whales.classification import find_open_interest
from tidemark.whales.schemas import Liquidation, NotionalTotals, WhaleTrade, WhaleTradeDetail
from tidemark.whales.service import list_trade_samples
from tidemark.whales.totals import list_window_totals

router = APIRouter(tags=["whales"])

# After a restart, every client refetches the same pages at once. A cached page would not do: it
# could lack a trade that was published before the client subscribed again.
_page_loads = LoadCoalescer[bytes]()


@router.get("/whale-trades", response_model=Page[WhaleTrade])
async def list_whale_trades(
    runtime: RuntimeDependency,
    market: Market | None = None,
    symbol: Symbol | None = None,
    cursor: str | None = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Response:
    position = parse_cursor(cursor)

    async def load_trades() -> list[WhaleTrade]:
        async with runtime.sessions() as session:
            await _validate_symbol(session, symbol)
            rows = await repository.list_whale_trades(
                session, market=market, symbol=symbol, cursor=position, limit=limit + 1
            )
        return [WhaleTrade.model_validate(row) for row in rows]

    return await _get_page((runtime, WhaleTrade, market, symbol, position), limit, load_trades)


@router.get("/whale-trades/{id}")
async def get_whale_trade(
    runtime: RuntimeDependency,
    trade_id: Annotated[str, Path(alias="id", pattern=r"^[0-9A-Za-z-]{1,64}$")],
) -> WhaleTradeDetail:
    async with runtime.sessions() as session:
        row = await repository.get_whale_trade(session, trade_id)
        if row is None:
            raise ApiError(
                HTTPStatus.NOT_FOUND, "unknown_trade", f"no whale trade has the id {trade_id!r}"
            )
        if row.is_pending:
            samples = await list_trade_samples(session, row)
            before = find_open_interest(samples, row.time - OPEN_INTEREST_WINDOW_MS)
        else:
            samples = list(map(OpenInterestPoint.model_validate, row.open_interest_samples))
            before = row.open_interest_before
    return WhaleTradeDetail(
        trade=WhaleTrade.model_validate(row),
        threshold_usd=get_whale_threshold_usd(row.symbol),
        open_interest_before=before,
        open_interest_after=row.open_interest_after,
        open_interest_samples=samples,
    )


@router.get("/liquidations", response_model=Page[Liquidation])
async def list_liquidations(
    runtime: RuntimeDependency,
    side: PositionSide | None = None,
    symbol: Symbol | None = None,
    is_large: Annotated[bool, Query(alias="isLarge")] = False,
    cursor: str | None = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Response:
    """With `isLarge`, only liquidations that reach the symbol's whale threshold."""
    position = parse_cursor(cursor)

    async def load_liquidations() -> list[Liquidation]:
        async with runtime.sessions() as session:
            await _validate_symbol(session, symbol)
            rows = await repository.list_liquidations(
                session,
                side=side,
                symbol=symbol,
                is_large=is_large,
                cursor=position,
                limit=limit + 1,
            )
        return [Liquidation.model_validate(row) for row in rows]

    key = (runtime, Liquidation, side, symbol, is_large, position)
    return await _get_page(key, limit, load_liquidations)


@router.get("/notional-totals", response_model=Page[NotionalTotals])
async def list_notional_totals(
    request: Request, runtime: RuntimeDependency, symbol: Symbol | None = None
) -> Response:
    """One item for each window."""

    async def load_totals() -> list[NotionalTotals]:
        async with runtime.sessions() as session:
            await _validate_symbol(session, symbol)
            return await list_window_totals(session, symbol, runtime.clock.get_time_ms())

    return await get_cached_page(request, ("totals", symbol), load_totals)


async def _get_page(
    key: Hashable,
    limit: int,
    load_items: Callable[[], Awaitable[Sequence[WhaleTrade | Liquidation]]],
) -> Response:
    """`load_items` returns up to `limit + 1` items, and `key` holds its other parameters."""

    async def encode_page() -> bytes:
        items, cursor = split_page(await load_items(), limit, lambda it: Cursor(it.time, it.id))
        return to_json({"items": items, "nextCursor": cursor}, by_alias=True)

    return Response(await _page_loads.get((key, limit), encode_page), media_type="application/json")


async def _validate_symbol(session: AsyncSession, symbol: str | None) -> None:
    if symbol is not None and await get_instrument(session, symbol) is None:
        raise UnknownSymbolError(symbol)
