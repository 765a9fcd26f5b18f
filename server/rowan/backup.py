"""Backups. A backup is a directory with the same layout as the data directory."""

import shutil
import sqlite3
from contextlib import closing, suppress
from pathlib import Path

from rowan.settings import Settings


class BackupError(Exception):
    pass


def copy_database(source_path: Path, target_path: Path) -> None:
    """Write a consistent, compacted snapshot without blocking writers."""
    partial_path = target_path.with_name(f"{target_path.name}.partial")
    partial_path.unlink(missing_ok=True)
    with closing(sqlite3.connect(source_path)) as connection:
        connection.execute("VACUUM INTO ?", [str(partial_path)])
    partial_path.replace(target_path)


def create_backup(settings: Settings, backup_directory: Path) -> None:
    """Safe while the server runs. `backup_directory` appears only once it is complete."""
    if not settings.database_path.exists():
        raise BackupError(f"There is no database at {settings.database_path}.")
    if backup_directory.exists():
        raise BackupError(f"{backup_directory} already exists; name a new directory.")

    partial_directory = backup_directory.with_name(f"{backup_directory.name}.partial")
    partial_directory.mkdir(mode=0o700, parents=True)
    try:
        photo_directory = partial_directory / settings.photo_directory.name
        # The first pass covers photos deleted right after the snapshot, and the second pass those
        # added right before it. The clean-up job removes any surplus after a restore.
        _copy_new_photos(settings.photo_directory, photo_directory)
        copy_database(settings.database_path, partial_directory / settings.database_path.name)
        _copy_new_photos(settings.photo_directory, photo_directory)
        partial_directory.rename(backup_directory)
    finally:
        shutil.rmtree(partial_directory, ignore_errors=True)


def restore_backup(settings: Settings, backup_directory: Path) -> None:
    """Restore into a data directory that has no database, so that nothing is overwritten."""
    database_path = settings.database_path
    backup_database_path = backup_directory / database_path.name
    if not backup_database_path.exists():
        raise BackupError(f"{backup_directory} is not a backup: it has no {database_path.name}.")
    # A leftover write-ahead log would be replayed onto the restored database.
    if database_path.exists() or Path(f"{database_path}-wal").exists():
        raise BackupError(
            f"{settings.data_directory} already holds a database. "
            "Stop the server and move that directory aside first."
        )

    settings.data_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    _copy_new_photos(backup_directory / settings.photo_directory.name, settings.photo_directory)
    # Last, so that an interrupted restore can be repeated. The copy fails on a corrupt database.
    copy_database(backup_database_path, database_path)


def _copy_new_photos(source_directory: Path, target_directory: Path) -> None:
    """Photo files are immutable, so a file of the same size is already a complete copy."""
    for source_path in source_directory.glob("*/*.jpg"):
        target_path = target_directory / source_path.relative_to(source_directory)
        target_path.parent.mkdir(parents=True, exist_ok=True)
        # The server may delete a photo at any moment.
        with suppress(FileNotFoundError):
            if not target_path.exists() or target_path.stat().st_size != source_path.stat().st_size:
                shutil.copyfile(source_path, target_path)
