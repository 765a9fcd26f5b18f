import datetime

from pydantic import Field

from rowan.schemas.base import RequestSchema, ResponseSchema
from rowan.schemas.users import CountryCode


class HolidaySettingsUpdate(RequestSchema):
    """Omitted fields keep their value, except that a new country clears the region."""

    holidays_on: bool | None = None
    country: CountryCode | None = None
    region: str | None = Field(default=None, max_length=40, description="Null clears it.")


class RegionRead(ResponseSchema):
    code: str
    name: str


class PublicHolidayRead(ResponseSchema):
    date: datetime.date
    name: str


class HolidaysRead(ResponseSchema):
    holidays_on: bool
    country: str | None
    region: str | None
    regions: list[RegionRead] = Field(description="The regions of the circle's country.")
    year: int
    items: list[PublicHolidayRead] = Field(description="Empty for a country without data.")
    is_translated: bool = Field(description="False when names fall back to English.")
    can_edit: bool
