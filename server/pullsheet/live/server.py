"""The Socket.IO server. Its one event, `revision_changed`, only makes a phone poll early.

A socket joins a room for its production and session. The rooms that receive an event are selected
from the database each time, so a removed member or a revoked session needs no clean-up.
"""

import asyncio
from uuid import UUID

import socketio
import structlog
from pydantic import ValidationError
from sqlalchemy import Select, bindparam, func, select

from pullsheet.accounts.models import UserSession
from pullsheet.accounts.sessions import InvalidTokenError, decode_session_id
from pullsheet.database import Database, match_ids_parameter
from pullsheet.errors import OUTAGE_ERRORS
from pullsheet.productions.models import Membership
from pullsheet.schemas import RequestSchema
from pullsheet.settings import Settings

MAX_MESSAGE_BYTES = 4096
REDIS_TIMEOUT_SECONDS = 1
COALESCING_INTERVAL_SECONDS = 0.02

SELECT_ROOMS = (
    select(Membership.production_id, UserSession.id)
    .join(UserSession, UserSession.user_id == Membership.user_id)
    .where(UserSession.expires_at > func.now(), match_ids_parameter(Membership.production_id))
)
SELECT_SESSION_ROOMS = SELECT_ROOMS.where(UserSession.id == bindparam("session_id"))

logger = structlog.get_logger()


class Subscription(RequestSchema):
    token: str
    production_id: UUID


class LiveUpdateServer:
    def __init__(self, settings: Settings, database: Database) -> None:
        self._database = database
        self._changed_production_ids: set[UUID] = set()
        self._has_changes = asyncio.Event()
        self._server = socketio.AsyncServer(
            async_mode="asgi",
            transports=["websocket"],
            # The credential is a token in the handshake, not a cookie, so any origin is safe.
            cors_allowed_origins="*",
            max_http_buffer_size=MAX_MESSAGE_BYTES,
            client_manager=socketio.AsyncRedisManager(
                settings.redis_url,
                channel=f"{settings.redis_key_prefix}:live",
                redis_options={"socket_connect_timeout": REDIS_TIMEOUT_SECONDS},
            ),
        )
        self._server.on("connect", self._subscribe)
        self.asgi_app = socketio.ASGIApp(self._server)

    def queue_notification(self, production_id: UUID) -> None:
        self._changed_production_ids.add(production_id)
        self._has_changes.set()

    async def send_notifications(self) -> None:
        """Run until cancelled. Requests never wait for this task, so neither for Redis."""
        while await self._has_changes.wait():
            self._has_changes.clear()
            production_ids, self._changed_production_ids = self._changed_production_ids, set()
            try:
                # An empty list of rooms would address every socket.
                if rooms := await self._list_rooms(SELECT_ROOMS, ids=list(production_ids)):
                    await self._server.emit("revision_changed", to=rooms)
            except OUTAGE_ERRORS as error:
                logger.warning("notification_not_sent", error=str(error))
            await asyncio.sleep(COALESCING_INTERVAL_SECONDS)

    async def _subscribe(self, socket_id: str, _environ: object, auth: object = None) -> bool:
        try:
            subscription = Subscription.model_validate(auth)
            rooms = await self._list_rooms(
                SELECT_SESSION_ROOMS,
                ids=[subscription.production_id],
                session_id=decode_session_id(subscription.token),
            )
        except (ValidationError, InvalidTokenError, *OUTAGE_ERRORS):
            return False
        for room in rooms:
            await self._server.enter_room(socket_id, room)
        return bool(rooms)

    async def _list_rooms(self, query: Select[UUID, UUID], **parameters: object) -> list[str]:
        async with self._database.autocommit_engine.connect() as connection:
            rows = await connection.execute(query, parameters)
        return [f"{production_id}:{session_id}" for production_id, session_id in rows]
