from sqlalchemy.orm import Mapped, mapped_column


class ReminderChangeFlag:
    """Marks rows inserted or updated since the last reminder run, by bulk statements too.

    Only services.reminder_checks reads and clears the flag.
    """

    has_reminder_changes: Mapped[bool] = mapped_column(default=True, onupdate=True, index=True)
