"""One WebSocket connection, on ccxt's client."""

import asyncio
import math
from collections.abc import Callable
from typing import Any

from ccxt.async_support.base.ws.client import Client

_PING_INTERVAL_MS = 15_000
_CLOSE_TIMEOUT_SECONDS = 1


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
                # The caller times out on `last_message_at`, which every frame and pong updates.
                "maxPingPongMisses": math.inf,
                "compress": 0,
            },
        )
        self._session = exchange.session
        self.handle_text_or_binary_message = on_frame

    async def establish(self) -> None:
        await self.connect(self._session)

    async def terminate(self) -> None:
        """Close without waiting long for the close frame of a peer that may be gone."""
        try:
            async with asyncio.timeout(_CLOSE_TIMEOUT_SECONDS):
                await self.close()
        except TimeoutError:
            pass
