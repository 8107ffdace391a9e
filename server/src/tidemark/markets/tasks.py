from functools import partial

from tidemark.core.clock import HOUR_MS
from tidemark.core.task_queue import QueueName
from tidemark.freshness.polling import poll_source
from tidemark.markets import repository
from tidemark.markets.market_caps import Coin, IncompleteCoinsError, fetch_coins, find_coin
from tidemark.markets.thresholds import PRICE_MOVE_COOLDOWN_MS
from tidemark.runtime import TaskDefinition, WorkerRuntime
from tidemark.sources.documents.config import MarketCapSource

MARKET_CAPS_TASK_NAME = "markets.poll_market_caps"
OPEN_INTEREST_RETENTION_MS = 25 * HOUR_MS


async def poll_market_caps(runtime: WorkerRuntime) -> None:
    source = runtime.sources.market_caps
    if source is None:
        return
    async with runtime.sessions() as session:
        has_instruments = bool(await repository.list_tracked_symbols(session))
    # A poll without instruments would leave a new installation without caps for a whole interval.
    if has_instruments:
        refresh = partial(_refresh_market_caps, runtime, source)
        await poll_source(runtime, "marketCaps", source.refresh_interval_ms, refresh)


async def _refresh_market_caps(runtime: WorkerRuntime, source: MarketCapSource) -> None:
    try:
        coins = await fetch_coins(runtime.documents, source)
    except IncompleteCoinsError as error:
        # A rate limit can refuse the same later page on every attempt.
        await _store_market_caps(runtime, source, error.earlier_coins, clears_unmatched=False)
        raise
    await _store_market_caps(runtime, source, coins, clears_unmatched=True)


async def _store_market_caps(
    runtime: WorkerRuntime, source: MarketCapSource, coins: list[Coin], clears_unmatched: bool
) -> None:
    async with runtime.sessions.begin() as session:
        values_by_symbol: dict[str, tuple[str | None, float | None]] = {}
        for instrument, ticker in await repository.list_instrument_tickers(session):
            symbol = instrument.symbol
            coin = find_coin(coins, instrument, ticker.last_price, source.overrides.get(symbol))
            if coin is not None:
                # Sources report an unknown market cap as 0 or as null.
                values_by_symbol[symbol] = (coin.name, coin.market_cap or None)
            elif clears_unmatched:
                values_by_symbol[symbol] = (None, None)
        await repository.save_market_caps(session, values_by_symbol)


async def delete_expired_rows(runtime: WorkerRuntime) -> None:
    now_ms = runtime.clock.get_time_ms()
    async with runtime.sessions.begin() as session:
        await repository.delete_open_interest_samples(session, now_ms - OPEN_INTEREST_RETENTION_MS)
        await repository.delete_cooldowns(session, now_ms - 2 * PRICE_MOVE_COOLDOWN_MS)


TASKS = [
    TaskDefinition(MARKET_CAPS_TASK_NAME, poll_market_caps, QueueName.FETCH, interval_seconds=30),
    TaskDefinition("markets.delete_expired_rows", delete_expired_rows, interval_seconds=600),
]
