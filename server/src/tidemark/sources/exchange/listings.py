"""The exchange's listings, and their mapping to perpetual symbols."""

import re
from collections.abc import Collection, Iterable
from dataclasses import dataclass
from decimal import Decimal

from tidemark.sources.exchange.types import Instrument

QUOTE_ASSET = "USDT"

_MULTIPLIER_PREFIX = re.compile(r"(10{3,}|1M)([A-Z].*)")
_MULTIPLIER_SUFFIX = re.compile(r"(.*[A-Z])(10{3,})")


@dataclass(frozen=True, slots=True)
class Listing:
    """An active USDT market of one venue, spot or perpetual."""

    market_id: str
    base: str
    tick_size: Decimal
    listed_at: int | None = None
    contract_size: Decimal = Decimal(1)

    @property
    def symbol(self) -> str:
        return self.base + QUOTE_ASSET


@dataclass(frozen=True, slots=True)
class SymbolMapping:
    """The factors that convert a market's prices and sizes to those of the perpetual `symbol`."""

    symbol: str
    price_factor: Decimal
    quantity_factor: Decimal


def split_multiplier(base: str) -> tuple[str, int]:
    """Return the unscaled base and its multiplier: `1000PEPE` gives `("PEPE", 1000)`."""
    if match := _MULTIPLIER_PREFIX.fullmatch(base):
        return match[2], 1_000_000 if match[1] == "1M" else int(match[1])
    if match := _MULTIPLIER_SUFFIX.fullmatch(base):
        return match[1], int(match[2])
    return base, 1


def build_instrument(listing: Listing) -> Instrument:
    unscaled_base, multiplier = split_multiplier(listing.base)
    tick_exponent = int(listing.tick_size.normalize().as_tuple().exponent)
    return Instrument(
        symbol=listing.symbol,
        base=listing.base,
        unscaled_base=unscaled_base,
        multiplier=multiplier,
        price_precision=max(0, -tick_exponent),
        listed_at=listing.listed_at,
    )


def map_futures_markets(
    listings: Iterable[Listing], symbols: Collection[str]
) -> dict[str, SymbolMapping]:
    """Return the mapping of each listed symbol, by market id."""
    return {
        listing.market_id: SymbolMapping(listing.symbol, Decimal(1), listing.contract_size)
        for listing in listings
        if listing.symbol in symbols
    }


def map_spot_markets(
    listings: Collection[Listing], symbols: Collection[str]
) -> dict[str, SymbolMapping]:
    """Return the spot market of each perpetual that has one, by market id.

    A market with the perpetual's exact base is preferred to one with another multiplier.
    """
    by_symbol = {listing.symbol: listing for listing in listings}
    by_unscaled_base = {split_multiplier(listing.base)[0]: listing for listing in listings}
    mappings: dict[str, SymbolMapping] = {}
    # Exact matches come last, so that they win a market that two perpetuals share.
    for symbol in sorted(symbols, key=lambda symbol: (symbol in by_symbol, symbol)):
        unscaled_base, multiplier = split_multiplier(symbol.removesuffix(QUOTE_ASSET))
        listing = by_symbol.get(symbol) or by_unscaled_base.get(unscaled_base)
        if listing is not None:
            factor = Decimal(multiplier) / split_multiplier(listing.base)[1]
            mappings[listing.market_id] = SymbolMapping(symbol, factor, 1 / factor)
    return mappings
