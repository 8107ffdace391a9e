"""The rules and the example file's expressions on the publishers' own data."""

import csv
import gzip
from datetime import UTC, date, datetime
from decimal import Decimal

import pytest

from tidemark.calendar.catalog import INDICATORS
from tidemark.calendar.headlines import list_headlines
from tidemark.calendar.reactions import compute_reaction, list_candle_ranges
from tidemark.calendar.schedule import select_release_times
from tidemark.core.clock import DAY_MS
from tidemark.core.intervals import Interval
from tidemark.sources.documents.schedule_document import read_icalendar_events, read_json_events
from tidemark.sources.documents.series_document import Observation, read_observations
from tidemark.sources.exchange.types import Candle


def read_rows(path):
    with (gzip.open if path.suffix == ".gz" else open)(path, "rt") as file:
        return list(csv.DictReader(file))


def test_vintages_reproduce_every_derivable_headline(recorded_data_dir):
    # The recorded CPI headlines are month on month, which is the transform of PPI.
    definitions = {"PAYEMS": INDICATORS["nonfarmPayrolls"], "CPIAUCSL": INDICATORS["ppi"]}
    figures = {}
    for series_id, definition in definitions.items():
        path = recorded_data_dir / f"calendar/alfred_vintages_{series_id.lower()}_2023_2026.csv"
        observations = [
            Observation(vintage_date=row["realtime_start"], period=row["date"], value=row["value"])
            for row in read_rows(path)
        ]
        for headline in list_headlines(definition, observations):
            figures[series_id, str(headline.release_date)] = headline.value
    expected = {
        (row["series_id"], row["release_date"]): Decimal(row["published_value"])
        for row in read_rows(recorded_data_dir / "expected/release_headlines.csv")
    }

    differences = {key: figures[key] for key in expected if figures[key] != expected[key]}

    assert len(expected) == 48
    assert differences == {("CPIAUCSL", "2025-12-18"): None}


def test_candles_reproduce_the_reactions(recorded_data_dir):
    rows = read_rows(recorded_data_dir / "candles/bitstamp_btcusd_1m_release_days_2026.csv.gz")
    candles = [
        Candle("BTCUSD", Interval.MINUTE_1, int(open_time), *map(Decimal, figures), is_closed=True)
        for open_time, *figures in (row.values() for row in rows)
    ]
    expected_rows = read_rows(recorded_data_dir / "expected/release_reactions.csv")

    assert len(expected_rows) == 17
    for row in expected_rows:
        released_at = int(row["released_at_ms"])
        requested_candles = [
            candle
            for start, end in list_candle_ranges(released_at, released_at + DAY_MS)
            for candle in candles
            if start <= candle.open_time < end
        ]
        expected = [float(row[name]) for name in ("btcPre60Pct", "btcPost60Pct", "btcDayClosePct")]
        assert list(compute_reaction(released_at, requested_candles)[:3]) == expected


@pytest.mark.parametrize(
    ("file_name", "code", "key", "expected_count", "expected_time"),
    [
        ("bls_2025_2026.ics", "cpi", "schedule", 23, "2026-02-13 13:30"),
        ("bls_2025_2026.ics", "coreCpi", "schedule", 23, "2026-03-11 12:30"),
        ("bls_2025_2026.ics", "ppi", "schedule", 23, "2025-01-14 13:30"),
        ("bls_2025_2026.ics", "nonfarmPayrolls", "schedule", 23, "2026-11-06 13:30"),
        ("bls_2025_2026.ics", "jolts", "schedule", 15, "2025-01-07 15:00"),
        ("bea_2026.ics", "pce", "schedule", 4, "2026-11-25 13:30"),
        ("bea_2026.ics", "gdp", "schedule", 4, "2026-09-30 12:30"),
        ("fed_calendar.json", "fomc", "schedule", 2, "2026-10-28 18:00"),
        ("fred_release_dates_cpi.json", "cpi", "fallback_schedule", 5, "2026-11-10 13:30"),
    ],
)
def test_example_file_reads_the_schedules(
    recorded_data_dir, example_calendar, file_name, code, key, expected_count, expected_time
):
    body = (recorded_data_dir / "calendar" / file_name).read_bytes()
    indicator = example_calendar.indicators[code]
    reference = getattr(indicator, key)
    endpoint = example_calendar.providers[reference.provider].schedule
    is_json = endpoint.format == "json"
    events = read_json_events(body, endpoint.dates) if is_json else read_icalendar_events(body)

    times = select_release_times(
        events, reference.title, indicator.release_time, example_calendar.timezone
    )

    texts = [f"{datetime.fromtimestamp(time / 1000, UTC):%Y-%m-%d %H:%M}" for time in times]
    assert len(texts) == expected_count
    assert expected_time in texts


@pytest.mark.parametrize(
    ("file_name", "expected_count", "expected_first"),
    [
        ("alfred_vintages_cpiaucsl.json", 9, (date(2024, 2, 13), Decimal("309.685"))),
        ("fred_observations_cpiaucsl.json", 44, (date(2026, 9, 11), Decimal("300.420"))),
    ],
)
def test_example_file_reads_the_series(
    recorded_data_dir, example_calendar, file_name, expected_count, expected_first
):
    body = (recorded_data_dir / "calendar" / file_name).read_bytes()

    observations = read_observations(body, example_calendar.providers["fred"].series.observations)

    assert len(observations) == expected_count
    assert (observations[0].vintage_date, observations[0].value) == expected_first
