"""A route that keeps each response for a second, plain and compressed."""

import gzip
from collections.abc import Callable, Coroutine
from functools import lru_cache
from typing import Any, NamedTuple

from fastapi import Request, Response
from fastapi.routing import APIRoute

from tidemark.core.cache import LoadingCache
from tidemark.core.clock import SECOND_MS
from tidemark.runtime import Runtime, get_runtime

_TTL_MS = SECOND_MS
# An entry takes about 0.2 MB at the default page size.
_MAX_ENTRY_COUNT = 256
_GZIP_LEVEL = 3
_GZIP_HEADERS = {"content-encoding": "gzip", "vary": "Accept-Encoding"}


class _Body(NamedTuple):
    plain: bytes
    gzipped: bytes


@lru_cache(maxsize=4)
def _get_cache(runtime: Runtime) -> LoadingCache[_Body]:
    return LoadingCache(runtime.clock, _MAX_ENTRY_COUNT, _TTL_MS)


class CachedRoute(APIRoute):
    """For JSON that depends only on the URL. A hit skips the validation of the parameters."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_miss = super().get_route_handler()

        async def load_body(request: Request) -> _Body:
            content = bytes((await handle_miss(request)).body)
            return _Body(content, gzip.compress(content, _GZIP_LEVEL))

        async def handle_request(request: Request) -> Response:
            cache = _get_cache(await get_runtime(request))
            key = (request.scope["path"], request.scope["query_string"])
            body = await cache.get(key, lambda: load_body(request))
            if "gzip" in request.headers.get("accept-encoding", ""):
                return Response(body.gzipped, headers=_GZIP_HEADERS, media_type="application/json")
            return Response(body.plain, media_type="application/json")

        return handle_request
