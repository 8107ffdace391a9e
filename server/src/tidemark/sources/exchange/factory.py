"""Constructors for wiring. Importing this module loads ccxt, so the API process must not."""

from collections.abc import Callable

from tidemark.core.clock import Clock
from tidemark.core.redis import NamespacedRedis
from tidemark.core.trading import Market
from tidemark.sources.exchange.binance.rest import BinanceVenue
from tidemark.sources.exchange.bybit.rest import BybitVenue
from tidemark.sources.exchange.client import CcxtExchangeClient
from tidemark.sources.exchange.config import ExchangeConfig, VenueConfig
from tidemark.sources.exchange.okx.rest import OkxVenue
from tidemark.sources.exchange.rate_limit import RateLimiter
from tidemark.sources.exchange.session import CcxtSession
from tidemark.sources.exchange.stream import CcxtExchangeStream
from tidemark.sources.exchange.subscriber import StreamTiming
from tidemark.sources.exchange.types import ExchangeClient, ExchangeStream
from tidemark.sources.exchange.venue import Venue

# The ccxt class and the venue for each configured id.
_VENUE_TYPES: dict[str, tuple[str, Callable[[CcxtSession, Clock], Venue]]] = {
    "binance": ("binance", BinanceVenue),
    "binanceusdm": ("binance", BinanceVenue),
    "bybit": ("bybit", BybitVenue),
    "okx": ("okx", OkxVenue),
}


def create_exchange_client(
    config: ExchangeConfig, redis: NamespacedRedis, clock: Clock
) -> ExchangeClient:
    venue = _create_venue(config.futures, config.symbol_limit, redis, clock)
    return CcxtExchangeClient(venue, clock)


def create_exchange_stream(
    config: ExchangeConfig, redis: NamespacedRedis, clock: Clock, timing: StreamTiming | None = None
) -> ExchangeStream:
    venues: dict[Market, Venue] = {
        "futures": _create_venue(config.futures, config.symbol_limit, redis, clock)
    }
    if config.spot is not None:
        venues["spot"] = _create_venue(config.spot, config.symbol_limit, redis, clock)
    return CcxtExchangeStream(venues, clock, timing or StreamTiming())


def _create_venue(
    config: VenueConfig, symbol_count: int, redis: NamespacedRedis, clock: Clock
) -> Venue:
    ccxt_id, venue_type = _VENUE_TYPES[config.id]
    rate_limiter = RateLimiter(redis, ccxt_id, symbol_count)
    return venue_type(CcxtSession(ccxt_id, config, rate_limiter), clock)
