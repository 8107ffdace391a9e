from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st
from msgspec.structs import replace

from tests.support.market_data import build_fill
from tests.support.whales import merge_fills
from tidemark.whales.records import build_whale_trade


def list_notionals(*fills):
    return [report.notional for report in merge_fills(fills)]


@pytest.mark.parametrize(
    ("symbol", "threshold"), [("BTCUSDT", 1_000_000), ("ETHUSDT", 1_000_000), ("SOLUSDT", 250_000)]
)
def test_trade_counts_from_exactly_its_threshold(symbol, threshold):
    assert list_notionals(build_fill(threshold, symbol=symbol)) == [threshold]
    assert list_notionals(build_fill(threshold - Decimal("0.01"), symbol=symbol)) == []


def test_trade_is_reported_on_crossing_the_threshold_and_when_it_grows():
    fills = [build_fill(600_000, trade_id) for trade_id in range(3)]

    assert list_notionals(*fills) == [1_200_000, 1_800_000]


@pytest.mark.parametrize(
    "difference", [{"time": 2}, {"side": "sell"}, {"market": "spot"}, {"symbol": "ETHUSDT"}]
)
def test_fills_with_different_keys_are_not_merged(difference):
    first_fill = build_fill(600_000, time=1)

    assert list_notionals(first_fill, replace(first_fill, trade_id=2, **difference)) == []


@pytest.mark.parametrize(
    "difference", [{"time": 1}, {"time": 9, "side": "sell"}, {"time": 9, "symbol": "ETHUSDT"}]
)
def test_interleaved_fill_does_not_end_the_trade(difference):
    fills = [build_fill(600_000, 1, 5), build_fill(1, 2, **difference), build_fill(600_000, 3, 5)]

    assert list_notionals(*fills) == [1_200_000]


@pytest.mark.parametrize("trade_id", [7, "6f1c-uuid"])
def test_repeated_trade_id_is_dropped(trade_id):
    assert list_notionals(build_fill(600_000, trade_id), build_fill(600_000, trade_id)) == []


def test_trade_that_arrives_after_a_later_one_is_still_found():
    fills = [build_fill(1, 1, time=9), build_fill(600_000, 2, 5), build_fill(600_000, 3, 5)]

    assert list_notionals(*fills) == [1_200_000]


def test_price_is_the_average_by_quantity_at_the_tick_precision():
    second_fill = replace(build_fill(1_000_000, 2), price=Decimal(101))

    trade = build_whale_trade(merge_fills([build_fill(500_000), second_fill])[-1], 2)

    assert (trade.price, trade.quantity, trade.fill_count) == (Decimal("100.67"), 15_000, 2)


@given(st.lists(st.tuples(st.integers(0, 2), st.integers(1, 9)), min_size=1), st.data())
def test_repeated_fills_never_change_the_largest_report_of_a_trade(orders, data):
    fills = [
        build_fill(size * 100_000, trade_id, time)
        for trade_id, (time, size) in enumerate(sorted(orders))
    ]
    fills_with_repeats = []
    for index, fill in enumerate(fills):
        repeats = data.draw(st.lists(st.sampled_from(fills[: index + 1]), max_size=4))
        fills_with_repeats += [fill, *repeats]

    def find_largest_reports(stream):
        return dict(sorted((report.time, report.notional) for report in merge_fills(stream)))

    assert find_largest_reports(fills_with_repeats) == find_largest_reports(fills)
