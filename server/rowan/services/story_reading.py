"""Story queries. The session's row rules exclude what the viewer cannot read."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import UTC, datetime
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, tuple_
from sqlalchemy.orm import Session

from rowan.authorization import Viewer, can_edit_record
from rowan.domain.enums import StoryVisibility
from rowan.domain.search_text import normalize_search_text
from rowan.errors import InvalidFieldError
from rowan.models.person import Person
from rowan.models.photo import Photo
from rowan.models.story import Story, StoryPerson, StoryViewer
from rowan.models.user import User
from rowan.schemas.photos import PhotoRead
from rowan.schemas.stories import StoryPage, StoryQuery, StoryRead

_CURSOR_TIME_FORMAT = "%Y%m%d%H%M%S%f"

ValueT = TypeVar("ValueT")


def can_edit_story(viewer: Viewer, story: Story) -> bool:
    """Privacy overrides role: only the author changes a private story."""
    if story.visibility == StoryVisibility.PRIVATE:
        return story.created_by == viewer.user.id
    return can_edit_record(viewer, story.created_by)


def list_stories(session: Session, viewer: Viewer, query: StoryQuery) -> StoryPage:
    """Return one page, most recently written first."""
    filters = _build_filters(viewer, query)
    statement = select(Story).where(*filters).order_by(Story.created_at.desc(), Story.id.desc())
    if query.cursor is not None:
        statement = statement.where(
            tuple_(Story.created_at, Story.id) < _parse_cursor(query.cursor)
        )

    # One extra row shows whether another page follows.
    stories = session.scalars(statement.limit(query.limit + 1)).all()
    page = stories[: query.limit]
    has_next_page = len(stories) > query.limit
    if query.cursor is None and not has_next_page:
        # Saves a second scan of every story's text for the usual search, which has few results.
        total_count = len(page)
    else:
        total_count = session.execute(select(func.count(Story.id)).where(*filters)).scalar_one()
    return StoryPage(
        items=read_stories(session, viewer, page),
        next_cursor=_format_cursor(page[-1]) if has_next_page else None,
        total_count=total_count,
    )


def read_story(session: Session, viewer: Viewer, story: Story) -> StoryRead:
    return read_stories(session, viewer, [story])[0]


def read_stories(session: Session, viewer: Viewer, stories: Sequence[Story]) -> list[StoryRead]:
    """Add the author, tags, viewers and photos, with four statements for any number of stories."""
    if not stories:
        return []
    story_ids = [story.id for story in stories]
    author_ids = {story.created_by for story in stories}
    authors = session.execute(select(User.id, User.display_name).where(User.id.in_(author_ids)))
    author_names: dict[UUID | None, str | None] = {row.id: row.display_name for row in authors}
    person_ids = _group_by_story(
        session.execute(
            select(StoryPerson.story_id, Person.id)
            .join(Person, Person.id == StoryPerson.person_id)
            .where(StoryPerson.story_id.in_(story_ids))
            .order_by(Person.first_name, Person.id)
        )
    )
    viewer_ids = _group_by_story(
        session.execute(
            select(StoryViewer.story_id, StoryViewer.user_id).where(
                StoryViewer.story_id.in_(story_ids)
            )
        )
    )
    photos = _group_by_story(
        (photo.story_id, PhotoRead.model_validate(photo))
        for photo in session.scalars(
            select(Photo).where(Photo.story_id.in_(story_ids)).order_by(Photo.position)
        )
    )
    return [
        StoryRead(
            id=story.id,
            version=story.version,
            title=story.title,
            body=story.body,
            kind=story.kind,
            happened=story.happened,
            visibility=story.visibility,
            author_id=story.created_by,
            author_name=author_names.get(story.created_by),
            created_at=story.created_at,
            updated_at=story.updated_at,
            person_ids=person_ids[story.id],
            viewer_ids=viewer_ids[story.id],
            photos=photos[story.id],
            is_mine=story.created_by == viewer.user.id,
            can_edit=can_edit_story(viewer, story),
        )
        for story in stories
    ]


def _build_filters(viewer: Viewer, query: StoryQuery) -> list[ColumnElement[bool]]:
    filters = [Story.circle_id == viewer.circle.id]
    if query.kind is not None:
        filters.append(Story.kind == query.kind)
    if query.person_id is not None:
        tagged_ids = select(StoryPerson.story_id).where(StoryPerson.person_id == query.person_id)
        filters.append(Story.id.in_(tagged_ids))
    for word in set(normalize_search_text(query.search).split()):
        # Unlike LIKE, instr() gives "%" and "_" no special meaning.
        filters.append(func.instr(Story.search_text, word) > 0)
    return filters


def _group_by_story(
    rows: Iterable[tuple[UUID | None, ValueT]],
) -> defaultdict[UUID | None, list[ValueT]]:
    groups = defaultdict(list)
    for story_id, value in rows:
        groups[story_id].append(value)
    return groups


def _format_cursor(story: Story) -> str:
    return f"{story.created_at.astimezone(UTC):{_CURSOR_TIME_FORMAT}}.{story.id.hex}"


def _parse_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        created_at, story_id = cursor.split(".")
        return datetime.strptime(created_at, _CURSOR_TIME_FORMAT).replace(tzinfo=UTC), UUID(
            story_id
        )
    except ValueError as error:
        message = "cursor is not the next_cursor of a page."
        raise InvalidFieldError("cursor", "invalid", message) from error
