"""Deletes files: recorded in the deleting transaction, run after its commit, retried by a job."""

from collections.abc import Callable, Sequence
from contextlib import suppress
from typing import Annotated

from fastapi import BackgroundTasks, Depends
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import ARRAY, ColumnElement, Text, any_, delete, func, insert, literal, select
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.ext.asyncio import AsyncSession

from pullsheet.database import AppDatabase, Database
from pullsheet.errors import OUTAGE_ERRORS
from pullsheet.photos.models import PendingFileDeletion, Photo
from pullsheet.photos.storage import delete_files
from pullsheet.props.models import Prop


async def record_photo_file_deletions(
    session: AsyncSession, condition: ColumnElement[bool]
) -> list[str]:
    """Record and return the file keys of the photos that match `condition` on photo or prop."""
    storage_keys = (
        select(func.unnest(array([Photo.storage_key, Photo.thumbnail_key])))
        .join_from(Photo, Prop)
        .where(condition)
    )
    statement = insert(PendingFileDeletion).from_select(["storage_key"], storage_keys)
    return list(await session.scalars(statement.returning(PendingFileDeletion.storage_key)))


async def run_file_deletions(session: AsyncSession, storage_keys: Sequence[str]) -> None:
    """Delete recorded files. A file that cannot be deleted keeps its record."""
    deleted_keys = await run_in_threadpool(delete_files, storage_keys)
    await session.execute(
        delete(PendingFileDeletion)
        .where(PendingFileDeletion.storage_key == any_(literal(deleted_keys, ARRAY(Text))))
        .execution_options(synchronize_session=False)
    )


async def run_committed_file_deletions(database: Database, storage_keys: list[str]) -> None:
    # The response has been sent, and the periodic job retries whatever stays recorded.
    with suppress(*OUTAGE_ERRORS):
        async with database.begin() as session:
            await run_file_deletions(session, storage_keys)


async def get_file_deleter(
    background_tasks: BackgroundTasks, database: AppDatabase
) -> Callable[[list[str]], None]:
    def delete_files_later(storage_keys: list[str]) -> None:
        background_tasks.add_task(run_committed_file_deletions, database, storage_keys)

    return delete_files_later


# Schedules recorded deletions. Background tasks run only after a successful commit.
FileDeleter = Annotated[Callable[[list[str]], None], Depends(get_file_deleter)]
