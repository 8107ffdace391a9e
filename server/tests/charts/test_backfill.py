from decimal import Decimal

import pytest

from tests.charts.fakes import SYMBOL, track_symbols
from tidemark.charts.history import fill_span
from tidemark.charts.repository import save_candles
from tidemark.charts.spans import build_trailing_span
from tidemark.charts.tasks import RETAINED_CANDLE_COUNT, backfill_candles, delete_old_candles
from tidemark.core.clock import DAY_MS, HOUR_MS, MINUTE_MS
from tidemark.core.intervals import Interval, get_open_time
from tidemark.markets.repository import list_instruments
from tidemark.sources.exchange.types import ExchangeError, RequestPriority, TemporaryExchangeError

SYMBOLS = [SYMBOL, *(f"COIN{number}USDT" for number in range(7))]
LAST_SYMBOL = SYMBOLS[-1]


@pytest.fixture(autouse=True)
async def recent_listings(runtime, minute_time):
    await track_symbols(runtime, SYMBOLS, listed_at=minute_time - DAY_MS - HOUR_MS)


async def read_sparklines(runtime):
    async with runtime.sessions() as session:
        return {row.symbol: row.sparkline for row in await list_instruments(session)}


async def test_sparklines_come_first_and_hold_the_last_days_closes(runtime, exchange, minute_time):
    await backfill_candles(runtime)

    span = build_trailing_span(Interval.MINUTE_30, 48, minute_time)
    closes = [exchange.build_candle(span.interval, t).close for t in span.iterate_open_times()]
    assert await read_sparklines(runtime) == dict.fromkeys(SYMBOLS, closes)
    assert {request[1] for request in exchange.candle_requests[: len(SYMBOLS)]} == {span}


async def test_top_symbols_charts_need_no_fetch_afterwards(runtime, client):
    await backfill_candles(runtime)

    for interval in Interval:
        response = await client.get(f"/v1/symbols/{SYMBOL}/chart", params={"interval": interval})
        assert response.json()["candles"]
    assert runtime.task_queue.requests == []


async def test_second_run_sends_no_request(runtime, exchange):
    await backfill_candles(runtime)
    exchange.candle_requests.clear()

    await backfill_candles(runtime)

    assert exchange.candle_requests == []


async def test_gap_of_an_outage_is_filled_in_every_interval(
    runtime, exchange, recorder, clock, minute_time, read_stored_candles
):
    start_time = get_open_time(Interval.MINUTE_15, minute_time) - 15 * MINUTE_MS
    for index in [*range(6), *range(9, 22)]:
        recorder.on_candle(
            exchange.build_minute(start_time + index * MINUTE_MS, symbol=LAST_SYMBOL)
        )
    await recorder.flush()

    await backfill_candles(runtime)

    for interval, count in [
        (Interval.MINUTE_1, 22),
        (Interval.MINUTE_3, 7),
        (Interval.MINUTE_5, 4),
    ]:
        open_times = build_trailing_span(interval, count, minute_time).iterate_open_times()
        assert await read_stored_candles(interval, LAST_SYMBOL) == [
            exchange.build_candle(interval, open_time, LAST_SYMBOL) for open_time in open_times
        ]


async def test_aggregated_candle_is_replaced_with_the_exchanges_own(
    runtime, exchange, recorder, minute_time, read_stored_candles
):
    open_time = build_trailing_span(Interval.MINUTE_5, 1, minute_time).start_time
    for time in range(open_time, open_time + 5 * MINUTE_MS, MINUTE_MS):
        recorder.on_candle(exchange.build_minute(time, symbol=LAST_SYMBOL, high=Decimal(999)))
    await recorder.flush()

    await backfill_candles(runtime)

    assert await read_stored_candles(Interval.MINUTE_5, LAST_SYMBOL) == [
        exchange.build_candle(Interval.MINUTE_5, open_time, LAST_SYMBOL)
    ]


async def test_unpublished_candle_is_requested_again(runtime, exchange, minute_time):
    span = build_trailing_span(Interval.MINUTE_1, 10, minute_time)
    exchange.absent_times = range(minute_time - MINUTE_MS, minute_time)

    assert not await fill_span(runtime, exchange, SYMBOL, span, RequestPriority.NORMAL)
    exchange.absent_times = range(0)
    assert await fill_span(runtime, exchange, SYMBOL, span, RequestPriority.NORMAL)

    assert exchange.candle_requests[-1][1] == build_trailing_span(Interval.MINUTE_1, 1, minute_time)


async def test_failing_symbol_delays_no_other(runtime, exchange):
    exchange.errors_by_symbol[SYMBOL] = ExchangeError("refused")

    await backfill_candles(runtime)

    sparklines = await read_sparklines(runtime)
    assert [symbol for symbol in SYMBOLS if not sparklines[symbol]] == [SYMBOL]


async def test_exchange_outage_ends_a_step_after_one_batch(runtime, exchange):
    exchange.errors_by_symbol = dict.fromkeys(SYMBOLS, TemporaryExchangeError("unreachable"))

    await backfill_candles(runtime)

    assert LAST_SYMBOL not in {symbol for symbol, *_ in exchange.candle_requests}


async def test_retention_deletes_old_candles_and_untracked_symbols(
    runtime, exchange, minute_time, read_stored_candles
):
    retained_from = minute_time - RETAINED_CANDLE_COUNT * MINUTE_MS
    retained_minute = exchange.build_minute(retained_from)
    minutes = [
        exchange.build_minute(retained_from - MINUTE_MS),
        retained_minute,
        exchange.build_minute(retained_from, symbol="DELISTEDUSDT"),
    ]
    async with runtime.sessions.begin() as session:
        await save_candles(session, Interval.MINUTE_1, minutes, is_aggregated=False)

    await delete_old_candles(runtime)

    assert await read_stored_candles(Interval.MINUTE_1) == [retained_minute]
    assert await read_stored_candles(Interval.MINUTE_1, "DELISTEDUSDT") == []
