"""The OpenAPI description, extended with the Socket.IO payloads."""

import json

from pydantic import Field

from tidemark.api.http import create_unbound_app
from tidemark.charts.schemas import CandleUpdate
from tidemark.core.schemas import ApiModel
from tidemark.markets.schemas import TickerUpdate
from tidemark.realtime.schemas import Acknowledgement, Subscription
from tidemark.summary.schemas import MarketSummary
from tidemark.whales.schemas import Liquidation, WhaleTrade


class ServerEvents(ApiModel):
    """The payload of each Socket.IO event that the server emits, by event name."""

    ticker: list[TickerUpdate]
    candle: CandleUpdate
    whale: WhaleTrade
    liquidation: Liquidation
    summary: MarketSummary


class SocketProtocol(ApiModel):
    events: ServerEvents
    subscription: Subscription = Field(description="The argument of `subscribe` and `unsubscribe`.")
    acknowledgement: Acknowledgement


def render_openapi() -> str:
    document = create_unbound_app().openapi()
    protocol = SocketProtocol.model_json_schema(
        mode="serialization", ref_template="#/components/schemas/{model}"
    )
    schemas = {
        **protocol.pop("$defs"),
        SocketProtocol.__name__: protocol,
        **document["components"]["schemas"],
    }
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return json.dumps(document, indent=2, ensure_ascii=False) + "\n"
