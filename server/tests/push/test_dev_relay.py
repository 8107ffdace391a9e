import httpx
import pytest
from aiohttp import web

from dev.push import add_push_routes, create_dev_push_senders
from tidemark.push.sender import PushOutcome


@pytest.fixture
async def relay(serve_app):
    app = web.Application()
    add_push_routes(app)
    async with httpx.AsyncClient(base_url=await serve_app(app), trust_env=False) as client:
        yield client


@pytest.fixture
def sender(relay, exit_stack):
    senders = create_dev_push_senders(str(relay.base_url))
    for platform_sender in senders.values():
        exit_stack.push_async_callback(platform_sender.close)
    return senders["ios"]


async def test_poll_returns_the_tokens_pushes_after_the_cursor(relay, sender, message):
    await sender.send("mine", message)
    cursor = (await relay.get("/push/messages", params={"token": "mine"})).json()["cursor"]
    await sender.send("mine", message)
    await sender.send("other", message)

    response = await relay.get("/push/messages", params={"token": "mine", "cursor": cursor})

    assert response.json() == {"items": [message.data], "cursor": 3}


async def test_refused_push_is_not_recorded(relay, sender, message):
    await relay.put("/control/push/behavior", json={"outcomes": {"old": "unregistered"}})

    result = await sender.send("old", message)
    await sender.send("new", message)

    assert result.outcome is PushOutcome.UNREGISTERED
    assert (await relay.get("/control/push/messages")).json()["items"] == [
        {"token": "new", "platform": "ios", "alert": message.data}
    ]
