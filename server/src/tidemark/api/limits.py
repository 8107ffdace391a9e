"""ASGI middleware that refuses oversized bodies and excessive request rates."""

from http import HTTPStatus

from limits import RateLimitItemPerMinute
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tidemark.api.errors import build_error_response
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


class RateLimitMiddleware:
    """Counts requests per client address, in this process's memory so that none is stored."""

    def __init__(self, app: ASGIApp, settings: Settings) -> None:
        self._app = app
        self._limiter = FixedWindowRateLimiter(MemoryStorage())
        self._general_limit = RateLimitItemPerMinute(settings.requests_per_minute)
        self._device_limit = RateLimitItemPerMinute(
            settings.device_requests_per_minute, namespace="device"
        )

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_device_request = scope["path"].startswith(_DEVICE_PATHS)
        limit = self._device_limit if is_device_request else self._general_limit
        address = scope["client"][0] if scope.get("client") else ""
        if self._limiter.hit(limit, address):
            await self._app(scope, receive, send)
        elif scope["type"] == "websocket":
            await send({"type": "websocket.close"})
        else:
            response = build_error_response(
                HTTPStatus.TOO_MANY_REQUESTS,
                "rate_limited",
                f"more than {limit.amount} requests per minute from this address",
                {"Retry-After": str(limit.get_expiry())},
            )
            await response(scope, receive, send)
