from uuid import UUID

import aiofiles.os
from fastapi import APIRouter
from fastapi.responses import FileResponse

from pullsheet.accounts.dependencies import CurrentUser
from pullsheet.database import AppDatabase, DatabaseSession
from pullsheet.errors import describe_errors
from pullsheet.photos import creation, schemas, service
from pullsheet.photos.deletion import FileDeleter
from pullsheet.photos.storage import get_file_path
from pullsheet.photos.uploads import UPLOAD_REQUEST_BODY, AuthorizedPhotoUpload, UploadRoute

CACHE_HEADERS = {"Cache-Control": "private, max-age=31536000, immutable", "Vary": "Authorization"}

router = APIRouter(tags=["photos"], responses=describe_errors(401, 403, 404))
upload_router = APIRouter(route_class=UploadRoute)


@upload_router.post("/props/{id}/photos", openapi_extra={"requestBody": UPLOAD_REQUEST_BODY})
async def upload_photo(
    id: UUID, upload: AuthorizedPhotoUpload, session: DatabaseSession, user: CurrentUser
) -> schemas.Photo:
    return await creation.add_photo(session, id, user.id, upload)


@router.get(
    "/photos/{id}", response_class=FileResponse, responses={200: {"content": {"image/jpeg": {}}}}
)
async def get_photo(
    id: UUID,
    database: AppDatabase,
    user: CurrentUser,
    size: schemas.PhotoSize = schemas.PhotoSize.FULL,
) -> FileResponse:
    async with database.open_read_session() as session:
        path = get_file_path(await service.get_readable_key(session, id, size, user.id))
    # An unreadable media volume raises OSError here, which becomes a 503 response.
    stat_result = await aiofiles.os.stat(path)
    return FileResponse(
        path, media_type="image/jpeg", headers=CACHE_HEADERS, stat_result=stat_result
    )


@router.delete("/photos/{id}", status_code=204, responses=describe_errors(409))
async def delete_photo(
    id: UUID, session: DatabaseSession, user: CurrentUser, delete_files_later: FileDeleter
) -> None:
    delete_files_later(await service.delete_photo(session, id, user.id))


router.include_router(upload_router)
