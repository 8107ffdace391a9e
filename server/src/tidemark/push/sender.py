"""The interface to a phone platform's push channel."""

from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum
from typing import Literal, Protocol, get_args

Platform = Literal["ios", "android"]
PLATFORMS: tuple[Platform, ...] = get_args(Platform)

TIME_TO_LIVE_SECONDS = 3_600
"""How long a platform keeps a push for an unreachable phone."""


@dataclass(frozen=True, slots=True)
class PushMessage:
    id: str
    """Also the collapse id, so a repeat replaces the first copy. At most 64 ASCII characters."""
    title: str
    body: str
    is_silent: bool
    data: Mapping[str, object]
    """The JSON object that the app receives."""


class PushOutcome(StrEnum):
    SENT = "sent"
    UNREGISTERED = "unregistered"
    """The token is no longer valid."""
    BAD_TOKEN = "bad_token"
    """The platform does not know the token, which a wrong environment also causes."""
    REJECTED = "rejected"
    """The platform will never accept this message."""
    UNAVAILABLE = "unavailable"
    """A network failure, a rate limit or a server error."""
    MISCONFIGURED = "misconfigured"
    """The operator's credentials or settings are wrong."""


@dataclass(frozen=True, slots=True)
class PushResult:
    outcome: PushOutcome
    reason: str = ""
    """The platform's error code or an exception's class name; never holds a token."""
    retry_after_ms: int = 0
    unregistered_at: int | None = None


class PushSender(Protocol):
    async def send(self, token: str, message: PushMessage) -> PushResult:
        """Report every refusal and network failure in the result. Safe to call concurrently."""

    async def close(self) -> None: ...
