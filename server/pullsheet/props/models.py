import uuid
from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Identity,
    Index,
    Numeric,
    String,
    UniqueConstraint,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from pullsheet.database import AuthorKey, Base, PrimaryKey, ProductionKey


class PropStatus(StrEnum):
    PULLED = "pulled"
    RETURNED = "returned"
    MISSING = "missing"


class PropEventType(StrEnum):
    CREATED = "created"
    STATUS = "status"
    NOTE = "note"
    PHOTO_ADDED = "photo_added"
    PHOTO_DELETED = "photo_deleted"
    LOCATION = "location"
    WAREHOUSE = "warehouse"
    DAMAGE = "damage"


class Prop(Base):
    __tablename__ = "props"
    __table_args__ = (
        UniqueConstraint("production_id", "serial_number"),
        Index(None, "production_id", "revision", "id"),
        CheckConstraint("(status = 'returned') = (returned_at IS NOT NULL)", name="returned_at"),
        CheckConstraint("replacement_value >= 0", name="replacement_value"),
    )

    id: Mapped[PrimaryKey]
    production_id: Mapped[ProductionKey]
    serial_number: Mapped[int]
    warehouse_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("warehouses.id", ondelete="SET NULL"), index=True
    )
    name: Mapped[str] = mapped_column(String(80), default="")
    decor_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("decors.id", ondelete="SET NULL"), index=True
    )
    actor_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("actors.id", ondelete="SET NULL"), index=True
    )
    status: Mapped[PropStatus] = mapped_column(default=PropStatus.PULLED)
    note: Mapped[str] = mapped_column(String(2000), default="")
    current_location: Mapped[str] = mapped_column(String(80), default="")
    due_date: Mapped[date | None]
    is_damaged: Mapped[bool] = mapped_column(default=False)
    # No fixed scale: currencies have from 0 to 3 decimal places.
    replacement_value: Mapped[Decimal | None] = mapped_column(Numeric)
    created_by: Mapped[AuthorKey]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    returned_at: Mapped[datetime | None]
    # Column name -> version of the edit that set it. A column that was never edited is absent.
    field_versions: Mapped[dict[str, str]] = mapped_column(JSONB, default=dict)
    revision: Mapped[int] = mapped_column(BigInteger)


class PropEvent(Base):
    __tablename__ = "prop_events"

    id: Mapped[PrimaryKey]
    # Orders events with the same `occurred_at`.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    prop_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("props.id", ondelete="CASCADE"), index=True
    )
    user_id: Mapped[AuthorKey]
    type: Mapped[PropEventType]
    from_value: Mapped[str | None]
    to_value: Mapped[str | None]
    occurred_at: Mapped[datetime]
    is_superseded: Mapped[bool] = mapped_column(default=False)
