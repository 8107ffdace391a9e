"""Builders of exchange records, and readers of what was stored from them."""

from decimal import Decimal

from sqlalchemy import select

from tests.support.fakes import START_TIME_MS
from tidemark.events.models import EventRow
from tidemark.markets.service import store_instruments
from tidemark.sources.exchange.types import Fill, Instrument, Liquidation, Ticker


def build_instrument(base="BTC", coin=None, multiplier=1):
    return Instrument(f"{base}USDT", base, coin or base, multiplier, 2, None)


def build_ticker(symbol="BTCUSDT", price=100, time=START_TIME_MS, volume=1_000):
    prices = map(Decimal, (price, 80, 120, 70, volume))
    return Ticker(symbol, time, *prices)


def build_fill(
    notional, trade_id=1, time=START_TIME_MS, symbol="BTCUSDT", side="buy", market="futures"
):
    return Fill(market, symbol, trade_id, time, side, Decimal(100), Decimal(notional) / 100)


def build_forced_order(notional, time=START_TIME_MS, symbol="BTCUSDT", side="long"):
    return Liquidation(symbol, time, side, Decimal(100), Decimal(notional) / 100)


async def track_instruments(runtime, *bases):
    instruments = [build_instrument(base) for base in bases]
    await store_instruments(runtime, instruments, [build_ticker(it.symbol) for it in instruments])


async def list_events(runtime):
    async with runtime.sessions() as session:
        return list(await session.scalars(select(EventRow.payload).order_by(EventRow.sequence)))


async def get_items(client, path, **parameters):
    response = await client.get(f"/v1/{path}", params=parameters)
    return response.raise_for_status().json()["items"]
