import pytest

from tidemark.sources.exchange.rate_limit import Budget, RateLimiter
from tidemark.sources.exchange.types import RateLimitedError, RequestPriority

BUDGET = Budget("futures", 100, 600, open_interest_weight_per_symbol=4)
SYMBOL_COUNT = 5


@pytest.fixture
def limiter(redis):
    return RateLimiter(redis, "test", SYMBOL_COUNT)


async def exhaust(limiter, priority, budget=BUDGET):
    """Return the weight that was acquired before the first refusal."""
    weight = 0
    while await limiter.try_acquire(budget, 1, priority) == 0:
        weight += 1
    return weight


async def test_on_demand_requests_get_a_fifth(limiter):
    assert await exhaust(limiter, RequestPriority.ON_DEMAND) == 20


async def test_backfill_leaves_weight_for_snapshots_and_open_interest(limiter):
    assert await exhaust(limiter, RequestPriority.NORMAL) == 60
    assert await exhaust(limiter, RequestPriority.SNAPSHOT) == 10
    assert await exhaust(limiter, RequestPriority.ON_DEMAND) == 0
    assert await exhaust(limiter, RequestPriority.OPEN_INTEREST) == 4 * SYMBOL_COUNT


async def test_open_interest_beyond_its_reserve_displaces_backfill(limiter):
    await limiter.acquire(BUDGET, 80, RequestPriority.OPEN_INTEREST)

    assert await exhaust(limiter, RequestPriority.NORMAL) == 10


async def test_processes_share_a_budget(limiter, redis):
    await exhaust(limiter, RequestPriority.NORMAL)

    assert await exhaust(RateLimiter(redis, "test", SYMBOL_COUNT), RequestPriority.NORMAL) == 0


async def test_budgets_are_independent(limiter):
    await exhaust(limiter, RequestPriority.NORMAL)

    assert await exhaust(limiter, RequestPriority.NORMAL, Budget("statistics", 100, 600)) == 80


async def test_request_proceeds_once_earlier_weight_expires(limiter, redis):
    budget = Budget("short", 100, 0.12)
    await limiter.acquire(budget, 80, RequestPriority.NORMAL)

    await limiter.acquire(budget, 70, RequestPriority.NORMAL)

    key = redis.build_key("exchange-rate-limit", "test", "budget", "short")
    assert b"80" not in await redis.client.hvals(key)


async def test_request_that_would_wait_past_its_timeout_is_refused(limiter):
    await exhaust(limiter, RequestPriority.ON_DEMAND)

    with pytest.raises(RateLimitedError):
        await limiter.acquire(BUDGET, 1, RequestPriority.ON_DEMAND)


async def test_shorter_pause_does_not_replace_a_longer_one(limiter):
    await limiter.pause(3_600)
    await limiter.pause(1)

    assert await limiter.try_acquire(BUDGET, 1, RequestPriority.OPEN_INTEREST) > 3_000
