"""Reads and writes any number of props, or of their events, with one statement each."""

from collections.abc import Collection, Iterable, Sequence
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import (
    TableValuedAlias,
    Text,
    bindparam,
    cast,
    func,
    insert,
    literal_column,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import JSON

from pullsheet.database import Base, match_ids_parameter
from pullsheet.props import schemas
from pullsheet.props.models import Prop, PropEvent
from pullsheet.props.serialization import PROP_JSON
from pullsheet.sync.writes import ProductionWrite, build_foreign_id_error

# The values of one row by column name.
Record = dict[str, Any]

EDITED_COLUMNS = [*schemas.PropChanges.model_fields, "returned_at", "updated_at", "field_versions"]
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
    """Expand the JSON array in the parameter named like the table of `model` to its rows."""
    row_type = literal_column(f"NULL::{model.__tablename__}", Text)
    records = cast(bindparam(model.__tablename__, type_=Text), JSON)
    return func.json_populate_recordset(row_type, records).table_valued(*column_names)


PROP_RECORDS = expand_records(Prop, ["id", *EDITED_COLUMNS])
EVENT_RECORDS = expand_records(PropEvent, EVENT_COLUMNS)
SELECT_PROPS = select(Prop.id, Prop.production_id, *Prop.__table__.c[*EDITED_COLUMNS]).where(
    match_ids_parameter(Prop.id)
)
INSERT_EVENTS = insert(PropEvent).from_select(
    ["id", *EVENT_COLUMNS], select(func.gen_random_uuid(), *EVENT_RECORDS.c)
)
UPDATE_PROPS = (
    update(Prop)
    # The planner cannot count the records, and without `ids` it joins them by scanning all props.
    .where(Prop.id == PROP_RECORDS.c.id, match_ids_parameter(Prop.id))
    .values(
        revision=bindparam("new_revision"),
        **{name: PROP_RECORDS.c[name] for name in EDITED_COLUMNS},
    )
    .add_cte(INSERT_EVENTS.cte("new_events"))
)
UPDATE_PROPS_RETURNING_JSON = UPDATE_PROPS.returning(PROP_JSON)


async def load_props(write: ProductionWrite, prop_ids: Iterable[UUID]) -> dict[UUID, Record]:
    """Return the props that exist, or raise 403 if one belongs to another production."""
    result = await write.connection.execute(SELECT_PROPS, {"ids": list(prop_ids)})
    props = {row.id: row._asdict() for row in result}
    for id, prop in props.items():
        if prop["production_id"] != write.production_id:
            raise build_foreign_id_error(Prop, id)
    return props


def encode_records(model: type[Base], records: Iterable[Record]) -> dict[str, str]:
    """Build the parameter that `expand_records` reads."""
    return {model.__tablename__: to_json(list(records)).decode()}


def build_update_parameters(
    write: ProductionWrite, props: Collection[Record], events: list[Record]
) -> dict[str, object]:
    records = encode_records(Prop, props) | encode_records(PropEvent, events)
    return {**records, "ids": [prop["id"] for prop in props], "new_revision": write.revision}


async def save_props(
    write: ProductionWrite, props: Collection[Record], events: list[Record]
) -> None:
    await write.connection.execute(UPDATE_PROPS, build_update_parameters(write, props, events))


async def save_prop(write: ProductionWrite, prop: Record, events: list[Record]) -> schemas.Prop:
    parameters = build_update_parameters(write, [prop], events)
    result = await write.connection.execute(UPDATE_PROPS_RETURNING_JSON, parameters)
    return schemas.Prop.model_validate_json(result.scalar_one())


async def insert_events(write: ProductionWrite, events: list[Record]) -> None:
    await write.connection.execute(INSERT_EVENTS, encode_records(PropEvent, events))
