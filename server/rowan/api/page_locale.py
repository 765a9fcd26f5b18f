"""The language of a public page, which has no signed-in user."""

from typing import Annotated

from babel import negotiate_locale
from fastapi import Depends, Header

from rowan.domain.enums import Locale


def negotiate_page_locale(accept_language: Annotated[str, Header()] = "") -> Locale:
    """Browsers list languages in order of preference, so the q weights are not needed."""
    languages = [item.partition(";")[0].strip() for item in accept_language.split(",")]
    language = negotiate_locale(languages, list(Locale), sep="-", aliases={})
    return Locale(language.lower()) if language else Locale.EN


PageLocale = Annotated[Locale, Depends(negotiate_page_locale)]
