from fastapi import APIRouter

from rowan.api.dependencies import Context, CurrentUser, DbSession, DetachedUser, Now
from rowan.schemas.reminders import ChannelResult, ScheduledReminder
from rowan.services import channel_check, reminder_schedule

router = APIRouter(tags=["reminders"])


@router.get("/me/reminder-schedule")
def get_reminder_schedule(
    session: DbSession, user: CurrentUser, now: Now
) -> list[ScheduledReminder]:
    """The next 30 days of reminders in all the user's circles, at most 60, earliest first."""
    return reminder_schedule.build_reminder_schedule(session, user, now)


@router.post("/me/test-reminder")
def send_test_reminder(user: DetachedUser, context: Context) -> list[ChannelResult]:
    """One result for each enabled channel. Allowed once in 30 seconds."""
    return channel_check.send_test_reminder(context, user.id)
