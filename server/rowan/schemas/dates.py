import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from rowan.domain.date_value import DateValue
from rowan.domain.enums import DateKind, DatePrecision, RuleType
from rowan.domain.occurrences import (
    DEFAULT_OFFSETS_DAYS,
    MAX_DURATION_MINUTES,
    MAX_OFFSET_COUNT,
    MAX_OFFSET_DAYS,
)
from rowan.domain.rules import MAX_YEAR, MIN_YEAR
from rowan.schemas.base import Name, RecordCreate, RecordUpdate, RequestSchema, ResponseSchema
from rowan.schemas.rules import RuleFields


def _normalize_offsets(offsets_days: list[int]) -> list[int]:
    return sorted(set(offsets_days), reverse=True)


def _validate_local_time(value: datetime.time) -> datetime.time:
    if value.tzinfo is not None:
        raise ValueError("start_time is a local time and takes no UTC offset")
    return value.replace(second=0, microsecond=0)


OffsetsDays = Annotated[
    list[Annotated[int, Field(ge=0, le=MAX_OFFSET_DAYS)]],
    Field(max_length=MAX_OFFSET_COUNT),
    AfterValidator(_normalize_offsets),
]
LocalTime = Annotated[datetime.time, AfterValidator(_validate_local_time)]
# Birthdays and remembrance days come from a Person; see PersonDateUpdate.
EditableKind = Literal[DateKind.ANNIVERSARY, DateKind.HOLIDAY, DateKind.EVENT]
YearPrecision = Literal[DatePrecision.YEAR, DatePrecision.APPROX_YEAR]


class _DateEventDetails(RequestSchema):
    person_id: UUID | None = None
    relation_id: UUID | None = Field(default=None, description="The couple of an anniversary.")
    start_time: LocalTime | None = None
    duration_min: int | None = Field(default=None, ge=1, le=MAX_DURATION_MINUTES)
    base_year: int | None = Field(default=None, ge=MIN_YEAR, le=MAX_YEAR)
    year_precision: YearPrecision = DatePrecision.YEAR
    offsets_days: OffsetsDays = Field(default=list(DEFAULT_OFFSETS_DAYS))


class DateEventCreate(_DateEventDetails, RecordCreate):
    kind: EditableKind
    title: Name
    rule_type: RuleType
    rule: RuleFields


class DateEventUpdate(_DateEventDetails, RecordUpdate):
    """Omitted fields keep their value; null clears an optional one."""

    kind: EditableKind | None = None
    title: Name | None = None
    rule_type: RuleType | None = None
    rule: RuleFields | None = None


class PersonDateUpdate(RecordUpdate):
    """Sets Person.birth or Person.death together with its event. `version` is the person's."""

    date: DateValue | None
    rule_type: Literal[RuleType.FIXED, RuleType.HEBREW, RuleType.ISLAMIC, RuleType.CHINESE] = (
        RuleType.FIXED
    )
    rule: RuleFields | None = Field(default=None, description="Only for a lunar rule_type.")
    offsets_days: OffsetsDays | None = None


class OccurrenceRead(ResponseSchema):
    event_id: UUID | None = Field(description="Null for a public holiday.")
    date: datetime.date
    label: str = Field(description='"Rose turns 90", or the title.')
    detail: str = Field(description='"Birthday", "40th anniversary" or "13:00–16:00".')
    kind: DateKind
    is_remembrance: bool = Field(
        default=False, description="The birthday or day of death of someone who has died."
    )
    person_id: UUID | None = None
    kinship_label: str | None = None
    years: int | None = Field(default=None, description="The age, or years since the start.")
    start_time: datetime.time | None = Field(default=None, description="In the viewer's zone.")
    ends_at: datetime.datetime | None = None
    is_muted: bool = False


class DateEventRead(ResponseSchema):
    id: UUID
    version: int
    kind: DateKind
    title: str
    rule_type: RuleType
    rule: RuleFields
    person_id: UUID | None
    relation_id: UUID | None
    start_time: datetime.time | None = Field(description="In time_zone.")
    duration_min: int | None
    time_zone: str | None
    base_year: int | None
    year_precision: DatePrecision
    offsets_days: list[int]
    can_edit: bool = False
    is_muted: bool = False
    next_occurrences: list[OccurrenceRead] = Field(
        default=[], description="Up to three for one event, up to one in a list."
    )
