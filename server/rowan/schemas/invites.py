from datetime import datetime
from uuid import UUID

from pydantic import Field

from rowan.domain.enums import CircleType
from rowan.schemas.base import ResponseSchema


class InviteRead(ResponseSchema):
    id: UUID
    token: str
    url: str
    expires_at: datetime
    uses: int


class InvitePreview(ResponseSchema):
    circle_id: UUID
    circle_name: str
    circle_type: CircleType
    inviter_name: str | None = Field(description="Null after the inviter deletes their account.")
    is_member: bool = Field(description="Whether the viewer already belongs to the circle.")
