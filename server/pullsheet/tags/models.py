from sqlalchemy import CheckConstraint, String
from sqlalchemy.orm import Mapped, mapped_column

from pullsheet.database import Base, PrimaryKey, ProductionKey


class Tag(Base):
    __abstract__ = True

    id: Mapped[PrimaryKey]
    production_id: Mapped[ProductionKey] = mapped_column(index=True)
    name: Mapped[str] = mapped_column(String(80))


class Actor(Tag):
    __tablename__ = "actors"
    __table_args__ = (CheckConstraint("name <> ''", name="name"),)


class Decor(Tag):
    __tablename__ = "decors"
    __table_args__ = (CheckConstraint("name <> ''", name="name"),)
