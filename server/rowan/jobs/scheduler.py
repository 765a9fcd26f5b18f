import threading
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import UTC

from apscheduler.schedulers.background import BackgroundScheduler

from rowan.context import AppContext
from rowan.jobs.cleanup import clean_up
from rowan.jobs.newsletters import send_newsletters
from rowan.jobs.reminders import send_reminders
from rowan.jobs.telegram_updates import poll_telegram

# Each job is also a `rowan` command of the same name.
JOBS: dict[str, Callable[[AppContext], object]] = {
    "send-reminders": send_reminders,
    "clean-up": clean_up,
    "send-newsletters": send_newsletters,
}
_QUARTER_HOURLY = {"minute": "*/15"}
# clean_up lists every photo file, which is too slow for each quarter hour.
_DAILY = {"hour": 3, "minute": 7}


@contextmanager
def run_background_jobs(context: AppContext) -> Iterator[None]:
    """Run the jobs on their schedules, and poll Telegram.

    On exit, a run in progress finishes its current message and leaves the rest to the next run.
    """
    scheduler = BackgroundScheduler(timezone=UTC)
    for name, job in JOBS.items():
        schedule = _DAILY if job is clean_up else _QUARTER_HOURLY
        scheduler.add_job(
            job, "cron", **schedule, args=[context], name=name, misfire_grace_time=None
        )
    scheduler.start()
    if context.telegram_gateway.is_configured:
        # A daemon, so that exit does not wait for a long poll. Telegram resends its updates.
        threading.Thread(target=poll_telegram, args=[context], daemon=True).start()
    try:
        yield
    finally:
        context.shutdown_requested.set()
        scheduler.shutdown()
