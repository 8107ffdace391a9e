from tidemark.alerts import subscriptions
from tidemark.alerts.delivery import deliver_pushes
from tidemark.alerts.dispatch import dispatch_alerts
from tidemark.alerts.outbox import DELIVER_TASK_NAME
from tidemark.core.task_queue import QueueName
from tidemark.events.log import DISPATCH_TASK_NAME, EVENT_RETENTION_MS, delete_events
from tidemark.events.reader import get_segment_start
from tidemark.runtime import TaskDefinition, WorkerRuntime


async def delete_expired_rows(runtime: WorkerRuntime) -> None:
    async with runtime.sessions.begin() as session:
        # Whole segments, since a window without its first events would select other alerts.
        oldest_time = runtime.clock.get_time_ms() - EVENT_RETENTION_MS
        await delete_events(session, get_segment_start(oldest_time))
        if cursor := await subscriptions.get_cursor(session):
            # Every summary before the cursor's segment is queued.
            await subscriptions.delete_ended_subscriptions(
                session, get_segment_start(cursor.start_at)
            )


TASKS = [
    TaskDefinition(DISPATCH_TASK_NAME, dispatch_alerts, QueueName.PUSH, interval_seconds=2),
    TaskDefinition(DELIVER_TASK_NAME, deliver_pushes, QueueName.PUSH),
    TaskDefinition("alerts.delete_expired_rows", delete_expired_rows, interval_seconds=600),
]
