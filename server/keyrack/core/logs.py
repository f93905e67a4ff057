"""The server's log. Every line has a request id, and none has a value that a user sent."""

import logging
import os
import secrets
import traceback
from contextvars import ContextVar

import psycopg

current_request_id: ContextVar[str] = ContextVar("current_request_id", default="-")


def assign_request_id() -> str:
    """Identify the current task, which serves one request or one run of a job, until it ends."""
    request_id = secrets.token_hex(8)
    current_request_id.set(request_id)
    return request_id


def describe_exception(error: BaseException) -> str:
    """Name the type of `error` without its message, which can quote user data or a feed URL."""
    type_name = f"{type(error).__module__}.{type(error).__qualname__}"
    match error:
        case psycopg.OperationalError():
            return f"{type_name}: {str(error).partition('\n')[0]}"
        case psycopg.IntegrityError():
            return f"{type_name}: {error.diag.constraint_name or error.diag.column_name}"
        case OSError(errno=int(number)):
            return f"{type_name}: errno {number} ({os.strerror(number)})"
        case _:
            return type_name


def format_traceback(error: BaseException) -> str:
    """Return the stack of `error`, after those of its cause and its grouped exceptions."""
    cause = error.__cause__ if error.__suppress_context__ else error.__context__
    members = error.exceptions if isinstance(error, BaseExceptionGroup) else ()
    sections = [format_traceback(item) for item in (cause, *members) if item and item is not error]
    stack = "".join(traceback.format_tb(error.__traceback__))
    sections.append(f"Traceback (most recent call last):\n{stack}{describe_exception(error)}")
    return "\n".join(sections)


class LogFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        text = record.getMessage()
        if record.exc_info and record.exc_info[1]:
            text = f"{text.rstrip()}\n{format_traceback(record.exc_info[1])}"
        timestamp = self.formatTime(record, "%Y-%m-%dT%H:%M:%S%z")
        prefix = f"{timestamp} {record.levelname} [{current_request_id.get()}] {record.name}:"
        return "\n".join(f"{prefix} {line}" for line in text.splitlines())


def is_free_of_url(record: logging.LogRecord) -> bool:
    """uvicorn logs the URL of a WebSocket request even when its access log is off."""
    return '"WebSocket %s"' not in str(record.msg)


LOG_CONFIG = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"default": {"()": LogFormatter}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "default"}},
    # At INFO, httpx and uvicorn.access log URLs, which hold feed tokens and guest names.
    "root": {"level": "WARNING", "handlers": ["stderr"]},
    "loggers": {
        "keyrack": {"level": "INFO"},
        "uvicorn.error": {"level": "INFO", "filters": [is_free_of_url]},
    },
}
