"""The interface to a phone platform's push channel."""

from typing import Literal, Protocol

Platform = Literal["ios", "android"]


class PushSender(Protocol):
    async def close(self) -> None: ...
