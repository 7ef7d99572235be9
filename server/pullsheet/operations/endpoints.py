import os
from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from pullsheet.database import AppDatabase
from pullsheet.errors import ApiError
from pullsheet.productions.models import Production
from pullsheet.schemas import Schema
from pullsheet.settings import get_settings

router = APIRouter(tags=["operations"])


class Health(Schema):
    status: Literal["ok"]


@router.head("/health", include_in_schema=False)
@router.get("/health")
async def get_health() -> Health:
    """Report that the process is running. No other service is contacted."""
    return Health(status="ok")


@router.get("/ready")
async def get_readiness(database: AppDatabase) -> Health:
    """Report that the schema is readable and the media directory writable. Redis is optional."""
    async with database.autocommit_engine.connect() as connection:
        await connection.execute(select(Production.id).limit(1))
    if not os.access(get_settings().media_directory, os.W_OK):
        raise ApiError(503, "service_unavailable", "MEDIA_DIRECTORY is not writable.")
    return Health(status="ok")
