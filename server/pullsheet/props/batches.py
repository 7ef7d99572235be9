"""Reads and writes any number of props, or of their events, with one statement each."""

from collections.abc import Iterable, Sequence
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import (
    ARRAY,
    TableValuedAlias,
    Text,
    Uuid,
    any_,
    bindparam,
    cast,
    func,
    insert,
    literal_column,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import JSON

from pullsheet.database import Base
from pullsheet.props.models import Prop, PropEvent
from pullsheet.props.schemas import PropChanges
from pullsheet.sync.writes import ProductionWrite, build_foreign_id_error

# The values of one row by column name.
Record = dict[str, Any]

EDITED_COLUMNS = [*PropChanges.model_fields, "returned_at", "updated_at", "field_versions"]
EVENT_COLUMNS = [
    "prop_id",
    "user_id",
    "type",
    "from_value",
    "to_value",
    "occurred_at",
    "is_superseded",
]


def expand_records(model: type[Base], column_names: Sequence[str]) -> TableValuedAlias:
    """Expand the JSON array in the parameter `records` to rows with the types of `model`."""
    row_type = literal_column(f"NULL::{model.__tablename__}", Text)
    records = cast(bindparam("records", type_=Text), JSON)
    return func.json_populate_recordset(row_type, records).table_valued(*column_names)


PROP_RECORDS = expand_records(Prop, ["id", *EDITED_COLUMNS])
EVENT_RECORDS = expand_records(PropEvent, EVENT_COLUMNS)
SELECT_PROPS = select(Prop.id, Prop.production_id, *Prop.__table__.c[*EDITED_COLUMNS]).where(
    Prop.id == any_(bindparam("ids", type_=ARRAY(Uuid)))
)
UPDATE_PROPS = (
    update(Prop)
    .where(Prop.id == PROP_RECORDS.c.id)
    .values(
        revision=bindparam("new_revision"),
        **{name: PROP_RECORDS.c[name] for name in EDITED_COLUMNS},
    )
)
INSERT_EVENTS = insert(PropEvent).from_select(
    ["id", *EVENT_COLUMNS], select(func.gen_random_uuid(), *EVENT_RECORDS.c)
)


async def load_props(write: ProductionWrite, prop_ids: Iterable[UUID]) -> dict[UUID, Record]:
    """Return the props that exist, or raise 403 if one belongs to another production."""
    result = await write.session.execute(SELECT_PROPS, {"ids": list(prop_ids)})
    props = {row.id: row._asdict() for row in result}
    for id, prop in props.items():
        if prop["production_id"] != write.production_id:
            raise build_foreign_id_error(Prop, id)
    return props


async def save_props(write: ProductionWrite, props: Iterable[Record]) -> None:
    parameters = {"records": to_json(list(props)).decode(), "new_revision": write.revision}
    connection = await write.session.connection()
    await connection.execute(UPDATE_PROPS, parameters)


async def insert_events(write: ProductionWrite, events: list[Record]) -> None:
    connection = await write.session.connection()
    await connection.execute(INSERT_EVENTS, {"records": to_json(events).decode()})
