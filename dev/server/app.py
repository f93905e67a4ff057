"""The server with its development stand-ins."""

from fastapi.middleware.cors import CORSMiddleware
from pydantic import AnyUrl
from starlette.types import ASGIApp

from dev.server.eturizem.server import start_stand_in
from dev.server.feeds import DevFeedNetwork, feed_router
from dev.server.mail import start_smtp_server
from dev.server.sample_documents.router import router as document_photo_router
from dev.server.settings import load_dev_settings
from keyrack.core.context import Runtime
from keyrack.main import create_app


def create_dev_app() -> ASGIApp:
    settings = load_dev_settings()
    settings.smtp_url = start_smtp_server()
    stand_in = start_stand_in(settings.storage_directory / "eturizem")
    settings.eturizem_url = AnyUrl(stand_in.url)
    settings.eturizem_ca_file = stand_in.ca_file
    app = create_app(settings, Runtime(rate_limit_multiplier=1000, feed_network=DevFeedNetwork()))
    app.include_router(feed_router)
    app.include_router(document_photo_router)
    # The browser preview is served from another port. A phone needs no CORS headers.
    return CORSMiddleware(
        app,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
