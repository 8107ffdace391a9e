"""A loopback proxy with which a test makes PostgreSQL or Redis unreachable for one client."""

import asyncio
from contextlib import asynccontextmanager, suppress

from sqlalchemy import make_url


class TcpProxy:
    def __init__(self, host, port):
        self.url = None
        self.refusal_count = 0
        self._target = (host, port)
        self._is_available = True
        self._writers = set()
        self._silenced_writers = set()

    def start_outage(self):
        self._is_available = False
        for writer in self._writers:
            writer.transport.abort()

    def end_outage(self):
        self._is_available = True

    def silence_connections(self):
        """Leave the present connections half-open: they pass nothing on, not even a close."""
        self._silenced_writers |= self._writers

    async def handle_connection(self, client_reader, client_writer):
        server_reader, server_writer = await asyncio.open_connection(*self._target)
        self._writers |= {client_writer, server_writer}
        if not self._is_available:
            self.refusal_count += 1
            self.start_outage()
        await asyncio.gather(
            self._copy(client_reader, server_writer), self._copy(server_reader, client_writer)
        )
        self._writers -= {client_writer, server_writer}

    async def _copy(self, reader, writer):
        with suppress(ConnectionError):
            while (data := await reader.read(65_536)) and not writer.is_closing():
                if writer not in self._silenced_writers:
                    writer.write(data)
        if writer not in self._silenced_writers:
            writer.close()


@asynccontextmanager
async def serve_tcp_proxy(target_url, default_port):
    url = make_url(target_url)
    proxy = TcpProxy(url.host, url.port or default_port)
    async with await asyncio.start_server(proxy.handle_connection, "127.0.0.1") as server:
        port = server.sockets[0].getsockname()[1]
        proxy.url = url.set(host="127.0.0.1", port=port).render_as_string(hide_password=False)
        try:
            yield proxy
        finally:
            proxy.start_outage()
