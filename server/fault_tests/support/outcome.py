"""Compares what a run stored, published and pushed with what an undisturbed run gives.

An undisturbed run stores each sent order once, sends it to each client, pushes it to each device
once, and stores the exchange's own candles.
"""

from collections import Counter, defaultdict
from decimal import Decimal
from typing import NamedTuple

import pytest

from fault_tests.support.traffic import FILL_COUNT, SYMBOLS
from fault_tests.support.waiting import RECOVERY_TIMEOUT_SECONDS, wait_until_passing
from tidemark.core.clock import MINUTE_MS

_SOURCE_IDS = {"spot": "spotTrades", "futures": "futuresTrades", "liquidation": "futuresTrades"}
_RECORDS_QUERY = """
    SELECT id, market AS kind, symbol, side, time, notional_usd, fill_count, is_pending
    FROM whale_trades WHERE time >= %s
    UNION ALL
    SELECT id, 'liquidation', symbol, side, time, notional_usd, NULL, false
    FROM liquidations WHERE time >= %s
"""
_CANDLES_QUERY = """
    SELECT open_time, open, high, low, close, volume FROM candles
    WHERE interval = 'MINUTE_1' AND symbol = %s AND open_time BETWEEN %s AND %s ORDER BY open_time
"""


class Outcome(NamedTuple):
    missed_order_count: int
    repeated_push_count: int


def _get_key(record):
    return record["kind"], record["symbol"], record["side"], record["time"]


async def verify_outcome(traffic, *, allows_gaps=False, timeout_seconds=RECOVERY_TIMEOUT_SECONDS):
    """Wait for the recovery, stop the orders, and assert that nothing is lost or duplicated.

    With `allows_gaps`, an order may be missing if `/v1/sources` reports a gap at its time.
    """
    deployment = traffic.deployment
    await traffic.wait_for_live_events(timeout_seconds)
    await traffic.stop()

    async def compare_orders():
        deployment.stack.raise_if_exited()
        start_time = traffic.start_time
        records = await deployment.execute_sql(_RECORDS_QUERY, start_time, start_time)
        sources = await deployment.get_sources()
        required_orders = [
            order for order in traffic.orders if not (allows_gaps and _is_in_gap(order, sources))
        ]
        _assert_stored(records, traffic.orders, required_orders)
        for client in traffic.clients:
            _assert_received(client, records, required_orders, start_time)
        repeated_push_count = 0
        for token in traffic.tokens:
            alerts = await deployment.list_pushes(token)
            _assert_pushed(alerts, records, start_time)
            repeated_push_count += len(alerts) - len({alert["id"] for alert in alerts})
        assert not any(sources[source_id]["isStale"] for source_id in _SOURCE_IDS.values())
        return Outcome(len(traffic.orders) - len(records), repeated_push_count)

    outcome = await wait_until_passing(compare_orders, timeout_seconds)
    await _verify_candles(deployment, traffic.start_time, traffic.orders[-1]["time"])
    return outcome


def _is_in_gap(order, sources):
    gaps = sources[_SOURCE_IDS[order["kind"]]]["gaps"]
    return any(gap["startTime"] <= order["time"] <= gap["endTime"] for gap in gaps)


def _assert_stored(records, sent_orders, required_orders):
    records_by_key = {_get_key(record): record for record in records}
    assert len(records_by_key) == len(records), "an order is stored twice"
    assert not records_by_key.keys() - set(map(_get_key, sent_orders)), "stored but never sent"
    assert not set(map(_get_key, required_orders)) - records_by_key.keys(), "lost without a gap"
    for order in required_orders:
        record = records_by_key[_get_key(order)]
        assert record["notional_usd"] == pytest.approx(order["notionalUsd"])
        assert record["fill_count"] in (FILL_COUNT, None)


def _assert_received(client, records, required_orders, start_time):
    assert [event for event, count in Counter(client.events).items() if count > 1] == []
    received_ids = {item["id"] for item in client.list_payloads() if item["time"] >= start_time}
    assert not received_ids - {record["id"] for record in records}, "published but not stored"
    required_keys = set(map(_get_key, required_orders))
    required_ids = {record["id"] for record in records if _get_key(record) in required_keys}
    assert not required_ids - received_ids - client.refetched_ids, "stored but never received"


def _assert_pushed(alerts, records, start_time):
    # A futures trade alerts once it is no longer pending, which can be during a later test.
    ids_by_order = defaultdict(set)
    for alert in alerts:
        if alert["eventTime"] >= start_time:
            ids_by_order[alert["symbol"], alert["eventTime"]].add(alert["id"])
    final_orders = {(row["symbol"], row["time"]) for row in records if not row["is_pending"]}
    assert ids_by_order.keys() == final_orders
    assert [ids for ids in ids_by_order.values() if len(ids) > 1] == []


async def _verify_candles(deployment, start_time, end_time):
    """Compare the candles that closed from `start_time` to `end_time`, and the one before."""
    first_open_time = start_time - start_time % MINUTE_MS - MINUTE_MS
    last_open_time = end_time - end_time % MINUTE_MS - MINUTE_MS
    span = {"startTime": first_open_time, "endTime": last_open_time}
    expected_candles = {}
    for symbol in SYMBOLS:
        parameters = {"symbol": symbol, "interval": "1m", "limit": 99, **span}
        klines = await deployment.request_upstream("/fapi/v1/klines", params=parameters)
        expected_candles[symbol] = [tuple(map(Decimal, kline[:6])) for kline in klines]
        assert klines

    async def assert_candles_stored():
        for symbol in SYMBOLS:
            rows = await deployment.execute_sql(_CANDLES_QUERY, symbol, *span.values())
            assert [tuple(row.values()) for row in rows] == expected_candles[symbol]

    await wait_until_passing(assert_candles_stored)
