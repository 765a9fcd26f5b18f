"""The `rowan` command."""

import logging
import sqlite3
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from pathlib import Path

import typer
from pydantic import ValidationError

from rowan.backup import BackupError, create_backup, restore_backup
from rowan.clock import SystemClock
from rowan.context import AppContext, create_context
from rowan.jobs.scheduler import JOBS
from rowan.main import create_app
from rowan.schema_upgrade import upgrade_schema
from rowan.serving import configure_logging, serve_app
from rowan.settings import Settings

cli = typer.Typer(
    help="The Rowan server. It reads its settings from ROWAN_* environment variables.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        for issue in error.errors():
            typer.echo(f"ROWAN_{str(issue['loc'][0]).upper()}: {issue['msg']}", err=True)
        raise typer.Exit(code=2) from error


def load_context() -> AppContext:
    settings = load_settings()
    configure_logging(logging.INFO)
    upgrade_schema(settings.database_path)
    return create_context(settings, SystemClock())


@cli.command()
def serve(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Migrate the database, serve the API and run the scheduled jobs."""
    context = load_context()
    serve_app(create_app(context), context, host, port)


@cli.command()
def backup(path: Path) -> None:
    """Copy the database and photos into the new directory PATH. Safe while serving."""
    with _exit_on_backup_error():
        create_backup(load_settings(), path)
    typer.echo(f"Backup written to {path}")


@cli.command()
def restore(path: Path) -> None:
    """Restore the backup at PATH into a data directory that has no database."""
    with _exit_on_backup_error():
        restore_backup(load_settings(), path)
    typer.echo(f"Restored {path}")


@contextmanager
def _exit_on_backup_error() -> Iterator[None]:
    try:
        yield
    except (BackupError, OSError, sqlite3.Error) as error:
        typer.echo(f"Error: {error}", err=True)
        raise typer.Exit(code=1) from error


def _add_job_command(name: str, job: Callable[[AppContext], object]) -> None:
    @cli.command(name, help=job.__doc__)
    def run_job() -> None:
        job(load_context())


for _name, _job in JOBS.items():
    _add_job_command(_name, _job)
