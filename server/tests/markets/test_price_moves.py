from decimal import Decimal

import pytest

from tests.support.fakes import START_TIME_MS
from tests.support.market_data import list_events
from tidemark.events.log import DISPATCH_TASK_NAME
from tidemark.markets.price_moves import PriceMoveDetector
from tidemark.markets.repository import get_cooldown_start_times
from tidemark.markets.service import store_price_moves


def add_prices(detector, prices_by_second, symbol="BTCUSDT"):
    events = [
        detector.add_price(symbol, START_TIME_MS + second * 1_000, Decimal(price))
        for second, price in prices_by_second.items()
    ]
    return [event for event in events if event]


@pytest.mark.parametrize(
    ("symbol", "price", "expected_types"),
    [
        ("BTCUSDT", "103", ["priceSurge"]),
        ("BTCUSDT", "102.999", []),
        ("ETHUSDT", "97", ["priceDrop"]),
        ("ETHUSDT", "97.001", []),
        ("SOLUSDT", "105", ["priceSurge"]),
        ("SOLUSDT", "104.999", []),
        ("SOLUSDT", "95", ["priceDrop"]),
        ("SOLUSDT", "95.001", []),
    ],
)
def test_move_counts_from_exactly_its_threshold(symbol, price, expected_types):
    events = add_prices(PriceMoveDetector({}), {0: 100, 300: price}, symbol)

    assert [event.type for event in events] == expected_types


def test_event_states_the_signed_change_and_the_price():
    [event] = add_prices(PriceMoveDetector({}), {0: 100, 60: 96})

    assert (event.change_pct, event.price, event.time) == (-4, 96, START_TIME_MS + 60_000)


def test_price_older_than_the_window_is_not_compared():
    assert add_prices(PriceMoveDetector({}), {0: 100, 150: 102, 301: 104}) == []


def test_window_does_not_span_a_data_gap():
    detector = PriceMoveDetector({})
    add_prices(detector, {0: 100})

    detector.clear_windows()

    assert add_prices(detector, {60: 110}) == []


def test_repeated_older_price_is_ignored():
    assert add_prices(PriceMoveDetector({}), {60: 100, 0: 110}) == []


def test_cooldown_covers_both_directions_for_30_minutes():
    prices = {0: 100, 1: 104, 2: 90, 1_799: 100, 1_800: 90, 1_801: 90}

    events = add_prices(PriceMoveDetector({}), prices)

    assert [event.time - START_TIME_MS for event in events] == [1_000, 1_801_000]


def test_cooldown_is_per_symbol():
    detector = PriceMoveDetector({"BTCUSDT": START_TIME_MS})

    assert len(add_prices(detector, {0: 100, 1: 104}, "ETHUSDT")) == 1


async def test_cooldown_survives_a_restart(runtime):
    await store_price_moves(runtime, add_prices(PriceMoveDetector({}), {0: 100, 1: 104}))
    async with runtime.sessions() as session:
        detector = PriceMoveDetector(await get_cooldown_start_times(session))

    events = add_prices(detector, {1_799: 100, 1_800: 104, 1_801: 104})

    assert [event.time - START_TIME_MS for event in events] == [1_801_000]


async def test_two_processes_that_detect_one_move_append_one_event(runtime):
    await store_price_moves(runtime, add_prices(PriceMoveDetector({}), {0: 100, 1: 104}))
    await store_price_moves(runtime, add_prices(PriceMoveDetector({}), {0: 100, 2: 104}))

    assert [event["type"] for event in await list_events(runtime)] == ["priceSurge"]
    assert runtime.task_queue.requests == [(DISPATCH_TASK_NAME,)]
