from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import Response, StreamingResponse

from pullsheet.accounts.dependencies import CurrentUser
from pullsheet.database import AppDatabase, DatabaseSession
from pullsheet.errors import ApiError, describe_errors
from pullsheet.productions.access import require_role
from pullsheet.productions.models import Role
from pullsheet.reports import schemas, service
from pullsheet.reports.csv_export import stream_csv
from pullsheet.reports.localization import Localizer
from pullsheet.reports.zip_export import stream_archive
from pullsheet.settings import get_settings

router = APIRouter(tags=["reports"], responses=describe_errors(401, 403, 404))

LocaleQuery = Annotated[schemas.LocaleOptions, Query()]


def _describe_file(media_type: str) -> dict[int | str, dict[str, Any]]:
    return {200: {"content": {media_type: {"schema": {"type": "string", "format": "binary"}}}}}


def _build_download_headers(file_name: str) -> dict[str, str]:
    return {
        "Content-Disposition": f'attachment; filename="{file_name}"',
        "Cache-Control": "no-store",
    }


@router.post(
    "/productions/{production_id}/documents", status_code=202, responses=describe_errors(429)
)
async def create_document(
    production_id: UUID, body: schemas.DocumentRequest, user: CurrentUser, session: DatabaseSession
) -> schemas.DocumentJob:
    job = await service.start_document_job(session, production_id, user.id, body)
    return schemas.DocumentJob.model_validate(job)


@router.get("/documents/{document_id}")
async def get_document(
    document_id: UUID, user: CurrentUser, session: DatabaseSession
) -> schemas.DocumentJob:
    job = await service.get_visible_job(session, document_id, user.id)
    return schemas.DocumentJob.model_validate(job)


@router.get(
    "/documents/{document_id}/file",
    response_class=Response,
    responses=_describe_file("application/pdf") | describe_errors(409),
)
async def download_document(
    document_id: UUID, user: CurrentUser, session: DatabaseSession
) -> Response:
    job = await service.get_visible_job(session, document_id, user.id)
    await session.refresh(job, ["content"])
    if job.content is None:
        raise ApiError(409, "document_not_ready", f"The document's status is {job.status}.")
    return Response(
        job.content, media_type="application/pdf", headers=_build_download_headers("document.pdf")
    )


@router.get(
    "/productions/{production_id}/export.csv",
    response_class=StreamingResponse,
    responses=_describe_file("text/csv"),
)
async def export_csv(
    production_id: UUID,
    locale: LocaleQuery,
    user: CurrentUser,
    session: DatabaseSession,
    database: AppDatabase,
) -> StreamingResponse:
    await require_role(session, production_id, user.id, Role.MEMBER)
    return StreamingResponse(
        stream_csv(database, production_id, Localizer(locale)),
        media_type="text/csv",
        headers=_build_download_headers("props.csv"),
    )


@router.get(
    "/productions/{production_id}/export.zip",
    response_class=StreamingResponse,
    responses=_describe_file("application/zip"),
)
async def export_zip(
    production_id: UUID,
    locale: LocaleQuery,
    user: CurrentUser,
    session: DatabaseSession,
    database: AppDatabase,
) -> StreamingResponse:
    await require_role(session, production_id, user.id, Role.ADMIN)
    return StreamingResponse(
        stream_archive(database, production_id, Localizer(locale), get_settings().media_directory),
        media_type="application/zip",
        headers=_build_download_headers("production.zip"),
    )
