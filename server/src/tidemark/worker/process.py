"""The worker process: runs the registered tasks under Celery."""

import asyncio
import os
from collections.abc import AsyncIterator, Callable, Sequence
from contextlib import AsyncExitStack, asynccontextmanager

import structlog
import uvloop
from celery import signals
from redis.exceptions import RedisError
from sqlalchemy.exc import OperationalError

from tidemark.bootstrap import PushSenderFactory, open_runtime
from tidemark.core.celery import create_celery
from tidemark.core.clock import Clock
from tidemark.core.config import Settings
from tidemark.core.task_queue import QueueName, TaskArgument
from tidemark.runtime import TaskDefinition, WorkerRuntime
from tidemark.sources.documents.fetcher import DocumentFetcher
from tidemark.sources.exchange.factory import create_exchange_client
from tidemark.sources.exchange.types import TemporaryExchangeError
from tidemark.task_registry import TASK_QUEUES, TASKS
from tidemark.worker.execution import execute_task

logger = structlog.get_logger(__name__)


@asynccontextmanager
async def open_worker_runtime(
    settings: Settings, clock: Clock, create_push_senders: PushSenderFactory
) -> AsyncIterator[WorkerRuntime]:
    async with AsyncExitStack() as stack:
        base = await stack.enter_async_context(open_runtime(settings, clock))
        config = base.sources.exchange
        runtime = WorkerRuntime(
            **vars(base),
            exchange=create_exchange_client(config, base.redis, clock) if config else None,
            documents=DocumentFetcher(base.redis, clock, os.environ),
            push_senders=create_push_senders(base.redis, clock),
        )
        for adapter in (runtime.exchange, runtime.documents, *runtime.push_senders.values()):
            if adapter is not None:
                stack.push_async_callback(adapter.close)
        yield runtime


class TaskRunner:
    """Keeps one event loop and one runtime per pool process, opened after the fork."""

    def __init__(
        self, settings: Settings, clock: Clock, create_push_senders: PushSenderFactory
    ) -> None:
        self._runtime_context = open_worker_runtime(settings, clock, create_push_senders)
        self._runner = asyncio.Runner(loop_factory=uvloop.new_event_loop)
        self._stack = AsyncExitStack()
        self._runtime: WorkerRuntime | None = None

    def build_celery_task(self, task: TaskDefinition) -> Callable[..., None]:
        def run_task(*arguments: TaskArgument) -> None:
            self._runner.run(self._run_task(task, arguments))

        return run_task

    def close(self, **_: object) -> None:
        self._runner.run(self._stack.aclose())
        self._runner.close()

    async def _run_task(self, task: TaskDefinition, arguments: Sequence[TaskArgument]) -> None:
        if self._runtime is None:
            self._runtime = await self._stack.enter_async_context(self._runtime_context)
        try:
            await execute_task(self._runtime, task, *arguments)
        except (OperationalError, RedisError, TemporaryExchangeError, TimeoutError) as error:
            logger.warning("task interrupted", task_name=task.name, error_type=type(error).__name__)


async def _validate_configuration(
    settings: Settings, clock: Clock, create_push_senders: PushSenderFactory
) -> None:
    async with open_worker_runtime(settings, clock, create_push_senders) as runtime:
        logger.info("worker configured", push_platforms=sorted(runtime.push_senders))


def run_worker(
    settings: Settings,
    clock: Clock,
    create_push_senders: PushSenderFactory,
    queues: Sequence[QueueName],
    concurrency: int,
) -> None:
    # Wrong credentials stop the worker now, and not in its first task.
    asyncio.run(_validate_configuration(settings, clock, create_push_senders))
    celery = create_celery(settings, TASK_QUEUES)
    runner = TaskRunner(settings, clock, create_push_senders)
    for task in TASKS:
        celery.task(name=task.name, shared=False)(runner.build_celery_task(task))
    signals.worker_process_shutdown.connect(runner.close)
    celery.Worker(
        queues=[str(queue) for queue in queues],
        concurrency=concurrency,
        quiet=True,
        without_gossip=True,
        without_mingle=True,
        without_heartbeat=True,
    ).start()
