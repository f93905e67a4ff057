"""Server settings, read from environment variables."""

from pathlib import Path
from typing import Annotated

from pydantic import (
    AfterValidator,
    AnyUrl,
    EmailStr,
    Field,
    FilePath,
    HttpUrl,
    SecretStr,
    UrlConstraints,
    ValidationError,
)
from pydantic_settings import BaseSettings

from keyrack.core.errors import StartupError

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10


def validate_secret(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
        raise ValueError(f"expected at least {MIN_SECRET_LENGTH} random characters")
    return secret


def validate_database_url(url: SecretStr) -> SecretStr:
    schemes = ("postgresql://", "postgres://", "postgresql+psycopg://")
    if not url.get_secret_value().startswith(schemes):
        raise ValueError("expected postgresql://user:password@host:port/database")
    return url


class Settings(BaseSettings):
    database_url: Annotated[SecretStr, AfterValidator(validate_database_url)]
    secret_key: Annotated[SecretStr, AfterValidator(validate_secret)]
    encryption_key: Annotated[SecretStr, AfterValidator(validate_secret)]
    public_url: HttpUrl = HttpUrl("http://localhost:8000")
    smtp_url: Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"])] = AnyUrl(
        "smtp://localhost:25"
    )
    # Defaults to no-reply at the host of `public_url`.
    mail_from: EmailStr | None = None
    # For each property. All properties share the reputation of one sender address.
    guest_mail_daily_quota: int = Field(default=200, ge=0)
    invite_only_sign_up: bool = False
    eturizem_url: Annotated[AnyUrl, UrlConstraints(allowed_schemes=["https"])] = AnyUrl(
        "https://www.ajpes.si/wsrno/eTurizem/wsETurizemPorocanje.asmx"
    )
    # Replaces the public certificate authorities for `eturizem_url`.
    eturizem_ca_file: FilePath | None = None
    eturizem_timeout_seconds: float = Field(default=10, gt=0, le=60)
    storage_directory: Path = Path("storage")
    host: str = "127.0.0.1"
    port: int = 8000

    def build_public_url(self, path: str) -> str:
        return str(self.public_url).rstrip("/") + path


def load_settings() -> Settings:
    """Read the environment. The error names each invalid variable and omits its value."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise StartupError(f"Invalid settings: {'; '.join(problems)}.") from None
