from decimal import Decimal

import pytest

from tests.support.fakes import START_TIME_MS
from tidemark.calendar.measurement import measure_reactions
from tidemark.calendar.reactions import compute_reaction, find_next_measurement
from tidemark.core.clock import DAY_MS, HOUR_MS, MINUTE_MS
from tidemark.core.intervals import Interval
from tidemark.sources.exchange.types import Candle, ExchangeError, TemporaryExchangeError

RELEASE_AT = START_TIME_MS + 30 * MINUTE_MS
DAY_CLOSE = START_TIME_MS + 12 * HOUR_MS
PRICES = {RELEASE_AT - HOUR_MS: 80, RELEASE_AT: 100, RELEASE_AT + HOUR_MS: 99, DAY_CLOSE: 103}


def build_candles(prices_by_end_time, is_closed=True):
    return [
        Candle("BTCUSDT", Interval.MINUTE_1, end_time - MINUTE_MS, *[Decimal(price)] * 5, is_closed)
        for end_time, price in prices_by_end_time.items()
    ]


def list_measured_moves(record):
    return [record[name] is not None for name in ("btcPre60Pct", "btcPost60Pct", "btcDayClosePct")]


def test_moves_use_the_candles_that_end_at_each_boundary():
    assert compute_reaction(RELEASE_AT, build_candles(PRICES))[:3] == (25, -1, 3)


def test_path_is_relative_to_the_price_at_the_release():
    path = compute_reaction(RELEASE_AT, build_candles(PRICES)).path

    assert (path[0], path[1], path[60], path[120], len(path)) == (-20, None, 0, -1, 121)


def test_unfinished_candle_gives_null():
    candles = build_candles({RELEASE_AT: 100}) + build_candles({DAY_CLOSE: 103}, is_closed=False)

    assert compute_reaction(RELEASE_AT, candles).day_close_pct is None


def test_missing_candle_is_not_requested_indefinitely():
    reaction = compute_reaction(RELEASE_AT, [])

    assert find_next_measurement(RELEASE_AT, reaction, RELEASE_AT + DAY_MS) is None


async def test_moves_are_filled_in_as_each_window_finishes(calendar, runtime):
    await calendar.schedule_release("cpi", releaseAt=RELEASE_AT)

    measured_moves = []
    for time in (RELEASE_AT, RELEASE_AT + 58 * MINUTE_MS, RELEASE_AT + HOUR_MS, DAY_CLOSE):
        await calendar.refresh_at(time + MINUTE_MS)
        await measure_reactions(runtime)
        measured_moves.append(sum(list_measured_moves((await calendar.list_releases("cpi"))[0])))

    assert measured_moves == [1, 1, 2, 3]


async def test_candle_that_is_missing_later_does_not_erase_a_move(calendar, runtime, exchange):
    await calendar.schedule_release("cpi", releaseAt=RELEASE_AT)
    await calendar.refresh_at(RELEASE_AT + 2 * HOUR_MS)
    await measure_reactions(runtime)

    exchange.missing_open_times = {RELEASE_AT - MINUTE_MS}
    await calendar.refresh_at(DAY_CLOSE + MINUTE_MS)
    await measure_reactions(runtime)

    record = (await calendar.list_releases("cpi"))[0]
    assert list_measured_moves(record) == [True, True, False]
    assert len(record["btcPath"]) == 121


@pytest.mark.parametrize("error", [TemporaryExchangeError("outage"), ExchangeError("refusal")])
async def test_measurement_resumes_after_an_exchange_error(calendar, runtime, exchange, error):
    await calendar.refresh_after()
    exchange.error = error
    await measure_reactions(runtime)
    assert (await calendar.get_indicator("cpi"))["stars"] is None

    exchange.error = None
    runtime.clock.advance(10 * MINUTE_MS)
    await measure_reactions(runtime)

    assert (await calendar.get_indicator("cpi"))["stars"] == 5
