"""Runs migrations on the database that DATABASE_URL names."""

import asyncio
import os

from alembic import context
from sqlalchemy import Connection, NullPool

from pullsheet.database import create_engine
from pullsheet.models import Base


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database(database_url: str) -> None:
    async with create_engine(database_url, poolclass=NullPool).connect() as connection:
        await connection.run_sync(run_migrations)


asyncio.run(migrate_database(os.environ["DATABASE_URL"]))
