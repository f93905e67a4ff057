"""The server with its development stand-ins."""

from fastapi.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from dev.server.settings import load_dev_settings
from keyrack.core.context import Runtime
from keyrack.main import create_app


def create_dev_app() -> ASGIApp:
    app = create_app(load_dev_settings(), Runtime(rate_limit_multiplier=1000))
    # The browser preview is served from another port. A phone needs no CORS headers.
    return CORSMiddleware(
        app,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
