"""Resolves the warehouse, actor and decor ids that a write sets on props."""

from collections.abc import Iterable, Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import select

from pullsheet.database import match_ids_parameter
from pullsheet.sync.writes import ProductionWrite, build_foreign_id_error
from pullsheet.tags.models import Actor, Decor, Tag
from pullsheet.warehouses.models import Warehouse

REFERENCED_MODELS: dict[str, type[Warehouse] | type[Tag]] = {
    "warehouse_id": Warehouse,
    "actor_id": Actor,
    "decor_id": Decor,
}
SELECT_OWNERS = {
    model: select(model.id, model.production_id).where(match_ids_parameter(model.id))
    for model in REFERENCED_MODELS.values()
}


async def drop_dangling_references(
    write: ProductionWrite, value_sets: Iterable[Mapping[str, Any]]
) -> list[dict[str, Any]]:
    """Copy `value_sets` without references to rows that do not exist.

    A queued write can arrive after its warehouse was deleted, and must not be lost for that.
    A reference to another production's row raises 403.
    """
    copies = [dict(values) for values in value_sets]
    for column_name, model in REFERENCED_MODELS.items():
        referring_copies = [values for values in copies if values.get(column_name)]
        if not referring_copies:
            continue
        ids = {values[column_name] for values in referring_copies}
        existing_ids = await find_existing_ids(write, model, ids)
        for values in referring_copies:
            if values[column_name] not in existing_ids:
                del values[column_name]
    return copies


async def find_existing_ids(
    write: ProductionWrite, model: type[Warehouse] | type[Tag], ids: set[UUID]
) -> set[UUID]:
    rows = (await write.connection.execute(SELECT_OWNERS[model], {"ids": list(ids)})).all()
    for id, production_id in rows:
        if production_id != write.production_id:
            raise build_foreign_id_error(model, id)
    return {id for id, _ in rows}
