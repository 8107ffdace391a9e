"""One stack of real processes on its own PostgreSQL and Redis, restored before each test."""

import resource
from contextlib import ExitStack
from tempfile import TemporaryDirectory

import pytest

pytest.register_assert_rewrite("fault_tests.support")

from dev.stack import StackOptions, open_stack  # noqa: E402
from fault_tests.support.deployment import (  # noqa: E402
    CLIENT_NETWORK,
    METRICS_TOKEN,
    Deployment,
    create_session,
)
from fault_tests.support.services import (  # noqa: E402
    PASSWORD,
    PostgresInstance,
    RedisInstance,
    find_free_ports,
)
from fault_tests.support.traffic import SYMBOLS, TOKEN_PREFIX, Traffic  # noqa: E402
from fault_tests.support.waiting import wait_until_passing  # noqa: E402
from tidemark.core.config import Settings  # noqa: E402
from tidemark.migrate import upgrade_database  # noqa: E402

SOURCE_KEY = "source-key-of-the-fault-tests"

_MIN_OPEN_FILE_LIMIT = 10_000
_SECRETS = (PASSWORD, METRICS_TOKEN, SOURCE_KEY, TOKEN_PREFIX, CLIENT_NETWORK)


@pytest.fixture(scope="session", autouse=True)
def _raise_open_file_limit():
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    resource.setrlimit(resource.RLIMIT_NOFILE, (max(soft_limit, _MIN_OPEN_FILE_LIMIT), hard_limit))


def _run_instance(instance_class):
    # pytest's own temporary directories are closed to the postgres user.
    with TemporaryDirectory(prefix="tidemark-faults-") as directory, ExitStack() as cleanup:
        instance = instance_class(directory)
        cleanup.callback(instance.kill)
        instance.start()
        yield instance


@pytest.fixture(scope="session")
def postgres():
    yield from _run_instance(PostgresInstance)


@pytest.fixture(scope="session")
def redis():
    yield from _run_instance(RedisInstance)


@pytest.fixture(scope="session")
def log_file(tmp_path_factory):
    return tmp_path_factory.mktemp("logs") / "processes.log"


@pytest.fixture(scope="session")
def stack(postgres, redis, log_file):
    settings = Settings(database_url=postgres.url, redis_url=redis.url, sources_file=None)
    upgrade_database(settings.database_url)
    with log_file.open("ab") as output:
        options = StackOptions(
            api_port=find_free_ports(2)[0], symbol_count=10, has_ambient_events=False, output=output
        )
        with open_stack(settings, options) as stack:
            stack.environment |= {
                "LOG_LEVEL": "DEBUG",
                "METRICS_TOKEN": METRICS_TOKEN,
                "SOURCE_KEY": SOURCE_KEY,
                "TRUSTED_PROXIES": "127.0.0.1",
            }
            sources_file = stack.settings.sources_file
            sources_toml = sources_file.read_text(encoding="utf-8")
            keyed_toml = sources_toml.replace(
                "/coins/markets?", "/coins/markets?key=${SOURCE_KEY}&"
            )
            sources_file.write_text(keyed_toml, encoding="utf-8")
            stack.start_upstream()
            yield stack


@pytest.fixture
async def idle_deployment(stack, postgres, redis, log_file):
    """A deployment whose server processes are as the previous test left them."""
    postgres.start()
    redis.start()
    async with create_session() as session:
        deployment = Deployment(stack, log_file, session)
        await deployment.control_exchange("reset")
        await deployment.set_push_delay(0)
        await deployment.execute_sql("DELETE FROM devices")
        yield deployment
    exited_names = {name for name, process in stack.processes.items() if process.poll() is not None}
    deployment.kill(*exited_names | stack.processes.keys() - {"upstream", *stack.commands})
    log = deployment.read_log()
    print(log[-20_000:])
    assert [secret for secret in _SECRETS if secret in log] == []


@pytest.fixture
async def deployment(idle_deployment):
    """A healthy deployment with one process of each kind."""
    deployment = idle_deployment
    await deployment.start_missing_processes()
    await deployment.wait_until_streaming()

    async def assert_candles_stored():
        rows = await deployment.execute_sql(
            "SELECT symbol FROM candles WHERE interval = 'MINUTE_1'"
        )
        if not (is_stored := {row["symbol"] for row in rows} >= set(SYMBOLS)):
            deployment.advance_to_next_minute()
        assert is_stored

    # The backfill repairs a symbol's minutes only from its first stored one.
    await wait_until_passing(assert_candles_stored)
    return deployment


@pytest.fixture
async def idle_traffic(deployment):
    """One client and two devices. The test starts the orders."""
    traffic = Traffic(deployment)
    try:
        await traffic.add_client()
        await traffic.add_devices(2)
        yield traffic
    finally:
        await traffic.close()


@pytest.fixture
async def traffic(idle_traffic):
    await idle_traffic.start()
    return idle_traffic
