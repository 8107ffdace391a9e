from decimal import Decimal

from aiohttp import WSMsgType

from tidemark.core.clock import DAY_MS, MINUTE_MS

TIMEOUT_SECONDS = 30
BUY = {"symbol": "BTCUSDT", "side": "buy", "notionalUsd": 2_000_000}


async def subscribe(stand_in, *streams, path="/market/ws/0"):
    socket = await stand_in.ws_connect(path)
    await socket.send_json({"method": "SUBSCRIBE", "params": streams, "id": 1})
    assert await receive_events(socket, 1) == [{"result": None, "id": 1}]
    return socket


async def receive_events(socket, count):
    return [await socket.receive_json(timeout=TIMEOUT_SECONDS) for _ in range(count)]


async def post_control(stand_in, name, **body):
    response = await stand_in.post(f"/control/exchange/{name}", json=body, raise_for_status=True)
    return await response.json()


async def test_closed_kline_equals_the_rest_candle(stand_in, clock):
    socket = await subscribe(stand_in, "btcusdt@kline_1m")
    clock.advance(MINUTE_MS)
    events = await receive_events(socket, 2)
    rows = await (await stand_in.get("/fapi/v1/klines?symbol=BTCUSDT&interval=1m&limit=2")).json()
    assert [event["k"]["x"] for event in events] == [True, False]
    assert [[event["k"][key] for key in "tohlcv"] for event in events] == [r[:6] for r in rows]


async def test_ticker_agrees_with_the_live_candle_after_a_clock_jump(stand_in, clock):
    socket = await subscribe(stand_in, "ethusdt@miniTicker")
    clock.advance(90 * DAY_MS)
    (ticker,) = await receive_events(socket, 1)
    rows = await (await stand_in.get("/fapi/v1/klines?symbol=ETHUSDT&interval=1d&limit=1")).json()
    assert ticker["c"] == rows[0][4]


async def test_injected_fills_share_a_timestamp_and_sum_to_the_logged_trade(stand_in):
    socket = await subscribe(stand_in, "btcusdt@aggTrade")
    order = await post_control(stand_in, "trades", **BUY, fillCount=3, time=1_799_000_000_000)
    fills = await receive_events(socket, 3)
    sent = await (await stand_in.get("/control/exchange/sent")).json()
    assert {fill["T"] for fill in fills} == {1_799_000_000_000}
    assert sum(Decimal(fill["q"]) for fill in fills) == Decimal(order["quantity"])
    assert sent["whaleTrades"] == [order]


async def test_spot_trade_uses_the_unscaled_pair(stand_in):
    socket = await subscribe(stand_in, "pepeusdt@aggTrade", path="/stream/ws/0")
    await post_control(stand_in, "trades", **{**BUY, "symbol": "1000PEPEUSDT"}, market="spot")
    (fill,) = await receive_events(socket, 1)
    ticker = await (await stand_in.get("/fapi/v1/ticker/24hr?symbol=1000PEPEUSDT")).json()
    assert Decimal(fill["p"]) * 1_000 == Decimal(ticker["lastPrice"])


async def test_burst_sends_distinct_trades(stand_in):
    socket = await subscribe(stand_in, "btcusdt@aggTrade", "ethusdt@aggTrade")
    await post_control(stand_in, "burst", symbols=["BTCUSDT", "ETHUSDT"], tradeCount=3_000)
    trades = await receive_events(socket, 3_000)
    assert len({(trade["s"], trade["a"]) for trade in trades}) == 3_000
    assert len({(trade["s"], trade["T"]) for trade in trades}) == 3_000


async def test_silenced_kind_is_acknowledged_but_not_sent(stand_in):
    await post_control(stand_in, "silence", kinds=["aggTrade"])
    socket = await subscribe(stand_in, "btcusdt@aggTrade", "!forceOrder@arr")
    await post_control(stand_in, "trades", **BUY)
    await post_control(stand_in, "liquidations", symbol="BTCUSDT", side="long", quantity=1)
    assert (await receive_events(socket, 1))[0]["e"] == "forceOrder"


async def test_unsubscribe_removes_the_subscription(stand_in):
    socket = await subscribe(stand_in, "btcusdt@aggTrade", "ethusdt@aggTrade")
    await socket.send_json({"method": "UNSUBSCRIBE", "params": ["btcusdt@aggTrade"], "id": 2})
    assert await receive_events(socket, 1) == [{"result": None, "id": 2}]
    subscriptions = await (await stand_in.get("/control/exchange/subscriptions")).json()
    assert subscriptions["futures"] == ["ethusdt@aggTrade"]


async def test_repeated_frames_equal_the_originals(stand_in):
    socket = await subscribe(stand_in, "btcusdt@aggTrade")
    await post_control(stand_in, "trades", **BUY, fillCount=3)
    await post_control(stand_in, "repeat-frames", frameCount=2)
    events = await receive_events(socket, 5)
    assert events[3:] == events[1:3]


async def test_malformed_frame_is_sent_verbatim(stand_in):
    socket = await subscribe(stand_in, "btcusdt@aggTrade")
    await post_control(stand_in, "malformed-frame", text="{")
    assert await socket.receive_str(timeout=TIMEOUT_SECONDS) == "{"


async def test_drop_ends_the_connection(stand_in):
    socket = await subscribe(stand_in, "btcusdt@aggTrade")
    await post_control(stand_in, "drop")
    message = await socket.receive(timeout=TIMEOUT_SECONDS)
    assert message.type in (WSMsgType.CLOSED, WSMsgType.ERROR)
