"""Changes to an existing account."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from pullsheet.accounts.authentication import authenticate_user
from pullsheet.accounts.models import User
from pullsheet.accounts.password_reset import delete_reset_code
from pullsheet.accounts.passwords import hash_password
from pullsheet.accounts.sessions import InvalidTokenError, revoke_sessions
from pullsheet.errors import ApiError
from pullsheet.productions.user_changes import detach_user, publish_user_rename
from pullsheet.rate_limits import RateLimiter


async def rename_user(database_session: AsyncSession, user_id: UUID, display_name: str) -> User:
    user = await database_session.get(User, user_id, with_for_update={"key_share": True})
    if user is None:
        raise InvalidTokenError
    await publish_user_rename(database_session, user_id)
    user.display_name = display_name
    return user


async def confirm_password(
    database_session: AsyncSession,
    rate_limiter: RateLimiter,
    address: str,
    email: str,
    password: str,
) -> User:
    """Return the locked user. A wrong `password` counts as a failed sign-in."""
    user = await authenticate_user(database_session, rate_limiter, address, email, password)
    if user is None:
        raise ApiError(403, "wrong_password", "The password is wrong.")
    return user


async def replace_password(
    database_session: AsyncSession,
    user: User,
    password: str,
    *,
    kept_session_id: UUID | None = None,
) -> None:
    user.password_hash = await hash_password(password)
    await revoke_sessions(database_session, user.id, kept_session_id=kept_session_id)
    await delete_reset_code(database_session, user.id)


async def delete_user(database_session: AsyncSession, user: User) -> None:
    if production_names := await detach_user(database_session, user.id):
        raise ApiError(
            409,
            "sole_admin",
            "The user is the only Admin of the productions in productionNames.",
            extra_fields={"productionNames": production_names},
        )
    await database_session.execute(delete(User).where(User.id == user.id))
