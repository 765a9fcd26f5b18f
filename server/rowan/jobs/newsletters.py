from contextlib import suppress
from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from rowan.context import AppContext
from rowan.domain.kinship import compute_labels
from rowan.gateways.email import EmailConnection, OutgoingEmail
from rowan.models.circle import Circle, Membership
from rowan.models.newsletter import Newsletter, NewsletterDelivery
from rowan.models.user import User
from rowan.services.delivery import Dispatcher, fail_stale_deliveries
from rowan.services.kinship import load_family_graph
from rowan.services.newsletters.building import build_newsletter
from rowan.services.newsletters.email import build_newsletter_email
from rowan.services.newsletters.issue import load_issue_content, render_issue
from rowan.services.newsletters.schedule import find_due_recipients, find_unbuilt_issues


def send_newsletters(context: AppContext) -> None:
    """Build the issues that are due, and mail each once per member. Safe beside another run."""
    now = context.clock.now()
    with context.database.begin_write() as session:
        fail_stale_deliveries(session, NewsletterDelivery, now)

    with context.database.begin_read() as session:
        unbuilt_issues = find_unbuilt_issues(session, now)
    for circle_id, first_day in unbuilt_issues:
        if context.shutdown_requested.is_set():
            return
        _create_issue(context, circle_id, first_day)

    with context.database.begin_read() as session:
        user_ids_by_newsletter = find_due_recipients(session, now)
    dispatcher = Dispatcher(context)
    with context.email_gateway.open_connection() as connection:
        for newsletter_id, user_ids in user_ids_by_newsletter.items():
            if context.shutdown_requested.is_set():
                return
            for user_id, email in _build_emails(context, newsletter_id, user_ids).items():
                delivery = NewsletterDelivery(newsletter_id=newsletter_id, user_id=user_id)
                _deliver_email(dispatcher, connection, delivery, email)


def _create_issue(context: AppContext, circle_id: UUID, first_day: date) -> None:
    with context.database.begin_read() as session:
        newsletter = build_newsletter(session, circle_id, first_day, context.clock.now())
    # Another run stored the issue first, or the circle was deleted in the meantime.
    with suppress(IntegrityError), context.database.begin_write() as session:
        session.add(newsletter)


def _build_emails(
    context: AppContext, newsletter_id: UUID, user_ids: list[UUID]
) -> dict[UUID, OutgoingEmail]:
    """Read everything afresh, since a long run may have listed `user_ids` many minutes ago."""
    with context.database.begin_read() as session:
        newsletter = session.get(Newsletter, newsletter_id)
        if newsletter is None:
            return {}
        circle = session.get_one(Circle, newsletter.circle_id)
        content = load_issue_content(session, newsletter, context.clock.now().date())
        graph = load_family_graph(session, circle.id)
        recipients = session.execute(
            select(User, Membership.me_person_id)
            .join(Membership, Membership.user_id == User.id)
            .where(Membership.circle_id == circle.id, User.id.in_(user_ids), User.newsletter_on)
        ).all()
    if content.is_empty:
        return {}

    emails = {}
    for user, me_person_id in recipients:
        labels = compute_labels(graph, me_person_id, user.locale) if me_person_id else {}
        issue = render_issue(content, user.locale, labels, chosen_options={})
        emails[user.id] = build_newsletter_email(context.settings, user, circle, issue)
    return emails


def _deliver_email(
    dispatcher: Dispatcher,
    connection: EmailConnection,
    delivery: NewsletterDelivery,
    email: OutgoingEmail,
) -> None:
    dispatcher.deliver([delivery], lambda _claimed_rows: connection.send_email(email))
