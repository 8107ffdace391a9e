from decimal import Decimal

from hypothesis import given
from hypothesis import strategies as st

from tests.charts.fakes import build_candles
from tidemark.charts.levels import SwingPoint, cluster_swing_points, find_levels, find_swing_points
from tidemark.charts.technicals import compute_atr
from tidemark.core.clock import MINUTE_MS

close_series = st.lists(st.integers(100, 130), min_size=120, max_size=200)


def build_peaks(peak_closes):
    return [close for peak in peak_closes for close in [100] * 6 + [peak] + [100] * 6]


def cluster_prices(prices, max_width):
    points = [SwingPoint(Decimal(price), index) for index, price in enumerate(prices)]
    clusters = cluster_swing_points(points, Decimal(max_width))
    return [[point.price for point in cluster] for cluster in clusters]


def test_first_of_two_equal_highs_is_the_swing_high():
    candles = build_candles([100] * 5 + [110, 110] + [100] * 5, spread=0)
    assert find_swing_points(candles) == [SwingPoint(110, 5 * MINUTE_MS)]


def test_swing_low_needs_five_later_candles():
    assert find_swing_points(build_candles([100] * 5 + [90] + [100] * 4)) == []
    assert find_swing_points(build_candles([100] * 5 + [90] + [100] * 5)) == [(89, 5 * MINUTE_MS)]


def test_range_with_the_most_points_is_extracted_first():
    assert cluster_prices([1, 2, 3, 10, 11, 12, 12], 2) == [[10, 11, 12, 12], [1, 2, 3]]


def test_narrowest_range_wins_a_tie():
    assert cluster_prices([0, 3, 4, 5], 4) == [[3, 4, 5]]


def test_lowest_range_wins_a_tie_of_equal_widths():
    assert cluster_prices([1, 2, 3, 4], 2) == [[1, 2, 3]]


def test_level_has_the_lower_median_its_range_and_its_touch_times():
    (level,) = find_levels(build_candles(build_peaks(["110.3", "110", "110.2", "110.1"])))

    assert (level.price_low, level.price, level.price_high) == tuple(
        map(Decimal, ["111", "111.1", "111.3"])
    )
    assert level.touch_times == [index * MINUTE_MS for index in (6, 19, 32, 45)]
    assert (level.touches, level.last_touch_at) == (4, 45 * MINUTE_MS)


def test_two_touches_are_no_level():
    assert find_levels(build_candles(build_peaks([110, 110]))) == []


def test_touches_before_the_last_500_candles_are_ignored():
    assert find_levels(build_candles(build_peaks([110, 110, 110]) + [100] * 480)) == []


def test_flat_series_has_no_level():
    assert find_levels(build_candles([100] * 600, spread=0)) == []


@given(close_series)
def test_level_has_three_touches_within_the_atr_tolerance(closes):
    # The peaks guarantee a level, whatever the generated closes are.
    candles = build_candles(closes + build_peaks([140] * 3))
    levels = find_levels(candles)

    assert levels
    for level in levels:
        assert level.touches == len(level.touch_times) >= 3
        assert level.price_low <= level.price <= level.price_high
        assert level.price_high - level.price_low <= Decimal("0.3") * compute_atr(candles)
        for candle in (candles[time // MINUTE_MS] for time in level.touch_times):
            extremes = (candle.high, candle.low)
            assert any(level.price_low <= price <= level.price_high for price in extremes)


@given(close_series, st.integers(11, 119))
def test_later_candles_never_change_a_confirmed_swing_point(closes, earlier_count):
    candles = build_candles(closes)
    confirmed_until = candles[earlier_count - 5].open_time

    points = [point for point in find_swing_points(candles) if point.open_time < confirmed_until]

    assert points == find_swing_points(candles[:earlier_count])
