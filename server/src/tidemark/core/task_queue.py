"""The interface through which a process hands work to the workers."""

from enum import StrEnum
from typing import Protocol

TaskArgument = str | int | None


class QueueName(StrEnum):
    PUSH = "push"
    """Alert delivery."""
    DEFAULT = "default"
    """Short tasks, and those that a user waits for."""
    FETCH = "fetch"
    """Tasks that wait on outside sources."""


class TaskQueue(Protocol):
    async def enqueue(self, task_name: str, *arguments: TaskArgument) -> None:
        """Request one run. Call it after the commit of the rows that the task reads."""
