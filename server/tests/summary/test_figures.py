import json
from pathlib import Path

import pytest

from tidemark.sources.config import load_sources
from tidemark.sources.documents.errors import SourceError
from tidemark.sources.documents.json_document import JsonDocument
from tidemark.summary.figures import Figure, get_fear_greed_label, parse_figures

NOW_MS = 1_800_000_000_000
SOURCES = load_sources(Path(__file__).parents[2] / "sources.example.toml").summary


def parse_body(body, source):
    return parse_figures(JsonDocument(json.dumps(body).encode()), source, NOW_MS)


@pytest.mark.parametrize(
    ("indexes", "expected_label"),
    [
        ((0, 25), "extremeFear"),
        ((26, 46), "fear"),
        ((47, 54), "neutral"),
        ((55, 75), "greed"),
        ((76, 100), "extremeGreed"),
    ],
)
def test_label_covers_its_range(indexes, expected_label):
    assert {get_fear_greed_label(index) for index in indexes} == {expected_label}


def test_fear_greed_keeps_the_time_of_its_source():
    body = {"data": [{"value": "34", "timestamp": "1700000000"}]}
    assert parse_body(body, SOURCES.fear_greed) == [Figure("fear_greed", 34, 1_700_000_000_000)]


def test_missing_value_names_the_expression():
    with pytest.raises(SourceError, match=r"trade_price.* selected None"):
        parse_body([], SOURCES.krw_rate)


def test_dominances_above_the_whole_market_are_refused():
    body = {"data": {"market_cap_percentage": {"btc": 90, "usdt": 11}}}
    with pytest.raises(SourceError, match="more than 100"):
        parse_body(body, SOURCES.dominance)


@pytest.mark.parametrize(
    ("file_name", "source", "get_expected_values"),
    [
        ("fear_greed.json", SOURCES.fear_greed, lambda body: [int(body["data"][0]["value"])]),
        (
            "coingecko_global.json",
            SOURCES.dominance,
            lambda body: [body["data"]["market_cap_percentage"][key] for key in ("btc", "usdt")],
        ),
        ("upbit_ticker.json", SOURCES.krw_rate, lambda body: [body[1]["trade_price"]]),
    ],
)
def test_example_expressions_read_the_recorded_responses(
    recorded_data_dir, file_name, source, get_expected_values
):
    body = (recorded_data_dir / "summary" / file_name).read_bytes()
    figures = parse_figures(JsonDocument(body), source, NOW_MS)
    assert [figure.value for figure in figures] == get_expected_values(json.loads(body))
