import asyncio

from tests.support.fakes import START_TIME_MS
from tests.support.market_data import build_fill, build_forced_order, get_items, track_instruments
from tests.support.whales import store_fills, store_forced_orders, store_samples
from tidemark.core.clock import MINUTE_MS
from tidemark.whales.tasks import finalize_due_trades


async def get_hour_totals(client, **filters):
    return (await get_items(client, "notional-totals", **filters))[0]


async def get_nonzero_trade_totals(client, **filters):
    totals = await get_hour_totals(client, **filters)
    return {label: notional for label, notional in totals["trades"].items() if notional}


async def test_each_window_sums_its_own_minutes(runtime, client):
    notionals_by_age = {0: 1, 59: 2, 60: 4, 239: 8, 240: 16, 1_439: 32, 1_440: 64}
    for age, notional in notionals_by_age.items():
        order = build_forced_order(notional, START_TIME_MS - age * MINUTE_MS)
        await store_forced_orders(runtime, order)

    totals = await get_items(client, "notional-totals")

    assert {it["window"]: it["longLiquidationsUsd"] for it in totals} == {
        "1h": 3,
        "4h": 15,
        "24h": 63,
    }


async def test_buckets_are_oldest_first_and_without_gaps(runtime, client):
    first_time = START_TIME_MS - 59 * MINUTE_MS
    orders = (build_forced_order(7, first_time), build_forced_order(9, side="short"))
    await store_forced_orders(runtime, *orders)

    buckets = (await get_hour_totals(client))["liquidationBuckets"]

    assert [it["startTime"] for it in buckets] == [first_time + i * 300_000 for i in range(12)]
    assert [(it["longUsd"], it["shortUsd"]) for it in buckets] == [(7, 0), *[(0, 0)] * 10, (0, 9)]


async def test_totals_of_a_symbol_exclude_other_symbols(runtime, client):
    await track_instruments(runtime, "BTC", "SOL")
    await store_fills(runtime, build_fill(1e6), build_fill(3e5, symbol="SOLUSDT", market="spot"))

    assert await get_nonzero_trade_totals(client) == {"large": 1e6, "spotBuy": 3e5}
    assert await get_nonzero_trade_totals(client, symbol="SOLUSDT") == {"spotBuy": 3e5}


async def test_growing_trade_is_counted_once(runtime, client):
    await store_fills(runtime, build_fill(1e6))
    await store_fills(runtime, build_fill(1e6), build_fill(5e5, trade_id=2))

    assert await get_nonzero_trade_totals(client) == {"large": 1.5e6}


async def test_classification_moves_the_amount_to_the_final_label(runtime, client, clock):
    await store_fills(runtime, build_fill(1e6, side="sell"))
    await store_samples(runtime, {-300: 1_000, 300: 1_005})
    clock.advance(5 * MINUTE_MS)

    await finalize_due_trades(runtime)

    assert await get_nonzero_trade_totals(client) == {"newShort": 1e6}


async def test_concurrent_writers_lose_no_amount(runtime, client):
    times = range(START_TIME_MS, START_TIME_MS + 8)

    await asyncio.gather(
        *(store_fills(runtime, build_fill(1e6, time=time)) for time in times),
        *(store_forced_orders(runtime, build_forced_order(10, time)) for time in times),
    )

    totals = await get_hour_totals(client)
    assert (totals["trades"]["large"], totals["longLiquidationsUsd"]) == (8e6, 80)
