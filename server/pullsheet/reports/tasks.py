import asyncio
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import delete, update

from pullsheet.database import get_current_time, open_unpooled_session
from pullsheet.reports.models import DocumentJob, DocumentStatus
from pullsheet.reports.queries import load_document_source
from pullsheet.reports.records import DocumentSource
from pullsheet.reports.rendering import render_pdf
from pullsheet.reports.schemas import DocumentRequest
from pullsheet.settings import get_settings
from pullsheet.worker import celery_app

# The app downloads a document as soon as it is ready and keeps its own copy.
DOCUMENT_LIFETIME = timedelta(hours=1)
RENDER_TIMEOUT_SECONDS = 120

logger = structlog.get_logger()


@celery_app.task(name="reports.render_document", time_limit=RENDER_TIMEOUT_SECONDS)
def render_document(job_id: str) -> None:
    def update_job(**values: object) -> DocumentJob | None:
        return asyncio.run(_update_job(UUID(job_id), values))

    def report_progress(progress: int) -> None:
        update_job(progress=progress)

    job = update_job(status=DocumentStatus.RUNNING)
    if job is None:
        return
    try:
        request = DocumentRequest.model_validate(job.options)
        source = asyncio.run(_load_source(job.production_id, request))
        content = render_pdf(source, request, report_progress)
    except Exception:
        logger.exception("document_render_failed", job_id=job_id)
        update_job(status=DocumentStatus.FAILED)
    else:
        update_job(
            status=DocumentStatus.DONE, progress=100, prop_count=len(source.props), content=content
        )


@celery_app.task(name="reports.delete_expired_documents")
def delete_expired_documents() -> None:
    asyncio.run(_delete_expired_jobs())


async def _load_source(production_id: UUID, request: DocumentRequest) -> DocumentSource:
    settings = get_settings()
    async with open_unpooled_session(settings.database_url) as session:
        return await load_document_source(session, production_id, request, settings.media_directory)


async def _update_job(job_id: UUID, values: dict[str, object]) -> DocumentJob | None:
    """Commit `values` and return the job, or None if it expired or its production was deleted."""
    async with open_unpooled_session(get_settings().database_url) as session:
        statement = update(DocumentJob).where(DocumentJob.id == job_id).values(values)
        return await session.scalar(statement.returning(DocumentJob))


async def _delete_expired_jobs() -> None:
    expiry_time = get_current_time() - DOCUMENT_LIFETIME
    async with open_unpooled_session(get_settings().database_url) as session:
        await session.execute(delete(DocumentJob).where(DocumentJob.created_at < expiry_time))
