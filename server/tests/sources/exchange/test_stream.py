"""Behaviour of the stream that is common to all exchanges, in Binance's format."""

from dataclasses import replace
from itertools import islice

import pytest

from dev.recording.topics import Topic
from tests.sources.exchange.support import (
    FAST_TIMING,
    build_binance_liquidation,
    build_binance_trade,
    build_config,
    encode_frame,
    list_binance_markets,
    run_stream,
    send_messages,
    wait_for_peer,
)
from tests.support.waiting import wait_until
from tidemark.core.clock import MINUTE_MS
from tidemark.sources.exchange.factory import create_exchange_stream
from tidemark.sources.exchange.subscriber import StreamTiming
from tidemark.sources.exchange.types import StreamKind

FILLS = StreamKind.FUTURES_FILLS


@pytest.fixture(autouse=True)
def list_markets(server):
    list_binance_markets(server, "BTC", "ETH")


@pytest.fixture
async def fill_peer(server, start_stream):
    await start_stream("binance", ["BTCUSDT"])
    return await wait_for_peer(server, "btcusdt@aggTrade")


def get_trade_ids(listener):
    return [fill.trade_id for fill in listener.fills]


async def wait_for_reconnection(server, old_peer):
    await wait_until(lambda: old_peer not in server.peers)
    return await wait_for_peer(server, "btcusdt@aggTrade")


@pytest.mark.parametrize("symbol_count", [1, 50])
async def test_burst_loses_no_trade(server, start_stream, listener, symbol_count):
    bases = [f"COIN{index}" for index in range(symbol_count)]
    symbols = [f"{base}USDT" for base in bases]
    list_binance_markets(server, *bases)
    await start_stream("binance", symbols)
    expected = [(index, symbols[index % symbol_count]) for index in range(50_000)]

    peer = await wait_for_peer(server, "coin0usdt@aggTrade")
    await send_messages(peer, [build_binance_trade(*trade) for trade in expected])

    assert [(fill.trade_id, fill.symbol) for fill in listener.fills] == expected


async def test_burst_loses_no_liquidation(server, start_stream, listener):
    await start_stream("binance", ["BTCUSDT"])

    peer = await wait_for_peer(server, "btcusdt@forceOrder")
    await send_messages(peer, [build_binance_liquidation(time) for time in range(5_000)])

    assert [liquidation.time for liquidation in listener.liquidations] == list(range(5_000))


async def test_trades_sent_just_before_a_disconnection_are_delivered(fill_peer, listener):
    for trade_id in range(5_000):
        await fill_peer.socket.send_str(encode_frame(build_binance_trade(trade_id)))
    fill_peer.request.transport.close()

    await wait_until(lambda: "disconnected" in listener.states[FILLS])

    assert get_trade_ids(listener) == list(range(5_000))


@pytest.mark.parametrize(
    "frame",
    [
        '{"stream": "btcusdt@aggTrade", "data": {"s": "BTC',
        "null",
        "",
        {"data": []},
        {"error": {"code": 2, "msg": "Invalid request"}, "id": 1},
        build_binance_trade(9, p="NaN"),
        build_binance_trade(9, q=None),
    ],
)
async def test_malformed_frame_is_skipped(fill_peer, listener, frame):
    await send_messages(fill_peer, [build_binance_trade(1), frame, build_binance_trade(2)])

    assert get_trade_ids(listener) == [1, 2]
    assert listener.states[FILLS] == ["live"]


