from rowan.schemas.base import ResponseSchema


class CountryRead(ResponseSchema):
    code: str
    name: str


class TimeZoneRead(ResponseSchema):
    id: str
    city: str
    country: str
    country_name: str
    utc_offset_minutes: int
