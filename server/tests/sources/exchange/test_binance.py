from decimal import Decimal

import pytest

from tests.sources.exchange.support import (
    build_binance_liquidation,
    build_binance_market,
    build_binance_trade,
    list_binance_markets,
    send_messages,
    set_json,
    wait_for_peer,
)
from tidemark.core.intervals import Interval
from tidemark.sources.exchange.types import (
    Candle,
    Fill,
    Funding,
    Instrument,
    Liquidation,
    LongShortRatio,
    OpenInterest,
    Ticker,
)


@pytest.fixture(autouse=True)
def list_markets(server):
    list_binance_markets(server, "BTC", "ETH", "1000PEPE")


@pytest.fixture
def play(server, start_stream):
    async def play_message(message):
        await start_stream("binance", ["BTCUSDT"])
        await send_messages(await wait_for_peer(server, message["stream"]), [message])

    return play_message


async def test_instruments_are_active_usdt_crypto_perpetuals(server, create_client):
    markets = [
        build_binance_market("1000PEPE"),
        build_binance_market("TSLA", contractType="TRADIFI_PERPETUAL"),
        build_binance_market("ETH", contractType="CURRENT_QUARTER"),
        build_binance_market("OLD", status="SETTLING"),
        build_binance_market("SOL", quoteAsset="USDC"),
    ]
    set_json(server, "/fapi/v1/exchangeInfo", {"symbols": markets})

    assert await create_client("binance").fetch_instruments() == [
        Instrument("1000PEPEUSDT", "1000PEPE", "PEPE", 1_000, 1, 1_600_000_000_000)
    ]


async def test_tickers_skip_unlisted_and_untraded_symbols(server, create_client):
    row = {"openPrice": "2", "highPrice": "3", "lowPrice": "4", "quoteVolume": "5", "closeTime": 7}
    prices = {"BTCUSDT": "1", "ETHUSDT": "0", "TSLAUSDT": "1"}
    rows = [{**row, "symbol": symbol, "lastPrice": price} for symbol, price in prices.items()]
    set_json(server, "/fapi/v1/ticker/24hr", rows)

    assert await create_client("binance").fetch_tickers() == [Ticker("BTCUSDT", 7, 1, 2, 3, 4, 5)]


@pytest.mark.parametrize(("symbol", "interval_hours"), [("ETHUSDT", 4), ("BTCUSDT", 8)])
async def test_funding_interval_defaults_to_8_hours(server, create_client, symbol, interval_hours):
    set_json(server, "/fapi/v1/fundingInfo", [{"symbol": "ETHUSDT", "fundingIntervalHours": 4}])
    set_json(server, "/fapi/v1/premiumIndex", {"lastFundingRate": "-0.0001", "nextFundingTime": 9})

    funding = await create_client("binance").fetch_funding(symbol)

    assert funding == Funding(symbol, Decimal("-0.0001"), interval_hours, 9)


async def test_open_interest_history_is_in_base_units(server, create_client, clock):
    time = clock.time_ms - 300_000
    row = {"sumOpenInterest": "10.5", "sumOpenInterestValue": "999", "timestamp": time}
    set_json(server, "/futures/data/openInterestHist", [row])

    samples = await create_client("binance").fetch_open_interest_history("BTCUSDT", time, time + 1)

    assert samples == [OpenInterest("BTCUSDT", time, Decimal("10.5"))]


@pytest.mark.parametrize(
    ("rows", "expected"),
    [
        ([{"longShortRatio": "1.5", "timestamp": 3}], LongShortRatio("BTCUSDT", 3, Decimal("1.5"))),
        ([], None),
    ],
)
async def test_long_short_ratio_is_optional(server, create_client, rows, expected):
    set_json(server, "/futures/data/globalLongShortAccountRatio", rows)

    assert await create_client("binance").fetch_long_short_ratio("BTCUSDT") == expected


@pytest.mark.parametrize(("is_buyer_maker", "side"), [(True, "sell"), (False, "buy")])
async def test_fill_has_the_taker_side(play, listener, is_buyer_maker, side):
    await play(build_binance_trade(7, m=is_buyer_maker))

    assert listener.fills == [
        Fill("futures", "BTCUSDT", 7, 1_000, side, Decimal("65000.10"), Decimal("0.3"))
    ]


async def test_spot_fill_is_scaled_to_its_perpetual(server, start_stream, listener):
    list_binance_markets(server, "PEPE", path="/api/v3/exchangeInfo")
    await start_stream("binance", ["1000PEPEUSDT"], has_spot=True)

    peer = await wait_for_peer(server, "pepeusdt@aggTrade")
    await send_messages(peer, [build_binance_trade(7, "PEPEUSDT", p="0.00000712", q="2500")])

    assert peer.request.path == "/stream"
    assert listener.fills == [
        Fill("spot", "1000PEPEUSDT", 7, 1_000, "buy", Decimal("0.00712"), Decimal("2.5"))
    ]


async def test_forced_sell_is_a_long_with_total_quantity_and_average_price(play, listener):
    await play(build_binance_liquidation(5))

    assert listener.liquidations == [Liquidation("BTCUSDT", 5, "long", Decimal("10.5"), 4)]


async def test_kline_is_a_minute_candle(play, listener):
    kline = {"t": 60_000, "o": "1", "h": "2", "l": "3", "c": "4", "v": "5", "x": True}

    await play({"stream": "btcusdt@kline_1m", "data": {"s": "BTCUSDT", "k": kline}})

    assert listener.candles == [Candle("BTCUSDT", Interval.MINUTE_1, 60_000, 1, 2, 3, 4, 5, True)]


async def test_streamed_ticker_has_quote_volume(play, listener):
    ticker = {"s": "BTCUSDT", "E": 7, "c": "1", "o": "2", "h": "3", "l": "4", "v": "9", "q": "5"}

    await play({"stream": "btcusdt@miniTicker", "data": ticker})

    assert listener.tickers == [Ticker("BTCUSDT", 7, 1, 2, 3, 4, 5)]


async def test_futures_streams_use_the_market_route(server, start_stream):
    await start_stream("binance", ["BTCUSDT"])

    assert (await wait_for_peer(server, "btcusdt@aggTrade")).request.path == "/market/stream"
