"""Recorded REST bodies, served over loopback."""

from decimal import Decimal

import pytest

from dev.recording.player import read_recorded_file
from tests.sources.exchange.support import set_json
from tidemark.core.clock import DAY_MS
from tidemark.core.intervals import Interval
from tidemark.sources.exchange.types import Funding

FILE_NAMES = {
    "binance": {
        "/fapi/v1/exchangeInfo": "binance_futures_exchange_info_2026-09-30.json.gz",
        "/fapi/v1/klines": "binance_futures_klines_btcusdt_1h.json",
        "/fapi/v1/premiumIndex": "binance_futures_premium_index_btcusdt.json",
        # The spot response, which has the same field names.
        "/fapi/v1/ticker/24hr": "binance_spot_ticker_24hr.json",
        "/futures/data/openInterestHist": "binance_futures_open_interest_hist_btcusdt_5m.json",
        "/futures/data/globalLongShortAccountRatio": "binance_futures_long_short_ratio_btcusdt.json",  # noqa: E501
    },
    "bybit": {
        "/v5/market/instruments-info": "bybit_linear_instruments_2026-08-24.json.gz",
        "/v5/market/tickers": "bybit_linear_tickers.json",
        "/v5/market/account-ratio": "bybit_account_ratio_btcusdt.json",
        "/v5/market/open-interest": "bybit_open_interest_btcusdt_1h.json",
    },
    "okx": {
        "/api/v5/public/instruments": "okx_swap_instruments_2026-11-01.json.gz",
        "/api/v5/market/tickers": "okx_swap_tickers.json",
        "/api/v5/public/open-interest": "okx_swap_open_interest.json",
    },
}


@pytest.fixture
def create_recorded_client(server, create_client, clock, recorded_data_dir):
    def create(exchange_id):
        clock.advance(60 * DAY_MS)
        for path, file_name in FILE_NAMES[exchange_id].items():
            server.set_response(
                path, read_recorded_file(recorded_data_dir / "exchange" / file_name)
            )
        return create_client(exchange_id)

    return create


@pytest.mark.parametrize(
    ("exchange_id", "instrument_count"), [("binance", 527), ("bybit", 514), ("okx", 289)]
)
async def test_instruments_are_the_usdt_crypto_perpetuals(
    create_recorded_client, exchange_id, instrument_count
):
    instruments = await create_recorded_client(exchange_id).fetch_instruments()

    by_symbol = {instrument.symbol: instrument for instrument in instruments}
    assert len(by_symbol) == instrument_count
    assert by_symbol["BTCUSDT"].price_precision == 1
    assert "AAPLUSDT" not in by_symbol


@pytest.mark.parametrize("exchange_id", FILE_NAMES)
async def test_tickers_lie_within_their_daily_range(create_recorded_client, exchange_id):
    tickers = await create_recorded_client(exchange_id).fetch_tickers()

    assert tickers
    for ticker in tickers:
        assert ticker.low_price <= min(ticker.open_price, ticker.last_price)
        assert ticker.high_price >= max(ticker.open_price, ticker.last_price)


async def test_binance_candles_keep_their_digits(create_recorded_client):
    candles = await create_recorded_client("binance").fetch_candles(
        "BTCUSDT", Interval.HOUR_1, 1_791_993_600_000, 1_792_004_400_000
    )

    assert [str(candle.close) for candle in candles] == ["81969.20", "81556.10", "81679.60"]


async def test_binance_funding(create_recorded_client, server):
    set_json(server, "/fapi/v1/fundingInfo", [])

    funding = await create_recorded_client("binance").fetch_funding("BTCUSDT")

    assert funding == Funding("BTCUSDT", Decimal("0.0000665"), 8, 1_790_985_600_000)


@pytest.mark.parametrize(
    ("exchange_id", "start_time", "end_time", "sample_count", "last_quantity"),
    [
        ("binance", 1_790_830_800_000, 1_790_831_400_001, 3, "95772.392"),
        ("bybit", 1_788_901_200_000, 1_788_908_400_001, 3, "56404.953"),
    ],
)
async def test_open_interest_history_is_oldest_first(
    create_recorded_client, exchange_id, start_time, end_time, sample_count, last_quantity
):
    client = create_recorded_client(exchange_id)

    samples = await client.fetch_open_interest_history("BTCUSDT", start_time, end_time)

    assert (len(samples), samples[-1].quantity) == (sample_count, Decimal(last_quantity))


@pytest.mark.parametrize(("exchange_id", "expected"), [("binance", "1.2973"), ("bybit", "1.3154")])
async def test_long_short_ratio(create_recorded_client, exchange_id, expected):
    ratio = await create_recorded_client(exchange_id).fetch_long_short_ratio("BTCUSDT")

    assert ratio.ratio == Decimal(expected)


async def test_okx_open_interest_is_in_base_units(create_recorded_client):
    sample = await create_recorded_client("okx").fetch_open_interest("BTCUSDT")

    assert sample.quantity == Decimal("34210.8188000002147")
