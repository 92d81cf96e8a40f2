from typing import Annotated, Literal, TypeVar

from pydantic import Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url


class DatabaseSettings(BaseSettings):
    """The environment variables that every process needs."""

    model_config = SettingsConfigDict(env_ignore_empty=True, extra="ignore")

    database_url: Annotated[str, Field(pattern=r"^postgres(ql)?(\+psycopg)?://")]
    database_pool_size: Annotated[int, Field(ge=1, le=30)] = 10

    @property
    def database_name(self) -> str:
        return make_url(self.database_url).database or ""

    @property
    def socket_channel(self) -> str:
        # Redis pub/sub ignores the database index, so the channel name separates deployments.
        return f"mantel-socketio-{self.database_name}"


class OperatorSettings(DatabaseSettings):
    redis_url: str | None = None


class Settings(DatabaseSettings):
    """The environment variables of the API and the worker."""

    redis_url: str
    jwt_secret: Annotated[SecretStr, Field(min_length=32)]
    cors_origins: list[str] = []

    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: str = "Mantel <mantel@localhost>"

    push_relay_url: Annotated[str, Field(pattern=r"^https?://")] | None = None
    push_relay_ios_topic: str = "app.mantel.mobile"


SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment, or exit naming each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit(f"Invalid environment. {'; '.join(problems)}") from None
