from itertools import pairwise
from statistics import correlation

import pytest

from dev.upstream.exchange.candles import aggregate_candles
from dev.upstream.exchange.derivatives import Derivatives
from dev.upstream.exchange.instruments import load_instruments
from dev.upstream.exchange.price_history import PriceHistory
from tidemark.core.clock import DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS
from tidemark.core.intervals import Interval, get_open_time, shift_open_time

NOW = 1_799_156_841_500
INSTRUMENTS = {instrument.base: instrument for instrument in load_instruments(100)}


def create_history(base="BTC", seed=1):
    return PriceHistory(INSTRUMENTS[base], seed)


def list_latest_candles(history, interval, count, now=NOW):
    start = shift_open_time(interval, get_open_time(interval, now), 1 - count)
    return history.list_candles(interval, start, now, now)


def assert_continuous(candles):
    assert all(previous.close == candle.open for previous, candle in pairwise(candles))
    assert all(0 < c.low <= min(c.open, c.close) <= max(c.open, c.close) <= c.high for c in candles)


def assert_aggregates(history, higher, lower, now=NOW):
    for candle in list_latest_candles(history, higher, 3, now):
        end = shift_open_time(higher, candle.open_time, 1) - 1
        parts = history.list_candles(lower, candle.open_time, end, now)
        assert aggregate_candles(candle.open_time, parts) == candle


@pytest.mark.parametrize("interval", Interval, ids=lambda interval: interval.name)
@pytest.mark.parametrize("base", ["BTC", "ZIL"])
def test_each_candle_opens_at_the_previous_close(base, interval):
    candles = list_latest_candles(create_history(base), interval, 60)
    assert len(candles) == 60
    assert_continuous(candles)


@pytest.mark.parametrize("interval", list(Interval)[1:], ids=lambda interval: interval.name)
def test_interval_equals_the_aggregate_of_a_lower_one(interval):
    is_above_day = interval in (Interval.WEEK_1, Interval.MONTH_1)
    lower = Interval.HOUR_1 if is_above_day else Interval.MINUTE_1
    assert_aggregates(create_history("SOL"), interval, lower)


def test_closed_candle_does_not_depend_on_the_request_time():
    start, end = NOW - DAY_MS, NOW - HOUR_MS
    earlier = create_history().list_candles(Interval.MINUTE_5, start, end, NOW)
    later = create_history().list_candles(Interval.MINUTE_5, start, end, NOW + 400 * DAY_MS)
    assert earlier == later


def test_seed_changes_the_prices():
    assert create_history(seed=1).get_price(NOW) != create_history(seed=2).get_price(NOW)


def test_live_candle_only_grows():
    history = create_history()
    open_time = get_open_time(Interval.MINUTE_1, NOW)
    states = [
        history.get_candle(Interval.MINUTE_1, open_time, open_time + second * SECOND_MS)
        for second in range(62)
    ]
    for earlier, later in pairwise(states):
        assert later.open == earlier.open
        assert later.low <= earlier.low <= earlier.high <= later.high
        assert later.volume >= earlier.volume


def test_rolling_day_equals_the_aggregate_of_its_minutes():
    history = create_history()
    minutes = list_latest_candles(history, Interval.MINUTE_1, 1_441)
    assert history.get_rolling_day(NOW) == aggregate_candles(minutes[0].open_time, minutes)


def test_btc_minutes_reach_back_four_years():
    start = get_open_time(Interval.DAY_1, NOW - 4 * 365 * DAY_MS)
    assert len(create_history().list_candles(Interval.MINUTE_1, start, start + HOUR_MS, NOW)) == 61


def test_recent_listing_has_few_monthly_candles():
    assert len(list_latest_candles(create_history("MON"), Interval.MONTH_1, 1_000)) == 5


def test_returns_correlate_with_btc():
    returns = [
        [c.close / c.open for c in list_latest_candles(create_history(base), Interval.HOUR_1, 500)]
        for base in ("BTC", "ETH")
    ]
    assert 0.5 < correlation(*returns) < 0.99


def test_price_move_scales_later_prices_only():
    moved, unmoved = create_history(), create_history()
    moved.add_move(NOW, 300, -0.08)
    later = NOW + 6 * MINUTE_MS
    assert moved.get_rolling_day(NOW) == unmoved.get_rolling_day(NOW)
    assert moved.get_price(later) == round(0.92 * unmoved.get_price(later))


def test_candles_stay_consistent_across_a_price_move():
    history = create_history()
    history.add_move(NOW, 300, -0.08)
    later = NOW + 2 * HOUR_MS
    assert_continuous(list_latest_candles(history, Interval.MINUTE_1, 200, later))
    assert_aggregates(history, Interval.HOUR_4, Interval.MINUTE_1, later)


def test_open_interest_rises_falls_and_stays_flat_over_ten_minutes():
    derivatives = Derivatives(INSTRUMENTS["BTC"], seed=1)
    values = [derivatives.get_open_interest(NOW + index * 10 * MINUTE_MS) for index in range(50)]
    changes = [later / earlier - 1 for earlier, later in pairwise(values)]
    assert max(changes) > 0.001
    assert min(changes) < -0.001
    assert min(map(abs, changes)) < 0.001


def test_synthetic_instruments_fill_up_the_symbol_count():
    instruments = load_instruments(500)
    assert len({i.symbol for i in instruments if i.contract_type == "PERPETUAL"}) == 500
