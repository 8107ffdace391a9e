"""The HTTP/2 client that both platforms' senders use."""

import asyncio
import ssl
from collections.abc import Mapping
from typing import Any

import httpx

MAX_CONCURRENT_REQUESTS = 50
# Cancelling a request leaks its HTTP/2 stream, so only httpx's own timeout may end one.
DEFAULT_TIMEOUT_SECONDS = 5.0


class Http2Client:
    def __init__(
        self, verify: ssl.SSLContext | bool = True, timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS
    ) -> None:
        self._verify = verify
        self._timeout_seconds = timeout_seconds
        self._semaphore = asyncio.Semaphore(MAX_CONCURRENT_REQUESTS)
        self._client = self._create_client()

    async def post(self, url: str, headers: Mapping[str, str], content: bytes) -> httpx.Response:
        """Retry once after a broken connection, since GOAWAY fails the requests in flight."""
        async with self._semaphore:
            try:
                return await self._post_once(url, headers, content)
            except (httpx.ProtocolError, httpx.NetworkError):
                return await self._post_once(url, headers, content)

    async def close(self) -> None:
        await self._client.aclose()

    async def _post_once(
        self, url: str, headers: Mapping[str, str], content: bytes
    ) -> httpx.Response:
        client = self._client
        try:
            return await client.post(url, headers=headers, content=content)
        except httpx.LocalProtocolError:
            # The connection stays in the pool, although every later request on it fails.
            if client is self._client:
                self._client = self._create_client()
                await client.aclose()
            raise

    def _create_client(self) -> httpx.AsyncClient:
        return httpx.AsyncClient(
            http2=True,
            verify=self._verify,
            timeout=self._timeout_seconds,
            # APNs treats frequent reconnection as an attack; the default closes after 5 s.
            limits=httpx.Limits(keepalive_expiry=120),
        )


def parse_json_object(response: httpx.Response) -> dict[str, Any]:
    """Return an empty object for any other body, such as a proxy's error page."""
    try:
        body = response.json()
    except ValueError:
        return {}
    return body if isinstance(body, dict) else {}
