from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints, model_validator

from rowan.domain.date_value import DateValue
from rowan.domain.enums import StoryKind, StoryVisibility
from rowan.domain.limits import MAX_MEMBERS_PER_CIRCLE, MAX_PHOTOS_PER_STORY, MAX_STORY_LENGTH
from rowan.schemas.base import (
    SINGLE_LINE,
    RecordCreate,
    RecordUpdate,
    RequestSchema,
    ResponseSchema,
)
from rowan.schemas.photos import PhotoRead

MAX_TITLE_LENGTH = 200
MAX_PEOPLE_PER_STORY = 500
MAX_SEARCH_LENGTH = 200
DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100


def _normalize_body(body: str) -> str:
    return body.replace("\r\n", "\n").replace("\0", "").strip()


def _remove_duplicates(ids: list[UUID]) -> list[UUID]:
    return list(dict.fromkeys(ids))


Title = Annotated[str, StringConstraints(min_length=1, max_length=MAX_TITLE_LENGTH), SINGLE_LINE]
Body = Annotated[
    str, StringConstraints(max_length=MAX_STORY_LENGTH), AfterValidator(_normalize_body)
]
_UNIQUE = AfterValidator(_remove_duplicates)


class StoryDetails(RequestSchema):
    happened: DateValue | None = None
    person_ids: Annotated[list[UUID], Field(max_length=MAX_PEOPLE_PER_STORY), _UNIQUE] = Field(
        default=[], description="The people involved."
    )
    viewer_ids: Annotated[list[UUID], Field(max_length=MAX_MEMBERS_PER_CIRCLE), _UNIQUE] = Field(
        default=[], description="The members who can read a private story, besides its author."
    )
    photo_ids: Annotated[list[UUID], Field(max_length=MAX_PHOTOS_PER_STORY), _UNIQUE] = Field(
        default=[], description="In order: the story's own photos and the caller's new uploads."
    )


class StoryCreate(StoryDetails, RecordCreate):
    title: Title
    body: Body
    kind: StoryKind
    visibility: StoryVisibility
    question_id: str | None = Field(
        default=None, max_length=100, description="The Ask-in-time question that the story answers."
    )
    question_person_id: UUID | None = Field(default=None, description="The person who was asked.")

    @model_validator(mode="after")
    def require_complete_question(self) -> Self:
        if (self.question_id is None) != (self.question_person_id is None):
            raise ValueError("question_id and question_person_id must be given together")
        return self


class StoryUpdate(StoryDetails, RecordUpdate):
    """Omitted fields keep their value; null clears `happened`. A list replaces the stored one."""

    title: Title | None = None
    body: Body | None = None
    kind: StoryKind | None = None
    visibility: StoryVisibility | None = None


class StoryQuery(RequestSchema):
    person_id: UUID | None = None
    kind: StoryKind | None = None
    search: str = Field(
        default="",
        max_length=MAX_SEARCH_LENGTH,
        description="Words that must all occur in the title or body.",
    )
    cursor: str | None = Field(default=None, description="The previous page's next_cursor.")
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class StoryRead(ResponseSchema):
    id: UUID
    version: int
    title: str
    body: str
    kind: StoryKind
    happened: DateValue | None
    visibility: StoryVisibility
    author_id: UUID | None = Field(description="Null after the author deletes their account.")
    author_name: str | None
    created_at: datetime
    updated_at: datetime
    person_ids: list[UUID]
    viewer_ids: list[UUID]
    photos: list[PhotoRead]
    is_mine: bool
    can_edit: bool


class StoryPage(ResponseSchema):
    items: list[StoryRead]
    next_cursor: str | None
    total_count: int = Field(description="The readable stories that match, on all pages.")
