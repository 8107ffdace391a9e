from decimal import Decimal

import pytest
from aiohttp import web

from tests.sources.exchange.support import find_queries, send_messages, set_json, wait_for_peer
from tidemark.core.clock import HOUR_MS
from tidemark.core.intervals import Interval
from tidemark.sources.exchange.bybit.channels import parse_open_interest, parse_tickers
from tidemark.sources.exchange.listings import SymbolMapping
from tidemark.sources.exchange.types import (
    Fill,
    Funding,
    Liquidation,
    OpenInterest,
    RateLimitedError,
    Ticker,
)

INSTRUMENTS_PATH = "/v5/market/instruments-info"
MAPPINGS = {"BTCUSDT": SymbolMapping("BTCUSDT", Decimal(1), Decimal(1))}
TICKER = {
    "symbol": "BTCUSDT",
    "lastPrice": "1",
    "prevPrice24h": "2",
    "highPrice24h": "3",
    "lowPrice24h": "4",
    "turnover24h": "5",
    "openInterest": "6",
    "fundingRate": "0.0001",
    "fundingIntervalHour": "4",
    "nextFundingTime": "99",
}


def build_market(base, **overrides):
    return {
        "symbol": f"{base}USDT",
        "baseCoin": base,
        "quoteCoin": "USDT",
        "contractType": "LinearPerpetual",
        "status": "Trading",
        "priceFilter": {"tickSize": "0.5"},
        **overrides,
    }


def build_response(rows, cursor=""):
    return {"retCode": 0, "time": 7, "result": {"list": rows, "nextPageCursor": cursor}}


def build_ticker_message(time, **fields):
    return {"ts": time, "data": {"symbol": "BTCUSDT", **fields}}


@pytest.fixture(autouse=True)
def list_markets(server):
    set_json(server, INSTRUMENTS_PATH, build_response([build_market("BTC")]))


async def test_instruments_follow_the_cursor_and_exclude_stocks(server, create_client):
    pages = {
        None: build_response([build_market("BTC"), build_market("TSLA", symbolType="stock")], "2"),
        "2": build_response([build_market("NEW", symbolType="innovation")]),
    }
    server.handlers[INSTRUMENTS_PATH] = lambda request: web.json_response(
        pages[request.query.get("cursor")]
    )

    instruments = await create_client("bybit").fetch_instruments()

    assert [instrument.symbol for instrument in instruments] == ["BTCUSDT", "NEWUSDT"]


async def test_candles_are_returned_oldest_first(server, create_client, clock):
    times = [clock.time_ms - 2 * HOUR_MS, clock.time_ms - HOUR_MS]
    rows = [[str(time), "1", "2", "3", "4", "5", "999"] for time in reversed(times)]
    set_json(server, "/v5/market/kline", build_response(rows))

    client = create_client("bybit")
    candles = await client.fetch_candles("BTCUSDT", Interval.HOUR_1, times[0], clock.time_ms)

    assert [(candle.open_time, candle.volume) for candle in candles] == [(t, 5) for t in times]
    assert find_queries(server, "/v5/market/kline")[0]["interval"] == "60"


async def test_ticker_response_gives_open_interest_and_funding(server, create_client):
    set_json(server, "/v5/market/tickers", build_response([TICKER]))
    client = create_client("bybit")

    assert await client.fetch_tickers() == [Ticker("BTCUSDT", 7, 1, 2, 3, 4, 5)]
    assert await client.fetch_open_interest("BTCUSDT") == OpenInterest("BTCUSDT", 7, 6)
    assert await client.fetch_funding("BTCUSDT") == Funding("BTCUSDT", Decimal("0.0001"), 4, 99)


async def test_long_short_ratio_divides_the_shares(server, create_client):
    row = {"buyRatio": "0.6", "sellRatio": "0.4", "timestamp": "3"}
    set_json(server, "/v5/market/account-ratio", build_response([row]))

    assert (await create_client("bybit").fetch_long_short_ratio("BTCUSDT")).ratio == Decimal("1.5")


async def test_every_trade_of_a_frame_is_delivered(server, start_stream, listener):
    trades = [{"s": "BTCUSDT", "i": id_, "T": 5, "S": "Sell", "p": "2", "v": "3"} for id_ in "ab"]
    await start_stream("bybit", ["BTCUSDT"], has_spot=True)

    peer = await wait_for_peer(server, "publicTrade.BTCUSDT", "/v5/public/spot")
    await send_messages(peer, [{"topic": "publicTrade.BTCUSDT", "data": trades}])

    assert listener.fills == [Fill("spot", "BTCUSDT", id_, 5, "sell", 2, 3) for id_ in "ab"]


async def test_liquidation_with_side_buy_is_a_long(server, start_stream, listener):
    row = {"s": "BTCUSDT", "T": 5, "S": "Buy", "p": "2", "v": "3"}
    await start_stream("bybit", ["BTCUSDT"])

    peer = await wait_for_peer(server, "allLiquidation.BTCUSDT")
    await send_messages(peer, [{"topic": "allLiquidation.BTCUSDT", "data": [row]}])

    assert listener.liquidations == [Liquidation("BTCUSDT", 5, "long", 2, 3)]


async def test_frame_closes_one_candle_and_opens_the_next(server, start_stream, listener):
    values = {"open": "1", "high": "2", "low": "3", "close": "4", "volume": "5"}
    rows = [{**values, "start": 0, "confirm": True}, {**values, "start": 60_000, "confirm": False}]
    await start_stream("bybit", ["BTCUSDT"])

    peer = await wait_for_peer(server, "kline.1.BTCUSDT")
    await send_messages(peer, [{"topic": "kline.1.BTCUSDT", "data": rows}])

    assert [(c.open_time, c.is_closed) for c in listener.candles] == [(0, True), (60_000, False)]


def test_ticker_delta_is_merged_into_the_snapshot():
    state = {}
    parse_tickers(state, build_ticker_message(1, **TICKER), MAPPINGS)

    tickers = parse_tickers(state, build_ticker_message(2, lastPrice="9"), MAPPINGS)

    assert list(tickers) == [Ticker("BTCUSDT", 2, 9, 2, 3, 4, 5)]


def test_order_book_delta_yields_no_ticker():
    assert not parse_tickers({}, build_ticker_message(2, bid1Price="9"), MAPPINGS)


def test_unchanged_open_interest_is_repeated_every_five_seconds():
    state = {}
    messages = [build_ticker_message(0, **TICKER), *map(build_ticker_message, (4_999, 5_000))]

    samples = [s for message in messages for s in parse_open_interest(state, message, MAPPINGS)]

    assert samples == [OpenInterest("BTCUSDT", 0, 6), OpenInterest("BTCUSDT", 5_000, 6)]


async def test_status_403_pauses_requests_for_ten_minutes(server, create_client):
    server.handlers[INSTRUMENTS_PATH] = lambda _: web.Response(status=403)

    with pytest.raises(RateLimitedError) as refusal:
        await create_client("bybit").fetch_instruments()

    assert refusal.value.retry_after_seconds == 600
