from decimal import Decimal

import pytest

from tidemark.core.trading import compute_change_pct
from tidemark.markets.schemas import OpenInterestPoint
from tidemark.whales.classification import (
    classify_futures_trade,
    find_open_interest,
)


@pytest.mark.parametrize(
    ("side", "after", "expected_label"),
    [
        ("buy", "1001", "newLong"),
        ("buy", "999", "shortClosed"),
        ("sell", "1001", "newShort"),
        ("sell", "999", "longClosed"),
        ("buy", "1000.999", "large"),
        ("sell", "999.001", "large"),
    ],
)
def test_change_of_exactly_the_threshold_sets_a_direction(side, after, expected_label):
    change_pct = compute_change_pct(Decimal(1_000), Decimal(after))

    assert classify_futures_trade(side, change_pct) == expected_label


@pytest.mark.parametrize(("before", "after"), [(None, 1), (1, None), (0, 1)])
def test_trade_without_a_measurable_change_is_large(before, after):
    assert classify_futures_trade("buy", compute_change_pct(before, after)) == "large"


@pytest.mark.parametrize(
    ("times", "expected_time"),
    [
        ([80_000, 105_000], 105_000),
        ([70_000], 70_000),
        ([130_000], 130_000),
        ([69_999, 130_001], None),
        ([], None),
    ],
)
def test_nearest_sample_within_30_seconds_is_used(times, expected_time):
    samples = [OpenInterestPoint(time=time, open_interest=time) for time in times]

    assert find_open_interest(samples, boundary_time=100_000) == expected_time
