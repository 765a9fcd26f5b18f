from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from rowan.domain.date_value import DateValue
from rowan.domain.enums import Gender
from rowan.domain.limits import MAX_PHONE_LENGTH
from rowan.schemas.base import (
    OPTIONAL_SINGLE_LINE,
    Name,
    OptionalName,
    RecordCreate,
    RecordUpdate,
    RequestSchema,
    ResponseSchema,
)

OptionalPhone = Annotated[
    Annotated[str, StringConstraints(max_length=MAX_PHONE_LENGTH)] | None, OPTIONAL_SINGLE_LINE
]


class _PersonDetails(RequestSchema):
    middle_name: OptionalName = None
    last_name: OptionalName = None
    birth_last_name: OptionalName = None
    gender: Gender | None = None
    birth: DateValue | None = None
    death: DateValue | None = None
    is_deceased: bool = False
    remembrance_on: bool = False
    phone: OptionalPhone = None
    is_me: bool = Field(default=False, description="Links this person to the viewer.")


class PersonCreate(_PersonDetails, RecordCreate):
    first_name: Name


class PersonUpdate(_PersonDetails, RecordUpdate):
    """Omitted fields keep their value; null clears an optional one."""

    first_name: Name | None = None


class PersonRead(ResponseSchema):
    id: UUID
    version: int
    first_name: str = Field(description="Empty when it is unknown.")
    middle_name: str | None
    last_name: str | None
    birth_last_name: str | None
    gender: Gender | None
    birth: DateValue | None
    death: DateValue | None
    is_deceased: bool = Field(description="Also true after a death date or 110 years.")
    remembrance_on: bool
    phone: str | None
    photo_id: UUID | None
    kinship_label: str | None = Field(description="Null for the viewer and without a path.")
    is_me: bool
    can_edit: bool


class PersonRestoreResult(ResponseSchema):
    person: PersonRead
    skipped_relation_count: int = Field(
        description="Relations not restored, because they would now break a relation rule."
    )
