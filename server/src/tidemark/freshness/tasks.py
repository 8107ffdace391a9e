from tidemark.core.clock import DAY_MS
from tidemark.freshness import repository
from tidemark.runtime import TaskDefinition, WorkerRuntime

_GAP_RETENTION_MS = 7 * DAY_MS


async def delete_old_gaps(runtime: WorkerRuntime) -> None:
    async with runtime.sessions.begin() as session:
        await repository.delete_gaps(session, runtime.clock.get_time_ms() - _GAP_RETENTION_MS)


TASKS = [TaskDefinition("freshness.delete_old_gaps", delete_old_gaps, interval_seconds=3600)]
