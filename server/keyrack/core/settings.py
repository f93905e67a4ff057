"""Server settings, read from environment variables."""

from ipaddress import ip_address
from pathlib import Path
from tempfile import TemporaryFile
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


def is_loopback(url: AnyUrl) -> bool:
    host = url.host or ""
    try:
        return ip_address(host.strip("[]")).is_loopback
    except ValueError:
        return host.rpartition(".")[2] == "localhost"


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


def check_production_settings(settings: Settings) -> None:
    """Refuse the defaults that suit only development, with which a server would fail silently."""
    problems = []
    if is_loopback(settings.public_url):
        problems.append("PUBLIC_URL: expected the address at which others reach this server")
    if "smtp_url" not in settings.model_fields_set:
        problems.append("SMTP_URL: expected the address of a mail server")
    if not settings.storage_directory.is_absolute():
        problems.append("STORAGE_DIRECTORY: expected an absolute path")
    else:
        try:
            settings.storage_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
            TemporaryFile(dir=settings.storage_directory).close()
        except OSError as error:
            problems.append(f"STORAGE_DIRECTORY: expected a writable directory ({error.strerror})")
    if problems:
        raise StartupError(f"Invalid settings: {'; '.join(problems)}.")
