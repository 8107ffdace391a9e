"""Which instruments are tracked."""

from collections.abc import Iterable

from tidemark.sources.exchange.types import Instrument, Ticker


def select_tracked_instruments(
    instruments: Iterable[Instrument], tickers: Iterable[Ticker], symbol_limit: int
) -> list[Instrument]:
    """Return the `symbol_limit` instruments with the most 24 h volume, in descending order."""
    volumes = {ticker.symbol: ticker.quote_volume for ticker in tickers}
    traded = [instrument for instrument in instruments if instrument.symbol in volumes]
    traded.sort(key=lambda instrument: (-volumes[instrument.symbol], instrument.symbol))
    return traded[:symbol_limit]
