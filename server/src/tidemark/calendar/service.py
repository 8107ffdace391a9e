"""Builds the schedules, indicators and release records from the stored rows."""

from sqlalchemy.ext.asyncio import AsyncSession

from tidemark.calendar import repository
from tidemark.calendar.catalog import INDICATORS
from tidemark.calendar.headlines import format_period
from tidemark.calendar.impact import compute_impact_score, compute_stars, sort_by_impact
from tidemark.calendar.reactions import WINDOW_MINUTES
from tidemark.calendar.schedule import (
    ScheduledRelease,
    SourceSchedule,
    apply_fallback,
    apply_operator_dates,
    find_next_release,
    find_pending_release,
)
from tidemark.calendar.schemas import Indicator, IndicatorCode, PricePathPoint, ReleaseRecord
from tidemark.core.clock import DAY_MS
from tidemark.freshness.repository import get_success_times
from tidemark.sources.documents.calendar_config import CalendarSources, ScheduleReference

# Longer than the interval between two releases of any indicator.
_RECENT_DURATION_MS = 70 * DAY_MS


async def load_schedules(
    session: AsyncSession,
    sources: CalendarSources,
    now_ms: int,
    past_duration_ms: int = _RECENT_DURATION_MS,
) -> dict[IndicatorCode, list[ScheduledRelease]]:
    """Return the releases of each configured indicator, oldest first."""
    rows_by_schedule = await repository.get_scheduled_releases(session, now_ms - past_duration_ms)
    success_times = await get_success_times(session)

    def get_source_schedule(code: str, reference: ScheduleReference | None) -> SourceSchedule:
        if reference is None:
            return SourceSchedule()
        age_ms = now_ms - (success_times.get(reference.source_id) or 0)
        rows = rows_by_schedule.get((reference.source_id, code), [])
        return SourceSchedule(
            [
                ScheduledRelease(row.release_at, row.listed_at)
                for row in rows
                if not row.is_cancelled
            ],
            cancelled_times=[row.release_at for row in rows if row.is_cancelled],
            is_stale=age_ms > sources.build_descriptor(reference.provider).max_age_ms,
        )

    schedules = {}
    for code, indicator in sources.indicators.items():
        primary = get_source_schedule(code, indicator.schedule)
        fallback = get_source_schedule(code, indicator.fallback_schedule)
        releases = apply_fallback(primary, fallback, now_ms, sources.timezone)
        schedules[code] = apply_operator_dates(releases, indicator, sources.timezone)
    return schedules


async def list_indicators(
    session: AsyncSession, sources: CalendarSources, now_ms: int
) -> list[Indicator]:
    schedules = await load_schedules(session, sources, now_ms)
    publication_times = await repository.get_last_publication_times(session)
    summaries = await repository.get_release_summaries(session)
    scores = {
        code: compute_impact_score(summary.post_60_pct for summary in summaries.get(code, []))
        for code in schedules
    }
    indicators = []
    for code, releases in schedules.items():
        definition = INDICATORS[code]
        latest = next(iter(summaries.get(code, [])), None)
        indicators.append(
            Indicator(
                code=code,
                name=definition.english_name,
                unit=definition.unit,
                basis=definition.basis,
                next_release_at=find_next_release(releases, now_ms),
                pending_release_at=find_pending_release(
                    releases, publication_times.get(code), now_ms
                ),
                latest_value=latest.value if latest else None,
                latest_released_at=latest.released_at if latest else None,
                impact_score=scores[code],
                stars=compute_stars(scores[code], scores.values()),
            )
        )
    return sort_by_impact(indicators)


async def list_release_records(session: AsyncSession, code: IndicatorCode) -> list[ReleaseRecord]:
    return [
        ReleaseRecord(
            indicator_code=code,
            released_at=release.released_at,
            value=release.value,
            reference_period=format_period(INDICATORS[code].frequency, release.period),
            btc_pre_60_pct=reaction.pre_60_pct,
            btc_post_60_pct=reaction.post_60_pct,
            btc_day_close_pct=reaction.day_close_pct,
            btc_path=[
                PricePathPoint(offset_minutes=offset_minutes, change_pct=change_pct)
                for offset_minutes, change_pct in enumerate(reaction.path, -WINDOW_MINUTES)
                if change_pct is not None
            ],
        )
        for release, reaction in await repository.list_releases(session, code)
    ]
