"""SQLite engines and transactions."""

import sqlite3
from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager
from pathlib import Path
from typing import Any
from uuid import UUID

from sqlalchemy import URL, Connection, Engine, Executable, create_engine, event
from sqlalchemy.orm import Session

from rowan.visibility import ViewerSession

# Below the app's 15 s request timeout, so that a blocked writer still gets an answer.
BUSY_TIMEOUT_SECONDS = 12


def create_sqlite_engine(path: Path, *, begin_statement: str, pragmas: list[str]) -> Engine:
    engine = create_engine(
        URL.create("sqlite", database=str(path)),
        connect_args={"timeout": BUSY_TIMEOUT_SECONDS},
        hide_parameters=True,
        pool_size=10,
        max_overflow=-1,
    )

    @event.listens_for(engine, "connect")
    def configure_connection(connection: sqlite3.Connection, _record: object) -> None:
        # Disables the driver's implicit BEGIN in favour of begin_statement.
        connection.isolation_level = None
        for pragma in ["journal_mode=WAL", "secure_delete=ON", *pragmas]:
            connection.execute(f"PRAGMA {pragma}")

    @event.listens_for(engine, "begin")
    def begin_transaction(connection: Connection) -> None:
        connection.exec_driver_sql(begin_statement)

    return engine


class Database:
    """Opens transactions. Row rules apply for `viewer_id`; with None, no private story is read."""

    def __init__(self, path: Path) -> None:
        self.read_engine = create_sqlite_engine(
            path, begin_statement="BEGIN", pragmas=["query_only=ON"]
        )
        # A read transaction that upgrades to a write fails at once, so writers lock up front.
        self.write_engine = create_sqlite_engine(
            path, begin_statement="BEGIN IMMEDIATE", pragmas=["foreign_keys=ON"]
        )
        self._unsynced_engine = create_sqlite_engine(
            path,
            begin_statement="BEGIN IMMEDIATE",
            pragmas=["foreign_keys=ON", "synchronous=NORMAL"],
        )

    def begin_read(self, viewer_id: UUID | None = None) -> AbstractContextManager[Session]:
        return _begin_transaction(self.read_engine, viewer_id)

    def begin_write(self, viewer_id: UUID | None = None) -> AbstractContextManager[Session]:
        """Hold the database's only write lock; commit on exit. Do no slow work inside."""
        return _begin_transaction(self.write_engine, viewer_id)

    def begin_unsynced_write(self) -> AbstractContextManager[Session]:
        """As begin_write, without an fsync. Until the next one, a power failure can undo it."""
        return _begin_transaction(self._unsynced_engine, None)

    def close(self) -> None:
        self.read_engine.dispose()
        self.write_engine.dispose()
        self._unsynced_engine.dispose()


def fetch_dictionaries(session: Session, statement: Executable) -> list[dict[str, Any]]:
    """Return the rows keyed by column name, several times faster than Row._asdict()."""
    result = session.execute(statement)
    column_names = list(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


@contextmanager
def _begin_transaction(engine: Engine, viewer_id: UUID | None) -> Iterator[Session]:
    with ViewerSession(engine, viewer_id) as session, session.begin():
        yield session
