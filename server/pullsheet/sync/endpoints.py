from collections.abc import Callable, Coroutine
from typing import Any
from uuid import UUID

from fastapi import APIRouter, Request, Response
from fastapi.routing import APIRoute
from pydantic import BaseModel, Field

from pullsheet.accounts.dependencies import session_bearer
from pullsheet.errors import describe_errors, validate_request
from pullsheet.sync.feed import MAX_PAGE_SIZE
from pullsheet.sync.reader import FeedReader, Poll
from pullsheet.sync.schemas import ChangePage


class DirectRoute(APIRoute):
    """Passes the request straight to the endpoint: solving dependencies costs a third of a poll."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        return self.endpoint


router = APIRouter(
    tags=["sync"], route_class=DirectRoute, responses=describe_errors(401, 403, 404, 410)
)


class PollParameters(BaseModel):
    id: UUID
    cursor: str = ""
    limit: int = Field(MAX_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


OPENAPI_PARAMETERS = [
    {
        "name": name,
        "in": "path" if name == "id" else "query",
        "required": name == "id",
        "schema": schema,
    }
    for name, schema in PollParameters.model_json_schema()["properties"].items()
]


@router.get(
    "/productions/{id}/changes",
    response_model=ChangePage,
    openapi_extra={
        "parameters": OPENAPI_PARAMETERS,
        "security": [{session_bearer.scheme_name: []}],
    },
)
async def list_changes(request: Request) -> Response:
    """List the changes after `cursor`. If there are none, this costs one query."""
    session_id = await session_bearer(request)
    parameters = validate_request(PollParameters, {**request.query_params, **request.path_params})
    feed_reader: FeedReader = request.app.state.feed_reader
    poll = Poll(session_id, parameters.id)
    return await feed_reader.handle_poll(poll, parameters.cursor, parameters.limit)
