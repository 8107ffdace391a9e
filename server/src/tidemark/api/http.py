"""The HTTP API."""

from fastapi import APIRouter, FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from tidemark.alerts.router import router as alerts_router
from tidemark.api.errors import add_error_handlers
from tidemark.api.health import router as health_router
from tidemark.api.limits import BodyLimitMiddleware
from tidemark.api.metrics import router as metrics_router
from tidemark.calendar.router import router as calendar_router
from tidemark.charts.router import router as charts_router
from tidemark.core.schemas import ErrorBody
from tidemark.freshness.router import router as freshness_router
from tidemark.markets.router import router as markets_router
from tidemark.news.router import router as news_router
from tidemark.runtime import Runtime
from tidemark.summary.router import router as summary_router
from tidemark.whales.router import router as whales_router

_FEATURE_ROUTERS: list[APIRouter] = [
    markets_router,
    charts_router,
    whales_router,
    summary_router,
    news_router,
    calendar_router,
    alerts_router,
    freshness_router,
]


def create_unbound_app() -> FastAPI:
    """Return the routes without a runtime, which is enough to describe them."""
    app = FastAPI(
        title="Tidemark",
        version="1",
        # The documentation pages load scripts from a CDN; openapi.json is in the repository.
        openapi_url=None,
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        responses={"default": {"model": ErrorBody, "description": "A refusal or a failure"}},
    )
    for router in _FEATURE_ROUTERS:
        app.include_router(router, prefix="/v1")
    add_error_handlers(app)
    return app


def create_http_app(runtime: Runtime) -> FastAPI:
    app = create_unbound_app()
    app.state.runtime = runtime
    app.include_router(health_router)
    app.include_router(metrics_router)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, minimum_size=1_000, compresslevel=4)
    return app
