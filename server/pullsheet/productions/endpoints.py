from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path

from pullsheet.accounts.dependencies import CurrentUser, limit_invite_lookups
from pullsheet.database import DatabaseSession
from pullsheet.errors import describe_errors
from pullsheet.photos.deletion import FileDeleter
from pullsheet.productions import members, models, schemas, service
from pullsheet.productions.access import find_role
from pullsheet.productions.invites import generate_invite_code, get_inviting_production
from pullsheet.productions.models import Role
from pullsheet.sync.tombstones import find_tombstone
from pullsheet.sync.writes import begin_write

router = APIRouter(tags=["productions"], responses=describe_errors(401, 403, 404))

MemberId = Annotated[UUID, Path(alias="userId")]


@router.get("/productions")
async def list_productions(session: DatabaseSession, user: CurrentUser) -> list[schemas.Production]:
    return await service.list_productions(session, user.id)


@router.post("/productions")
async def create_production(
    body: schemas.ProductionCreate, session: DatabaseSession, user: CurrentUser
) -> schemas.Production:
    return await service.create_production(session, user.id, body)


@router.get(
    "/invites/{code}", dependencies=[Depends(limit_invite_lookups)], responses=describe_errors(429)
)
async def get_invite(code: str, session: DatabaseSession, user: CurrentUser) -> schemas.Invite:
    production = await get_inviting_production(session, code)
    role = await find_role(session, production.id, user.id)
    return schemas.Invite(
        production_id=production.id, name=production.name, is_member=role is not None
    )


@router.post(
    "/productions/join",
    dependencies=[Depends(limit_invite_lookups)],
    responses=describe_errors(429),
)
async def join_production(
    body: schemas.JoinRequest, session: DatabaseSession, user: CurrentUser
) -> schemas.Production:
    return await service.join_production(session, user.id, body.code)


@router.patch("/productions/{id}")
async def update_production(
    id: UUID, body: schemas.ProductionUpdate, session: DatabaseSession, user: CurrentUser
) -> schemas.Production:
    write = await begin_write(session, id, user.id, Role.ADMIN)
    return await service.update_production(write, body.to_values())


@router.delete("/productions/{id}", status_code=204)
async def delete_production(
    id: UUID, session: DatabaseSession, user: CurrentUser, delete_files_later: FileDeleter
) -> None:
    if await find_tombstone(session, models.Production, id) is None:
        write = await begin_write(session, id, user.id, Role.ADMIN)
        delete_files_later(await service.delete_production(write))


@router.post("/productions/{id}/invite/regenerate")
async def regenerate_invite_code(
    id: UUID, session: DatabaseSession, user: CurrentUser
) -> schemas.Production:
    write = await begin_write(session, id, user.id, Role.ADMIN)
    return await service.update_production(write, {"invite_code": generate_invite_code()})


@router.patch("/productions/{id}/members/{userId}", responses=describe_errors(409))
async def update_member(
    id: UUID,
    member_id: MemberId,
    body: schemas.MemberUpdate,
    session: DatabaseSession,
    user: CurrentUser,
) -> schemas.Member:
    write = await begin_write(session, id, user.id, Role.ADMIN)
    return await members.change_role(write, member_id, body.role)


@router.delete(
    "/productions/{id}/members/{userId}", status_code=204, responses=describe_errors(409)
)
async def remove_member(
    id: UUID, member_id: MemberId, session: DatabaseSession, user: CurrentUser
) -> None:
    await members.remove_member(session, id, member_id, user.id)
