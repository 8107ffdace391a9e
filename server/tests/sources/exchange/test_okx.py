from decimal import Decimal

import pytest

from tests.sources.exchange.support import find_queries, send_messages, set_json, wait_for_peer
from tidemark.core.clock import DAY_MS, HOUR_MS
from tidemark.core.intervals import Interval, get_open_time
from tidemark.sources.exchange.types import Fill, Funding, Liquidation, OpenInterest, Ticker

MARKET_ID = "BTC-USDT-SWAP"


def build_market(market_id, **overrides):
    return {
        "instId": market_id,
        "state": "live",
        "settleCcy": "USDT",
        "quoteCcy": "",
        "instCategory": "1",
        "ctVal": "0.01",
        "tickSz": "0.1",
        "listTime": "1500000000000",
        **overrides,
    }


def set_rows(server, path, rows):
    set_json(server, f"/api/v5/{path}", {"code": "0", "data": rows})


def build_candle_row(open_time):
    return [str(open_time), "1", "2", "3", "4", "500", "5", "20", "1"]


@pytest.fixture(autouse=True)
def list_markets(server):
    markets = [
        build_market(MARKET_ID),
        build_market("BTC-USD-SWAP", settleCcy="BTC"),
        build_market("AAPL-USDT-SWAP", instCategory="3"),
        build_market("", state="preopen", tickSz=""),
    ]
    set_rows(server, "public/instruments", markets)


@pytest.fixture
def play(server, start_stream):
    async def play_rows(channel, rows, market_id=MARKET_ID):
        await start_stream("okx", ["BTCUSDT"])
        topic = {"channel": channel, "instId": market_id}
        peer = await wait_for_peer(server, topic)
        await send_messages(peer, ["pong", {"arg": topic, "data": rows}])
        return peer

    return play_rows


async def test_instruments_are_live_usdt_crypto_swaps(create_client):
    instruments = await create_client("okx").fetch_instruments()

    assert [instrument.symbol for instrument in instruments] == ["BTCUSDT"]


@pytest.mark.parametrize(("age_days", "endpoint"), [(1, "candles"), (2_000, "history-candles")])
async def test_daily_candles_are_utc_with_base_volume(
    server, create_client, clock, age_days, endpoint
):
    time = get_open_time(Interval.DAY_1, clock.time_ms) - age_days * DAY_MS
    set_rows(server, f"market/{endpoint}", [build_candle_row(time)])

    candles = await create_client("okx").fetch_candles("BTCUSDT", Interval.DAY_1, time, time + 1)

    assert [(candle.open_time, candle.volume) for candle in candles] == [(time, 5)]
    (query,) = find_queries(server, f"/api/v5/market/{endpoint}")
    assert (query["bar"], query["before"], query["after"]) == (
        "1Dutc",
        str(time - 1),
        str(time + DAY_MS),
    )


async def test_funding_interval_is_the_time_between_settlements(server, create_client):
    row = {"fundingRate": "0.0001", "fundingTime": "9", "nextFundingTime": str(9 + 4 * HOUR_MS)}
    set_rows(server, "public/funding-rate", [row])

    funding = await create_client("okx").fetch_funding("BTCUSDT")

    assert funding == Funding("BTCUSDT", Decimal("0.0001"), 4, 9)


async def test_open_interest_history_is_in_base_units(server, create_client, clock):
    time = clock.time_ms - HOUR_MS
    set_rows(server, "rubik/stat/contracts/open-interest-history", [[str(time), "500", "5", "20"]])

    samples = await create_client("okx").fetch_open_interest_history("BTCUSDT", time, time + 1)

    assert samples == [OpenInterest("BTCUSDT", time, 5)]


async def test_long_short_ratio_is_that_of_the_contract(server, create_client):
    set_rows(server, "rubik/stat/contracts/long-short-account-ratio-contract", [["3", "1.5"]])

    assert (await create_client("okx").fetch_long_short_ratio("BTCUSDT")).ratio == Decimal("1.5")


async def test_fill_size_in_contracts_becomes_base_units(play, listener):
    row = {"instId": MARKET_ID, "tradeId": "7", "ts": "5", "side": "buy", "px": "2", "sz": "3.78"}

    await play("trades", [row])

    assert listener.fills == [Fill("futures", "BTCUSDT", 7, 5, "buy", 2, Decimal("0.0378"))]


async def test_every_liquidation_detail_of_a_tracked_market_is_delivered(play, listener):
    details = [{"ts": "5", "side": side, "bkPx": "2", "sz": "300"} for side in ("sell", "buy")]
    rows = [{"instId": id_, "details": details} for id_ in ("ETH-USDT-SWAP", MARKET_ID)]

    await play("liquidation-orders", rows, market_id="")

    assert listener.liquidations == [
        Liquidation("BTCUSDT", 5, side, 2, 3) for side in ("long", "short")
    ]


async def test_candles_come_from_the_business_socket(play, listener):
    peer = await play("candle1m", [build_candle_row(60_000)])

    assert peer.request.path == "/ws/v5/business"
    assert [(candle.volume, candle.is_closed) for candle in listener.candles] == [(5, True)]


async def test_quote_volume_is_base_volume_at_the_last_price(play, listener):
    prices = {"last": "2", "open24h": "3", "high24h": "4", "low24h": "1"}

    await play("tickers", [{"instId": MARKET_ID, "ts": "5", "volCcy24h": "10", **prices}])

    assert listener.tickers == [Ticker("BTCUSDT", 5, 2, 3, 4, 1, 20)]


async def test_streamed_open_interest_is_in_base_units(play, listener):
    await play("open-interest", [{"instId": MARKET_ID, "ts": "5", "oi": "600", "oiCcy": "6"}])

    assert listener.open_interest == [OpenInterest("BTCUSDT", 5, 6)]
