from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import URL, NullPool, create_engine

from rowan.backup import copy_database


def create_alembic_config(database_path: Path) -> Config:
    config = Config(attributes={"database_path": database_path})
    config.set_main_option("script_location", "rowan:migrations")
    return config


def get_current_revision(database_path: Path) -> str | None:
    engine = create_engine(URL.create("sqlite", database=str(database_path)), poolclass=NullPool)
    with engine.connect() as connection:
        return MigrationContext.configure(connection).get_current_revision()


def upgrade_schema(database_path: Path, config: Config | None = None) -> None:
    """Create or migrate the database. An existing one is first copied to *.before-upgrade."""
    database_path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
    config = config or create_alembic_config(database_path)
    current_revision = get_current_revision(database_path)
    if current_revision == ScriptDirectory.from_config(config).get_current_head():
        return
    if current_revision is not None:
        copy_name = f"{database_path.name}.{current_revision}.before-upgrade"
        copy_database(database_path, database_path.with_name(copy_name))
    command.upgrade(config, "head")
