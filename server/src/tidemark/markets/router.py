from fastapi import APIRouter

from tidemark.core.schemas import Page
from tidemark.markets.schemas import Ticker
from tidemark.runtime import RuntimeDependency

router = APIRouter(tags=["markets"])


@router.get("/tickers")
async def list_tickers(runtime: RuntimeDependency) -> Page[Ticker]:
    raise NotImplementedError
