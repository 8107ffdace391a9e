import asyncio


def is_cancelling() -> bool:
    """Return whether the current task was cancelled, even if a library suppressed the exception.

    redis-py sends with `asyncio.wait_for`, which can do so on Python 3.11.
    """
    task = asyncio.current_task()
    return task is not None and task.cancelling() > 0
