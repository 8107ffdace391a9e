"""The Celery application, and the `TaskQueue` that sends to it."""

import asyncio
from collections.abc import Mapping

import structlog
from celery import Celery, signals
from kombu.exceptions import OperationalError

from tidemark.core.config import Settings
from tidemark.core.redis import REDIS_TIMEOUT_SECONDS
from tidemark.core.task_queue import QueueName, TaskArgument

logger = structlog.get_logger(__name__)


@signals.setup_logging.connect
def _keep_logging_configuration(**_: object) -> None:
    """Celery leaves logging alone when this signal has a receiver."""


def _build_key_prefix(redis_namespace: str) -> str:
    return f"{redis_namespace}:celery:"


def build_queue_key(redis_namespace: str, queue: QueueName) -> str:
    """Return the key of the Redis list that holds the waiting tasks of `queue`."""
    return _build_key_prefix(redis_namespace) + queue


def create_celery(settings: Settings, task_queues: Mapping[str, QueueName]) -> Celery:
    celery = Celery("tidemark", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": _build_key_prefix(settings.redis_namespace),
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            # Without it, sending a task over a half-open connection never returns.
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            # A worker replaces a half-open connection within two of these intervals.
            "health_check_interval": 2 * REDIS_TIMEOUT_SECONDS,
        },
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        task_routes={name: {"queue": str(queue)} for name, queue in task_queues.items()},
        task_default_queue=str(QueueName.DEFAULT),
        task_ignore_result=True,
        # With one prefetched message per process, a long task delays no other task.
        task_acks_late=True,
        worker_prefetch_multiplier=1,
        worker_cancel_long_running_tasks_on_connection_loss=False,
        worker_enable_remote_control=False,
        worker_redirect_stdouts=False,
    )
    return celery


class CeleryTaskQueue:
    def __init__(self, celery: Celery) -> None:
        self._celery = celery

    async def enqueue(self, task_name: str, *arguments: TaskArgument) -> None:
        try:
            await asyncio.to_thread(self._celery.send_task, task_name, arguments, retry=False)
        except OperationalError:
            # Due work is a row in PostgreSQL, which the next periodic run or request finds.
            logger.warning("task was not enqueued: Redis is unreachable", task_name=task_name)
