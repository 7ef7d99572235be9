import re
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, StringConstraints

from pullsheet.errors import ErrorResponse
from pullsheet.schemas import RequestSchema, Schema, Timestamp, limit_text
from pullsheet.templating import Language

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 256


def _remove_separators(code: str) -> str:
    return re.sub(r"[\s-]", "", code)


Email = Annotated[EmailStr, AfterValidator(str.lower)]
DisplayName = Annotated[str, limit_text(80, min_length=1)]
NewPassword = Annotated[
    str, StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)
]
# A password that is too short to be right is a wrong password, not invalid input.
EnteredPassword = Annotated[str, StringConstraints(min_length=1, max_length=MAX_PASSWORD_LENGTH)]
ResetCode = Annotated[str, limit_text(32, min_length=1), AfterValidator(_remove_separators)]


class User(Schema):
    id: UUID
    email: str
    display_name: str
    created_at: Timestamp


class Authentication(Schema):
    token: str
    user: User


class SignUpRequest(RequestSchema):
    email: Email
    password: NewPassword
    display_name: DisplayName


class LogInRequest(RequestSchema):
    email: Email
    password: EnteredPassword


class UserUpdate(RequestSchema):
    display_name: DisplayName


class PasswordChange(RequestSchema):
    current_password: EnteredPassword
    new_password: NewPassword


class AccountDeletion(RequestSchema):
    password: EnteredPassword


class PasswordResetRequest(RequestSchema):
    email: Email
    language: Language = "en"


class PasswordResetConfirmation(RequestSchema):
    email: Email
    code: ResetCode
    password: NewPassword


class SoleAdminResponse(ErrorResponse):
    production_names: list[str]
