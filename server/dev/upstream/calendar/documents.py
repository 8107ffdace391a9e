"""Serves the simulated calendar in the wire formats of the real publishers."""

from datetime import UTC, date, datetime
from fractions import Fraction
from http import HTTPStatus

from aiohttp import web
from icalendar import Calendar, Event
from pydantic_core import to_json

from dev.upstream.calendar.reports import REPORTS, REPORTS_BY_CODE, SERIES_BY_CODE, Report
from dev.upstream.calendar.simulator import TIMEZONE, CalendarSimulator, Release, get_value
from tidemark.core.clock import DAY_MS, MINUTE_MS, SECOND_MS

REQUESTS_PER_MINUTE = 120

# Shorter than 12 releases, so that older release dates have to come from the vintages.
_SCHEDULE_HISTORY_MS = 70 * DAY_MS
_MEETING_HISTORY_MS = 730 * DAY_MS


def format_rate(rate: Fraction) -> str:
    """Write 4.25 as `4-1/4`, with a non-breaking hyphen."""
    whole, remainder = divmod(rate, 1)
    return f"{whole}&#8209;{remainder}" if remainder else str(whole)


class _Documents:
    def __init__(self, simulator: CalendarSimulator) -> None:
        self._simulator = simulator

    async def serve_icalendar(self, request: web.Request) -> web.Response:
        schedule_name = request.match_info["name"]
        self._raise_if_failing(schedule_name)
        timezone = TIMEZONE if schedule_name == "labor" else UTC
        calendar = Calendar(prodid="-//Tidemark//Demo calendar//EN", version="2.0")
        for report in (report for report in REPORTS if report.schedule == schedule_name):
            for release in self._list_listed(report):
                event = Event(uid=f"{report.id}-{release.number}", summary=report.title)
                event.start = datetime.fromtimestamp(release.time // SECOND_MS, timezone)
                calendar.add_component(event)
        return web.Response(body=calendar.to_ical(), content_type="text/calendar")

    async def serve_release_dates(self, request: web.Request) -> web.Response:
        self._raise_if_failing("dates")
        report_id = request.query.get("release_id")
        rows = [
            {"release_id": report.id, "date": release.local_date}
            for report in REPORTS
            if report.id == report_id
            for release in self._list_listed(report)
        ]
        return web.json_response(body=to_json({"count": len(rows), "release_dates": rows}))

    async def serve_meetings(self, _: web.Request) -> web.Response:
        self._raise_if_failing("meetings")
        events = [
            {"title": title, "month": f"{day:%Y-%m}", "days": str(day.day), "type": "FOMC"}
            for release in self._list_listed(REPORTS_BY_CODE["fomc"], _MEETING_HISTORY_MS)
            for day in [release.local_date]
            for title in ("FOMC Meeting", "FOMC Press Conference")
        ]
        return web.json_response(body="\ufeff".encode() + to_json({"events": [*events, {}]}))

    async def serve_statement(self, request: web.Request) -> web.Response:
        self._raise_if_failing("statements")
        for release in self._simulator.list_published(REPORTS_BY_CODE["fomc"]):
            if f"{release.local_date:%Y%m%d}" == request.match_info["date"]:
                rate = Fraction(get_value(SERIES_BY_CODE["fomc"], release.number, release.number))
                rate_range = f"{format_rate(rate - Fraction(1, 4))} to {format_rate(rate)}"
                return web.Response(
                    text=f"<html><body><p>The target range is set\nat {rate_range} percent.</p>",
                    content_type="text/html",
                )
        raise web.HTTPNotFound

    async def serve_observations(self, request: web.Request) -> web.Response:
        self._raise_if_failing("series")
        if not self._count_request():
            return web.Response(status=HTTPStatus.TOO_MANY_REQUESTS, headers={"Retry-After": "60"})
        try:
            series = SERIES_BY_CODE[request.query["series_id"]]
            start_date = date.fromisoformat(request.query["realtime_start"])
        except (KeyError, ValueError):
            raise web.HTTPBadRequest from None
        observations = self._simulator.list_observations(REPORTS_BY_CODE[series.code], series)
        rows = [
            {"realtime_start": vintage_date, "date": period, "value": value}
            for period, vintage_date, value in observations
            if period >= start_date
        ]
        return web.json_response(body=to_json({"count": len(rows), "observations": rows}))

    def _list_listed(self, report: Report, history_ms: int = _SCHEDULE_HISTORY_MS) -> list[Release]:
        start_time = self._simulator.clock.get_time_ms() - history_ms
        return [item for item in self._simulator.list_releases(report) if item.time >= start_time]

    def _raise_if_failing(self, source_name: str) -> None:
        if source_name in self._simulator.failing_sources:
            raise web.HTTPForbidden

    def _count_request(self) -> bool:
        """Return whether the request is within the rate limit."""
        now_ms = self._simulator.clock.get_time_ms()
        times = self._simulator.request_times
        times[:] = [*(time for time in times if time > now_ms - MINUTE_MS), now_ms]
        return len(times) <= REQUESTS_PER_MINUTE


def create_document_routes(simulator: CalendarSimulator) -> list[web.RouteDef]:
    documents = _Documents(simulator)
    return [
        web.get("/calendar/{name:labor|accounts}.ics", documents.serve_icalendar),
        web.get("/calendar/release/dates", documents.serve_release_dates),
        web.get("/calendar/meetings.json", documents.serve_meetings),
        web.get(r"/calendar/statements/{date:\d{8}}.htm", documents.serve_statement),
        web.get("/calendar/series/observations", documents.serve_observations),
    ]
