"""The `tidemark` command.

Commands import their process's modules when they run, which keeps ccxt out of the API process.
"""

import asyncio
import signal
from contextlib import suppress
from typing import Annotated

import typer
import uvloop

from tidemark.bootstrap import PushSenderFactory, open_runtime
from tidemark.core.clock import Clock, SystemClock
from tidemark.core.config import Settings, load_settings
from tidemark.core.errors import ConfigurationError
from tidemark.core.logging import configure_logging
from tidemark.core.task_queue import QueueName
from tidemark.migrate import upgrade_database
from tidemark.preflight import check_database, check_redis, report_unreachable_database
from tidemark.push.factory import create_push_senders

_STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM)


def _prepare_process() -> Settings:
    settings = load_settings()
    configure_logging(settings.log_level)
    check_database(settings.database_url)
    check_redis(settings.redis_url)
    return settings


async def _serve_api(settings: Settings, clock: Clock, host: str, port: int) -> None:
    from tidemark.api.process import run_api

    # uvicorn drains on a stop signal and then raises it again, which would skip the clean-up.
    for stop_signal in _STOP_SIGNALS:
        signal.signal(stop_signal, signal.SIG_IGN)
    async with open_runtime(settings, clock) as runtime:
        await run_api(runtime, host, port)


async def _serve_ingest(settings: Settings, clock: Clock) -> None:
    from tidemark.ingest.process import run_ingest

    async with open_runtime(settings, clock) as runtime:
        task = asyncio.create_task(run_ingest(runtime))
        for stop_signal in _STOP_SIGNALS:
            asyncio.get_running_loop().add_signal_handler(
                stop_signal, lambda: task.cancelling() or task.cancel()
            )
        with suppress(asyncio.CancelledError):
            await task


async def _print_source_checks(settings: Settings, clock: Clock) -> None:
    from tidemark.source_checks import check_sources, format_results

    async with open_runtime(settings, clock) as runtime:
        check_redis(settings.redis_url)
        results = await check_sources(runtime.sources, runtime.redis, clock)
    if not results:
        raise ConfigurationError("SOURCES_FILE is not set, or configures no source")
    typer.echo(format_results(results))
    if not all(result.is_ok for result in results):
        raise typer.Exit(1)


def run_cli(clock: Clock, push_sender_factory: PushSenderFactory) -> None:
    app = typer.Typer(
        help="The Tidemark server. Settings come from environment variables.",
        no_args_is_help=True,
        add_completion=False,
        pretty_exceptions_enable=False,
    )

    @app.command("api")
    def start_api(host: str = "127.0.0.1", port: int = 8000) -> None:
        """Serve HTTP and Socket.IO."""
        uvloop.run(_serve_api(_prepare_process(), clock, host, port))

    @app.command("ingest")
    def start_ingest() -> None:
        """Stream the exchange, or stand by while another ingest process does."""
        uvloop.run(_serve_ingest(_prepare_process(), clock))

    @app.command("worker")
    def start_worker(
        queues: Annotated[
            list[QueueName] | None, typer.Option("--queue", help="Repeatable. Default: all.")
        ] = None,
        concurrency: Annotated[int, typer.Option(min=1)] = 6,
    ) -> None:
        """Run background tasks."""
        from tidemark.worker.process import run_worker

        settings = _prepare_process()
        run_worker(settings, clock, push_sender_factory, queues or list(QueueName), concurrency)

    @app.command("scheduler")
    def start_scheduler() -> None:
        """Enqueue the periodic tasks."""
        from tidemark.worker.scheduler import run_scheduler

        run_scheduler(_prepare_process())

    @app.command("migrate")
    def migrate_database() -> None:
        """Create or upgrade the tables."""
        with report_unreachable_database():
            upgrade_database(load_settings().database_url)

    @app.command("check-sources")
    def check_configured_sources() -> None:
        """Read each source of SOURCES_FILE once, and print what it gave or why it failed."""
        uvloop.run(_print_source_checks(load_settings(), clock))

    @app.command("openapi")
    def print_openapi() -> None:
        """Print the OpenAPI description."""
        from tidemark.api.openapi import render_openapi

        typer.echo(render_openapi(), nl=False)

    try:
        app()
    except ConfigurationError as error:
        raise SystemExit(f"error: {error}") from None


def main() -> None:
    run_cli(SystemClock(), create_push_senders)
