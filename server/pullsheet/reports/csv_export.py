import codecs
import csv
import io
from collections.abc import AsyncIterator, Iterable, Sequence
from datetime import datetime
from uuid import UUID

from babel.numbers import get_decimal_symbol
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import func, select

from pullsheet.accounts.models import User
from pullsheet.database import Database
from pullsheet.photos.models import Photo
from pullsheet.productions.models import Production
from pullsheet.props.models import Prop
from pullsheet.reports.localization import Localizer
from pullsheet.reports.paging import ExportRow, read_pages
from pullsheet.tags.models import Actor, Decor
from pullsheet.warehouses.models import Warehouse

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")
COLUMN_KEYS = [
    "number",
    "name",
    "status",
    "warehouse",
    "location",
    "decor",
    "actor",
    "due_date",
    "damaged",
    "replacement_value",
    "currency",
    "note",
    "pulled_by",
    "pulled_at",
    "returned_at",
    "photo_count",
    "prop_id",
]

PROP_ROWS = (
    select(
        Prop.id,
        Prop.serial_number,
        Prop.name,
        Prop.status,
        Prop.current_location,
        Prop.is_damaged,
        Prop.replacement_value,
        Prop.note,
        Prop.created_at,
        Prop.returned_at,
        Production.currency,
        Warehouse.name.label("warehouse_name"),
        Decor.name.label("decor_name"),
        Actor.name.label("actor_name"),
        User.display_name.label("creator_name"),
        func.coalesce(Prop.due_date, Warehouse.due_date).label("due_date"),
        select(func.count()).where(Photo.prop_id == Prop.id).label("photo_count"),
    )
    .join(Production, Prop.production_id == Production.id)
    .outerjoin(Warehouse, Prop.warehouse_id == Warehouse.id)
    .outerjoin(Decor, Prop.decor_id == Decor.id)
    .outerjoin(Actor, Prop.actor_id == Actor.id)
    .outerjoin(User, Prop.created_by == User.id)
)


def escape_formula(text: str | None) -> str | None:
    return f"'{text}" if text and text.startswith(FORMULA_PREFIXES) else text


class CsvEncoder:
    """Writes the dialect that Excel expects in the requester's locale."""

    def __init__(self, localizer: Localizer) -> None:
        self.localizer = localizer
        self.decimal_symbol = get_decimal_symbol(localizer.locale)
        self.delimiter = ";" if self.decimal_symbol == "," else ","

    def encode_header(self) -> bytes:
        return codecs.BOM_UTF8 + self._encode([map(self.localizer.translate, COLUMN_KEYS)])

    def encode_rows(self, rows: Sequence[ExportRow]) -> bytes:
        return self._encode(map(self._build_cells, rows))

    def _encode(self, rows: Iterable[Iterable[object]]) -> bytes:
        buffer = io.StringIO()
        csv.writer(buffer, delimiter=self.delimiter).writerows(rows)
        return buffer.getvalue().encode()

    def _build_cells(self, row: ExportRow) -> list[object]:
        strings = self.localizer.strings
        value = row.replacement_value
        return [
            row.serial_number,
            escape_formula(row.name),
            strings[row.status],
            escape_formula(row.warehouse_name),
            escape_formula(row.current_location),
            escape_formula(row.decor_name),
            escape_formula(row.actor_name),
            row.due_date,
            strings["yes" if row.is_damaged else "no"],
            None if value is None else f"{value:f}".replace(".", self.decimal_symbol),
            row.currency,
            escape_formula(row.note),
            escape_formula(row.creator_name) or strings["former_member"],
            self._format_time(row.created_at),
            row.returned_at and self._format_time(row.returned_at),
            row.photo_count,
            row.id,
        ]

    def _format_time(self, value: datetime) -> str:
        return value.astimezone(self.localizer.time_zone).strftime("%Y-%m-%d %H:%M")


async def stream_csv(
    database: Database, production_id: UUID, localizer: Localizer
) -> AsyncIterator[bytes]:
    encoder = CsvEncoder(localizer)
    yield encoder.encode_header()
    async for rows in read_pages(database, production_id, PROP_ROWS):
        yield await run_in_threadpool(encoder.encode_rows, rows)
