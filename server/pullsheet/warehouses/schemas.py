from datetime import date
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import MISSING, Field

from pullsheet.schemas import CalendarDate, RequestSchema, Schema, Timestamp, limit_text

WarehouseName = Annotated[str, limit_text(40, min_length=1)]
ColorIndex = Annotated[int, Field(strict=True, ge=0, le=11)]
IconIndex = Annotated[int, Field(strict=True, ge=0, le=15)]
ContactPhone = Annotated[str, limit_text(40)]
Address = Annotated[str, limit_text(200)]


class Warehouse(Schema):
    id: UUID
    production_id: UUID
    name: str
    color_index: int
    icon_index: int
    due_date: date | None
    contact_phone: str
    address: str
    created_at: Timestamp


class WarehouseCreate(RequestSchema):
    id: UUID = Field(default_factory=uuid4)
    production_id: UUID
    name: WarehouseName
    color_index: ColorIndex
    icon_index: IconIndex
    due_date: CalendarDate | None = None
    contact_phone: ContactPhone = ""
    address: Address = ""


class WarehouseUpdate(RequestSchema):
    operation_id: UUID | None = None
    name: WarehouseName | MISSING = MISSING
    color_index: ColorIndex | MISSING = MISSING
    icon_index: IconIndex | MISSING = MISSING
    due_date: CalendarDate | MISSING | None = MISSING
    contact_phone: ContactPhone | MISSING = MISSING
    address: Address | MISSING = MISSING
