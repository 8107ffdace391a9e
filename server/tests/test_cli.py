import asyncio
import os
import sys
from pathlib import Path

import pytest

from dev.clock import AdvanceableClock
from dev.upstream.app import create_upstream_app
from dev.upstream.exchange import ExchangeOptions
from dev.upstream.sources_file import build_sources_toml

COMMAND = Path(sys.executable).with_name("tidemark")


@pytest.fixture
def run_command(settings):
    async def run_process(*arguments, **variables):
        process = await asyncio.create_subprocess_exec(
            COMMAND,
            *arguments,
            env={
                **os.environ,
                "DATABASE_URL": settings.database_url,
                "REDIS_URL": settings.redis_url,
                "REDIS_NAMESPACE": settings.redis_namespace,
                **variables,
            },
            stdout=asyncio.subprocess.PIPE,
            stderr=asyncio.subprocess.STDOUT,
        )
        output, _ = await process.communicate()
        return process.returncode, output.decode().splitlines()

    return run_process


@pytest.mark.parametrize(
    ("name", "scheme"), [("DATABASE_URL", "postgresql"), ("REDIS_URL", "redis")]
)
async def test_unreachable_service_gives_one_line_that_names_the_setting(
    run_command, closed_port, name, scheme
):
    url = f"{scheme}://user:secret@127.0.0.1:{closed_port}/0"

    exit_code, [line] = await run_command("api", **{name: url})

    assert exit_code == 1
    assert line.startswith(f"error: {name}: cannot reach")
    assert "secret" not in line


async def test_check_sources_reports_only_the_broken_source_as_failed(
    run_command, serve_app, tmp_path
):
    clock = AdvanceableClock(tmp_path / "clock")
    base_url = await serve_app(create_upstream_app(clock, ExchangeOptions()))
    sources_file = tmp_path / "sources.toml"
    sources_file.write_text(build_sources_toml(base_url, 100).replace("wire/feed", "wire/moved"))

    exit_code, lines = await run_command("check-sources", SOURCES_FILE=str(sources_file))

    failures = [" ".join(line.split()) for line in lines if not line.startswith("ok")]
    assert (exit_code, failures) == (1, ["FAILED news.Demo Wire HTTP status 404"])
    assert len(lines) > 20
