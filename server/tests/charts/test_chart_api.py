import asyncio
import json
from decimal import Decimal

import pytest

from tests.charts.fakes import SYMBOL, track_symbols
from tidemark.charts import on_demand
from tidemark.charts.schemas import Candle, Chart
from tidemark.charts.series import SeriesQuery
from tidemark.charts.service import ChartService, HistoryPendingError
from tidemark.core.clock import HOUR_MS, MINUTE_MS, SECOND_MS
from tidemark.core.intervals import Interval, get_open_time, shift_open_time
from tidemark.sources.exchange.types import RequestPriority, TemporaryExchangeError

pytestmark = pytest.mark.usefixtures("tracked_symbol")

CHART_PATH = f"/v1/symbols/{SYMBOL}/chart"


@pytest.fixture
def get_chart(client, worker):
    async def get(interval, **parameters):
        while True:
            response = await client.get(CHART_PATH, params={"interval": interval, **parameters})
            if response.json().get("code") != "history_pending":
                return Chart.model_validate_json(response.raise_for_status().content)

    async def get_with_timeout(interval, **parameters):
        return await asyncio.wait_for(get(interval, **parameters), 30)

    return get_with_timeout


@pytest.fixture
def no_wait_service(runtime):
    return ChartService(runtime, fetch_timeout_seconds=0)


def list_open_times(chart):
    return [candle.open_time for candle in chart.candles]


@pytest.mark.parametrize("interval", Interval)
async def test_chart_ends_with_the_live_candle_after_the_exchanges_closed_candles(
    get_chart, exchange, stream_minutes, minute_time, interval
):
    await stream_minutes(minute_time, high=Decimal(900), close=Decimal(899))

    chart = await get_chart(interval, limit=10)

    live_time = get_open_time(interval, minute_time)
    *closed_candles, live_candle = chart.candles
    assert closed_candles == [
        Candle.model_validate(
            exchange.build_candle(interval, shift_open_time(interval, live_time, n))
        )
        for n in range(-9, 0)
    ]
    assert (live_candle.open_time, live_candle.is_closed) == (live_time, False)
    assert live_candle.open == exchange.build_minute(live_time).open
    assert (live_candle.high, live_candle.close) == (900, 899)
    assert live_candle.volume == (minute_time - live_time) // MINUTE_MS + 1
    assert len(chart.overlays) == 10
    assert chart.has_older


async def test_pages_join_with_the_overlays_of_one_long_page(get_chart):
    latest_page = await get_chart("1h", limit=500)
    older_page = await get_chart("1h", limit=500, before=latest_page.candles[0].open_time)

    long_page = await get_chart("1h", limit=1_000)

    assert older_page.candles + latest_page.candles == long_page.candles
    assert older_page.overlays + latest_page.overlays == long_page.overlays
    assert long_page.overlays[0].ema200 is not None


async def test_levels_come_with_the_latest_page(get_chart, minute_time):
    latest_page = await get_chart("1m")
    older_page = await get_chart("1m", before=minute_time - HOUR_MS)

    assert [level.price for level in latest_page.levels] == [700, 736]
    assert older_page.levels == []


async def test_before_within_a_period_includes_that_period(get_chart, minute_time):
    open_time = get_open_time(Interval.HOUR_1, minute_time) - 5 * HOUR_MS
    assert list_open_times(await get_chart("1h", limit=1, before=open_time + 1)) == [open_time]


async def test_new_coin_has_its_eight_candles_and_no_overlay(runtime, get_chart, minute_time):
    await track_symbols(runtime, [SYMBOL], listed_at=minute_time - 7 * HOUR_MS)

    chart = await get_chart("1h")

    assert len(chart.candles) == 8
    assert not chart.has_older
    assert set(dict(chart.overlays[-1]).values()) == {None}


@pytest.mark.parametrize("interval", [Interval.MINUTE_1, Interval.WEEK_1, Interval.MONTH_1])
async def test_page_before_the_listing_is_empty_without_a_fetch(
    runtime, get_chart, minute_time, interval
):
    await track_symbols(runtime, [SYMBOL], listed_at=minute_time - HOUR_MS)

    assert await get_chart(interval, before=0) == Chart(
        candles=[], overlays=[], levels=[], has_older=False
    )
    assert runtime.task_queue.requests == []


