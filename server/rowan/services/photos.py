"""Uploads photos, attaches them to stories and people, and reads them."""

import logging
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from rowan.authorization import Viewer, require_edit_permission, require_membership
from rowan.context import AppContext
from rowan.domain.images import (
    EncodedImage,
    PhotoSize,
    TooManyPixelsError,
    UnreadableImageError,
    encode_image,
)
from rowan.errors import InvalidFieldError, NotFoundError, UnavailableError, UnprocessableError
from rowan.gateways.photo_storage import PhotoStorage, PhotoStorageError
from rowan.models.person import Person
from rowan.models.photo import Photo
from rowan.models.story import Story
from rowan.services.photo_deletion import delete_photos
from rowan.services.records import get_record

logger = logging.getLogger(__name__)


def upload_photo(context: AppContext, viewer: Viewer, file: BinaryIO) -> Photo:
    """Store an unattached photo, which only `viewer` can read or attach."""
    image = _encode_upload(file)
    # The row commits before the files exist, so a file without a row is always safe to delete.
    with context.database.begin_write(viewer.user.id) as session:
        require_membership(session, viewer.user, viewer.circle.id, viewer.now)
        photo = Photo(
            circle_id=viewer.circle.id,
            created_by=viewer.user.id,
            created_at=viewer.now,
            width=image.width,
            height=image.height,
        )
        session.add(photo)
    try:
        context.photo_storage.save_photo(photo.id, image.variants)
    except PhotoStorageError as error:
        logger.exception("Photo upload failed")
        raise UnavailableError("photo_not_stored", "The photo could not be written.") from error
    return photo


def read_photo_content(
    session: Session, viewer: Viewer, storage: PhotoStorage, photo_id: UUID, size: PhotoSize
) -> bytes:
    has_undeleted_story = select(Story.id).where(Story.id == Photo.story_id).exists()
    readable_photo_id = session.scalar(
        select(Photo.id).where(
            Photo.id == photo_id,
            Photo.circle_id == viewer.circle.id,
            or_(Photo.story_id.is_(None), has_undeleted_story),
        )
    )
    if readable_photo_id is None:
        raise NotFoundError("Photo")
    try:
        return storage.get_path(readable_photo_id, size).read_bytes()
    except FileNotFoundError as error:
        raise NotFoundError("Photo") from error


def set_story_photos(
    session: Session, viewer: Viewer, storage: PhotoStorage, story: Story, photo_ids: list[UUID]
) -> None:
    """Attach `photo_ids` in order, and delete the story's other photos."""
    photos = _load_attachable_photos(session, viewer, photo_ids, story.id, field="photo_ids")
    delete_photos(session, storage, Photo.story_id == story.id, Photo.id.not_in(photo_ids))
    for photo in photos:
        photo.story_id = story.id
        photo.position = photo_ids.index(photo.id)


def set_portrait(
    session: Session, viewer: Viewer, storage: PhotoStorage, person_id: UUID, photo_id: UUID | None
) -> None:
    """Replace the portrait, or remove it with None. Keeps the version, so open forms stay valid."""
    person = get_record(session, viewer, Person, person_id)
    require_edit_permission(viewer, person)
    if person.photo_id == photo_id:
        return
    if photo_id is not None:
        [photo] = _load_attachable_photos(session, viewer, [photo_id], None, field="photo_id")
        photo.is_portrait = True
    delete_photos(session, storage, Photo.id == person.photo_id)
    person.photo_id = photo_id
    person.updated_at = viewer.now


def _encode_upload(file: BinaryIO) -> EncodedImage:
    try:
        return encode_image(file)
    except TooManyPixelsError as error:
        raise UnprocessableError("photo_too_many_pixels", f"{error}.") from error
    except UnreadableImageError as error:
        raise UnprocessableError("not_an_image", f"{error}.") from error


def _load_attachable_photos(
    session: Session, viewer: Viewer, photo_ids: list[UUID], story_id: UUID | None, *, field: str
) -> list[Photo]:
    """Accept the photos of `story_id` and unattached uploads, which the row rules limit to own."""
    photos = session.scalars(
        select(Photo).where(
            Photo.id.in_(photo_ids),
            Photo.circle_id == viewer.circle.id,
            Photo.is_portrait.is_(False),
            or_(Photo.story_id.is_(None), Photo.story_id == story_id),
        )
    ).all()
    if len(photos) != len(photo_ids):
        raise InvalidFieldError(
            field, "not_found", f"{field} names a Photo that is not the caller's unattached upload."
        )
    return list(photos)
