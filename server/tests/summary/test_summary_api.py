import tomllib
from dataclasses import replace

import pytest
from aiohttp import web

from dev.upstream.summary import add_summary_routes, build_summary_toml
from tidemark.sources.config import SourcesConfig
from tidemark.summary.service import load_summary
from tidemark.summary.tasks import refresh_summary


@pytest.fixture
async def sources(serve_app, clock):
    app = web.Application()
    add_summary_routes(app, clock)
    return SourcesConfig.model_validate(tomllib.loads(build_summary_toml(await serve_app(app))))


async def test_figures_are_null_before_the_first_read(client):
    assert set((await client.get("/v1/summary")).json().values()) == {None}


async def test_dominances_add_up_to_100(runtime):
    await refresh_summary(runtime)
    summary = await load_summary(runtime)
    assert summary.btc_dom + summary.usdt_dom + summary.alt_dom == pytest.approx(100)


async def test_figure_credits_its_source(runtime, client, clock):
    await refresh_summary(runtime)
    credit = (await client.get("/v1/summary")).json()["krwPerUsdtSource"]
    assert credit == {"name": "Demo KRW", "creditUrl": None, "updatedAt": clock.time_ms}


async def test_summary_is_published_only_when_it_changes(runtime, client, live_events):
    await refresh_summary(runtime)
    await refresh_summary(runtime)
    assert await live_events.read_payloads("summary") == [(await client.get("/v1/summary")).json()]


async def test_figure_of_a_removed_source_is_null(runtime):
    await refresh_summary(runtime)
    summary = await load_summary(replace(runtime, sources=SourcesConfig()))
    assert set(summary.model_dump().values()) == {None}
