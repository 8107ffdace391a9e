"""The stand-in's perpetual contracts and their spot pairs."""

import csv
import math
import re
from dataclasses import dataclass, replace
from datetime import UTC, datetime
from decimal import Decimal
from functools import cached_property
from pathlib import Path

from tidemark.core.clock import SECOND_MS
from tidemark.core.trading import Market

MAX_SYMBOL_COUNT = 500
QUOTE_ASSET = "USDT"

_DATA_FILE = Path(__file__).with_name("instruments.csv")
_MULTIPLIER_PREFIX = re.compile(r"^(1000|1M)")
_MILLION = 1_000_000


@dataclass(frozen=True)
class Instrument:
    """A perpetual contract. One unit of `base` is `multiplier` coins."""

    base: str
    name: str
    reference_price: float
    tick_size: Decimal
    market_cap_usd: float | None
    daily_volume_usd: float
    funding_interval_hours: int
    listing_time: int
    multiplier: int
    spot_base: str | None
    contract_type: str = "PERPETUAL"

    @cached_property
    def symbol(self) -> str:
        return self.base + QUOTE_ASSET

    @property
    def coin_symbol(self) -> str:
        return _MULTIPLIER_PREFIX.sub("", self.base)

    @cached_property
    def step_size(self) -> Decimal:
        """The quantity increment: a power of ten between 0.001 and 1."""
        return Decimal(1).scaleb(-min(3, max(0, int(math.log10(self.reference_price)))))

    def get_market_symbol(self, market: Market) -> str:
        return self.symbol if market == "futures" else f"{self.spot_base}{QUOTE_ASSET}"

    def get_unit_scale(self, market: Market) -> int:
        """Return the count of `market` base units in one unit of the contract's base."""
        return self.multiplier if market == "spot" and self.spot_base != self.base else 1


def load_instruments(symbol_count: int) -> list[Instrument]:
    """Return `symbol_count` crypto perpetuals by descending volume, then one gold perpetual."""
    if not 1 <= symbol_count <= MAX_SYMBOL_COUNT:
        raise ValueError(f"symbol_count must be from 1 to {MAX_SYMBOL_COUNT}, got {symbol_count}")
    with _DATA_FILE.open(newline="") as data_file:
        instruments = [_parse_row(row) for row in csv.DictReader(data_file)]
    synthetic = [
        _create_synthetic_instrument(instruments[index % len(instruments)], index)
        for index in range(len(instruments), symbol_count)
    ]
    return [*instruments[:symbol_count], *synthetic, _GOLD_PERPETUAL]


def _parse_date(iso_date: str) -> int:
    return int(datetime.fromisoformat(iso_date).replace(tzinfo=UTC).timestamp()) * SECOND_MS


def _parse_row(row: dict[str, str]) -> Instrument:
    market_cap = row["market_cap_millions"]
    return Instrument(
        base=row["base"],
        name=row["name"],
        reference_price=float(row["price"]),
        tick_size=Decimal(row["tick_size"]),
        market_cap_usd=float(market_cap) * _MILLION if market_cap else None,
        daily_volume_usd=float(row["volume_millions"]) * _MILLION,
        funding_interval_hours=int(row["funding_hours"]),
        listing_time=_parse_date(row["listed_on"]),
        multiplier=int(row["multiplier"]),
        spot_base=row["spot_base"] or None,
    )


def _create_synthetic_instrument(template: Instrument, index: int) -> Instrument:
    base = f"SYN{index + 1}"
    return replace(
        template,
        base=base,
        name=f"Synthetic {index + 1}",
        market_cap_usd=2_000 * _MILLION / index,
        daily_volume_usd=300 * _MILLION / index,
        multiplier=1,
        spot_base=base,
    )


# Its volume ranks in the top ten, so a client that fails to exclude it shows it prominently.
_GOLD_PERPETUAL = Instrument(
    base="XAU",
    name="Gold",
    reference_price=4_100,
    tick_size=Decimal("0.01"),
    market_cap_usd=None,
    daily_volume_usd=900 * _MILLION,
    funding_interval_hours=4,
    listing_time=_parse_date("2025-12-11"),
    multiplier=1,
    spot_base=None,
    contract_type="TRADIFI_PERPETUAL",
)
