from dataclasses import replace
from decimal import Decimal

import pytest

from tests.support.market_data import build_fill, build_forced_order, get_items, list_events
from tests.support.whales import store_fills, store_forced_orders
from tidemark.events.log import DISPATCH_TASK_NAME
from tidemark.whales.service import publish_liquidations
from tidemark.whales.tasks import (
    LIQUIDATION_RETENTION_MS,
    WHALE_TRADE_RETENTION_MS,
    delete_expired_rows,
)

FILLS = [build_fill(1_000_000, trade_id) for trade_id in range(3)]


async def test_growing_trade_keeps_its_id(runtime, client):
    [first_version] = await store_fills(runtime, FILLS[0])
    await store_fills(runtime, *FILLS)

    [trade] = await get_items(client, "whale-trades")
    assert (trade["id"], trade["notionalUsd"], trade["fillCount"]) == (first_version.id, 3e6, 3)


@pytest.mark.parametrize("repeated_fills", [FILLS, FILLS[1:]])
async def test_repeat_after_a_restart_changes_nothing(runtime, client, repeated_fills):
    await store_fills(runtime, *FILLS)

    assert await store_fills(runtime, *repeated_fills) == []
    assert [trade["notionalUsd"] for trade in await get_items(client, "whale-trades")] == [3e6]


async def test_repeated_liquidation_is_stored_once(runtime):
    order = build_forced_order(5_000)
    await store_forced_orders(runtime, order)

    assert await store_forced_orders(runtime, replace(order, price=Decimal("100.00"))) == []


async def test_liquidations_that_differ_only_in_quantity_are_both_stored(runtime):
    orders = (build_forced_order(5_000), build_forced_order(6_000))

    assert len(await store_forced_orders(runtime, *orders)) == 2


@pytest.mark.parametrize(
    ("notional", "side", "expected_types"),
    [
        ("1000000", "long", ["longLiquidation"]),
        ("1000000", "short", ["shortLiquidation"]),
        ("999999.999", "long", []),
    ],
)
async def test_liquidation_alerts_from_exactly_its_threshold(
    runtime, notional, side, expected_types
):
    order = build_forced_order(notional, symbol="SOLUSDT", side=side)

    await publish_liquidations(runtime, await store_forced_orders(runtime, order))

    assert [event["type"] for event in await list_events(runtime)] == expected_types
    assert runtime.task_queue.requests == [(DISPATCH_TASK_NAME,)] * len(expected_types)


async def test_only_expired_rows_are_deleted(runtime, client, clock):
    trade_time = clock.time_ms - WHALE_TRADE_RETENTION_MS
    liquidation_time = clock.time_ms - LIQUIDATION_RETENTION_MS
    for offset in (-1, 0):
        await store_fills(runtime, build_fill(1_000_000, time=trade_time + offset))
        await store_forced_orders(runtime, build_forced_order(1, liquidation_time + offset))

    await delete_expired_rows(runtime)

    assert [it["time"] for it in await get_items(client, "whale-trades")] == [trade_time]
    assert [it["time"] for it in await get_items(client, "liquidations")] == [liquidation_time]
