"""When reminders and newsletters are due."""

from collections.abc import Iterable
from datetime import date, datetime, time
from zoneinfo import ZoneInfo

SEND_TIME = time(9)


def get_send_date(now: datetime, time_zone: str) -> date | None:
    """Return the local date in `time_zone`, or None while it is earlier than SEND_TIME there."""
    local_now = now.astimezone(ZoneInfo(time_zone))
    return local_now.date() if local_now.time() >= SEND_TIME else None


def get_due_offset(offsets_days: Iterable[int], days_left: int) -> int | None:
    """Return the latest offset whose day has come, so that a missed reminder is sent late."""
    return min((offset for offset in offsets_days if offset >= days_left), default=None)
