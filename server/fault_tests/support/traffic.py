"""Steady scripted orders, and the clients and devices that follow them."""

import asyncio
from itertools import count, cycle

from fault_tests.support.live_client import LiveClient
from fault_tests.support.waiting import RECOVERY_TIMEOUT_SECONDS, wait_until_passing
from tests.support.alerts import ALL_TYPES, build_headers, build_settings, build_token
from tests.support.waiting import wait_until

SYMBOLS = ("BTCUSDT", "ETHUSDT", "SOLUSDT", "XRPUSDT", "DOGEUSDT")
ORDERS_PER_SECOND = 4
FILL_COUNT = 3
TOKEN_PREFIX = build_token(0)[:40]

_NOTIONAL_USD = 2_000_000
# (kind, side), where a kind is a market or "liquidation".
_ORDER_SCRIPT = (
    ("spot", "buy"),
    ("futures", "sell"),
    ("liquidation", "long"),
    ("spot", "sell"),
    ("futures", "buy"),
    ("liquidation", "short"),
)
_ORDER_KINDS = {kind for kind, _ in _ORDER_SCRIPT}
_ORDER_ALERT_TYPES = [name for name in ALL_TYPES if not name.startswith("price")]

_device_numbers = count(1)


def get_record_kind(record):
    return record.get("market", "liquidation")


class Traffic:
    def __init__(self, deployment):
        self.deployment = deployment
        self.orders_per_second = ORDERS_PER_SECOND
        self.start_time = None
        self.orders = []
        self.clients = []
        self.tokens = []
        self._is_sending = False
        self._send_task = None
        self._client_tasks = []

    async def start(self):
        self.start_time = self.deployment.stack.clock.get_time_ms()
        self._is_sending = True
        self._send_task = asyncio.create_task(self._send_orders())
        await self.wait_for_live_events()

    async def stop(self):
        self._is_sending = False
        if self._send_task:
            await self._send_task

    async def close(self):
        for task in self._client_tasks:
            task.cancel()
        await asyncio.gather(*self._client_tasks, return_exceptions=True)
        await self.stop()

    def run_client(self, api_url=None, **options):
        deployment = self.deployment
        client = LiveClient(deployment.session, api_url or deployment.stack.api_url, **options)
        self._client_tasks.append(asyncio.create_task(client.run()))
        return client

    async def add_client(self, api_url=None):
        """Add a client that must see every order. Call it before `start`."""
        client = self.run_client(api_url)
        self.clients.append(client)
        await wait_until(lambda: client.subscription_count, RECOVERY_TIMEOUT_SECONDS)

    async def add_devices(self, device_count):
        """Add devices that must get a push for every order. Call it before `start`."""
        settings = build_settings(_ORDER_ALERT_TYPES, grouping_minutes=0).model_dump(mode="json")
        for _ in range(device_count):
            number = next(_device_numbers)
            body = {"platform": "ios" if number % 2 else "android", "settings": settings}
            headers = build_headers(build_token(number))
            await self.deployment.request_api("/v1/device", "POST", json=body, headers=headers)
            self.tokens.append(build_token(number))

    async def wait_for_orders(self, order_count=len(_ORDER_SCRIPT)):  # noqa: B008
        expected_count = len(self.orders) + order_count
        await wait_until(lambda: len(self.orders) >= expected_count, RECOVERY_TIMEOUT_SECONDS)

    async def wait_for_live_events(self, timeout_seconds=RECOVERY_TIMEOUT_SECONDS):
        """Wait until each client has received an order of each kind that is sent from now on."""
        start_time = self.deployment.stack.clock.get_time_ms()

        def assert_received():
            for client in self.clients:
                payloads = [item for item in client.list_payloads() if item["time"] > start_time]
                assert set(map(get_record_kind, payloads)) == _ORDER_KINDS

        await wait_until_passing(assert_received, timeout_seconds)

    async def wait_for_push(self):
        """Return as soon as the platform has received one more push."""

        async def count_pushes():
            return len(await self.deployment.list_pushes(self.tokens[0]))

        async def has_new_push():
            return await count_pushes() > initial_count

        initial_count = await count_pushes()
        await wait_until(has_new_push, RECOVERY_TIMEOUT_SECONDS)

    async def _send_orders(self):
        for symbol, (kind, side) in zip(cycle(SYMBOLS), cycle(_ORDER_SCRIPT), strict=False):
            if not self._is_sending:
                return
            body = {"symbol": symbol, "side": side, "notionalUsd": _NOTIONAL_USD}
            if kind == "liquidation":
                order = await self.deployment.control_exchange("liquidations", **body)
            else:
                body |= {"market": kind, "fillCount": FILL_COUNT}
                order = await self.deployment.control_exchange("trades", **body)
            self.orders.append(order | {"kind": kind})
            await asyncio.sleep(1 / self.orders_per_second)