async def test_listener_exception_does_not_end_the_stream(server, start_stream, listener):
    quotients = []
    listener.on_fill = lambda fill: quotients.append(6 // fill.trade_id)
    await start_stream("binance", ["BTCUSDT"])

    peer = await wait_for_peer(server, "btcusdt@aggTrade")
    await send_messages(peer, [build_binance_trade(0), build_binance_trade(2)])

    assert quotients == [3]


@pytest.mark.parametrize("is_abrupt", [False, True])
async def test_dropped_connection_is_resubscribed(server, fill_peer, listener, is_abrupt):
    await send_messages(fill_peer, [build_binance_trade(1)])
    if is_abrupt:
        fill_peer.request.transport.abort()
    else:
        await fill_peer.socket.close()

    await send_messages(await wait_for_reconnection(server, fill_peer), [build_binance_trade(2)])

    assert get_trade_ids(listener) == [1, 2]
    assert listener.states[FILLS] == ["live", "disconnected", "live"]


async def test_gap_starts_no_later_than_the_last_record(fill_peer, listener, clock):
    await send_messages(fill_peer, [build_binance_trade(1)])
    last_record_time = clock.time_ms
    clock.advance(MINUTE_MS)
    fill_peer.request.transport.abort()

    assert await wait_until(lambda: listener.gap_start_times[FILLS]) == [last_record_time]


async def test_start_up_outage_is_one_gap(server, start_stream, listener):
    server.is_available = False
    await start_stream("binance", ["BTCUSDT"])
    await wait_until(lambda: len(server.requests) >= 3)
    server.is_available = True

    await send_messages(await wait_for_peer(server, "btcusdt@aggTrade"), [build_binance_trade(1)])

    assert listener.states[FILLS] == ["disconnected", "live"]


async def test_server_ping_is_not_a_record(fill_peer, listener):
    await send_messages(fill_peer, [])

    assert listener.states[FILLS] == []


async def test_refused_handshakes_are_retried(server, fill_peer, listener):
    server.is_available = False
    server.requests.clear()
    fill_peer.request.transport.abort()
    await wait_until(lambda: len(server.requests) >= 3)
    server.is_available = True

    await send_messages(await wait_for_reconnection(server, fill_peer), [build_binance_trade(1)])

    assert listener.states[FILLS] == ["disconnected", "live"]


async def test_acknowledged_but_silent_kind_is_stale_and_reconnects(server, start_stream, listener):
    timing = replace(FAST_TIMING, futures_timeout_seconds=0.1)
    await start_stream("binance", ["BTCUSDT"], timing=timing)
    liquidation_peer = await wait_for_peer(server, "btcusdt@forceOrder")

    await wait_for_reconnection(server, await wait_for_peer(server, "btcusdt@aggTrade"))
    await send_messages(liquidation_peer, [])

    assert listener.states[FILLS] == ["stale"]
    assert listener.states[StreamKind.LIQUIDATIONS] == ["live"]


async def test_liquidation_connection_without_any_frame_is_stale(start_stream, listener):
    timing = replace(FAST_TIMING, sparse_timeout_seconds=0.1)
    await start_stream("binance", ["BTCUSDT"], timing=timing)

    await wait_until(lambda: "stale" in listener.states[StreamKind.LIQUIDATIONS])

    assert listener.states[FILLS] == []


async def test_symbol_change_keeps_the_connection(server, start_stream, listener):
    stream = await start_stream("binance", ["BTCUSDT"])
    peer = await wait_for_peer(server, "btcusdt@aggTrade")
    list_binance_markets(server, "BTC", "NEW")

    stream.set_symbols(["NEWUSDT", "DELISTEDUSDT"])
    await wait_until(lambda: peer.topics == {Topic("aggTrade", "newusdt")})
    await send_messages(peer, [build_binance_trade(1), build_binance_trade(2, "NEWUSDT")])

    assert get_trade_ids(listener) == [2]
    assert listener.states[FILLS] == ["live"]


async def test_symbols_may_be_set_after_the_start(server, start_stream, listener):
    stream = await start_stream("binance", [])

    stream.set_symbols(["BTCUSDT"])
    await send_messages(await wait_for_peer(server, "btcusdt@aggTrade"), [build_binance_trade(1)])

    assert get_trade_ids(listener) == [1]


async def test_cancelled_stream_closes_its_sockets_and_can_run_again(
    server, redis, clock, listener
):
    stream = create_exchange_stream(build_config(server, "binance"), redis, clock, FAST_TIMING)

    for trade_id in (1, 2):
        async with run_stream(stream, ["BTCUSDT"], listener):
            peer = await wait_for_peer(server, "btcusdt@aggTrade")
            await send_messages(peer, [build_binance_trade(trade_id)])
        await wait_until(lambda: not server.peers)

    assert get_trade_ids(listener) == [1, 2]


def test_backoff_doubles_up_to_30_seconds():
    assert list(islice(StreamTiming().generate_backoff_delays(), 7)) == [1, 2, 4, 8, 16, 30, 30]
