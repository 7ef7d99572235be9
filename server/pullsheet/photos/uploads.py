"""Reads the multipart body of an upload.

FastAPI reads declared form parameters before it runs any dependency. Reading the form as a
dependency instead lets authentication refuse a request before its body is received.
"""

from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import Depends, Request, UploadFile
from fastapi.routing import APIRoute
from pydantic import Field
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.requests import ClientDisconnect
from starlette.types import Receive, Scope, Send

from pullsheet.accounts.dependencies import CurrentUser
from pullsheet.database import AppDatabase, get_current_time
from pullsheet.errors import ApiError, validate_request
from pullsheet.props.access import require_prop_access
from pullsheet.schemas import RequestSchema, Timestamp
from pullsheet.settings import get_settings

MULTIPART_OVERHEAD_BYTES = 4096


class PhotoUpload(RequestSchema):
    id: UUID = Field(default_factory=uuid4)
    created_at: Timestamp = Field(default_factory=get_current_time)
    file: UploadFile


UPLOAD_REQUEST_BODY = {
    "required": True,
    "content": {"multipart/form-data": {"schema": PhotoUpload.model_json_schema()}},
}


class UploadRoute(APIRoute):
    """Replaces the application's body limit by MAX_PHOTO_BYTES, which is unknown at import."""

    async def handle(self, scope: Scope, receive: Receive, send: Send) -> None:
        max_body_size = get_settings().max_photo_bytes + MULTIPART_OVERHEAD_BYTES
        await RequestBodyLimitMiddleware(super().handle, max_body_size)(scope, receive, send)


async def read_photo_upload(
    id: UUID, request: Request, database: AppDatabase, user: CurrentUser
) -> AsyncIterator[PhotoUpload]:
    # This session ends first, so that a slow upload holds no connection.
    async with database.open_read_session() as session:
        await require_prop_access(session, id, user.id)
    try:
        async with request.form(max_files=1, max_fields=len(PhotoUpload.model_fields)) as form:
            yield validate_request(PhotoUpload, dict(form))
    except ClientDisconnect as error:
        raise ApiError(400, "malformed_request", "The upload was interrupted.") from error


AuthorizedPhotoUpload = Annotated[PhotoUpload, Depends(read_photo_upload, scope="function")]
