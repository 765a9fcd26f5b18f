from pathlib import Path
from typing import Annotated, Literal

from pydantic import Field, HttpUrl, NameEmail, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    """Configuration from ROWAN_* environment variables. docs/deployment.md describes each."""

    model_config = SettingsConfigDict(
        env_prefix="ROWAN_", env_ignore_empty=True, hide_input_in_errors=True
    )

    data_directory: Path
    secret_key: Annotated[SecretStr, Field(min_length=32)]
    public_url: HttpUrl
    email_from: NameEmail
    smtp_host: str
    smtp_port: Annotated[int, Field(ge=1, le=65535)]
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    telegram_bot_token: SecretStr | None = None
    telegram_api_url: HttpUrl = HttpUrl("https://api.telegram.org")
    app_store_url: HttpUrl | None = None
    play_store_url: HttpUrl | None = None
    # Comma-separated addresses or networks whose X-Forwarded-For header is trusted.
    trusted_proxies: str = "127.0.0.1"

    @property
    def database_path(self) -> Path:
        return self.data_directory / "rowan.sqlite3"

    @property
    def photo_directory(self) -> Path:
        return self.data_directory / "photos"

    def build_public_url(self, path: str) -> str:
        """Return the absolute URL of `path`, which starts with a slash."""
        return str(self.public_url).rstrip("/") + path
