"""Reads one page of the change feed."""

from collections.abc import Sequence
from uuid import UUID

from fastapi import Response
from sqlalchemy import BigInteger, Row, Text, bindparam, cast, null, select, tuple_, union_all
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from pullsheet.database import get_current_time
from pullsheet.productions.access import require_role
from pullsheet.productions.members import list_members
from pullsheet.productions.models import Production
from pullsheet.productions.service import describe_production
from pullsheet.props.models import Prop
from pullsheet.props.serialization import PROP_JSON, build_page_response
from pullsheet.sync.cursor import Cursor, parse_cursor
from pullsheet.sync.models import Tombstone
from pullsheet.sync.schemas import ChangePage
from pullsheet.tags import models, schemas
from pullsheet.tags.service import list_tags
from pullsheet.warehouses.service import list_warehouses

# The first page is small, so that a new phone shows props while the rest loads.
FIRST_PAGE_SIZE = 200
MAX_PAGE_SIZE = 1000

POSITION = tuple_(bindparam("revision", type_=BigInteger), bindparam("last_id", type_=Prop.id.type))
SELECT_PROPS = (
    select(Prop.revision, Prop.id, PROP_JSON.label("prop_json"))
    .where(Prop.production_id == bindparam("production_id"))
    .where(tuple_(Prop.revision, Prop.id) > POSITION)
    .order_by(Prop.revision, Prop.id)
    .limit(bindparam("limit"))
)
SELECT_TOMBSTONES = (
    select(Tombstone.revision, Tombstone.id, cast(null(), Text))
    .where(Tombstone.production_id == bindparam("production_id"))
    .where(Tombstone.table_name == Prop.__tablename__)
    .where(tuple_(Tombstone.revision, Tombstone.id) > POSITION)
    .order_by(Tombstone.revision, Tombstone.id)
    .limit(bindparam("limit"))
)
SELECT_CHANGES = (
    union_all(SELECT_PROPS, SELECT_TOMBSTONES).order_by("revision", "id").limit(bindparam("limit"))
)


Change = Row[int, UUID, str | None]


def build_empty_page(cursor: Cursor) -> ChangePage:
    return ChangePage(
        cursor=cursor.encode(),
        has_more=False,
        server_time=get_current_time(),
        props=[],
        deleted_prop_ids=[],
    )


async def read_changes(
    connection: AsyncConnection, production_id: UUID, cursor: Cursor, page_size: int
) -> Sequence[Change]:
    """Read one row more than `page_size`, which tells whether another page follows."""
    parameters = {
        "production_id": production_id,
        "revision": cursor.revision,
        "last_id": cursor.last_id,
        "limit": page_size + 1,
    }
    return (await connection.execute(SELECT_CHANGES, parameters)).all()


def render_page(page: ChangePage, head: Cursor, changes: Sequence[Change], size: int) -> Response:
    if len(changes) > size:
        changes = changes[:size]
        page.has_more = True
        page.cursor = Cursor(head.epoch, changes[-1].revision, changes[-1].id).encode()
    page.deleted_prop_ids = [id for _, id, prop_json in changes if prop_json is None]
    fields = page.model_dump(mode="json", exclude={"props"})
    prop_jsons = (prop_json for _, _, prop_json in changes if prop_json)
    return build_page_response(fields, "props", prop_jsons)


async def read_page(
    session: AsyncSession,
    production_id: UUID,
    user_id: UUID,
    cursor_text: str,
    limit: int,
) -> Response:
    """Read the changes after `cursor_text`. `session` must not have begun a transaction."""
    connection = await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    role = await require_role(session, production_id, user_id)
    production = await session.get_one(Production, production_id)
    head = Cursor(production.epoch, production.revision)
    cursor = parse_cursor(cursor_text, head)
    page_size = limit if cursor_text else min(limit, FIRST_PAGE_SIZE)
    changes = await read_changes(connection, production_id, cursor, page_size)

    page = build_empty_page(head)
    if production.collections_revision > cursor.revision:
        actors = await list_tags(session, models.Actor, production_id)
        decors = await list_tags(session, models.Decor, production_id)
        page.production = describe_production(production, role)
        page.members = await list_members(session, production_id)
        page.warehouses = await list_warehouses(session, production_id)
        page.actors = [schemas.Actor.model_validate(actor) for actor in actors]
        page.decors = [schemas.Decor.model_validate(decor) for decor in decors]
    return render_page(page, head, changes, page_size)
