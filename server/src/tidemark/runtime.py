"""The connections and adapters that wiring hands to the features."""

from collections.abc import Awaitable, Callable, Mapping
from dataclasses import dataclass
from functools import lru_cache
from typing import Annotated, TypeVar

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker

from tidemark.core.clock import Clock
from tidemark.core.config import Settings
from tidemark.core.redis import NamespacedRedis
from tidemark.core.task_queue import QueueName, TaskQueue
from tidemark.push.sender import Platform, PushSender
from tidemark.realtime.publisher import EventPublisher
from tidemark.sources.config import SourcesConfig
from tidemark.sources.documents.fetcher import DocumentFetcher
from tidemark.sources.exchange.types import ExchangeClient

StateT = TypeVar("StateT")


# Compared by identity, so that it can be the key of `cache_per_runtime`.
@dataclass(frozen=True, eq=False)
class Runtime:
    """What every process has."""

    settings: Settings
    sources: SourcesConfig
    clock: Clock
    engine: AsyncEngine
    sessions: async_sessionmaker[AsyncSession]
    redis: NamespacedRedis
    publisher: EventPublisher
    task_queue: TaskQueue


@dataclass(frozen=True, eq=False)
class WorkerRuntime(Runtime):
    """Adds the adapters to the outside, which the API process never uses."""

    exchange: ExchangeClient | None
    documents: DocumentFetcher
    push_senders: Mapping[Platform, PushSender]


@dataclass(frozen=True)
class TaskDefinition:
    """An idempotent background task.

    `run` takes the `WorkerRuntime` and then the enqueued arguments. A task with
    `interval_seconds` also runs when the scheduler starts. Such a task never runs twice at
    once, and a request that arrives during a run causes one more run after it.
    """

    name: str
    run: Callable[..., Awaitable[None]]
    queue: QueueName = QueueName.DEFAULT
    interval_seconds: float | None = None
    timeout_seconds: float = 120


def cache_per_runtime(create: Callable[[Runtime], StateT]) -> Callable[[Runtime], StateT]:
    """Decorate the factory of a feature's per-process state. Only tests have several runtimes."""
    return lru_cache(maxsize=4)(create)


async def get_runtime(request: Request) -> Runtime:
    runtime: Runtime = request.app.state.runtime
    return runtime


RuntimeDependency = Annotated[Runtime, Depends(get_runtime)]
