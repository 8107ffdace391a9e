"""Enqueues fetches of the exchange data that a client waits for.

A request holds a slot in Redis until its task ends. Equal requests share a slot and the slots are
few, which bounds the worker queue whatever the clients request.
"""

import asyncio
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Literal

from tidemark.charts.series import DEFAULT_PAGE_SIZE, SeriesQuery
from tidemark.core.clock import MINUTE_MS, SECOND_MS
from tidemark.core.task_queue import TaskArgument
from tidemark.runtime import Runtime

FETCH_CANDLES_TASK_NAME = "charts.fetch_candles"
FETCH_DERIV_STATS_TASK_NAME = "charts.fetch_deriv_stats"

SLOT_TTL_SECONDS = 15
MAX_SLOT_COUNT = 8
# Older pages are unlimited in number, so they must leave slots and rate limit to the latest pages.
MAX_OLDER_PAGE_SLOT_COUNT = 4
MAX_OLDER_PAGES_PER_MINUTE = 40

_RETRY_DELAY_MS = 2 * SECOND_MS
_POLL_INTERVAL_SECONDS = 0.05

Admission = Literal["enqueued", "pending", "refused"]

# KEYS[1] is a sorted set of slots by expiry time; KEYS[2] counts requests against a quota.
_ACQUIRE_SLOT_SCRIPT = """
local slot, now_ms, ttl_ms = ARGV[1], tonumber(ARGV[2]), tonumber(ARGV[3])
local max_slot_count, quota = tonumber(ARGV[4]), tonumber(ARGV[5])
redis.call('ZREMRANGEBYSCORE', KEYS[1], '-inf', now_ms)
if redis.call('ZSCORE', KEYS[1], slot) then return 'pending' end
if redis.call('ZCARD', KEYS[1]) >= max_slot_count then return 'refused' end
if quota > 0 then
  local request_count = redis.call('INCR', KEYS[2])
  redis.call('EXPIRE', KEYS[2], 60)
  if request_count > quota then return 'refused' end
end
redis.call('ZADD', KEYS[1], now_ms + ttl_ms, slot)
return 'enqueued'
"""


@dataclass(frozen=True, slots=True)
class FetchRequest:
    task_name: str
    slot: str
    """Passed to the task before `arguments`."""
    arguments: tuple[TaskArgument, ...]
    is_older_page: bool = False


def build_candle_request(query: SeriesQuery, is_older_page: bool = False) -> FetchRequest:
    slot = f"{query.symbol}:{query.interval.name}:{'older' if is_older_page else 'latest'}"
    # One fetch then serves the chart, the stats and the live feed of a newly opened screen.
    page_size = query.page_size if is_older_page else max(query.page_size, DEFAULT_PAGE_SIZE)
    arguments = (query.symbol, query.interval.name, page_size, query.end_time)
    return FetchRequest(FETCH_CANDLES_TASK_NAME, slot, arguments, is_older_page)


def build_deriv_stats_request(symbol: str) -> FetchRequest:
    return FetchRequest(FETCH_DERIV_STATS_TASK_NAME, f"{symbol}:stats", (symbol,))


def _build_slots_key(runtime: Runtime) -> str:
    return runtime.redis.build_key("on-demand", "slots")


async def submit_request(runtime: Runtime, request: FetchRequest) -> Admission:
    now_ms = runtime.clock.get_time_ms()
    quota_key = runtime.redis.build_key("on-demand", "older-pages", str(now_ms // MINUTE_MS))
    limits = (
        (MAX_OLDER_PAGE_SLOT_COUNT, MAX_OLDER_PAGES_PER_MINUTE)
        if request.is_older_page
        else (MAX_SLOT_COUNT, 0)
    )
    result = await runtime.redis.client.register_script(_ACQUIRE_SLOT_SCRIPT)(
        keys=[_build_slots_key(runtime), quota_key],
        args=[request.slot, now_ms, SLOT_TTL_SECONDS * SECOND_MS, *limits],
    )
    admission: Admission = result.decode()
    if admission == "enqueued":
        await runtime.task_queue.enqueue(request.task_name, request.slot, *request.arguments)
    return admission


async def wait_for_slot_release(runtime: Runtime, request: FetchRequest) -> None:
    """Return when the request's task has ended, and after one poll interval at the earliest."""
    while True:
        await asyncio.sleep(_POLL_INTERVAL_SECONDS)
        expires_at = await runtime.redis.client.zscore(_build_slots_key(runtime), request.slot)
        if expires_at is None or expires_at <= runtime.clock.get_time_ms():
            return


async def run_in_slot(runtime: Runtime, slot: str, fetch: Callable[[], Awaitable[bool]]) -> None:
    """Run `fetch`, which returns whether it succeeded. A failure delays the next attempt."""
    is_successful = False
    try:
        is_successful = await fetch()
    finally:
        key = _build_slots_key(runtime)
        if is_successful:
            await runtime.redis.client.zrem(key, slot)
        else:
            retry_at = runtime.clock.get_time_ms() + _RETRY_DELAY_MS
            await runtime.redis.client.zadd(key, {slot: retry_at}, xx=True)
