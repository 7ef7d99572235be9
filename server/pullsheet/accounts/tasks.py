import asyncio

from sqlalchemy import delete

from pullsheet.accounts.models import PasswordResetCode, UserSession
from pullsheet.accounts.password_reset import send_pending_reset_mails
from pullsheet.database import get_current_time, open_unpooled_session
from pullsheet.settings import get_settings
from pullsheet.worker import celery_app


class MailDeliveryError(Exception):
    """The SMTP server did not accept every mail."""


# After the last retry, the schedule repeats this task until the request expires.
@celery_app.task(
    name="accounts.send_password_reset_mails",
    autoretry_for=(MailDeliveryError,),
    retry_backoff=2,
    max_retries=3,
)
def send_password_reset_mails() -> None:
    asyncio.run(_send_password_reset_mails())


async def _send_password_reset_mails() -> None:
    async with open_unpooled_session(get_settings().database_url) as database_session:
        if not await send_pending_reset_mails(database_session):
            raise MailDeliveryError


@celery_app.task(name="accounts.delete_expired_credentials")
def delete_expired_credentials() -> None:
    asyncio.run(_delete_expired_credentials())


async def _delete_expired_credentials() -> None:
    async with open_unpooled_session(get_settings().database_url) as database_session:
        for model in (UserSession, PasswordResetCode):
            await database_session.execute(
                delete(model).where(model.expires_at <= get_current_time())
            )
