import asyncio

from tests.support.tcp_proxy import serve_tcp_proxy
from tidemark.core.celery import CeleryTaskQueue, build_queue_key, create_celery
from tidemark.core.task_queue import QueueName


async def test_half_open_connection_is_replaced(settings, redis):
    async with serve_tcp_proxy(settings.redis_url, default_port=6379) as proxy:
        with create_celery(settings.model_copy(update={"redis_url": proxy.url}), {}) as celery:
            task_queue = CeleryTaskQueue(celery)
            await task_queue.enqueue("before")
            proxy.silence_connections()

            async with asyncio.timeout(60):
                await task_queue.enqueue("during")
                await task_queue.enqueue("after")

    key = build_queue_key(redis.namespace, QueueName.DEFAULT)
    assert b'"task": "after"' in await redis.client.lindex(key, 0)
