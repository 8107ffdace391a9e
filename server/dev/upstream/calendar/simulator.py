"""The state of the simulated calendar: seeded releases, and the changes that tests make."""

import math
from dataclasses import dataclass, replace
from datetime import date, timedelta
from functools import cache
from itertools import count
from random import Random
from zoneinfo import ZoneInfo

from dev.upstream.calendar.reports import REPORTS, Report, Series
from tidemark.calendar.schedule import convert_to_epoch_ms, get_local_date
from tidemark.core.clock import DAY_MS, Clock

TIMEZONE = ZoneInfo("America/New_York")

_SCHEDULE_HORIZON_MS = 120 * DAY_MS
_REVISION_DEVIATION_SHARE = 0.3
_RATE_STEP = 0.25


@dataclass(frozen=True)
class Release:
    number: int
    time: int
    is_cancelled: bool = False
    is_withheld: bool = False

    @property
    def local_date(self) -> date:
        return get_local_date(self.time, TIMEZONE)


@cache
def _get_noise(*key: object) -> float:
    return Random(repr(key)).gauss(0, 1)


@cache
def _get_final_value(series: Series, period_index: int) -> float:
    if series.model == "rate":
        offset = series.deviation * math.sin(period_index / 5)
        return series.start + _RATE_STEP * round(offset / _RATE_STEP)
    if series.model == "level":
        return series.start + series.deviation * _get_noise(series.code, period_index)
    return series.start * math.prod(
        1 + (series.mean + series.deviation * _get_noise(series.code, index)) / 100
        for index in range(period_index)
    )


def get_value(series: Series, period_index: int, release_number: int) -> str:
    """Return the value of a period as one release estimates it."""
    value = _get_final_value(series, period_index)
    if series.model != "rate":
        deviation = series.deviation * (value / 100 if series.model == "growth" else 1)
        noise = _get_noise(series.code, period_index, release_number)
        value += _REVISION_DEVIATION_SHARE * deviation * noise
    return f"{round(value, series.decimal_places):.{max(series.decimal_places, 0)}f}"


@cache
def _get_seeded_release(report_index: int, number: int) -> Release:
    report = REPORTS[report_index]
    time = convert_to_epoch_ms(report.get_release_date(number), report.release_time, TIMEZONE)
    return Release(number, time)


class CalendarSimulator:
    def __init__(self, clock: Clock) -> None:
        self.clock = clock
        self.failing_sources: set[str] = set()
        self.request_times: list[int] = []
        self._overrides: dict[tuple[str, int], Release] = {}

    def list_releases(self, report: Report) -> list[Release]:
        """Return the releases that are not cancelled, up to the schedule's horizon."""
        end_time = self.clock.get_time_ms() + _SCHEDULE_HORIZON_MS
        report_index = REPORTS.index(report)
        releases = []
        for number in count():
            seeded = _get_seeded_release(report_index, number)
            override = self._overrides.get((report.id, number))
            if seeded.time > end_time and override is None:
                break
            releases.append(override or seeded)
        return [release for release in releases if not release.is_cancelled]

    def list_published(self, report: Report) -> list[Release]:
        return [release for release in self.list_releases(report) if self._is_published(release)]

    def get_next_release(self, report: Report) -> Release:
        """Return the first release whose values are not out."""
        return next(item for item in self.list_releases(report) if not self._is_published(item))

    def set_release(self, report: Report, release: Release) -> None:
        self._overrides[report.id, release.number] = release

    def reset_state(self) -> None:
        """Undo every change, except to releases that have passed: a server has stored those."""
        now_ms = self.clock.get_time_ms()
        self._overrides = {
            key: replace(release, is_withheld=False)
            for key, release in self._overrides.items()
            if release.time <= now_ms
        }
        self.failing_sources.clear()

    def list_observations(self, report: Report, series: Series) -> list[tuple[date, date, str]]:
        """Return (period, vintage date, value). Each release revises the previous period."""
        if series.model == "rate":
            return self._list_daily_rates(report, series)
        values = {}
        for release in self.list_published(report):
            period_index = report.get_period_index(release.number)
            for index in (period_index - 1, period_index):
                key = report.get_period(index), release.local_date
                values[key] = get_value(series, index, release.number)
        return sorted((*key, value) for key, value in values.items())

    def _list_daily_rates(self, report: Report, series: Series) -> list[tuple[date, date, str]]:
        """A decision applies from the next day."""
        today = get_local_date(self.clock.get_time_ms(), TIMEZONE)
        decisions = {release.local_date: release for release in self.list_releases(report)}
        rows = []
        day = min(decisions)
        while day < today:
            if decision := decisions.get(day):
                if decision.is_withheld:
                    break
                rate = get_value(series, decision.number, decision.number)
            day += timedelta(days=1)
            rows.append((day, day, rate))
        return rows

    def _is_published(self, release: Release) -> bool:
        return release.time <= self.clock.get_time_ms() and not release.is_withheld
