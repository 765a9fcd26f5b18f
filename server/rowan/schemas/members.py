from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from rowan.domain.enums import Role
from rowan.schemas.base import RequestSchema, ResponseSchema


class MemberRead(ResponseSchema):
    user_id: UUID
    role: Role
    display_name: str | None = Field(description="Null until the member completes their profile.")
    me_person_id: UUID | None
    joined_at: datetime


class MemberUpdate(RequestSchema):
    role: Literal["editor", "contributor"]


class OwnershipTransfer(RequestSchema):
    user_id: UUID
