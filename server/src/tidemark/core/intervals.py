"""Candle intervals and their UTC boundaries."""

from datetime import UTC, datetime
from enum import StrEnum

from dateutil.relativedelta import relativedelta

from tidemark.core.clock import DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS


class Interval(StrEnum):
    """Use `name` in keys and columns: the values `1m` and `1M` differ only by case."""

    MINUTE_1 = "1m"
    MINUTE_3 = "3m"
    MINUTE_5 = "5m"
    MINUTE_15 = "15m"
    MINUTE_30 = "30m"
    HOUR_1 = "1h"
    HOUR_4 = "4h"
    DAY_1 = "1d"
    WEEK_1 = "1w"
    MONTH_1 = "1M"


_FIXED_DURATIONS_MS = {
    Interval.MINUTE_1: MINUTE_MS,
    Interval.MINUTE_3: 3 * MINUTE_MS,
    Interval.MINUTE_5: 5 * MINUTE_MS,
    Interval.MINUTE_15: 15 * MINUTE_MS,
    Interval.MINUTE_30: 30 * MINUTE_MS,
    Interval.HOUR_1: HOUR_MS,
    Interval.HOUR_4: 4 * HOUR_MS,
    Interval.DAY_1: DAY_MS,
    Interval.WEEK_1: 7 * DAY_MS,
}

# The Unix epoch is a Thursday, and weeks start on Monday.
_FIRST_MONDAY_MS = 4 * DAY_MS


def get_open_time(interval: Interval, time_ms: int) -> int:
    """Return the open time of the candle that contains `time_ms`."""
    if interval is Interval.MONTH_1:
        moment = datetime.fromtimestamp(time_ms // SECOND_MS, UTC)
        return int(datetime(moment.year, moment.month, 1, tzinfo=UTC).timestamp()) * SECOND_MS
    origin_ms = _FIRST_MONDAY_MS if interval is Interval.WEEK_1 else 0
    return time_ms - (time_ms - origin_ms) % _FIXED_DURATIONS_MS[interval]


def shift_open_time(interval: Interval, open_time: int, candle_count: int) -> int:
    """Return the open time `candle_count` candles after `open_time` (before it if negative)."""
    if interval is Interval.MONTH_1:
        moment = datetime.fromtimestamp(open_time // SECOND_MS, UTC)
        return int((moment + relativedelta(months=candle_count)).timestamp()) * SECOND_MS
    return open_time + candle_count * _FIXED_DURATIONS_MS[interval]
