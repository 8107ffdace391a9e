"""The live stream: one subscriber per kind of record, for a changing set of symbols."""

import asyncio
from collections.abc import Collection, Mapping

import structlog

from tidemark.core.clock import Clock
from tidemark.core.trading import Market
from tidemark.sources.exchange.listings import map_futures_markets, map_spot_markets
from tidemark.sources.exchange.subscriber import StreamTiming, Subscriber
from tidemark.sources.exchange.types import ExchangeError, StreamListener
from tidemark.sources.exchange.venue import Mappings, Venue, translate_parse_errors

_logger = structlog.get_logger()


class CcxtExchangeStream:
    """Implements `ExchangeStream`."""

    def __init__(self, venues: Mapping[Market, Venue], clock: Clock, timing: StreamTiming) -> None:
        self._venues = venues
        self._clock = clock
        self._timing = timing
        self._symbols: frozenset[str] = frozenset()
        self._symbols_changed = {market: asyncio.Event() for market in venues}

    def set_symbols(self, symbols: Collection[str]) -> None:
        if self._symbols != frozenset(symbols):
            self._symbols = frozenset(symbols)
            for event in self._symbols_changed.values():
                event.set()

    async def run(self, listener: StreamListener) -> None:
        try:
            async with asyncio.TaskGroup() as tasks:
                for market, venue in self._venues.items():
                    subscribers = [
                        Subscriber(
                            venue.session.exchange, channel, listener, self._clock, self._timing
                        )
                        for channel in venue.build_channels(market)
                    ]
                    for index, subscriber in enumerate(subscribers):
                        tasks.create_task(subscriber.run(index * venue.connection_interval_seconds))
                    tasks.create_task(self._follow_symbols(market, subscribers))
        finally:
            for venue in self._venues.values():
                await venue.session.close()

    async def _follow_symbols(self, market: Market, subscribers: list[Subscriber]) -> None:
        """Give `subscribers` new mappings after each change of the symbols."""
        symbols_changed = self._symbols_changed[market]
        # Also undoes the `close` that ended a previous run.
        self._venues[market].session.exchange.open()
        mappings: Mappings = {}
        delays = self._timing.generate_backoff_delays()
        while True:
            symbols_changed.clear()
            try:
                mappings = await self._fetch_mappings(market)
            except ExchangeError as error:
                _logger.warning("exchange_listings_unavailable", market=market, error=str(error))
                if not mappings:
                    for subscriber in subscribers:
                        subscriber.report_gap("disconnected")
                await asyncio.sleep(next(delays))
                continue
            for subscriber in subscribers:
                subscriber.set_mappings(mappings)
            delays = self._timing.generate_backoff_delays()
            await symbols_changed.wait()

    async def _fetch_mappings(self, market: Market) -> Mappings:
        if not self._symbols:
            return {}
        with translate_parse_errors():
            listings = await self._venues[market].fetch_listings(market)
        map_markets = map_spot_markets if market == "spot" else map_futures_markets
        return map_markets(listings, self._symbols)
