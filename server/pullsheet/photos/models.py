import uuid

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from pullsheet.database import AuthorKey, Base, CreationTime, PrimaryKey


class Photo(Base):
    __tablename__ = "photos"
    __table_args__ = (CheckConstraint("width > 0 AND height > 0 AND byte_count > 0", name="size"),)

    id: Mapped[PrimaryKey]
    prop_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("props.id", ondelete="CASCADE"), index=True
    )
    # Both keys are paths relative to MEDIA_DIRECTORY.
    storage_key: Mapped[str]
    thumbnail_key: Mapped[str]
    width: Mapped[int]
    height: Mapped[int]
    byte_count: Mapped[int]
    uploaded_by: Mapped[AuthorKey]
    created_at: Mapped[CreationTime]


class PendingFileDeletion(Base):
    """A file whose row has been deleted. Only files listed here are removed by clean-up jobs."""

    __tablename__ = "pending_file_deletions"

    storage_key: Mapped[str] = mapped_column(primary_key=True)
