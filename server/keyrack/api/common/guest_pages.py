"""What every route that serves guests' browsers has: limits, the origin check and headers."""

from collections.abc import AsyncIterator, Callable, Coroutine
from contextlib import asynccontextmanager
from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network, ip_address
from typing import Annotated, Any
from urllib.parse import quote, urlsplit

from fastapi import APIRouter, Depends, Request, Response
from fastapi.responses import HTMLResponse
from fastapi.routing import APIRoute

from keyrack.api.common.access import PUBLIC
from keyrack.api.common.dependencies import ClientAddress, RequestContext
from keyrack.core.context import AppContext
from keyrack.core.errors import ForbiddenError
from keyrack.core.rate_limits import RateLimit, enforce_rate_limit
from keyrack.guest_site.language import LANGUAGE_NAMES, negotiate_language
from keyrack.guest_site.rendering import LANGUAGE_PARAMETER, Page

REQUEST_LIMIT = RateLimit("guest_page", max_attempts=240, window=timedelta(minutes=1))
SECURITY_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; frame-ancestors 'none'",
    # With "no-referrer", a form would send "Origin: null".
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex",
}
ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "default": {"description": "An error page", "content": {"text/html": {}}}
}


def add_security_headers(response: Response) -> Response:
    for name, value in SECURITY_HEADERS.items():
        response.headers.setdefault(name, value)
    return response


class GuestPageRoute(APIRoute):
    """`error_handlers` answers the failures of such a route with a page."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_request_with_headers(request: Request) -> Response:
            return add_security_headers(await handle_request(request))

        return handle_request_with_headers


async def build_page(request: Request) -> Page:
    context: AppContext = request.app.state.context
    parameter = request.query_params.get(LANGUAGE_PARAMETER)
    return Page(
        root_path=urlsplit(context.settings.build_public_url("")).path,
        path=quote(request.scope["path"]),
        query=tuple(request.query_params.multi_items()),
        chosen_language=next((item for item in LANGUAGE_NAMES if item == parameter), None),
        default_language=negotiate_language(request.headers.get("Accept-Language", "")),
    )


RequestPage = Annotated[Page, Depends(build_page)]


async def render_error_page(request: Request, error_response: Response) -> Response:
    response = (await build_page(request)).render_error(error_response.status_code)
    for name, value in error_response.headers.items():
        if not name.startswith("content-"):
            response.headers[name] = value
    return add_security_headers(response)


async def get_client_network(address: ClientAddress) -> str:
    """The subject of a rate limit. One IPv6 customer has all addresses of a /64."""
    try:
        parsed_address = ip_address(address)
    except ValueError:
        return address
    if isinstance(parsed_address, IPv6Address):
        return str(parsed_address.ipv4_mapped or IPv6Network((int(parsed_address), 64), False))
    return address


ClientNetwork = Annotated[str, Depends(get_client_network)]


async def refuse_cross_origin_write(request: Request, context: RequestContext) -> None:
    """Prevent CSRF without a token. A request with neither header does not come from a browser."""
    if request.method in ("GET", "HEAD"):
        return
    if fetch_site := request.headers.get("Sec-Fetch-Site"):
        is_same_origin = fetch_site in ("same-origin", "none")
    else:
        hosts = (request.headers.get("Host"), urlsplit(str(context.settings.public_url)).netloc)
        origin = request.headers.get("Origin")
        is_same_origin = origin is None or origin.partition("://")[2] in hosts
    if not is_same_origin:
        raise ForbiddenError("The request comes from another origin.")


@asynccontextmanager
async def admit_request(
    context: AppContext, client: str, *, is_write: bool = False
) -> AsyncIterator[None]:
    """Count the request of `client`, and hold one of the anonymous slots during the block."""
    async with context.anonymous_scheduler.acquire_slot(is_write=is_write):
        await enforce_rate_limit(context, REQUEST_LIMIT, client)
        yield


async def admit_whole_request(
    request: Request, context: RequestContext, client: ClientNetwork
) -> AsyncIterator[None]:
    async with admit_request(context, client, is_write=request.method == "POST"):
        yield


def create_guest_router(*, tag: str, prefix: str = "", holds_slot: bool = True) -> APIRouter:
    """Without `holds_slot`, a route puts its database access in an `admit_request` block."""
    dependencies = [PUBLIC, Depends(refuse_cross_origin_write)]
    if holds_slot:
        dependencies.append(Depends(admit_whole_request, scope="function"))
    return APIRouter(
        prefix=prefix,
        tags=[tag],
        route_class=GuestPageRoute,
        dependencies=dependencies,
        default_response_class=HTMLResponse,
        responses=ERROR_RESPONSES,
    )
