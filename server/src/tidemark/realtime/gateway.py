"""The Socket.IO server of one API process: subscriptions and encode-once delivery."""

from collections.abc import Awaitable, Callable, Collection, Mapping, Set
from http import HTTPStatus
from typing import Any
from urllib.parse import urlsplit

import socketio
from pydantic import ValidationError

from tidemark.core.errors import ApiError, describe_validation_errors
from tidemark.core.schemas import ErrorBody
from tidemark.realtime.frames import FrameWriter, build_text_frame, get_frame_writer
from tidemark.realtime.schemas import (
    Acknowledgement,
    ChartSubscription,
    Subscription,
    TopicSubscription,
)

MAX_SUBSCRIPTIONS_PER_CLIENT = 20
MAX_MESSAGE_BYTES = 4_096

_PING_SECONDS = 15
_ENGINE_IO_MESSAGE_TYPE = b"4"

SymbolValidator = Callable[[str], Awaitable[None]]
"""Raises ApiError unless the symbol can be subscribed to."""


def parse_subscription(arguments: tuple[object, ...]) -> Subscription:
    payload = arguments[0] if arguments else None
    is_topic = isinstance(payload, dict) and "topic" in payload
    try:
        return (TopicSubscription if is_topic else ChartSubscription).model_validate(payload)
    except ValidationError as error:
        message = describe_validation_errors(error.errors())
        raise ApiError(HTTPStatus.BAD_REQUEST, "invalid_subscription", message) from None


def _build_acknowledgement(error: ApiError | None = None) -> dict[str, Any]:
    body = ErrorBody.model_validate(error) if error else None
    return Acknowledgement(ok=error is None, error=body).model_dump()


class SocketGateway:
    def __init__(self, validate_symbol: SymbolValidator, cors_origins: Collection[str]) -> None:
        self._validate_symbol = validate_symbol
        self._cors_origins = cors_origins
        # Per subscription, the frame writer of each subscriber by its Socket.IO id.
        self._subscribers: dict[Subscription, dict[str, FrameWriter]] = {}
        self._subscriptions: dict[str, set[Subscription]] = {}
        self.server = socketio.AsyncServer(
            async_mode="asgi",
            transports=["websocket"],
            cors_allowed_origins=self._is_origin_allowed,
            max_http_buffer_size=MAX_MESSAGE_BYTES,
            # A client that stops reading misses a ping and is dropped.
            ping_interval=_PING_SECONDS,
            ping_timeout=_PING_SECONDS,
            # The WebSocket transport times out by itself, and the monitor costs a timer per client.
            monitor_clients=False,
            # A client's calls run in order, so an unsubscribe never overtakes its subscribe.
            async_handlers=False,
        )
        self.server.on("connect", self._add_client)
        self.server.on("disconnect", self._remove_client)
        self.server.on("subscribe", self._subscribe)
        self.server.on("unsubscribe", self._unsubscribe)

    @property
    def client_count(self) -> int:
        return len(self._subscriptions)

    def get_chart_subscriptions(self) -> Set[ChartSubscription]:
        return {key for key in self._subscribers if isinstance(key, ChartSubscription)}

    async def broadcast(self, subscription: Subscription, packet: bytes) -> None:
        # `emit` would encode the payload again and start a task per client.
        frame = build_text_frame(_ENGINE_IO_MESSAGE_TYPE + packet)
        for write_frame in self._subscribers.get(subscription, {}).values():
            write_frame(frame)

    async def disconnect_subscribers(self, subscription: Subscription) -> None:
        for client_id in list(self._subscribers.get(subscription, {})):
            await self.server.disconnect(client_id)

    def _is_origin_allowed(self, origin: str | None, environ: Mapping[str, str]) -> bool:
        # React Native sends the server's own address as the origin.
        is_own_address = urlsplit(origin or "").netloc == environ.get("HTTP_HOST")
        return is_own_address or origin in self._cors_origins or "*" in self._cors_origins

    def _add_client(self, client_id: str, _environ: object, _auth: object) -> None:
        self._subscriptions[client_id] = set()

    def _remove_client(self, client_id: str, _reason: str) -> None:
        for subscription in self._subscriptions.pop(client_id, ()):
            self._remove_subscriber(subscription, client_id)

    def _remove_subscriber(self, subscription: Subscription, client_id: str) -> None:
        del self._subscribers[subscription][client_id]
        if not self._subscribers[subscription]:
            del self._subscribers[subscription]

    async def _subscribe(self, client_id: str, *arguments: object) -> dict[str, Any]:
        try:
            subscription = parse_subscription(arguments)
            if isinstance(subscription, ChartSubscription):
                await self._validate_symbol(subscription.symbol)
            self._add_subscriber(subscription, client_id)
        except ApiError as error:
            return _build_acknowledgement(error)
        return _build_acknowledgement()

    def _add_subscriber(self, subscription: Subscription, client_id: str) -> None:
        subscriptions = self._subscriptions.get(client_id)
        # The client can disconnect while its symbol is being validated.
        if subscriptions is None or subscription in subscriptions:
            return
        if len(subscriptions) >= MAX_SUBSCRIPTIONS_PER_CLIENT:
            raise ApiError(
                HTTPStatus.TOO_MANY_REQUESTS,
                "too_many_subscriptions",
                f"a client can hold at most {MAX_SUBSCRIPTIONS_PER_CLIENT} subscriptions",
            )
        subscriptions.add(subscription)
        write_frame = get_frame_writer(self.server.get_environ(client_id)["asgi.scope"])
        self._subscribers.setdefault(subscription, {})[client_id] = write_frame

    def _unsubscribe(self, client_id: str, *arguments: object) -> dict[str, Any]:
        try:
            subscription = parse_subscription(arguments)
        except ApiError as error:
            return _build_acknowledgement(error)
        if subscription in self._subscriptions[client_id]:
            self._subscriptions[client_id].remove(subscription)
            self._remove_subscriber(subscription, client_id)
        return _build_acknowledgement()
