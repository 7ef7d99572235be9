"""Sign-up and the verification of credentials."""

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pullsheet.accounts.models import User
from pullsheet.accounts.passwords import hash_password, verify_password
from pullsheet.accounts.schemas import SignUpRequest
from pullsheet.errors import ApiError
from pullsheet.rate_limits import RateLimiter
from pullsheet.settings import get_settings


async def create_user(database_session: AsyncSession, body: SignUpRequest) -> User:
    password_hash = await hash_password(body.password)
    user = await database_session.scalar(
        insert(User)
        .values(email=body.email, display_name=body.display_name, password_hash=password_hash)
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )
    if user is None:
        raise ApiError(409, "email_taken", "An account with this email already exists.")
    return user


async def authenticate_user(
    database_session: AsyncSession,
    rate_limiter: RateLimiter,
    address: str,
    email: str,
    password: str,
) -> User | None:
    """Return the user with these credentials, locked until the transaction ends."""
    settings = get_settings()
    failure_limits = [
        (settings.login_limit_per_email_and_address, f"login:{email}:{address}"),
        (settings.login_limit_per_email, f"login:{email}"),
    ]
    for limit, key in failure_limits:
        await rate_limiter.require_capacity(limit, key)
    await rate_limiter.count_attempt(settings.login_limit_per_address, f"login:{address}")

    password_hash = await database_session.scalar(
        select(User.password_hash).where(User.email == email)
    )
    # Return the connection to the pool while the hash is computed.
    await database_session.rollback()
    if not await verify_password(password, password_hash):
        for limit, key in failure_limits:
            await rate_limiter.count_attempt(limit, key)
        return None

    # Concurrent guesses all pass the first check, so a right one must pass it again.
    for limit, key in failure_limits:
        await rate_limiter.require_capacity(limit, key)
    # The hash is compared again, since a password change may have committed in the meantime.
    return await database_session.scalar(
        select(User)
        .where(User.email == email, User.password_hash == password_hash)
        .with_for_update(key_share=True)
    )