async def test_weekly_page_at_the_unix_epoch_is_empty_without_a_fetch(runtime, get_chart):
    assert (await get_chart("1w", before=0)).candles == []
    assert runtime.task_queue.requests == []


async def test_small_price_is_written_in_fixed_notation(
    runtime, client, get_chart, exchange, stream_minutes, minute_time
):
    await track_symbols(runtime, [SYMBOL], price_precision=8)
    exchange.tick_size = Decimal("0.000000001")
    await stream_minutes(minute_time, close=Decimal("0.00000071"))
    await get_chart("1m")

    body = (await client.get(CHART_PATH, params={"interval": "1m"})).json()

    assert body["candles"][-1]["close"] == "0.00000071"
    assert body["overlays"][-1]["ema200"].startswith("0.00000071")
    assert len(body["overlays"][-1]["ema200"]) == len("0.") + 10


async def test_minutes_lost_in_an_outage_are_fetched_before_the_chart_is_served(
    get_chart, clock, stream_minutes, minute_time
):
    await stream_minutes(minute_time)
    await get_chart("1m")
    clock.advance(4 * MINUTE_MS)
    await stream_minutes(minute_time + 4 * MINUTE_MS)

    chart = await get_chart("1m", limit=6)

    assert list_open_times(chart) == [minute_time + n * MINUTE_MS for n in range(-1, 5)]


async def test_streamed_close_needs_no_fetch(
    get_chart, clock, exchange, stream_minutes, minute_time
):
    await get_chart("3m")
    exchange.candle_requests.clear()
    # The 3-minute candle closes two minutes after `minute_time`.
    clock.time_ms = minute_time + 2 * MINUTE_MS + SECOND_MS
    await stream_minutes(minute_time, closed_count=2)

    chart = await get_chart("3m")

    expected = exchange.build_candle(Interval.MINUTE_3, minute_time - MINUTE_MS)
    assert chart.candles[-2] == Candle.model_validate(expected)
    assert exchange.candle_requests == []


async def test_trading_halt_is_not_invented_and_not_fetched_again(
    get_chart, clock, exchange, minute_time
):
    exchange.absent_times = range(minute_time - 4 * MINUTE_MS, minute_time - MINUTE_MS)

    chart = await get_chart("1m", limit=2)
    await get_chart("1m", limit=3)

    assert list_open_times(chart) == [minute_time - 5 * MINUTE_MS, minute_time - MINUTE_MS]
    assert len(exchange.candle_requests) == 1


async def test_concurrent_clients_cause_one_fetch(get_chart, exchange):
    await asyncio.gather(*(get_chart("1m", limit=limit) for limit in [*range(1, 9), *[500] * 20]))

    ((_, _, priority),) = exchange.candle_requests
    assert priority is RequestPriority.ON_DEMAND


async def test_cached_response_follows_the_live_candle_within_a_second(
    get_chart, clock, stream_minutes, minute_time
):
    await stream_minutes(minute_time, close=Decimal(701))
    first_chart = await get_chart("1m")
    await stream_minutes(minute_time, close=Decimal(702))

    assert await get_chart("1m") == first_chart
    clock.advance(SECOND_MS)
    assert (await get_chart("1m")).candles[-1].close == 702


async def test_compressed_and_plain_responses_have_the_same_body(client, get_chart):
    await get_chart("1m")
    compressed, plain = [
        await client.get(CHART_PATH, params={"interval": "1m"}, headers={"Accept-Encoding": name})
        for name in ("gzip", "identity")
    ]

    assert compressed.headers["content-encoding"] == "gzip"
    assert "content-encoding" not in plain.headers
    assert compressed.content == plain.content


async def test_missing_history_is_pending_after_the_timeout(no_wait_service):
    with pytest.raises(HistoryPendingError) as raised:
        await no_wait_service.serialise_chart(SYMBOL, Interval.HOUR_1, None, 500)
    assert (raised.value.status, raised.value.code) == (503, "history_pending")


