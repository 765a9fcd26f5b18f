import asyncio
from concurrent.futures import ThreadPoolExecutor
from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Response, UploadFile
from fastapi.responses import StreamingResponse

from rowan.api.dependencies import (
    Context,
    CurrentUser,
    CurrentViewer,
    DbSession,
    DetachedViewer,
    Now,
)
from rowan.domain.images import PhotoSize
from rowan.domain.limits import MAX_PHOTO_BYTES
from rowan.schemas.photos import PhotoRead, PortraitUpdate
from rowan.services import photos
from rowan.services.export import build_export
from rowan.services.export_archive import stream_export_archive

router = APIRouter(tags=["photos"])

_MULTIPART_OVERHEAD_BYTES = 4096

# A decoded 50-megapixel image takes 200 MB, so uploads queue here instead of in the shared pool.
_upload_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="photo-upload")


@router.post(
    "/circles/{circle_id}/photos",
    status_code=HTTPStatus.CREATED,
    max_body_size=MAX_PHOTO_BYTES + _MULTIPART_OVERHEAD_BYTES,
)
async def upload_photo(file: UploadFile, viewer: DetachedViewer, context: Context) -> PhotoRead:
    """Store a photo for a story's photo_ids or a portrait. Unused, it expires in a day."""
    upload = _upload_executor.submit(photos.upload_photo, context, viewer, file.file)
    return PhotoRead.model_validate(await asyncio.wrap_future(upload))


@router.get(
    "/circles/{circle_id}/photos/{photo_id}",
    responses={HTTPStatus.OK.value: {"content": {"image/jpeg": {}}}},
    response_class=Response,
)
def get_photo(
    photo_id: UUID,
    session: DbSession,
    viewer: CurrentViewer,
    context: Context,
    size: PhotoSize = PhotoSize.FULL,
) -> Response:
    content = photos.read_photo_content(session, viewer, context.photo_storage, photo_id, size)
    return Response(content, media_type="image/jpeg")


@router.put("/circles/{circle_id}/people/{person_id}/portrait", status_code=HTTPStatus.NO_CONTENT)
def set_portrait(
    person_id: UUID,
    payload: PortraitUpdate,
    session: DbSession,
    viewer: CurrentViewer,
    context: Context,
) -> None:
    photos.set_portrait(session, viewer, context.photo_storage, person_id, payload.photo_id)


@router.delete(
    "/circles/{circle_id}/people/{person_id}/portrait", status_code=HTTPStatus.NO_CONTENT
)
def delete_portrait(
    person_id: UUID, session: DbSession, viewer: CurrentViewer, context: Context
) -> None:
    photos.set_portrait(session, viewer, context.photo_storage, person_id, None)


@router.get(
    "/me/export/archive",
    responses={HTTPStatus.OK.value: {"content": {"application/zip": {}}}},
    response_class=Response,
)
def export_my_archive(
    session: DbSession, user: CurrentUser, now: Now, context: Context
) -> Response:
    """Stream a ZIP file with the export document and the photos that it names."""
    return StreamingResponse(
        stream_export_archive(build_export(session, user, now), context.photo_storage),
        media_type="application/zip",
        headers={"Content-Disposition": 'attachment; filename="rowan-export.zip"'},
    )
