"""Applies single and bulk edits through the same conflict rules."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import select

from pullsheet.database import get_current_time, match_ids
from pullsheet.errors import ApiError
from pullsheet.props.batches import load_props, save_prop, save_props
from pullsheet.props.conflicts import Edit, FieldChange, apply_edit, is_transition_allowed
from pullsheet.props.history import build_change_events
from pullsheet.props.models import Prop
from pullsheet.props.references import drop_dangling_references
from pullsheet.props.schemas import (
    BulkEdit,
    BulkEditResult,
    PropUpdate,
    SkippedProp,
    SupersededProp,
    UpdatedProp,
)
from pullsheet.props.serialization import load_prop
from pullsheet.sync.models import Tombstone
from pullsheet.sync.operations import register_operation, store_operation_result
from pullsheet.sync.tombstones import build_missing_error
from pullsheet.sync.writes import ProductionWrite


def clamp_timestamp(timestamp: datetime) -> datetime:
    """Keep a phone whose clock is ahead from winning conflicts with later edits."""
    return min(timestamp, get_current_time())


def list_superseded_fields(changes: Sequence[FieldChange]) -> list[str]:
    return [to_camel(change.column_name) for change in changes if change.is_superseded]


async def edit_prop(write: ProductionWrite, prop_id: UUID, body: PropUpdate) -> UpdatedProp:
    prop = (await load_props(write, [prop_id])).get(prop_id)
    if prop is None:
        raise await build_missing_error(write.session, Prop, prop_id)
    result = await register_operation(write, prop_id, body.operation_id)
    if result is not None:
        stored_prop = await load_prop(write.session, prop_id)
        return UpdatedProp(
            **dict(stored_prop), superseded_fields=result.get("supersededFields", [])
        )

    requested_values = body.to_values(exclude={"updated_at", "operation_id", "previous_status"})
    [values] = await drop_dangling_references(write, [requested_values])
    edit = Edit(values, clamp_timestamp(body.updated_at), body.operation_id, body.previous_status)
    if not is_transition_allowed(prop, edit):
        raise ApiError(409, "invalid_transition", "status cannot change from returned to missing.")
    changes = apply_edit(prop, edit)
    prop_changes = [(prop_id, change) for change in changes]
    events = await build_change_events(write, prop_changes, edit.occurred_at)
    if superseded_fields := list_superseded_fields(changes):
        result = {"supersededFields": superseded_fields}
        await store_operation_result(write, prop_id, body.operation_id, result)
    saved_prop = await save_prop(write, prop, events)
    return UpdatedProp(**dict(saved_prop), superseded_fields=superseded_fields)


async def edit_props(write: ProductionWrite, body: BulkEdit) -> BulkEditResult:
    """Apply the groups of `body` in order. A prop that cannot be edited is skipped."""
    stored_result = await register_operation(write, write.production_id, body.operation_id)
    if stored_result is not None:
        return BulkEditResult.model_validate(stored_result)

    prop_ids = {prop_id for group in body.edits for prop_id in group.prop_ids}
    props = await load_props(write, prop_ids)
    skipped = await describe_missing_props(write, prop_ids - props.keys())
    value_sets = await drop_dangling_references(
        write, (group.changes.to_values() for group in body.edits)
    )
    occurred_at = clamp_timestamp(body.updated_at)
    superseded = []
    prop_changes: list[tuple[UUID, FieldChange]] = []
    for group, values in zip(body.edits, value_sets, strict=True):
        edit = Edit(values, occurred_at, body.operation_id, group.previous_status)
        for prop_id in dict.fromkeys(id for id in group.prop_ids if id in props):
            prop = props[prop_id]
            if not is_transition_allowed(prop, edit):
                skipped.append(SkippedProp(prop_id=prop_id, code="invalid_transition"))
                continue
            changes = apply_edit(prop, edit)
            prop_changes.extend((prop_id, change) for change in changes)
            if fields := list_superseded_fields(changes):
                superseded.append(SupersededProp(prop_id=prop_id, fields=fields))
    events = await build_change_events(write, prop_changes, occurred_at)
    await save_props(write, props.values(), events)

    result = BulkEditResult(skipped=skipped, superseded=superseded)
    await store_operation_result(
        write, write.production_id, body.operation_id, result.model_dump(mode="json")
    )
    return result


async def describe_missing_props(write: ProductionWrite, prop_ids: set[UUID]) -> list[SkippedProp]:
    query = select(Tombstone.id).where(
        Tombstone.table_name == Prop.__tablename__, match_ids(Tombstone.id, prop_ids)
    )
    deleted_ids = set(await write.session.scalars(query))
    return [
        SkippedProp(prop_id=id, code="deleted" if id in deleted_ids else "not_found")
        for id in sorted(prop_ids)
    ]
