from uuid import UUID

from rowan.schemas.base import RequestSchema, ResponseSchema


class PhotoRead(ResponseSchema):
    id: UUID
    width: int
    height: int


class PortraitUpdate(RequestSchema):
    photo_id: UUID
