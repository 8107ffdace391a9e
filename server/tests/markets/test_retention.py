from decimal import Decimal

from tidemark.markets.repository import list_open_interest_samples
from tidemark.markets.service import store_open_interest
from tidemark.markets.tasks import OPEN_INTEREST_RETENTION_MS, delete_expired_rows
from tidemark.sources.exchange.types import OpenInterest


async def test_only_expired_samples_are_deleted(runtime, clock):
    oldest_time = clock.time_ms - OPEN_INTEREST_RETENTION_MS
    times = (oldest_time - 1, oldest_time)
    await store_open_interest(runtime, [OpenInterest("BTCUSDT", it, Decimal(1)) for it in times])

    await delete_expired_rows(runtime)

    async with runtime.sessions() as session:
        samples = await list_open_interest_samples(session, "BTCUSDT", 0, clock.time_ms)
    assert [sample.time for sample in samples] == [oldest_time]
