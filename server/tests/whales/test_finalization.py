import asyncio

import pytest

from tests.support.fakes import START_TIME_MS
from tests.support.market_data import build_fill, get_items, list_events
from tests.support.whales import store_fills, store_samples
from tidemark.core.clock import DAY_MS
from tidemark.events.log import DISPATCH_TASK_NAME
from tidemark.markets.tasks import delete_expired_rows as delete_expired_samples
from tidemark.whales.tasks import FINALIZE_TASK_NAME, finalize_due_trades


@pytest.fixture
def finalize_at(runtime, clock, client):
    """Return a function that runs the task at a second after the trade, and reads the trade."""

    async def finalize_and_read(second):
        clock.time_ms = START_TIME_MS + second * 1_000
        await finalize_due_trades(runtime)
        [trade] = await get_items(client, "whale-trades")
        return trade

    return finalize_and_read


async def test_futures_trade_is_pending_and_silent_for_five_minutes(runtime, finalize_at):
    await store_fills(runtime, build_fill(2_000_000))

    trade = await finalize_at(299)

    assert (trade["label"], trade["isPending"], trade["oiDelta"]) == ("large", True, None)
    assert await list_events(runtime) == []


async def test_buy_with_rising_open_interest_is_new_long(runtime, finalize_at, live_events):
    [pending_trade] = await store_fills(runtime, build_fill(2_000_000))
    await store_samples(runtime, {-300: 1_000, 300: 1_005})

    trade = await finalize_at(300)

    assert (trade["label"], trade["isPending"], trade["oiDelta"]) == ("newLong", False, 0.5)
    assert trade["id"] == pending_trade.id
    assert await live_events.read_payloads("whale") == [trade]
    [event] = await list_events(runtime)
    assert (event["type"], event["notionalUsd"]) == ("whaleLongEntry", 2_000_000)
    assert runtime.task_queue.requests == [(DISPATCH_TASK_NAME,)]


async def test_trade_without_open_interest_is_a_final_large_trade(runtime, finalize_at):
    await store_fills(runtime, build_fill(2_000_000))

    trade = await finalize_at(300)

    assert (trade["label"], trade["isPending"], trade["oiDelta"]) == ("large", False, None)
    assert [event["type"] for event in await list_events(runtime)] == ["largeTrade"]


async def test_classification_waits_for_the_sample_after_the_boundary(runtime, finalize_at):
    await store_fills(runtime, build_fill(2_000_000))
    await store_samples(runtime, {-300: 1_000, 285: 1_005})
    assert (await finalize_at(300))["isPending"]

    await store_samples(runtime, {305: 990})

    assert (await finalize_at(306))["label"] == "shortClosed"


async def test_wait_for_a_sample_times_out(runtime, finalize_at):
    await store_fills(runtime, build_fill(2_000_000))
    await store_samples(runtime, {-300: 1_000, 269: 1_005})

    trade = await finalize_at(360)

    assert (trade["label"], trade["isPending"]) == ("large", False)


async def test_change_below_the_threshold_is_not_rounded_up_to_it(runtime, finalize_at):
    await store_fills(runtime, build_fill(2_000_000))
    await store_samples(runtime, {-300: 1_000, 300: "1000.9999"})

    assert (await finalize_at(300))["oiDelta"] == 0.0999


async def test_trade_classified_after_ten_minutes_gets_a_label_and_no_event(runtime, finalize_at):
    await store_fills(runtime, build_fill(2_000_000))
    await store_samples(runtime, {-300: 1_000, 300: 1_005})

    assert (await finalize_at(601))["label"] == "newLong"
    assert await list_events(runtime) == []


async def test_spot_event_carries_the_final_merged_amount(runtime, finalize_at):
    fills = [build_fill(1_000_000, trade_id, market="spot", side="sell") for trade_id in (1, 2)]
    await store_fills(runtime, fills[0])
    trade = await finalize_at(1)
    await store_fills(runtime, *fills)

    await finalize_at(3)

    assert (trade["label"], trade["isPending"]) == ("spotSell", False)
    [event] = await list_events(runtime)
    assert (event["type"], event["notionalUsd"]) == ("spotSell", 2_000_000)


async def test_trade_that_grows_after_classification_keeps_its_label(runtime, finalize_at):
    await store_fills(runtime, build_fill(2_000_000))
    await store_samples(runtime, {-300: 1_000, 300: 1_005})
    await finalize_at(300)

    [trade] = await store_fills(runtime, build_fill(2_000_000), build_fill(1, trade_id=2))

    assert (trade.label, trade.is_pending, trade.notional_usd) == ("newLong", False, 2_000_001)


async def test_concurrent_runs_publish_each_trade_once(runtime, clock, live_events):
    fills = [build_fill(2_000_000, index, START_TIME_MS - index) for index in range(20)]
    await store_fills(runtime, *fills)
    clock.advance(300_000)

    await asyncio.gather(finalize_due_trades(runtime), finalize_due_trades(runtime))

    assert len(await live_events.read_payloads("whale")) == len(await list_events(runtime)) == 20


async def test_full_batch_requests_another_run(runtime, clock):
    fills = [build_fill(2_000_000, index, index, market="spot") for index in range(201)]
    await store_fills(runtime, *fills)
    clock.advance(2_000)

    await finalize_due_trades(runtime)
    await finalize_due_trades(runtime)

    assert runtime.task_queue.requests == [(FINALIZE_TASK_NAME,)]


async def test_detail_keeps_its_evidence_after_the_samples_expire(
    runtime, finalize_at, clock, client
):
    await store_fills(runtime, build_fill(2_000_000))
    await store_samples(runtime, {-400: 900, -300: 1_000, 300: 1_005})
    trade = await finalize_at(300)
    clock.advance(2 * DAY_MS)

    await delete_expired_samples(runtime)

    assert (await client.get(f"/v1/whale-trades/{trade['id']}")).json() == {
        "trade": trade,
        "thresholdUsd": 1_000_000,
        "openInterestBefore": "1000",
        "openInterestAfter": "1005",
        "openInterestSamples": [
            {"time": START_TIME_MS - 300_000, "openInterest": "1000"},
            {"time": START_TIME_MS + 300_000, "openInterest": "1005"},
        ],
    }


async def test_detail_of_a_pending_trade_shows_the_samples_so_far(runtime, client):
    [trade] = await store_fills(runtime, build_fill(2_000_000))
    await store_samples(runtime, {-300: 1_000, 0: 1_002})

    detail = (await client.get(f"/v1/whale-trades/{trade.id}")).json()

    assert (detail["openInterestBefore"], detail["openInterestAfter"]) == ("1000", None)
    assert len(detail["openInterestSamples"]) == 2
