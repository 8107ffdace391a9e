from typing import Annotated

from fastapi import APIRouter, Query

from tidemark.charts.schemas import Chart, SymbolStats
from tidemark.core.intervals import Interval
from tidemark.core.schemas import EpochMs, Symbol
from tidemark.runtime import RuntimeDependency

router = APIRouter(tags=["charts"])


@router.get("/symbols/{symbol}/chart")
async def get_chart(
    runtime: RuntimeDependency,
    symbol: Symbol,
    interval: Interval,
    before: EpochMs | None = None,
    limit: Annotated[int, Query(ge=1, le=1_000)] = 500,
) -> Chart:
    """The newest `limit` candles that open before `before`.

    Status 503 with code `history_pending` means that the candles are being fetched: retry.
    """
    raise NotImplementedError


@router.get("/symbols/{symbol}/stats")
async def get_stats(runtime: RuntimeDependency, symbol: Symbol, interval: Interval) -> SymbolStats:
    raise NotImplementedError
