"""The export file. docs/export.md documents it; a breaking change increments format_version."""

from datetime import datetime, time
from typing import Literal
from uuid import UUID

from pydantic import AliasChoices, Field

from rowan.domain.date_value import DateValue
from rowan.domain.enums import (
    CircleType,
    DateKind,
    DatePrecision,
    Gender,
    Locale,
    RelationQualifier,
    RelationType,
    RuleType,
    StoryKind,
    StoryVisibility,
)
from rowan.domain.questions import QuestionStatus
from rowan.schemas.base import ResponseSchema
from rowan.schemas.members import MemberRead
from rowan.schemas.rules import RuleFields


class ExportedUser(ResponseSchema):
    id: UUID
    email: str
    display_name: str | None
    locale: Locale
    country: str | None
    time_zone: str
    email_on: bool
    newsletter_on: bool
    telegram_chat_id: int | None
    created_at: datetime


class _ExportedRecord(ResponseSchema):
    id: UUID
    created_by: UUID | None
    created_at: datetime
    updated_at: datetime


class ExportedPerson(_ExportedRecord):
    first_name: str
    middle_name: str | None
    last_name: str | None
    birth_last_name: str | None
    gender: Gender | None
    birth: DateValue | None
    death: DateValue | None
    is_deceased: bool
    remembrance_on: bool
    phone: str | None
    photo_id: UUID | None
    is_placeholder: bool


class ExportedRelation(_ExportedRecord):
    from_person: UUID
    to_person: UUID
    type: RelationType
    qualifier: RelationQualifier
    twin_group: UUID | None


class ExportedDateEvent(_ExportedRecord):
    person_id: UUID | None
    relation_id: UUID | None
    kind: DateKind
    title: str
    rule_type: RuleType
    rule: RuleFields
    start_time: time | None
    duration_min: int | None
    time_zone: str | None
    year_precision: DatePrecision
    base_year: int | None
    offsets_days: list[int]
    is_muted: bool = False


class ExportedStory(_ExportedRecord):
    author_id: UUID | None = Field(validation_alias=AliasChoices("author_id", "created_by"))
    title: str
    body: str
    kind: StoryKind
    happened: DateValue | None
    visibility: StoryVisibility
    person_ids: list[UUID] = Field(default_factory=list)
    viewer_ids: list[UUID] = Field(default_factory=list)
    photo_ids: list[UUID] = Field(default_factory=list)


class ExportedQuestion(ResponseSchema):
    person_id: UUID
    question_id: str
    text: str
    status: QuestionStatus
    story_id: UUID | None


class ExportedNewsletter(ResponseSchema):
    id: UUID
    month: str = Field(description="YYYY-MM")
    birthday_event_ids: list[UUID]
    story_ids: list[UUID]


class ExportedCircle(ResponseSchema):
    id: UUID
    name: str
    type: CircleType
    country: str | None
    region: str | None
    holidays_on: bool
    members: list[MemberRead]
    people: list[ExportedPerson]
    relations: list[ExportedRelation]
    dates: list[ExportedDateEvent]
    stories: list[ExportedStory]
    questions: list[ExportedQuestion]
    newsletters: list[ExportedNewsletter]


class UserExport(ResponseSchema):
    format: Literal["rowan-export"] = "rowan-export"
    format_version: Literal[1] = 1
    exported_at: datetime
    user: ExportedUser
    circles: list[ExportedCircle]
