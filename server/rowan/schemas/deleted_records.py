from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from rowan.schemas.base import ResponseSchema

DeletedRecordType = Literal["person", "date", "story"]


class DeletedRecordRead(ResponseSchema):
    id: UUID
    type: DeletedRecordType
    title: str
    deleted_at: datetime
    purge_at: datetime = Field(description="When the record can no longer be restored.")
    can_restore: bool
