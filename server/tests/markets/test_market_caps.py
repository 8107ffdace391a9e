from decimal import Decimal

import pytest
from aiohttp import web

from tests.support.market_data import get_items, track_instruments
from tidemark.markets.market_caps import Coin, find_coin
from tidemark.markets.models import InstrumentRow
from tidemark.markets.tasks import poll_market_caps
from tidemark.sources.config import SourcesConfig
from tidemark.sources.documents.config import MarketCapSource

COINS = [
    Coin("pepe", "Pepe", 4e9, Decimal("0.00001")),
    Coin("pepe", "Pepe Clone", 1e6, Decimal("0.00001")),
    Coin("pepe", "Costly Pepe", 9e9, Decimal(3)),
    Coin("sats", "Sats", 5e8, Decimal("0.0000001")),
    Coin("1000sats", "Thousand Sats", 1e8, Decimal("0.0001")),
    Coin("new", "Unpriced", None, None),
]


def find_name(coin, multiplier, price, override_name=None):
    base_asset = f"{multiplier}{coin}" if multiplier > 1 else coin
    instrument = InstrumentRow(base_asset=base_asset, coin=coin, multiplier=multiplier)
    match = find_coin(COINS, instrument, Decimal(price), override_name)
    return match and match.name


def test_largest_namesake_whose_price_agrees_is_chosen():
    assert find_name("PEPE", 1_000, "0.0101") == "Pepe"


def test_exact_base_precedes_the_base_without_its_multiplier():
    assert find_name("SATS", 1_000, "0.0001") == "Thousand Sats"


def test_override_precedes_every_match():
    assert find_name("PEPE", 1_000, "0.01", override_name="Costly Pepe") == "Costly Pepe"


@pytest.mark.parametrize("coin", ["PEPE", "NEW", "ABSENT"])
def test_coin_without_an_agreeing_price_is_unknown(coin):
    assert find_name(coin, 1, "500") is None


@pytest.fixture
def pages():
    return {
        "1": [{"symbol": "btc", "name": "Bitcoin", "market_cap": 2e12, "price": 101}],
        "2": [{"symbol": "eth", "name": "Ethereum", "market_cap": 0, "price": 99}],
    }


@pytest.fixture
async def sources(serve_app, pages):
    async def serve_page(request):
        coins = pages[request.query["page"]]
        return web.Response(status=429) if coins is None else web.json_response(coins)

    app = web.Application()
    app.router.add_get("/", serve_page)
    url = await serve_app(app) + "/?page={page}"
    return SourcesConfig(market_caps=MarketCapSource(name="Caps", url=url, coins="@", page_count=2))


async def list_market_caps(client):
    return [(it["name"], it["marketCapUsd"]) for it in await get_items(client, "tickers")]


async def test_every_page_is_read_and_unknown_caps_sort_last(runtime, client):
    await track_instruments(runtime, "ETH", "SOL", "BTC")

    await poll_market_caps(runtime)

    assert await list_market_caps(client) == [("Bitcoin", 2e12), ("Ethereum", None), (None, None)]


async def test_poll_before_the_first_instruments_does_not_delay_the_next(runtime, client):
    await poll_market_caps(runtime)
    await track_instruments(runtime, "BTC")

    await poll_market_caps(runtime)

    assert await list_market_caps(client) == [("Bitcoin", 2e12)]


async def test_empty_response_keeps_the_stored_caps(runtime, client, clock, pages):
    await track_instruments(runtime, "BTC")
    await poll_market_caps(runtime)
    pages.update({"1": [], "2": []})
    clock.advance(runtime.sources.market_caps.refresh_interval_ms)

    await poll_market_caps(runtime)

    assert await list_market_caps(client) == [("Bitcoin", 2e12)]


async def test_failed_later_page_updates_the_earlier_coins_and_keeps_the_others(
    runtime, client, clock, pages
):
    await track_instruments(runtime, "BTC", "ETH")
    await poll_market_caps(runtime)
    pages.update({"1": [pages["1"][0] | {"market_cap": 3e12}], "2": None})
    clock.advance(runtime.sources.market_caps.refresh_interval_ms)

    await poll_market_caps(runtime)

    assert await list_market_caps(client) == [("Bitcoin", 3e12), ("Ethereum", None)]
