from sqlalchemy import delete

from rowan.context import AppContext
from rowan.models.date_event import DateEvent
from rowan.models.person import Person
from rowan.models.story import Story
from rowan.services.imports.storage import delete_expired_previews
from rowan.services.photo_deletion import delete_orphaned_photos
from rowan.services.records import DELETED_RECORD_RETENTION
from rowan.services.reminder_checks import delete_old_reminder_logs
from rowan.services.sessions import delete_expired_sessions
from rowan.services.sign_in import delete_expired_codes


def clean_up(context: AppContext) -> None:
    """Delete expired codes and sessions, and purge records that can no longer be restored."""
    now = context.clock.now()
    with context.database.begin_write() as session:
        delete_expired_codes(session, now)
        delete_expired_sessions(session, now)
        delete_expired_previews(session, now)
        delete_old_reminder_logs(session, now)
        # Relations, tags and photo rows follow by cascade.
        for model in (Story, DateEvent, Person):
            session.execute(
                delete(model)
                .where(model.deleted_at <= now - DELETED_RECORD_RETENTION)
                .execution_options(include_deleted=True, include_private=True)
            )
    delete_orphaned_photos(context)
