import json

import pytest

from dev.replay import encode_stored_records, play_recording

BURST_TRADE_COUNT = 50_000


async def replay(runtime, markets_path, stream_path):
    await play_recording(runtime, markets_path, stream_path)
    return json.loads(await encode_stored_records(runtime))


def summarize_records(records):
    return sorted(
        (it["time"], it["symbol"], it["side"], round(it["notionalUsd"])) for it in records
    )


def write_recording(directory, bases, frames):
    """Write a Binance markets response and stream, and return their paths."""
    markets = [
        {
            "symbol": f"{base}USDT",
            "baseAsset": base,
            "quoteAsset": "USDT",
            "marginAsset": "USDT",
            "contractType": "PERPETUAL",
            "status": "TRADING",
            "onboardDate": 1,
            "filters": [{"filterType": "PRICE_FILTER", "tickSize": "0.1"}],
        }
        for base in bases
    ]
    markets_path, stream_path = directory / "markets.json", directory / "stream.jsonl"
    markets_path.write_text(json.dumps({"symbols": markets}))
    stream_path.write_text("\n".join(json.dumps({"body": json.dumps(it)}) for it in frames))
    return markets_path, stream_path


def build_trade_frame(base, trade_id, time, quantity):
    data = {"s": f"{base}USDT", "a": trade_id, "T": time, "m": False, "p": "100", "q": quantity}
    return {"stream": f"{base.lower()}usdt@aggTrade", "data": data}


async def test_recording_yields_the_expected_records(runtime, recorded_data_dir):
    expected_path = recorded_data_dir / "expected/binance_futures_2026-09-30_events.json"
    expected = json.loads(expected_path.read_text())

    records = await replay(
        runtime,
        recorded_data_dir / "exchange/binance_futures_exchange_info_2026-09-30.json.gz",
        recorded_data_dir / "exchange/binance_futures_ws_2026-09-30.jsonl.gz",
    )

    for kind in ("whaleTrades", "liquidations"):
        assert summarize_records(records[kind]) == summarize_records(expected[kind])


async def test_playing_twice_stores_nothing_twice(runtime, tmp_path, live_events):
    order = {"s": "SOLUSDT", "S": "SELL", "ap": "100", "z": "3", "T": 7}
    frames = [
        *(build_trade_frame("SOL", trade_id, 5, "2000") for trade_id in (1, 2)),
        {"stream": "solusdt@forceOrder", "data": {"o": order}},
    ]
    paths = write_recording(tmp_path, ["SOL"], frames)
    records = await replay(runtime, *paths)

    assert await replay(runtime, *paths) == records
    assert summarize_records(records["whaleTrades"]) == [(5, "SOLUSDT", "buy", 400_000)]
    assert summarize_records(records["liquidations"]) == [(7, "SOLUSDT", "long", 300)]
    assert len(await live_events.read_payloads("whale")) == 1


@pytest.mark.parametrize("symbol_count", [1, 50])
async def test_burst_loses_no_trade(runtime, tmp_path, symbol_count):
    # Each 100 fills of a symbol share a timestamp, and reach the threshold only all together.
    bases = [f"COIN{index}" for index in range(symbol_count)]
    frames = [
        build_trade_frame(base, trade_id, trade_id // 100, "25")
        for trade_id in range(BURST_TRADE_COUNT // symbol_count)
        for base in bases
    ]

    records = await replay(runtime, *write_recording(tmp_path, bases, frames))

    assert sum(trade["fillCount"] for trade in records["whaleTrades"]) == BURST_TRADE_COUNT
