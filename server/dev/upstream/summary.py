"""Stand-ins for the fear and greed, dominance and KRW rate providers."""

import math

from aiohttp import web

from tidemark.core.clock import DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, Clock


def _oscillate(time_ms: int, period_ms: int, centre: float, amplitude: float) -> float:
    return centre + amplitude * math.sin(math.tau * time_ms / period_ms)


def add_summary_routes(app: web.Application, clock: Clock) -> None:
    async def get_fear_greed(_: web.Request) -> web.Response:
        day_start = clock.get_time_ms() // DAY_MS * DAY_MS
        value = round(_oscillate(day_start, 23 * DAY_MS, 48, 30))
        return web.json_response(
            {"data": [{"value": str(value), "timestamp": str(day_start // SECOND_MS)}]}
        )

    async def get_dominance(_: web.Request) -> web.Response:
        now_ms = clock.get_time_ms()
        shares = {
            "btc": _oscillate(now_ms, 9 * HOUR_MS, 58.6, 0.5),
            "usdt": _oscillate(now_ms, 14 * HOUR_MS, 5.1, 0.2),
        }
        return web.json_response({"data": {"market_cap_percentage": shares}})

    async def get_krw_ticker(_: web.Request) -> web.Response:
        price = round(_oscillate(clock.get_time_ms(), 11 * MINUTE_MS, 1_476, 6))
        return web.json_response([{"market": "KRW-USDT", "trade_price": price}])

    app.router.add_get("/summary/fear-greed", get_fear_greed)
    app.router.add_get("/summary/global", get_dominance)
    app.router.add_get("/summary/ticker", get_krw_ticker)


def build_summary_toml(base_url: str) -> str:
    return f"""
[summary.fear_greed]
name = "Demo Sentiment"
url = "{base_url}/summary/fear-greed"
value = "data[0].value"
time_seconds = "data[0].timestamp"

[summary.dominance]
name = "Demo Caps"
url = "{base_url}/summary/global"
btc = "data.market_cap_percentage.btc"
usdt = "data.market_cap_percentage.usdt"
refresh_seconds = 60

[summary.krw_rate]
name = "Demo KRW"
url = "{base_url}/summary/ticker"
price = "[?market=='KRW-USDT'].trade_price | [0]"
refresh_seconds = 20
"""
