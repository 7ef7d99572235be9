"""Writes and reads the events of props."""

from collections.abc import Mapping
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pullsheet.accounts.models import User
from pullsheet.props import schemas
from pullsheet.props.batches import Record
from pullsheet.props.conflicts import FieldChange
from pullsheet.props.models import PropEvent, PropEventType
from pullsheet.sync.writes import ProductionWrite
from pullsheet.warehouses.models import Warehouse

EVENT_TYPES = {
    "status": PropEventType.STATUS,
    "note": PropEventType.NOTE,
    "current_location": PropEventType.LOCATION,
    "warehouse_id": PropEventType.WAREHOUSE,
    "is_damaged": PropEventType.DAMAGE,
}


def build_event(
    write: ProductionWrite,
    prop_id: UUID,
    event_type: PropEventType,
    occurred_at: datetime,
    *,
    from_value: str | None = None,
    to_value: str | None = None,
    is_superseded: bool = False,
) -> Record:
    return {
        "prop_id": prop_id,
        "user_id": write.user_id,
        "type": event_type,
        "from_value": from_value,
        "to_value": to_value,
        "occurred_at": occurred_at,
        "is_superseded": is_superseded,
    }


def format_event_value(value: Any, warehouse_names: Mapping[UUID, str]) -> str | None:
    if isinstance(value, UUID):
        # The name stays readable after the warehouse has been deleted.
        return warehouse_names[value]
    if isinstance(value, bool):
        return "true" if value else "false"
    return None if value is None else str(value)


async def build_change_events(
    write: ProductionWrite, changes: list[tuple[UUID, FieldChange]], occurred_at: datetime
) -> list[Record]:
    """Build an event for each pair of prop id and change that belongs in the history."""
    recorded_changes = [
        (prop_id, change)
        for prop_id, change in changes
        if change.column_name in EVENT_TYPES and change.old_value != change.new_value
    ]
    warehouse_names: dict[UUID, str] = {}
    if any(change.column_name == "warehouse_id" for _, change in recorded_changes):
        query = select(Warehouse.id, Warehouse.name).filter_by(production_id=write.production_id)
        warehouse_names = dict((await write.session.execute(query)).all())
    return [
        build_event(
            write,
            prop_id,
            EVENT_TYPES[change.column_name],
            occurred_at,
            from_value=format_event_value(change.old_value, warehouse_names),
            to_value=format_event_value(change.new_value, warehouse_names),
            is_superseded=change.is_superseded,
        )
        for prop_id, change in recorded_changes
    ]


async def list_events(session: AsyncSession, prop_id: UUID) -> list[schemas.PropEvent]:
    rows = await session.execute(
        select(PropEvent.__table__, User.display_name.label("user_display_name"))
        .outerjoin(User)
        .where(PropEvent.prop_id == prop_id)
        .order_by(PropEvent.occurred_at, PropEvent.sequence_number)
    )
    return [schemas.PropEvent.model_validate(row) for row in rows]
