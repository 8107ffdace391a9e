from tidemark.calendar import repository
from tidemark.calendar.catalog import HISTORY_DURATION_MS
from tidemark.calendar.measurement import MEASURE_TASK_NAME, measure_reactions
from tidemark.calendar.refresh import refresh_calendar
from tidemark.calendar.reminders import list_due_reminders
from tidemark.calendar.service import load_schedules
from tidemark.core.task_queue import QueueName
from tidemark.events.log import DISPATCH_TASK_NAME, append_events
from tidemark.runtime import TaskDefinition, WorkerRuntime


async def append_due_reminders(runtime: WorkerRuntime) -> None:
    now_ms = runtime.clock.get_time_ms()
    async with runtime.sessions.begin() as session:
        schedules = await load_schedules(session, runtime.sources.calendar, now_ms)
        reminders = list_due_reminders(schedules, now_ms)
        event_count = await append_events(session, reminders, runtime.clock)
    if event_count:
        await runtime.task_queue.enqueue(DISPATCH_TASK_NAME)


async def delete_old_history(runtime: WorkerRuntime) -> None:
    async with runtime.sessions.begin() as session:
        await repository.delete_history(session, runtime.clock.get_time_ms() - HISTORY_DURATION_MS)


TASKS = [
    TaskDefinition("calendar.refresh", refresh_calendar, QueueName.FETCH, interval_seconds=2),
    TaskDefinition(MEASURE_TASK_NAME, measure_reactions, QueueName.FETCH, interval_seconds=10),
    TaskDefinition("calendar.append_due_reminders", append_due_reminders, interval_seconds=2),
    TaskDefinition("calendar.delete_old_history", delete_old_history, interval_seconds=86_400),
]
