"""Handles polls, and lets concurrent ones share their queries.

Every phone polls every 3 seconds, and a whole crew polls at once after a write. The session, the
membership and the revision are never cached: they are read after the poll has arrived.
"""

from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from aiodataloader import DataLoader
from async_lru import alru_cache
from fastapi import Response
from sqlalchemy import ARRAY, Uuid, bindparam, func, select

from pullsheet.accounts.models import UserSession
from pullsheet.accounts.sessions import keep_session_alive
from pullsheet.database import Database
from pullsheet.productions.models import Membership, Production
from pullsheet.sync.batch_window import BatchWindow
from pullsheet.sync.cursor import Cursor, parse_cursor
from pullsheet.sync.feed import Change, build_empty_page, read_changes, read_page, render_page

CACHED_PAGE_COUNT = 16
CACHED_PAGE_LIFETIME_SECONDS = 1

POLLS = (
    func.unnest(
        bindparam("session_ids", type_=ARRAY(Uuid)), bindparam("production_ids", type_=ARRAY(Uuid))
    )
    .table_valued("session_id", "production_id", with_ordinality="position")
    .render_derived()
)
SELECT_POLL_STATES = (
    select(
        UserSession.user_id,
        UserSession.expires_at,
        Production.epoch,
        Production.revision,
        Production.collections_revision,
    )
    .outerjoin_from(POLLS, UserSession, UserSession.id == POLLS.c.session_id)
    .outerjoin(
        Membership,
        (Membership.user_id == UserSession.user_id)
        & (Membership.production_id == POLLS.c.production_id),
    )
    .outerjoin(Production, Production.id == Membership.production_id)
    .order_by(POLLS.c.position)
)


class Poll(NamedTuple):
    session_id: UUID
    production_id: UUID


class PollState(NamedTuple):
    user_id: UUID
    # None if the session does not exist.
    expires_at: datetime | None
    # None unless the user is a member of the production.
    epoch: UUID | None
    revision: int
    collections_revision: int


class FeedReader:
    """Create it on the running event loop. It is stored as `app.state.feed_reader`."""

    def __init__(self, database: Database) -> None:
        self._database = database
        self._batch_window = BatchWindow()
        self._state_loader = DataLoader(self._read_states, cache=False)
        cache = alru_cache(CACHED_PAGE_COUNT, ttl=CACHED_PAGE_LIFETIME_SECONDS)
        self._share_changes = cache(self._read_changes)

    async def handle_poll(self, poll: Poll, cursor_text: str, limit: int) -> Response:
        await self._batch_window.wait_for_end(poll.session_id)
        state = await self._state_loader.load(poll)
        await keep_session_alive(self._database, poll.session_id, state.expires_at)

        if state.epoch is not None:
            head = Cursor(state.epoch, state.revision)
            if cursor_text == head.encode():
                body = build_empty_page(head).model_dump_json()
                return Response(body, media_type="application/json")
            cursor = parse_cursor(cursor_text, head)
            if state.collections_revision <= cursor.revision:
                changes = await self._share_changes(poll.production_id, head, cursor, limit)
                # Unless a prop has changed after `head`, these are the rows of a snapshot at it.
                if not changes or changes[-1].revision <= head.revision:
                    return render_page(build_empty_page(head), head, changes, limit)

        async with self._database.begin() as session:
            return await read_page(session, poll.production_id, state.user_id, cursor_text, limit)

    async def _read_states(self, polls: list[Poll]) -> list[PollState]:
        parameters = {
            "session_ids": [poll.session_id for poll in polls],
            "production_ids": [poll.production_id for poll in polls],
        }
        async with self._database.autocommit_engine.connect() as connection:
            rows = await connection.execute(SELECT_POLL_STATES, parameters)
        return [PollState(*row) for row in rows]

    async def _read_changes(
        self, production_id: UUID, _head: Cursor, cursor: Cursor, limit: int
    ) -> Sequence[Change]:
        """`_head` is only part of the cache key: a read at an older head can lack its changes."""
        async with self._database.autocommit_engine.connect() as connection:
            return await read_changes(connection, production_id, cursor, limit)
