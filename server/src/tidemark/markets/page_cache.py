"""Serves a page that every client asks for from bytes that are encoded at most once a second."""

from collections.abc import Awaitable, Callable, Hashable, Sequence

from fastapi import Request, Response
from pydantic_core import to_json

from tidemark.core.cache import LoadingCache
from tidemark.core.clock import SECOND_MS
from tidemark.core.encoded_body import EncodedBody
from tidemark.core.schemas import ApiModel
from tidemark.runtime import Runtime, cache_per_runtime, get_runtime

_MAX_PAGE_COUNT = 1_024


@cache_per_runtime
def _get_cache(runtime: Runtime) -> LoadingCache[EncodedBody]:
    return LoadingCache(runtime.clock, _MAX_PAGE_COUNT, ttl_ms=SECOND_MS)


async def get_cached_page(
    request: Request, key: Hashable, load_items: Callable[[], Awaitable[Sequence[ApiModel]]]
) -> Response:
    async def encode_page() -> EncodedBody:
        page = {"items": await load_items(), "nextCursor": None}
        return EncodedBody(to_json(page, by_alias=True))

    body = await _get_cache(await get_runtime(request)).get(key, encode_page)
    return body.build_response(request)
