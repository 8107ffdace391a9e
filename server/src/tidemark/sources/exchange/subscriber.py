"""Keeps one channel subscribed, and reports its gaps."""

import asyncio
import time
from collections.abc import Callable, Iterator
from contextlib import suppress
from dataclasses import dataclass
from itertools import count
from typing import Any

import aiohttp
import ccxt
import structlog

from tidemark.core.clock import SECOND_MS, Clock
from tidemark.core.retry import Backoff
from tidemark.sources.exchange.connection import Connection
from tidemark.sources.exchange.types import InterruptionReason, StreamKind, StreamListener
from tidemark.sources.exchange.venue import Channel, Mappings

_logger = structlog.get_logger()

_MAX_LOGGED_FRAME_LENGTH = 300
_CALLBACK_NAMES = {
    StreamKind.FUTURES_FILLS: "on_fill",
    StreamKind.SPOT_FILLS: "on_fill",
    StreamKind.LIQUIDATIONS: "on_liquidation",
    StreamKind.CANDLES: "on_candle",
    StreamKind.TICKERS: "on_ticker",
    StreamKind.OPEN_INTEREST: "on_open_interest",
}


@dataclass(frozen=True, slots=True)
class StreamTiming:
    check_interval_seconds: float = 1
    futures_timeout_seconds: float = 20
    # For spot fills, and for the pongs that show the liquidation connection to be alive.
    sparse_timeout_seconds: float = 60
    initial_backoff_seconds: float = 1
    max_backoff_seconds: float = 30
    # A connection that ends sooner does not reset the backoff.
    stable_uptime_seconds: float = 10

    def get_timeout_seconds(self, kind: StreamKind) -> float:
        is_sparse = kind in (StreamKind.SPOT_FILLS, StreamKind.LIQUIDATIONS)
        return self.sparse_timeout_seconds if is_sparse else self.futures_timeout_seconds

    def generate_backoff_delays(self) -> Iterator[float]:
        backoff = Backoff(
            first_delay_ms=round(self.initial_backoff_seconds * SECOND_MS),
            max_delay_ms=round(self.max_backoff_seconds * SECOND_MS),
        )
        for failure_count in count():
            yield backoff.compute_delay_ms(failure_count) / SECOND_MS


class Subscriber:
    def __init__(
        self,
        exchange: Any,
        channel: Channel,
        listener: StreamListener,
        clock: Clock,
        timing: StreamTiming,
    ) -> None:
        self._exchange = exchange
        self._channel = channel
        self._listener = listener
        self._clock = clock
        self._timing = timing
        self._deliver: Callable[[Any], None] = getattr(listener, _CALLBACK_NAMES[channel.kind])
        # A calm market has no liquidations, so their absence says nothing about the stream.
        self._expects_records = channel.kind is not StreamKind.LIQUIDATIONS
        self._mappings: Mappings = {}
        self._wakeup = asyncio.Event()
        self._is_live = False
        self._is_gap_reported = False
        self._has_new_records = False
        self._has_logged_error = False
        self._complete_until = clock.get_time_ms()

    def set_mappings(self, mappings: Mappings) -> None:
        self._mappings = mappings
        self._wakeup.set()

    def report_gap(self, reason: InterruptionReason) -> None:
        self._is_live = False
        if not self._is_gap_reported:
            self._is_gap_reported = True
            self._listener.on_stream_interrupted(self._channel.kind, reason, self._complete_until)

    async def run(self, connect_delay_seconds: float) -> None:
        delays = self._timing.generate_backoff_delays()
        while True:
            while not self._mappings:
                await self._wakeup.wait()
                self._wakeup.clear()
            await asyncio.sleep(connect_delay_seconds)
            started_at = time.monotonic()
            reason = await self._run_connection()
            if reason is not None:
                uptime_seconds = time.monotonic() - started_at
                if self._is_live and uptime_seconds >= self._timing.stable_uptime_seconds:
                    delays = self._timing.generate_backoff_delays()
                self.report_gap(reason)
                await asyncio.sleep(next(delays))

    async def _run_connection(self) -> InterruptionReason | None:
        """Return why the connection ended, or None if no market is left to subscribe to."""
        channel = self._channel
        connection = Connection(self._exchange, channel.url, self._handle_frame, self._wakeup)
        try:
            await connection.establish()
            await self._monitor_connection(connection)
        except TimeoutError:
            _logger.warning("exchange_stream_stale", kind=channel.kind)
            return "stale"
        except (ccxt.BaseError, aiohttp.ClientError, OSError) as error:
            _logger.warning("exchange_stream_disconnected", kind=channel.kind, error=str(error))
            return "disconnected"
        finally:
            await connection.terminate()
        return None

    async def _monitor_connection(self, connection: Connection) -> None:
        """Apply changes of the mappings; raise when the connection fails or falls silent."""
        timing = self._timing
        subscribed_ids: set[str] = set()
        previous_frame_count = 0
        previous_check_time = self._clock.get_time_ms()
        # Summed from check intervals, so that a blocked event loop does not count as silence.
        silent_seconds = 0.0
        while self._mappings:
            self._wakeup.clear()
            if connection.error:
                raise connection.error
            subscribed_ids = await self._update_subscriptions(connection, subscribed_ids)
            with suppress(TimeoutError):
                async with asyncio.timeout(timing.check_interval_seconds):
                    await self._wakeup.wait()

            has_new_frames = connection.frame_count > previous_frame_count
            if self._has_new_records or (has_new_frames and not self._expects_records):
                silent_seconds = 0
                self._complete_until = previous_check_time
            else:
                silent_seconds += timing.check_interval_seconds
            if silent_seconds >= timing.get_timeout_seconds(self._channel.kind):
                raise TimeoutError
            previous_frame_count = connection.frame_count
            previous_check_time = self._clock.get_time_ms()
            self._has_new_records = self._has_logged_error = False

    async def _update_subscriptions(
        self, connection: Connection, subscribed_ids: set[str]
    ) -> set[str]:
        market_ids = set(self._mappings)
        requests = [
            *self._channel.build_requests(sorted(subscribed_ids - market_ids), False),
            *self._channel.build_requests(sorted(market_ids - subscribed_ids), True),
        ]
        for request in requests:
            await connection.send(request)
            await asyncio.sleep(self._channel.request_interval_seconds)
        return market_ids

    def _handle_frame(self, frame: str | bytes) -> None:
        # An exception that escaped would silently end the connection's receive loop.
        try:
            if frame == "pong":
                return
            message = self._channel.decode_frame(frame)
            if "data" not in message:
                self._handle_response(message)
                return
            records = self._channel.parse_message(message, self._mappings)
            if records:
                self._has_new_records = True
                if not self._is_live:
                    self._report_live()
        except Exception:
            self._log_error("exchange_frame_rejected", frame)
            return
        for record in records:
            try:
                self._deliver(record)
            except Exception:
                self._log_error("exchange_listener_failed", frame)

    def _handle_response(self, message: Any) -> None:
        if self._channel.is_error(message):
            raise ValueError("the exchange refused a request")
        if not self._expects_records and not self._is_live:
            self._report_live()

    def _report_live(self) -> None:
        self._is_live = True
        self._is_gap_reported = False
        self._listener.on_stream_live(self._channel.kind)

    def _log_error(self, event: str, frame: str | bytes) -> None:
        """Log the current exception, at most once per check interval."""
        if not self._has_logged_error:
            self._has_logged_error = True
            excerpt = frame[:_MAX_LOGGED_FRAME_LENGTH]
            _logger.exception(event, kind=self._channel.kind, frame=excerpt)
