"""A route that keeps each response for a second, plain and compressed."""

from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute

from tidemark.core.cache import LoadingCache
from tidemark.core.clock import SECOND_MS
from tidemark.core.encoded_body import EncodedBody
from tidemark.runtime import Runtime, cache_per_runtime, get_runtime

_TTL_MS = SECOND_MS
# An entry takes about 0.2 MB at the default page size.
_MAX_ENTRY_COUNT = 256


@cache_per_runtime
def _get_cache(runtime: Runtime) -> LoadingCache[EncodedBody]:
    return LoadingCache(runtime.clock, _MAX_ENTRY_COUNT, _TTL_MS)


class CachedRoute(APIRoute):
    """For JSON that depends only on the URL. A hit skips the validation of the parameters."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_miss = super().get_route_handler()

        async def load_body(request: Request) -> EncodedBody:
            return EncodedBody(bytes((await handle_miss(request)).body))

        async def handle_request(request: Request) -> Response:
            cache = _get_cache(await get_runtime(request))
            key = (request.scope["path"], request.scope["query_string"])
            body = await cache.get(key, lambda: load_body(request))
            return body.build_response(request)

        return handle_request
