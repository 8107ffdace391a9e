"""One WebSocket connection, on ccxt's client."""

import asyncio
import math
from collections.abc import Callable
from contextlib import suppress
from typing import Any

from aiohttp import WSCloseCode, WSMsgType
from ccxt.async_support.base.ws.client import Client

_PING_INTERVAL_MS = 15_000
_CLOSE_TIMEOUT_SECONDS = 1
_DATA_TYPES = (WSMsgType.TEXT, WSMsgType.BINARY)
_CLOSED_TYPES = (WSMsgType.CLOSING, WSMsgType.CLOSED)


class Connection(Client):  # type: ignore[misc]
    """Passes each frame to `on_frame` as it arrives, and sets `wakeup` when the socket fails.

    ccxt's `watch_*` methods keep only the latest trades between two calls, and its own frame
    decoding stops reading after a malformed frame, so neither is used.
    """

    def __init__(
        self,
        exchange: Any,
        url: str,
        on_frame: Callable[[str | bytes], None],
        wakeup: asyncio.Event,
    ) -> None:
        exchange.open()
        super().__init__(
            url,
            on_message_callback=None,
            on_error_callback=lambda *_: wakeup.set(),
            on_close_callback=lambda *_: wakeup.set(),
            on_connected_callback=lambda *_: None,
            config={
                "asyncio_loop": asyncio.get_running_loop(),
                "ping": exchange.ping,
                "keepAlive": _PING_INTERVAL_MS,
                # The caller times out on `frame_count`, which includes pongs of any format.
                "maxPingPongMisses": math.inf,
                "compress": 0,
            },
        )
        self._session = exchange.session
        self._on_frame = on_frame
        self._receive_task: asyncio.Task[None] | None = None
        self.frame_count = 0

    async def establish(self) -> None:
        await self.connect(self._session)

    async def terminate(self) -> None:
        """Close without waiting long for the close frame of a peer that may be gone."""
        if self._receive_task is not None:
            self._receive_task.cancel()
        with suppress(TimeoutError):
            async with asyncio.timeout(_CLOSE_TIMEOUT_SECONDS):
                await self.close()

    def receive_loop(self) -> None:
        """Replace ccxt's loop, which creates a task per frame, with a single task."""
        self._receive_task = asyncio.create_task(self._receive_frames())

    async def _receive_frames(self) -> None:
        socket = self.connection
        while not self.error:
            message = await socket.receive()
            self.frame_count += 1
            if message.type in _DATA_TYPES:
                self._on_frame(message.data)
            elif message.type in _CLOSED_TYPES:
                self.on_close(WSCloseCode.ABNORMAL_CLOSURE)
            else:
                self.handle_message(message)
