"""Stores and publishes what ingest receives. Every function is idempotent."""

from collections.abc import Sequence

from tidemark.events.log import DISPATCH_TASK_NAME, append_events
from tidemark.events.schemas import PriceMoveEvent
from tidemark.markets import repository
from tidemark.markets.thresholds import PRICE_MOVE_COOLDOWN_MS
from tidemark.markets.tickers import build_ticker_update
from tidemark.realtime.schemas import Topic
from tidemark.runtime import Runtime
from tidemark.sources.exchange.types import Instrument, OpenInterest, Ticker


async def store_instruments(
    runtime: Runtime, instruments: Sequence[Instrument], tickers: Sequence[Ticker]
) -> None:
    """Track exactly `instruments`. Tickers of other symbols are ignored."""
    symbols = {instrument.symbol for instrument in instruments}
    updates = [build_ticker_update(ticker) for ticker in tickers if ticker.symbol in symbols]
    async with runtime.sessions.begin() as session:
        await repository.replace_instruments(session, instruments)
        await repository.save_tickers(session, updates)


async def store_tickers(runtime: Runtime, tickers: Sequence[Ticker]) -> None:
    async with runtime.sessions.begin() as session:
        await repository.save_tickers(session, map(build_ticker_update, tickers))


async def publish_tickers(runtime: Runtime, tickers: Sequence[Ticker]) -> None:
    updates = [build_ticker_update(ticker) for ticker in tickers]
    await runtime.publisher.publish(Topic.TICKERS, "ticker", [updates])


async def store_open_interest(runtime: Runtime, samples: Sequence[OpenInterest]) -> None:
    async with runtime.sessions.begin() as session:
        await repository.save_open_interest_samples(session, samples)


async def store_price_moves(runtime: Runtime, events: Sequence[PriceMoveEvent]) -> None:
    """Append the events whose symbol has no cooldown in progress, and start their cooldowns."""
    async with runtime.sessions.begin() as session:
        accepted_events = [
            event
            for event in events
            if await repository.start_cooldown(
                session, event.symbol, event.time, PRICE_MOVE_COOLDOWN_MS
            )
        ]
        event_count = await append_events(session, accepted_events, runtime.clock)
    if event_count:
        await runtime.task_queue.enqueue(DISPATCH_TASK_NAME)
