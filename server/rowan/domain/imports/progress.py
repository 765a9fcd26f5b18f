"""Progress of running commits. It is held in memory: no reader sees an open transaction."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from uuid import UUID


@dataclass(slots=True)
class RowCounter:
    max_row_count: int
    written_row_count: int = 0


class CommitProgress:
    def __init__(self) -> None:
        self._counters: dict[UUID, RowCounter] = {}

    @contextmanager
    def track_commit(self, import_id: UUID, max_row_count: int) -> Iterator[RowCounter]:
        self._counters[import_id] = RowCounter(max_row_count)
        try:
            yield self._counters[import_id]
        finally:
            del self._counters[import_id]

    def get_fraction(self, import_id: UUID) -> float:
        """Return 0 unless the import is writing rows."""
        counter = self._counters.get(import_id)
        if counter is None or counter.max_row_count == 0:
            return 0
        return counter.written_row_count / counter.max_row_count
