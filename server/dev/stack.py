"""Starts and stops the server's processes and the stand-ins, for development and tests."""

import os
import subprocess
import sys
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import IO

import httpx
import psutil

from dev.clock import AdvanceableClock
from dev.upstream.sources_file import build_sources_toml
from tidemark.core.config import Settings
from tidemark.core.errors import ConfigurationError

_SERVER_DIRECTORY = Path(__file__).parents[1]
_START_TIMEOUT_SECONDS = 120
_STOP_TIMEOUT_SECONDS = 8


@dataclass(frozen=True)
class StackOptions:
    host: str = "127.0.0.1"
    api_port: int = 8000
    """The stand-ins listen on the next port."""
    symbol_count: int = 100
    has_ambient_events: bool = True
    output: IO[bytes] | None = None
    """Receives the output of every process; by default they inherit this process's."""


class Stack:
    def __init__(self, settings: Settings, options: StackOptions, directory: Path) -> None:
        self.options = options
        self.api_url = f"http://127.0.0.1:{options.api_port}"
        self.upstream_url = f"http://127.0.0.1:{options.api_port + 1}"
        self.clock = AdvanceableClock(directory / "clock")
        self.processes: dict[str, subprocess.Popen[bytes]] = {}
        self.commands = {
            "api": f"api --host {options.host} --port {options.api_port}",
            "ingest": "ingest",
            "worker": "worker --queue push --queue default --concurrency 2",
            "fetch-worker": "worker --queue fetch --concurrency 3",
            "scheduler": "scheduler",
        }

        sources_file = settings.sources_file
        if sources_file is None:
            sources_file = directory / "sources.toml"
            sources_toml = build_sources_toml(self.upstream_url, options.symbol_count)
            sources_file.write_text(sources_toml, encoding="utf-8")
        self.settings = settings.model_copy(update={"sources_file": sources_file})
        self.environment = {
            "CORS_ORIGINS": "*",
            **os.environ,
            "DATABASE_URL": settings.database_url,
            "REDIS_URL": settings.redis_url,
            "REDIS_NAMESPACE": settings.redis_namespace,
            "SOURCES_FILE": str(sources_file),
            "DEV_CLOCK_FILE": str(directory / "clock"),
            "DEV_UPSTREAM_URL": self.upstream_url,
        }

    def start_all(self) -> None:
        self.start_upstream()
        for name, arguments in self.commands.items():
            self.start_command(name, arguments)
        self.wait_for_url(f"{self.api_url}/readyz")

    def start_upstream(self) -> None:
        options = self.options
        flag = "--ambient-events" if options.has_ambient_events else "--no-ambient-events"
        arguments = f"{options.host} {options.api_port + 1} {options.symbol_count} {flag}"
        self.start_module("upstream", "dev.upstream", arguments)
        self.wait_for_url(f"{self.upstream_url}/control/clock")

    def start_command(self, name: str, arguments: str) -> None:
        """Start `tidemark <arguments>` with the stand-ins handed in."""
        self.start_module(name, "dev.cli", arguments)

    def start_process(self, name: str, command: list[str], working_directory: Path) -> None:
        self.processes[name] = subprocess.Popen(
            command,
            cwd=working_directory,
            env=self.environment,
            stdin=subprocess.DEVNULL,
            stdout=self.options.output,
            stderr=self.options.output,
        )

    def raise_if_exited(self) -> None:
        for name, process in self.processes.items():
            if process.poll() is not None:
                raise ConfigurationError(f"process {name!r} exited with code {process.returncode}")

    def wait_for_url(self, url: str) -> None:
        deadline = time.monotonic() + _START_TIMEOUT_SECONDS
        with httpx.Client(trust_env=False) as client:
            while time.monotonic() < deadline:
                self.raise_if_exited()
                with suppress(httpx.TransportError):
                    if client.get(url).is_success:
                        return
                time.sleep(0.2)
        raise TimeoutError(f"{url} did not answer within {_START_TIMEOUT_SECONDS} s")

    def stop(self) -> None:
        for process in self.processes.values():
            process.terminate()
        deadline = time.monotonic() + _STOP_TIMEOUT_SECONDS
        for process in self.processes.values():
            try:
                process.wait(max(deadline - time.monotonic(), 0))
            except subprocess.TimeoutExpired:
                kill_process_tree(process)

    def start_module(self, name: str, module: str, arguments: str) -> None:
        command = [sys.executable, "-m", module, *arguments.split()]
        self.start_process(name, command, _SERVER_DIRECTORY)


def kill_process_tree(process: subprocess.Popen[bytes]) -> None:
    """Send SIGKILL to `process` and its descendants, such as a worker's pool."""
    root = psutil.Process(process.pid)
    for target in [root, *root.children(recursive=True)]:
        with suppress(psutil.NoSuchProcess):
            target.kill()
    process.wait()


@contextmanager
def open_stack(settings: Settings, options: StackOptions) -> Iterator[Stack]:
    """Yield a stack without processes, and stop those that were started on exit."""
    with TemporaryDirectory(prefix="tidemark-") as directory:
        stack = Stack(settings, options, Path(directory))
        try:
            yield stack
        finally:
            stack.stop()
