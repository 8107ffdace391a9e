from decimal import Decimal

import httpx
import pytest
from aiohttp import web

from dev.whale_fixtures import add_whale_fixture_routes, seed_whale_fixtures
from tests.support.market_data import get_items, track_instruments
from tidemark.markets.service import store_open_interest
from tidemark.sources.exchange.types import OpenInterest
from tidemark.whales.tasks import finalize_due_trades

EXPECTED_FIXTURES = [
    ("BTCUSDT", "newLong", 0.5, 2_000_000, False),
    ("BTCUSDT", "spotBuy", None, 2_000_000, False),
    ("ETHUSDT", "large", None, 2_000_000, False),
]


async def store_constant_samples(runtime, interval_ms):
    end_time = runtime.clock.time_ms // interval_ms * interval_ms
    samples = [
        OpenInterest(symbol, end_time - index * interval_ms, Decimal(5_000))
        for symbol in ("BTCUSDT", "ETHUSDT")
        for index in range(60)
    ]
    await store_open_interest(runtime, samples)


async def list_final_trades(runtime, client):
    runtime.clock.advance(2_000)
    await finalize_due_trades(runtime)
    fields = ("symbol", "label", "oiDelta", "notionalUsd", "isPending")
    trades = await get_items(client, "whale-trades")
    return sorted(tuple(trade[field] for field in fields) for trade in trades)


@pytest.fixture(autouse=True)
async def market_data(runtime):
    await track_instruments(runtime, "BTC", "ETH")
    await store_constant_samples(runtime, interval_ms=20_000)


async def test_fixtures_get_their_labels_from_the_classifier(runtime, client):
    await seed_whale_fixtures(runtime)

    assert await list_final_trades(runtime, client) == EXPECTED_FIXTURES


async def test_second_start_adds_the_same_fixtures(runtime, client):
    await seed_whale_fixtures(runtime)
    await list_final_trades(runtime, client)

    await seed_whale_fixtures(runtime)

    assert await list_final_trades(runtime, client) == sorted(2 * EXPECTED_FIXTURES)


@pytest.fixture
async def control(runtime, serve_app):
    app = web.Application()
    add_whale_fixture_routes(app, runtime)
    async with httpx.AsyncClient(base_url=await serve_app(app)) as client:
        yield client


async def test_control_route_injects_the_given_trade(runtime, client, control):
    body = {"symbol": "ETHUSDT", "side": "sell", "notionalUsd": 3e6, "openInterestChangePct": -0.1}

    await control.post("/control/whale-trades", json=body)

    assert await list_final_trades(runtime, client) == [("ETHUSDT", "longClosed", -0.1, 3e6, False)]


async def test_control_route_refuses_a_trade_below_the_threshold(control):
    body = {"symbol": "BTCUSDT", "notionalUsd": 10}

    assert (await control.post("/control/whale-trades", json=body)).status_code == 400
