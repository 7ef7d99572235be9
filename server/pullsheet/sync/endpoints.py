from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response
from sqlalchemy import bindparam, select

from pullsheet.accounts.dependencies import CurrentSessionId
from pullsheet.accounts.models import UserSession
from pullsheet.accounts.sessions import InvalidTokenError, keep_session_alive
from pullsheet.database import AppDatabase
from pullsheet.errors import describe_errors
from pullsheet.productions.models import Membership, Production
from pullsheet.sync.cursor import Cursor
from pullsheet.sync.feed import MAX_PAGE_SIZE, build_empty_page, read_page
from pullsheet.sync.schemas import ChangePage

router = APIRouter(tags=["sync"], responses=describe_errors(401, 403, 404, 410))

# `epoch` and `revision` are null unless the session's user is a member of the production.
SELECT_POLL_STATE = (
    select(UserSession.user_id, UserSession.expires_at, Production.epoch, Production.revision)
    .outerjoin_from(
        UserSession,
        Membership,
        (Membership.user_id == UserSession.user_id)
        & (Membership.production_id == bindparam("production_id")),
    )
    .outerjoin(Production, Production.id == Membership.production_id)
    .where(UserSession.id == bindparam("session_id"))
)


@router.get("/productions/{id}/changes", response_model=ChangePage)
async def list_changes(
    id: UUID,
    session_id: CurrentSessionId,
    database: AppDatabase,
    cursor: str = "",
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = MAX_PAGE_SIZE,
) -> ChangePage | Response:
    """List the changes after `cursor`. If there are none, this costs one query."""
    async with database.autocommit_engine.connect() as connection:
        parameters = {"production_id": id, "session_id": session_id}
        state = (await connection.execute(SELECT_POLL_STATE, parameters)).first()
    if state is None:
        raise InvalidTokenError
    user_id, expires_at, epoch, revision = state
    await keep_session_alive(database, session_id, expires_at)

    head = Cursor(epoch, revision)
    if epoch is not None and cursor == head.encode():
        return build_empty_page(head)
    async with database.begin() as session:
        return await read_page(session, id, user_id, cursor, limit)
