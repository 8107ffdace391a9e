from functools import lru_cache
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from tidemark.charts.schemas import Chart, SymbolStats
from tidemark.charts.series import DEFAULT_PAGE_SIZE
from tidemark.charts.service import ChartService, ResponseBody
from tidemark.core.intervals import Interval
from tidemark.core.schemas import EpochMs, Symbol
from tidemark.runtime import Runtime, RuntimeDependency

router = APIRouter(tags=["charts"])


@lru_cache(maxsize=4)
def _get_service(runtime: Runtime) -> ChartService:
    return ChartService(runtime)


def _build_response(request: Request, body: ResponseBody) -> Response:
    if "gzip" not in request.headers.get("accept-encoding", ""):
        return Response(body.plain, media_type="application/json")
    headers = {"content-encoding": "gzip", "vary": "Accept-Encoding"}
    return Response(body.gzipped, headers=headers, media_type="application/json")


@router.get("/symbols/{symbol}/chart", response_model=Chart)
async def get_chart(
    request: Request,
    runtime: RuntimeDependency,
    symbol: Symbol,
    interval: Interval,
    before: EpochMs | None = None,
    limit: Annotated[int, Query(ge=1, le=1_000)] = DEFAULT_PAGE_SIZE,
) -> Response:
    """The newest `limit` candles that open before `before`.

    Status 503 with code `history_pending` means that the candles are being fetched: retry.
    """
    body = await _get_service(runtime).get_chart(symbol, interval, before, limit)
    return _build_response(request, body)


@router.get("/symbols/{symbol}/stats", response_model=SymbolStats)
async def get_stats(
    request: Request, runtime: RuntimeDependency, symbol: Symbol, interval: Interval
) -> Response:
    return _build_response(request, await _get_service(runtime).get_stats(symbol, interval))
