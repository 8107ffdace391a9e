import pytest
import socketio
from hypothesis import given
from hypothesis import strategies as st
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosedError

from tests.support.api_server import serve_api
from tidemark.core.errors import ApiError
from tidemark.core.intervals import Interval
from tidemark.markets.repository import replace_instruments
from tidemark.realtime.frames import MAX_UNSENT_BYTES
from tidemark.realtime.gateway import MAX_SUBSCRIPTIONS_PER_CLIENT, parse_subscription
from tidemark.realtime.schemas import Subscription, Topic
from tidemark.sources.exchange.types import Instrument

BASES = ("BTC", "ETH", "SOL")

JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.floats() | st.text() | st.sampled_from(["1h", "whales"]),
    lambda children: (
        st.lists(children)
        | st.dictionaries(st.sampled_from(["topic", "symbol", "interval"]), children)
    ),
)


@pytest.fixture
async def api_url(runtime):
    async with runtime.sessions.begin() as session:
        await replace_instruments(
            session, [Instrument(f"{base}USDT", base, base, 1, 2, None) for base in BASES]
        )
    async with serve_api(runtime) as url:
        yield url


@pytest.fixture
async def socket(api_url):
    async with socketio.AsyncSimpleClient(reconnection=False) as client:
        await client.connect(api_url, transports=["websocket"], wait_timeout=20)
        yield client


async def receive_messages(connection, message_count):
    return [await connection.recv() for _ in range(message_count)]


async def test_subscriber_receives_events_in_order(runtime, socket):
    await socket.call("subscribe", {"topic": "whales"})

    await runtime.publisher.publish(Topic.WHALES, "whale", [{"id": "a"}, {"id": "고래"}])

    events = [await socket.receive(timeout=20) for _ in range(2)]
    assert events == [["whale", {"id": "a"}], ["whale", {"id": "고래"}]]


async def test_unsubscribed_topic_is_not_delivered(runtime, socket):
    await socket.call("subscribe", {"topic": "tickers"})
    await socket.call("subscribe", {"topic": "whales"})
    await socket.call("unsubscribe", {"topic": "tickers"})

    await runtime.publisher.publish(Topic.TICKERS, "ticker", [[]])
    await runtime.publisher.publish(Topic.WHALES, "whale", [{}])

    assert await socket.receive(timeout=20) == ["whale", {}]


async def test_repeated_subscribe_delivers_once(runtime, socket):
    await socket.call("subscribe", {"topic": "whales"})
    await socket.call("subscribe", {"topic": "whales"})

    await runtime.publisher.publish(Topic.WHALES, "whale", [1, 2])

    assert [(await socket.receive(timeout=20))[1] for _ in range(2)] == [1, 2]


async def test_client_that_falls_behind_is_dropped_without_delaying_others(
    runtime, api_url, socket
):
    url = api_url.replace("http", "ws") + "/socket.io/?EIO=4&transport=websocket"
    async with connect(url, proxy=None) as stalled_client:
        for packet in ("40", '420["subscribe",{"topic":"summary"}]'):
            await stalled_client.recv()
            await stalled_client.send(packet)
        assert '"ok":true' in await stalled_client.recv()
        stalled_client.transport.pause_reading()
        await socket.call("subscribe", {"topic": "summary"})
        payload = "x" * (MAX_UNSENT_BYTES // 8)

        # The kernel's socket buffers hold some megabytes as well.
        for _ in range(64):
            await runtime.publisher.publish(Topic.SUMMARY, "summary", [payload])
            assert await socket.receive(timeout=20) == ["summary", payload]

        stalled_client.transport.resume_reading()
        with pytest.raises(ConnectionClosedError):
            await receive_messages(stalled_client, 64)


async def test_tracked_symbol_is_acknowledged(socket):
    reply = await socket.call("subscribe", {"symbol": "BTCUSDT", "interval": "1M"})
    assert reply == {"ok": True, "error": None}


async def test_unknown_symbol_is_refused(socket):
    reply = await socket.call("subscribe", {"symbol": "NOPEUSDT", "interval": "1h"})
    assert (reply["ok"], reply["error"]["code"]) == (False, "unknown_symbol")


async def test_unknown_interval_is_refused_with_the_reason(socket):
    reply = await socket.call("subscribe", {"symbol": "BTCUSDT", "interval": "2h"})
    assert reply["error"]["message"].startswith("interval: Input should be '1m'")


async def test_subscription_past_the_limit_is_refused(socket):
    replies = [
        await socket.call("subscribe", {"symbol": f"{base}USDT", "interval": interval})
        for base in BASES
        for interval in Interval
    ]
    assert sum(reply["ok"] for reply in replies) == MAX_SUBSCRIPTIONS_PER_CLIENT


async def test_foreign_origin_is_refused(api_url):
    async with socketio.AsyncSimpleClient() as client:
        with pytest.raises(socketio.exceptions.ConnectionError):
            await client.connect(
                api_url, headers={"Origin": "https://example.com"}, transports=["websocket"]
            )


async def test_own_https_origin_is_accepted_behind_a_tls_proxy(api_url):
    origin = api_url.replace("http", "https")
    async with socketio.AsyncSimpleClient() as client:
        await client.connect(api_url, headers={"Origin": origin}, transports=["websocket"])
        assert client.connected


@given(arguments=st.lists(JSON_VALUES, max_size=2))
def test_arbitrary_payload_is_a_subscription_or_a_refusal(arguments):
    try:
        assert isinstance(parse_subscription(tuple(arguments)), Subscription)
    except ApiError as error:
        assert error.code == "invalid_subscription"  # noqa: PT017
