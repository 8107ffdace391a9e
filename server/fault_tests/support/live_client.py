"""A Socket.IO client that is light enough to run thousands of times in one process."""

import asyncio
import json
from contextlib import suppress

import aiohttp

from fault_tests.support.deployment import CLIENT_NETWORK

SOCKET_PATH = "/socket.io/?EIO=4&transport=websocket"
CONNECT_PACKET = "40"

_PING_PACKET, _PONG_PACKET, _DISCONNECT_PACKET = "2", "3", "41"
_EVENT_PREFIX, _ACKNOWLEDGEMENT_PREFIX = "42", "43"
_RECONNECT_DELAY_SECONDS = 1


def build_subscribe_packet(topic):
    return f"{_EVENT_PREFIX}1" + json.dumps(["subscribe", {"topic": topic}])


class LiveClient:
    """Follows the whales topic like the app: it reconnects, and then refetches both lists."""

    def __init__(self, session, api_url, number=1, page_size=200):
        self.events = []
        """The JSON text of each event, `[name, payload]`."""
        self.refetched_ids = set()
        self.subscription_count = 0
        self._session = session
        self._api_url = api_url
        self._headers = {"X-Forwarded-For": f"{CLIENT_NETWORK}{number % 250}"}
        self._page_size = page_size

    def list_payloads(self):
        return [json.loads(event)[1] for event in self.events]

    async def run(self):
        while True:
            with suppress(aiohttp.ClientError, ConnectionError, TimeoutError):
                await self._run_connection()
            await asyncio.sleep(_RECONNECT_DELAY_SECONDS)

    async def _run_connection(self):
        url = self._api_url + SOCKET_PATH
        async with self._session.ws_connect(url, headers=self._headers) as socket:
            await socket.send_str(CONNECT_PACKET)
            await socket.send_str(build_subscribe_packet("whales"))
            subscription_task = None
            try:
                async for message in socket:
                    if message.type is not aiohttp.WSMsgType.TEXT:
                        return
                    if message.data == _DISCONNECT_PACKET:
                        return
                    if message.data == _PING_PACKET:
                        await socket.send_str(_PONG_PACKET)
                    elif message.data.startswith(_EVENT_PREFIX):
                        self.events.append(message.data.removeprefix(_EVENT_PREFIX))
                    elif message.data.startswith(_ACKNOWLEDGEMENT_PREFIX):
                        subscription_task = asyncio.create_task(self._complete_subscription())
            finally:
                if subscription_task:
                    subscription_task.cancel()

    async def _complete_subscription(self):
        if self.subscription_count:
            await self._refetch_list("whale-trades")
            await self._refetch_list("liquidations")
        self.subscription_count += 1

    async def _refetch_list(self, name):
        url = f"{self._api_url}/v1/{name}?limit={self._page_size}"
        while True:
            with suppress(aiohttp.ClientError, TimeoutError):
                async with self._session.get(url, headers=self._headers) as response:
                    self.refetched_ids |= {item["id"] for item in (await response.json())["items"]}
                    return
            await asyncio.sleep(_RECONNECT_DELAY_SECONDS)
