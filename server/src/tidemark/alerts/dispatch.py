"""Turns new events and closed windows into queued pushes.

A pass covers one period of the sealed log and reads the subscriptions page by page. Each page's
pushes commit together with the cursor, so each alert is queued exactly once.
"""

import time
from collections.abc import Sequence

import structlog
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from tidemark.alerts import outbox, subscriptions
from tidemark.alerts.event_cache import get_event_reader
from tidemark.alerts.outbox import DELIVER_TASK_NAME
from tidemark.alerts.rendering import render_alert
from tidemark.alerts.schemas import AlertSettings
from tidemark.alerts.selection import SHORTEST_WINDOW_MS, select_alerts
from tidemark.alerts.subscriptions import Subscription
from tidemark.core.clock import DAY_MS
from tidemark.events.log import DISPATCH_TASK_NAME, has_events_since, seal_event_log
from tidemark.events.reader import SEGMENT_MS, LoggedEvent, find_event_index, get_segment_start
from tidemark.runtime import Runtime

logger = structlog.get_logger(__name__)

PAGE_SIZE = 1_000
MAX_BACKLOG_MS = DAY_MS
"""After a longer outage, older alerts appear only in the app's history."""
LOOKBACK_EVENT_COUNT = 32
_MAX_RUN_SECONDS = 10


async def dispatch_alerts(runtime: Runtime) -> None:
    now = runtime.clock.get_time_ms()
    async with runtime.sessions() as session:
        needs_pass = await _needs_pass(session, now)
        has_due_deliveries = bool(await outbox.list_due_platforms(session, now))
    if needs_pass:
        await _run_pass(runtime)
    if has_due_deliveries:
        # Retries, and pushes whose task was lost with a worker or with Redis.
        await runtime.task_queue.enqueue(DELIVER_TASK_NAME)


async def _needs_pass(session: AsyncSession, now: int) -> bool:
    cursor = await subscriptions.get_cursor(session)
    return (
        cursor is None
        or _can_close_window(cursor.start_at, now)
        or cursor.start_at < cursor.end_at
        or await has_events_since(session, cursor.start_at)
    )


def _can_close_window(start_at: int, end_at: int) -> bool:
    return start_at // SHORTEST_WINDOW_MS < end_at // SHORTEST_WINDOW_MS


async def _run_pass(runtime: Runtime) -> None:
    """Finish an interrupted pass, if there is one, and then make one up to now."""
    async with runtime.sessions.begin() as session:
        sealed_until = await seal_event_log(session, runtime.clock)
    deadline = time.monotonic() + _MAX_RUN_SECONDS
    is_delivery_requested = False
    is_finished = False
    while not is_finished and time.monotonic() < deadline:
        async with runtime.sessions.begin() as session:
            queued_count, is_finished = await _dispatch_page(runtime, session, sealed_until)
        # A delivery run that finds a full batch requests another, so one request is enough.
        if queued_count and not is_delivery_requested:
            await runtime.task_queue.enqueue(DELIVER_TASK_NAME)
            is_delivery_requested = True
        elif is_finished and is_delivery_requested:
            # The first run may have ended between two pages.
            await runtime.task_queue.enqueue(DELIVER_TASK_NAME)
    if not is_finished:
        await runtime.task_queue.enqueue(DISPATCH_TASK_NAME)


async def _dispatch_page(
    runtime: Runtime, session: AsyncSession, sealed_until: int
) -> tuple[int, bool]:
    """Return the count of queued pushes, and whether the cursor has reached `sealed_until`."""
    cursor = await subscriptions.lock_cursor(session)
    if cursor.start_at >= sealed_until:
        return 0, True
    if cursor.start_at == cursor.end_at:
        cursor.start_at = max(cursor.start_at, sealed_until - MAX_BACKLOG_MS)
        cursor.end_at = sealed_until

    events = await _read_relevant_events(runtime, session, cursor.start_at, cursor.end_at)
    page = []
    if events:
        page = await subscriptions.list_subscriptions(
            session, cursor.last_subscription_id, PAGE_SIZE
        )
    alerts = _select_page_alerts(page, events, cursor.start_at, cursor.end_at)
    if alerts:
        await outbox.queue_deliveries(session, alerts, runtime.clock.get_time_ms())

    if len(page) == PAGE_SIZE:
        cursor.last_subscription_id = page[-1].id
    else:
        cursor.start_at, cursor.last_subscription_id = cursor.end_at, 0
    return len(alerts), cursor.start_at >= sealed_until


async def _read_relevant_events(
    runtime: Runtime, session: AsyncSession, start_at: int, end_at: int
) -> list[LoggedEvent]:
    """Return the events that can affect an alert due from `start_at` to `end_at`."""
    reader = get_event_reader(runtime)
    reader.evict_segments(start_at)
    events: list[LoggedEvent] = []
    for segment_start in range(get_segment_start(start_at), end_at, SEGMENT_MS):
        events += await reader.read_segment(session, segment_start, end_at)
    events = events[: find_event_index(events, end_at)]
    if _can_close_window(start_at, end_at):
        return events
    # Grouping treats each type on its own, so a type without a new event selects nothing.
    new_types = {logged.event.type for logged in events[find_event_index(events, start_at) :]}
    return [logged for logged in events if logged.event.type in new_types]


def _select_page_alerts(
    page: Sequence[Subscription], events: Sequence[LoggedEvent], start_at: int, end_at: int
) -> list[tuple[int, str]]:
    """Return (device id, alert JSON) pairs. Equal subscriptions share one selection."""
    selections: dict[tuple[str, int, int], list[str]] = {}
    pairs: list[tuple[int, str]] = []
    for subscription in page:
        start_index = find_event_index(events, subscription.start_at)
        end_index = find_event_index(events, subscription.end_at or end_at)
        key = (subscription.settings_json, start_index, end_index)
        if key not in selections:
            effective_events = events[start_index:end_index]
            selections[key] = _render_alerts(subscription, effective_events, start_at, end_at)
        pairs += [(subscription.device_id, alert_json) for alert_json in selections[key]]
    return pairs


def _render_alerts(
    subscription: Subscription, events: Sequence[LoggedEvent], start_at: int, end_at: int
) -> list[str]:
    try:
        settings = AlertSettings.model_validate_json(subscription.settings_json)
    except ValidationError:
        # For example a time zone that this machine lacks. It must not stop other devices.
        logger.error("stored alert settings are invalid and were skipped")
        return []
    if not _can_close_window(start_at, end_at):
        # Earlier events can only hold a new one back. In a crash the last few already do so
        # for most devices, which saves reading the whole window for each of them.
        lookback_index = find_event_index(events, start_at) - LOOKBACK_EVENT_COUNT
        if lookback_index > 0 and not select_alerts(
            events[lookback_index:], settings, end_at, start_at
        ):
            return []
    return [
        render_alert(alert, settings).model_dump_json()
        for alert in select_alerts(events, settings, end_at, start_at)
    ]
