import asyncio

import ccxt.pro
import pytest

from tests.support.waiting import wait_until

BTC = "BTC/USDT:USDT"


@pytest.fixture
async def binance(stand_in):
    """An unmodified ccxt client whose only URLs are those of the stand-in."""
    origin = f"{stand_in.host}:{stand_in.port}"
    binance = ccxt.pro.binance(
        {"enableRateLimit": False, "options": {"fetchMarkets": {"types": ["spot", "linear"]}}}
    )
    binance.urls["api"] = {
        "public": f"http://{origin}/api/v3",
        "fapiPublic": f"http://{origin}/fapi/v1",
        "fapiData": f"http://{origin}/futures/data",
        "ws": {"linear": f"ws://{origin}/ws", "spot": f"ws://{origin}/stream/ws"},
    }
    await binance.load_markets()
    yield binance
    await binance.close()


async def receive_after_subscribing(stand_in, watch, name, body):
    """Await `watch`, posting a control request once the stand-in has the subscription."""

    async def has_subscription():
        subscriptions = await (await stand_in.get("/control/exchange/subscriptions")).json()
        return subscriptions["futures"] or subscriptions["spot"]

    result = asyncio.ensure_future(watch)
    await wait_until(has_subscription)
    await stand_in.post(f"/control/exchange/{name}", json=body, raise_for_status=True)
    return await asyncio.wait_for(result, timeout=30)


async def test_loads_perpetuals_and_spot_pairs(binance):
    assert sum(market["swap"] for market in binance.markets.values()) == 101
    assert binance.markets[BTC]["precision"]["price"] == 0.1
    assert binance.markets["PEPE/USDT"]["active"]


async def test_fetches_a_full_page_of_candles(binance):
    assert len(await binance.fetch_ohlcv(BTC, "1h", limit=1_000)) == 1_000


async def test_fetches_tickers(binance):
    tickers = await binance.fetch_tickers(params={"type": "swap"})
    assert tickers[BTC]["low"] <= tickers[BTC]["last"] <= tickers[BTC]["high"]


async def test_fetches_derivative_statistics(binance):
    assert (await binance.fetch_open_interest(BTC))["openInterestAmount"] > 0
    assert len(await binance.fetch_open_interest_history(BTC, "5m", limit=12)) == 12
    assert abs((await binance.fetch_funding_rate(BTC))["fundingRate"]) < 0.001
    assert (await binance.fetch_funding_intervals())["MON/USDT:USDT"]["interval"] == "1h"
    assert (await binance.fetch_long_short_ratio_history(BTC, "5m"))[-1]["longShortRatio"] > 0


@pytest.mark.parametrize(("market", "symbol"), [("futures", BTC), ("spot", "BTC/USDT")])
async def test_receives_a_trade(stand_in, binance, market, symbol):
    body = {"market": market, "symbol": "BTCUSDT", "side": "sell", "price": 90_000, "quantity": 2}
    watch = binance.watch_trades(symbol, params={"name": "aggTrade"})
    (trade,) = await receive_after_subscribing(stand_in, watch, "trades", body)
    assert (trade["symbol"], trade["side"], trade["cost"]) == (symbol, "sell", 180_000)


async def test_receives_a_liquidation(stand_in, binance):
    body = {"symbol": "BTCUSDT", "side": "long", "quantity": 2}
    watch = binance.watch_liquidations(BTC)
    (liquidation,) = await receive_after_subscribing(stand_in, watch, "liquidations", body)
    assert (liquidation["symbol"], liquidation["side"]) == (BTC, "sell")
