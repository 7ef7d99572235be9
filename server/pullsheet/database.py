"""Engines, the request transaction and the column types that all models share."""

import uuid
from collections.abc import AsyncIterator, Callable, Iterable, Mapping
from contextlib import asynccontextmanager
from datetime import UTC, datetime
from enum import StrEnum
from typing import Annotated, Any

from fastapi import Depends, Request
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    DateTime,
    Enum,
    ForeignKey,
    MetaData,
    NullPool,
    SQLColumnExpression,
    Text,
    Uuid,
    any_,
    bindparam,
    literal,
    make_url,
)
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase, mapped_column

CONNECT_TIMEOUT_SECONDS = 5
CHANGED_PRODUCTION_IDS = "changed_production_ids"


def get_current_time() -> datetime:
    return datetime.now(UTC)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "%(table_name)s_pkey",
            "fk": "%(table_name)s_%(column_0_N_name)s_fkey",
            "uq": "%(table_name)s_%(column_0_N_name)s_key",
            "ix": "%(table_name)s_%(column_0_N_name)s_idx",
            "ck": "%(table_name)s_%(constraint_name)s_check",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(StrEnum, values_callable=lambda members: [item.value for item in members]),
    }

    def assign_values(self, values: Mapping[str, Any]) -> None:
        for column_name, value in values.items():
            setattr(self, column_name, value)


PrimaryKey = Annotated[uuid.UUID, mapped_column(primary_key=True, default=uuid.uuid4)]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]
ProductionKey = Annotated[
    uuid.UUID, mapped_column(ForeignKey("productions.id", ondelete="CASCADE"))
]
AuthorKey = Annotated[
    uuid.UUID | None, mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
]


def match_ids(column: SQLColumnExpression[Any], ids: Iterable[uuid.UUID]) -> ColumnElement[bool]:
    """Build `column = ANY(ids)`, which unlike `IN` binds one parameter for any number of ids."""
    return column == any_(literal(list(ids), ARRAY(Uuid)))


def match_ids_parameter(column: SQLColumnExpression[Any]) -> ColumnElement[bool]:
    """Like `match_ids`, for a statement that is built once and takes the parameter `ids`."""
    return column == any_(bindparam("ids", type_=ARRAY(Uuid)))


def create_engine(database_url: str, **options: Any) -> AsyncEngine:
    """Create an asyncpg engine. asyncpg parses `database_url`, so `sslmode` and the like apply."""
    return create_async_engine(
        make_url("postgresql+asyncpg://"),
        connect_args={"dsn": database_url, "timeout": CONNECT_TIMEOUT_SECONDS},
        hide_parameters=True,
        **options,
    )


class Database:
    """The connection pools of one API process, stored as `app.state.database`."""

    def __init__(self, database_url: str) -> None:
        self.engine = create_engine(database_url, pool_size=10, max_overflow=10)
        # Single-statement reads skip the BEGIN and ROLLBACK round trips on this engine.
        self.autocommit_engine = create_engine(
            database_url,
            pool_size=10,
            max_overflow=0,
            isolation_level="AUTOCOMMIT",
            skip_autocommit_rollback=True,
        )
        # Each listener receives the id of a production whose new revision has been committed.
        # It runs on the event loop before the response is sent, so it must not block or raise.
        self.revision_listeners: list[Callable[[uuid.UUID], None]] = []
        self._session_factory = async_sessionmaker(self.engine, expire_on_commit=False)

    @asynccontextmanager
    async def begin(self) -> AsyncIterator[AsyncSession]:
        """Yield a session, commit it on a normal exit, then announce its new revisions."""
        async with self._session_factory() as session:
            yield session
            await session.commit()
        for production_id in session.info.get(CHANGED_PRODUCTION_IDS, ()):
            for listener in self.revision_listeners:
                listener(production_id)

    def open_read_session(self) -> AsyncSession:
        """Return a session with no transaction, for reads that need no common snapshot."""
        return AsyncSession(self.autocommit_engine)

    async def dispose(self) -> None:
        await self.engine.dispose()
        await self.autocommit_engine.dispose()


@asynccontextmanager
async def open_unpooled_session(database_url: str) -> AsyncIterator[AsyncSession]:
    """Yield a session that commits on exit, for jobs and commands that call `asyncio.run`."""
    engine = create_engine(database_url, poolclass=NullPool)
    async with AsyncSession(engine, expire_on_commit=False) as session:
        yield session
        await session.commit()


async def get_database(request: Request) -> Database:
    """Dependencies of most routes call this directly, which is cheaper than `Depends`."""
    database: Database = request.app.state.database
    return database


AppDatabase = Annotated[Database, Depends(get_database)]


async def open_request_session(request: Request) -> AsyncIterator[AsyncSession]:
    database = await get_database(request)
    async with database.begin() as session:
        yield session


# scope="function" commits before the response starts, so a failed commit is never a 2xx.
DatabaseSession = Annotated[AsyncSession, Depends(open_request_session, scope="function")]
