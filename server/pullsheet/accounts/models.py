import uuid
from datetime import datetime

from sqlalchemy import CheckConstraint, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from pullsheet.database import Base, CreationTime, PrimaryKey


class User(Base):
    __tablename__ = "users"
    __table_args__ = (CheckConstraint("display_name <> ''", name="display_name"),)

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str] = mapped_column(String(80))
    password_hash: Mapped[str]
    created_at: Mapped[CreationTime]


class UserSession(Base):
    """One sign-in. Its token is valid while the row exists and `expires_at` is in the future."""

    __tablename__ = "user_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class PasswordResetCode(Base):
    """The one outstanding reset code of a user."""

    __tablename__ = "password_reset_codes"

    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    language: Mapped[str] = mapped_column(String(2))
    # Null until the worker has generated the code that it mails.
    code_hash: Mapped[str | None]
    # From this time on a worker may send the mail. Null once the SMTP server has accepted it.
    mail_due_at: Mapped[datetime | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]
