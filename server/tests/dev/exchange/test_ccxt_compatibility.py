import asyncio

import ccxt.pro
import pytest

BTC = "BTC/USDT:USDT"


@pytest.fixture
async def client(exchange):
    """An unmodified ccxt client whose only URLs are those of the stand-in."""
    origin = f"{exchange.host}:{exchange.port}"
    client = ccxt.pro.binance(
        {"enableRateLimit": False, "options": {"fetchMarkets": {"types": ["spot", "linear"]}}}
    )
    client.urls["api"] = {
        "public": f"http://{origin}/api/v3",
        "fapiPublic": f"http://{origin}/fapi/v1",
        "fapiData": f"http://{origin}/futures/data",
        "ws": {"linear": f"ws://{origin}/ws", "spot": f"ws://{origin}/stream/ws"},
    }
    await client.load_markets()
    yield client
    await client.close()


async def receive_after_subscribing(exchange, watch, name, body):
    """Await `watch`, posting a control request once the stand-in has the subscription."""
    async with asyncio.timeout(30):
        result = asyncio.ensure_future(watch)
        while not result.done():
            subscriptions = await (await exchange.get("/control/exchange/subscriptions")).json()
            if subscriptions["futures"] or subscriptions["spot"]:
                await exchange.post(f"/control/exchange/{name}", json=body, raise_for_status=True)
                break
        return await result


async def test_loads_perpetuals_and_spot_pairs(client):
    assert sum(market["swap"] for market in client.markets.values()) == 101
    assert client.markets[BTC]["precision"]["price"] == 0.1
    assert client.markets["PEPE/USDT"]["active"]


async def test_fetches_a_full_page_of_candles(client):
    assert len(await client.fetch_ohlcv(BTC, "1h", limit=1_000)) == 1_000


async def test_fetches_tickers(client):
    tickers = await client.fetch_tickers(params={"type": "swap"})
    assert tickers[BTC]["low"] <= tickers[BTC]["last"] <= tickers[BTC]["high"]


async def test_fetches_derivative_statistics(client):
    assert (await client.fetch_open_interest(BTC))["openInterestAmount"] > 0
    assert len(await client.fetch_open_interest_history(BTC, "5m", limit=12)) == 12
    assert abs((await client.fetch_funding_rate(BTC))["fundingRate"]) < 0.001
    assert (await client.fetch_funding_intervals())["MON/USDT:USDT"]["interval"] == "1h"
    assert (await client.fetch_long_short_ratio_history(BTC, "5m"))[-1]["longShortRatio"] > 0


@pytest.mark.parametrize(("market", "symbol"), [("futures", BTC), ("spot", "BTC/USDT")])
async def test_receives_a_trade(exchange, client, market, symbol):
    body = {"market": market, "symbol": "BTCUSDT", "side": "sell", "price": 90_000, "quantity": 2}
    watch = client.watch_trades(symbol, params={"name": "aggTrade"})
    (trade,) = await receive_after_subscribing(exchange, watch, "trades", body)
    assert (trade["symbol"], trade["side"], trade["cost"]) == (symbol, "sell", 180_000)


async def test_receives_a_liquidation(exchange, client):
    body = {"symbol": "BTCUSDT", "side": "long", "quantity": 2}
    watch = client.watch_liquidations(BTC)
    (liquidation,) = await receive_after_subscribing(exchange, watch, "liquidations", body)
    assert (liquidation["symbol"], liquidation["side"]) == (BTC, "sell")
