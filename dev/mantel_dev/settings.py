from pathlib import Path
from typing import Literal

from pydantic import Field, SecretStr
from pydantic_settings import SettingsConfigDict
from sqlalchemy import make_url

from mantel.core.settings import Settings

DEV_DIRECTORY = Path(__file__).resolve().parent.parent
OUTPUT_DIRECTORY = DEV_DIRECTORY / ".output"


class DevSettings(Settings):
    """Defaults for local PostgreSQL and Redis. The root `.env` and the environment override."""

    model_config = SettingsConfigDict(env_file=DEV_DIRECTORY.parent / ".env")

    database_url: str = "postgresql:///mantel_dev"
    redis_url: str = "redis://localhost:6379/0"
    jwt_secret: SecretStr = SecretStr("development-only-secret-0123456789")
    # Expo moves the browser preview to another port when 8081 is taken.
    cors_origins: list[str] = Field(default_factory=lambda: ["*"])
    smtp_host: str | None = "127.0.0.1"
    smtp_port: int = 8025
    smtp_security: Literal["starttls", "tls", "none"] = "none"

    def get_output_path(self, file_name: str) -> Path:
        """Return a path that is private to this database's processes."""
        directory = OUTPUT_DIRECTORY / self.database_name
        directory.mkdir(parents=True, exist_ok=True)
        return directory / file_name


def build_isolated_settings(database_name: str, redis_index: int, smtp_port: int) -> DevSettings:
    """Return settings with their own database, Redis index and mail sink on the dev servers."""
    settings = DevSettings()
    database_url = make_url(settings.database_url).set(database=database_name)
    redis_url = make_url(settings.redis_url).set(database=str(redis_index))
    return DevSettings(
        database_url=database_url.render_as_string(hide_password=False),
        redis_url=redis_url.render_as_string(hide_password=False),
        smtp_host="127.0.0.1",
        smtp_port=smtp_port,
        smtp_security="none",
        smtp_username=None,
    )
