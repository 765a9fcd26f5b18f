"""Alembic's entry point. On the command line, select the database with `-x database=PATH`."""

from pathlib import Path
from typing import Literal

from alembic import context
from sqlalchemy import TypeDecorator

from rowan.database import create_sqlite_engine
from rowan.models.base import Base, CachedUuid


def render_item(item_type: str, item: object, _context: object) -> str | Literal[False]:
    """Render a custom type as its storage type, so that revisions do not import the models."""
    if item_type == "type" and isinstance(item, TypeDecorator):
        return f"sa.{item.impl!r}"
    if item_type == "type" and isinstance(item, CachedUuid):
        return "sa.Uuid()"
    return False


def run_migrations(database_path: Path) -> None:
    # With foreign keys on, a batch migration's DROP TABLE would cascade to child rows.
    engine = create_sqlite_engine(
        database_path, begin_statement="BEGIN IMMEDIATE", pragmas=["foreign_keys=OFF"]
    )
    with engine.begin() as connection:
        context.configure(
            connection=connection,
            target_metadata=Base.metadata,
            render_as_batch=True,
            render_item=render_item,
        )
        context.run_migrations()
        violations = connection.exec_driver_sql("PRAGMA foreign_key_check").all()
        if violations:
            raise RuntimeError(f"Migration left {len(violations)} foreign key violations")
    engine.dispose()


run_migrations(
    context.config.attributes.get("database_path")
    or Path(context.get_x_argument(as_dictionary=True)["database"])
)
