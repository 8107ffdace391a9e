from dataclasses import replace
from decimal import Decimal

from tests.support.fakes import START_TIME_MS
from tests.support.market_data import build_ticker, get_items, track_instruments
from tidemark.markets.repository import save_market_caps, save_sparkline
from tidemark.markets.service import publish_tickers, store_tickers
from tidemark.markets.tickers import build_ticker_update, is_ticker_changed


def test_change_is_zero_without_an_open_price():
    assert build_ticker_update(replace(build_ticker(), open_price=Decimal(0))).change_24h_pct == 0


def test_ticker_that_differs_only_in_time_is_unchanged():
    assert not is_ticker_changed(build_ticker(), build_ticker(time=START_TIME_MS + 1))


def test_repeat_of_an_older_ticker_is_not_a_change():
    assert not is_ticker_changed(build_ticker(), build_ticker(price=99, time=START_TIME_MS - 1))


async def test_ticker_holds_prices_and_instrument_fields(runtime, client):
    await track_instruments(runtime, "BTC")
    async with runtime.sessions.begin() as session:
        await save_market_caps(session, {"BTCUSDT": ("Bitcoin", 2e12)})
        await save_sparkline(session, "BTCUSDT", [99.5, 100])

    assert await get_items(client, "tickers") == [
        {
            "symbol": "BTCUSDT",
            "lastPrice": "100",
            "change24hPct": 25,
            "high24h": "120",
            "low24h": "70",
            "volume24hUsd": 1_000,
            "updatedAt": START_TIME_MS,
            "baseAsset": "BTC",
            "coin": "BTC",
            "name": "Bitcoin",
            "pricePrecision": 2,
            "marketCapUsd": 2e12,
            "sparkline": [99.5, 100],
        }
    ]


async def test_response_is_cached_for_one_second(runtime, client, clock):
    await track_instruments(runtime, "BTC")
    await get_items(client, "tickers")
    await store_tickers(runtime, [build_ticker(price="0.00000071", time=START_TIME_MS + 1)])

    assert (await get_items(client, "tickers"))[0]["lastPrice"] == "100"
    clock.advance(1_000)
    assert (await get_items(client, "tickers"))[0]["lastPrice"] == "0.00000071"


async def test_older_ticker_does_not_replace_a_stored_one(runtime, client):
    await track_instruments(runtime, "BTC")
    await store_tickers(runtime, [build_ticker(price=90, time=START_TIME_MS - 1)])

    assert (await get_items(client, "tickers"))[0]["lastPrice"] == "100"


async def test_refresh_drops_untracked_instruments_and_keeps_market_caps(runtime, client):
    await track_instruments(runtime, "BTC", "ETH")
    async with runtime.sessions.begin() as session:
        await save_market_caps(session, {"ETHUSDT": ("Ethereum", 4e11)})

    await track_instruments(runtime, "SOL", "ETH")

    tickers = await get_items(client, "tickers")
    assert [(it["symbol"], it["marketCapUsd"]) for it in tickers] == [
        ("ETHUSDT", 4e11),
        ("SOLUSDT", None),
    ]


async def test_tickers_are_published_as_one_array(runtime, live_events):
    await publish_tickers(runtime, [build_ticker("BTCUSDT"), build_ticker("ETHUSDT")])

    [updates] = await live_events.read_payloads("ticker")
    assert [update["symbol"] for update in updates] == ["BTCUSDT", "ETHUSDT"]
