"""One page of a chart, computed and serialised once and then completed with the live candle."""

from collections.abc import Sequence

import orjson
from pydantic_core import to_json

from tidemark.charts import schemas
from tidemark.charts.aggregation import CandleBuilder
from tidemark.charts.levels import find_levels
from tidemark.charts.rounding import round_overlays, round_price, round_ratio
from tidemark.charts.technicals import (
    OverlayCalculator,
    Overlays,
    compute_atr,
    compute_volume_multiple,
)
from tidemark.sources.exchange.types import Candle


def _serialise(value: object) -> orjson.Fragment:
    return orjson.Fragment(to_json(value, by_alias=True))


class ChartSnapshot:
    def __init__(
        self,
        closed_candles: Sequence[Candle],
        page_size: int,
        price_precision: int,
        builder: CandleBuilder | None,
        has_levels: bool,
    ) -> None:
        """`closed_candles` include the page's warm-up. Without `builder`, no candle is live."""
        self._page_size = page_size
        self._price_precision = price_precision
        self._builder = builder
        self._closed_count = len(closed_candles)
        self._calculator = OverlayCalculator(candle.close for candle in closed_candles[:-page_size])
        self._last_overlays = Overlays(None, None, None, None, None)
        self._rows = []
        for candle in closed_candles[-page_size:]:
            self._last_overlays = self._calculator.append(candle.close)
            self._rows.append(self._serialise_row(candle, self._last_overlays))
        self._levels = _serialise(find_levels(closed_candles) if has_levels else [])
        self._atr = compute_atr(closed_candles)
        self._volume_multiple = compute_volume_multiple(closed_candles)

    def serialise_chart(self, minutes: Sequence[Candle]) -> bytes:
        """Return a `schemas.Chart` as JSON, with the live candle that `minutes` give."""
        rows, candle_count = self._rows, self._closed_count
        if live_candle := self._build_live_candle(minutes):
            live_row = self._serialise_row(live_candle, self._calculator.preview(live_candle.close))
            rows, candle_count = [*rows, live_row][-self._page_size :], candle_count + 1
        return orjson.dumps(
            {
                "candles": [candle for candle, _ in rows],
                "overlays": [overlays for _, overlays in rows],
                "levels": self._levels,
                "hasOlder": candle_count > len(rows),
            }
        )

    def compute_technicals(self, minutes: Sequence[Candle]) -> schemas.Technicals:
        overlays = self._last_overlays
        if live_candle := self._build_live_candle(minutes):
            overlays = self._calculator.preview(live_candle.close)
        values = round_overlays(overlays, self._price_precision)
        return schemas.Technicals(
            rsi14=values.rsi14,
            ema20=values.ema20,
            ema50=values.ema50,
            ema200=values.ema200,
            atr14=round_price(self._atr, self._price_precision),
            volume_multiple=round_ratio(self._volume_multiple),
        )

    def _build_live_candle(self, minutes: Sequence[Candle]) -> Candle | None:
        return self._builder.build_live_candle(minutes) if self._builder else None

    def _serialise_row(
        self, candle: Candle, overlays: Overlays
    ) -> tuple[orjson.Fragment, orjson.Fragment]:
        return (
            _serialise(schemas.Candle.model_validate(candle)),
            _serialise(round_overlays(overlays, self._price_precision)),
        )
