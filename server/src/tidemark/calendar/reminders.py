"""The rule that selects the reminders that are due."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from typing import get_args

from tidemark.calendar.schedule import ScheduledRelease
from tidemark.calendar.schemas import IndicatorCode
from tidemark.core.clock import MINUTE_MS
from tidemark.events.log import MAX_EVENT_AGE_MS
from tidemark.events.schemas import IndicatorReminderEvent, LeadMinutes

_LEADS_MINUTES: tuple[LeadMinutes, ...] = get_args(LeadMinutes)


def list_due_reminders(
    schedules: Mapping[IndicatorCode, Iterable[ScheduledRelease]], now_ms: int
) -> list[IndicatorReminderEvent]:
    """Return one event per release time and lead. The event log drops repeats by their key.

    A lead that had already passed when the release was listed is skipped.
    """
    codes_by_reminder: defaultdict[tuple[int, LeadMinutes], list[str]] = defaultdict(list)
    for code, releases in schedules.items():
        for release_at, listed_at in releases:
            start_time = max(listed_at, now_ms - MAX_EVENT_AGE_MS)
            for lead_minutes in _LEADS_MINUTES:
                if start_time <= release_at - lead_minutes * MINUTE_MS <= now_ms:
                    codes_by_reminder[release_at, lead_minutes].append(code)
    return [
        IndicatorReminderEvent(
            type="indicatorReminder",
            key=f"indicatorReminder:{release_at}:{lead_minutes}",
            time=release_at - lead_minutes * MINUTE_MS,
            indicator_codes=codes,
            release_at=release_at,
            lead_minutes=lead_minutes,
        )
        for (release_at, lead_minutes), codes in sorted(codes_by_reminder.items())
    ]
