"""Rules that combine schedule documents and the operator's dates into release times."""

import re
from collections.abc import Iterable, Sequence
from datetime import date, datetime, time
from typing import NamedTuple
from zoneinfo import ZoneInfo

from tidemark.core.clock import SECOND_MS
from tidemark.sources.documents.calendar_config import IndicatorSources
from tidemark.sources.documents.schedule_document import ScheduleEvent


class ScheduledRelease(NamedTuple):
    release_at: int
    listed_at: int = 0
    """When the release first appeared in its source with this time."""


class SourceSchedule(NamedTuple):
    """What one source last listed for one indicator, oldest first."""

    releases: Sequence[ScheduledRelease] = ()
    is_stale: bool = True
    cancelled_times: Sequence[int] = ()
    """The times that the source listed earlier and no longer lists."""


def convert_to_epoch_ms(start: datetime | date, release_time: time, timezone: ZoneInfo) -> int:
    moment = start if isinstance(start, datetime) else datetime.combine(start, release_time)
    return int(moment.replace(tzinfo=moment.tzinfo or timezone).timestamp()) * SECOND_MS


def get_local_date(time_ms: int, timezone: ZoneInfo) -> date:
    return datetime.fromtimestamp(time_ms // SECOND_MS, timezone).date()


def select_release_times(
    events: Iterable[ScheduleEvent],
    title: re.Pattern[str] | None,
    release_time: time,
    timezone: ZoneInfo,
) -> list[int]:
    return sorted(
        {
            convert_to_epoch_ms(event.start, release_time, timezone)
            for event in events
            if title is None or title.search(event.title)
        }
    )


def apply_fallback(
    primary: SourceSchedule, fallback: SourceSchedule, now_ms: int, timezone: ZoneInfo
) -> Sequence[ScheduledRelease]:
    """Use the fallback's dates while the primary is stale, and after the primary's last date.

    A date that the primary has cancelled stays cancelled.
    """
    by_date = {get_local_date(item.release_at, timezone): item for item in primary.releases}
    cancelled_dates = {get_local_date(time, timezone) for time in primary.cancelled_times}
    # The primary may know that a release is not at the usual time.
    fallback_by_date = {
        day: by_date.get(day, release)
        for release in fallback.releases
        if (day := get_local_date(release.release_at, timezone)) in by_date
        or day not in cancelled_dates
    }
    if not by_date or (primary.is_stale and not fallback.is_stale and fallback_by_date):
        return list(fallback_by_date.values())
    if primary.releases[-1].release_at > now_ms:
        return primary.releases
    last_date = max(by_date)
    later_releases = [release for day, release in fallback_by_date.items() if day > last_date]
    return [*primary.releases, *later_releases]


def apply_operator_dates(
    releases: Iterable[ScheduledRelease], indicator: IndicatorSources, timezone: ZoneInfo
) -> list[ScheduledRelease]:
    """An added date replaces a listed release of the same day. An exclusion overrides both."""
    added = {
        ScheduledRelease(convert_to_epoch_ms(start, indicator.release_time, timezone))
        for start in indicator.added_dates
    }
    added_dates = {get_local_date(release.release_at, timezone) for release in added}
    listed = [
        release
        for release in releases
        if get_local_date(release.release_at, timezone) not in added_dates
    ]
    return sorted(
        release
        for release in (*listed, *added)
        if get_local_date(release.release_at, timezone) not in indicator.excluded_dates
    )


def find_next_release(releases: Iterable[ScheduledRelease], now_ms: int) -> int | None:
    return min((item.release_at for item in releases if item.release_at > now_ms), default=None)


def find_pending_release(
    releases: Iterable[ScheduledRelease], last_published_at: int | None, now_ms: int
) -> int | None:
    """Return the time of the latest past release if nothing was published at or after it."""
    start_time = last_published_at or 0
    return max(
        (item.release_at for item in releases if start_time < item.release_at <= now_ms),
        default=None,
    )
