from typing import Annotated

from fastapi import APIRouter, Query, Response

from tidemark.charts.cached_route import CachedRoute
from tidemark.charts.schemas import Chart, SymbolStats
from tidemark.charts.series import DEFAULT_PAGE_SIZE
from tidemark.charts.service import ChartService
from tidemark.core.intervals import Interval
from tidemark.core.schemas import EpochMs, Symbol
from tidemark.runtime import Runtime, RuntimeDependency, cache_per_runtime

router = APIRouter(tags=["charts"], route_class=CachedRoute)


@cache_per_runtime
def _get_service(runtime: Runtime) -> ChartService:
    return ChartService(runtime)


@router.get("/symbols/{symbol}/chart", response_model=Chart)
async def get_chart(
    runtime: RuntimeDependency,
    symbol: Symbol,
    interval: Interval,
    before: EpochMs | None = None,
    limit: Annotated[int, Query(ge=1, le=1_000)] = DEFAULT_PAGE_SIZE,
) -> Response:
    """The newest `limit` candles that open before `before`.

    Status 503 with code `history_pending` means that the candles are being fetched: retry.
    """
    content = await _get_service(runtime).serialise_chart(symbol, interval, before, limit)
    return Response(content, media_type="application/json")


@router.get("/symbols/{symbol}/stats")
async def get_stats(runtime: RuntimeDependency, symbol: Symbol, interval: Interval) -> SymbolStats:
    return await _get_service(runtime).get_stats(symbol, interval)
