import pytest
from sqlalchemy import func, select
from sqlalchemy.exc import OperationalError

from tests.support.tcp_proxy import serve_tcp_proxy
from tests.support.waiting import wait_until
from tidemark.core.database import create_database_engine, set_idle_transaction_timeout

TRY_LOCK = select(func.pg_try_advisory_xact_lock(1))


@pytest.fixture
async def proxy(settings):
    async with serve_tcp_proxy(settings.database_url, default_port=5432) as proxy:
        yield proxy


@pytest.fixture
async def engine(proxy):
    engine = create_database_engine(proxy.url, response_timeout_seconds=2)
    yield engine
    await engine.dispose()


async def test_statement_on_a_half_open_connection_fails(engine, proxy):
    async with engine.connect() as connection:
        proxy.silence_connections()

        with pytest.raises(OperationalError, match="did not answer"):
            await connection.execute(select(1))


async def test_pool_replaces_a_half_open_connection(engine, proxy):
    async with engine.connect():
        pass

    proxy.silence_connections()

    async with engine.connect() as connection:
        assert await connection.scalar(select(1)) == 1


async def test_lock_of_an_idle_transaction_is_released(engine, runtime):
    async def try_lock():
        async with runtime.engine.begin() as other_connection:
            return await other_connection.scalar(TRY_LOCK)

    set_idle_transaction_timeout(engine, 1)
    async with engine.connect() as connection:
        assert await connection.scalar(TRY_LOCK)

        assert await wait_until(try_lock)
        await connection.invalidate()
