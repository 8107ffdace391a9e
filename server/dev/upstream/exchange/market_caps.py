"""A market-cap list in the shape of CoinGecko's `/coins/markets`, at the exchange's prices."""

from aiohttp import web

from dev.upstream.exchange.payloads import Payload
from dev.upstream.exchange.simulator import ExchangeSimulator

_MAX_PAGE_SIZE = 250


def list_coins(simulator: ExchangeSimulator) -> list[Payload]:
    """Return the coins with a known market cap, largest first, priced per single coin."""
    coins: list[Payload] = []
    for symbol, contract in simulator.contracts.items():
        instrument = contract.instrument
        if instrument.market_cap_usd is None:
            continue
        price = float(simulator.get_last_price(symbol))
        coins.append(
            {
                "id": instrument.name.lower().replace(" ", "-"),
                "symbol": instrument.coin_symbol.lower(),
                "name": instrument.name,
                "current_price": price / instrument.multiplier,
                "market_cap": round(instrument.market_cap_usd * price / instrument.reference_price),
            }
        )
    coins.sort(key=lambda coin: coin["market_cap"], reverse=True)
    return [{**coin, "market_cap_rank": rank} for rank, coin in enumerate(coins, start=1)]


async def serve_market_caps(simulator: ExchangeSimulator, request: web.Request) -> web.Response:
    page, per_page = request.query.get("page", "1"), request.query.get("per_page", "100")
    if not all(text.isdecimal() and int(text) > 0 for text in (page, per_page)):
        return web.json_response({"error": "page and per_page must be positive"}, status=400)
    page_size = min(int(per_page), _MAX_PAGE_SIZE)
    offset = (int(page) - 1) * page_size
    return web.json_response(list_coins(simulator)[offset : offset + page_size])
