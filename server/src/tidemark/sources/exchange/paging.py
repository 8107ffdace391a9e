"""Division of a time range into requests."""

from bisect import bisect_left
from collections.abc import Iterator

from tidemark.core.intervals import Interval, get_open_time, shift_open_time
from tidemark.sources.exchange.venue import Page


def split_pages(
    interval: Interval, start_time: int, end_time: int, page_size: int
) -> Iterator[Page]:
    """Yield, newest first, pages of the periods with `start_time <= open time < end_time`."""
    first_open_time = _round_up(interval, max(0, start_time))
    page_end = _round_up(interval, end_time)
    while page_end > first_open_time:
        row_count = _count_periods(interval, first_open_time, page_end, page_size)
        page_start = shift_open_time(interval, page_end, -row_count)
        yield Page(page_start, page_end, row_count)
        page_end = page_start


def _round_up(interval: Interval, time: int) -> int:
    return shift_open_time(interval, get_open_time(interval, time - 1), 1)


def _count_periods(interval: Interval, start_time: int, end_time: int, max_count: int) -> int:
    # A search rather than a division, because months differ in length.
    return bisect_left(
        range(max_count), end_time, key=lambda count: shift_open_time(interval, start_time, count)
    )
