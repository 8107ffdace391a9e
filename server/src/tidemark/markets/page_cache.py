"""Serves a page that every client asks for from bytes that are encoded at most once a second."""

from collections.abc import Awaitable, Callable, Hashable, Sequence
from weakref import WeakKeyDictionary

from fastapi import Request, Response
from pydantic_core import to_json

from tidemark.core.cache import LoadingCache
from tidemark.core.clock import SECOND_MS
from tidemark.core.encoded_body import EncodedBody
from tidemark.core.schemas import ApiModel
from tidemark.runtime import Runtime, get_runtime

_MAX_PAGE_COUNT = 1_024

_caches: WeakKeyDictionary[Runtime, LoadingCache[EncodedBody]] = WeakKeyDictionary()


async def get_cached_page(
    request: Request, key: Hashable, load_items: Callable[[], Awaitable[Sequence[ApiModel]]]
) -> Response:
    async def encode_page() -> EncodedBody:
        page = {"items": await load_items(), "nextCursor": None}
        return EncodedBody(to_json(page, by_alias=True))

    runtime = await get_runtime(request)
    if runtime not in _caches:
        _caches[runtime] = LoadingCache(runtime.clock, _MAX_PAGE_COUNT, ttl_ms=SECOND_MS)
    body = await _caches[runtime].get(key, encode_page)
    return body.build_response(request)
