"""A bounded cache in which concurrent readers of a key share one load."""

import asyncio
from collections.abc import Callable, Coroutine, Hashable
from typing import Generic, TypeVar

from cachetools import TTLCache

from tidemark.core.clock import Clock

ValueT = TypeVar("ValueT")


class LoadingCache(Generic[ValueT]):
    def __init__(self, clock: Clock, max_size: int, ttl_ms: int) -> None:
        self._values: TTLCache[Hashable, ValueT] = TTLCache(max_size, ttl_ms, clock.get_time_ms)
        self._loads: dict[Hashable, asyncio.Task[ValueT]] = {}

    async def get(self, key: Hashable, load: Callable[[], Coroutine[None, None, ValueT]]) -> ValueT:
        """Return the value of `key`, calling `load` if there is none. An error is not cached."""
        value = self._values.get(key)
        if value is not None:
            return value
        if key not in self._loads:
            self._loads[key] = asyncio.create_task(load())
            self._loads[key].add_done_callback(lambda task: self._finish_load(key, task))
        # The cancellation of one reader must not cancel the load for the others.
        return await asyncio.shield(self._loads[key])

    def _finish_load(self, key: Hashable, task: asyncio.Task[ValueT]) -> None:
        del self._loads[key]
        if not task.cancelled() and task.exception() is None:
            self._values[key] = task.result()
