from typing import Literal

from tidemark.core.schemas import ApiModel, EpochMs

FearGreedLabel = Literal["extremeFear", "fear", "neutral", "greed", "extremeGreed"]


class FigureSource(ApiModel):
    name: str
    credit_url: str | None
    updated_at: EpochMs


class MarketSummary(ApiModel):
    """A figure and its source are null until the source is configured and has been read."""

    fear_greed: int | None
    fg_label: FearGreedLabel | None
    fear_greed_source: FigureSource | None
    btc_dom: float | None
    usdt_dom: float | None
    alt_dom: float | None
    dominance_source: FigureSource | None
    krw_per_usdt: float | None
    krw_per_usdt_source: FigureSource | None
    updated_at: EpochMs | None
