"""Reads the market cap source, and matches its coins to perpetuals."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from pydantic import FiniteFloat, TypeAdapter

from tidemark.markets.models import InstrumentRow
from tidemark.sources.documents.config import MarketCapSource
from tidemark.sources.documents.errors import SourceError
from tidemark.sources.documents.fetcher import DocumentFetcher
from tidemark.sources.documents.json_document import JsonDocument

# The two sources are read at different times, and namesakes differ by orders of magnitude.
_MAX_PRICE_RATIO = Decimal("1.25")


@dataclass(frozen=True, slots=True)
class Coin:
    symbol: str
    name: str
    market_cap: FiniteFloat | None
    price: Decimal | None


_COINS_ADAPTER = TypeAdapter(list[Coin])


class IncompleteCoinsError(SourceError):
    def __init__(self, page: int, cause: SourceError, earlier_coins: list[Coin]) -> None:
        super().__init__(f"page {page}: {cause}", cause.retry_after_ms)
        self.earlier_coins = earlier_coins


async def fetch_coins(documents: DocumentFetcher, source: MarketCapSource) -> list[Coin]:
    """Raise IncompleteCoinsError if a page fails, and SourceError if no page has a coin."""
    coins: list[Coin] = []
    for page in range(1, source.page_count + 1):
        url = source.url.replace("{page}", str(page))
        try:
            document = await documents.fetch(url, source.headers)
            coins += JsonDocument(document.body).select(source.coins, _COINS_ADAPTER)
        except SourceError as error:
            raise IncompleteCoinsError(page, error, coins) from None
    if not coins:
        raise SourceError(f"expression {source.coins!r} selected no coin")
    return coins


def find_coin(
    coins: Sequence[Coin], instrument: InstrumentRow, last_price: Decimal, override_name: str | None
) -> Coin | None:
    """Return the operator's override, else the exact base, else the base without its multiplier."""
    if override_name is not None:
        return _find_largest([coin for coin in coins if coin.name == override_name])
    return _find_by_symbol(coins, instrument.base_asset, last_price) or _find_by_symbol(
        coins, instrument.coin, last_price / instrument.multiplier
    )


def _find_by_symbol(coins: Sequence[Coin], symbol: str, price: Decimal) -> Coin | None:
    return _find_largest(
        [
            coin
            for coin in coins
            if coin.symbol.upper() == symbol.upper()
            and coin.price is not None
            and price / _MAX_PRICE_RATIO <= coin.price <= price * _MAX_PRICE_RATIO
        ]
    )


def _find_largest(coins: Sequence[Coin]) -> Coin | None:
    return max(coins, key=lambda coin: coin.market_cap or 0, default=None)
