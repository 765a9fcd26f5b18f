"""Words a reminder. Every channel shows the same headline and detail."""

from dataclasses import dataclass
from datetime import date

from babel.dates import format_date

from rowan.domain.enums import DateKind, Locale
from rowan.domain.occurrences import Occurrence
from rowan.services.member_occurrences import MemberOccurrence
from rowan.services.occurrence_wording import describe_occurrence
from rowan.translation import get_babel_locale, translate


@dataclass(frozen=True, slots=True)
class Reminder:
    occurrence: Occurrence
    # "Your grandma Rose turns 90 in 3 days"
    headline: str
    # "Birthday · Thursday 14 January · Smiths"
    detail: str
    # "Birthday · Smiths", for layouts that show the date separately.
    undated_detail: str


def build_reminder(
    item: MemberOccurrence, kinship_label: str | None, send_date: date, locale: Locale
) -> Reminder:
    """Word `item` for the number of days that remain on `send_date`."""
    occurrence = item.occurrence
    subject = _format_subject(occurrence, kinship_label, locale)
    text = describe_occurrence(occurrence, locale, subject)
    when = _format_days_left((occurrence.date - send_date).days, locale)
    key = "reminders.sentence" if _is_label_a_sentence(occurrence) else "reminders.announcement"
    headline = translate(locale, key, label=text.label, when=when)
    date_pattern = translate(locale, "reminders.date_pattern")
    day = format_date(occurrence.date, date_pattern, locale=get_babel_locale(locale))
    return Reminder(
        occurrence,
        headline=headline[0].upper() + headline[1:],
        detail=" · ".join([text.detail, day, item.circle_name]),
        undated_detail=" · ".join([text.detail, item.circle_name]),
    )


def _is_label_a_sentence(occurrence: Occurrence) -> bool:
    """Return True for "Rose turns 90", which takes a time phrase without a colon."""
    event = occurrence.event
    has_age = occurrence.years is not None and not event.is_base_year_approximate
    return event.kind is DateKind.BIRTHDAY and has_age and not occurrence.is_remembrance


def _format_subject(
    occurrence: Occurrence, kinship_label: str | None, locale: Locale
) -> str | None:
    person = occurrence.event.person
    if person is None or kinship_label is None:
        return None
    key = "reminders.compound_relative" if " " in kinship_label else "reminders.relative"
    return translate(locale, key, label=kinship_label, name=person.first_name)


def _format_days_left(days_left: int, locale: Locale) -> str:
    if days_left == 0:
        return translate(locale, "reminders.today")
    if days_left == 1:
        return translate(locale, "reminders.tomorrow")
    return translate(locale, "reminders.in_days", count=days_left)
