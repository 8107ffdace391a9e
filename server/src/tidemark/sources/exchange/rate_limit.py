"""The exchange's rate limits, shared by all processes through Redis."""

import asyncio
import math
from dataclasses import dataclass

from tidemark.core.clock import SECOND_MS
from tidemark.core.redis import NamespacedRedis
from tidemark.sources.exchange.types import RateLimitedError, RequestPriority

# The rest of a limit absorbs the delay between acquiring weight and the exchange counting it.
_USABLE_SHARE = 0.9
_ON_DEMAND_SHARE = 0.2
# History requests leave this share to snapshot and on-demand requests.
_INTERACTIVE_SHARE = 0.1
_MAX_OPEN_INTEREST_SHARE = 0.6

_ON_DEMAND_TIMEOUT_SECONDS = 2
_DEFAULT_TIMEOUT_SECONDS = 75
_SLOTS_PER_WINDOW = 60

# A sliding window of weight per "<slot>:<priority>" field. Returns 0 if the weight was acquired,
# else the milliseconds until the pause ends or the oldest slot expires.
_ACQUIRE_SCRIPT = """
local pause_ms = redis.call('PTTL', KEYS[2])
if pause_ms > 0 then return pause_ms end

local priority, weight = ARGV[1], tonumber(ARGV[2])
local slot_ms, slot_count = tonumber(ARGV[3]), tonumber(ARGV[4])
local time = redis.call('TIME')
local now_ms = time[1] * 1000 + math.floor(time[2] / 1000)
local current_slot = math.floor(now_ms / slot_ms)

local total, shared, own, oldest_slot = weight, weight, weight, current_slot
local fields = redis.call('HGETALL', KEYS[1])
for index = 1, #fields, 2 do
  local slot, slot_priority = string.match(fields[index], '(%d+):(.+)')
  if tonumber(slot) < current_slot - slot_count then
    redis.call('HDEL', KEYS[1], fields[index])
  else
    local used = tonumber(fields[index + 1])
    total = total + used
    if slot_priority ~= 'open_interest' then shared = shared + used end
    if slot_priority == priority then own = own + used end
    oldest_slot = math.min(oldest_slot, tonumber(slot))
  end
end
if total > tonumber(ARGV[5]) or shared > tonumber(ARGV[6]) or own > tonumber(ARGV[7]) then
  return (oldest_slot + slot_count + 1) * slot_ms - now_ms
end

redis.call('HINCRBY', KEYS[1], string.format('%d:%s', current_slot, priority), weight)
redis.call('PEXPIRE', KEYS[1], (slot_count + 1) * slot_ms)
return 0
"""

_PAUSE_SCRIPT = """
if redis.call('PTTL', KEYS[1]) < tonumber(ARGV[1]) then
  redis.call('SET', KEYS[1], 1, 'PX', ARGV[1])
end
"""


@dataclass(frozen=True, slots=True)
class Budget:
    """One limit that the exchange counts per IP address."""

    name: str
    weight_limit: int
    window_seconds: float
    # Weight per window that is reserved for polling the open interest of one symbol.
    open_interest_weight_per_symbol: int = 0


def compute_ceilings(
    budget: Budget, priority: RequestPriority, symbol_count: int
) -> tuple[int, int, int]:
    """Return the weight per window up to which a request of `priority` is admitted.

    The ceilings apply to all requests, to all but open-interest requests, and to its own priority.
    """
    limit = budget.weight_limit
    total = int(limit * _USABLE_SHARE)
    if priority is RequestPriority.OPEN_INTEREST:
        return total, total, total
    reserved = min(
        symbol_count * budget.open_interest_weight_per_symbol, int(limit * _MAX_OPEN_INTEREST_SHARE)
    )
    shared = total - reserved
    if priority is RequestPriority.NORMAL:
        shared -= int(limit * _INTERACTIVE_SHARE)
    own = int(limit * _ON_DEMAND_SHARE) if priority is RequestPriority.ON_DEMAND else shared
    return total, shared, own


class RateLimiter:
    def __init__(self, redis: NamespacedRedis, exchange_name: str, symbol_count: int) -> None:
        self._key_prefix = redis.build_key("exchange-rate-limit", exchange_name)
        self._pause_key = f"{self._key_prefix}:pause"
        self._symbol_count = symbol_count
        self._acquire_script = redis.client.register_script(_ACQUIRE_SCRIPT)
        self._pause_script = redis.client.register_script(_PAUSE_SCRIPT)

    async def acquire(self, budget: Budget, weight: int, priority: RequestPriority) -> None:
        """Wait for `weight`, or raise `RateLimitedError` if the wait would exceed the timeout."""
        is_on_demand = priority is RequestPriority.ON_DEMAND
        remaining_seconds: float = (
            _ON_DEMAND_TIMEOUT_SECONDS if is_on_demand else _DEFAULT_TIMEOUT_SECONDS
        )
        while delay_seconds := await self.try_acquire(budget, weight, priority):
            if delay_seconds > remaining_seconds:
                raise RateLimitedError(delay_seconds)
            remaining_seconds -= delay_seconds
            await asyncio.sleep(delay_seconds)

    async def try_acquire(self, budget: Budget, weight: int, priority: RequestPriority) -> float:
        """Return 0 if `weight` was acquired, else the seconds to wait before the next attempt."""
        slot_ms = math.ceil(budget.window_seconds * SECOND_MS / _SLOTS_PER_WINDOW)
        ceilings = compute_ceilings(budget, priority, self._symbol_count)
        delay_ms: int = await self._acquire_script(
            keys=[f"{self._key_prefix}:budget:{budget.name}", self._pause_key],
            args=[priority.value, weight, slot_ms, _SLOTS_PER_WINDOW, *ceilings],
        )
        return delay_ms / SECOND_MS

    async def pause(self, seconds: float) -> None:
        """Suspend every process's requests. A longer pause in effect is kept."""
        duration_ms = max(1, math.ceil(seconds * SECOND_MS))
        await self._pause_script(keys=[self._pause_key], args=[duration_ms])
