"""The Redis connection and its key namespace."""

import asyncio
from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any

from redis.asyncio import BlockingConnectionPool, Connection, Redis, SSLConnection
from redis.asyncio.connection import parse_url

REDIS_TIMEOUT_SECONDS = 5

_MAX_CONNECTIONS = 50


@dataclass(frozen=True, slots=True)
class NamespacedRedis:
    """A client whose keys and channels share a prefix, so deployments can share one server."""

    client: Redis
    namespace: str

    def build_key(self, *parts: str) -> str:
        return ":".join((self.namespace, *parts))


class _CancellableConnection(Connection):
    """Raises the cancellation that `asyncio.wait_for` drops in redis-py's send on Python 3.11.

    Without it, a loop that is cancelled during a command keeps running (CPython issue 86296).
    """

    async def send_packed_command(
        self, command: bytes | str | Iterable[bytes], check_health: bool = True
    ) -> None:
        task = asyncio.current_task()
        assert task is not None
        cancellation_count = task.cancelling()
        await super().send_packed_command(command, check_health)
        if task.cancelling() > cancellation_count:
            # The next user of the connection must not read this command's reply.
            await self.disconnect(nowait=True)
            raise asyncio.CancelledError


class _CancellableSslConnection(_CancellableConnection, SSLConnection):
    pass


def create_redis(url: str, namespace: str) -> NamespacedRedis:
    is_ssl = url.startswith("rediss:")
    options: dict[str, Any] = {
        "max_connections": _MAX_CONNECTIONS,
        "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        "socket_timeout": REDIS_TIMEOUT_SECONDS,
        "socket_keepalive": True,
        **parse_url(url),
        "connection_class": _CancellableSslConnection if is_ssl else _CancellableConnection,
    }
    return NamespacedRedis(Redis.from_pool(BlockingConnectionPool(**options)), namespace)
