"""Checks, in one query, that the caller is a member of a prop's production."""

from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from pullsheet.productions.access import build_access_error
from pullsheet.productions.models import Membership
from pullsheet.props.models import Prop
from pullsheet.sync.tombstones import build_missing_error

IS_MEMBER = exists().where(
    Membership.production_id == Prop.production_id, Membership.user_id == bindparam("user_id")
)
SELECT_ACCESS = select(Prop.production_id, IS_MEMBER).where(Prop.id == bindparam("prop_id"))


async def require_prop_access(session: AsyncSession, prop_id: UUID, user_id: UUID) -> None:
    result = await session.execute(SELECT_ACCESS, {"prop_id": prop_id, "user_id": user_id})
    row = result.one_or_none()
    if row is None:
        raise await build_missing_error(session, Prop, prop_id)
    production_id, is_member = row
    if not is_member:
        raise await build_access_error(session, production_id)
