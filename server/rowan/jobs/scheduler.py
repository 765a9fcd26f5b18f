from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import UTC

from apscheduler.schedulers.background import BackgroundScheduler

from rowan.context import AppContext
from rowan.jobs.cleanup import clean_up

# Each job is also a `rowan` command of the same name.
JOBS: dict[str, Callable[[AppContext], object]] = {
    "clean-up": clean_up,
}


@contextmanager
def run_background_jobs(context: AppContext) -> Iterator[None]:
    """Run every job on each quarter hour. On exit, wait for the runs in progress."""
    scheduler = BackgroundScheduler(timezone=UTC)
    for name, job in JOBS.items():
        scheduler.add_job(
            job, "cron", minute="*/15", args=[context], name=name, misfire_grace_time=None
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
