import pytest

from tests.support.market_data import build_fill, build_forced_order, get_items, track_instruments
from tests.support.whales import store_fills, store_forced_orders


@pytest.fixture(autouse=True)
async def stored_rows(runtime):
    await track_instruments(runtime, "BTC", "SOL")
    await store_fills(
        runtime,
        build_fill(1e6, time=1),
        build_fill(2e6, time=2, market="spot"),
        build_fill(3e6, time=3, symbol="SOLUSDT"),
    )
    await store_forced_orders(
        runtime,
        build_forced_order(250_000, time=1),
        build_forced_order(1e6, time=2, side="short"),
        build_forced_order(250_000, time=3, symbol="SOLUSDT"),
    )


@pytest.mark.parametrize(
    ("path", "filters", "expected_times"),
    [
        ("whale-trades", {}, [3, 2, 1]),
        ("whale-trades", {"market": "futures"}, [3, 1]),
        ("whale-trades", {"symbol": "BTCUSDT"}, [2, 1]),
        ("whale-trades", {"symbol": "BTCUSDT", "market": "spot"}, [2]),
        ("liquidations", {}, [3, 2, 1]),
        ("liquidations", {"side": "long"}, [3, 1]),
        ("liquidations", {"symbol": "BTCUSDT"}, [2, 1]),
        ("liquidations", {"isLarge": True}, [3, 2]),
    ],
)
async def test_list_is_filtered_and_newest_first(client, path, filters, expected_times):
    assert [item["time"] for item in await get_items(client, path, **filters)] == expected_times


@pytest.mark.parametrize("path", ["whale-trades", "liquidations"])
async def test_pages_return_rows_of_equal_time_once_each(runtime, client, path):
    await store_fills(runtime, build_fill(1e6, time=2), build_fill(1e6, time=2, side="sell"))
    await store_forced_orders(runtime, build_forced_order(1, time=2), build_forced_order(2, time=2))

    items, parameters = [], {"limit": 2}
    for _ in range(3):
        page = (await client.get(f"/v1/{path}", params=parameters)).json()
        items += page["items"]
        parameters["cursor"] = page["nextCursor"]

    assert len(items) == 5
    assert items == await get_items(client, path)
    assert parameters["cursor"] is None


@pytest.mark.parametrize(
    ("url", "expected_status", "expected_code"),
    [
        ("whale-trades?symbol=ABSENTUSDT", 404, "unknown_symbol"),
        ("liquidations?symbol=ABSENTUSDT", 404, "unknown_symbol"),
        ("notional-totals?symbol=ABSENTUSDT", 404, "unknown_symbol"),
        ("whale-trades?cursor=abc", 400, "invalid_cursor"),
        ("liquidations?cursor=abc", 400, "invalid_cursor"),
        ("whale-trades/abc", 404, "unknown_trade"),
    ],
)
async def test_unknown_parameter_value_is_refused(client, url, expected_status, expected_code):
    response = await client.get(f"/v1/{url}")

    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)
