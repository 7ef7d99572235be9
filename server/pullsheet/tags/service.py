from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pullsheet.productions.models import Role
from pullsheet.props.models import Prop
from pullsheet.sync.tombstones import record_tombstones
from pullsheet.sync.writes import (
    begin_deletion,
    begin_edit,
    begin_write,
    find_created_entity,
    stamp_collections,
)
from pullsheet.tags.models import Actor, Decor, Tag
from pullsheet.tags.schemas import TagCreate

PROP_COLUMNS = {Actor: Prop.actor_id, Decor: Prop.decor_id}


async def list_tags(session: AsyncSession, model: type[Tag], production_id: UUID) -> list[Tag]:
    query = select(model).where(model.production_id == production_id)
    return list(await session.scalars(query.order_by(model.name, model.id)))


async def create_tag(
    session: AsyncSession, model: type[Tag], user_id: UUID, body: TagCreate
) -> Tag:
    write = await begin_write(session, body.production_id, user_id, Role.MANAGER)
    tag = await find_created_entity(write, model, body.id)
    if tag is None:
        tag = model(**body.to_values())
        session.add(tag)
        await stamp_collections(session, write.production_id)
    return tag


async def rename_tag(
    session: AsyncSession, model: type[Tag], id: UUID, user_id: UUID, name: str
) -> Tag:
    write, tag = await begin_edit(session, model, id, user_id, Role.MANAGER)
    tag.name = name
    await stamp_collections(session, write.production_id)
    return tag


async def delete_tag(session: AsyncSession, model: type[Tag], id: UUID, user_id: UUID) -> None:
    write, tag = await begin_deletion(session, model, id, user_id, Role.MANAGER)
    if tag is None:
        return
    # ON DELETE SET NULL would clear the links without stamping the props for the feed.
    column = PROP_COLUMNS[model]
    await session.execute(
        update(Prop).where(column == id).values({column: None, Prop.revision: write.revision})
    )
    await session.delete(tag)
    await record_tombstones(session, model, [id], write.production_id, write.revision)
    await stamp_collections(session, write.production_id)
