import sqlite3
from contextlib import closing
from pathlib import Path

import pytest
from alembic import command
from alembic.script import ScriptDirectory

from rowan.schema_upgrade import create_alembic_config, get_current_revision, upgrade_schema

# Rows as the first release stored them. Never regenerate this file.
FIRST_REVISION_ROWS = Path(__file__).parents[1] / "data" / "revision_0001.sql"

NEXT_REVISION_TEMPLATE = """
from alembic import op

revision = "next"
down_revision = {head!r}


def upgrade():
    with op.batch_alter_table("circles", recreate="always"):
        pass
    op.execute({statement!r})
"""


@pytest.fixture
def migrated_database_path(tmp_path):
    """Replaces the empty template, so that `context` opens the migrated first-revision rows."""
    path = tmp_path / "first.sqlite3"
    command.upgrade(create_alembic_config(path), "0001")
    with closing(sqlite3.connect(path)) as connection:
        connection.executescript(FIRST_REVISION_ROWS.read_text(encoding="utf-8"))
    upgrade_schema(path)
    return path


def upgrade_to_next_revision(database_path, statement="SELECT 1"):
    """Run a revision that recreates the circles table and then executes `statement`."""
    config = create_alembic_config(database_path)
    scripts = ScriptDirectory.from_config(config)
    directory = database_path.parent / "versions"
    directory.mkdir()
    source = NEXT_REVISION_TEMPLATE.format(head=scripts.get_current_head(), statement=statement)
    (directory / "next.py").write_text(source)
    config.set_main_option("path_separator", "newline")
    config.set_main_option("version_locations", f"{scripts.versions}\n{directory}")
    upgrade_schema(database_path, config)


def count_people(database_path):
    with closing(sqlite3.connect(database_path)) as connection:
        return connection.execute("SELECT count(*) FROM people").fetchone()[0]


def test_first_revision_rows_are_whole_after_every_migration(create_user):
    [circle] = create_user("anna").get_json("/me/export")["circles"]

    assert {person["first_name"] for person in circle["people"]} == {"Anna", "Роза"}
    assert [relation["qualifier"] for relation in circle["relations"]] == ["adopted"]
    assert {event["rule_type"] for event in circle["dates"]} == {"fixed", "hebrew"}
    assert [(story["body"], len(story["person_ids"])) for story in circle["stories"]] == [
        ("Every Sunday.\nWith cream.", 1)
    ]


def test_recreating_a_table_keeps_its_child_rows(migrated_database_path):
    upgrade_to_next_revision(migrated_database_path)

    assert get_current_revision(migrated_database_path) == "next"
    assert count_people(migrated_database_path) == 2


def test_database_is_copied_before_a_migration(migrated_database_path):
    head = get_current_revision(migrated_database_path)

    upgrade_to_next_revision(migrated_database_path)

    assert count_people(f"{migrated_database_path}.{head}.before-upgrade") == 2


def test_migration_that_breaks_a_foreign_key_is_rolled_back(migrated_database_path):
    head = get_current_revision(migrated_database_path)

    with pytest.raises(RuntimeError, match="foreign key violations"):
        upgrade_to_next_revision(migrated_database_path, "DELETE FROM people")

    assert get_current_revision(migrated_database_path) == head
    assert count_people(migrated_database_path) == 2
