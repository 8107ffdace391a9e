"""Parses the dates of feed entries. feedparser itself reads `KST` and a missing zone as UTC."""

import re
from datetime import MINYEAR, UTC, datetime, tzinfo
from functools import partial

from dateutil import parser as date_parser

from tidemark.core.clock import SECOND_MS

# The zone names of RFC 822, and Korea's.
_ZONE_OFFSET_HOURS = {
    "UT": 0,
    "EST": -5,
    "EDT": -4,
    "CST": -6,
    "CDT": -5,
    "MST": -7,
    "MDT": -6,
    "PST": -8,
    "PDT": -7,
    "KST": 9,
}
# dateutil reads `GMT+0900` as POSIX does, 9 hours west of UTC, and rejects a long comment after it.
_PREFIXED_OFFSET_PATTERN = re.compile(r"(?:GMT|UTC)([+-][\d:]+)(?: \(.*\))?")
# dateutil takes the fields that a text lacks from this date.
_DEFAULT_DATE = datetime(MINYEAR, 1, 1, tzinfo=UTC)


def parse_feed_time(text: str, default_zone: tzinfo) -> int | None:
    """Return None unless `text` is a date with a year, and with a known zone or none."""
    try:
        moment = date_parser.parse(
            _PREFIXED_OFFSET_PATTERN.sub(r"\1", text),
            default=_DEFAULT_DATE,
            tzinfos=partial(_resolve_zone, default_zone),
        )
        return None if moment.year == MINYEAR else int(moment.timestamp()) * SECOND_MS
    except (ValueError, OverflowError):
        return None


def _resolve_zone(
    default_zone: tzinfo, name: str | None, offset_seconds: int | None
) -> tzinfo | int:
    if offset_seconds is not None:
        return offset_seconds
    if name is None:
        return default_zone
    if name not in _ZONE_OFFSET_HOURS:
        raise ValueError(f"unknown time zone {name!r}")
    return _ZONE_OFFSET_HOURS[name] * 3_600
