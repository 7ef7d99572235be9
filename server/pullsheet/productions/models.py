import uuid
from enum import StrEnum

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from pullsheet.database import AuthorKey, Base, CreationTime, PrimaryKey, ProductionKey


class Role(StrEnum):
    ADMIN = "admin"
    MANAGER = "manager"
    MEMBER = "member"


class Production(Base):
    __tablename__ = "productions"
    __table_args__ = (CheckConstraint("name <> ''", name="name"),)

    id: Mapped[PrimaryKey]
    name: Mapped[str] = mapped_column(String(80))
    invite_code: Mapped[str] = mapped_column(String(8), unique=True)
    currency: Mapped[str] = mapped_column(String(3), default="USD")
    created_by: Mapped[AuthorKey]
    created_at: Mapped[CreationTime]
    # Part of every feed cursor. A restore regenerates it, which invalidates all cursors.
    epoch: Mapped[uuid.UUID] = mapped_column(default=uuid.uuid4)
    # Incremented first by every write transaction; the row lock orders their commits.
    revision: Mapped[int] = mapped_column(BigInteger, default=1)
    # The last revision that changed the production, its members, warehouses, actors or decors.
    collections_revision: Mapped[int] = mapped_column(BigInteger, default=1)
    last_serial_number: Mapped[int] = mapped_column(default=0)


class Membership(Base):
    __tablename__ = "memberships"

    production_id: Mapped[ProductionKey] = mapped_column(primary_key=True)
    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    role: Mapped[Role]
    joined_at: Mapped[CreationTime]
