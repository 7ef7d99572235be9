"""The first step of every write: lock the production, take a revision, check the caller."""

from dataclasses import dataclass
from typing import TypeVar
from uuid import UUID

from sqlalchemy import Select, bindparam, exists, select, update
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from pullsheet.database import CHANGED_PRODUCTION_IDS, Base
from pullsheet.errors import ApiError
from pullsheet.productions.access import require_role
from pullsheet.productions.models import Production, Role
from pullsheet.props.models import Prop
from pullsheet.sync.models import Tombstone
from pullsheet.sync.tombstones import (
    build_deleted_error,
    build_missing_error,
    find_tombstone,
)
from pullsheet.tags.models import Actor, Decor, Tag
from pullsheet.warehouses.models import Warehouse

Entity = TypeVar("Entity", bound=Prop | Warehouse | Tag)

INCREMENT_REVISION = (
    update(Production)
    .where(Production.id == bindparam("production_id"))
    .values(revision=Production.revision + 1)
    .returning(Production.revision)
)


@dataclass(frozen=True)
class ProductionWrite:
    """A transaction that holds the lock of a production. It stamps rows with `revision`."""

    session: AsyncSession
    # The connection of `session`. It runs statements without the ORM's overhead, or its flush.
    connection: AsyncConnection
    production_id: UUID
    revision: int
    user_id: UUID
    role: Role


async def increment_revision(session: AsyncSession, production_id: UUID) -> int:
    """Lock the production until the transaction ends, and return its new revision."""
    connection = await session.connection()
    revision = await connection.scalar(INCREMENT_REVISION, {"production_id": production_id})
    if revision is None:
        raise await build_missing_error(session, Production, production_id)
    session.info.setdefault(CHANGED_PRODUCTION_IDS, set()).add(production_id)
    return revision


async def stamp_collections(session: AsyncSession, production_id: UUID) -> None:
    """Make the feed resend the production, its members, warehouses, actors and decors."""
    await session.execute(
        update(Production)
        .where(Production.id == production_id)
        .values(collections_revision=Production.revision)
        .execution_options(synchronize_session=False)
    )


async def begin_write(
    session: AsyncSession, production_id: UUID, user_id: UUID, minimum_role: Role = Role.MEMBER
) -> ProductionWrite:
    revision = await increment_revision(session, production_id)
    # A separate statement sees a role change that was committed while this one awaited the lock.
    role = await require_role(session, production_id, user_id, minimum_role)
    return ProductionWrite(
        session, await session.connection(), production_id, revision, user_id, role
    )


def build_owner_query(model: type[Prop | Warehouse | Tag]) -> Select[UUID | None, bool]:
    """Select the production id of row `id`, or null, and whether `id` has a tombstone."""
    production_id = select(model.production_id).where(model.id == bindparam("id"))
    is_deleted = exists().where(
        Tombstone.table_name == model.__tablename__, Tombstone.id == bindparam("id")
    )
    return select(production_id.scalar_subquery(), is_deleted)


OWNER_QUERIES: dict[type[Base], Select[UUID | None, bool]] = {
    model: build_owner_query(model) for model in (Prop, Warehouse, Actor, Decor)
}


async def find_production_id(session: AsyncSession, model: type[Entity], id: UUID) -> UUID | None:
    connection = await session.connection()
    production_id, _ = (await connection.execute(OWNER_QUERIES[model], {"id": id})).one()
    return production_id


async def get_production_id(session: AsyncSession, model: type[Entity], id: UUID) -> UUID:
    production_id = await find_production_id(session, model, id)
    if production_id is None:
        raise await build_missing_error(session, model, id)
    return production_id


async def begin_edit(
    session: AsyncSession,
    model: type[Entity],
    id: UUID,
    user_id: UUID,
    minimum_role: Role = Role.MEMBER,
) -> tuple[ProductionWrite, Entity]:
    """Begin a write on the production of row `id`, and load that row under the lock."""
    production_id = await get_production_id(session, model, id)
    write = await begin_write(session, production_id, user_id, minimum_role)
    entity = await session.get(model, id)
    if entity is None:
        raise await build_missing_error(session, model, id)
    return write, entity


async def get_former_production_id(session: AsyncSession, model: type[Base], id: UUID) -> UUID:
    """Return the production that the deleted row `id` belonged to."""
    tombstone = await find_tombstone(session, model, id)
    if tombstone is None or tombstone.production_id is None:
        raise await build_missing_error(session, model, id)
    return tombstone.production_id


async def begin_deletion(
    session: AsyncSession, model: type[Entity], id: UUID, user_id: UUID, minimum_role: Role
) -> tuple[ProductionWrite, Entity | None]:
    """Like `begin_edit`, but a row that has already been deleted is returned as None."""
    production_id = await find_production_id(session, model, id)
    production_id = production_id or await get_former_production_id(session, model, id)
    write = await begin_write(session, production_id, user_id, minimum_role)
    return write, await session.get(model, id)


def build_foreign_id_error(model: type[Base], id: UUID) -> ApiError:
    return ApiError(403, "foreign_id", f"{model.__name__} {id} belongs to another owner.")


async def find_created_entity(
    write: ProductionWrite, model: type[Entity], id: UUID
) -> Entity | None:
    """Return the row that an earlier request created as `id`, or None if `id` is unused."""
    result = await write.connection.execute(OWNER_QUERIES[model], {"id": id})
    production_id, is_deleted = result.one()
    if is_deleted:
        raise build_deleted_error(model, id)
    if production_id is None:
        return None
    if production_id != write.production_id:
        raise build_foreign_id_error(model, id)
    return await write.session.get_one(model, id)
