"""What the stand-ins' `/control/` routes have in common."""

from collections.abc import Awaitable, Callable
from typing import TypeVar

from aiohttp import web
from pydantic import BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel
from pydantic_core import to_json


class ControlModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, extra="forbid")


class InvalidRequestError(ValueError):
    """The body is well formed, but does not apply to the stand-in's state."""


BodyT = TypeVar("BodyT", bound=ControlModel)


def create_control_route(
    path: str,
    body_type: type[BodyT],
    action: Callable[[BodyT], Awaitable[object]],
    method: str = "POST",
) -> web.RouteDef:
    """Serve `/control/<path>`. An invalid body gets status 400 and `{"error": message}`."""

    async def handle_request(request: web.Request) -> web.Response:
        try:
            result = await action(body_type.model_validate_json(await request.read() or b"{}"))
        except (ValidationError, InvalidRequestError) as error:
            return web.json_response({"error": str(error)}, status=400)
        return web.json_response(body=to_json(result or {}, by_alias=True))

    return web.route(method, f"/control/{path}", handle_request)
