import asyncio

from sqlalchemy import select

from pullsheet.database import open_unpooled_session
from pullsheet.photos.deletion import run_file_deletions
from pullsheet.photos.models import PendingFileDeletion
from pullsheet.settings import get_settings
from pullsheet.worker import celery_app


async def run_pending_file_deletions() -> None:
    async with open_unpooled_session(get_settings().database_url) as session:
        storage_keys = await session.scalars(select(PendingFileDeletion.storage_key))
        await run_file_deletions(session, storage_keys.all())


@celery_app.task(name="photos.retry_file_deletions")
def retry_file_deletions() -> None:
    asyncio.run(run_pending_file_deletions())
