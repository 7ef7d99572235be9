from collections.abc import AsyncIterator, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select

from pullsheet.database import Database
from pullsheet.props.models import Prop

PAGE_ROW_COUNT = 500

ExportRow = Row[*tuple[Any, ...]]


async def read_pages(
    database: Database, production_id: UUID, statement: Select[*tuple[Any, ...]]
) -> AsyncIterator[Sequence[ExportRow]]:
    """Yield the rows of `statement`, which selects from props, in order of `serial_number`.

    No connection is held between pages, so a slow download cannot exhaust the pool.
    """
    last_serial_number = 0
    while True:
        async with database.engine.connect() as connection:
            result = await connection.execute(
                statement.where(
                    Prop.production_id == production_id, Prop.serial_number > last_serial_number
                )
                .order_by(Prop.serial_number)
                .limit(PAGE_ROW_COUNT)
            )
        rows = result.all()
        if not rows:
            return
        yield rows
        last_serial_number = rows[-1].serial_number
