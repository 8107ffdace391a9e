"""Fetches documents over HTTP with a timeout, a size limit and conditional requests."""

import asyncio
import hashlib
import re
from collections.abc import Mapping
from http import HTTPStatus
from typing import NamedTuple

import httpx
from pydantic import BaseModel

from tidemark.core.clock import DAY_MS, Clock
from tidemark.core.redis import NamespacedRedis
from tidemark.core.retry import parse_retry_after_ms
from tidemark.sources.documents.errors import SourceError

MAX_DOCUMENT_BYTES = 10_000_000
TIMEOUT_SECONDS = 20.0

_VARIABLE_PATTERN = re.compile(r"\$\{(\w+)\}")
_SECRETS_EXTENSION = "tidemark.secrets"
_CONDITIONAL_HEADERS = {"etag": "If-None-Match", "last-modified": "If-Modified-Since"}


class Document(NamedTuple):
    body: bytes
    content_type: str


class _CacheEntry(BaseModel, ser_json_bytes="base64", val_json_bytes="base64"):
    document: Document
    conditional_headers: dict[str, str]


class HttpStatusError(SourceError):
    def __init__(self, status_code: int, retry_after_ms: int) -> None:
        super().__init__(f"HTTP status {status_code}", retry_after_ms)
        self.status_code = status_code


async def _remove_redirected_secrets(request: httpx.Request) -> None:
    """Send a header that holds an environment variable only to the configured host.

    After a redirect, httpx itself removes only `Authorization`.
    """
    configured_url, secret_names = request.extensions[_SECRETS_EXTENSION]
    is_downgrade = (configured_url.scheme, request.url.scheme) == ("https", "http")
    if request.url.netloc != configured_url.netloc or is_downgrade:
        for name in secret_names:
            request.headers.pop(name, None)


class DocumentFetcher:
    def __init__(
        self,
        redis: NamespacedRedis,
        clock: Clock,
        environment: Mapping[str, str],
        timeout_seconds: float = TIMEOUT_SECONDS,
    ) -> None:
        self._redis = redis
        self._clock = clock
        self._environment = environment
        self._timeout_seconds = timeout_seconds
        self._client = httpx.AsyncClient(
            follow_redirects=True,
            timeout=None,
            headers={"User-Agent": "Tidemark"},
            event_hooks={"request": [_remove_redirected_secrets]},
        )

    async def fetch(self, url: str, headers: Mapping[str, str]) -> Document:
        """Return the current document, from the cache if it is unchanged, or raise SourceError."""
        cache_key = self._redis.build_key("documents", hashlib.sha256(url.encode()).hexdigest())
        cached_json = await self._redis.client.get(cache_key)
        cached = _CacheEntry.model_validate_json(cached_json) if cached_json else None
        secret_names = [name for name, value in headers.items() if _VARIABLE_PATTERN.search(value)]
        request_headers = {name: self._expand_variables(value) for name, value in headers.items()}
        if cached:
            request_headers |= cached.conditional_headers

        response, body = await self._download_body(
            self._expand_variables(url), request_headers, secret_names
        )
        if response.status_code == HTTPStatus.NOT_MODIFIED and cached:
            return cached.document
        if not response.is_success:
            retry_after = response.headers.get("retry-after", "0")
            retry_after_ms = parse_retry_after_ms(retry_after, self._clock.get_time_ms())
            raise HttpStatusError(response.status_code, retry_after_ms)

        document = Document(body, response.headers.get("content-type", ""))
        await self._cache_document(cache_key, document, response.headers)
        return document

    async def close(self) -> None:
        await self._client.aclose()

    def _expand_variables(self, text: str) -> str:
        for name in _VARIABLE_PATTERN.findall(text):
            if not self._environment.get(name):
                raise SourceError(f"environment variable {name} is not set")
        return _VARIABLE_PATTERN.sub(lambda match: self._environment[match[1]], text)

    async def _download_body(
        self, url: str, headers: dict[str, str], secret_names: list[str]
    ) -> tuple[httpx.Response, bytes]:
        body = bytearray()
        try:
            extensions = {_SECRETS_EXTENSION: (httpx.URL(url), secret_names)}
            async with (
                asyncio.timeout(self._timeout_seconds),
                self._client.stream("GET", url, headers=headers, extensions=extensions) as response,
            ):
                async for chunk in response.aiter_bytes():
                    body += chunk
                    if len(body) > MAX_DOCUMENT_BYTES:
                        raise SourceError(f"response exceeds {MAX_DOCUMENT_BYTES} bytes")
        except TimeoutError:
            raise SourceError(f"no complete response within {self._timeout_seconds:g} s") from None
        except (httpx.HTTPError, httpx.InvalidURL) as error:
            # The text of an httpx error can quote the URL or a header, and so a key.
            raise SourceError(f"request failed with {type(error).__name__}") from None
        return response, bytes(body)

    async def _cache_document(
        self, cache_key: str, document: Document, headers: httpx.Headers
    ) -> None:
        conditional_headers = {
            request_header: headers[response_header]
            for response_header, request_header in _CONDITIONAL_HEADERS.items()
            if response_header in headers
        }
        if conditional_headers:
            entry = _CacheEntry(document=document, conditional_headers=conditional_headers)
            await self._redis.client.set(cache_key, entry.model_dump_json(), px=DAY_MS)
