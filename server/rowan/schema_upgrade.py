from pathlib import Path

from alembic import command
from alembic.config import Config


def upgrade_schema(database_path: Path) -> None:
    """Create the database if it is missing, and migrate it to the newest revision."""
    database_path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
    config = Config(attributes={"database_path": database_path})
    config.set_main_option("script_location", "rowan:migrations")
    command.upgrade(config, "head")
