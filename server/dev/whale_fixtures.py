"""Backdated whale trades, to which the production classifier gives a label within seconds."""

import asyncio
from decimal import ROUND_UP, Decimal

from aiohttp import web
from sqlalchemy import delete

from tidemark.core.errors import UnknownSymbolError
from tidemark.core.schemas import ApiModel
from tidemark.core.trading import Market, TradeSide
from tidemark.ingest.open_interest import SAMPLE_INTERVAL_MS
from tidemark.markets import repository
from tidemark.markets.models import OpenInterestRow
from tidemark.markets.service import store_open_interest
from tidemark.markets.thresholds import OPEN_INTEREST_TOLERANCE_MS, OPEN_INTEREST_WINDOW_MS
from tidemark.runtime import Runtime
from tidemark.sources.exchange.types import Fill, OpenInterest
from tidemark.whales.merging import FillMerger, MergedTrade
from tidemark.whales.records import build_whale_trade
from tidemark.whales.schemas import WhaleTrade
from tidemark.whales.service import publish_whale_trades, store_whale_trades

_FILL_COUNT = 4
_FIXTURE_NOTIONAL_USD = 2_000_000
_STARTUP_TIMEOUT_SECONDS = 120


class _TradeRequest(ApiModel):
    symbol: str
    market: Market = "futures"
    side: TradeSide = "buy"
    notional_usd: float = _FIXTURE_NOTIONAL_USD
    open_interest_change_pct: float | None = None


def add_whale_fixture_routes(app: web.Application, runtime: Runtime) -> None:
    """Add `POST /control/whale-trades`, which takes a `_TradeRequest` and returns the trade."""

    async def handle_request(request: web.Request) -> web.Response:
        try:
            body = _TradeRequest.model_validate_json(await request.read())
            trade = await inject_whale_trade(runtime, **dict(body))
        except (ValueError, UnknownSymbolError) as error:
            return web.json_response({"error": str(error)}, status=400)
        return web.json_response(text=trade.model_dump_json())

    app.router.add_post("/control/whale-trades", handle_request)


async def seed_whale_fixtures(runtime: Runtime) -> None:
    """Once ingest has stored its first data, add a new long, a large trade and a spot buy."""
    async with asyncio.timeout(_STARTUP_TIMEOUT_SECONDS):
        while not await _has_open_interest(runtime, "BTCUSDT"):  # noqa: ASYNC110
            await asyncio.sleep(0.25)
    await inject_whale_trade(runtime, "BTCUSDT", "futures", "buy", _FIXTURE_NOTIONAL_USD, 0.5)
    await inject_whale_trade(runtime, "ETHUSDT", "futures", "buy", _FIXTURE_NOTIONAL_USD, None)
    await inject_whale_trade(runtime, "BTCUSDT", "spot", "buy", _FIXTURE_NOTIONAL_USD, None)


async def inject_whale_trade(
    runtime: Runtime,
    symbol: str,
    market: Market,
    side: TradeSide,
    notional_usd: float,
    open_interest_change_pct: float | None,
) -> WhaleTrade:
    """Merge, store and publish the fills of one trade, and return it before it is classified.

    A futures trade is dated 5 minutes back, and the symbol's open-interest samples around
    it are replaced, so let one trade of a symbol get its label before injecting the next.
    """
    async with runtime.sessions() as session:
        instrument = await repository.get_instrument(session, symbol)
        ticker = await repository.get_ticker(session, symbol)
    if instrument is None or ticker is None:
        raise UnknownSymbolError(symbol)
    now_ms = runtime.clock.get_time_ms()
    time = now_ms - OPEN_INTEREST_WINDOW_MS if market == "futures" else now_ms

    merged_trades: list[MergedTrade] = []
    merger = FillMerger(merged_trades.append)
    price = ticker.last_price
    # A step size worth USD 10 to 100, as on an exchange.
    step_size = Decimal(1).scaleb(1 - price.adjusted())
    quantity = (Decimal(str(notional_usd)) / price / _FILL_COUNT).quantize(step_size, ROUND_UP)
    for trade_id in range(_FILL_COUNT):
        merger.add_fill(Fill(market, symbol, trade_id, time, side, price, quantity))
    if not merged_trades:
        raise ValueError(f"notional_usd {notional_usd} is below the whale threshold of {symbol}")

    if market == "futures":
        await _replace_samples(runtime, symbol, time, open_interest_change_pct)
    trade = build_whale_trade(merged_trades[-1], instrument.price_precision)
    await publish_whale_trades(runtime, await store_whale_trades(runtime, [trade]))
    return trade


async def _has_open_interest(runtime: Runtime, symbol: str) -> bool:
    async with runtime.sessions() as session:
        return await repository.get_latest_open_interest(session, symbol) is not None


async def _replace_samples(
    runtime: Runtime, symbol: str, trade_time: int, change_pct: float | None
) -> None:
    """Leave no sample around the trade, or a linear change that ends at the latest figure."""
    distance_ms = OPEN_INTEREST_WINDOW_MS + OPEN_INTEREST_TOLERANCE_MS
    async with runtime.sessions.begin() as session:
        latest_sample = await repository.get_latest_open_interest(session, symbol)
        await session.execute(
            delete(OpenInterestRow).where(
                OpenInterestRow.symbol == symbol,
                OpenInterestRow.time.between(trade_time - distance_ms, trade_time + distance_ms),
            )
        )
    if change_pct is None:
        return
    change = Decimal(str(change_pct)) / 100
    latest_quantity = latest_sample.open_interest if latest_sample else Decimal(100_000)
    first_quantity = round(latest_quantity / (1 + change), 3)
    start_time = trade_time - OPEN_INTEREST_WINDOW_MS
    step_count = 2 * OPEN_INTEREST_WINDOW_MS // SAMPLE_INTERVAL_MS
    samples = [
        OpenInterest(
            symbol,
            start_time + step * SAMPLE_INTERVAL_MS,
            first_quantity + round(first_quantity * change * step / step_count, 9),
        )
        for step in range(step_count + 1)
    ]
    await store_open_interest(runtime, samples)
