"""Creates, updates, deletes and restores stories."""

from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from rowan.authorization import Viewer, require_edit_permission
from rowan.domain.enums import StoryVisibility
from rowan.errors import ForbiddenError, InvalidFieldError
from rowan.gateways.photo_storage import PhotoStorage
from rowan.models.circle import Membership
from rowan.models.person import Person
from rowan.models.story import Story, StoryPerson, StoryViewer, build_search_text
from rowan.schemas.stories import StoryCreate, StoryDetails, StoryUpdate
from rowan.services.asked_questions import mark_question_answered
from rowan.services.photos import set_story_photos
from rowan.services.records import (
    build_record_values,
    find_replayed_record,
    get_deleted_record,
    get_record,
    require_current_version,
    require_record_ids,
)

_REQUIRED_FIELDS = {"title", "body", "kind", "visibility"}
_COLUMN_FIELDS = _REQUIRED_FIELDS | {"happened"}


def create_story(
    session: Session, viewer: Viewer, storage: PhotoStorage, payload: StoryCreate
) -> Story:
    replayed_story = find_replayed_record(session, viewer, Story, payload.id)
    if replayed_story is not None:
        return replayed_story

    values = {field: getattr(payload, field) for field in _COLUMN_FIELDS}
    story = Story(**build_record_values(viewer, payload.id), **values)
    session.add(story)
    session.flush()
    _apply_links(session, viewer, storage, story, payload)
    if payload.question_id is not None and payload.question_person_id is not None:
        mark_question_answered(
            session, story.circle_id, payload.question_person_id, payload.question_id, story.id
        )
    return story


def update_story(
    session: Session, viewer: Viewer, storage: PhotoStorage, story_id: UUID, changes: StoryUpdate
) -> Story:
    story = get_record(session, viewer, Story, story_id)
    _require_story_edit_permission(viewer, story)
    require_current_version(story, changes.version)
    if changes.visibility not in (None, story.visibility):
        _require_author(viewer, story, "visibility_author_only")

    for field in changes.model_fields_set & _COLUMN_FIELDS:
        value = getattr(changes, field)
        if value is None and field in _REQUIRED_FIELDS:
            raise InvalidFieldError(field, "required", f"{field} cannot be null.")
        setattr(story, field, value)
    story.search_text = build_search_text(story.title, story.body)
    story.mark_updated(viewer.now)
    _apply_links(session, viewer, storage, story, changes)
    return story


def delete_story(session: Session, viewer: Viewer, story_id: UUID) -> None:
    story = get_record(session, viewer, Story, story_id)
    _require_story_edit_permission(viewer, story)
    story.deleted_at = viewer.now


def restore_story(session: Session, viewer: Viewer, story_id: UUID) -> Story:
    story = get_deleted_record(session, viewer, Story, story_id)
    _require_story_edit_permission(viewer, story)
    story.deleted_at = None
    return story


def _require_story_edit_permission(viewer: Viewer, story: Story) -> None:
    if story.visibility == StoryVisibility.PRIVATE:
        _require_author(viewer, story, "private_story_author_only")
    require_edit_permission(viewer, story)


def _require_author(viewer: Viewer, story: Story, error_code: str) -> None:
    if story.created_by != viewer.user.id:
        raise ForbiddenError(error_code, "Only the story's author can make this change.")


def _apply_links(
    session: Session, viewer: Viewer, storage: PhotoStorage, story: Story, details: StoryDetails
) -> None:
    if "person_ids" in details.model_fields_set:
        _set_people(session, viewer, story, details.person_ids)
    if story.visibility == StoryVisibility.CIRCLE:
        # Otherwise former viewers would regain access when the story becomes private again.
        _set_viewers(session, story, [])
    elif "viewer_ids" in details.model_fields_set:
        _require_members(session, viewer, details.viewer_ids)
        _set_viewers(session, story, details.viewer_ids)
    if "photo_ids" in details.model_fields_set:
        set_story_photos(session, viewer, storage, story, details.photo_ids)


def _set_people(session: Session, viewer: Viewer, story: Story, person_ids: list[UUID]) -> None:
    require_record_ids(session, viewer, Person, person_ids, field="person_ids")
    # The tags of soft-deleted people stay, so that restoring a person restores them too.
    is_person_listed = select(Person.id).where(Person.id == StoryPerson.person_id).exists()
    session.execute(delete(StoryPerson).where(StoryPerson.story_id == story.id, is_person_listed))
    session.add_all(StoryPerson(story_id=story.id, person_id=person_id) for person_id in person_ids)


def _set_viewers(session: Session, story: Story, user_ids: list[UUID]) -> None:
    session.execute(delete(StoryViewer).where(StoryViewer.story_id == story.id))
    session.add_all(
        StoryViewer(story_id=story.id, user_id=user_id)
        for user_id in user_ids
        if user_id != story.created_by
    )


def _require_members(session: Session, viewer: Viewer, user_ids: list[UUID]) -> None:
    member_count = session.scalar(
        select(func.count(Membership.user_id)).where(
            Membership.circle_id == viewer.circle.id, Membership.user_id.in_(user_ids)
        )
    )
    if member_count != len(user_ids):
        raise InvalidFieldError(
            "viewer_ids", "not_found", "viewer_ids names a user who is not a member of this circle."
        )
