"""Replays the event log for given settings, for history recovery and the preview."""

import asyncio
from collections import deque

from tidemark.alerts.event_cache import get_event_reader
from tidemark.alerts.rendering import render_alert
from tidemark.alerts.schemas import AlertMatches, AlertMatchRequest
from tidemark.alerts.selection import SelectedAlert, select_alerts
from tidemark.events.log import EVENT_RETENTION_MS, get_sealed_until
from tidemark.events.reader import SEGMENT_MS, find_event_index, get_segment_start
from tidemark.runtime import Runtime, cache_per_runtime


@cache_per_runtime
def _get_selection_lock(_: Runtime) -> asyncio.Lock:
    return asyncio.Lock()


async def find_alert_matches(runtime: Runtime, request: AlertMatchRequest) -> AlertMatches:
    reader = get_event_reader(runtime)
    async with runtime.sessions() as session:
        sealed_until = await get_sealed_until(session)
        now = max(runtime.clock.get_time_ms(), sealed_until)
        reader.evict_segments(now - EVENT_RETENTION_MS)
        effective_at = request.effective_at or 0
        since = max(request.since, effective_at, now - EVENT_RETENTION_MS)
        segments = [
            await reader.read_segment(session, start, sealed_until)
            for start in range(get_segment_start(since), now + 1, SEGMENT_MS)
        ]

    newest_alerts: deque[SelectedAlert] = deque(maxlen=request.limit)
    total_count = 0
    for events in segments:
        # However many callers there are, one segment runs per iteration of the event loop.
        async with _get_selection_lock(runtime):
            effective_events = events[find_event_index(events, effective_at) :]
            alerts = select_alerts(effective_events, request.settings, now, since)
            await asyncio.sleep(0)
        newest_alerts.extend(alerts)
        total_count += len(alerts)
    return AlertMatches(
        items=[render_alert(alert, request.settings) for alert in reversed(newest_alerts)],
        total_count=total_count,
        # An event can still be appended between the seal and now.
        until=max(request.since, sealed_until),
    )
