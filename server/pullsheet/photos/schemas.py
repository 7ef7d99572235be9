from enum import StrEnum
from uuid import UUID

from pydantic import Field

from pullsheet.schemas import Schema, Timestamp


class Photo(Schema):
    id: UUID
    prop_id: UUID
    width: int
    height: int
    byte_count: int = Field(alias="bytes")
    uploaded_by: UUID | None
    created_at: Timestamp


class PhotoSize(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"
