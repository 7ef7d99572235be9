from sqlalchemy import bindparam, insert, select, update

from pullsheet.productions.models import Production
from pullsheet.props.batches import INSERT_EVENTS, Record, encode_records, expand_records
from pullsheet.props.editing import clamp_timestamp
from pullsheet.props.history import build_event
from pullsheet.props.models import Prop, PropEvent, PropEventType, PropStatus
from pullsheet.props.references import drop_dangling_references
from pullsheet.props.schemas import PropCreate
from pullsheet.sync.writes import ProductionWrite, find_created_entity

NEXT_SERIAL_NUMBER = (
    update(Production)
    .where(Production.id == bindparam("production_id"))
    .values(last_serial_number=Production.last_serial_number + 1)
    .returning(Production.last_serial_number)
    .cte("next_serial_number")
)
GIVEN_COLUMNS = [column.name for column in Prop.__table__.c if column.name != "serial_number"]
INSERT_PROP = (
    insert(Prop)
    .from_select(
        ["serial_number", *GIVEN_COLUMNS],
        select(select(NEXT_SERIAL_NUMBER).scalar_subquery(), expand_records(Prop, GIVEN_COLUMNS)),
    )
    .add_cte(INSERT_EVENTS.cte("new_events"))
)


async def create_prop(write: ProductionWrite, body: PropCreate) -> None:
    """Insert the prop unless an earlier request has."""
    if await find_created_entity(write, Prop, body.id):
        return
    [values] = await drop_dangling_references(write, [body.to_values(exclude={"updated_at"})])
    created_at = clamp_timestamp(body.updated_at)
    prop: Record = values | {
        "created_by": write.user_id,
        "created_at": created_at,
        "updated_at": created_at,
        "returned_at": created_at if body.status == PropStatus.RETURNED else None,
        "field_versions": {},
        "revision": write.revision,
    }
    event = build_event(write, body.id, PropEventType.CREATED, created_at, to_value=body.status)
    records = encode_records(Prop, [prop]) | encode_records(PropEvent, [event])
    await write.connection.execute(INSERT_PROP, {**records, "production_id": write.production_id})
