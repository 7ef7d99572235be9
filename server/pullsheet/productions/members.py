"""Role changes and removals. The production's lock makes the last-Admin check race-free."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from pullsheet.accounts.models import User
from pullsheet.errors import ApiError
from pullsheet.productions.access import find_role, require_role
from pullsheet.productions.models import Membership, Role
from pullsheet.productions.schemas import Member
from pullsheet.sync.writes import ProductionWrite, increment_revision, stamp_collections

SELECT_MEMBERS = select(
    Membership.user_id, User.display_name, Membership.role, Membership.joined_at
).join(User)


async def list_members(session: AsyncSession, production_id: UUID) -> list[Member]:
    rows = await session.execute(
        SELECT_MEMBERS.where(Membership.production_id == production_id).order_by(
            Membership.joined_at, Membership.user_id
        )
    )
    return [Member.model_validate(row) for row in rows]


async def is_sole_admin(session: AsyncSession, production_id: UUID, user_id: UUID) -> bool:
    admin_ids = await session.scalars(
        select(Membership.user_id).where(
            Membership.production_id == production_id, Membership.role == Role.ADMIN
        )
    )
    return list(admin_ids) == [user_id]


async def refuse_sole_admin(session: AsyncSession, production_id: UUID, user_id: UUID) -> None:
    if await is_sole_admin(session, production_id, user_id):
        raise ApiError(409, "last_admin", f"User {user_id} is the production's only Admin.")


async def change_role(write: ProductionWrite, user_id: UUID, role: Role) -> Member:
    session, production_id = write.session, write.production_id
    membership = await session.get(Membership, (production_id, user_id))
    if membership is None:
        raise ApiError(404, "not_found", f"User {user_id} is not a member of the production.")
    if role != Role.ADMIN:
        await refuse_sole_admin(session, production_id, user_id)
    membership.role = role
    await stamp_collections(session, production_id)
    rows = await session.execute(
        SELECT_MEMBERS.where(Membership.production_id == production_id, User.id == user_id)
    )
    return Member.model_validate(rows.one())


async def remove_member(
    session: AsyncSession, production_id: UUID, user_id: UUID, caller_id: UUID
) -> None:
    """Remove `user_id`. Anyone may remove themselves, and removing a non-member succeeds."""
    if user_id == caller_id and await find_role(session, production_id, user_id) is None:
        return
    await increment_revision(session, production_id)
    if user_id != caller_id:
        await require_role(session, production_id, caller_id, Role.ADMIN)
    await refuse_sole_admin(session, production_id, user_id)
    await session.execute(
        delete(Membership).filter_by(production_id=production_id, user_id=user_id)
    )
    await stamp_collections(session, production_id)
