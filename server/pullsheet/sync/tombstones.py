"""Tombstones distinguish a deleted id from one that never existed."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    BigInteger,
    ColumnElement,
    Exists,
    Uuid,
    exists,
    func,
    insert,
    literal,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from pullsheet.database import Base
from pullsheet.errors import ApiError
from pullsheet.sync.models import Tombstone


async def record_tombstones(
    session: AsyncSession,
    model: type[Base],
    ids: Iterable[UUID],
    production_id: UUID | None,
    revision: int,
) -> None:
    rows = select(
        literal(model.__tablename__),
        func.unnest(literal(list(ids), ARRAY(Uuid))),
        literal(production_id, Uuid),
        literal(revision, BigInteger),
    )
    columns = ["table_name", "id", "production_id", "revision"]
    await session.execute(insert(Tombstone).from_select(columns, rows))


def match_tombstone(model: type[Base], id: ColumnElement[UUID]) -> Exists:
    return exists().where(Tombstone.table_name == model.__tablename__, Tombstone.id == id)


async def find_tombstone(session: AsyncSession, model: type[Base], id: UUID) -> Tombstone | None:
    return await session.get(Tombstone, (model.__tablename__, id))


def build_deleted_error(model: type[Base], id: UUID) -> ApiError:
    return ApiError(404, "deleted", f"{model.__name__} {id} has been deleted.")


async def refuse_deleted_id(session: AsyncSession, model: type[Base], id: UUID) -> None:
    if await find_tombstone(session, model, id):
        raise build_deleted_error(model, id)


async def build_missing_error(session: AsyncSession, model: type[Base], id: UUID) -> ApiError:
    """Build the 404 for an `id` that has no row."""
    if await find_tombstone(session, model, id):
        return build_deleted_error(model, id)
    return ApiError(404, "not_found", f"{model.__name__} {id} does not exist.")
