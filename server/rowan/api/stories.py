from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from rowan.api.dependencies import Context, CurrentViewer, DbSession
from rowan.models.story import Story
from rowan.schemas.stories import StoryCreate, StoryPage, StoryQuery, StoryRead, StoryUpdate
from rowan.services import stories, story_reading
from rowan.services.records import get_record
from rowan.services.story_reading import read_story

router = APIRouter(prefix="/circles/{circle_id}/stories", tags=["stories"])


@router.get("")
def list_stories(
    query: Annotated[StoryQuery, Query()], session: DbSession, viewer: CurrentViewer
) -> StoryPage:
    """List the stories that the caller can read, most recently written first."""
    return story_reading.list_stories(session, viewer, query)


@router.post("", status_code=HTTPStatus.CREATED)
def create_story(
    payload: StoryCreate, session: DbSession, viewer: CurrentViewer, context: Context
) -> StoryRead:
    story = stories.create_story(session, viewer, context.photo_storage, payload)
    return read_story(session, viewer, story)


@router.get("/{story_id}")
def get_story(story_id: UUID, session: DbSession, viewer: CurrentViewer) -> StoryRead:
    return read_story(session, viewer, get_record(session, viewer, Story, story_id))


@router.patch("/{story_id}")
def update_story(
    story_id: UUID,
    changes: StoryUpdate,
    session: DbSession,
    viewer: CurrentViewer,
    context: Context,
) -> StoryRead:
    story = stories.update_story(session, viewer, context.photo_storage, story_id, changes)
    return read_story(session, viewer, story)


@router.delete("/{story_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_story(story_id: UUID, session: DbSession, viewer: CurrentViewer) -> None:
    """Move the story, with its tags and photos, to Recently deleted."""
    stories.delete_story(session, viewer, story_id)


@router.post("/{story_id}/restore")
def restore_story(story_id: UUID, session: DbSession, viewer: CurrentViewer) -> StoryRead:
    return read_story(session, viewer, stories.restore_story(session, viewer, story_id))
