from decimal import Decimal

import pytest

from tidemark.sources.exchange.listings import (
    Listing,
    SymbolMapping,
    build_instrument,
    map_spot_markets,
    split_multiplier,
)


def build_listings(*bases):
    return [Listing(f"{base}USDT", base, Decimal("0.01")) for base in bases]


@pytest.mark.parametrize(
    ("base", "expected"),
    [
        ("1000PEPE", ("PEPE", 1_000)),
        ("1000000MOG", ("MOG", 1_000_000)),
        ("1MBABYDOGE", ("BABYDOGE", 1_000_000)),
        ("SHIB1000", ("SHIB", 1_000)),
        ("1INCH", ("1INCH", 1)),
        ("0G", ("0G", 1)),
        ("C98", ("C98", 1)),
        ("龙虾", ("龙虾", 1)),
    ],
)
def test_multiplier_is_split_from_the_base(base, expected):
    assert split_multiplier(base) == expected


@pytest.mark.parametrize(("tick_size", "expected"), [("0.10", 1), ("0.0000005", 7), ("10", 0)])
def test_price_precision_follows_the_tick_size(tick_size, expected):
    listing = Listing("BTCUSDT", "BTC", Decimal(tick_size))

    assert build_instrument(listing).price_precision == expected


def test_spot_market_with_another_multiplier_is_scaled_by_the_ratio():
    assert map_spot_markets(build_listings("1000SATS"), ["10000SATSUSDT"]) == {
        "1000SATSUSDT": SymbolMapping("10000SATSUSDT", Decimal(10), Decimal("0.1"))
    }


def test_spot_market_with_the_exact_base_is_preferred():
    assert list(map_spot_markets(build_listings("1000CAT", "CAT"), ["1000CATUSDT"])) == [
        "1000CATUSDT"
    ]


def test_shared_spot_market_goes_to_the_perpetual_with_its_base():
    mappings = map_spot_markets(build_listings("BOB"), ["BOBUSDT", "1000000BOBUSDT"])

    assert mappings["BOBUSDT"].symbol == "BOBUSDT"


def test_perpetual_without_a_spot_market_is_skipped():
    assert map_spot_markets(build_listings("BTC"), ["HYPEUSDT"]) == {}
