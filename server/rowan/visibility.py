"""Row rules. SQLite has no row-level security, so they are criteria on every ORM query.

A statement opts out with `.execution_options(include_deleted=True)` or `include_private=True`.
The criteria do not reach `text()` or Core tables, so services query only mapped classes.
"""

from functools import lru_cache
from uuid import UUID

from sqlalchemy import ColumnElement, Engine, SQLColumnExpression, and_, event, exists, false, or_
from sqlalchemy.orm import ORMExecuteState, Session, with_loader_criteria
from sqlalchemy.orm.interfaces import ORMOption

from rowan.domain.enums import StoryVisibility
from rowan.models.circle_record import CircleRecord
from rowan.models.photo import Photo
from rowan.models.story import Story, StoryPerson, StoryViewer

# Core aliases: the criteria below would apply recursively to mapped classes in their subqueries.
_PARENT_STORY = Story.__table__.alias("parent_story")
_VIEWER_LINK = StoryViewer.__table__.alias("viewer_link")

_NOT_DELETED = with_loader_criteria(
    CircleRecord, lambda record: record.deleted_at.is_(None), include_aliases=True
)


class ViewerSession(Session):
    """A session for one viewer. Identity-map hits skip the criteria, so viewers never share one."""

    def __init__(self, engine: Engine, viewer_id: UUID | None) -> None:
        super().__init__(engine, expire_on_commit=False)
        self.info["viewer_id"] = viewer_id


@lru_cache(maxsize=256)
def build_visibility_criteria(viewer_id: UUID | None) -> tuple[ORMOption, ...]:
    """Hide the stories that `viewer_id` cannot read, with their tags, viewers and photos."""
    is_story_readable = _is_readable(viewer_id, Story.id, Story.visibility, Story.created_by)
    # An unattached upload may be meant for a private story, so only its uploader reads it.
    is_photo_readable = or_(
        Photo.is_portrait,
        and_(Photo.story_id.is_(None), _is_viewer(viewer_id, Photo.created_by)),
        _has_readable_story(viewer_id, Photo.story_id),
    )
    criteria = {
        Story: is_story_readable,
        StoryPerson: _has_readable_story(viewer_id, StoryPerson.story_id),
        StoryViewer: _has_readable_story(viewer_id, StoryViewer.story_id),
        Photo: is_photo_readable,
    }
    return tuple(
        with_loader_criteria(model, condition, include_aliases=True)
        for model, condition in criteria.items()
    )


def _is_viewer(
    viewer_id: UUID | None, user_id: SQLColumnExpression[UUID | None]
) -> ColumnElement[bool]:
    # `== None` would match the records of deleted accounts.
    return false() if viewer_id is None else user_id == viewer_id


def _is_readable(
    viewer_id: UUID | None,
    story_id: SQLColumnExpression[UUID],
    visibility: SQLColumnExpression[StoryVisibility],
    author_id: SQLColumnExpression[UUID | None],
) -> ColumnElement[bool]:
    is_shared_with_viewer = (
        exists()
        .where(_VIEWER_LINK.c.story_id == story_id, _is_viewer(viewer_id, _VIEWER_LINK.c.user_id))
        .correlate_except(_VIEWER_LINK)
    )
    return or_(
        visibility == StoryVisibility.CIRCLE,
        _is_viewer(viewer_id, author_id),
        is_shared_with_viewer,
    )


def _has_readable_story(
    viewer_id: UUID | None, story_id: SQLColumnExpression[UUID | None]
) -> ColumnElement[bool]:
    story = _PARENT_STORY.c
    is_readable = _is_readable(viewer_id, story.id, story.visibility, story.created_by)
    return exists().where(story.id == story_id, is_readable).correlate_except(_PARENT_STORY)


@event.listens_for(ViewerSession, "do_orm_execute")
def _apply_row_rules(state: ORMExecuteState) -> None:
    if state.is_insert or state.is_column_load or state.is_relationship_load:
        return
    if not state.execution_options.get("include_deleted"):
        state.statement = state.statement.options(_NOT_DELETED)
    if not state.execution_options.get("include_private"):
        visibility_criteria = build_visibility_criteria(state.session.info["viewer_id"])
        state.statement = state.statement.options(*visibility_criteria)
