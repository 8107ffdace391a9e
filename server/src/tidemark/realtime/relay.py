"""Forwards the events published through Redis to this process's subscribers."""

import asyncio

import structlog
from redis.exceptions import RedisError

from tidemark.core.redis import NamespacedRedis
from tidemark.realtime.gateway import SocketGateway
from tidemark.realtime.publisher import build_channel_name
from tidemark.realtime.schemas import Topic, TopicSubscription

_RECONNECT_DELAY_SECONDS = 1

logger = structlog.get_logger(__name__)


async def relay_events(redis: NamespacedRedis, gateway: SocketGateway) -> None:
    """Run until cancelled, reconnecting to Redis when the connection is lost."""
    subscriptions = {
        build_channel_name(redis, topic).encode(): TopicSubscription(topic=topic) for topic in Topic
    }
    has_missed_events = False
    while True:
        try:
            async with redis.client.pubsub(ignore_subscribe_messages=True) as pubsub:
                await pubsub.subscribe(*subscriptions)
                if has_missed_events:
                    # The next tick replaces a missed ticker, but a missed whale trade is only
                    # recovered by the refetch that follows a client's reconnect.
                    await gateway.disconnect_subscribers(TopicSubscription(topic=Topic.WHALES))
                async for message in pubsub.listen():
                    await gateway.broadcast(subscriptions[message["channel"]], message["data"])
        except RedisError as error:
            logger.warning("live event channel lost", error_type=type(error).__name__)
            has_missed_events = True
            await asyncio.sleep(_RECONNECT_DELAY_SECONDS)
