"""WebSocket connections, their subscriptions and frame delivery."""

import asyncio
from collections import defaultdict, deque
from contextlib import suppress
from dataclasses import dataclass, field

import orjson
from aiohttp import WSMsgType, web

from tidemark.core.trading import Market

MAX_REPEATED_FRAME_COUNT = 1_000

# Like Binance, the stand-in disconnects a client that stops reading.
_MAX_QUEUED_FRAME_COUNT = 500_000


@dataclass(eq=False)
class Connection:
    market: Market
    request: web.Request
    streams: set[str] = field(default_factory=set)
    queue: asyncio.Queue[bytes] = field(default_factory=asyncio.Queue)
    recent_frames: deque[bytes] = field(
        default_factory=lambda: deque(maxlen=MAX_REPEATED_FRAME_COUNT)
    )

    def send_frame(self, frame: bytes) -> None:
        if self.queue.qsize() < _MAX_QUEUED_FRAME_COUNT:
            self.queue.put_nowait(frame)
        else:
            self.abort()

    def send_event(self, stream: str, event: object) -> None:
        is_combined = self.request.path.endswith("/stream")
        frame = orjson.dumps({"stream": stream, "data": event} if is_combined else event)
        self.recent_frames.append(frame)
        self.send_frame(frame)

    def abort(self) -> None:
        if self.request.transport is not None:
            self.request.transport.abort()


class StreamHub:
    def __init__(self) -> None:
        self.connections: set[Connection] = set()
        self.silenced_kinds: set[str] = set()
        self._subscribers: defaultdict[tuple[Market, str], set[Connection]] = defaultdict(set)

    def has_subscribers(self, market: Market, stream: str) -> bool:
        return bool(self._subscribers.get((market, stream)))

    def publish_event(self, market: Market, stream: str, event: object) -> int:
        """Queue `event` for the subscribers of `stream` and return their count."""
        if self.silenced_kinds and get_stream_kind(stream) in self.silenced_kinds:
            return 0
        subscribers = self._subscribers.get((market, stream), ())
        for connection in subscribers:
            connection.send_event(stream, event)
        return len(subscribers)

    def drop_connections(self) -> None:
        for connection in list(self.connections):
            connection.abort()
            self._remove_connection(connection)

    async def serve_connection(self, market: Market, request: web.Request) -> web.StreamResponse:
        socket = web.WebSocketResponse(compress=False)
        await socket.prepare(request)
        connection = Connection(market, request)
        self.connections.add(connection)
        if "streams" in request.query:
            self._subscribe(connection, request.query["streams"].split("/"))
        writer = asyncio.create_task(_write_frames(connection.queue, socket))
        try:
            async for message in socket:
                if message.type is WSMsgType.TEXT:
                    reply = self._handle_request(connection, message.data)
                    connection.send_frame(orjson.dumps(reply))
        finally:
            self._remove_connection(connection)
            writer.cancel()
        return socket

    def _handle_request(self, connection: Connection, text: str) -> dict[str, object]:
        try:
            request = orjson.loads(text)
        except orjson.JSONDecodeError as error:
            return {"error": {"code": 3, "msg": f"Invalid JSON: {error}"}}
        match request:
            case {"method": "SUBSCRIBE", "params": list(streams), "id": request_id}:
                self._subscribe(connection, streams)
                return {"result": None, "id": request_id}
            case {"method": "UNSUBSCRIBE", "params": list(streams), "id": request_id}:
                self._unsubscribe(connection, streams)
                return {"result": None, "id": request_id}
            case {"method": "LIST_SUBSCRIPTIONS", "id": request_id}:
                return {"result": sorted(connection.streams), "id": request_id}
        return {"error": {"code": 2, "msg": "Invalid request"}}

    def _subscribe(self, connection: Connection, streams: list[str]) -> None:
        connection.streams.update(streams)
        for stream in streams:
            self._subscribers[connection.market, stream].add(connection)

    def _unsubscribe(self, connection: Connection, streams: list[str]) -> None:
        connection.streams.difference_update(streams)
        for stream in streams:
            self._subscribers[connection.market, stream].discard(connection)

    def _remove_connection(self, connection: Connection) -> None:
        self._unsubscribe(connection, list(connection.streams))
        self.connections.discard(connection)


def get_stream_kind(stream: str) -> str:
    """Return `ticker` for `btcusdt@ticker`, `!ticker@arr` and their `miniTicker` variants."""
    kind = stream[1:].split("@")[0] if stream.startswith("!") else stream.split("@")[1]
    return "ticker" if kind == "miniTicker" else kind


async def _write_frames(queue: asyncio.Queue[bytes], socket: web.WebSocketResponse) -> None:
    with suppress(ConnectionError):
        while True:
            await socket.send_frame(await queue.get(), WSMsgType.TEXT)
