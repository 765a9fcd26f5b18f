from datetime import date, timedelta
from http import HTTPStatus
from typing import Annotated, Literal
from uuid import UUID
from zoneinfo import ZoneInfo

from fastapi import APIRouter, Query

from rowan.api.dependencies import Context, CurrentUser, CurrentViewer, DbSession, DetachedUser, Now
from rowan.domain.enums import DateKind
from rowan.schemas.dates import (
    DateEventCreate,
    DateEventRead,
    DateEventUpdate,
    OccurrenceRead,
    PersonDateUpdate,
)
from rowan.schemas.people import PersonRead
from rowan.schemas.rules import DatePresetRead, DatePreviewRead, DatePreviewRequest, LunarRulesRead
from rowan.services import date_events, date_rules, occurrence_views, people

DEFAULT_RANGE = timedelta(days=30)

router = APIRouter(tags=["dates"])


@router.post("/dates/preview")
def preview_dates(request: DatePreviewRequest, user: DetachedUser, now: Now) -> DatePreviewRead:
    """Return the next dates of a rule, without storing it."""
    return date_rules.preview_dates(request, now.astimezone(ZoneInfo(user.time_zone)).date())


@router.get("/dates/lunar-rules")
def derive_lunar_rules(gregorian_date: date, _user: CurrentUser) -> LunarRulesRead:
    """Return the Hebrew, Islamic and Chinese month and day of a Gregorian date."""
    return date_rules.derive_lunar_rules(gregorian_date)


@router.get("/circles/{circle_id}/date-presets")
def list_date_presets(viewer: CurrentViewer) -> list[DatePresetRead]:
    """Mother's Day and Father's Day follow the circle's country."""
    return date_rules.list_presets(viewer.circle.country, viewer.user.locale, viewer.today)


@router.get("/circles/{circle_id}/occurrences")
def list_occurrences(
    context: Context,
    session: DbSession,
    viewer: CurrentViewer,
    from_date: date | None = None,
    to_date: date | None = None,
) -> list[OccurrenceRead]:
    """Both bounds are inclusive. They default to today and to 30 days after from_date."""
    from_date = from_date or viewer.today
    to_date = to_date or min(from_date, date.max - DEFAULT_RANGE) + DEFAULT_RANGE
    return occurrence_views.list_occurrences(context.database, session, viewer, from_date, to_date)


@router.get("/circles/{circle_id}/dates")
def list_date_events(
    session: DbSession,
    viewer: CurrentViewer,
    kind: Annotated[list[DateKind] | None, Query()] = None,
    person_id: UUID | None = None,
) -> list[DateEventRead]:
    """List by next occurrence. `person_id` also matches the person's wedding anniversaries."""
    return occurrence_views.list_date_events(session, viewer, kind or (), person_id)


@router.post("/circles/{circle_id}/dates", status_code=HTTPStatus.CREATED)
def create_date_event(
    payload: DateEventCreate, session: DbSession, viewer: CurrentViewer
) -> DateEventRead:
    event = date_events.create_date_event(session, viewer, payload)
    return occurrence_views.get_date_event(session, viewer, event.id)


@router.get("/circles/{circle_id}/dates/{event_id}")
def get_date_event(event_id: UUID, session: DbSession, viewer: CurrentViewer) -> DateEventRead:
    return occurrence_views.get_date_event(session, viewer, event_id)


@router.patch("/circles/{circle_id}/dates/{event_id}")
def update_date_event(
    event_id: UUID, changes: DateEventUpdate, session: DbSession, viewer: CurrentViewer
) -> DateEventRead:
    date_events.update_date_event(session, viewer, event_id, changes)
    return occurrence_views.get_date_event(session, viewer, event_id)


@router.delete("/circles/{circle_id}/dates/{event_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_date_event(event_id: UUID, session: DbSession, viewer: CurrentViewer) -> None:
    """Move the date to Recently deleted."""
    date_events.delete_date_event(session, viewer, event_id)


@router.post("/circles/{circle_id}/dates/{event_id}/restore")
def restore_date_event(event_id: UUID, session: DbSession, viewer: CurrentViewer) -> DateEventRead:
    date_events.restore_date_event(session, viewer, event_id)
    return occurrence_views.get_date_event(session, viewer, event_id)


@router.put("/circles/{circle_id}/dates/{event_id}/mute", status_code=HTTPStatus.NO_CONTENT)
def mute_date_event(event_id: UUID, session: DbSession, viewer: CurrentViewer) -> None:
    """Stop this date's reminders for the viewer only."""
    date_events.set_date_mute(session, viewer, event_id, is_muted=True)


@router.delete("/circles/{circle_id}/dates/{event_id}/mute", status_code=HTTPStatus.NO_CONTENT)
def unmute_date_event(event_id: UUID, session: DbSession, viewer: CurrentViewer) -> None:
    date_events.set_date_mute(session, viewer, event_id, is_muted=False)


@router.put("/circles/{circle_id}/people/{person_id}/dates/{kind}")
def update_person_date(
    person_id: UUID,
    kind: Literal["birthday", "remembrance"],
    changes: PersonDateUpdate,
    session: DbSession,
    viewer: CurrentViewer,
) -> PersonRead:
    """Set a person's birth or death, with the calendar and the offsets of its reminders."""
    date_events.update_person_date(session, viewer, person_id, DateKind(kind), changes)
    return people.get_person(session, viewer, person_id)
