import json
from decimal import Decimal

import pytest

from tests.charts.fakes import SYMBOL
from tests.support.waiting import wait_until
from tidemark.charts.live_feed import run_candle_feed
from tidemark.core.clock import MINUTE_MS, SECOND_MS
from tidemark.core.intervals import Interval
from tidemark.realtime.schemas import ChartSubscription

pytestmark = pytest.mark.usefixtures("tracked_symbol", "worker")


class RecordingBroadcaster:
    def __init__(self):
        self.subscriptions = set()
        self.updates = []
        self._poll_count = 0

    def get_chart_subscriptions(self):
        self._poll_count += 1
        return self.subscriptions

    async def broadcast(self, subscription, packet):
        event_name, update = json.loads(packet[1:])
        assert (event_name, update["interval"]) == ("candle", subscription.interval)
        self.updates.append(update)

    async def wait_for_polls(self):
        expected_count = self._poll_count + 3
        await wait_until(lambda: self._poll_count >= expected_count)

    async def wait_for_close(self, close):
        await wait_until(lambda: self.updates and self.updates[-1]["close"] == str(close))
        return self.updates[-1]


@pytest.fixture
async def broadcaster(runtime, start_task):
    broadcaster = RecordingBroadcaster()
    start_task(run_candle_feed(runtime, broadcaster, interval_seconds=0.01))
    return broadcaster


@pytest.fixture
def subscribe(broadcaster, stream_minutes, minute_time):
    """Return a function that subscribes to a chart and discards its first update."""

    async def subscribe_to(interval):
        await stream_minutes(minute_time, close=Decimal(701))
        broadcaster.subscriptions.add(ChartSubscription(symbol=SYMBOL, interval=interval))
        await broadcaster.wait_for_close(701)
        broadcaster.updates.clear()

    return subscribe_to


def list_states(updates):
    """Return each distinct open time and closed flag, in order."""
    return list(dict.fromkeys((update["openTime"], update["isClosed"]) for update in updates))


@pytest.mark.parametrize("interval", [Interval.MINUTE_1, Interval.MINUTE_3, Interval.MONTH_1])
async def test_live_update_equals_the_last_candle_of_the_chart(
    client, clock, broadcaster, subscribe, stream_minutes, minute_time, interval
):
    await subscribe(interval)
    clock.advance(2 * MINUTE_MS)
    await stream_minutes(minute_time, closed_count=2, close=Decimal(799))

    update = await broadcaster.wait_for_close(799)

    response = await client.get(f"/v1/symbols/{SYMBOL}/chart", params={"interval": interval})
    chart = response.json()
    assert update == {**chart["candles"][-1], "overlays": chart["overlays"][-1]}
    assert update["overlays"]["ema200"] is not None


async def test_final_candle_precedes_the_next_one(
    exchange, clock, broadcaster, subscribe, stream_minutes, minute_time
):
    await subscribe(Interval.MINUTE_3)
    clock.time_ms = minute_time + 2 * MINUTE_MS + SECOND_MS
    await stream_minutes(minute_time, closed_count=2, close=Decimal(799))
    await broadcaster.wait_for_close(799)

    closed_candle = exchange.build_candle(Interval.MINUTE_3, minute_time - MINUTE_MS)
    assert list_states(broadcaster.updates) == [
        (closed_candle.open_time, True),
        (minute_time + 2 * MINUTE_MS, False),
    ]
    assert Decimal(broadcaster.updates[0]["close"]) == closed_candle.close
    assert Decimal(broadcaster.updates[0]["volume"]) == closed_candle.volume


async def test_no_candle_is_missing_after_a_three_minute_outage(
    clock, broadcaster, subscribe, stream_minutes, minute_time
):
    await subscribe(Interval.MINUTE_1)
    clock.advance(3 * MINUTE_MS)
    await stream_minutes(minute_time + 3 * MINUTE_MS, close=Decimal(799))
    await broadcaster.wait_for_close(799)

    assert list_states(broadcaster.updates) == [
        (minute_time + n * MINUTE_MS, n < 3) for n in range(4)
    ]


async def test_unchanged_and_duplicate_minutes_send_nothing(
    exchange, recorder, broadcaster, subscribe, minute_time
):
    await subscribe(Interval.HOUR_1)

    recorder.on_candle(exchange.build_minute(minute_time - MINUTE_MS))
    await recorder.flush()
    await broadcaster.wait_for_polls()

    assert broadcaster.updates == []


async def test_updates_resume_after_redis_loses_its_data(
    runtime, broadcaster, subscribe, stream_minutes, minute_time
):
    await subscribe(Interval.HOUR_1)

    await runtime.redis.client.delete(runtime.redis.build_key("recent-minutes", SYMBOL))
    await broadcaster.wait_for_polls()
    await stream_minutes(minute_time, close=Decimal(799))
    await broadcaster.wait_for_close(799)

    assert len(broadcaster.updates) == 1


async def test_unsubscribed_chart_gets_no_update(
    broadcaster, subscribe, stream_minutes, minute_time
):
    await subscribe(Interval.MINUTE_1)

    broadcaster.subscriptions.clear()
    await broadcaster.wait_for_polls()
    await stream_minutes(minute_time, close=Decimal(799))
    await broadcaster.wait_for_polls()

    assert broadcaster.updates == []
