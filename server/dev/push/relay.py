"""Records the dev sender's pushes and relays them to the dev app.

POST /push/messages           {token, platform, alert} -> {outcome}; the dev sender calls it.
GET  /push/messages?token=T&cursor=N
                              {items: [alert], cursor}; the dev app polls it.
                              Without `cursor`, no items and the current cursor.
GET  /control/push/messages   {items: [{token, platform, alert}]}, oldest first, with repeats;
                              `?token=` filters.
PUT  /control/push/behavior   {outcomes?: {token: outcome}, delayMs?}: how to answer from now on.
                              A push is recorded before the delay, and only if it is `sent`.
"""

import asyncio
from collections import deque
from typing import Any

from aiohttp import web

from tidemark.core.clock import SECOND_MS
from tidemark.core.schemas import ApiModel
from tidemark.push.sender import PushOutcome

_MAX_RECORDED_PUSHES = 100_000


class RelayBehavior(ApiModel):
    outcomes: dict[str, PushOutcome] = {}
    delay_ms: int = 0


class PushRelay:
    def __init__(self) -> None:
        self._pushes: deque[tuple[int, dict[str, Any]]] = deque(maxlen=_MAX_RECORDED_PUSHES)
        self._cursor = 0
        self._behavior = RelayBehavior()

    async def record_push(self, request: web.Request) -> web.Response:
        push = await request.json()
        outcome = self._behavior.outcomes.get(push["token"], PushOutcome.SENT)
        if outcome is PushOutcome.SENT:
            self._cursor += 1
            self._pushes.append((self._cursor, push))
        await asyncio.sleep(self._behavior.delay_ms / SECOND_MS)
        return web.json_response({"outcome": outcome})

    async def list_new_alerts(self, request: web.Request) -> web.Response:
        token = request.query["token"]
        cursor = int(request.query.get("cursor", self._cursor))
        alerts = [
            push["alert"]
            for sequence, push in self._pushes
            if sequence > cursor and push["token"] == token
        ]
        return web.json_response({"items": alerts, "cursor": self._cursor})

    async def list_pushes(self, request: web.Request) -> web.Response:
        token = request.query.get("token")
        pushes = [push for _, push in self._pushes if token in (None, push["token"])]
        return web.json_response({"items": pushes})

    async def set_behavior(self, request: web.Request) -> web.Response:
        self._behavior = RelayBehavior.model_validate_json(await request.read())
        return web.Response(status=204)


def add_push_routes(app: web.Application) -> None:
    relay = PushRelay()
    app.router.add_post("/push/messages", relay.record_push)
    app.router.add_get("/push/messages", relay.list_new_alerts)
    app.router.add_get("/control/push/messages", relay.list_pushes)
    app.router.add_put("/control/push/behavior", relay.set_behavior)
