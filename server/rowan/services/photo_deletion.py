"""Deletes photo rows and then their files."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, event, or_, select
from sqlalchemy.orm import Session

from rowan.context import AppContext
from rowan.domain.enums import StoryVisibility
from rowan.gateways.photo_storage import PhotoStorage
from rowan.models.person import Person
from rowan.models.photo import Photo
from rowan.models.story import Story

UNATTACHED_PHOTO_RETENTION = timedelta(days=1)

_IS_UNATTACHED = and_(Photo.story_id.is_(None), Photo.is_portrait.is_(False))


def delete_photos(
    session: Session, storage: PhotoStorage, *conditions: ColumnElement[bool]
) -> None:
    """Delete the matching rows regardless of row rules, and their files if `session` commits."""
    photo_ids = session.scalars(
        delete(Photo)
        .where(*conditions)
        .returning(Photo.id)
        .execution_options(include_deleted=True, include_private=True)
    ).all()

    @event.listens_for(session, "after_commit", once=True)
    def delete_files(_session: Session) -> None:
        for photo_id in photo_ids:
            storage.delete_photo(photo_id)


def delete_circle_photos(session: Session, storage: PhotoStorage, circle_id: UUID) -> None:
    """Call before deleting the circle's row."""
    delete_photos(session, storage, Photo.circle_id == circle_id)


def delete_private_photos(session: Session, storage: PhotoStorage, user_id: UUID) -> None:
    """Delete the user's unattached uploads and private stories' photos. Call before the stories."""
    private_story_ids = select(Story.id).where(
        Story.created_by == user_id, Story.visibility == StoryVisibility.PRIVATE
    )
    is_own_upload = and_(_IS_UNATTACHED, Photo.created_by == user_id)
    delete_photos(session, storage, or_(is_own_upload, Photo.story_id.in_(private_story_ids)))


def delete_orphaned_photos(context: AppContext) -> None:
    """Delete abandoned uploads, portraits of purged people and every file without a row."""
    storage = context.photo_storage
    is_abandoned = and_(
        _IS_UNATTACHED, Photo.created_at < context.clock.now() - UNATTACHED_PHOTO_RETENTION
    )
    portrait_ids = select(Person.photo_id).where(Person.photo_id.is_not(None))
    is_unused_portrait = and_(Photo.is_portrait, Photo.id.not_in(portrait_ids))
    with context.database.begin_write() as session:
        delete_photos(session, storage, or_(is_abandoned, is_unused_portrait))

    # Files are listed first: an upload commits its row before it writes a file.
    orphaned_ids = set(storage.list_photo_ids())
    with context.database.begin_read() as session:
        orphaned_ids.difference_update(
            session.scalars(select(Photo.id).execution_options(include_private=True))
        )
    for photo_id in orphaned_ids:
        storage.delete_photo(photo_id)
