import tomllib

import pytest
from aiohttp import web

from dev.upstream.news import add_news_routes, build_news_toml
from tidemark.core.clock import HOUR_MS
from tidemark.news.tasks import RETENTION_MS, delete_old_items, refresh_feeds
from tidemark.sources.config import SourcesConfig


@pytest.fixture
def failing_paths():
    return set()


@pytest.fixture
async def sources(serve_app, clock, failing_paths):
    @web.middleware
    async def serve_error_page(request, handler):
        if request.path in failing_paths:
            return web.Response(text="<html>Access denied</html>", content_type="text/html")
        return await handler(request)

    app = web.Application(middlewares=[serve_error_page])
    add_news_routes(app, clock)
    return SourcesConfig.model_validate(tomllib.loads(build_news_toml(await serve_app(app))))


async def get_page(client, **params):
    return (await client.get("/v1/news", params={"limit": 200, **params})).json()


async def test_items_are_listed_newest_first(runtime, client):
    await refresh_feeds(runtime)
    times = [item["publishedAt"] for item in (await get_page(client))["items"]]
    assert (len(times), times) == (150, sorted(times, reverse=True))


async def test_region_filters_the_list(runtime, client):
    await refresh_feeds(runtime)
    page = await get_page(client, region="domestic")
    assert {item["source"] for item in page["items"]} == {"데모 데일리"}


async def test_new_items_do_not_shift_the_next_page(runtime, client, clock):
    await refresh_feeds(runtime)
    all_items = (await get_page(client))["items"]
    first_page = await get_page(client, limit=20)
    clock.advance(2 * HOUR_MS)
    await refresh_feeds(runtime)

    second_page = await get_page(client, cursor=first_page["nextCursor"])

    assert first_page["items"] + second_page["items"] == all_items


async def test_unknown_cursor_is_refused(client):
    assert (await get_page(client, cursor="abc"))["code"] == "invalid_cursor"


async def test_error_page_fails_only_its_own_source(runtime, client, failing_paths):
    failing_paths.add("/news/wire/feed")
    await refresh_feeds(runtime)
    statuses = (await client.get("/v1/sources")).json()["items"]
    assert [status["name"] for status in statuses if status["isStale"]] == ["Demo Wire"]


async def test_failing_source_keeps_its_stored_items(runtime, client, clock, failing_paths):
    await refresh_feeds(runtime)
    stored_page = await get_page(client, region="domestic")
    failing_paths.add("/news/daily/feed")
    clock.advance(HOUR_MS)
    await refresh_feeds(runtime)
    assert await get_page(client, region="domestic") == stored_page


async def test_items_are_deleted_after_the_retention_period(runtime, client, clock):
    await refresh_feeds(runtime)
    clock.advance(RETENTION_MS + 1)
    await delete_old_items(runtime)
    assert (await get_page(client))["items"] == []
