"""Password reset by a mailed code.

The API stores a request with no code. The worker generates the code and stores its keyed hash, so
the code itself is never in Redis or PostgreSQL. A worker leases a request while it sends the mail.
If that worker dies, the lease expires and another one mails a new code.
"""

import hmac
import secrets
from datetime import timedelta
from uuid import UUID

import structlog
from aiosmtplib import SMTPException
from fastapi_mail.errors import ConnectionErrors
from sqlalchemy import delete, func, literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pullsheet.accounts.models import PasswordResetCode, User
from pullsheet.database import get_current_time
from pullsheet.mail import send_mail
from pullsheet.settings import get_settings
from pullsheet.templating import TRANSLATIONS, render_template

CODE_LENGTH = 8
CODE_LIFETIME_MINUTES = 30
MAX_ATTEMPT_COUNT = 5
MAIL_LEASE_DURATION = timedelta(minutes=2)

logger = structlog.get_logger()


async def store_reset_request(database_session: AsyncSession, email: str, language: str) -> None:
    """Replace the user's code with a request. An unknown `email` runs the same one statement."""
    expires_at = get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES)
    values = {
        "language": literal(language),
        "mail_due_at": func.now(),
        "attempt_count": literal(0),
        "expires_at": literal(expires_at),
    }
    await database_session.execute(
        insert(PasswordResetCode)
        .from_select(
            ["user_id", *values],
            select(User.id, *values.values()).where(User.email == email),
        )
        .on_conflict_do_update(
            index_elements=[PasswordResetCode.user_id], set_={**values, "code_hash": None}
        )
    )


async def verify_reset_code(database_session: AsyncSession, email: str, code: str) -> User | None:
    """Return the user of a valid `code`, locked. A wrong `code` commits one failed attempt."""
    user = await database_session.scalar(
        select(User).where(User.email == email).with_for_update(key_share=True)
    )
    code_hash = await database_session.scalar(
        update(PasswordResetCode)
        .where(
            PasswordResetCode.user_id == User.id,
            User.email == email,
            PasswordResetCode.code_hash.is_not(None),
            PasswordResetCode.expires_at > get_current_time(),
            PasswordResetCode.attempt_count < MAX_ATTEMPT_COUNT,
        )
        .values(attempt_count=PasswordResetCode.attempt_count + 1)
        .returning(PasswordResetCode.code_hash)
    )
    if user and code_hash and hmac.compare_digest(code_hash, _hash_code(user.id, code)):
        return user
    await database_session.commit()
    return None


async def delete_reset_code(database_session: AsyncSession, user_id: UUID) -> None:
    await database_session.execute(
        delete(PasswordResetCode).where(PasswordResetCode.user_id == user_id)
    )


async def send_pending_reset_mails(database_session: AsyncSession) -> bool:
    """Mail a code for every request that is due, and return whether all mails were accepted."""
    requests = await database_session.execute(
        select(User, PasswordResetCode.language)
        .join(PasswordResetCode)
        .where(
            PasswordResetCode.mail_due_at <= func.now(),
            PasswordResetCode.expires_at > get_current_time(),
        )
    )
    results = [await _issue_code(database_session, user, language) for user, language in requests]
    return all(results)


async def _issue_code(database_session: AsyncSession, user: User, language: str) -> bool:
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    code_hash = _hash_code(user.id, code)
    if not await _acquire_lease(database_session, user.id, code_hash):
        return True  # Another worker is sending this mail.
    variables = {
        "display_name": user.display_name,
        "code": code,
        "lifetime_minutes": CODE_LIFETIME_MINUTES,
    }
    try:
        await send_mail(
            user.email,
            subject=TRANSLATIONS[language]["reset_subject"],
            text_body=render_template("password_reset.txt", language, **variables),
            html_body=render_template("password_reset.html", language, **variables),
        )
    except (ConnectionErrors, SMTPException) as error:
        logger.warning("mail_not_sent", user_id=str(user.id), error=str(error))
        await _release_lease(database_session, code_hash, is_sent=False)
        return False
    await _release_lease(database_session, code_hash, is_sent=True)
    return True


async def _acquire_lease(database_session: AsyncSession, user_id: UUID, code_hash: str) -> bool:
    """Commit `code_hash` if the user's mail is still due, and return whether it was."""
    updated_user_id = await database_session.scalar(
        update(PasswordResetCode)
        .where(PasswordResetCode.user_id == user_id, PasswordResetCode.mail_due_at <= func.now())
        .values(code_hash=code_hash, mail_due_at=func.now() + MAIL_LEASE_DURATION)
        .returning(PasswordResetCode.user_id)
    )
    await database_session.commit()
    return updated_user_id is not None


async def _release_lease(database_session: AsyncSession, code_hash: str, *, is_sent: bool) -> None:
    """Change nothing if a newer request or another worker has replaced `code_hash`."""
    await database_session.execute(
        update(PasswordResetCode)
        .where(PasswordResetCode.code_hash == code_hash)
        .values(mail_due_at=None if is_sent else func.now())
    )
    await database_session.commit()


def _hash_code(user_id: UUID, code: str) -> str:
    secret_key = get_settings().secret_key.get_secret_value()
    return hmac.digest(secret_key.encode(), f"reset:{user_id}:{code}".encode(), "sha256").hex()
