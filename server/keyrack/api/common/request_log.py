"""Gives each request an id and one line in the log."""

import logging
import time

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from keyrack.core.logs import assign_request_id

REQUEST_ID_HEADER = "X-Request-Id"
# nginx's code for a request that its client has abandoned.
CLIENT_GONE_STATUS_CODE = 499

logger = logging.getLogger(__name__)


def log_request(scope: Scope, status_code: int, duration_seconds: float) -> None:
    # The route's template replaces the URL, which can hold a token, an invite code or a name.
    route_path = scope["route"].path if "route" in scope else "-"
    client_address = scope["client"][0] if scope.get("client") else "-"
    logger.info(
        "%s %s %s %d %.0f ms",
        client_address,
        scope["method"],
        route_path,
        status_code,
        duration_seconds * 1000,
    )


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        request_id = assign_request_id()
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        start_time = time.perf_counter()
        # A streamed response ends without a start if its client has gone.
        status_code = CLIENT_GONE_STATUS_CODE

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message)[REQUEST_ID_HEADER] = request_id
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        except Exception:
            # It is answered outside this middleware.
            status_code = 500
            raise
        finally:
            log_request(scope, status_code, time.perf_counter() - start_time)
