"""The rules for editing one prop: status transitions and last-writer-wins per field."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import UTC, datetime
from functools import cached_property
from typing import Any
from uuid import UUID

from pullsheet.props.batches import Record
from pullsheet.props.models import PropStatus


@dataclass(frozen=True)
class Edit:
    values: Mapping[str, Any]
    occurred_at: datetime
    operation_id: UUID | None
    # The status that the author saw; None means the stored one.
    previous_status: PropStatus | None

    @cached_property
    def version(self) -> str:
        """A string that sorts by `occurred_at`, then by `operation_id`."""
        timestamp = self.occurred_at.astimezone(UTC).isoformat(timespec="microseconds")
        return f"{timestamp} {self.operation_id or ''}"


@dataclass(frozen=True)
class FieldChange:
    column_name: str
    old_value: Any
    new_value: Any
    is_superseded: bool


def is_transition_allowed(prop: Record, edit: Edit) -> bool:
    transition = (edit.previous_status or prop["status"], edit.values.get("status"))
    return transition != (PropStatus.RETURNED, PropStatus.MISSING)


def apply_edit(prop: Record, edit: Edit) -> list[FieldChange]:
    """Set the fields of `prop` that no newer edit has set, and describe every field of `edit`."""
    changes = []
    for column_name, new_value in edit.values.items():
        old_value = prop[column_name]
        # An edit that repeats the status that its author saw can still change the stored one.
        if column_name == "status" and edit.previous_status != new_value:
            old_value = edit.previous_status or old_value
        is_superseded = edit.version < prop["field_versions"].get(column_name, "")
        changes.append(FieldChange(column_name, old_value, new_value, is_superseded))

    values = {
        change.column_name: change.new_value for change in changes if not change.is_superseded
    }
    if values:
        prop.update(values)
        prop["field_versions"].update(dict.fromkeys(values, edit.version))
        prop["updated_at"] = max(prop["updated_at"], edit.occurred_at)
    if "status" in values:
        prop["returned_at"] = edit.occurred_at if prop["status"] == PropStatus.RETURNED else None
    return changes
