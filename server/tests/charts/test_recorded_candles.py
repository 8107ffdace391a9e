import csv
import gzip
import json
from decimal import Context, Decimal

from tidemark.charts.aggregation import merge_candles
from tidemark.charts.levels import find_levels
from tidemark.charts.technicals import OverlayCalculator, compute_atr, compute_volume_multiple
from tidemark.core.intervals import Interval
from tidemark.sources.exchange.types import Candle


def read_candles(path, count):
    with gzip.open(path, "rt") as file:
        rows = list(csv.reader(file))[1:][-count:]
    return [
        Candle("TESTUSDT", Interval.HOUR_1, int(time), *map(Decimal, values), is_closed=True)
        for time, *values in rows
    ]


def test_technicals_and_levels_equal_the_expected_results(recorded_data_dir):
    results = json.loads((recorded_data_dir / "expected/technicals_and_levels.json").read_text())
    assert results
    for file_name, expected in results.items():
        # More than one window, as in a chart page: the earlier candles must have no effect.
        candles = read_candles(recorded_data_dir / file_name, 1_500)
        overlays = OverlayCalculator(c.close for c in candles[:-1]).append(candles[-1].close)
        values = {
            **overlays._asdict(),
            "atr14": compute_atr(candles),
            "volumeMultiple": compute_volume_multiple(candles),
        }
        assert [(x.price, x.touches, x.last_touch_at) for x in find_levels(candles)] == [
            (Decimal(x["price"]), x["touches"], x["lastTouchAt"]) for x in expected.pop("levels")
        ], file_name
        assert {
            name: values[name] and Context(prec=12).plus(values[name]) for name in expected
        } == {name: value and Decimal(value) for name, value in expected.items()}, file_name


def test_merged_hours_equal_the_exchanges_daily_candle(recorded_data_dir):
    hours = read_candles(recorded_data_dir / "candles/binance_futures_btcusdt_1h.csv.gz", 200)
    (day,) = read_candles(recorded_data_dir / "candles/binance_futures_btcusdt_1d.csv.gz", 1)
    start = [hour.open_time for hour in hours].index(day.open_time)

    merged = merge_candles(Interval.DAY_1, hours[start : start + 24], is_closed=True)

    fields = ("open_time", "open", "high", "low", "close", "volume")
    assert [getattr(merged, name) for name in fields] == [getattr(day, name) for name in fields]
