"""Runs the calendar against its stand-in and a fake exchange."""

import tomllib
from decimal import Decimal
from pathlib import Path

import httpx
import pytest
from aiohttp import web

from dev.upstream.calendar import add_calendar_routes, build_calendar_toml
from tests.support.market_data import get_items, list_events
from tidemark.calendar.refresh import refresh_calendar
from tidemark.core.clock import MINUTE_MS
from tidemark.sources.config import SourcesConfig, load_sources
from tidemark.sources.exchange.types import Candle


class FakeExchange:
    """BTC's price rises by 1 each minute."""

    def __init__(self):
        self.error = None
        self.missing_open_times = set()

    async def fetch_candles(self, symbol, interval, start_time, end_time):
        if self.error:
            raise self.error
        candles = []
        for open_time in range(start_time, end_time, MINUTE_MS):
            price = Decimal(open_time // MINUTE_MS - 28_000_000)
            if open_time not in self.missing_open_times:
                candles.append(Candle(symbol, interval, open_time, *[price] * 5, is_closed=True))
        return candles


class CalendarDriver:
    def __init__(self, runtime, client, control_client):
        self._runtime = runtime
        self._client = client
        self._control_client = control_client

    async def send_control(self, action, **body):
        response = await self._control_client.post(f"/control/calendar/{action}", json=body)
        return response.raise_for_status().json()

    async def refresh_at(self, time_ms):
        self._runtime.clock.time_ms = time_ms
        await refresh_calendar(self._runtime)

    async def refresh_after(self, duration_ms=MINUTE_MS):
        await self.refresh_at(self._runtime.clock.time_ms + duration_ms)

    async def schedule_release(self, code, **body):
        """Move the next release, let the server read the schedule, and return the release time."""
        response = await self.send_control("schedule", indicatorCode=code, **body)
        await self.refresh_after()
        return response["releaseAt"]

    async def list_items(self, path):
        return await get_items(self._client, path)

    async def get_indicator(self, code):
        return next(item for item in await self.list_items("indicators") if item["code"] == code)

    async def list_releases(self, code):
        return await self.list_items(f"indicators/{code}/releases")

    async def list_events(self):
        return await list_events(self._runtime)


@pytest.fixture(scope="session")
def example_calendar():
    return load_sources(Path(__file__).parents[2] / "sources.example.toml").calendar


@pytest.fixture
def upstream_app():
    return web.Application()


@pytest.fixture
def simulator(upstream_app, clock):
    return add_calendar_routes(upstream_app, clock)


@pytest.fixture
async def upstream_url(serve_app, upstream_app, simulator):
    return await serve_app(upstream_app)


@pytest.fixture
def indicator_codes():
    """The configured indicators; None selects all."""
    return ["cpi", "coreCpi"]


@pytest.fixture
def sources(upstream_url, indicator_codes):
    tables = tomllib.loads(build_calendar_toml(upstream_url))
    indicators = tables["calendar"]["indicators"]
    tables["calendar"]["indicators"] = {
        code: indicators[code] for code in indicator_codes or indicators
    }
    return SourcesConfig.model_validate(tables)


@pytest.fixture
def exchange():
    return FakeExchange()


@pytest.fixture
async def calendar(runtime, client, upstream_url):
    async with httpx.AsyncClient(base_url=upstream_url) as control_client:
        yield CalendarDriver(runtime, client, control_client)
