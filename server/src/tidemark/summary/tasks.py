import asyncio
from functools import partial

from tidemark.core.task_queue import QueueName
from tidemark.freshness.polling import poll_source
from tidemark.realtime.schemas import Topic
from tidemark.runtime import TaskDefinition, WorkerRuntime
from tidemark.sources.documents.config import SummarySource
from tidemark.summary import repository
from tidemark.summary.figures import fetch_figures
from tidemark.summary.service import load_summary


async def _refresh_source(runtime: WorkerRuntime, source: SummarySource) -> None:
    figures = await fetch_figures(runtime.documents, source, runtime.clock.get_time_ms())
    async with runtime.sessions.begin() as session:
        await repository.save_figures(session, figures)


async def refresh_summary(runtime: WorkerRuntime) -> None:
    previous_summary = await load_summary(runtime)
    await asyncio.gather(
        *(
            poll_source(
                runtime, kind, source.refresh_interval_ms, partial(_refresh_source, runtime, source)
            )
            for kind, source in runtime.sources.summary.get_configured_sources().items()
        )
    )
    summary = await load_summary(runtime)
    if summary != previous_summary:
        await runtime.publisher.publish(Topic.SUMMARY, "summary", [summary])


TASKS = [TaskDefinition("summary.refresh", refresh_summary, QueueName.FETCH, interval_seconds=10)]
