"""A uvicorn server that releases the connections of clients that have stopped reading."""

import asyncio

import uvicorn

_CHECK_INTERVAL_SECONDS = 10


class StallAbortingServer(uvicorn.Server):
    """Aborts a connection that is being closed and whose write buffer does not shrink.

    uvicorn closes a connection that misses a ping, but closing waits until the buffer is sent.
    Until then the socket, its tasks and every packet that is queued for it stay allocated.
    """

    def __init__(
        self, config: uvicorn.Config, check_interval_seconds: float = _CHECK_INTERVAL_SECONDS
    ) -> None:
        super().__init__(config)
        self._check_interval_seconds = check_interval_seconds

    async def main_loop(self) -> None:
        async with asyncio.TaskGroup() as tasks:
            task = tasks.create_task(self._abort_stalled_connections())
            await super().main_loop()
            task.cancel()

    async def _abort_stalled_connections(self) -> None:
        while True:
            buffer_sizes = self._get_closing_buffer_sizes()
            await asyncio.sleep(self._check_interval_seconds)
            for transport, _ in buffer_sizes & self._get_closing_buffer_sizes():
                transport.abort()

    def _get_closing_buffer_sizes(self) -> set[tuple[asyncio.Transport, int]]:
        transports = (connection.transport for connection in self.server_state.connections)
        return {
            (transport, transport.get_write_buffer_size())
            for transport in transports
            if transport.is_closing()
        }
