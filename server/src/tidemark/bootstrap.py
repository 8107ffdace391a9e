"""Builds the `Runtime` of a process."""

from collections.abc import AsyncIterator, Callable, Mapping
from contextlib import asynccontextmanager

from sqlalchemy.ext.asyncio import async_sessionmaker

from tidemark.core.celery import CeleryTaskQueue, create_celery
from tidemark.core.clock import Clock
from tidemark.core.config import Settings
from tidemark.core.database import create_database_engine
from tidemark.core.redis import NamespacedRedis, create_redis
from tidemark.push.sender import Platform, PushSender
from tidemark.realtime.publisher import EventPublisher
from tidemark.runtime import Runtime
from tidemark.sources.config import load_sources
from tidemark.task_registry import TASK_QUEUES

PushSenderFactory = Callable[[NamespacedRedis, Clock], Mapping[Platform, PushSender]]


@asynccontextmanager
async def open_runtime(settings: Settings, clock: Clock) -> AsyncIterator[Runtime]:
    sources = load_sources(settings.sources_file)
    engine = create_database_engine(settings.database_url)
    redis = create_redis(settings.redis_url, settings.redis_namespace)
    try:
        with create_celery(settings, TASK_QUEUES) as celery:
            yield Runtime(
                settings=settings,
                sources=sources,
                clock=clock,
                engine=engine,
                sessions=async_sessionmaker(engine, expire_on_commit=False),
                redis=redis,
                publisher=EventPublisher(redis),
                task_queue=CeleryTaskQueue(celery),
            )
    finally:
        await redis.client.aclose()
        await engine.dispose()
