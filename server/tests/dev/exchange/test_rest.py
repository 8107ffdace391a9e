from decimal import Decimal

import pytest

from tidemark.core.clock import HOUR_MS, MINUTE_MS

OPEN_INTEREST_PATH = "/fapi/v1/openInterest?symbol=BTCUSDT"


async def get_json(stand_in, path, **params):
    response = await stand_in.get(path, params=params, raise_for_status=True)
    return await response.json()


async def post_control(stand_in, name, **body):
    await stand_in.post(f"/control/exchange/{name}", json=body, raise_for_status=True)


async def exhaust_weight(stand_in):
    for _ in range(60):
        await get_json(stand_in, "/fapi/v1/ticker/24hr")


async def test_klines_page_forward_from_the_start_time(stand_in):
    start = 480_000 * HOUR_MS
    rows = await get_json(
        stand_in, "/fapi/v1/klines", symbol="BTCUSDT", interval="1h", startTime=start + 1, limit=2
    )
    assert [row[0] for row in rows] == [start + HOUR_MS, start + 2 * HOUR_MS]


async def test_klines_page_backward_from_the_end_time(stand_in):
    end = 480_000 * HOUR_MS
    rows = await get_json(
        stand_in, "/fapi/v1/klines", symbol="BTCUSDT", interval="1h", endTime=end, limit=2
    )
    assert [row[0] for row in rows] == [end - HOUR_MS, end]


async def test_klines_from_time_zero_start_at_the_listing(stand_in):
    rows = await get_json(stand_in, "/fapi/v1/klines", symbol="MONUSDT", interval="1M", startTime=0)
    assert len(rows) == 5


@pytest.mark.parametrize(
    ("query", "expected_code"),
    [
        ("symbol=NONEUSDT&interval=1h", -1121),
        ("symbol=BTCUSDT&interval=7m", -1120),
        ("symbol=BTCUSDT&interval=1h&limit=1501", -1130),
    ],
)
async def test_invalid_parameter_gets_binance_error_code(stand_in, query, expected_code):
    response = await stand_in.get(f"/fapi/v1/klines?{query}")
    assert (response.status, (await response.json())["code"]) == (400, expected_code)


async def test_request_over_the_weight_limit_is_refused_and_counted(stand_in):
    await exhaust_weight(stand_in)
    response = await stand_in.get(OPEN_INTEREST_PATH)
    statistics = await get_json(stand_in, "/control/exchange/statistics")
    assert (response.status, response.headers["Retry-After"]) == (429, "39")
    assert (statistics["peakWeights"]["futures"], statistics["refusalCount"]) == (2_401, 1)


async def test_used_weight_restarts_each_minute(stand_in, clock):
    await get_json(stand_in, "/fapi/v1/ticker/24hr")
    clock.advance(MINUTE_MS)
    response = await stand_in.get("/fapi/v1/klines?symbol=BTCUSDT&interval=1M&limit=1000")
    assert response.headers["X-MBX-USED-WEIGHT-1M"] == "5"


@pytest.mark.parametrize(
    ("name", "body", "expected_status"),
    [
        ("rate-limit", {"durationSeconds": 5}, 429),
        ("outage", {"isDown": True}, 503),
        ("delist", {"symbol": "BTCUSDT"}, 400),
        ("open-interest", {"symbol": "BTCUSDT", "isWithheld": True}, 400),
    ],
)
async def test_fault_lasts_until_reset(stand_in, name, body, expected_status):
    await post_control(stand_in, name, **body)
    assert (await stand_in.get(OPEN_INTEREST_PATH)).status == expected_status
    await post_control(stand_in, "reset")
    assert (await stand_in.get(OPEN_INTEREST_PATH)).status == 200


async def test_open_interest_holds_the_steered_change(stand_in, clock):
    before = Decimal((await get_json(stand_in, OPEN_INTEREST_PATH))["openInterest"])
    await post_control(stand_in, "open-interest", symbol="BTCUSDT", changePct=0.5)
    clock.advance(HOUR_MS)
    after = Decimal((await get_json(stand_in, OPEN_INTEREST_PATH))["openInterest"])
    assert after == before * Decimal("1.005")


async def test_price_move_applies_to_the_ticker(stand_in, clock):
    before = await get_json(stand_in, "/fapi/v1/ticker/24hr", symbol="ETHUSDT")
    await post_control(stand_in, "price-move", changePct=-8)
    clock.advance(1_000)
    after = await get_json(stand_in, "/fapi/v1/ticker/24hr", symbol="ETHUSDT")
    assert float(after["lastPrice"]) == pytest.approx(0.92 * float(before["lastPrice"]), rel=0.002)


@pytest.mark.parametrize(
    "body", [{"symbol": "NONEUSDT", "notionalUsd": 1}, {"symbol": "BTCUSDT"}], ids=str
)
async def test_invalid_control_request_is_refused(stand_in, body):
    response = await stand_in.post("/control/exchange/trades", json={"side": "buy", **body})
    assert response.status == 400


async def test_market_cap_list_prices_a_single_coin(stand_in):
    ticker = await get_json(stand_in, "/fapi/v1/ticker/24hr", symbol="1000PEPEUSDT")
    coins = await get_json(stand_in, "/coins/markets", per_page=250)
    (pepe,) = (coin for coin in coins if coin["symbol"] == "pepe")
    assert pepe["current_price"] == pytest.approx(float(ticker["lastPrice"]) / 1_000)


async def test_market_cap_list_is_paged_by_rank(stand_in):
    coins = await get_json(stand_in, "/coins/markets", per_page=2, page=2)
    assert [coin["market_cap_rank"] for coin in coins] == [3, 4]
