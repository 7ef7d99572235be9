"""Base classes and field types of all request and response bodies."""

from datetime import UTC, date, datetime
from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

MIN_YEAR = 1970
MAX_YEAR = 2999


class Schema(BaseModel):
    """A body with camelCase field names."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )


class RequestSchema(Schema):
    """A request body. A misspelt field is refused, because ignoring it would lose an edit."""

    model_config = ConfigDict(extra="forbid", from_attributes=False)

    def to_values(self, exclude: set[str] | None = None) -> dict[str, Any]:
        """Return the fields by column name, without those that are `MISSING`."""
        return self.model_dump(by_alias=False, exclude=exclude)


def limit_text(max_length: int, *, min_length: int = 0) -> StringConstraints:
    """Trim a string and bound its length. NUL and lone surrogates are refused."""
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=r"^[^\x00]*$"
    )


def require_iso_string(value: Any) -> Any:
    """Refuse numbers, which Pydantic would read as Unix time in a guessed unit."""
    if not isinstance(value, date) and not (isinstance(value, str) and value[4:5] == "-"):
        raise ValueError("expected an ISO 8601 string")
    return value


def check_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be from {MIN_YEAR} to {MAX_YEAR}, got {value.year}")
    return value


def format_timestamp(value: datetime) -> str:
    """Format `value` like JavaScript's `toISOString`, so that timestamps sort as strings."""
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


CalendarDate = Annotated[date, BeforeValidator(require_iso_string), AfterValidator(check_year)]
Timestamp = Annotated[
    AwareDatetime,
    BeforeValidator(require_iso_string),
    AfterValidator(check_year),
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
