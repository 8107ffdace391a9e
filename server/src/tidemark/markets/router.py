from fastapi import APIRouter, Request, Response

from tidemark.core.schemas import Page
from tidemark.markets import repository
from tidemark.markets.page_cache import get_cached_page
from tidemark.markets.schemas import Ticker, TickerUpdate
from tidemark.runtime import Runtime, RuntimeDependency

router = APIRouter(tags=["markets"])


@router.get("/tickers", response_model=Page[Ticker])
async def list_tickers(request: Request, runtime: RuntimeDependency) -> Response:
    return await get_cached_page(request, "tickers", lambda: _load_tickers(runtime))


async def _load_tickers(runtime: Runtime) -> list[Ticker]:
    async with runtime.sessions() as session:
        rows = await repository.list_instrument_tickers(session)
    return [
        Ticker(
            **dict(TickerUpdate.model_validate(ticker)),
            base_asset=instrument.base_asset,
            coin=instrument.coin,
            name=instrument.name,
            price_precision=instrument.price_precision,
            market_cap_usd=instrument.market_cap_usd,
            sparkline=instrument.sparkline,
        )
        for instrument, ticker in rows
    ]
