"""Selects the props of a document and reads them into records."""

from collections import defaultdict
from pathlib import Path
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from pullsheet.accounts.models import User
from pullsheet.database import get_current_time, match_ids
from pullsheet.errors import ApiError
from pullsheet.photos.models import Photo
from pullsheet.productions.models import Production
from pullsheet.props.models import Prop, PropEvent, PropEventType, PropStatus
from pullsheet.reports.records import DocumentSource, MarkRecord, PropRecord, WarehouseRecord
from pullsheet.reports.schemas import DocumentKind, DocumentRequest
from pullsheet.tags.models import Actor, Decor
from pullsheet.warehouses.models import Warehouse

MAX_DOCUMENT_PROP_COUNT = 1000


def _build_prop_filter(production_id: UUID, request: DocumentRequest) -> ColumnElement[bool]:
    conditions = [Prop.production_id == production_id]
    for column, scope_id in [
        (Prop.warehouse_id, request.warehouse_id),
        (Prop.decor_id, request.decor_id),
        (Prop.actor_id, request.actor_id),
    ]:
        if scope_id is not None:
            conditions.append(column == scope_id)
    if request.prop_ids is not None:
        conditions.append(match_ids(Prop.id, request.prop_ids))

    if request.kind is DocumentKind.LOSS_REPORT:
        conditions.append(or_(Prop.status == PropStatus.MISSING, Prop.is_damaged))
    elif request.kind is not DocumentKind.RETURN_SHEET and request.prop_ids is None:
        conditions.append(Prop.status != PropStatus.RETURNED)
    return and_(*conditions)


async def count_document_props(
    session: AsyncSession, production_id: UUID, request: DocumentRequest
) -> int:
    """Return the prop count, or raise a 422 unless it is from 1 to `MAX_DOCUMENT_PROP_COUNT`."""
    result = await session.execute(
        select(func.count()).where(_build_prop_filter(production_id, request))
    )
    prop_count = result.scalar_one()
    if prop_count == 0:
        raise ApiError(422, "no_props", "No prop in the scope belongs in this kind of document.")
    if prop_count > MAX_DOCUMENT_PROP_COUNT:
        detail = f"A document holds at most {MAX_DOCUMENT_PROP_COUNT} props, got {prop_count}."
        raise ApiError(422, "too_many_props", detail)
    return prop_count


async def load_document_source(
    session: AsyncSession, production_id: UUID, request: DocumentRequest, media_directory: Path
) -> DocumentSource:
    """Read a document's data in one snapshot. `session` must not have begun a transaction."""
    await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    await count_document_props(session, production_id, request)
    production = await session.get_one(Production, production_id)
    result = await session.execute(
        select(Prop, Warehouse, Decor.name, Actor.name)
        .outerjoin(Warehouse, Prop.warehouse_id == Warehouse.id)
        .outerjoin(Decor, Prop.decor_id == Decor.id)
        .outerjoin(Actor, Prop.actor_id == Actor.id)
        .where(_build_prop_filter(production_id, request))
        .order_by(Prop.serial_number)
    )
    rows = result.all()
    prop_ids = [prop.id for prop, *_ in rows]
    thumbnail_keys = await _load_thumbnail_keys(session, prop_ids)
    missing_marks = await _load_marks(session, prop_ids, PropEventType.STATUS, PropStatus.MISSING)
    damage_marks = await _load_marks(session, prop_ids, PropEventType.DAMAGE, "true")
    props = [
        PropRecord(
            id=prop.id,
            serial_number=prop.serial_number,
            name=prop.name,
            status=prop.status,
            warehouse=_build_warehouse_record(warehouse),
            decor_name=decor_name,
            actor_name=actor_name,
            current_location=prop.current_location,
            note=prop.note,
            due_date=prop.due_date,
            is_damaged=prop.is_damaged,
            replacement_value=prop.replacement_value,
            returned_at=prop.returned_at,
            thumbnail_paths=[media_directory / key for key in thumbnail_keys[prop.id]],
            missing_mark=missing_marks.get(prop.id),
            damage_mark=damage_marks.get(prop.id),
        )
        for prop, warehouse, decor_name, actor_name in rows
    ]
    return DocumentSource(
        production_name=production.name,
        currency=production.currency,
        scope_name=_get_scope_name(request, props[0]),
        created_at=get_current_time(),
        props=props,
    )


def _get_scope_name(request: DocumentRequest, prop: PropRecord) -> str | None:
    if request.decor_id:
        return prop.decor_name
    return prop.actor_name if request.actor_id else None


def _build_warehouse_record(warehouse: Warehouse | None) -> WarehouseRecord | None:
    if warehouse is None:
        return None
    return WarehouseRecord(
        warehouse.id, warehouse.name, warehouse.due_date, warehouse.contact_phone, warehouse.address
    )


async def _load_thumbnail_keys(
    session: AsyncSession, prop_ids: list[UUID]
) -> defaultdict[UUID, list[str]]:
    keys: defaultdict[UUID, list[str]] = defaultdict(list)
    for prop_id, thumbnail_key in await session.execute(
        select(Photo.prop_id, Photo.thumbnail_key)
        .where(match_ids(Photo.prop_id, prop_ids))
        .order_by(Photo.created_at, Photo.id)
    ):
        keys[prop_id].append(thumbnail_key)
    return keys


async def _load_marks(
    session: AsyncSession, prop_ids: list[UUID], event_type: PropEventType, to_value: str
) -> dict[UUID, MarkRecord]:
    """Return each prop's latest event that set `to_value` and was not superseded."""
    rows = await session.execute(
        select(PropEvent.prop_id, User.display_name, PropEvent.occurred_at)
        .outerjoin(User, PropEvent.user_id == User.id)
        .where(
            match_ids(PropEvent.prop_id, prop_ids),
            PropEvent.type == event_type,
            PropEvent.to_value == to_value,
            ~PropEvent.is_superseded,
        )
        .order_by(PropEvent.occurred_at, PropEvent.sequence_number)
    )
    return {prop_id: MarkRecord(name, occurred_at) for prop_id, name, occurred_at in rows}
