"""The wheel, installed outside the checkout with only its declared dependencies."""

import asyncio
import subprocess
import sys
from pathlib import Path

import pytest
from alembic import command

from dev.databases import create_database, replace_database_name
from dev.stack import Stack, StackOptions
from fault_tests.support.deployment import Deployment
from fault_tests.support.services import find_free_ports
from fault_tests.support.waiting import wait_until_passing
from tidemark.migrate import build_alembic_config

_SERVER_DIRECTORY = Path(__file__).parents[1]
_INSTALL_TIMEOUT_SECONDS = 900
# The first revision that has the table.
_LIQUIDATIONS_REVISION = "0003"
_INSERT_LIQUIDATIONS = """
    INSERT INTO liquidations (id, symbol, side, notional_usd, time, price, is_large)
    SELECT number::text, 'BTCUSDT', 'long', 1000, %s - number, 100000, false
    FROM generate_series(1, 100) AS number
"""


class InstalledStack(Stack):
    """Runs the installed `tidemark` command, with no stand-in handed in."""

    def __init__(self, settings, options, directory, executable):
        super().__init__(settings, options, directory)
        self._directory = directory
        self._executable = executable

    def start_command(self, name, arguments):
        self.start_process(name, [self._executable, *arguments.split()], self._directory)


@pytest.fixture(scope="module")
def executable(tmp_path_factory):
    def run_command(*arguments):
        subprocess.run(arguments, cwd=directory, check=True, timeout=_INSTALL_TIMEOUT_SECONDS)

    directory = tmp_path_factory.mktemp("installation")
    run_command("poetry", "-C", _SERVER_DIRECTORY, "build", "--format=wheel", "-o", directory)
    run_command(sys.executable, "-m", "venv", "environment")
    run_command("environment/bin/pip", "install", "-q", "--no-compile", *directory.glob("*.whl"))
    return directory / "environment/bin/tidemark"


@pytest.fixture
def installed_deployment(idle_deployment, executable, log_file, tmp_path):
    """A deployment without processes, whose database is several revisions behind."""
    idle_deployment.kill_server_processes()
    shared_stack = idle_deployment.stack
    database_url = replace_database_name(shared_stack.settings.database_url, "installed")
    create_database(database_url)
    command.upgrade(build_alembic_config(database_url), _LIQUIDATIONS_REVISION)
    settings = shared_stack.settings.model_copy(
        update={"database_url": database_url, "redis_namespace": "installed", "sources_file": None}
    )
    options = StackOptions(
        api_port=find_free_ports(2)[0], symbol_count=10, output=shared_stack.options.output
    )
    stack = InstalledStack(settings, options, tmp_path, executable)
    yield Deployment(stack, log_file, idle_deployment.session)
    stack.stop()


async def test_wheel_migrates_a_populated_database_and_runs_every_process(installed_deployment):
    async def assert_serving():
        liquidations = await deployment.request_api("/v1/liquidations?limit=200")
        assert {item["id"] for item in liquidations["items"]} >= set(map(str, range(1, 101)))
        sources = await deployment.get_sources()
        assert [source_id for source_id, source in sources.items() if source["isStale"]] == []
        chart = await deployment.request_api("/v1/symbols/ADAUSDT/chart?interval=1h&limit=10")
        assert len(chart["candles"]) >= 10

    deployment = installed_deployment
    stack = deployment.stack
    await deployment.execute_sql(_INSERT_LIQUIDATIONS, stack.clock.get_time_ms())

    stack.start_command("migrate", "migrate")
    assert await asyncio.to_thread(stack.processes.pop("migrate").wait) == 0
    await asyncio.to_thread(stack.start_all)

    await wait_until_passing(assert_serving)
    exit_codes = {name: await deployment.terminate(name) for name in stack.commands}
    assert exit_codes == dict.fromkeys(stack.commands, 0)
    assert "Traceback" not in deployment.read_log()
