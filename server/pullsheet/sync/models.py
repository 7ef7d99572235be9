import uuid
from typing import Any

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from pullsheet.database import Base, ProductionKey


class Tombstone(Base):
    """The id of a deleted row, kept so that a delayed write cannot recreate it."""

    __tablename__ = "tombstones"
    __table_args__ = (Index(None, "production_id", "table_name", "revision", "id"),)

    table_name: Mapped[str] = mapped_column(primary_key=True)
    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    # Null for the tombstone of a production, which outlives the production's other tombstones.
    production_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("productions.id", ondelete="CASCADE")
    )
    revision: Mapped[int] = mapped_column(BigInteger)


class AppliedOperation(Base):
    """An edit that has been committed, with the result that a repeated request receives."""

    __tablename__ = "applied_operations"

    production_id: Mapped[ProductionKey] = mapped_column(primary_key=True)
    # The edited prop or warehouse, or the production for a bulk edit.
    target_id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    operation_id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    result: Mapped[dict[str, Any]] = mapped_column(JSONB)
