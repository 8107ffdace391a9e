"""Sends one serialised WebSocket frame to many connections.

ASGI's `send` serialises a message again for each connection, and waits while that connection's
buffer is full, so it needs a queue and a task per client. Those cost more than the socket write.
"""

from collections.abc import Callable, Mapping
from typing import Any

from uvicorn.protocols.websockets.websockets_sansio_impl import WebSocketsSansIOProtocol
from websockets.frames import Frame, Opcode
from websockets.protocol import State

MAX_UNSENT_BYTES = 4_000_000

_EXTENSION_NAME = "tidemark.frames"

FrameWriter = Callable[[bytes], None]


def build_text_frame(text: bytes) -> bytes:
    return Frame(Opcode.TEXT, text).serialize(mask=False)


def get_frame_writer(scope: Mapping[str, Any]) -> FrameWriter:
    """`scope` is the ASGI scope of a connection that `FrameWritingProtocol` serves."""
    write_frame: FrameWriter = scope["extensions"][_EXTENSION_NAME]["write"]
    return write_frame


class FrameWritingProtocol(WebSocketsSansIOProtocol):
    """uvicorn's WebSocket protocol, with an ASGI extension that takes finished frames."""

    async def run_asgi(self) -> None:
        self.scope["extensions"][_EXTENSION_NAME] = {"write": self._write_frame}
        await super().run_asgi()

    def _write_frame(self, frame: bytes) -> None:
        """Never wait: abort a connection whose client has fallen `MAX_UNSENT_BYTES` behind."""
        transport = self.transport
        if self.conn.state is not State.OPEN or transport.is_closing():
            return
        if transport.get_write_buffer_size() > MAX_UNSENT_BYTES:
            transport.abort()
        else:
            transport.write(frame)
