from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import OAuth2PasswordBearer
from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from pullsheet.accounts.models import User, UserSession
from pullsheet.accounts.sessions import InvalidTokenError, decode_session_id, keep_session_alive
from pullsheet.database import AppDatabase
from pullsheet.rate_limits import AppRateLimiter, ClientAddress
from pullsheet.settings import get_settings

_bearer_scheme = OAuth2PasswordBearer(tokenUrl="auth/login")
_SESSION_USER_QUERY = (
    select(User, UserSession.expires_at)
    .join(UserSession)
    .where(UserSession.id == bindparam("session_id"))
)


async def get_current_session_id(token: Annotated[str, Depends(_bearer_scheme)]) -> UUID:
    return decode_session_id(token)


# Only the signature is verified. The caller must check the session with `keep_session_alive`.
CurrentSessionId = Annotated[UUID, Depends(get_current_session_id)]


async def get_current_user(database: AppDatabase, session_id: CurrentSessionId) -> User:
    """Return a detached user, so that no connection is held during an upload or a hash."""
    async with AsyncSession(database.autocommit_engine) as database_session:
        result = await database_session.execute(_SESSION_USER_QUERY, {"session_id": session_id})
        row = result.one_or_none()
    if row is None:
        raise InvalidTokenError
    user, expires_at = row
    await keep_session_alive(database, session_id, expires_at)
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def limit_invite_lookups(
    rate_limiter: AppRateLimiter, user: CurrentUser, address: ClientAddress
) -> None:
    settings = get_settings()
    await rate_limiter.count_attempt(settings.invite_limit_per_user, f"invite:{user.id}")
    await rate_limiter.count_attempt(settings.invite_limit_per_address, f"invite:{address}")
