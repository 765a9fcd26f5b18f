from datetime import date

from babel.dates import format_date

from rowan.gateways.email import OutgoingEmail
from rowan.models.circle import Circle
from rowan.models.user import User
from rowan.schemas.newsletters import NewsletterRead
from rowan.services.app_links import build_app_link
from rowan.services.newsletters.quiz import get_month_name
from rowan.services.rendering import render_email
from rowan.services.unsubscribe import UnsubscribeTopic, build_unsubscribe_url
from rowan.settings import Settings
from rowan.translation import get_babel_locale, translate


def build_newsletter_email(
    settings: Settings, user: User, circle: Circle, issue: NewsletterRead
) -> OutgoingEmail:
    locale = user.locale
    first_day = date.fromisoformat(f"{issue.month}-01")
    month_name = get_month_name(first_day.month, locale)
    counts = {
        "newsletter.birthday_count": issue.birthday_count,
        "newsletter.story_count": issue.story_count,
        "newsletter.question_count": len(issue.quiz),
    }
    return render_email(
        "newsletter",
        locale,
        to=user.email,
        subject=translate(locale, "newsletter.subject", circle=circle.name, month=month_name),
        unsubscribe_url=build_unsubscribe_url(settings, user.id, UnsubscribeTopic.NEWSLETTER),
        issue=issue,
        circle_name=circle.name,
        title=f"{month_name.capitalize()} {first_day.year}",
        contents=[translate(locale, key, count) for key, count in counts.items() if count],
        short_month=format_date(first_day, "MMM", locale=get_babel_locale(locale)).rstrip("."),
        issue_url=build_app_link(settings, circle.id, f"/newsletter/{issue.id}"),
        story_urls={
            story.id: build_app_link(settings, circle.id, f"/story/{story.id}")
            for story in issue.stories
        },
    )
