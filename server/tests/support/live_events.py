import json


class LiveEventReader:
    """Reads what `EventPublisher` sent through Redis."""

    def __init__(self, redis, pubsub):
        self._redis = redis
        self._pubsub = pubsub
        self._events = []

    async def read_payloads(self, event_name):
        """Return the payloads of every `event_name` event published so far."""
        end_channel = self._redis.build_key("live", "end-of-events")
        await self._redis.client.publish(end_channel, b"")
        async for message in self._pubsub.listen():
            if message["channel"].decode() == end_channel:
                break
            self._events.append(json.loads(message["data"][1:]))
        return [payload for name, payload in self._events if name == event_name]
