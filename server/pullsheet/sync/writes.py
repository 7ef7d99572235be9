"""The first step of every write: lock the production, take a revision, check the caller."""

from dataclasses import dataclass
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Update, bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from pullsheet.database import CHANGED_PRODUCTION_IDS, Base
from pullsheet.errors import ApiError
from pullsheet.productions.access import build_access_error, check_role
from pullsheet.productions.models import Membership, Production, Role
from pullsheet.props.models import Prop
from pullsheet.sync.tombstones import (
    build_deleted_error,
    build_missing_error,
    find_tombstone,
    match_tombstone,
)
from pullsheet.tags.models import Actor, Decor, Tag
from pullsheet.warehouses.models import Warehouse

Entity = TypeVar("Entity", bound=Prop | Warehouse | Tag)

ENTITY_MODELS: list[type[Prop | Warehouse | Tag]] = [Prop, Warehouse, Actor, Decor]

CALLER_ROLE = (
    select(Membership.role)
    .where(Membership.production_id == Production.id, Membership.user_id == bindparam("user_id"))
    # FOR SHARE sees a role change that was committed while the statement awaited the production.
    .with_for_update(read=True)
    .correlate(Production)
    .scalar_subquery()
)


def select_production_id(model: type[Prop | Warehouse | Tag]) -> ColumnElement[UUID]:
    return select(model.production_id).where(model.id == bindparam("entity_id")).scalar_subquery()


def build_lock_statement(production_id: ColumnElement[UUID]) -> Update:
    return (
        update(Production)
        .where(Production.id == production_id)
        .values(revision=Production.revision + 1)
        .returning(Production.id, Production.revision, CALLER_ROLE)
    )


def build_owner_query(model: type[Prop | Warehouse | Tag]) -> Select[UUID | None, bool]:
    """Select the production id of row `entity_id`, or null, and whether it has a tombstone."""
    return select(select_production_id(model), match_tombstone(model, bindparam("entity_id")))


# Each statement locks the production that is, or that owns, row `entity_id` of its model.
LOCK_STATEMENTS: dict[type[Base], Update] = {
    Production: build_lock_statement(bindparam("entity_id")),
    **{model: build_lock_statement(select_production_id(model)) for model in ENTITY_MODELS},
}
OWNER_QUERIES: dict[type[Base], Select[UUID | None, bool]] = {
    model: build_owner_query(model) for model in ENTITY_MODELS
}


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


async def lock_production(
    session: AsyncSession, model: type[Base], id: UUID, user_id: UUID | None = None
) -> tuple[UUID, int, Role | None]:
    """Lock the production of row `id`. Return its id, its new revision and the user's role."""
    connection = await session.connection()
    result = await connection.execute(LOCK_STATEMENTS[model], {"entity_id": id, "user_id": user_id})
    row = result.one_or_none()
    if row is None:
        raise await build_missing_error(session, model, id)
    production_id, revision, role = row
    session.info.setdefault(CHANGED_PRODUCTION_IDS, set()).add(production_id)
    return production_id, revision, role


async def increment_revision(session: AsyncSession, production_id: UUID) -> int:
    """Lock the production until the transaction ends, and return its new revision."""
    _, revision, _ = await lock_production(session, Production, production_id)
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
    return await begin_row_write(session, Production, production_id, user_id, minimum_role)


async def begin_row_write(
    session: AsyncSession,
    model: type[Base],
    id: UUID,
    user_id: UUID,
    minimum_role: Role = Role.MEMBER,
) -> ProductionWrite:
    """Begin a write on the production of row `id`. The row may be deleted by the time it begins."""
    production_id, revision, role = await lock_production(session, model, id, user_id)
    if role is None:
        raise await build_access_error(session, production_id)
    check_role(role, minimum_role)
    return ProductionWrite(
        session, await session.connection(), production_id, revision, user_id, role
    )


async def find_production_id(session: AsyncSession, model: type[Entity], id: UUID) -> UUID | None:
    return await session.scalar(select(model.production_id).where(model.id == id))


async def begin_edit(
    session: AsyncSession,
    model: type[Entity],
    id: UUID,
    user_id: UUID,
    minimum_role: Role = Role.MEMBER,
) -> tuple[ProductionWrite, Entity]:
    """Begin a write on the production of row `id`, and load that row under the lock."""
    write = await begin_row_write(session, model, id, user_id, minimum_role)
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
    result = await write.connection.execute(OWNER_QUERIES[model], {"entity_id": id})
    production_id, is_deleted = result.one()
    if is_deleted:
        raise build_deleted_error(model, id)
    if production_id is None:
        return None
    if production_id != write.production_id:
        raise build_foreign_id_error(model, id)
    return await write.session.get_one(model, id)
