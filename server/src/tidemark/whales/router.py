from typing import Annotated

from fastapi import APIRouter, Path, Query

from tidemark.core.pagination import DEFAULT_PAGE_SIZE, PageSize
from tidemark.core.schemas import Page, Symbol
from tidemark.core.trading import Market, PositionSide
from tidemark.runtime import RuntimeDependency
from tidemark.whales.schemas import Liquidation, NotionalTotals, WhaleTrade, WhaleTradeDetail

router = APIRouter(tags=["whales"])


@router.get("/whale-trades")
async def list_whale_trades(
    runtime: RuntimeDependency,
    market: Market | None = None,
    symbol: Symbol | None = None,
    cursor: str | None = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[WhaleTrade]:
    raise NotImplementedError


@router.get("/whale-trades/{id}")
async def get_whale_trade(
    runtime: RuntimeDependency,
    trade_id: Annotated[str, Path(alias="id", pattern=r"^[0-9A-Za-z-]{1,64}$")],
) -> WhaleTradeDetail:
    raise NotImplementedError


@router.get("/liquidations")
async def list_liquidations(
    runtime: RuntimeDependency,
    side: PositionSide | None = None,
    symbol: Symbol | None = None,
    is_large: Annotated[bool, Query(alias="isLarge")] = False,
    cursor: str | None = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[Liquidation]:
    """With `isLarge`, only liquidations that reach the symbol's whale threshold."""
    raise NotImplementedError


@router.get("/notional-totals")
async def list_notional_totals(
    runtime: RuntimeDependency, symbol: Symbol | None = None
) -> Page[NotionalTotals]:
    """One item for each window."""
    raise NotImplementedError
