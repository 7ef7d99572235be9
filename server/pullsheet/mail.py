"""Sends mail over SMTP. Only the worker calls this."""

from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.schemas import MultipartSubtypeEnum
from pydantic import NameEmail

from pullsheet.settings import get_settings

SMTP_TIMEOUT_SECONDS = 15


async def send_mail(recipient: str, subject: str, text_body: str, html_body: str) -> None:
    settings = get_settings()
    configuration = ConnectionConfig(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port,
        MAIL_STARTTLS=settings.smtp_security == "starttls",
        MAIL_SSL_TLS=settings.smtp_security == "tls",
        USE_CREDENTIALS=bool(settings.smtp_username),
        MAIL_USERNAME=settings.smtp_username,
        MAIL_PASSWORD=settings.smtp_password,
        MAIL_FROM=settings.mail_from,
        MAIL_FROM_NAME="Pullsheet",
        TIMEOUT=SMTP_TIMEOUT_SECONDS,
    )
    # Mail clients display the last alternative that they support, so HTML follows the text.
    message = MessageSchema(
        recipients=[NameEmail(name=recipient, email=recipient)],
        subject=subject,
        body=text_body,
        alternative_body=html_body,
        subtype=MessageType.plain,
        multipart_subtype=MultipartSubtypeEnum.alternative,
    )
    await FastMail(configuration).send_message(message)
