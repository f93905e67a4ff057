"""Errors that all layers share. A layer defines its own as subclasses of ApiError."""

from typing import ClassVar

from keyrack.core.schemas import FieldError

RETRY_AFTER_SECONDS = 5


class StartupError(Exception):
    """The server cannot start. The message is one sentence for the operator."""


class ApiError(Exception):
    """A refused request. Keyword arguments become camelCase fields of the response body."""

    code: ClassVar[str]
    status_code: ClassVar[int] = 422

    def __init__(self, message: str, **details: object) -> None:
        super().__init__(message)
        self.message = message
        self.details = details
        self.headers: dict[str, str] = {}


class UnauthorizedError(ApiError):
    code = "unauthorized"
    status_code = 401


class ForbiddenError(ApiError):
    code = "forbidden"
    status_code = 403


class NotFoundError(ApiError):
    code = "not_found"
    status_code = 404


class VersionConflictError(ApiError):
    code = "version_conflict"
    status_code = 409


class PayloadTooLargeError(ApiError):
    code = "payload_too_large"
    status_code = 413


class DatabaseUnavailableError(ApiError):
    code = "database_unavailable"
    status_code = 503


class StorageFullError(ApiError):
    code = "storage_full"
    status_code = 507


class BusyError(ApiError):
    """Other work has kept the request waiting too long. It has changed nothing."""

    code = "busy"
    status_code = 429

    def __init__(self, message: str) -> None:
        super().__init__(message, retry_after_seconds=RETRY_AFTER_SECONDS)
        self.headers["Retry-After"] = str(RETRY_AFTER_SECONDS)


class RateLimitedError(ApiError):
    code = "rate_limited"
    status_code = 429

    def __init__(self, limit_name: str, retry_after_seconds: int) -> None:
        super().__init__(
            f"Rate limit {limit_name} exceeded; retry after {retry_after_seconds} seconds.",
            retry_after_seconds=retry_after_seconds,
        )
        self.headers["Retry-After"] = str(retry_after_seconds)


class InvalidInputError(ApiError):
    code = "validation_error"

    def __init__(self, field_errors: list[FieldError]) -> None:
        field_names = ", ".join(error.field for error in field_errors)
        super().__init__(f"Invalid value for: {field_names}.", field_errors=field_errors)
        self.field_errors = field_errors


class InvalidFieldError(InvalidInputError):
    """One invalid request field. `field` is its camelCase name."""

    def __init__(self, field: str, code: str, message: str) -> None:
        super().__init__([FieldError(field=field, code=code, message=message)])
