"""Shares a load between concurrent readers without giving any of them an outdated value."""

import asyncio
from collections.abc import Awaitable, Callable, Hashable
from typing import Generic, TypeVar

ValueT = TypeVar("ValueT")


class LoadCoalescer(Generic[ValueT]):
    """Runs one load of a key at a time. Readers that arrive during it share the next one."""

    def __init__(self) -> None:
        self._running_loads: dict[Hashable, asyncio.Task[ValueT]] = {}
        self._next_loads: dict[Hashable, asyncio.Task[ValueT]] = {}

    async def get(self, key: Hashable, load: Callable[[], Awaitable[ValueT]]) -> ValueT:
        """Return the result of a load that starts after this call."""
        if key not in self._next_loads:
            self._next_loads[key] = asyncio.create_task(self._run_next_load(key, load))
        # The cancellation of one reader must not cancel the load for the others.
        return await asyncio.shield(self._next_loads[key])

    async def _run_next_load(self, key: Hashable, load: Callable[[], Awaitable[ValueT]]) -> ValueT:
        if key in self._running_loads:
            await asyncio.wait([self._running_loads[key]])
        self._running_loads[key] = self._next_loads.pop(key)
        try:
            return await load()
        finally:
            del self._running_loads[key]
