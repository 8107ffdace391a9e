"""The scheduler process: enqueues the periodic tasks."""

from datetime import UTC, datetime

from tidemark.core.celery import create_celery
from tidemark.core.config import Settings
from tidemark.task_registry import TASK_QUEUES, TASKS

# A run that waited this long, or one interval if that is longer, yields to the next one.
_MIN_EXPIRY_SECONDS = 30


def run_scheduler(settings: Settings) -> None:
    celery = create_celery(settings, TASK_QUEUES)
    celery.conf.beat_schedule = {
        task.name: {
            "task": task.name,
            "schedule": task.interval_seconds,
            "options": {"expires": max(task.interval_seconds, _MIN_EXPIRY_SECONDS)},
            # Makes every task due at start-up.
            "last_run_at": datetime.fromtimestamp(0, UTC),
        }
        for task in TASKS
        if task.interval_seconds is not None
    }
    # This scheduler class keeps its state in memory; the default one writes a file.
    celery.Beat(scheduler="celery.beat:Scheduler", quiet=True).run()
