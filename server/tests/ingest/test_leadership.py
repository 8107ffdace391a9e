import pytest

from tests.support.waiting import wait_until
from tidemark.core.database import create_database_engine
from tidemark.ingest.leadership import LeaderLock


@pytest.fixture
async def holder(database_proxy):
    engine = create_database_engine(database_proxy.url)
    lock = LeaderLock(engine, check_interval_seconds=0.01)
    await lock.acquire()
    yield lock
    await lock.release()
    await engine.dispose()


@pytest.fixture
async def standby(runtime):
    lock = LeaderLock(runtime.engine, check_interval_seconds=0.01)
    yield lock
    await lock.release()


async def test_standby_gets_the_lock_only_after_its_release(holder, standby):
    assert await standby.try_acquire() is False

    await holder.release()

    assert await wait_until(standby.try_acquire)


async def test_holder_stays_active_through_an_outage(holder, standby, database_proxy, start_task):
    loss = start_task(holder.wait_until_lost())

    database_proxy.start_outage()
    await wait_until(lambda: database_proxy.refusal_count >= 3)

    assert not loss.done()


async def test_holder_takes_the_lock_again_after_an_outage(holder, standby, database_proxy):
    database_proxy.start_outage()
    assert await holder.try_acquire() is None

    database_proxy.end_outage()

    assert await wait_until(holder.try_acquire)
    assert await standby.try_acquire() is False


async def test_holder_notices_that_a_standby_took_over(holder, standby, database_proxy, start_task):
    loss = start_task(holder.wait_until_lost())
    database_proxy.start_outage()
    await standby.acquire()

    database_proxy.end_outage()

    assert await wait_until(loss.done)
