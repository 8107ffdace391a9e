import asyncio

from tests.support.waiting import wait_until
from tidemark.ingest.write_buffer import WriteBuffer


class Store:
    def __init__(self, failure_count=0):
        self.batches = []
        self.failure_count = failure_count

    async def write(self, items):
        if self.failure_count:
            self.failure_count -= 1
            raise ConnectionError
        self.batches.append(items)


async def test_latest_item_of_each_key_is_written(start_task):
    store = Store()
    buffer = WriteBuffer("test", store.write)
    start_task(buffer.run())

    for key, item in [("a", 1), ("b", 2), ("a", 3)]:
        buffer.put(key, item)

    assert await wait_until(lambda: store.batches) == [[3, 2]]


async def test_failed_write_is_retried():
    store = Store(failure_count=3)
    buffer = WriteBuffer("test", store.write, retry_delay_seconds=0)
    buffer.put("a", 1)

    await buffer.drain()

    assert store.batches == [[1]]


async def test_item_replaced_during_a_write_is_written_next():
    batches = []

    async def write(items):
        batches.append(items)
        if items == ["first"]:
            buffer.put("a", "second")

    buffer = WriteBuffer("test", write)
    buffer.put("a", "first")

    await buffer.drain()

    assert batches == [["first"], ["second"]]


async def test_full_buffer_refuses_only_new_keys():
    store = Store()
    buffer = WriteBuffer("test", store.write, capacity=1)
    for key, item in [("a", 1), ("b", 2), ("a", 3)]:
        buffer.put(key, item)

    await buffer.drain()

    assert store.batches == [[3]]


async def test_write_in_progress_at_cancellation_completes_once():
    steps = []

    async def write(items):
        steps.append("started")
        run_task.cancel()
        await asyncio.wait([run_task])
        steps.append("completed")

    buffer = WriteBuffer("test", write)
    buffer.put("a", 1)
    run_task = asyncio.create_task(buffer.run())
    await asyncio.wait([run_task])

    await buffer.drain()

    assert steps == ["started", "completed"]
