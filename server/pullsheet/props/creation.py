from sqlalchemy import bindparam, update

from pullsheet.productions.models import Production
from pullsheet.props.editing import clamp_timestamp
from pullsheet.props.history import add_event
from pullsheet.props.models import Prop, PropEventType, PropStatus
from pullsheet.props.references import drop_dangling_references
from pullsheet.props.schemas import PropCreate
from pullsheet.sync.writes import ProductionWrite, find_created_entity

INCREMENT_SERIAL_NUMBER = (
    update(Production)
    .where(Production.id == bindparam("production_id"))
    .values(last_serial_number=Production.last_serial_number + 1)
    .returning(Production.last_serial_number)
    .execution_options(synchronize_session=False)
)


async def create_prop(write: ProductionWrite, body: PropCreate) -> None:
    """Insert the prop unless an earlier request has."""
    if await find_created_entity(write, Prop, body.id):
        return
    session = write.session
    [values] = await drop_dangling_references(write, [body.to_values(exclude={"updated_at"})])
    created_at = clamp_timestamp(body.updated_at)
    parameters = {"production_id": write.production_id}
    prop = Prop(
        **values,
        serial_number=await session.scalar(INCREMENT_SERIAL_NUMBER, parameters),
        created_by=write.user_id,
        created_at=created_at,
        updated_at=created_at,
        returned_at=created_at if body.status == PropStatus.RETURNED else None,
        revision=write.revision,
    )
    session.add(prop)
    await session.flush()
    add_event(write, prop.id, PropEventType.CREATED, created_at, to_value=body.status)
