"""Schemathesis sends valid and invalid requests for every operation of `openapi.json`."""

import asyncio
import json
import re
import sys
import tomllib
from dataclasses import replace
from pathlib import Path
from urllib.parse import urlsplit

import httpx
import pytest

from dev.upstream.app import create_upstream_app
from dev.upstream.exchange import ExchangeOptions
from dev.upstream.sources_file import build_sources_toml
from tests.charts.fakes import FakeExchange
from tests.support.alerts import build_event, build_token
from tests.support.api_server import serve_api
from tests.support.devices import insert_devices
from tests.support.market_data import build_fill, build_forced_order, track_instruments
from tests.support.whales import store_fills, store_forced_orders
from tidemark.calendar.refresh import refresh_calendar
from tidemark.charts.tasks import TASKS as CHART_TASKS
from tidemark.events.log import append_events
from tidemark.news.tasks import refresh_feeds
from tidemark.sources.config import SourcesConfig
from tidemark.summary.tasks import refresh_summary

OPENAPI_FILE = Path(__file__).parents[2] / "openapi.json"

# DELETE has its own token, so that the other operations keep their device.
CONFIGURATION = f"""
seed = 1
headers = {{ Authorization = "Bearer {build_token(1)}" }}
request-timeout = 60
suppress-health-check = ["all"]

[generation]
max-examples = 20
database = "none"

[[operations]]
include-method = "DELETE"
headers = {{ Authorization = "Bearer {build_token(2)}" }}
"""
OPTIONS = (
    "--phases=coverage,fuzzing",
    "--checks=not_a_server_error,content_type_conformance,response_schema_conformance",
    "--report-har-path=requests.har",
    "--no-color",
)


class InlineChartQueue:
    """Fetches chart data before `enqueue` returns, so no request times out on a slow machine."""

    def __init__(self, runtime):
        self._runtime = runtime

    async def enqueue(self, task_name, *arguments):
        for task in CHART_TASKS:
            if task.name == task_name:
                await task.run(self._runtime, *arguments)


@pytest.fixture
async def sources(serve_app, clock):
    url = await serve_app(create_upstream_app(clock, ExchangeOptions(symbol_count=2)))
    tables = tomllib.loads(build_sources_toml(url, symbol_count=2))
    indicators = tables["calendar"]["indicators"]
    tables["calendar"]["indicators"] = {code: indicators[code] for code in ("cpi", "fomc")}
    return SourcesConfig.model_validate(tables)


@pytest.fixture
def exchange(clock):
    return FakeExchange(clock)


async def populate_database(runtime):
    """Return, by field name, values that pass the guards which random values would not."""
    await track_instruments(runtime, "BTC", "ETH")
    await insert_devices(runtime, 2)
    trades = await store_fills(
        runtime, build_fill(2_000_000), build_fill(2_000_000, market="spot", symbol="ETHUSDT")
    )
    await store_forced_orders(runtime, build_forced_order(2_000_000))
    async with runtime.sessions.begin() as session:
        await append_events(session, [build_event(), build_event("priceSurge")], runtime.clock)
    for refresh in (refresh_summary, refresh_feeds, refresh_calendar):
        await refresh(runtime)
    now_ms = runtime.clock.get_time_ms()
    runtime.clock.advance(1_000)
    return {
        "symbol": ["BTCUSDT", "ETHUSDT"],
        "id": [trade.id for trade in trades],
        "cursor": [f"{now_ms}_{trades[0].id}"],
        "before": [now_ms],
        "since": [now_ms],
        "timeZone": ["Asia/Seoul", "UTC"],
    }


def add_known_values(document, values_by_name):
    """Offer each request field its known values, beside everything that its schema allows."""

    def extend_schema(name, schema):
        values = values_by_name.get(name)
        return {"anyOf": [{"enum": values}, schema]} if values else schema

    for operations in document["paths"].values():
        for operation in operations.values():
            for parameter in operation.get("parameters", []):
                parameter["schema"] = extend_schema(parameter["name"], parameter["schema"])
    for model_name in ("AlertSettings", "AlertMatchRequest"):
        properties = document["components"]["schemas"][model_name]["properties"]
        properties |= {name: extend_schema(name, schema) for name, schema in properties.items()}


async def run_schemathesis(api_url, document, directory):
    """Return the HAR entry of each request."""
    (directory / "openapi.json").write_text(json.dumps(document))
    (directory / "schemathesis.toml").write_text(CONFIGURATION)
    command = [sys.executable, "-m", "schemathesis.cli", "run", "openapi.json"]
    process = await asyncio.create_subprocess_exec(
        *command, f"--url={api_url}", *OPTIONS, cwd=directory, env={"NO_PROXY": "127.0.0.1"}
    )
    assert await process.wait() == 0, "see the captured output"
    return json.loads((directory / "requests.har").read_bytes())["log"]["entries"]


def list_operations_without_success(document, entries):
    successes = {
        f"{entry['request']['method']} {urlsplit(entry['request']['url']).path}"
        for entry in entries
        if httpx.codes.is_success(entry["response"]["status"])
    }
    patterns = [
        f"{method.upper()} " + re.sub(r"\{\w+\}", "[^/]+", path)
        for path, operations in document["paths"].items()
        for method in operations
    ]
    return [item for item in patterns if not any(re.fullmatch(item, line) for line in successes)]


async def test_no_request_causes_a_server_error_or_breaks_its_schema(runtime, tmp_path):
    document = json.loads(OPENAPI_FILE.read_bytes())
    add_known_values(document, await populate_database(runtime))

    async with serve_api(replace(runtime, task_queue=InlineChartQueue(runtime))) as api_url:
        entries = await run_schemathesis(api_url, document, tmp_path)

    assert list_operations_without_success(document, entries) == []
