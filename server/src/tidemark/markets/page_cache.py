"""Serves a page that every client asks for from bytes that are encoded at most once a second."""

from collections.abc import Awaitable, Callable, Hashable, Sequence
from weakref import WeakKeyDictionary

from fastapi import Response
from pydantic_core import to_json

from tidemark.core.cache import LoadingCache
from tidemark.core.clock import SECOND_MS
from tidemark.core.schemas import ApiModel
from tidemark.runtime import Runtime

_MAX_PAGE_COUNT = 1_024

_caches: WeakKeyDictionary[Runtime, LoadingCache[bytes]] = WeakKeyDictionary()


async def get_cached_page(
    runtime: Runtime, key: Hashable, load_items: Callable[[], Awaitable[Sequence[ApiModel]]]
) -> Response:
    async def encode_page() -> bytes:
        return to_json({"items": await load_items(), "nextCursor": None}, by_alias=True)

    if runtime not in _caches:
        _caches[runtime] = LoadingCache(runtime.clock, _MAX_PAGE_COUNT, ttl_ms=SECOND_MS)
    return Response(await _caches[runtime].get(key, encode_page), media_type="application/json")
