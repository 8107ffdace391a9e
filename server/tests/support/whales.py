"""Stores whale trades, liquidations and open interest as ingest does."""

from decimal import Decimal

from tests.support.fakes import START_TIME_MS
from tidemark.markets.service import store_open_interest
from tidemark.sources.exchange.types import OpenInterest
from tidemark.whales.merging import FillMerger
from tidemark.whales.records import build_liquidation, build_whale_trade
from tidemark.whales.service import store_liquidations, store_whale_trades


def merge_fills(fills):
    reports = []
    merger = FillMerger(reports.append)
    for fill in fills:
        merger.add_fill(fill)
    return reports


async def store_fills(runtime, *fills):
    trades = (build_whale_trade(report, price_precision=2) for report in merge_fills(fills))
    return await store_whale_trades(runtime, list({trade.id: trade for trade in trades}.values()))


async def store_forced_orders(runtime, *orders):
    return await store_liquidations(runtime, [build_liquidation(order) for order in orders])


async def store_samples(runtime, quantities_by_second):
    samples = [
        OpenInterest("BTCUSDT", START_TIME_MS + second * 1_000, Decimal(quantity))
        for second, quantity in quantities_by_second.items()
    ]
    await store_open_interest(runtime, samples)
