"""Serves an ASGI application over HTTP/2 and TLS on loopback."""

import asyncio
import socket
import ssl
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import cast

import trustme
from hypercorn.asyncio import serve
from hypercorn.config import Config
from hypercorn.typing import Framework
from starlette.types import ASGIApp


@dataclass(frozen=True)
class TlsEndpoint:
    url: str
    ca_certificate_pem: str

    def create_ssl_context(self) -> ssl.SSLContext:
        return ssl.create_default_context(cadata=self.ca_certificate_pem)


@asynccontextmanager
async def serve_http2(
    app: ASGIApp, max_requests_per_connection: int = 10**9
) -> AsyncIterator[TlsEndpoint]:
    """After `max_requests_per_connection` requests, the server sends GOAWAY."""
    authority = trustme.CA()
    certificate = authority.issue_cert("127.0.0.1")
    listener = socket.create_server(("127.0.0.1", 0))
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    url = f"https://127.0.0.1:{listener.getsockname()[1]}"
    stop_event = asyncio.Event()
    with certificate.private_key_and_cert_chain_pem.tempfile() as certificate_path:
        config = Config.from_mapping(
            bind=[f"fd://{listener.detach()}"],
            certfile=certificate_path,
            keyfile=certificate_path,
            alpn_protocols=["h2"],
            keep_alive_max_requests=max_requests_per_connection,
            keep_alive_timeout=600,
            graceful_timeout=0.5,
            errorlog=None,
        )
        task = asyncio.create_task(
            serve(cast(Framework, app), config, shutdown_trigger=stop_event.wait)
        )
        try:
            yield TlsEndpoint(url, authority.cert_pem.bytes().decode())
        finally:
            stop_event.set()
            await task
