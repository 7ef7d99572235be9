"""The PostgreSQL and Redis servers that the tests use."""

import asyncio
import os
import secrets
from contextlib import contextmanager
from urllib.parse import urlsplit

import asyncpg

POSTGRES_URL = os.environ.get("DATABASE_URL", "postgresql:///postgres")
REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379")


def build_database_url(database_name):
    parts = urlsplit(POSTGRES_URL)
    return f"{parts.scheme}://{parts.netloc}/{database_name}?{parts.query}".rstrip("?")


def execute_statement(database_url, statement, *arguments):
    """Run one statement with `$1`-style arguments, and return its rows."""

    async def fetch_rows():
        connection = await asyncpg.connect(database_url)
        try:
            return await connection.fetch(statement, *arguments)
        finally:
            await connection.close()

    return asyncio.run(fetch_rows())


def execute_maintenance_sql(statement, *arguments):
    return execute_statement(build_database_url("postgres"), statement, *arguments)


@contextmanager
def create_temporary_database():
    """Yield the URL of an empty database, and drop it on exit."""
    database_name = f"pullsheet_test_{secrets.token_hex(6)}"
    execute_maintenance_sql(f"CREATE DATABASE {database_name}")
    try:
        yield build_database_url(database_name)
    finally:
        execute_maintenance_sql(f"DROP DATABASE {database_name} WITH (FORCE)")
