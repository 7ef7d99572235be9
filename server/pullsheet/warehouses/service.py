from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pullsheet.errors import ApiError
from pullsheet.props.deletion import delete_props
from pullsheet.props.models import Prop
from pullsheet.sync.operations import register_operation
from pullsheet.sync.tombstones import record_tombstones
from pullsheet.sync.writes import ProductionWrite, find_created_entity, stamp_collections
from pullsheet.warehouses import schemas
from pullsheet.warehouses.models import Warehouse


async def list_warehouses(session: AsyncSession, production_id: UUID) -> list[schemas.Warehouse]:
    warehouses = await session.scalars(
        select(Warehouse)
        .where(Warehouse.production_id == production_id)
        .order_by(Warehouse.created_at, Warehouse.id)
    )
    return [schemas.Warehouse.model_validate(warehouse) for warehouse in warehouses]


async def create_warehouse(write: ProductionWrite, body: schemas.WarehouseCreate) -> Warehouse:
    warehouse = await find_created_entity(write, Warehouse, body.id)
    if warehouse is None:
        warehouse = Warehouse(**body.to_values())
        write.session.add(warehouse)
        await write.session.flush()
        await stamp_collections(write.session, write.production_id)
    return warehouse


async def update_warehouse(
    write: ProductionWrite, warehouse: Warehouse, body: schemas.WarehouseUpdate
) -> None:
    if await register_operation(write, warehouse.id, body.operation_id) is None:
        warehouse.assign_values(body.to_values(exclude={"operation_id"}))
        await stamp_collections(write.session, write.production_id)


async def delete_warehouse(
    write: ProductionWrite, warehouse: Warehouse, expected_prop_count: int | None
) -> list[str]:
    """Delete `warehouse` with its props, and return the keys of the files to delete."""
    session = write.session
    prop_ids = list(await session.scalars(select(Prop.id).where(Prop.warehouse_id == warehouse.id)))
    if expected_prop_count not in (None, len(prop_ids)):
        detail = f"expectedPropCount is {expected_prop_count}; the warehouse has {len(prop_ids)}."
        raise ApiError(409, "prop_count_changed", detail)
    storage_keys = await delete_props(write, prop_ids)
    await session.delete(warehouse)
    await record_tombstones(session, Warehouse, [warehouse.id], write.production_id, write.revision)
    await stamp_collections(session, write.production_id)
    return storage_keys
