"""Subscription topics in the wire formats of Binance, Bybit and OKX."""

from typing import Any, NamedTuple


class Topic(NamedTuple):
    channel: str
    market_id: str  # Empty for a channel that covers every market.

    @property
    def symbol(self) -> str:
        return self.market_id.upper().removesuffix("-SWAP").replace("-", "")


def parse_topic(name: str | dict[str, str]) -> Topic:
    """Parse `btcusdt@aggTrade`, `kline.1.BTCUSDT` or `{"channel": ..., "instId": ...}`."""
    if isinstance(name, dict):
        return Topic(name["channel"], name.get("instId", ""))
    if "@" in name:
        market_id, _, channel = name.partition("@")
    else:
        channel, _, market_id = name.rpartition(".")
    return Topic(channel, market_id)


def find_frame_topic(message: dict[str, Any]) -> Topic | None:
    """Return the topic of a data frame, or None for an acknowledgement."""
    if "data" not in message:
        return None
    return parse_topic(message.get("stream") or message.get("topic") or message["arg"])


def build_acknowledgement(request: dict[str, Any]) -> dict[str, Any]:
    if "method" in request:
        return {"result": None, "id": request["id"]}
    arguments = request.get("args", [])
    if arguments and isinstance(arguments[0], dict):
        return {"event": request["op"], "arg": arguments[0]}
    return {"success": True, "op": request["op"]}
