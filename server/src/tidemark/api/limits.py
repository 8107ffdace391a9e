"""ASGI middleware that refuses oversized bodies and excessive request rates."""

from collections import Counter
from http import HTTPStatus

from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tidemark.api.errors import build_error_response
from tidemark.core.clock import MINUTE_MS, SECOND_MS, Clock
from tidemark.core.config import Settings

MAX_BODY_BYTES = 32_768

_DEVICE_PATHS = ("/v1/device", "/v1/alert-matches")


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > MAX_BODY_BYTES:
                raise HTTPException(
                    HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
                    f"request body exceeds {MAX_BODY_BYTES} bytes",
                )
            return message

        await self._app(scope, receive_within_limit, send)


class _RequestQuota:
    """Allows each address `limit` requests in a one-minute window that all addresses share."""

    def __init__(self, limit: int, clock: Clock) -> None:
        self.limit = limit
        self._clock = clock
        self._request_counts: Counter[str] = Counter()
        self._window_end = 0

    def admit_request(self, address: str) -> bool:
        now_ms = self._clock.get_time_ms()
        if now_ms >= self._window_end:
            self._request_counts.clear()
            self._window_end = now_ms + MINUTE_MS
        self._request_counts[address] += 1
        return self._request_counts[address] <= self.limit


class RateLimitMiddleware:
    """Counts requests per client address, in this process's memory so that none is stored."""

    def __init__(self, app: ASGIApp, settings: Settings, clock: Clock) -> None:
        self._app = app
        self._general_quota = _RequestQuota(settings.requests_per_minute, clock)
        self._device_quota = _RequestQuota(settings.device_requests_per_minute, clock)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_device_request = scope["path"].startswith(_DEVICE_PATHS)
        quota = self._device_quota if is_device_request else self._general_quota
        address = scope["client"][0] if scope.get("client") else ""
        if quota.admit_request(address):
            await self._app(scope, receive, send)
        elif scope["type"] == "websocket":
            await send({"type": "websocket.close"})
        else:
            response = build_error_response(
                HTTPStatus.TOO_MANY_REQUESTS,
                "rate_limited",
                f"more than {quota.limit} requests per minute from this address",
                {"Retry-After": str(MINUTE_MS // SECOND_MS)},
            )
            await response(scope, receive, send)
