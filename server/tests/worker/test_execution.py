import asyncio

import pytest

from tidemark.runtime import TaskDefinition
from tidemark.worker.execution import execute_task


async def execute_with_a_request_during_the_run(runtime):
    runs = []

    async def run(_runtime):
        runs.append("started")
        await execute_task(runtime, task)

    task = TaskDefinition("example", run, interval_seconds=1)
    await execute_task(runtime, task)
    return runs


async def test_periodic_task_does_not_overlap_itself(runtime):
    assert await execute_with_a_request_during_the_run(runtime) == ["started"]


async def test_request_during_a_run_enqueues_one_more(runtime):
    await execute_with_a_request_during_the_run(runtime)
    assert runtime.task_queue.requests == [("example",)]


async def test_task_is_cancelled_at_its_timeout(runtime):
    task = TaskDefinition("example", lambda _: asyncio.Event().wait(), timeout_seconds=0.01)
    with pytest.raises(TimeoutError):
        await execute_task(runtime, task)
