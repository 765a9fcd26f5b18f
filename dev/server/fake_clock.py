from datetime import UTC, datetime, timedelta


class FakeClock:
    """Returns `current_time`, or the system time while that is None."""

    def __init__(self, current_time: datetime | None = None) -> None:
        self.current_time = current_time

    def now(self) -> datetime:
        return (self.current_time or datetime.now(UTC)).astimezone(UTC)

    def advance(self, **duration: float) -> None:
        """Take the keyword arguments of timedelta."""
        self.current_time = self.now() + timedelta(**duration)
