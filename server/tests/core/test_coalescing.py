import asyncio

import pytest

from tests.support.waiting import wait_until
from tidemark.core.coalescing import LoadCoalescer


class CountingLoader:
    def __init__(self):
        self.load_count = 0
        self.is_released = asyncio.Event()

    async def load(self):
        self.load_count += 1
        load_number = self.load_count
        await self.is_released.wait()
        return load_number


async def test_readers_that_arrive_during_a_load_share_the_next_one():
    coalescer, loader = LoadCoalescer(), CountingLoader()
    first_read = asyncio.create_task(coalescer.get("key", loader.load))
    await wait_until(lambda: loader.load_count)

    later_reads = [asyncio.create_task(coalescer.get("key", loader.load)) for _ in range(3)]
    loader.is_released.set()

    assert await asyncio.gather(first_read, *later_reads) == [1, 2, 2, 2]


async def test_different_keys_share_nothing():
    coalescer, loader = LoadCoalescer(), CountingLoader()
    loader.is_released.set()

    assert await asyncio.gather(*(coalescer.get(key, loader.load) for key in "ab")) == [1, 2]


async def test_failed_load_does_not_affect_the_next():
    async def fail_load():
        raise LookupError

    coalescer, loader = LoadCoalescer(), CountingLoader()
    loader.is_released.set()
    with pytest.raises(LookupError):
        await coalescer.get("key", fail_load)

    assert await coalescer.get("key", loader.load) == 1
