from datetime import date

from sqlalchemy import CheckConstraint, SmallInteger, String
from sqlalchemy.orm import Mapped, mapped_column

from pullsheet.database import Base, CreationTime, PrimaryKey, ProductionKey


class Warehouse(Base):
    __tablename__ = "warehouses"
    __table_args__ = (
        CheckConstraint("name <> ''", name="name"),
        CheckConstraint("color_index BETWEEN 0 AND 11", name="color_index"),
        CheckConstraint("icon_index BETWEEN 0 AND 15", name="icon_index"),
    )

    id: Mapped[PrimaryKey]
    production_id: Mapped[ProductionKey] = mapped_column(index=True)
    name: Mapped[str] = mapped_column(String(40))
    color_index: Mapped[int] = mapped_column(SmallInteger)
    icon_index: Mapped[int] = mapped_column(SmallInteger)
    due_date: Mapped[date | None]
    contact_phone: Mapped[str] = mapped_column(String(40), default="")
    address: Mapped[str] = mapped_column(String(200), default="")
    created_at: Mapped[CreationTime]
