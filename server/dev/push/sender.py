"""A `PushSender` that posts to the stand-in server's push routes."""

import httpx

from tidemark.push.sender import Platform, PushMessage, PushOutcome, PushResult, PushSender


class RelaySender:
    def __init__(self, upstream_url: str, platform: Platform) -> None:
        self._client = httpx.AsyncClient(base_url=upstream_url, trust_env=False)
        self._platform = platform

    async def send(self, token: str, message: PushMessage) -> PushResult:
        push = {"token": token, "platform": self._platform, "alert": message.data}
        try:
            response = await self._client.post("/push/messages", json=push)
            response.raise_for_status()
        except httpx.HTTPError as error:
            return PushResult(PushOutcome.UNAVAILABLE, type(error).__name__)
        return PushResult(PushOutcome(response.json()["outcome"]))

    async def close(self) -> None:
        await self._client.aclose()


def create_dev_push_senders(upstream_url: str) -> dict[Platform, PushSender]:
    return {
        "ios": RelaySender(upstream_url, "ios"),
        "android": RelaySender(upstream_url, "android"),
    }
