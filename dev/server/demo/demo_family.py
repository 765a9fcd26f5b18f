"""The format of the demo TOML files. People are referenced by their key in `people`."""

import tomllib
from datetime import date, time
from pathlib import Path
from uuid import NAMESPACE_URL, UUID, uuid5

from dateutil.relativedelta import relativedelta
from pydantic import BaseModel, ConfigDict

from rowan.domain.date_value import DateValue
from rowan.domain.enums import (
    DatePrecision,
    Gender,
    Locale,
    RelationQualifier,
    Role,
    StoryKind,
)
from rowan.schemas.dates import DateEventCreate


class _DemoModel(BaseModel):
    model_config = ConfigDict(extra="forbid")


class RelativeDate(_DemoModel):
    """A date whose anniversary number `years_ago` is `days_ahead` days after today."""

    # None leaves the year unknown.
    years_ago: int | None = None
    days_ahead: int = 0
    precision: DatePrecision = DatePrecision.DAY

    def to_date(self, today: date) -> date:
        return (
            today + relativedelta(days=self.days_ahead) - relativedelta(years=self.years_ago or 0)
        )

    def to_date_value(self, today: date) -> DateValue:
        day = self.to_date(today)
        if self.precision is not DatePrecision.DAY:
            return DateValue(self.precision, day.year)
        year = None if self.years_ago is None else day.year
        return DateValue(self.precision, year, day.month, day.day)


class DemoPerson(_DemoModel):
    first_name: str
    middle_name: str | None = None
    last_name: str
    birth_last_name: str | None = None
    gender: Gender
    phone: str | None = None
    birth: RelativeDate
    death: RelativeDate | None = None
    remembrance_on: bool = False


class DemoMember(_DemoModel):
    person: str
    email: str
    role: Role


class DemoWedding(RelativeDate):
    title: str


class DemoCouple(_DemoModel):
    people: tuple[str, str]
    qualifier: RelationQualifier = RelationQualifier.MARRIED
    children: list[str] = []
    wedding: DemoWedding | None = None


class DemoParentLink(_DemoModel):
    parent: str
    child: str
    qualifier: RelationQualifier


class DemoTimedEvent(RelativeDate):
    title: str
    start_time: time
    duration_min: int


class DemoStory(_DemoModel):
    title: str
    body: str
    kind: StoryKind
    author: str
    people: list[str]
    # A story with viewers is private.
    viewers: list[str] = []
    happened: RelativeDate
    written_days_ago: int
    # The Ask-in-time question that the story answers for its first person.
    question_id: str | None = None
    # A scene of illustrations.py.
    illustration: str | None = None


class DemoFamily(_DemoModel):
    circle_name: str
    locale: Locale
    country: str
    time_zone: str
    # The owner comes first.
    members: list[DemoMember]
    people: dict[str, DemoPerson]
    couples: list[DemoCouple]
    parent_links: list[DemoParentLink]
    twins: list[list[str]]
    timed_events: list[DemoTimedEvent]
    moving_dates: list[DateEventCreate]
    stories: list[DemoStory]

    def get_id(self, *keys: str) -> UUID:
        """Return the same ID on every run, so that avatar tints and questions are reproducible."""
        return uuid5(NAMESPACE_URL, "/".join([self.circle_name, *keys]))


def load_demo_families() -> list[DemoFamily]:
    return [
        DemoFamily.model_validate(tomllib.loads(path.read_text(encoding="utf-8")))
        for path in sorted(Path(__file__).parent.glob("*.toml"))
    ]
