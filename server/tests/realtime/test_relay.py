import asyncio

from tests.support.tcp_proxy import serve_tcp_proxy
from tests.support.waiting import wait_until
from tidemark.core.redis import create_redis
from tidemark.realtime.publisher import EventPublisher
from tidemark.realtime.relay import relay_events
from tidemark.realtime.schemas import Topic


class RecordingGateway:
    def __init__(self):
        self.packets = []
        self.disconnected_topics = []

    async def broadcast(self, _subscription, packet):
        self.packets.append(packet)

    async def disconnect_subscribers(self, subscription):
        self.disconnected_topics.append(subscription.topic)


async def test_half_open_subscription_is_replaced_and_whale_clients_refetch(settings, redis):
    async def is_relayed(payload):
        await EventPublisher(redis).publish(Topic.WHALES, "whale", [payload])
        return any(payload.encode() in packet for packet in gateway.packets)

    gateway = RecordingGateway()
    async with (
        serve_tcp_proxy(settings.redis_url, default_port=6379) as proxy,
        asyncio.TaskGroup() as tasks,
    ):
        proxied_redis = create_redis(proxy.url, redis.namespace)
        task = tasks.create_task(relay_events(proxied_redis, gateway, timeout_seconds=0.5))
        await wait_until(lambda: is_relayed("before"))

        proxy.silence_connections()

        await wait_until(lambda: is_relayed("after"))
        task.cancel()
    await proxied_redis.client.aclose()

    assert set(gateway.disconnected_topics) == {Topic.WHALES}
