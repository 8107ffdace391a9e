"""Time ranges of one interval's candles, and the gaps in them."""

from collections.abc import Collection, Iterator, Sequence
from itertools import groupby
from typing import NamedTuple

from tidemark.core.clock import DAY_MS, SECOND_MS
from tidemark.core.intervals import Interval, get_open_time, shift_open_time

# The time that the stream and the recorder have to store a minute after it closes.
STORAGE_DELAY_MS = 5 * SECOND_MS
# The week of the Unix epoch opens at a negative time, which exchanges refuse.
_EARLIEST_TIME_MS = 7 * DAY_MS

PART_INTERVALS = {
    Interval.MINUTE_3: Interval.MINUTE_1,
    Interval.MINUTE_5: Interval.MINUTE_1,
    Interval.MINUTE_15: Interval.MINUTE_1,
    Interval.MINUTE_30: Interval.MINUTE_1,
    Interval.HOUR_1: Interval.MINUTE_1,
    Interval.HOUR_4: Interval.HOUR_1,
    Interval.DAY_1: Interval.HOUR_1,
    Interval.WEEK_1: Interval.DAY_1,
    Interval.MONTH_1: Interval.DAY_1,
}
"""The interval from which each interval is aggregated. A part precedes its whole."""


class Span(NamedTuple):
    """The periods with `start_time <= open time < end_time`. Both times are period boundaries."""

    interval: Interval
    start_time: int
    end_time: int

    def iterate_open_times(self) -> Iterator[int]:
        open_time = self.start_time
        while open_time < self.end_time:
            yield open_time
            open_time = shift_open_time(self.interval, open_time, 1)

    def count_periods(self) -> int:
        return sum(1 for _ in self.iterate_open_times())

    def clip_start(self, time: int | None) -> "Span":
        """Drop the periods that end at or before `time`, and those with a negative open time."""
        first_open_time = get_open_time(self.interval, max(time or 0, _EARLIEST_TIME_MS))
        return self._replace(start_time=max(self.start_time, first_open_time))


def get_stored_until(now_ms: int) -> int:
    """Return the minute boundary before which every candle is expected to be stored."""
    return get_open_time(Interval.MINUTE_1, now_ms - STORAGE_DELAY_MS)


def build_trailing_span(interval: Interval, period_count: int, time: int) -> Span:
    """Return the last `period_count` periods that are closed at `time`."""
    end_time = get_open_time(interval, time)
    return Span(interval, shift_open_time(interval, end_time, -period_count), end_time)


def split_unfinished_period(interval: Interval, time: int) -> list[Span]:
    """Cover the period that contains `time`, up to `time`, with closed days, hours and minutes."""
    spans = []
    while part_interval := PART_INTERVALS.get(interval):
        start_time, end_time = get_open_time(interval, time), get_open_time(part_interval, time)
        if start_time < end_time:
            spans.append(Span(part_interval, start_time, end_time))
        interval = part_interval
    return spans


def find_gaps(
    span: Span, open_times: Collection[int], empty_spans: Sequence[Span] = ()
) -> list[Span]:
    """Return the runs of periods in `span` that are in neither `open_times` nor `empty_spans`."""
    known_times = set(open_times)

    def is_known(time: int) -> bool:
        return time in known_times or any(
            empty.start_time <= time < empty.end_time for empty in empty_spans
        )

    runs = [list(run) for known, run in groupby(span.iterate_open_times(), is_known) if not known]
    return [Span(span.interval, run[0], shift_open_time(span.interval, run[-1], 1)) for run in runs]