async def test_stored_candles_are_served_while_the_exchange_is_unreachable(
    get_chart, no_wait_service, clock, exchange
):
    stored_chart = await get_chart("1m")
    exchange.errors_by_symbol[SYMBOL] = TemporaryExchangeError("unreachable")
    clock.advance(HOUR_MS)

    body = await no_wait_service.serialise_chart(SYMBOL, Interval.MINUTE_1, None, 500)

    assert json.loads(body) == stored_chart.model_dump(mode="json")


async def test_live_candle_after_a_gap_is_never_served_without_the_gap(
    get_chart, no_wait_service, clock, stream_minutes, minute_time
):
    await get_chart("1m")
    clock.advance(3 * MINUTE_MS)
    await stream_minutes(minute_time + 3 * MINUTE_MS)

    with pytest.raises(HistoryPendingError):
        await no_wait_service.serialise_chart(SYMBOL, Interval.MINUTE_1, None, 500)


async def test_older_pages_leave_slots_for_the_latest_pages(runtime, minute_time):
    queries = [SeriesQuery(f"COIN{n}USDT", Interval.HOUR_1, 500, minute_time) for n in range(20)]

    for is_older_page in (True, False):
        for query in queries:
            request = on_demand.build_candle_request(query, is_older_page)
            await on_demand.submit_request(runtime, request)

    slot_kinds = [slot.rpartition(":")[2] for _, slot, *_ in runtime.task_queue.requests]
    assert slot_kinds == ["older"] * 4 + ["latest"] * 4


async def test_older_page_beyond_the_quota_is_refused(runtime, client, clock, minute_time):
    request = on_demand.build_candle_request(
        SeriesQuery(SYMBOL, Interval.HOUR_1, 500, minute_time), is_older_page=True
    )
    for _ in range(on_demand.MAX_OLDER_PAGES_PER_MINUTE):
        assert await on_demand.submit_request(runtime, request) == "enqueued"
        await on_demand.run_in_slot(runtime, request.slot, lambda: asyncio.sleep(0, True))

    response = await client.get(CHART_PATH, params={"interval": "1h", "before": 10**12})

    assert (response.status_code, response.json()["code"]) == (503, "history_pending")
    assert len(runtime.task_queue.requests) == on_demand.MAX_OLDER_PAGES_PER_MINUTE
    clock.advance(MINUTE_MS)
    assert await on_demand.submit_request(runtime, request) == "enqueued"


async def test_failed_fetch_is_retried_after_a_delay(runtime, clock):
    request = on_demand.build_deriv_stats_request(SYMBOL)
    await on_demand.submit_request(runtime, request)

    await on_demand.run_in_slot(runtime, request.slot, lambda: asyncio.sleep(0, False))

    assert await on_demand.submit_request(runtime, request) == "pending"
    clock.advance(2 * SECOND_MS)
    assert await on_demand.submit_request(runtime, request) == "enqueued"


async def test_slot_of_a_killed_worker_expires(runtime, clock):
    request = on_demand.build_deriv_stats_request(SYMBOL)
    await on_demand.submit_request(runtime, request)

    clock.advance(on_demand.SLOT_TTL_SECONDS * SECOND_MS)

    assert await on_demand.submit_request(runtime, request) == "enqueued"


@pytest.mark.parametrize("resource", ["chart", "stats"])
async def test_unknown_symbol_is_not_found(runtime, client, resource):
    response = await client.get(f"/v1/symbols/NOPEUSDT/{resource}", params={"interval": "1h"})

    assert (response.status_code, response.json()["code"]) == (404, "unknown_symbol")
    assert runtime.task_queue.requests == []


@pytest.mark.parametrize(
    "query", ["interval=2h", "interval=1h&limit=1001", "interval=1h&before=-1"]
)
async def test_invalid_parameter_is_refused(client, query):
    assert (await client.get(f"{CHART_PATH}?{query}")).status_code == 422
