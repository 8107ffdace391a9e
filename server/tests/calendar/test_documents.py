"""The format readers and the `[calendar]` table."""

import re
import tomllib
from datetime import date
from decimal import Decimal

import pytest
from pydantic import ValidationError

from dev.upstream.calendar import build_calendar_toml
from tidemark.calendar.catalog import INDICATORS
from tidemark.sources.config import SourcesConfig
from tidemark.sources.documents.errors import SourceError
from tidemark.sources.documents.schedule_document import read_icalendar_events, read_json_events
from tidemark.sources.documents.series_document import read_observations
from tidemark.sources.documents.text_document import read_number

ERROR_PAGE = b"<!DOCTYPE html>\n<html><body>Access denied</body></html>"


@pytest.mark.parametrize(
    "body",
    [
        ERROR_PAGE,
        b"",
        b"\xff\xfe",
        b"BEGIN:VCALENDAR\nEND:VCALENDAR\n",
        b"BEGIN:VEVENT\nDTSTART:20261014\nEND:VEVENT\n",
        b"BEGIN:VCALENDAR\nBEGIN:VEVENT\nDTSTART:20261014\nEND:VEVENT\n",
        b"BEGIN:VCALENDAR\nBEGIN:VEVENT\nSUMMARY:CPI\nEND:VEVENT\nEND:VCALENDAR\n",
        b"BEGIN:VCALENDAR\nBEGIN:VEVENT\nDTSTART:soon\nEND:VEVENT\nEND:VCALENDAR\n",
    ],
)
def test_invalid_icalendar_is_a_source_error(body):
    with pytest.raises(SourceError):
        read_icalendar_events(body)


@pytest.mark.parametrize("body", [ERROR_PAGE, b"{}", b'{"dates": []}', b'{"dates": ["soon"]}'])
def test_invalid_json_schedule_is_a_source_error(body):
    with pytest.raises(SourceError):
        read_json_events(body, "dates")


def test_json_schedule_accepts_a_byte_order_mark_and_unpadded_days():
    events = read_json_events('\ufeff["2026-12-9"]'.encode(), "@")

    assert [event.start for event in events] == [date(2026, 12, 9)]


@pytest.mark.parametrize("value", ['"NaN"', '"n/a"', "[]"])
def test_series_value_that_is_not_a_number_is_a_source_error(value):
    body = f'[{{"vintage_date": "2026-10-14", "period": "2026-09-01", "value": {value}}}]'

    with pytest.raises(SourceError, match="value"):
        read_observations(body.encode(), "@")


@pytest.mark.parametrize(
    ("action", "rate_range", "expected"),
    [
        ("maintain", "at 4-1/4 to 4-1/2", "4.5"),
        ("raise", "by 1/4 percentage point to 3&#8209;3/4 to\n4", "4"),
        ("lower", "by 1/2 percentage point, to 1 to <b>1\u20111/4</b>", "1.25"),
        ("keep", "at 0 to 1/4", "0.25"),
    ],
)
def test_example_pattern_reads_the_upper_bound(example_calendar, action, rate_range, expected):
    body = (
        f"<p>The Committee decided to {action} the target range for the federal funds rate "
        f"{rate_range} percent.</p><p>One member preferred a range of 9 to 9-1/4 percent.</p>"
    )

    pattern = example_calendar.providers["fed"].statement.pattern
    assert read_number(body.encode(), pattern) == Decimal(expected)


@pytest.mark.parametrize("body", [ERROR_PAGE, b"rate unchanged", b"rate 1/0"])
def test_statement_without_a_number_is_a_source_error(body):
    with pytest.raises(SourceError):
        read_number(body, re.compile(r"rate (?P<value>\S+)"))


def test_example_file_configures_every_indicator(example_calendar):
    assert example_calendar.indicators.keys() == INDICATORS.keys()


def test_example_file_credits_four_providers_and_carries_the_required_notice(example_calendar):
    descriptors = {item.id: item for item in example_calendar.list_descriptors()}

    assert len(descriptors) == 4
    assert "not endorsed" in descriptors["calendar.fred"].notice


@pytest.mark.parametrize(
    ("original", "replacement", "expected_message"),
    [
        (
            '"series", id = "cpi"',
            '"typo", id = "cpi"',
            "cpi.series: the table calendar.providers.typo",
        ),
        (', id = "gdp"', "", "gdp.series: set id"),
        (', title = "^Gross Domestic Product$"', "", "gdp.schedule: set title"),
        ("^Gross", "(Gross", "valid regular expression"),
        ("?P<value>", "", "no group"),
        ("indicators.gdp", "indicators.gnp", "indicators.gnp"),
    ],
)
def test_mistake_in_the_table_names_the_key_and_the_cause(original, replacement, expected_message):
    text = build_calendar_toml("http://127.0.0.1").replace(original, replacement)

    with pytest.raises(ValidationError, match=expected_message):
        SourcesConfig.model_validate(tomllib.loads(text))
