"""Runs one task, with its timeout and without overlapping runs of a periodic task."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy import func, select

from tidemark.core.database import IDLE_TRANSACTION_SETTING
from tidemark.core.task_queue import TaskArgument
from tidemark.runtime import TaskDefinition, WorkerRuntime

_LOCK_GRACE_SECONDS = 10


async def execute_task(
    runtime: WorkerRuntime, task: TaskDefinition, *arguments: TaskArgument
) -> None:
    if task.interval_seconds is None:
        async with asyncio.timeout(task.timeout_seconds):
            await task.run(runtime, *arguments)
        return

    # The flag is set before the lock is tried and read after it is released, so a request that
    # finds the task running is never lost.
    request_key = runtime.redis.build_key("task-requested", task.name)
    await runtime.redis.client.set(request_key, 1, ex=3_600)
    async with _try_lock(runtime, task) as is_locked:
        if not is_locked:
            return
        await runtime.redis.client.delete(request_key)
        async with asyncio.timeout(task.timeout_seconds):
            await task.run(runtime, *arguments)
    if await runtime.redis.client.exists(request_key):
        await runtime.task_queue.enqueue(task.name)


@asynccontextmanager
async def _try_lock(runtime: WorkerRuntime, task: TaskDefinition) -> AsyncIterator[bool]:
    """Hold an advisory lock, which PostgreSQL releases at once if this process is killed.

    If the process is cut off instead, the lock is released shortly after the task's timeout.
    """
    idle_timeout = f"{task.timeout_seconds + _LOCK_GRACE_SECONDS}s"
    statement = select(
        func.pg_try_advisory_xact_lock(func.hashtext(task.name)),
        func.set_config(IDLE_TRANSACTION_SETTING, idle_timeout, True),
    )
    async with runtime.engine.begin() as connection:
        yield bool(await connection.scalar(statement))
