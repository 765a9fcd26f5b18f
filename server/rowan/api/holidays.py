from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from rowan.api.dependencies import Context, CurrentViewer, DbSession
from rowan.domain.public_holidays import HOLIDAY_YEARS
from rowan.schemas.holidays import HolidaySettingsUpdate, HolidaysRead
from rowan.services import holidays

router = APIRouter(prefix="/circles/{circle_id}/holidays", tags=["holidays"])


@router.get("")
def get_holidays(
    context: Context,
    session: DbSession,
    viewer: CurrentViewer,
    year: Annotated[int | None, Query(ge=HOLIDAY_YEARS[0], le=HOLIDAY_YEARS[-1])] = None,
) -> HolidaysRead:
    """Return the settings and one year's public holidays, by default the current year's."""
    return holidays.get_holidays(context.database, session, viewer, year or viewer.today.year)


@router.patch("", status_code=HTTPStatus.NO_CONTENT)
def update_holiday_settings(changes: HolidaySettingsUpdate, viewer: CurrentViewer) -> None:
    holidays.update_holiday_settings(viewer, changes)
