from fastapi import APIRouter

from rowan.api.dependencies import Now
from rowan.domain.enums import Locale
from rowan.schemas.reference import CountryRead, TimeZoneRead
from rowan.services import reference

router = APIRouter(tags=["reference"])


@router.get("/reference/countries")
def list_countries(locale: Locale = Locale.EN) -> list[CountryRead]:
    return reference.list_countries(locale)


@router.get("/reference/time-zones")
def list_time_zones(now: Now, locale: Locale = Locale.EN) -> list[TimeZoneRead]:
    return reference.list_time_zones(locale, now)
