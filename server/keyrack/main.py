"""Assembles the ASGI application."""

from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from keyrack.core.context import AppContext, Runtime
from keyrack.core.error_handlers import register_error_handlers
from keyrack.core.features import import_feature_modules
from keyrack.core.request_log import RequestLogMiddleware
from keyrack.core.scheduler import Job, start_scheduler
from keyrack.core.schemas import ErrorResponse
from keyrack.core.settings import Settings, load_settings
from keyrack.live_updates.hub import Hub
from keyrack.live_updates.listener import EventListener

# An upload route sets its own `max_body_size`.
MAX_BODY_SIZE_BYTES = 256 * 1024

ALL_JOBS = tuple(job for module in import_feature_modules("jobs") for job in module.JOBS)


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    scheduler = start_scheduler(app.state.context, app.state.jobs)
    app.state.event_listener = EventListener(Hub(app.state.context))
    yield
    scheduler.shutdown()
    await app.state.event_listener.stop_listening()
    await app.state.context.close_connections()


def build_api() -> FastAPI:
    """Build the routes and middleware, which need no settings and define the OpenAPI document."""
    app = FastAPI(
        title="Keyrack",
        version=version("keyrack"),
        lifespan=manage_resources,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
        # Both documentation pages load scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
    )
    register_error_handlers(app)
    app.add_middleware(GZipMiddleware, compresslevel=3)
    app.add_middleware(RequestLogMiddleware)
    for module in import_feature_modules("router"):
        app.include_router(module.router, max_body_size=MAX_BODY_SIZE_BYTES)
    return app


def create_app(settings: Settings, runtime: Runtime, jobs: Sequence[Job] = ALL_JOBS) -> FastAPI:
    app = build_api()
    app.state.context = AppContext(settings, runtime)
    app.state.jobs = jobs
    return app


def create_production_app() -> FastAPI:
    return create_app(load_settings(), Runtime())
