"""The HTTP API with which tests steer the calendar: POST `/control/calendar/<action>`.

Bodies are JSON. An action on an indicator applies to its first release whose value is not out, and
to the indicators of the same report (`cpi` includes `coreCpi`). It returns `{releaseAt,
indicatorCodes}`. An invalid body gets status 400 and `{"error": message}`.

    schedule    {indicatorCode, releaseAt | inMinutes, isWithheld?} moves the release, earlier or
                later. Its value appears at that time unless it is withheld. A schedule that has
                only dates (retailSales, industrialProduction, initialClaims, fomc) takes the date
                and keeps the usual time of day.
    cancel      {indicatorCode} removes the release from the schedule.
    withhold    {indicatorCode} keeps the value back after the release time.
    publish     {indicatorCode} ends the withholding.
    failures    {sources: [labor|accounts|dates|meetings|statements|series]} answers those with 403.
    reset       Ends failures and withholding, and undoes the changes to future releases.
"""

from collections.abc import Callable
from dataclasses import replace
from typing import Literal, Self

from aiohttp import web
from pydantic import Field, model_validator

from dev.upstream.calendar.reports import REPORTS_BY_CODE, ScheduleName
from dev.upstream.calendar.simulator import TIMEZONE, CalendarSimulator, Release
from dev.upstream.control import ControlModel, create_control_route
from tidemark.calendar.schedule import convert_to_epoch_ms, get_local_date
from tidemark.calendar.schemas import IndicatorCode
from tidemark.core.clock import MINUTE_MS, SECOND_MS
from tidemark.core.schemas import EpochMs


class IndicatorRequest(ControlModel):
    indicator_code: IndicatorCode


class ScheduleRequest(IndicatorRequest):
    release_at: EpochMs | None = None
    in_minutes: float | None = Field(default=None, ge=-1e6, le=1e6)
    is_withheld: bool = False

    @model_validator(mode="after")
    def _validate_one_time(self) -> Self:
        if (self.release_at is None) == (self.in_minutes is None):
            raise ValueError("set exactly one of releaseAt and inMinutes")
        return self


class FailureRequest(ControlModel):
    sources: set[Literal[ScheduleName, "statements", "series"]]


class _Controller:
    def __init__(self, simulator: CalendarSimulator) -> None:
        self._simulator = simulator

    async def schedule_release(self, body: ScheduleRequest) -> object:
        report = REPORTS_BY_CODE[body.indicator_code]
        delay_ms = round((body.in_minutes or 0) * MINUTE_MS)
        time = body.release_at or self._simulator.clock.get_time_ms() + delay_ms
        time -= time % SECOND_MS
        if report.schedule in ("dates", "meetings"):
            time = convert_to_epoch_ms(
                get_local_date(time, TIMEZONE), report.release_time, TIMEZONE
            )
        return self._update(
            body, lambda item: replace(item, time=time, is_withheld=body.is_withheld)
        )

    async def cancel_release(self, body: IndicatorRequest) -> object:
        return self._update(body, lambda release: replace(release, is_cancelled=True))

    async def withhold_value(self, body: IndicatorRequest) -> object:
        return self._update(body, lambda release: replace(release, is_withheld=True))

    async def publish_value(self, body: IndicatorRequest) -> object:
        return self._update(body, lambda release: replace(release, is_withheld=False))

    async def set_failures(self, body: FailureRequest) -> None:
        self._simulator.failing_sources = set(body.sources)

    async def reset_state(self, _: ControlModel) -> None:
        self._simulator.reset_state()

    def _update(self, body: IndicatorRequest, change: Callable[[Release], Release]) -> object:
        report = REPORTS_BY_CODE[body.indicator_code]
        release = change(self._simulator.get_next_release(report))
        self._simulator.set_release(report, release)
        codes = [series.code for series in report.series]
        return {"releaseAt": release.time, "indicatorCodes": codes}


def create_control_routes(simulator: CalendarSimulator) -> list[web.RouteDef]:
    controller = _Controller(simulator)
    return [
        create_control_route("calendar/schedule", ScheduleRequest, controller.schedule_release),
        create_control_route("calendar/cancel", IndicatorRequest, controller.cancel_release),
        create_control_route("calendar/withhold", IndicatorRequest, controller.withhold_value),
        create_control_route("calendar/publish", IndicatorRequest, controller.publish_value),
        create_control_route("calendar/failures", FailureRequest, controller.set_failures),
        create_control_route("calendar/reset", ControlModel, controller.reset_state),
    ]
