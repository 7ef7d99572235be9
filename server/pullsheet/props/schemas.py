from datetime import date
from typing import Annotated, Self
from uuid import UUID, uuid4

from pydantic import MISSING, Field, StrictBool, StringConstraints, model_validator

from pullsheet.database import get_current_time
from pullsheet.photos.schemas import Photo
from pullsheet.props.models import PropEventType, PropStatus
from pullsheet.schemas import CalendarDate, RequestSchema, Schema, Timestamp, limit_text

MAX_BULK_ID_COUNT = 5000

PropName = Annotated[str, limit_text(80)]
Note = Annotated[str, limit_text(2000)]
Location = Annotated[str, limit_text(80)]
# A string, because JSON numbers are binary floating point in most clients.
Amount = Annotated[
    str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{1,12}(\.[0-9]{1,4})?$")
]
PropIds = Annotated[list[UUID], Field(max_length=MAX_BULK_ID_COUNT)]


class Prop(Schema):
    id: UUID
    production_id: UUID
    serial_number: int
    warehouse_id: UUID | None
    name: str
    decor_id: UUID | None
    actor_id: UUID | None
    status: PropStatus
    note: str
    current_location: str
    due_date: date | None
    is_damaged: bool
    replacement_value: str | None
    created_by: UUID | None
    created_at: Timestamp
    updated_at: Timestamp
    returned_at: Timestamp | None
    photos: list[Photo]


class PropPage(Schema):
    items: list[Prop]
    next_cursor: str | None


class PropCreate(RequestSchema):
    id: UUID = Field(default_factory=uuid4)
    production_id: UUID
    updated_at: Timestamp = Field(default_factory=get_current_time)
    warehouse_id: UUID | None = None
    name: PropName = ""
    decor_id: UUID | None = None
    actor_id: UUID | None = None
    status: PropStatus = PropStatus.PULLED
    note: Note = ""
    current_location: Location = ""
    due_date: CalendarDate | None = None
    is_damaged: StrictBool = False
    replacement_value: Amount | None = None


class PropChanges(RequestSchema):
    name: PropName | MISSING = MISSING
    warehouse_id: UUID | MISSING | None = MISSING
    decor_id: UUID | MISSING | None = MISSING
    actor_id: UUID | MISSING | None = MISSING
    status: PropStatus | MISSING = MISSING
    note: Note | MISSING = MISSING
    current_location: Location | MISSING = MISSING
    due_date: CalendarDate | MISSING | None = MISSING
    is_damaged: StrictBool | MISSING = MISSING
    replacement_value: Amount | MISSING | None = MISSING


class PropUpdate(PropChanges):
    updated_at: Timestamp
    operation_id: UUID | None = None
    previous_status: PropStatus | None = None


class UpdatedProp(Prop):
    superseded_fields: list[str] = Field(description="The fields that a newer edit has set.")


class BulkEditGroup(RequestSchema):
    prop_ids: PropIds
    changes: PropChanges
    previous_status: PropStatus | None = None


class BulkEdit(RequestSchema):
    production_id: UUID
    operation_id: UUID
    updated_at: Timestamp
    edits: list[BulkEditGroup] = Field(max_length=MAX_BULK_ID_COUNT)

    @model_validator(mode="after")
    def check_id_count(self) -> Self:
        id_count = sum(len(group.prop_ids) for group in self.edits)
        if id_count > MAX_BULK_ID_COUNT:
            raise ValueError(f"edits hold {id_count} propIds; the limit is {MAX_BULK_ID_COUNT}")
        return self


class SkippedProp(Schema):
    prop_id: UUID
    code: str = Field(description="`deleted`, `not_found` or `invalid_transition`.")


class SupersededProp(Schema):
    prop_id: UUID
    fields: list[str]


class BulkEditResult(Schema):
    skipped: list[SkippedProp]
    superseded: list[SupersededProp]


class BulkDelete(RequestSchema):
    production_id: UUID
    prop_ids: PropIds


class PropEvent(Schema):
    id: UUID
    prop_id: UUID
    user_id: UUID | None
    user_display_name: str | None = Field(description="Null if the account has been deleted.")
    type: PropEventType
    from_value: str | None = Field(alias="from")
    to_value: str | None = Field(alias="to")
    occurred_at: Timestamp = Field(alias="at")
    is_superseded: bool
