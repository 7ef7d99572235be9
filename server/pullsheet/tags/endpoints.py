from uuid import UUID

from fastapi import APIRouter

from pullsheet.accounts.dependencies import CurrentUser
from pullsheet.database import DatabaseSession
from pullsheet.errors import describe_errors
from pullsheet.productions.dependencies import ReadableProductionId
from pullsheet.tags import models, service
from pullsheet.tags.schemas import Actor, Decor, TagCreate, TagUpdate

router = APIRouter(tags=["actors and decors"], responses=describe_errors(401, 403, 404))


@router.get("/actors")
async def list_actors(production_id: ReadableProductionId, session: DatabaseSession) -> list[Actor]:
    actors = await service.list_tags(session, models.Actor, production_id)
    return [Actor.model_validate(actor) for actor in actors]


@router.post("/actors")
async def create_actor(body: TagCreate, session: DatabaseSession, user: CurrentUser) -> Actor:
    return Actor.model_validate(await service.create_tag(session, models.Actor, user.id, body))


@router.patch("/actors/{id}")
async def rename_actor(
    id: UUID, body: TagUpdate, session: DatabaseSession, user: CurrentUser
) -> Actor:
    actor = await service.rename_tag(session, models.Actor, id, user.id, body.name)
    return Actor.model_validate(actor)


@router.delete("/actors/{id}", status_code=204)
async def delete_actor(id: UUID, session: DatabaseSession, user: CurrentUser) -> None:
    await service.delete_tag(session, models.Actor, id, user.id)


@router.get("/decors")
async def list_decors(production_id: ReadableProductionId, session: DatabaseSession) -> list[Decor]:
    decors = await service.list_tags(session, models.Decor, production_id)
    return [Decor.model_validate(decor) for decor in decors]


@router.post("/decors")
async def create_decor(body: TagCreate, session: DatabaseSession, user: CurrentUser) -> Decor:
    return Decor.model_validate(await service.create_tag(session, models.Decor, user.id, body))


@router.patch("/decors/{id}")
async def rename_decor(
    id: UUID, body: TagUpdate, session: DatabaseSession, user: CurrentUser
) -> Decor:
    decor = await service.rename_tag(session, models.Decor, id, user.id, body.name)
    return Decor.model_validate(decor)


@router.delete("/decors/{id}", status_code=204)
async def delete_decor(id: UUID, session: DatabaseSession, user: CurrentUser) -> None:
    await service.delete_tag(session, models.Decor, id, user.id)
