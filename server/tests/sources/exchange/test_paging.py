import pytest

from tests.support.fakes import START_TIME_MS
from tidemark.core.clock import MINUTE_MS
from tidemark.core.intervals import Interval, get_open_time, shift_open_time
from tidemark.sources.exchange.paging import split_pages
from tidemark.sources.exchange.venue import Page


@pytest.mark.parametrize("interval", Interval)
def test_pages_cover_the_range_newest_first(interval):
    end_time = get_open_time(interval, START_TIME_MS)
    times = [shift_open_time(interval, end_time, -count) for count in (0, 10, 20, 25)]

    assert list(split_pages(interval, times[3], end_time, 10)) == [
        Page(times[1], times[0], 10),
        Page(times[2], times[1], 10),
        Page(times[3], times[2], 5),
    ]


def test_unaligned_range_selects_the_periods_that_open_inside_it():
    pages = split_pages(Interval.MINUTE_1, MINUTE_MS + 1, 3 * MINUTE_MS + 1, 10)

    assert list(pages) == [Page(2 * MINUTE_MS, 4 * MINUTE_MS, 2)]


def test_empty_range_has_no_pages():
    assert list(split_pages(Interval.MINUTE_1, MINUTE_MS, MINUTE_MS, 10)) == []
