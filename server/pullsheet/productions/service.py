from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pullsheet.photos.deletion import record_photo_file_deletions
from pullsheet.productions import schemas
from pullsheet.productions.access import find_role, require_role
from pullsheet.productions.invites import generate_invite_code, get_inviting_production
from pullsheet.productions.models import Membership, Production, Role
from pullsheet.props.models import Prop
from pullsheet.settings import get_settings
from pullsheet.sync.tombstones import record_tombstones, refuse_deleted_id
from pullsheet.sync.writes import ProductionWrite, increment_revision, stamp_collections


def describe_production(production: Production, role: Role) -> schemas.Production:
    return schemas.Production(
        id=production.id,
        name=production.name,
        invite_code=production.invite_code,
        invite_url=f"{get_settings().public_url}/join/{production.invite_code}",
        currency=production.currency,
        created_by=production.created_by,
        created_at=production.created_at,
        role=role,
    )


async def list_productions(session: AsyncSession, user_id: UUID) -> list[schemas.Production]:
    rows = await session.execute(
        select(Production, Membership.role)
        .join(Membership)
        .where(Membership.user_id == user_id)
        .order_by(Membership.joined_at.desc())
    )
    return [describe_production(production, role) for production, role in rows]


async def create_production(
    session: AsyncSession, user_id: UUID, body: schemas.ProductionCreate
) -> schemas.Production:
    # There is no row to lock yet, so the primary key orders concurrent repeats.
    inserted_id = await session.scalar(
        insert(Production)
        .values(**body.to_values(), invite_code=generate_invite_code(), created_by=user_id)
        .on_conflict_do_nothing(index_elements=[Production.id])
        .returning(Production.id)
    )
    if inserted_id:
        await refuse_deleted_id(session, Production, body.id)
        session.add(Membership(production_id=body.id, user_id=user_id, role=Role.ADMIN))
    role = await require_role(session, body.id, user_id)
    return describe_production(await session.get_one(Production, body.id), role)


async def join_production(session: AsyncSession, user_id: UUID, code: str) -> schemas.Production:
    production = await get_inviting_production(session, code, for_update=True)
    role = await find_role(session, production.id, user_id)
    if role is None:
        role = Role.MEMBER
        await increment_revision(session, production.id)
        await stamp_collections(session, production.id)
        session.add(Membership(production_id=production.id, user_id=user_id, role=role))
    return describe_production(production, role)


async def update_production(write: ProductionWrite, values: dict[str, str]) -> schemas.Production:
    production = await write.session.get_one(Production, write.production_id)
    production.assign_values(values)
    await stamp_collections(write.session, write.production_id)
    return describe_production(production, write.role)


async def delete_production(write: ProductionWrite) -> list[str]:
    """Delete the production with all its rows, and return the keys of the files to delete."""
    session, production_id = write.session, write.production_id
    storage_keys = await record_photo_file_deletions(session, Prop.production_id == production_id)
    # Props go first: the cascade could otherwise update each one's references before deleting it.
    await session.execute(delete(Prop).where(Prop.production_id == production_id))
    await session.execute(delete(Production).where(Production.id == production_id))
    await record_tombstones(session, Production, [production_id], None, write.revision)
    return storage_keys
