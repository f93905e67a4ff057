"""Keeps guests' data out of HTTP caches and temporary files."""

from fastapi import FastAPI
from starlette.datastructures import MutableHeaders
from starlette.formparsers import MultiPartParser
from starlette.types import ASGIApp, Message, Receive, Scope, Send

NO_STORE_HEADERS = {"Cache-Control": "no-store"}


class NoStoreMiddleware:
    """Forbids caching by default. A phone's HTTP cache is on its disk, and outlasts a sign-out."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_no_store(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                if "Cache-Control" not in headers:
                    headers.update(NO_STORE_HEADERS)
            await send(message)

        await self.app(scope, receive, send_with_no_store)


def apply_privacy_defaults(app: FastAPI) -> None:
    app.add_middleware(NoStoreMiddleware)
    # 0 keeps an upload of any size in memory. Its route's `max_body_size` is the limit.
    MultiPartParser.spool_max_size = 0
