"""Lays out reminders as an e-mail or as Telegram text."""

from collections.abc import Mapping, Sequence
from typing import TypeVar

from babel.dates import format_date

from rowan.domain.enums import DateKind
from rowan.gateways.email import OutgoingEmail
from rowan.gateways.telegram import MAX_MESSAGE_LENGTH, get_message_length
from rowan.models.user import User
from rowan.services.app_links import build_app_link
from rowan.services.reminder_wording import Reminder
from rowan.services.rendering import render_email
from rowan.services.unsubscribe import UnsubscribeTopic, build_unsubscribe_url
from rowan.settings import Settings
from rowan.translation import get_babel_locale, translate

_TELEGRAM_ICONS = {
    DateKind.BIRTHDAY: "🎂",
    DateKind.ANNIVERSARY: "💐",
    DateKind.HOLIDAY: "✨",
    DateKind.EVENT: "📅",
    DateKind.REMEMBRANCE: "🕯",
}
_TELEGRAM_SEPARATOR = "\n\n"

Key = TypeVar("Key")


def _get_display_kind(reminder: Reminder) -> DateKind:
    occurrence = reminder.occurrence
    return DateKind.REMEMBRANCE if occurrence.is_remembrance else occurrence.event.kind


def build_reminder_email(
    settings: Settings, user: User, reminders: Sequence[Reminder]
) -> OutgoingEmail:
    """The subject and the button refer to the first of `reminders`."""
    first_reminder = reminders[0]
    subject = first_reminder.headline
    if len(reminders) > 1:
        subject = translate(
            user.locale, "reminders.email.subject", count=len(reminders) - 1, headline=subject
        )
    babel_locale = get_babel_locale(user.locale)
    rows = [
        {
            "kind": _get_display_kind(reminder),
            "day": reminder.occurrence.date.day,
            "month": format_date(reminder.occurrence.date, "MMM", locale=babel_locale).rstrip("."),
            "heading": reminder.headline,
            "detail": reminder.undated_detail,
        }
        for reminder in reminders
    ]
    event = first_reminder.occurrence.event
    path = f"/date/{event.id}" if len(reminders) == 1 else "/dates"
    return render_email(
        "reminder",
        user.locale,
        to=user.email,
        subject=subject,
        unsubscribe_url=build_unsubscribe_url(settings, user.id, UnsubscribeTopic.REMINDERS),
        reminders=reminders,
        rows=rows,
        app_url=build_app_link(settings, event.circle_id, path),
    )


def build_telegram_text(reminders: Sequence[Reminder]) -> str:
    return _TELEGRAM_SEPARATOR.join(
        f"{_TELEGRAM_ICONS[_get_display_kind(reminder)]} {reminder.headline}\n{reminder.detail}"
        for reminder in reminders
    )


def split_for_telegram(reminders: Mapping[Key, Reminder]) -> list[list[Key]]:
    """Group the keys of `reminders` so that each group's text fits in one message."""
    groups: list[list[Key]] = []
    remaining_length = 0
    for key, reminder in reminders.items():
        length = get_message_length(build_telegram_text([reminder]) + _TELEGRAM_SEPARATOR)
        if length > remaining_length:
            groups.append([])
            remaining_length = MAX_MESSAGE_LENGTH
        groups[-1].append(key)
        remaining_length -= length
    return groups
