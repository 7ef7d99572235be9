from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from pullsheet.accounts.dependencies import CurrentUser
from pullsheet.database import DatabaseSession
from pullsheet.errors import describe_errors
from pullsheet.photos.deletion import FileDeleter
from pullsheet.productions.dependencies import ReadableProductionId
from pullsheet.productions.models import Role
from pullsheet.sync.writes import begin_deletion, begin_edit, begin_write
from pullsheet.warehouses import schemas, service
from pullsheet.warehouses.models import Warehouse

router = APIRouter(tags=["warehouses"], responses=describe_errors(401, 403, 404))


@router.get("/warehouses")
async def list_warehouses(
    production_id: ReadableProductionId, session: DatabaseSession
) -> list[schemas.Warehouse]:
    return await service.list_warehouses(session, production_id)


@router.post("/warehouses")
async def create_warehouse(
    body: schemas.WarehouseCreate, session: DatabaseSession, user: CurrentUser
) -> schemas.Warehouse:
    write = await begin_write(session, body.production_id, user.id, Role.MANAGER)
    return schemas.Warehouse.model_validate(await service.create_warehouse(write, body))


@router.patch("/warehouses/{id}")
async def update_warehouse(
    id: UUID, body: schemas.WarehouseUpdate, session: DatabaseSession, user: CurrentUser
) -> schemas.Warehouse:
    write, warehouse = await begin_edit(session, Warehouse, id, user.id, Role.MANAGER)
    await service.update_warehouse(write, warehouse, body)
    return schemas.Warehouse.model_validate(warehouse)


@router.delete("/warehouses/{id}", status_code=204, responses=describe_errors(409))
async def delete_warehouse(
    id: UUID,
    session: DatabaseSession,
    user: CurrentUser,
    delete_files_later: FileDeleter,
    expected_prop_count: Annotated[int | None, Query(alias="expectedPropCount", ge=0)] = None,
) -> None:
    write, warehouse = await begin_deletion(session, Warehouse, id, user.id, Role.MANAGER)
    if warehouse:
        delete_files_later(await service.delete_warehouse(write, warehouse, expected_prop_count))
