"""How far the active ingest process is behind exchange time."""

from tidemark.core.redis import NamespacedRedis

_KEY_PARTS = ("ingest", "lag_ms")
_TTL_SECONDS = 15


async def save_ingest_lag_ms(redis: NamespacedRedis, lag_ms: int) -> None:
    await redis.client.set(redis.build_key(*_KEY_PARTS), lag_ms, ex=_TTL_SECONDS)


async def get_ingest_lag_ms(redis: NamespacedRedis) -> int | None:
    """Return None while no ingest process is active."""
    value = await redis.client.get(redis.build_key(*_KEY_PARTS))
    return None if value is None else int(value)
