"""Converts every failure to a `{code, message, ...details}` response, or to a page for a guest."""

import errno
import logging
from collections.abc import Awaitable, Callable
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from keyrack.api.common.guest_pages import GuestPageRoute, render_error_page
from keyrack.api.common.privacy import NO_STORE_HEADERS
from keyrack.api.common.request_log import CLIENT_GONE_STATUS_CODE, REQUEST_ID_HEADER
from keyrack.core.database import CONNECTION_ERRORS, is_lock_timeout
from keyrack.core.errors import (
    ApiError,
    BusyError,
    DatabaseUnavailableError,
    InvalidInputError,
    PayloadTooLargeError,
    StorageFullError,
)
from keyrack.core.logs import current_request_id, describe_exception
from keyrack.core.schemas import FieldError

type ErrorHandler = Callable[[Request, Any], Awaitable[Response]]

MAX_FIELD_ERROR_COUNT = 100

logger = logging.getLogger(__name__)


def build_error_response(error: ApiError) -> JSONResponse:
    details = {to_camel(name): to_jsonable_python(value) for name, value in error.details.items()}
    body = {"code": error.code, "message": error.message, **details}
    return JSONResponse(body, error.status_code, error.headers)


async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    return build_error_response(error)


async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    # The rejected input is omitted, because it can be a password or a document number.
    field_errors = [
        FieldError(
            field=".".join(str(part) for part in item["loc"][1:]) or item["loc"][0],
            code=item["type"],
            message=item["msg"],
        )
        for item in error.errors()[:MAX_FIELD_ERROR_COUNT]
    ]
    return build_error_response(InvalidInputError(field_errors))


async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
    body = {"code": HTTPStatus(error.status_code).name.lower(), "message": error.detail}
    return JSONResponse(body, error.status_code, error.headers)


async def handle_connection_error(_request: Request, error: Exception) -> JSONResponse:
    if is_lock_timeout(error):
        return build_error_response(BusyError("Another change holds a lock that this one needs."))
    logger.error("PostgreSQL is unavailable: %s", describe_exception(error.__cause__ or error))
    return build_error_response(DatabaseUnavailableError("PostgreSQL does not answer."))


async def handle_os_error(_request: Request, error: OSError) -> JSONResponse:
    if error.errno not in (errno.ENOSPC, errno.EDQUOT):
        raise error
    logger.error("A file cannot be written: %s", describe_exception(error))
    return build_error_response(StorageFullError("The server's disk is full."))


async def handle_disconnect(_request: Request, _error: ClientDisconnect) -> Response:
    return Response(status_code=CLIENT_GONE_STATUS_CODE)


async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    body = {"code": "internal_error", "message": "Internal server error."}
    # This handler runs outside all middleware, which adds these headers to other responses.
    headers = {REQUEST_ID_HEADER: current_request_id.get(), **NO_STORE_HEADERS}
    return JSONResponse(body, 500, headers)


class PayloadTooLargeMiddleware:
    """Replaces the plain-text response of Starlette's body size limit with an API error."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_too_large = False

        async def send_unless_too_large(message: Message) -> None:
            nonlocal is_too_large
            if message["type"] == "http.response.start":
                is_too_large = message["status"] == PayloadTooLargeError.status_code
            if not is_too_large:
                await send(message)

        await self.app(scope, receive, send_unless_too_large)
        if is_too_large:
            error = PayloadTooLargeError(f"The request exceeds the size limit of {scope['path']}.")
            await build_error_response(error)(scope, receive, send)


def add_error_page(handle_error: ErrorHandler) -> ErrorHandler:
    async def handle_error_of_route(request: Request, error: Exception) -> Response:
        response = await handle_error(request, error)
        if not isinstance(request.scope.get("route"), GuestPageRoute):
            return response
        if isinstance(error, BusyError) or is_lock_timeout(error):
            # A page has no error code, and its status 429 blames the visitor's own attempts.
            response.status_code = HTTPStatus.SERVICE_UNAVAILABLE
        return await render_error_page(request, response)

    return handle_error_of_route


def register_error_handlers(app: FastAPI) -> None:
    handlers: dict[type[Exception], ErrorHandler] = {
        ApiError: handle_api_error,
        RequestValidationError: handle_validation_error,
        HTTPException: handle_http_error,
        **dict.fromkeys(CONNECTION_ERRORS, handle_connection_error),
        OSError: handle_os_error,
        ClientDisconnect: handle_disconnect,
        Exception: handle_unexpected_error,
    }
    for error_type, handle_error in handlers.items():
        app.add_exception_handler(error_type, add_error_page(handle_error))
    app.add_middleware(PayloadTooLargeMiddleware)
