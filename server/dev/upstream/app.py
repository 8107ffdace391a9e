"""One server for every stand-in, and for the `/control/` routes with which tests steer them.

GET  /control/clock          {time}
POST /control/clock/advance  {durationMs} moves the clock of every process forward.
"""

from aiohttp import web
from aiohttp.typedefs import Handler

from dev.clock import AdvanceableClock
from dev.push.relay import add_push_routes
from dev.upstream.calendar import add_calendar_routes
from dev.upstream.exchange import ExchangeOptions, add_exchange
from dev.upstream.news import add_news_routes
from dev.upstream.summary import add_summary_routes

_CORS_HEADERS = {"Access-Control-Allow-Origin": "*", "Access-Control-Allow-Headers": "*"}


@web.middleware
async def _answer_preflight(request: web.Request, handler: Handler) -> web.StreamResponse:
    return web.Response() if request.method == "OPTIONS" else await handler(request)


async def _add_cors_headers(_: web.Request, response: web.StreamResponse) -> None:
    response.headers.update(_CORS_HEADERS)


def _add_clock_routes(app: web.Application, clock: AdvanceableClock) -> None:
    async def get_time(_: web.Request) -> web.Response:
        return web.json_response({"time": clock.get_time_ms()})

    async def advance_clock(request: web.Request) -> web.Response:
        clock.advance(int((await request.json())["durationMs"]))
        return await get_time(request)

    app.router.add_get("/control/clock", get_time)
    app.router.add_post("/control/clock/advance", advance_clock)


def create_upstream_app(clock: AdvanceableClock, options: ExchangeOptions) -> web.Application:
    app = web.Application(middlewares=[_answer_preflight])
    app.on_response_prepare.append(_add_cors_headers)
    add_exchange(app, clock, options)
    add_summary_routes(app, clock)
    add_news_routes(app, clock)
    add_calendar_routes(app, clock)
    add_push_routes(app)
    _add_clock_routes(app, clock)
    return app
