"""PostgreSQL and Redis fail."""

import asyncio

import pytest

from fault_tests.support.outcome import verify_outcome
from fault_tests.support.traffic import ORDERS_PER_SECOND, Traffic
from fault_tests.support.waiting import wait_until_passing
from tests.support.tcp_proxy import serve_tcp_proxy

# PostgreSQL can keep the lock of a lost connection for as long as its task was allowed to run.
_HALF_OPEN_TIMEOUT_SECONDS = 240


async def get_probe_statuses(deployment):
    return [await deployment.get_status(path) for path in ("/healthz", "/readyz")]


async def test_postgres_outage_of_30_seconds_loses_nothing(deployment, traffic, postgres):
    await asyncio.to_thread(postgres.kill)
    deployment.advance_to_next_minute()
    await traffic.wait_for_orders(30 * ORDERS_PER_SECOND)

    assert await get_probe_statuses(deployment) == [200, 503]
    assert await deployment.get_status("/v1/whale-trades") == 503

    await asyncio.to_thread(postgres.start)
    await verify_outcome(traffic)


async def test_redis_restarted_empty_loses_nothing(deployment, traffic, redis):
    redis.kill()
    deployment.advance_to_next_minute()
    await traffic.wait_for_orders(5 * ORDERS_PER_SECOND)

    assert await get_probe_statuses(deployment) == [200, 503]

    await asyncio.to_thread(redis.start)
    assert (await verify_outcome(traffic)).repeated_push_count == 0


@pytest.mark.parametrize("variable_name", ["DATABASE_URL", "REDIS_URL"])
async def test_half_open_connections_hang_no_process(idle_deployment, monkeypatch, variable_name):
    async def assert_ready():
        assert await get_probe_statuses(deployment) == [200, 200]

    deployment = idle_deployment
    traffic = Traffic(deployment)
    environment = deployment.stack.environment
    deployment.kill_server_processes()
    async with serve_tcp_proxy(environment[variable_name], default_port=None) as proxy:
        monkeypatch.setitem(environment, variable_name, proxy.url)
        try:
            await deployment.start_missing_processes()
            await deployment.wait_until_streaming()
            await traffic.add_client()
            await traffic.add_devices(2)
            await traffic.start()
            await traffic.wait_for_push()

            proxy.silence_connections()
            deployment.advance_to_next_minute()

            await wait_until_passing(assert_ready)
            # Ingest loses its lock with the connection, and reports the time to regain it.
            await verify_outcome(
                traffic,
                allows_gaps=variable_name == "DATABASE_URL",
                timeout_seconds=_HALF_OPEN_TIMEOUT_SECONDS,
            )
        finally:
            await traffic.close()
            deployment.kill_server_processes()
