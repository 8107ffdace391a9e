import asyncio

import pytest


@pytest.mark.parametrize("iteration_count", range(1, 9))
async def test_command_never_swallows_a_cancellation(redis, iteration_count):
    async def ping_until_cancelled():
        while not asyncio.current_task().cancelling():
            await redis.client.ping()

    await redis.client.ping()
    task = asyncio.create_task(ping_until_cancelled())
    for _ in range(iteration_count):
        await asyncio.sleep(0)

    task.cancel()

    with pytest.raises(asyncio.CancelledError):
        await task
    assert await redis.client.echo("next") == b"next"
