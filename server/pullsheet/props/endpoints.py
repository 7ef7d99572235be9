from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response
from sqlalchemy import select

from pullsheet.accounts.dependencies import CurrentUser
from pullsheet.database import DatabaseSession
from pullsheet.errors import describe_errors
from pullsheet.photos.deletion import FileDeleter
from pullsheet.productions.access import require_role
from pullsheet.productions.dependencies import ReadableProductionId
from pullsheet.props import creation, deletion, editing, history, schemas
from pullsheet.props.access import require_prop_access
from pullsheet.props.models import Prop
from pullsheet.props.serialization import PROP_JSON, build_page_response, load_prop
from pullsheet.sync.writes import begin_row_write, begin_write

MAX_PAGE_SIZE = 2000

router = APIRouter(tags=["props"], responses=describe_errors(401, 403, 404))


@router.get("/props", response_model=schemas.PropPage)
async def list_props(
    production_id: ReadableProductionId,
    session: DatabaseSession,
    cursor: Annotated[str, Query(pattern="^[0-9]{1,9}$")] = "0",
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = MAX_PAGE_SIZE,
) -> Response:
    """List props by serial number."""
    result = await session.execute(
        select(Prop.serial_number, PROP_JSON)
        .where(Prop.production_id == production_id, Prop.serial_number > int(cursor))
        .order_by(Prop.serial_number)
        .limit(limit + 1)
    )
    rows = result.all()
    next_cursor = str(rows[limit - 1].serial_number) if len(rows) > limit else None
    prop_jsons = (prop_json for _, prop_json in rows[:limit])
    return build_page_response({"nextCursor": next_cursor}, "items", prop_jsons)


@router.post("/props")
async def create_prop(
    body: schemas.PropCreate, session: DatabaseSession, user: CurrentUser
) -> schemas.Prop:
    write = await begin_write(session, body.production_id, user.id)
    await creation.create_prop(write, body)
    return await load_prop(session, body.id)


@router.post("/props/bulk-edit")
async def edit_props(
    body: schemas.BulkEdit, session: DatabaseSession, user: CurrentUser
) -> schemas.BulkEditResult:
    write = await begin_write(session, body.production_id, user.id)
    return await editing.edit_props(write, body)


@router.post("/props/bulk-delete", status_code=204)
async def delete_props(
    body: schemas.BulkDelete,
    session: DatabaseSession,
    user: CurrentUser,
    delete_files_later: FileDeleter,
) -> None:
    write = await begin_write(session, body.production_id, user.id)
    prop_ids = await deletion.filter_deletable_ids(write, body.prop_ids)
    delete_files_later(await deletion.delete_props(write, prop_ids))


@router.get("/props/{id}")
async def get_prop(id: UUID, session: DatabaseSession, user: CurrentUser) -> schemas.Prop:
    prop = await load_prop(session, id)
    await require_role(session, prop.production_id, user.id)
    return prop


@router.patch("/props/{id}", responses=describe_errors(409))
async def update_prop(
    id: UUID, body: schemas.PropUpdate, session: DatabaseSession, user: CurrentUser
) -> schemas.UpdatedProp:
    write = await begin_row_write(session, Prop, id, user.id)
    return await editing.edit_prop(write, id, body)


@router.get("/props/{id}/events")
async def list_prop_events(
    id: UUID, session: DatabaseSession, user: CurrentUser
) -> list[schemas.PropEvent]:
    """List the history of a prop, oldest event first."""
    await require_prop_access(session, id, user.id)
    return await history.list_events(session, id)
