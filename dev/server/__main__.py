"""The dev entry point: the production app, with an SMTP sink, a fake Bot API and demo data."""

import logging
import re
import secrets
from pathlib import Path

import typer
from fastapi.middleware.cors import CORSMiddleware

from dev.server.control_routes import create_control_router
from dev.server.demo import seed_demo_data
from dev.server.fake_clock import FakeClock
from dev.server.fake_telegram import BOT_TOKEN, FakeTelegram
from dev.server.inbox import create_inbox_server
from dev.server.smtp_sink import ReceivedEmail, SmtpSink
from rowan.context import create_context
from rowan.main import create_app
from rowan.schema_upgrade import upgrade_schema
from rowan.serving import configure_logging, serve_app
from rowan.settings import Settings

_SIGN_IN_CODE_PATTERN = re.compile(r"\b\d{6}\b")


def print_email_summary(email: ReceivedEmail) -> None:
    code = _SIGN_IN_CODE_PATTERN.search(email.subject)
    if code:
        print(f"Sign-in code for {email.to}: {code.group()}", flush=True)
    else:
        print(f"E-mail to {email.to}: {email.subject}", flush=True)


def load_secret_key(data_directory: Path) -> str:
    """Keep one random key per data directory, so that sessions survive a restart."""
    key_path = data_directory / "secret_key"
    if not key_path.exists():
        data_directory.mkdir(parents=True, exist_ok=True)
        key_path.write_text(secrets.token_hex(32))
    return key_path.read_text()


def serve_development_api(
    host: str = "127.0.0.1",
    port: int = 8000,
    public_url: str | None = None,
    inbox_port: int | None = None,
    smtp_port: int | None = None,
    telegram_port: int | None = None,
    data_directory: Path = Path("dev/data"),
    demo: bool = True,
) -> None:
    configure_logging(logging.WARNING)
    with (
        SmtpSink(smtp_port, on_message=print_email_summary) as smtp_sink,
        create_inbox_server(smtp_sink, inbox_port),
        FakeTelegram(telegram_port) as fake_telegram,
    ):
        # Every field is given, because ROWAN_* variables may point at production services.
        settings = Settings.model_validate(
            {
                **{name: field.default for name, field in Settings.model_fields.items()},
                "data_directory": data_directory,
                "secret_key": load_secret_key(data_directory),
                "public_url": public_url or f"http://127.0.0.1:{port}",
                "email_from": "Rowan <rowan@example.com>",
                "smtp_host": smtp_sink.host,
                "smtp_port": smtp_sink.port,
                "smtp_security": "none",
                "telegram_bot_token": BOT_TOKEN,
                "telegram_api_url": fake_telegram.url,
            }
        )
        is_new_database = not settings.database_path.exists()
        upgrade_schema(settings.database_path)
        clock = FakeClock()
        context = create_context(settings, clock)
        if demo and is_new_database:
            seed_demo_data(context)

        app = create_app(context)
        app.include_router(create_control_router(context, clock))
        # The browser preview is served from another origin.
        app.add_middleware(
            CORSMiddleware,
            allow_origins=["*"],
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["ETag", "Retry-After", "Content-Disposition"],
        )
        serve_app(app, context, host, port)


if __name__ == "__main__":
    typer.run(serve_development_api)
