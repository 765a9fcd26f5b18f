from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from rowan.domain.enums import CircleType, Role
from rowan.domain.limits import MAX_CIRCLE_NAME_LENGTH
from rowan.schemas.base import SINGLE_LINE, RecordCreate, RequestSchema, ResponseSchema

CircleName = Annotated[
    str, StringConstraints(min_length=1, max_length=MAX_CIRCLE_NAME_LENGTH), SINGLE_LINE
]


class CircleCreate(RecordCreate):
    name: CircleName
    type: CircleType


class CircleUpdate(RequestSchema):
    """Omitted and null fields keep their value."""

    name: CircleName | None = None
    type: CircleType | None = None


class CircleRead(ResponseSchema):
    id: UUID
    name: str
    type: CircleType
    owner_id: UUID
    country: str | None
    region: str | None
    holidays_on: bool
    member_count: int
    role: Role = Field(description="The viewer's role.")
    me_person_id: UUID | None = Field(description="The person who is the viewer in this circle.")


class MePersonUpdate(RequestSchema):
    person_id: UUID | None
