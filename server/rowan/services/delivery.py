"""At-most-once delivery with retries, for reminders and newsletters.

A row is committed as pending before its message is sent. After a crash the row cannot show whether
the message left, so it is never sent again.
"""

import logging
from collections.abc import Callable, Sequence
from datetime import datetime, timedelta
from typing import TypeVar

from sqlalchemy import update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session, class_mapper

from rowan.context import AppContext
from rowan.gateways.errors import ChannelUnavailableError, DeliveryError, TemporaryDeliveryError
from rowan.models.delivery import DeliveryState, DeliveryStatus

RETRY_DELAYS = (timedelta(minutes=15), timedelta(hours=2), timedelta(hours=6))
# Far longer than one send, and shorter than the interval between two runs.
STALE_CLAIM_AGE = timedelta(minutes=10)
# Row rules do not concern delivery rows, and attaching them is a large part of a claim's cost.
_NO_ROW_RULES = {"include_deleted": True, "include_private": True}

Row = TypeVar("Row", bound=DeliveryState)

logger = logging.getLogger(__name__)


def fail_stale_deliveries(session: Session, model: type[DeliveryState], now: datetime) -> None:
    """Mark as failed the rows that a crashed run left pending."""
    session.execute(
        update(model)
        .where(model.status == DeliveryStatus.PENDING, model.claimed_at <= now - STALE_CLAIM_AGE)
        .values(status=DeliveryStatus.FAILED)
    )


class Dispatcher:
    """Delivers the messages of one channel during one run."""

    def __init__(self, context: AppContext) -> None:
        self._context = context
        # Counting from the run's minute lets a 15-minute delay end at the next scheduled run.
        self._run_time = context.clock.now().replace(second=0, microsecond=0)
        self._is_channel_available = True

    def deliver(self, rows: Sequence[Row], send: Callable[[list[Row]], None]) -> bool:
        """Claim `rows`, call `send` once with the claimed ones, and record the outcome.

        `rows` are new instances with only their primary key set. Returns True if all are settled,
        or False if a later run must call again. The caller must hold no write transaction.
        """
        # Unclaimed rows spend no attempt, so a long outage does not exhaust their retries.
        if not self._is_channel_available or self._context.shutdown_requested.is_set():
            return False

        try:
            claimed_rows, unclaimed_rows = self._claim_rows(rows)
        except IntegrityError:
            # The user or the record was deleted after the run loaded it.
            return False
        if claimed_rows:
            error = self._try_send(send, claimed_rows)
            self._record_outcome(claimed_rows, error)
        return all(
            row.status != DeliveryStatus.PENDING and row.next_attempt_at is None
            for row in claimed_rows + unclaimed_rows
        )

    def _claim_rows(self, rows: Sequence[Row]) -> tuple[list[Row], list[Row]]:
        """Return the rows that this run claimed, and those that it could not claim."""
        now = self._context.clock.now()
        claimed_rows, unclaimed_rows = [], []
        with self._context.database.begin_write() as session:
            for row in rows:
                stored_row = session.get(type(row), _get_key(row), execution_options=_NO_ROW_RULES)
                if stored_row is None:
                    _mark_pending(row, attempts=1, now=now)
                    session.add(row)
                    claimed_rows.append(row)
                elif stored_row.next_attempt_at is not None and stored_row.next_attempt_at <= now:
                    _mark_pending(stored_row, attempts=stored_row.attempts + 1, now=now)
                    claimed_rows.append(stored_row)
                else:
                    unclaimed_rows.append(stored_row)
        return claimed_rows, unclaimed_rows

    def _try_send(self, send: Callable[[list[Row]], None], rows: list[Row]) -> Exception | None:
        try:
            send(rows)
        except DeliveryError as error:
            logger.warning("Delivery failed with %s: %s", type(error).__name__, error)
            self._is_channel_available = not isinstance(error, ChannelUnavailableError)
            return error
        except Exception as error:
            # A defect in one message must not stop the other recipients' messages.
            logger.exception("Delivery failed with an unexpected error")
            return error
        return None

    def _record_outcome(self, rows: list[Row], error: Exception | None) -> None:
        database = self._context.database
        # A lost "sent" leaves the row pending, which is never sent again either.
        begin = database.begin_unsynced_write if error is None else database.begin_write
        with begin() as session:
            for row in rows:
                row.status = DeliveryStatus.SENT if error is None else DeliveryStatus.FAILED
                if isinstance(error, TemporaryDeliveryError) and row.attempts <= len(RETRY_DELAYS):
                    row.next_attempt_at = self._run_time + RETRY_DELAYS[row.attempts - 1]
                # Unlike a flush, this tolerates a row that was deleted during the send.
                session.connection().execute(
                    update(type(row))
                    .filter_by(**_get_key(row))
                    .values(status=row.status, next_attempt_at=row.next_attempt_at)
                )


def _get_key(row: DeliveryState) -> dict[str, object]:
    columns = class_mapper(type(row)).primary_key
    return {column.name: getattr(row, column.name) for column in columns}


def _mark_pending(row: DeliveryState, attempts: int, now: datetime) -> None:
    row.status = DeliveryStatus.PENDING
    row.attempts = attempts
    row.claimed_at = now
    row.next_attempt_at = None
