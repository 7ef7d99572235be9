"""Delays polls by a few milliseconds on a busy server, so that more of them share a query."""

import asyncio
from uuid import UUID

from cachetools import TTLCache

POLL_INTERVAL_SECONDS = 3
MAX_WINDOW_MILLISECONDS = 10
# With fewer phones, a window would rarely hold a second poll.
PHONES_PER_MILLISECOND = 100


class BatchWindow:
    def __init__(self) -> None:
        self._polling_session_ids: TTLCache[UUID, None] = TTLCache(
            MAX_WINDOW_MILLISECONDS * PHONES_PER_MILLISECOND, POLL_INTERVAL_SECONDS
        )
        self._window_end: asyncio.Event | None = None

    async def wait_for_end(self, session_id: UUID) -> None:
        """Join the open window, or open one. Its callers resume in one turn of the event loop."""
        self._polling_session_ids[session_id] = None
        if self._window_end is None:
            milliseconds = len(self._polling_session_ids) // PHONES_PER_MILLISECOND
            if milliseconds == 0:
                return
            self._window_end = asyncio.Event()
            asyncio.get_running_loop().call_later(
                milliseconds / 1000, self._close, self._window_end
            )
        await self._window_end.wait()

    def _close(self, window_end: asyncio.Event) -> None:
        self._window_end = None
        window_end.set()
