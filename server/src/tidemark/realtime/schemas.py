"""Socket.IO calls and their acknowledgements."""

from enum import StrEnum

from tidemark.core.intervals import Interval
from tidemark.core.schemas import ApiModel, ErrorBody, Symbol


class Topic(StrEnum):
    TICKERS = "tickers"
    WHALES = "whales"
    SUMMARY = "summary"


class TopicSubscription(ApiModel):
    topic: Topic


class ChartSubscription(ApiModel):
    symbol: Symbol
    interval: Interval


Subscription = TopicSubscription | ChartSubscription


class Acknowledgement(ApiModel):
    ok: bool
    error: ErrorBody | None
