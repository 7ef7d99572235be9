"""Plain snapshots of database rows, so that rendering needs no database session."""

from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from pathlib import Path
from uuid import UUID


@dataclass(frozen=True)
class WarehouseRecord:
    id: UUID
    name: str
    due_date: date | None
    contact_phone: str
    address: str


@dataclass(frozen=True)
class MarkRecord:
    """Who marked a prop missing or damaged. `user_name` is None for a deleted account."""

    user_name: str | None
    occurred_at: datetime


@dataclass(frozen=True)
class PropRecord:
    id: UUID
    serial_number: int
    name: str
    status: str
    warehouse: WarehouseRecord | None
    decor_name: str | None
    actor_name: str | None
    current_location: str
    note: str
    due_date: date | None
    is_damaged: bool
    replacement_value: Decimal | None
    returned_at: datetime | None
    thumbnail_paths: list[Path]
    missing_mark: MarkRecord | None
    damage_mark: MarkRecord | None


@dataclass(frozen=True)
class DocumentSource:
    """Everything that one document prints. `scope_name` is the chosen decor or actor."""

    production_name: str
    currency: str
    scope_name: str | None
    created_at: datetime
    props: list[PropRecord]
