"""Sessions and their bearer tokens.

A token is a JWT that holds only a session id. The expiry is stored in the session's row, so it can
be extended or revoked without a new token.
"""

from datetime import datetime, timedelta
from functools import lru_cache
from uuid import UUID, uuid4

import jwt
from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pullsheet.accounts.models import UserSession
from pullsheet.database import Database, get_current_time
from pullsheet.errors import ApiError
from pullsheet.settings import get_settings

TOKEN_ALGORITHM = "HS256"
EXTENSION_INTERVAL = timedelta(days=1)


class InvalidTokenError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            401,
            "invalid_token",
            "The bearer token is missing, invalid, expired or revoked.",
            headers={"WWW-Authenticate": "Bearer"},
        )


def create_session(database_session: AsyncSession, user_id: UUID) -> str:
    """Add a session for `user_id` and return its token."""
    session = UserSession(id=uuid4(), user_id=user_id, expires_at=_compute_expiry())
    database_session.add(session)
    return jwt.encode({"sid": str(session.id)}, _load_signing_key(), TOKEN_ALGORITHM)


@lru_cache(maxsize=10_000)
def decode_session_id(token: str) -> UUID:
    """Verify the signature of `token`. The result is cached: every poll repeats the same token."""
    try:
        claims = jwt.decode(
            token,
            _load_signing_key(),
            algorithms=[TOKEN_ALGORITHM],
            options={"require": ["sid"]},
        )
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError from error
    return UUID(claims["sid"])


async def keep_session_alive(
    database: Database, session_id: UUID, expires_at: datetime | None
) -> None:
    """Refuse a missing or expired session, and extend a valid one at most once a day."""
    if expires_at is None or expires_at <= get_current_time():
        raise InvalidTokenError
    new_expiry = _compute_expiry()
    if new_expiry - expires_at >= EXTENSION_INTERVAL:
        # A locked row is being extended or revoked by another request, so it is skipped.
        unlocked_session_id = (
            select(UserSession.id)
            .where(UserSession.id == session_id)
            .with_for_update(skip_locked=True)
            .scalar_subquery()
        )
        async with database.autocommit_engine.connect() as connection:
            await connection.execute(
                update(UserSession)
                .where(UserSession.id == unlocked_session_id)
                .values(expires_at=new_expiry)
            )


async def revoke_sessions(
    database_session: AsyncSession, user_id: UUID, *, kept_session_id: UUID | None = None
) -> None:
    await database_session.execute(
        delete(UserSession).where(UserSession.user_id == user_id, UserSession.id != kept_session_id)
    )


def _load_signing_key() -> jwt.Key:
    return jwt.Key.from_secret(get_settings().secret_key.get_secret_value(), TOKEN_ALGORITHM)


def _compute_expiry() -> datetime:
    return get_current_time() + timedelta(days=get_settings().session_lifetime_days)
