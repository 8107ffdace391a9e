"""Every background task."""

from tidemark.alerts import tasks as alerts
from tidemark.calendar import tasks as calendar
from tidemark.charts import tasks as charts
from tidemark.core.task_queue import QueueName
from tidemark.freshness import tasks as freshness
from tidemark.markets import tasks as markets
from tidemark.news import tasks as news
from tidemark.runtime import TaskDefinition
from tidemark.summary import tasks as summary
from tidemark.whales import tasks as whales

TASKS: list[TaskDefinition] = [
    *markets.TASKS,
    *whales.TASKS,
    *charts.TASKS,
    *summary.TASKS,
    *news.TASKS,
    *calendar.TASKS,
    *alerts.TASKS,
    *freshness.TASKS,
]

TASK_QUEUES: dict[str, QueueName] = {task.name: task.queue for task in TASKS}
