from datetime import date
from decimal import Decimal

import pytest

from tidemark.calendar.catalog import INDICATORS
from tidemark.calendar.headlines import format_period, list_decisions, list_headlines
from tidemark.sources.documents.series_document import Observation


def build_observations(*rows):
    return [
        Observation(vintage_date=vintage_date, period=period, value=value)
        for vintage_date, period, value in rows
    ]


def list_figures(code, *rows):
    headlines = list_headlines(INDICATORS[code], build_observations(*rows))
    return [None if headline.value is None else str(headline.value) for headline in headlines]


def test_change_uses_the_base_period_as_revised_in_the_same_release():
    assert list_figures(
        "nonfarmPayrolls",
        ("2026-02-06", "2026-01-01", "1000"),
        ("2026-03-06", "2026-01-01", "950"),
        ("2026-03-06", "2026-02-01", "1100"),
    ) == ["150"]


def test_later_revision_changes_no_figure_and_yields_none():
    assert list_figures(
        "nonfarmPayrolls",
        ("2026-02-06", "2026-01-01", "1000"),
        ("2026-03-06", "2026-02-01", "1100"),
        ("2026-03-20", "2026-02-01", "900"),
    ) == ["100", None]


@pytest.mark.parametrize("unpublished_rows", [[], [("2026-04-10", "2026-02-01", ".")]])
def test_unpublished_base_month_yields_no_figure(unpublished_rows):
    assert list_figures(
        "ppi",
        ("2026-02-10", "2026-01-01", "100"),
        *unpublished_rows,
        ("2026-04-10", "2026-03-01", "101"),
    ) == [None]


def test_year_on_year_finds_its_base_by_date_across_an_unpublished_month():
    assert list_figures(
        "cpi",
        ("2025-04-10", "2025-02-01", "90"),
        ("2025-04-10", "2025-03-01", "100"),
        ("2026-04-10", "2026-02-01", "."),
        ("2026-04-10", "2026-03-01", "102.7"),
    ) == ["2.7"]


def test_release_of_two_months_reports_the_later_one():
    assert list_figures(
        "unemploymentRate",
        ("2026-02-06", "2026-01-01", "4.1"),
        ("2026-04-03", "2026-02-01", "4.2"),
        ("2026-04-03", "2026-03-01", "4.4"),
    ) == ["4.4"]


def test_gdp_has_three_annualised_estimates_that_can_repeat_a_figure():
    assert list_figures(
        "gdp",
        ("2026-03-26", "2025-10-01", "1000"),
        ("2026-04-30", "2026-01-01", "1010"),
        ("2026-05-28", "2026-01-01", "1010.01"),
        ("2026-06-25", "2026-01-01", "1005"),
        ("2026-07-02", "2026-01-01", "1006"),
    ) == ["4.1", "4.1", "2.0", None]


@pytest.mark.parametrize(
    ("code", "value", "expected"),
    [
        ("ppi", "100.25", "0.3"),
        ("ppi", "99.99", "0.0"),
        ("jolts", "7181", "7.181"),
        ("initialClaims", "231000", "231"),
    ],
)
def test_figure_has_the_published_unit_and_rounding(code, value, expected):
    rows = [("2026-02-10", "2026-01-01", "100"), ("2026-03-10", "2026-02-01", value)]

    assert list_figures(code, *rows) == [expected]


def test_decision_takes_the_rate_of_the_next_day_once_it_exists():
    observations = build_observations(
        ("2026-09-16", "2026-09-16", "3.75"),
        ("2026-09-17", "2026-09-17", "4"),
        ("2026-10-28", "2026-10-28", "4"),
    )

    decisions = list_decisions(
        INDICATORS["fomc"], observations, [date(2026, 9, 16), date(2026, 10, 28)]
    )

    assert [(item.release_date, item.value) for item in decisions] == [
        (date(2026, 9, 16), Decimal("4.00"))
    ]


@pytest.mark.parametrize(
    ("frequency", "expected"),
    [("monthly", "2026-04"), ("quarterly", "2026-Q2"), ("weekly", "2026-04-01"), ("daily", None)],
)
def test_reference_period_follows_the_frequency(frequency, expected):
    assert format_period(frequency, date(2026, 4, 1)) == expected
