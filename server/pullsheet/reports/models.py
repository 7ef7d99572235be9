from enum import StrEnum
from typing import Any

from sqlalchemy import CheckConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from pullsheet.database import Base, CreationTime, PrimaryKey, ProductionKey


class DocumentStatus(StrEnum):
    QUEUED = "queued"
    RUNNING = "running"
    DONE = "done"
    FAILED = "failed"


class DocumentJob(Base):
    __tablename__ = "document_jobs"
    __table_args__ = (CheckConstraint("progress BETWEEN 0 AND 100", name="progress"),)

    id: Mapped[PrimaryKey]
    production_id: Mapped[ProductionKey] = mapped_column(index=True)
    options: Mapped[dict[str, Any]] = mapped_column(JSONB)
    status: Mapped[DocumentStatus] = mapped_column(default=DocumentStatus.QUEUED)
    # Percent.
    progress: Mapped[int] = mapped_column(default=0)
    prop_count: Mapped[int]
    # The PDF is stored in the row, so deleting the job or its production deletes it too.
    content: Mapped[bytes | None] = mapped_column(deferred=True)
    created_at: Mapped[CreationTime] = mapped_column(index=True)
