"""Test doubles that are handed in as parameters."""

# 2026-10-05 12:00:00 UTC, a Monday.
START_TIME_MS = 1_791_201_600_000


class ManualClock:
    def __init__(self, time_ms=START_TIME_MS):
        self.time_ms = time_ms

    def get_time_ms(self):
        return self.time_ms

    def advance(self, duration_ms):
        self.time_ms += duration_ms


class RecordingTaskQueue:
    def __init__(self):
        self.requests = []

    async def enqueue(self, task_name, *arguments):
        self.requests.append((task_name, *arguments))
