from tests.support.market_data import build_instrument, build_ticker
from tidemark.markets.selection import select_tracked_instruments


def test_instruments_with_the_most_volume_are_tracked():
    instruments = [build_instrument(base) for base in ("SOL", "BTC", "ETH")]
    volumes = {"SOLUSDT": 1, "BTCUSDT": 2, "ETHUSDT": 3}
    tickers = [build_ticker(symbol, volume=volume) for symbol, volume in volumes.items()]

    tracked = select_tracked_instruments(instruments, tickers, symbol_limit=2)

    assert [instrument.symbol for instrument in tracked] == ["ETHUSDT", "BTCUSDT"]


def test_instrument_needs_both_a_listing_and_a_ticker():
    assert select_tracked_instruments([build_instrument("NEW")], [build_ticker("OLDUSDT")], 9) == []
