from typing import Annotated
from uuid import UUID, uuid4

from babel.numbers import is_currency
from pydantic import MISSING, AfterValidator, Field, StringConstraints

from pullsheet.productions.models import Role
from pullsheet.schemas import RequestSchema, Schema, Timestamp, limit_text


def check_currency(code: str) -> str:
    if not is_currency(code):
        raise ValueError(f"{code} is not an ISO 4217 currency code")
    return code


ProductionName = Annotated[str, limit_text(80, min_length=1)]
Currency = Annotated[
    str,
    StringConstraints(strip_whitespace=True, to_upper=True, pattern="^[A-Za-z]{3}$"),
    AfterValidator(check_currency),
]


class Production(Schema):
    id: UUID
    name: str
    invite_code: str
    invite_url: str
    currency: str
    created_by: UUID | None
    created_at: Timestamp
    role: Role = Field(description="The role of the caller.")


class ProductionCreate(RequestSchema):
    id: UUID = Field(default_factory=uuid4)
    name: ProductionName
    currency: Currency = "USD"


class ProductionUpdate(RequestSchema):
    name: ProductionName | MISSING = MISSING
    currency: Currency | MISSING = MISSING


class Invite(Schema):
    production_id: UUID
    name: str
    is_member: bool


class JoinRequest(RequestSchema):
    code: Annotated[str, limit_text(500)] = Field(description="An invite code or invite link.")


class Member(Schema):
    user_id: UUID
    display_name: str
    role: Role
    joined_at: Timestamp


class MemberUpdate(RequestSchema):
    role: Role
