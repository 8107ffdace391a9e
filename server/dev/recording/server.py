"""A loopback server that answers with given REST bodies and sends given frames."""

import asyncio
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass, field

import orjson
from aiohttp import WSMsgType, web

from dev.recording.topics import Topic, build_acknowledgement, parse_topic
from tidemark.sources.exchange.config import VenueConfig

RequestHandler = Callable[[web.Request], web.Response]


@dataclass(eq=False)
class Peer:
    """One client connection."""

    request: web.Request
    socket: web.WebSocketResponse
    topics: set[Topic] = field(default_factory=set)
    pongs: asyncio.Queue[None] = field(default_factory=asyncio.Queue)

    async def send_frames(self, frames: list[str]) -> None:
        """Return once the client has handled `frames`, which its pong to a later ping proves."""
        for frame in frames:
            await self.socket.send_str(frame)
        await self.socket.ping()
        await self.pongs.get()


class LoopbackExchange:
    def __init__(self) -> None:
        self.handlers: dict[str, RequestHandler] = {}
        self.requests: list[web.Request] = []
        self.peers: list[Peer] = []
        self.is_available = True
        self.port = 0
        self._subscriptions_changed = asyncio.Condition()

    def build_venue_config(self, exchange_id: str) -> VenueConfig:
        return VenueConfig(
            id=exchange_id,
            rest_url=f"http://127.0.0.1:{self.port}",
            websocket_url=f"ws://127.0.0.1:{self.port}",
        )

    def set_response(self, path: str, body: bytes) -> None:
        self.handlers[path] = lambda _: web.Response(body=body, content_type="application/json")

    async def wait_for_peers(self, topics: set[Topic], peer_count: int = 1) -> list[Peer]:
        """Wait until `peer_count` connections are subscribed to all of `topics`."""

        def find_peers() -> list[Peer]:
            return [peer for peer in self.peers if topics <= peer.topics]

        async with self._subscriptions_changed:
            await self._subscriptions_changed.wait_for(lambda: len(find_peers()) >= peer_count)
            return find_peers()

    async def handle_request(self, request: web.Request) -> web.StreamResponse:
        self.requests.append(request)
        if not self.is_available:
            return web.Response(status=503)
        socket = web.WebSocketResponse(autoping=False)
        if socket.can_prepare(request):
            await socket.prepare(request)
            await self._serve_peer(Peer(request, socket))
            return socket
        handler = self.handlers.get(request.path)
        return handler(request) if handler else web.Response(status=404)

    async def _serve_peer(self, peer: Peer) -> None:
        self.peers.append(peer)
        try:
            with suppress(ConnectionError):
                async for message in peer.socket:
                    if message.type is WSMsgType.PING:
                        await peer.socket.pong(message.data)
                    elif message.type is WSMsgType.PONG:
                        peer.pongs.put_nowait(None)
                    elif message.type is WSMsgType.TEXT:
                        await self._handle_text(peer, message.data)
        finally:
            self.peers.remove(peer)

    async def _handle_text(self, peer: Peer, text: str) -> None:
        if text == "ping":
            await peer.socket.send_str("pong")
            return
        request = orjson.loads(text)
        await peer.socket.send_json(build_acknowledgement(request))
        topics = {parse_topic(name) for name in request.get("params") or request.get("args", [])}
        if (request.get("method") or request["op"]).lower() == "subscribe":
            peer.topics |= topics
        else:
            peer.topics -= topics
        async with self._subscriptions_changed:
            self._subscriptions_changed.notify_all()


@asynccontextmanager
async def serve_loopback_exchange() -> AsyncIterator[LoopbackExchange]:
    exchange = LoopbackExchange()
    application = web.Application()
    application.router.add_get("/{path:.*}", exchange.handle_request)
    runner = web.AppRunner(application, access_log=None, shutdown_timeout=0.1)
    await runner.setup()
    try:
        await web.TCPSite(runner, "127.0.0.1", 0).start()
        exchange.port = runner.addresses[0][1]
        yield exchange
    finally:
        await runner.cleanup()
