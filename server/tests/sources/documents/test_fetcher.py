import asyncio

import pytest
from aiohttp import web

from tidemark.sources.documents.errors import SourceError
from tidemark.sources.documents.fetcher import (
    MAX_DOCUMENT_BYTES,
    DocumentFetcher,
)


@pytest.fixture
def serve_handler(serve_app):
    async def start_server(handler):
        app = web.Application()
        app.router.add_get("/", handler)
        return await serve_app(app)

    return start_server


async def test_unchanged_document_is_served_from_the_cache(documents, serve_handler):
    statuses = []

    async def respond(request):
        statuses.append(304 if request.headers.get("If-None-Match") == '"1"' else 200)
        return web.Response(status=statuses[-1], text="body", headers={"ETag": '"1"'})

    url = await serve_handler(respond)
    bodies = [(await documents.fetch(url, {})).body for _ in range(2)]

    assert (statuses, bodies) == ([200, 304], [b"body", b"body"])


async def test_environment_variables_reach_the_url_and_headers(documents, serve_handler):
    async def respond(request):
        return web.Response(text=f"{request.query['key']} {request.headers['X-Key']}")

    url = await serve_handler(respond)
    document = await documents.fetch(url + "/?key=${TEST_API_KEY}", {"X-Key": "${TEST_API_KEY}"})

    assert document.body == b"secret-key secret-key"


async def test_missing_environment_variable_is_named(documents):
    with pytest.raises(SourceError, match="OTHER_KEY is not set"):
        await documents.fetch("http://127.0.0.1/?key=${OTHER_KEY}", {})


async def test_error_status_carries_retry_after_and_no_key(documents, serve_handler):
    async def respond(_):
        return web.Response(status=429, headers={"Retry-After": "120"})

    url = await serve_handler(respond)
    with pytest.raises(SourceError) as error:
        await documents.fetch(url + "/?key=${TEST_API_KEY}", {})

    assert (str(error.value), error.value.retry_after_ms) == ("HTTP status 429", 120_000)


async def test_size_limit_applies_after_decompression(documents, serve_handler):
    async def respond(_):
        response = web.Response(body=bytes(MAX_DOCUMENT_BYTES + 1))
        response.enable_compression()
        return response

    with pytest.raises(SourceError, match="exceeds"):
        await documents.fetch(await serve_handler(respond), {})


async def test_stalled_response_times_out(redis, clock, serve_handler):
    async def respond(_):
        await asyncio.Event().wait()

    fetcher = DocumentFetcher(redis, clock, {}, timeout_seconds=0.05)
    with pytest.raises(SourceError, match="no complete response"):
        await fetcher.fetch(await serve_handler(respond), {})
    await fetcher.close()


async def test_dollar_sign_without_braces_is_sent_unchanged(documents, serve_handler):
    async def respond(request):
        return web.Response(text=request.query["$limit"])

    url = await serve_handler(respond)

    assert (await documents.fetch(url + "/?$limit=5", {})).body == b"5"


async def test_header_with_a_key_does_not_follow_a_redirect_to_another_origin(
    documents, serve_handler
):
    async def respond(request):
        return web.Response(text=request.headers.get("X-Key", "no key"))

    async def redirect(_):
        raise web.HTTPFound(target_url)

    target_url = await serve_handler(respond)

    document = await documents.fetch(await serve_handler(redirect), {"X-Key": "${TEST_API_KEY}"})

    assert document.body == b"no key"
