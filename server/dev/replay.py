"""Plays a recorded stream through the production ingest and prints what it stored."""

import asyncio
from dataclasses import replace
from pathlib import Path
from typing import Annotated

import typer
import uvloop
from pydantic_core import to_json
from sqlalchemy import select

from dev.databases import create_scratch_storage
from dev.recording.player import RecordingPlayer, serve_recording
from tidemark.bootstrap import open_runtime
from tidemark.core.clock import SystemClock
from tidemark.core.config import Settings
from tidemark.core.logging import configure_logging
from tidemark.ingest.process import run_ingest
from tidemark.markets.service import store_instruments
from tidemark.runtime import Runtime
from tidemark.sources.config import SourcesConfig
from tidemark.sources.exchange.factory import create_exchange_client
from tidemark.whales.models import LiquidationRow, WhaleTradeRow
from tidemark.whales.schemas import Liquidation, WhaleTrade


async def play_recording(runtime: Runtime, markets_path: Path, stream_path: Path) -> None:
    """Run ingest until it has handled and written every frame of the recording."""
    async with serve_recording(markets_path, stream_path) as player:
        runtime = replace(runtime, sources=SourcesConfig(exchange=player.config))
        symbols = await _track_recorded_instruments(runtime, player)
        async with asyncio.TaskGroup() as tasks:
            ingest_task = tasks.create_task(run_ingest(runtime))
            await player.wait_until_delivered(symbols)
            ingest_task.cancel()


async def _track_recorded_instruments(runtime: Runtime, player: RecordingPlayer) -> list[str]:
    """A recording has no REST tickers, so ingest keeps the instruments that are stored here."""
    exchange = create_exchange_client(player.config, runtime.redis, runtime.clock)
    try:
        listed_instruments = await exchange.fetch_instruments()
    finally:
        await exchange.close()
    instruments = [item for item in listed_instruments if item.symbol in player.symbols]
    await store_instruments(runtime, instruments, tickers=[])
    return [instrument.symbol for instrument in instruments]


async def encode_stored_records(runtime: Runtime) -> bytes:
    """Return every whale trade and liquidation as JSON, oldest first."""
    async with runtime.sessions() as session:
        trades = await session.scalars(select(WhaleTradeRow).order_by("time", "symbol", "id"))
        liquidations = await session.scalars(
            select(LiquidationRow).order_by("time", "symbol", "id")
        )
        records = {
            "whaleTrades": [WhaleTrade.model_validate(row) for row in trades],
            "liquidations": [Liquidation.model_validate(row) for row in liquidations],
        }
    return to_json(records, by_alias=True, indent=2)


async def _replay(settings: Settings, markets_path: Path, stream_path: Path) -> bytes:
    async with open_runtime(settings, SystemClock()) as runtime:
        await play_recording(runtime, markets_path, stream_path)
        return await encode_stored_records(runtime)


def print_replay(
    markets: Annotated[
        Path, typer.Option(exists=True, dir_okay=False, help="The exchange's markets response.")
    ],
    stream: Annotated[
        Path, typer.Option(exists=True, dir_okay=False, help="The frames, as JSON Lines.")
    ],
) -> None:
    """Play a recorded stream into a scratch database; print its whale trades and liquidations."""
    configure_logging("ERROR")
    with create_scratch_storage() as settings:
        typer.echo(uvloop.run(_replay(settings, markets, stream)))


if __name__ == "__main__":
    typer.run(print_replay)
