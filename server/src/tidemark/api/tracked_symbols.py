"""Validates chart subscriptions without a query for each one."""

import asyncio
from contextlib import suppress
from http import HTTPStatus

from sqlalchemy.exc import SQLAlchemyError

from tidemark.core.clock import SECOND_MS
from tidemark.core.errors import ApiError, UnknownSymbolError
from tidemark.markets.repository import list_tracked_symbols
from tidemark.runtime import Runtime

_MAX_AGE_MS = 2 * SECOND_MS


class TrackedSymbols:
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self._symbols: frozenset[str] = frozenset()
        self._expires_at = 0
        self._lock = asyncio.Lock()

    async def validate_symbol(self, symbol: str) -> None:
        async with self._lock:
            if self._runtime.clock.get_time_ms() >= self._expires_at:
                await self._reload_symbols()
        if not self._symbols:
            raise ApiError(HTTPStatus.SERVICE_UNAVAILABLE, "unavailable", "no symbol is loaded yet")
        if symbol not in self._symbols:
            raise UnknownSymbolError(symbol)

    async def _reload_symbols(self) -> None:
        # During a PostgreSQL outage the last list stays in use, so live charts keep working.
        with suppress(SQLAlchemyError):
            async with self._runtime.sessions() as session:
                self._symbols = frozenset(await list_tracked_symbols(session))
        self._expires_at = self._runtime.clock.get_time_ms() + _MAX_AGE_MS
