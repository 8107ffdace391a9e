import re
from datetime import date, datetime, time
from decimal import Decimal
from zoneinfo import ZoneInfo

import pytest

from tidemark.calendar.headlines import Headline
from tidemark.calendar.publications import Publication, list_publications, select_new_publications
from tidemark.calendar.schedule import (
    ScheduledRelease,
    SourceSchedule,
    apply_fallback,
    apply_operator_dates,
    find_pending_release,
    select_release_times,
)
from tidemark.sources.documents.calendar_config import IndicatorSources
from tidemark.sources.documents.schedule_document import read_icalendar_events, read_json_events

NEW_YORK = ZoneInfo("America/New_York")
MORNING = time(8, 30)


def parse_utc(text):
    return int(datetime.fromisoformat(f"{text}Z").timestamp()) * 1000


def build_releases(*texts):
    return [ScheduledRelease(parse_utc(text)) for text in texts]


def build_indicator(**keys):
    return IndicatorSources(release_time=MORNING, series={"provider": "data"}, **keys)


def build_icalendar(*events):
    body = "".join(f"BEGIN:VEVENT\n{event}\nEND:VEVENT\n" for event in events)
    return f"BEGIN:VCALENDAR\nVERSION:2.0\n{body}END:VCALENDAR\n".encode()


DAYLIGHT_SAVING_CASES = [
    ("2026-03-06", "13:30"),
    ("2026-03-09", "12:30"),
    ("2026-10-30", "12:30"),
    ("2026-11-02", "13:30"),
]


@pytest.mark.parametrize(("day", "expected_utc"), DAYLIGHT_SAVING_CASES)
def test_json_date_follows_both_daylight_saving_changes(day, expected_utc):
    events = read_json_events(f'["{day}"]'.encode(), "@")

    assert select_release_times(events, None, MORNING, NEW_YORK) == [
        parse_utc(f"{day}T{expected_utc}")
    ]


@pytest.mark.parametrize(("day", "expected_utc"), DAYLIGHT_SAVING_CASES)
@pytest.mark.parametrize(
    "start", [";TZID=America/New_York:{}T083000", ":{}T083000", ";VALUE=DATE:{}"]
)
def test_icalendar_start_follows_both_daylight_saving_changes(start, day, expected_utc):
    events = read_icalendar_events(build_icalendar("DTSTART" + start.format(day.replace("-", ""))))

    assert select_release_times(events, None, MORNING, NEW_YORK) == [
        parse_utc(f"{day}T{expected_utc}")
    ]


def test_only_matching_events_that_are_not_cancelled_are_selected():
    body = build_icalendar(
        "SUMMARY:Job Openings\nDTSTART:20261006T140000Z",
        "SUMMARY:State Job Openings\nDTSTART:20261007T140000Z",
        "SUMMARY:Job Openings\nSTATUS:CANCELLED\nDTSTART:20261103T150000Z",
    )

    times = select_release_times(
        read_icalendar_events(body), re.compile("^Job Openings$"), MORNING, NEW_YORK
    )

    assert times == [parse_utc("2026-10-06T14:00")]


PRIMARY = build_releases("2026-09-11T14:00", "2026-10-14T12:30")
FALLBACK = build_releases("2026-09-11T12:30", "2026-10-24T12:30")


@pytest.mark.parametrize(
    ("is_primary_stale", "is_fallback_stale", "now", "expected"),
    [
        pytest.param(False, False, "2026-10-01", PRIMARY, id="fresh primary"),
        pytest.param(True, True, "2026-10-01", PRIMARY, id="both stale"),
        pytest.param(True, False, "2026-10-01", [PRIMARY[0], FALLBACK[1]], id="stale primary"),
        pytest.param(False, False, "2026-10-20", [*PRIMARY, FALLBACK[1]], id="ended primary"),
    ],
)
def test_fallback_applies_to_a_stale_or_ended_primary(
    is_primary_stale, is_fallback_stale, now, expected
):
    primary = SourceSchedule(PRIMARY, is_primary_stale)
    fallback = SourceSchedule(FALLBACK, is_fallback_stale)

    assert apply_fallback(primary, fallback, parse_utc(f"{now}T00:00"), NEW_YORK) == expected


def test_operator_adds_retimes_and_excludes_dates():
    indicator = build_indicator(
        added_dates=[date(2026, 12, 10), datetime.fromisoformat("2026-10-14T10:00")],
        excluded_dates=[date(2026, 9, 11)],
    )

    assert apply_operator_dates(PRIMARY, indicator, NEW_YORK) == build_releases(
        "2026-10-14T14:00", "2026-12-10T13:30"
    )


@pytest.mark.parametrize(
    ("last_published_at", "now_ms", "expected"),
    [(100, 199, None), (100, 200, 200), (200, 250, None), (None, 250, 200), (220, 250, None)],
)
def test_release_is_pending_from_its_time_until_a_publication(last_published_at, now_ms, expected):
    releases = [ScheduledRelease(100), ScheduledRelease(200), ScheduledRelease(300)]

    assert find_pending_release(releases, last_published_at, now_ms) == expected


def list_publication_times(headline, now="2026-10-30T00:00", **keys):
    publications = list_publications(
        [headline], PRIMARY, build_indicator(**keys), NEW_YORK, parse_utc(now)
    )
    return [publication.released_at for publication in publications]


def build_headline(day):
    return Headline(date.fromisoformat(day), date(2026, 7, 1), Decimal("0.2"))


def test_headline_takes_its_scheduled_time():
    assert list_publication_times(build_headline("2026-09-11")) == [parse_utc("2026-09-11T14:00")]


def test_unscheduled_headline_takes_the_usual_time():
    assert list_publication_times(build_headline("2026-08-12")) == [parse_utc("2026-08-12T12:30")]


def test_headline_waits_for_its_release_time():
    assert list_publication_times(build_headline("2026-09-11"), now="2026-09-11T13:59") == []


def test_headline_of_an_excluded_date_is_ignored():
    assert list_publication_times(build_headline("2026-08-12"), excluded_dates=["2026-08-12"]) == []


def test_vintage_without_a_figure_counts_only_on_a_scheduled_date():
    assert list_publication_times(Headline(date(2026, 9, 11))) == [PRIMARY[0].release_at]
    assert list_publication_times(Headline(date(2026, 9, 12))) == []


def test_corrected_time_of_day_does_not_duplicate_a_release():
    stored = Publication(parse_utc("2026-09-11T12:30"), date(2026, 8, 1), Decimal("0.2"))
    retimed = stored._replace(released_at=parse_utc("2026-09-11T14:00"))

    assert select_new_publications([retimed], [stored], NEW_YORK) == []
