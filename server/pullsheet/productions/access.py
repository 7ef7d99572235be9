"""Membership and role checks."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from pullsheet.errors import ApiError
from pullsheet.productions.models import Membership, Production, Role
from pullsheet.sync.tombstones import build_missing_error

ROLE_RANKS = {Role.MEMBER: 0, Role.MANAGER: 1, Role.ADMIN: 2}
SELECT_ROLE = select(Membership.role).where(
    Membership.production_id == bindparam("production_id"),
    Membership.user_id == bindparam("user_id"),
)


def has_role(role: Role, minimum_role: Role) -> bool:
    return ROLE_RANKS[role] >= ROLE_RANKS[minimum_role]


def check_role(role: Role, minimum_role: Role) -> None:
    if not has_role(role, minimum_role):
        raise ApiError(403, "forbidden", f"Requires the role {minimum_role}; caller has {role}.")


async def find_role(session: AsyncSession, production_id: UUID, user_id: UUID) -> Role | None:
    return await session.scalar(SELECT_ROLE, {"production_id": production_id, "user_id": user_id})


async def build_access_error(session: AsyncSession, production_id: UUID) -> ApiError:
    """Build the 403 or 404 for a caller who has no membership of `production_id`."""
    if await session.get(Production, production_id) is None:
        return await build_missing_error(session, Production, production_id)
    return ApiError(403, "not_member", "The caller is not a member of the production.")


async def require_role(
    session: AsyncSession, production_id: UUID, user_id: UUID, minimum_role: Role = Role.MEMBER
) -> Role:
    """Return the role of `user_id`, or raise 403 if it ranks below `minimum_role`."""
    role = await find_role(session, production_id, user_id)
    if role is None:
        raise await build_access_error(session, production_id)
    check_role(role, minimum_role)
    return role
