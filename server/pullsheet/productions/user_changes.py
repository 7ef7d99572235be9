"""Publishes a change of an account in the feeds of the productions that refer to it.

Call these before writing the user's row: every transaction locks productions first.
"""

from uuid import UUID

from sqlalchemy import CompoundSelect, Select, select, union, update
from sqlalchemy.ext.asyncio import AsyncSession

from pullsheet.photos.models import Photo
from pullsheet.productions.members import is_sole_admin
from pullsheet.productions.models import Membership, Production
from pullsheet.props.models import Prop
from pullsheet.sync.writes import increment_revision, stamp_collections


async def lock_productions(
    session: AsyncSession, production_ids: Select[UUID] | CompoundSelect[UUID]
) -> list[Production]:
    # A fixed order prevents a deadlock between two users who share productions.
    query = select(Production).where(Production.id.in_(production_ids)).order_by(Production.id)
    return list(await session.scalars(query.with_for_update(key_share=True)))


async def publish_user_rename(session: AsyncSession, user_id: UUID) -> None:
    production_ids = select(Membership.production_id).where(Membership.user_id == user_id)
    for production in await lock_productions(session, production_ids):
        await increment_revision(session, production.id)
        await stamp_collections(session, production.id)


async def detach_user(session: AsyncSession, user_id: UUID) -> list[str]:
    """Stamp every row that deleting `user_id` changes, in former productions too.

    Returns the names of the productions whose only Admin is `user_id`. If there are any, the
    caller must not delete the user.
    """
    is_authored = Prop.id.in_(
        union(
            select(Prop.id).where(Prop.created_by == user_id).correlate(None),
            select(Photo.prop_id).where(Photo.uploaded_by == user_id),
        )
    )
    production_ids = union(
        select(Membership.production_id).where(Membership.user_id == user_id),
        select(Production.id).where(Production.created_by == user_id).correlate(None),
        select(Prop.production_id).where(is_authored),
    )
    sole_admin_production_names = []
    for production in await lock_productions(session, production_ids):
        revision = await increment_revision(session, production.id)
        await stamp_collections(session, production.id)
        await session.execute(
            update(Prop)
            .where(Prop.production_id == production.id, is_authored)
            .values(revision=revision)
        )
        if await is_sole_admin(session, production.id, user_id):
            sole_admin_production_names.append(production.name)
    return sorted(sole_admin_production_names)
