import pytest

from tidemark.core.clock import HOUR_MS, MINUTE_MS, SECOND_MS
from tidemark.freshness.polling import poll_source
from tidemark.freshness.repository import record_gap
from tidemark.sources.config import SourcesConfig
from tidemark.sources.documents.errors import SourceError

SOURCE_ID = "news.Example"


class Refresh:
    def __init__(self, error=None):
        self.error = error
        self.call_count = 0

    async def __call__(self):
        self.call_count += 1
        if self.error:
            raise self.error


@pytest.fixture
def sources():
    feed = {"name": "Example", "url": "http://localhost/rss", "region": "foreign"}
    return SourcesConfig.model_validate({"news": [feed]})


async def poll_after_delays(runtime, refresh, delays_ms):
    for delay_ms in delays_ms:
        runtime.clock.advance(delay_ms)
        await poll_source(runtime, SOURCE_ID, MINUTE_MS, refresh)


async def get_status(client):
    return (await client.get("/v1/sources")).json()["items"][0]


async def test_source_is_read_once_per_interval(runtime):
    refresh = Refresh()
    await poll_after_delays(runtime, refresh, [0, MINUTE_MS - 1, 1])
    assert refresh.call_count == 2


async def test_failed_source_is_retried_before_its_interval(runtime):
    refresh = Refresh(SourceError("HTTP status 500"))
    await poll_after_delays(runtime, refresh, [0, 15 * SECOND_MS])
    assert refresh.call_count == 2


async def test_retry_after_delays_the_next_attempt(runtime):
    refresh = Refresh(SourceError("HTTP status 429", retry_after_ms=10 * MINUTE_MS))
    await poll_after_delays(runtime, refresh, [0, 10 * MINUTE_MS - 1])
    assert refresh.call_count == 1


async def test_unexpected_error_counts_as_a_failure(runtime, client):
    await poll_after_delays(runtime, Refresh(KeyError("title")), [0])
    assert (await get_status(client))["updatedAt"] is None


async def test_source_is_fresh_after_a_success(runtime, client):
    await poll_after_delays(runtime, Refresh(), [0])
    assert (await get_status(client))["isStale"] is False


async def test_source_becomes_stale_without_successes(runtime, client, clock):
    await poll_after_delays(runtime, Refresh(), [0])
    clock.advance(HOUR_MS)
    assert (await get_status(client))["isStale"] is True


async def test_gap_is_reported_with_its_source(runtime, client, clock):
    start_time, end_time = clock.time_ms - MINUTE_MS, clock.time_ms
    async with runtime.sessions.begin() as session:
        await record_gap(session, SOURCE_ID, start_time, end_time)
    assert (await get_status(client))["gaps"] == [{"startTime": start_time, "endTime": end_time}]
