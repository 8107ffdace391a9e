"""The Redis connection and its key namespace."""

from dataclasses import dataclass

from redis.asyncio import BlockingConnectionPool, Redis

_CONNECT_TIMEOUT_SECONDS = 5
_MAX_CONNECTIONS = 50


@dataclass(frozen=True, slots=True)
class NamespacedRedis:
    """A client whose keys and channels share a prefix, so deployments can share one server."""

    client: Redis
    namespace: str

    def build_key(self, *parts: str) -> str:
        return ":".join((self.namespace, *parts))


def create_redis(url: str, namespace: str) -> NamespacedRedis:
    pool = BlockingConnectionPool.from_url(
        url,
        max_connections=_MAX_CONNECTIONS,
        socket_connect_timeout=_CONNECT_TIMEOUT_SECONDS,
        socket_keepalive=True,
    )
    return NamespacedRedis(Redis.from_pool(pool), namespace)
