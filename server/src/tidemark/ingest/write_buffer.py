"""A bounded buffer between the stream's callbacks and a store that can be unreachable."""

import asyncio
from collections.abc import Awaitable, Callable, Hashable, Sequence
from itertools import islice
from typing import Generic, TypeVar

import structlog
from redis.exceptions import RedisError
from sqlalchemy.exc import OperationalError

_BATCH_SIZE = 1_000
_WRITE_TIMEOUT_SECONDS = 20
_OUTAGE_ERRORS = (OperationalError, RedisError, TimeoutError)

ItemT = TypeVar("ItemT")

logger = structlog.get_logger(__name__)


class WriteBuffer(Generic[ItemT]):
    """Keeps the latest item of each key until `write`, which must be idempotent, has succeeded."""

    def __init__(
        self,
        name: str,
        write: Callable[[Sequence[ItemT]], Awaitable[None]],
        *,
        interval_seconds: float = 0,
        retry_delay_seconds: float = 0.5,
        capacity: int = 100_000,
    ) -> None:
        self._name = name
        self._write = write
        self._interval_seconds = interval_seconds
        self._retry_delay_seconds = retry_delay_seconds
        self._capacity = capacity
        self._items: dict[Hashable, ItemT] = {}
        self._has_items = asyncio.Event()
        self._write_task: asyncio.Task[None] | None = None
        self._failure_count = 0
        self._refused_count = 0

    def __len__(self) -> int:
        return len(self._items)

    def get(self, key: Hashable) -> ItemT | None:
        return self._items.get(key)

    def put(self, key: Hashable, item: ItemT) -> None:
        """Add or replace the item of `key`. A full buffer refuses and counts new keys."""
        if len(self._items) >= self._capacity and key not in self._items:
            self._refused_count += 1
            return
        self._items[key] = item
        self._has_items.set()

    async def run(self) -> None:
        """Write items as they arrive, at most once per interval, until cancelled."""
        while True:
            await self._has_items.wait()
            # A write cancelled during its commit would be stored and never published.
            self._write_task = asyncio.create_task(self._attempt_write())
            await asyncio.shield(self._write_task)
            await asyncio.sleep(self._interval_seconds)

    async def drain(self) -> None:
        """Write every item. Call it while `run` is not running."""
        if self._write_task is not None:
            await self._write_task
        while self._items:
            await self._attempt_write()

    async def _attempt_write(self) -> None:
        try:
            await self._write_batch()
        except Exception as error:
            if self._failure_count == 0:
                logger.error(
                    "write failed; retrying",
                    buffer=self._name,
                    error_type=type(error).__name__,
                    exc_info=not isinstance(error, _OUTAGE_ERRORS),
                )
            self._failure_count += 1
            await asyncio.sleep(self._retry_delay_seconds)
            return
        if self._failure_count:
            logger.info("write succeeded", buffer=self._name, failure_count=self._failure_count)
        if self._refused_count:
            logger.error("buffer overflowed", buffer=self._name, lost_count=self._refused_count)
        self._failure_count = self._refused_count = 0

    async def _write_batch(self) -> None:
        batch = dict(islice(self._items.items(), _BATCH_SIZE))
        async with asyncio.timeout(_WRITE_TIMEOUT_SECONDS):
            await self._write(list(batch.values()))
        for key, item in batch.items():
            # An item that was replaced during the write stays for the next batch.
            if self._items[key] is item:
                del self._items[key]
        if not self._items:
            self._has_items.clear()
