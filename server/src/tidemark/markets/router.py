import asyncio
from dataclasses import dataclass, field
from weakref import WeakKeyDictionary

from fastapi import APIRouter, Response
from pydantic_core import to_json

from tidemark.core.clock import SECOND_MS
from tidemark.core.schemas import Page
from tidemark.markets import repository
from tidemark.markets.schemas import Ticker, TickerUpdate
from tidemark.runtime import Runtime, RuntimeDependency

_CACHE_TTL_MS = SECOND_MS

router = APIRouter(tags=["markets"])


@dataclass
class _CachedResponse:
    body: bytes = b""
    expires_at: int = 0
    lock: asyncio.Lock = field(default_factory=asyncio.Lock)


_cached_responses: WeakKeyDictionary[Runtime, _CachedResponse] = WeakKeyDictionary()


@router.get("/tickers", response_model=Page[Ticker])
async def list_tickers(runtime: RuntimeDependency) -> Response:
    cached = _cached_responses.setdefault(runtime, _CachedResponse())
    async with cached.lock:
        if runtime.clock.get_time_ms() >= cached.expires_at:
            cached.body = await _encode_tickers(runtime)
            cached.expires_at = runtime.clock.get_time_ms() + _CACHE_TTL_MS
    return Response(cached.body, media_type="application/json")


async def _encode_tickers(runtime: Runtime) -> bytes:
    async with runtime.sessions() as session:
        rows = await repository.list_instrument_tickers(session)
    tickers = [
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
    return to_json(Page[Ticker](items=tickers, next_cursor=None), by_alias=True)
