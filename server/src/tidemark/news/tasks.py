import asyncio
from functools import partial

from tidemark.core.clock import DAY_MS
from tidemark.core.task_queue import QueueName
from tidemark.freshness.polling import poll_source
from tidemark.news import repository
from tidemark.news.items import build_news_item
from tidemark.runtime import TaskDefinition, WorkerRuntime
from tidemark.sources.documents.config import NewsSource
from tidemark.sources.documents.feed import fetch_feed

RETENTION_MS = 90 * DAY_MS


async def _refresh_feed(runtime: WorkerRuntime, source: NewsSource) -> None:
    entries = await fetch_feed(runtime.documents, source)
    now_ms = runtime.clock.get_time_ms()
    items = [build_news_item(entry, source, now_ms) for entry in entries]
    async with runtime.sessions.begin() as session:
        await repository.save_items(session, items, now_ms)


async def refresh_feeds(runtime: WorkerRuntime) -> None:
    await asyncio.gather(
        *(
            poll_source(
                runtime, feed.id, feed.refresh_interval_ms, partial(_refresh_feed, runtime, feed)
            )
            for feed in runtime.sources.news
        )
    )


async def delete_old_items(runtime: WorkerRuntime) -> None:
    async with runtime.sessions.begin() as session:
        await repository.delete_items(session, runtime.clock.get_time_ms() - RETENTION_MS)


TASKS = [
    TaskDefinition("news.refresh_feeds", refresh_feeds, QueueName.FETCH, interval_seconds=15),
    TaskDefinition("news.delete_old_items", delete_old_items, interval_seconds=3600),
]
