from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from pullsheet.schemas import RequestSchema, Schema, limit_text


class Tag(Schema):
    id: UUID
    production_id: UUID
    name: str


class Actor(Tag):
    pass


class Decor(Tag):
    pass


class TagUpdate(RequestSchema):
    name: Annotated[str, limit_text(80, min_length=1)]


class TagCreate(TagUpdate):
    id: UUID = Field(default_factory=uuid4)
    production_id: UUID
