"""Rules that turn headlines into new release records and result events."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import date
from decimal import Decimal
from typing import NamedTuple
from zoneinfo import ZoneInfo

from tidemark.calendar.catalog import HISTORY_RELEASE_COUNT
from tidemark.calendar.headlines import Headline
from tidemark.calendar.schedule import ScheduledRelease, convert_to_epoch_ms, get_local_date
from tidemark.core.clock import HOUR_MS
from tidemark.events.schemas import IndicatorResultEvent
from tidemark.sources.documents.calendar_config import IndicatorSources

# Long enough for a rate decision that only the next day's series reveals.
MAX_RESULT_DELAY_MS = 36 * HOUR_MS


class Publication(NamedTuple):
    released_at: int
    period: date | None
    value: Decimal | None
    """None for a scheduled release that yielded no figure, which is then no longer pending."""


def list_publications(
    headlines: Iterable[Headline],
    releases: Iterable[ScheduledRelease],
    indicator: IndicatorSources,
    timezone: ZoneInfo,
    now_ms: int,
) -> list[Publication]:
    """Give each headline its scheduled time, or else the usual time; keep the last 12 values."""
    times_by_date: defaultdict[date, list[int]] = defaultdict(list)
    for release in releases:
        times_by_date[get_local_date(release.release_at, timezone)].append(release.release_at)

    publications = []
    for release_date, period, value in headlines:
        is_unscheduled_revision = value is None and release_date not in times_by_date
        if is_unscheduled_revision or release_date in indicator.excluded_dates:
            continue
        usual_time = convert_to_epoch_ms(release_date, indicator.release_time, timezone)
        times = times_by_date.get(release_date, [usual_time])
        if past_times := [time for time in times if time <= now_ms]:
            publications.append(Publication(max(past_times), period, value))

    value_times = sorted(item.released_at for item in publications if item.value is not None)
    start_time = min(value_times[-HISTORY_RELEASE_COUNT:], default=0)
    return [item for item in publications if item.released_at >= start_time]


def select_new_publications(
    publications: Iterable[Publication], stored: Sequence[Publication], timezone: ZoneInfo
) -> list[Publication]:
    """Drop what is already stored, also if the schedule has since corrected its time of day."""

    def build_key(publication: Publication) -> tuple[date, date | None, bool]:
        release_date = get_local_date(publication.released_at, timezone)
        return release_date, publication.period, publication.value is None

    stored_keys = {build_key(publication) for publication in stored}
    return [item for item in publications if build_key(item) not in stored_keys]


def build_result_events(
    code: str, publications: Iterable[Publication], now_ms: int
) -> list[IndicatorResultEvent]:
    return [
        IndicatorResultEvent(
            type="indicatorResult",
            key=f"indicatorResult:{code}:{released_at}",
            time=now_ms,
            indicator_code=code,
            release_at=released_at,
            value=value,
        )
        for released_at, _, value in publications
        if value is not None and now_ms - released_at <= MAX_RESULT_DELAY_MS
    ]
