"""The processes under test, with the means to disturb and to observe them."""

import asyncio
import signal

import aiohttp
import psycopg
from psycopg.rows import dict_row

from dev.stack import kill_process_tree
from fault_tests.support.waiting import RECOVERY_TIMEOUT_SECONDS, wait_until_passing
from tests.support.waiting import wait_until
from tidemark.core.clock import MINUTE_MS

METRICS_TOKEN = "metrics-token-of-the-fault-tests"
CLIENT_NETWORK = "203.0.113."
"""Clients claim addresses of this documentation range in X-Forwarded-For, to be found in logs."""

_READY_LOG_EVENTS = {"ingest": "ingest is waiting for the lock", "worker": "worker configured"}


def create_session():
    return aiohttp.ClientSession(
        connector=aiohttp.TCPConnector(limit=0),
        headers={"X-Forwarded-For": f"{CLIENT_NETWORK}1"},
        timeout=aiohttp.ClientTimeout(total=60),
        raise_for_status=True,
    )


class Deployment:
    def __init__(self, stack, log_file, session):
        self.stack = stack
        self.session = session
        self._log_file = log_file
        self._log_offset = log_file.stat().st_size

    def read_log(self):
        """Return what the processes have written during this test."""
        return self._log_file.read_bytes()[self._log_offset :].decode(errors="replace")

    async def start(self, name, arguments=None):
        """Start a standard process, or another one with `arguments`, and wait until it runs."""
        arguments = arguments or self.stack.commands[name]
        command, *options = arguments.split()
        log_offset = len(self.read_log())
        self.stack.start_command(name, arguments)
        if command == "api":
            url = f"http://127.0.0.1:{options[-1]}/readyz"
            await asyncio.to_thread(self.stack.wait_for_url, url)
        elif event := _READY_LOG_EVENTS.get(command):
            await wait_until(
                lambda: event in self.read_log()[log_offset:], RECOVERY_TIMEOUT_SECONDS
            )

    async def start_missing_processes(self):
        names = self.stack.commands.keys() - self.stack.processes.keys()
        await asyncio.gather(*map(self.start, names))

    def kill(self, *names):
        for name in names:
            process = self.stack.processes.pop(name)
            if process.poll() is None:
                kill_process_tree(process)

    def kill_server_processes(self):
        self.kill(*self.stack.processes.keys() - {"upstream"})

    async def terminate(self, name):
        """Send SIGTERM and return the exit code."""
        process = self.stack.processes[name]
        process.send_signal(signal.SIGTERM)
        exit_code = await asyncio.to_thread(process.wait, RECOVERY_TIMEOUT_SECONDS)
        del self.stack.processes[name]
        return exit_code

    def advance_to_next_minute(self):
        """Close a candle now, so that a short fault spans the close of one."""
        clock = self.stack.clock
        clock.advance(MINUTE_MS - clock.get_time_ms() % MINUTE_MS)

    async def request_api(self, path, method="GET", **options):
        return await self._request(method, self.stack.api_url + path, **options)

    async def request_upstream(self, path, method="GET", **options):
        return await self._request(method, self.stack.upstream_url + path, **options)

    async def control_exchange(self, action, **body):
        return await self.request_upstream(f"/control/exchange/{action}", "POST", json=body)

    async def set_push_delay(self, delay_ms):
        await self.request_upstream("/control/push/behavior", "PUT", json={"delayMs": delay_ms})

    async def list_pushes(self, token):
        body = await self.request_upstream("/control/push/messages", params={"token": token})
        return [push["alert"] for push in body["items"]]

    async def get_sources(self):
        return {item["id"]: item for item in (await self.request_api("/v1/sources"))["items"]}

    async def get_status(self, path):
        url = self.stack.api_url + path
        async with self.session.get(url, raise_for_status=False) as response:
            return response.status

    async def get_client_count(self):
        headers = {"Authorization": f"Bearer {METRICS_TOKEN}"}
        async with self.session.get(f"{self.stack.api_url}/metrics", headers=headers) as response:
            lines = (await response.text()).splitlines()
        [line] = (line for line in lines if line.startswith("tidemark_socket_clients "))
        return float(line.split()[1])

    async def wait_until_streaming(self):
        async def assert_subscribed():
            streams = await self.request_upstream("/control/exchange/subscriptions")
            kinds = {stream.split("@")[1] for stream in streams["futures"]}
            assert kinds >= {"aggTrade", "kline_1m"}
            assert any("forceOrder" in stream for stream in streams["futures"])
            assert streams["spot"]

        await wait_until_passing(assert_subscribed)

    async def execute_sql(self, statement, *parameters):
        async with await psycopg.AsyncConnection.connect(
            self.stack.settings.database_url, row_factory=dict_row
        ) as connection:
            cursor = await connection.execute(statement, parameters)
            return await cursor.fetchall() if cursor.description else None

    async def _request(self, method, url, **options):
        async with self.session.request(method, url, **options) as response:
            return await response.json(content_type=None)
