"""Clients stall or arrive all at once."""

import psutil
import pytest
from redis.asyncio import Redis
from websockets.asyncio.client import connect

from fault_tests.support.live_client import CONNECT_PACKET, SOCKET_PATH, build_subscribe_packet
from fault_tests.support.outcome import verify_outcome
from fault_tests.support.waiting import wait_until_passing
from tidemark.core.redis import NamespacedRedis
from tidemark.realtime.publisher import EventPublisher
from tidemark.realtime.schemas import Topic

_CLIENT_COUNT = 2_000
_EVENT_BYTES = 100_000
_MAX_MEMORY_GROWTH_BYTES = 50_000_000


async def open_stalled_connection(api_url):
    """Return a connection that is subscribed to the summary and reads no more."""
    connection = await connect(
        api_url.replace("http", "ws") + SOCKET_PATH, ping_interval=None, proxy=None
    )
    await connection.send(CONNECT_PACKET)
    await connection.send(build_subscribe_packet("summary"))
    async for packet in connection:
        if '"ok":true' in packet:
            break
    connection.transport.pause_reading()
    return connection


async def publish_backlog(traffic, backlog_bytes):
    settings = traffic.deployment.stack.settings
    async with Redis.from_url(settings.redis_url) as client:
        publisher = EventPublisher(NamespacedRedis(client, settings.redis_namespace))
        # In parts, since Redis drops a subscriber that is 32 MB behind.
        for _ in range(10):
            payloads = ["x" * _EVENT_BYTES] * (backlog_bytes // _EVENT_BYTES // 10)
            await publisher.publish(Topic.SUMMARY, "summary", payloads)
            await traffic.wait_for_live_events()


# The smaller backlog fills the kernel's buffers but stays within the limit on unsent bytes.
@pytest.mark.parametrize("backlog_bytes", [6_000_000, 100_000_000])
async def test_stalled_client_loses_its_connection_and_its_backlog(
    deployment, traffic, backlog_bytes
):
    def is_connection_open():
        return any(item.raddr == client_address for item in api_process.net_connections())

    def get_memory_growth():
        return api_process.memory_info().rss - initial_rss

    def assert_released():
        assert not is_connection_open()
        assert get_memory_growth() < _MAX_MEMORY_GROWTH_BYTES

    api_process = psutil.Process(deployment.stack.processes["api"].pid)
    initial_rss = api_process.memory_info().rss
    connection = await open_stalled_connection(deployment.stack.api_url)
    client_address = connection.local_address
    try:
        assert is_connection_open()
        await publish_backlog(traffic, backlog_bytes)

        await wait_until_passing(assert_released)
    finally:
        connection.transport.abort()

    assert await deployment.get_client_count() == 1
    await verify_outcome(traffic)


async def test_2000_clients_reconnect_at_once(deployment, traffic):
    def assert_subscribed(subscription_count):
        assert sum(item.subscription_count >= subscription_count for item in clients) == len(
            clients
        )

    def assert_last_event_received():
        last_event = traffic.clients[0].events[-1]
        assert sum(client.events.count(last_event) == 1 for client in clients) == len(clients)

    # Each order is 2,000 frames, which this process has to read as well.
    traffic.orders_per_second = 0.5
    clients = [traffic.run_client(number=number, page_size=50) for number in range(_CLIENT_COUNT)]
    await wait_until_passing(lambda: assert_subscribed(1))

    deployment.kill("api")
    await deployment.start("api")

    await wait_until_passing(lambda: assert_subscribed(2))
    assert await deployment.get_client_count() == _CLIENT_COUNT + 1
    await verify_outcome(traffic)
    await wait_until_passing(assert_last_event_received)
