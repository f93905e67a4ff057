"""Stand-ins for the channels' calendars, stored as `dev/storage/feeds/<name>.ics`.

`PUT /dev/feeds/<name>.ics` writes one. A feed reads it from that URL, or without a connection from
`https://<any host>.example/<name>.ics`, which does not depend on the server's port.
"""

from pathlib import Path, PurePosixPath

import httpx
from fastapi import APIRouter, Request, Response

from keyrack.core.network import IpAddress, Network, load_ssl_context

FEED_DIRECTORY = Path(__file__).parents[1] / "storage" / "feeds"
STAND_IN_DOMAIN = ".example"

feed_router = APIRouter(prefix="/dev/feeds", include_in_schema=False)


def save_calendar(name: str, content: bytes) -> None:
    FEED_DIRECTORY.mkdir(parents=True, exist_ok=True)
    (FEED_DIRECTORY / f"{name}.ics").write_bytes(content)


def read_calendar(name: str) -> tuple[int, bytes]:
    """Return the HTTP status code and the body."""
    path = FEED_DIRECTORY / f"{name}.ics"
    return (200, path.read_bytes()) if path.is_file() else (404, b"")


@feed_router.put("/{name}.ics", status_code=204)
async def put_calendar(name: str, request: Request) -> None:
    save_calendar(name, await request.body())


@feed_router.get("/{name}.ics")
def get_calendar(name: str) -> Response:
    status_code, content = read_calendar(name)
    return Response(content, status_code, media_type="text/calendar")


class StandInTransport(httpx.AsyncHTTPTransport):
    async def handle_async_request(self, request: httpx.Request) -> httpx.Response:
        if not request.extensions["sni_hostname"].endswith(STAND_IN_DOMAIN):
            return await super().handle_async_request(request)
        status_code, content = read_calendar(PurePosixPath(request.url.path).stem)
        return httpx.Response(status_code, stream=httpx.ByteStream(content))


class DevFeedNetwork(Network):
    allows_loopback = True

    async def resolve_host(self, host: str) -> list[IpAddress]:
        return await super().resolve_host("localhost" if host.endswith(STAND_IN_DOMAIN) else host)

    def create_transport(self) -> httpx.AsyncBaseTransport:
        return StandInTransport(verify=load_ssl_context())
