"""Runs the whole server for development: `python -m dev.run`."""

import asyncio
import os
import signal
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from types import FrameType

import typer
from sqlalchemy import make_url

from dev.databases import (
    create_database,
    create_scratch_storage,
    get_database_url,
    get_redis_url,
    replace_database_name,
)
from dev.stack import Stack, StackOptions, open_stack
from dev.upstream.exchange import ExchangeOptions, ExchangeSimulator
from dev.whale_fixtures import seed_whale_fixtures
from dev.whale_history import seed_whale_history
from tidemark.bootstrap import open_runtime
from tidemark.core.config import Settings, load_settings
from tidemark.core.errors import ConfigurationError
from tidemark.migrate import upgrade_database
from tidemark.preflight import check_redis, report_unreachable_database
from tidemark.sources.config import load_sources

_STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM, signal.SIGHUP)


@contextmanager
def _open_development_storage() -> Iterator[Settings]:
    """Yield the settings of the development database; real sources get a separate one."""
    settings = load_settings()
    name = make_url(settings.database_url).database or "tidemark_dev"
    sources_file = settings.sources_file
    if sources_file is not None:
        name += "_live"
        # npm records where it was called; Poetry runs this module from `server/`.
        sources_file = Path(os.environ.get("INIT_CWD", "."), sources_file).resolve()
        load_sources(sources_file)
    database_url = replace_database_name(settings.database_url, name)
    create_database(database_url)
    upgrade_database(database_url)
    yield settings.model_copy(
        update={"database_url": database_url, "redis_namespace": name, "sources_file": sources_file}
    )


async def _seed_fixtures(stack: Stack) -> None:
    async with open_runtime(stack.settings, stack.clock) as runtime:
        await seed_whale_fixtures(runtime)
        if stack.options.has_ambient_events:
            await seed_whale_history(runtime, ExchangeSimulator(stack.clock, ExchangeOptions()))


def _interrupt_once(_signal_number: int, _frame: FrameType | None) -> None:
    """Ignore further signals, which would abort the shutdown and leave processes running."""
    for stop_signal in _STOP_SIGNALS:
        signal.signal(stop_signal, signal.SIG_IGN)
    raise KeyboardInterrupt


def _run_stack(options: StackOptions, is_scratch: bool) -> None:
    os.environ.update(DATABASE_URL=get_database_url(), REDIS_URL=get_redis_url())
    check_redis(load_settings().redis_url)
    storage = create_scratch_storage() if is_scratch else _open_development_storage()
    with report_unreachable_database(), storage as settings, open_stack(settings, options) as stack:
        stack.start_all()
        print(f"API on {stack.api_url}, stand-ins on {stack.upstream_url}", flush=True)
        if settings.sources_file is None:
            asyncio.run(_seed_fixtures(stack))
        while True:
            stack.raise_if_exited()
            time.sleep(1)


def run_development_server(
    host: str = "127.0.0.1",
    port: int = 8000,
    scratch: bool = typer.Option(False, help="Use a new database and drop it on exit."),
    ambient_events: bool = typer.Option(True, help="Send whale trades on a timer."),
) -> None:
    for stop_signal in _STOP_SIGNALS:
        signal.signal(stop_signal, _interrupt_once)
    try:
        with suppress(KeyboardInterrupt):
            _run_stack(StackOptions(host, port, has_ambient_events=ambient_events), scratch)
    except ConfigurationError as error:
        raise SystemExit(f"error: {error}") from None


if __name__ == "__main__":
    typer.run(run_development_server)
