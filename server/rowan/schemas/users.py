from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field, StringConstraints

from rowan.domain.enums import Locale
from rowan.domain.regions import get_country_names, get_time_zone_ids
from rowan.schemas.base import Name, RequestSchema, ResponseSchema


def _validate_country_code(code: str) -> str:
    if code not in get_country_names(Locale.EN):
        raise ValueError(f"country={code!r} is not an ISO 3166-1 alpha-2 code")
    return code


def _validate_time_zone(zone_id: str) -> str:
    if zone_id not in get_time_zone_ids():
        raise ValueError(f"time_zone={zone_id!r} is not an IANA time zone")
    return zone_id


EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
CountryCode = Annotated[
    str, StringConstraints(to_upper=True, max_length=2), AfterValidator(_validate_country_code)
]
TimeZoneId = Annotated[str, StringConstraints(max_length=64), AfterValidator(_validate_time_zone)]


class UserRead(ResponseSchema):
    id: UUID
    email: str
    display_name: str | None = Field(description="Null until profile setup is complete.")
    locale: Locale
    country: str | None
    time_zone: str
    email_on: bool
    newsletter_on: bool
    is_telegram_available: bool = Field(description="False when the server has no bot token.")
    is_telegram_connected: bool


class UserUpdate(RequestSchema):
    """Omitted and null fields keep their value."""

    display_name: Name | None = None
    locale: Locale | None = None
    country: CountryCode | None = None
    time_zone: TimeZoneId | None = None
    email_on: bool | None = None
    newsletter_on: bool | None = None


class SignInCodeRequest(RequestSchema):
    email: EmailAddress
    locale: Locale = Field(default=Locale.EN, description="The language of the e-mail.")


class SignInCodeVerification(RequestSchema):
    email: EmailAddress
    code: Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]


class SignInResult(ResponseSchema):
    token: str
    user: UserRead
