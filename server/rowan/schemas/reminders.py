from datetime import datetime
from uuid import UUID

from pydantic import Field

from rowan.domain.channels import ReminderChannel
from rowan.schemas.base import ResponseSchema


class ScheduledReminder(ResponseSchema):
    circle_id: UUID
    event_id: UUID
    send_at: datetime
    title: str
    body: str


class ChannelResult(ResponseSchema):
    channel: ReminderChannel
    is_sent: bool


class TelegramLink(ResponseSchema):
    url: str = Field(description="Opens the bot. It works once, for 15 minutes.")
