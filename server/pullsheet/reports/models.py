from datetime import datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import CheckConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from pullsheet.database import (
    AuthorKey,
    Base,
    CreationTime,
    PrimaryKey,
    ProductionKey,
    get_current_time,
)


class DocumentState(StrEnum):
    QUEUED = "queued"
    RUNNING = "running"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class DocumentJob(Base):
    __tablename__ = "document_jobs"
    __table_args__ = (CheckConstraint("progress BETWEEN 0 AND 100", name="progress"),)

    id: Mapped[PrimaryKey]
    production_id: Mapped[ProductionKey] = mapped_column(index=True)
    requested_by: Mapped[AuthorKey]
    parameters: Mapped[dict[str, Any]] = mapped_column(JSONB)
    state: Mapped[DocumentState] = mapped_column(default=DocumentState.QUEUED)
    # Percent.
    progress: Mapped[int] = mapped_column(default=0)
    error_code: Mapped[str | None]
    # Path of the rendered file, relative to MEDIA_DIRECTORY.
    storage_key: Mapped[str | None]
    created_at: Mapped[CreationTime]
    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )
