from datetime import timedelta
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pullsheet.database import get_current_time
from pullsheet.errors import ApiError
from pullsheet.productions.access import require_role
from pullsheet.productions.models import Role
from pullsheet.reports.models import DocumentJob
from pullsheet.reports.queries import count_document_props
from pullsheet.reports.schemas import DocumentRequest
from pullsheet.reports.tasks import render_document
from pullsheet.worker import enqueue_task

MAX_JOB_COUNT = 100
JOB_COUNT_WINDOW = timedelta(minutes=10)


async def start_document_job(
    session: AsyncSession, production_id: UUID, user_id: UUID, request: DocumentRequest
) -> DocumentJob:
    await require_role(session, production_id, user_id, Role.MEMBER)
    prop_count = await count_document_props(session, production_id, request)
    await _check_job_rate(session, production_id)

    job = DocumentJob(
        production_id=production_id,
        prop_count=prop_count,
        options=request.model_dump(mode="json"),
    )
    session.add(job)
    # The worker can receive the task at once, so the row has to be visible first.
    await session.commit()
    if not await run_in_threadpool(enqueue_task, render_document, str(job.id)):
        await session.delete(job)
        await session.commit()
        raise ApiError(503, "queue_unavailable", "The job queue is unreachable; retry later.")
    return job


async def _check_job_rate(session: AsyncSession, production_id: UUID) -> None:
    result = await session.execute(
        select(func.count()).where(
            DocumentJob.production_id == production_id,
            DocumentJob.created_at > get_current_time() - JOB_COUNT_WINDOW,
        )
    )
    if result.scalar_one() >= MAX_JOB_COUNT:
        detail = f"A production may request {MAX_JOB_COUNT} documents in {JOB_COUNT_WINDOW}."
        raise ApiError(429, "rate_limited", detail)


async def get_visible_job(session: AsyncSession, job_id: UUID, user_id: UUID) -> DocumentJob:
    job = await session.get(DocumentJob, job_id)
    if job is None:
        raise ApiError(404, "not_found", f"Document {job_id} does not exist or has expired.")
    await require_role(session, job.production_id, user_id, Role.MEMBER)
    return job
