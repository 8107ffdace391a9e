"""A ccxt exchange instance under the shared rate limit, with typed errors."""

import re
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

import ccxt.pro
from redis.exceptions import RedisError

from tidemark.sources.exchange.config import VenueConfig
from tidemark.sources.exchange.rate_limit import Budget, RateLimiter
from tidemark.sources.exchange.types import (
    ExchangeError,
    RateLimitedError,
    RequestPriority,
    TemporaryExchangeError,
    UnknownSymbolError,
)

_ORIGIN = re.compile(r"^\w+://[^/]+")
_RATE_LIMIT_STATUSES = (HTTPStatus.TOO_MANY_REQUESTS, HTTPStatus.IM_A_TEAPOT)
_MAX_ERROR_LENGTH = 300
# Without Retry-After, a pause lasts one window of the budget, up to this.
_MAX_DEFAULT_PAUSE_SECONDS = 60


def replace_origins(urls: Any, rest_url: str, websocket_url: str) -> Any:
    """Return ccxt's nested URL table with the scheme and host of every entry replaced."""
    if isinstance(urls, dict):
        return {key: replace_origins(url, rest_url, websocket_url) for key, url in urls.items()}
    origin = websocket_url if urls.startswith("ws") else rest_url
    return origin.rstrip("/") + _ORIGIN.sub("", urls)


class CcxtSession:
    """Calls ccxt's implicit API, whose responses keep the exchange's decimal strings.

    ccxt's unified methods convert prices to floats and need `load_markets`, which parses every
    market of the exchange in each process.
    """

    def __init__(self, ccxt_id: str, config: VenueConfig, rate_limiter: RateLimiter) -> None:
        self._rate_limiter = rate_limiter
        self._ban_seconds_by_status: dict[int, int] = {}
        self.exchange: Any = getattr(ccxt.pro, ccxt_id)(
            {
                "enableRateLimit": False,
                "enableLastHttpResponse": False,
                "timeout_on_exit": 0,
                # Also trust the system's certificate authorities, or those in SSL_CERT_FILE.
                "options": {"include_OS_certificates": True},
            }
        )
        self.exchange.on_rest_response = self._check_response
        if config.rest_url and config.websocket_url:
            urls = self.exchange.urls
            urls["api"] = replace_origins(urls["api"], config.rest_url, config.websocket_url)

    def register_ban_status(self, status: HTTPStatus, ban_seconds: int) -> None:
        """Pause every process's requests for `ban_seconds` after a response with `status`."""
        self._ban_seconds_by_status[status] = ban_seconds

    async def request(
        self,
        method_name: str,
        parameters: Mapping[str, str | int],
        budget: Budget,
        priority: RequestPriority = RequestPriority.SNAPSHOT,
        weight: int = 1,
    ) -> Any:
        try:
            await self._rate_limiter.acquire(budget, weight, priority)
            try:
                return await self._send_request(method_name, parameters, budget)
            except RateLimitedError as error:
                await self._rate_limiter.pause(error.retry_after_seconds)
                raise
        except RedisError as error:
            raise TemporaryExchangeError(f"rate limit store unavailable: {error}") from error

    async def close(self) -> None:
        await self.exchange.close()

    async def _send_request(
        self, method_name: str, parameters: Mapping[str, str | int], budget: Budget
    ) -> Any:
        try:
            return await getattr(self.exchange, method_name)(dict(parameters))
        except (ccxt.DDoSProtection, ccxt.RateLimitExceeded) as error:
            raise RateLimitedError(
                min(budget.window_seconds, _MAX_DEFAULT_PAUSE_SECONDS)
            ) from error
        except ccxt.BadSymbol as error:
            market_id = parameters.get("symbol") or parameters.get("instId")
            raise UnknownSymbolError(str(market_id)) from error
        except ccxt.OperationFailed as error:
            raise TemporaryExchangeError(str(error)[:_MAX_ERROR_LENGTH]) from error
        except ccxt.BaseError as error:
            raise ExchangeError(str(error)[:_MAX_ERROR_LENGTH]) from error

    def _check_response(
        self,
        status: int,
        reason: str,
        url: str,
        method: str,
        headers: dict[str, str],
        body: str,
        *_: Any,
    ) -> str:
        """ccxt's response hook: only here do concurrent requests each see their own headers."""
        if status in self._ban_seconds_by_status:
            raise RateLimitedError(self._ban_seconds_by_status[status])
        if status in _RATE_LIMIT_STATUSES:
            for name, value in headers.items():
                if name.lower() == "retry-after" and value.isdecimal():
                    raise RateLimitedError(int(value))
        return body.strip()
