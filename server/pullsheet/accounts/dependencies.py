from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import OAuth2PasswordBearer
from sqlalchemy import bindparam, select

from pullsheet.accounts import schemas
from pullsheet.accounts.models import User, UserSession
from pullsheet.accounts.sessions import InvalidTokenError, decode_session_id, keep_session_alive
from pullsheet.database import get_database
from pullsheet.rate_limits import AppRateLimiter, ClientAddress
from pullsheet.settings import get_settings

_SESSION_USER_QUERY = (
    select(User.id, User.email, User.display_name, User.created_at, UserSession.expires_at)
    .join(UserSession)
    .where(UserSession.id == bindparam("session_id"))
)


class SessionBearer(OAuth2PasswordBearer):
    """Reads the bearer token and returns its session id."""

    async def __call__(self, request: Request) -> UUID:  # type: ignore[override]
        return decode_session_id(await super().__call__(request) or "")


session_bearer = SessionBearer(tokenUrl="auth/login", scheme_name="OAuth2PasswordBearer")

# Only the signature is verified. The caller must check the session with `keep_session_alive`.
CurrentSessionId = Annotated[UUID, Depends(session_bearer)]


async def get_current_user(request: Request, session_id: CurrentSessionId) -> schemas.User:
    """Read the user outside the transaction, so that an upload or a hash holds no connection."""
    database = await get_database(request)
    async with database.autocommit_engine.connect() as connection:
        row = (await connection.execute(_SESSION_USER_QUERY, {"session_id": session_id})).first()
    if row is None:
        raise InvalidTokenError
    await keep_session_alive(database, session_id, row.expires_at)
    return schemas.User.model_validate(row)


CurrentUser = Annotated[schemas.User, Depends(get_current_user)]


async def limit_invite_lookups(
    rate_limiter: AppRateLimiter, user: CurrentUser, address: ClientAddress
) -> None:
    settings = get_settings()
    await rate_limiter.count_attempt(settings.invite_limit_per_user, f"invite:{user.id}")
    await rate_limiter.count_attempt(settings.invite_limit_per_address, f"invite:{address}")
