"""Serializes props in PostgreSQL.

Building thousands of ORM and Pydantic objects is several times slower and blocks the event loop.
The JSON has the shape of `schemas.Prop`, from which its keys are derived.
"""

import json
from collections.abc import Iterable
from typing import Any
from uuid import UUID

from fastapi import Response
from sqlalchemy import (
    ColumnElement,
    DateTime,
    Label,
    Numeric,
    ScalarSelect,
    Text,
    bindparam,
    cast,
    func,
    literal_column,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from pullsheet.database import Base
from pullsheet.photos import schemas as photo_schemas
from pullsheet.photos.models import Photo
from pullsheet.props import schemas
from pullsheet.props.models import Prop
from pullsheet.schemas import Schema
from pullsheet.sync.tombstones import build_missing_error

# The same format as `schemas.format_timestamp`.
TIMESTAMP_FORMAT = literal_column("""'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'""", Text)


def format_column(column: ColumnElement[Any]) -> ColumnElement[Any]:
    if isinstance(column.type, DateTime):
        return func.to_char(func.timezone(literal_column("'UTC'"), column), TIMESTAMP_FORMAT)
    if isinstance(column.type, Numeric):
        return cast(column, Text)
    return column


def label_columns(model: type[Base], schema: type[Schema]) -> list[Label[Any]]:
    """Select the columns of `model` that `schema` has, under their JSON names."""
    columns = model.__table__.columns
    return [
        format_column(columns[name]).label(field.alias)
        for name, field in schema.model_fields.items()
        if name in columns
    ]


def build_prop_json() -> ScalarSelect[str]:
    """Build the expression that renders the current row of `props`, with its photos."""
    photo = (
        select(*label_columns(Photo, photo_schemas.Photo))
        .where(Photo.prop_id == Prop.id)
        .order_by(Photo.created_at, Photo.id)
        .correlate(Prop)
        .subquery("photo")
    )
    photos = func.array(select(photo.table_valued()).scalar_subquery())
    prop = (
        select(*label_columns(Prop, schemas.Prop), photos.label("photos"))
        .correlate(Prop)
        .subquery("prop")
    )
    return select(cast(func.row_to_json(prop.table_valued()), Text)).scalar_subquery()


PROP_JSON = build_prop_json()
SELECT_PROP_JSON = select(PROP_JSON).select_from(Prop).where(Prop.id == bindparam("prop_id"))


async def load_prop(session: AsyncSession, prop_id: UUID) -> schemas.Prop:
    connection = await session.connection()
    prop_json = await connection.scalar(SELECT_PROP_JSON, {"prop_id": prop_id})
    if prop_json is None:
        raise await build_missing_error(session, Prop, prop_id)
    return schemas.Prop.model_validate_json(prop_json)


def build_page_response(fields: dict[str, Any], key: str, prop_jsons: Iterable[str]) -> Response:
    """Respond with `fields` plus the array `key`, whose items are already serialized."""
    members = [f'"{name}":{json.dumps(value)}' for name, value in fields.items()]
    members.append(f'"{key}":[{",".join(prop_jsons)}]')
    return Response("{" + ",".join(members) + "}", media_type="application/json")
