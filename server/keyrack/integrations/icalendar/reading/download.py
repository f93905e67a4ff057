"""Downloads a feed from an untrusted URL.

Requests go straight to a transport: `httpx.AsyncClient` would log each URL, which is a secret.
"""

import asyncio
import zlib
from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager, suppress
from dataclasses import dataclass
from http import HTTPStatus
from ipaddress import ip_address

import httpx

from keyrack.core.network import IpAddress, Network
from keyrack.integrations.icalendar.errors import FeedError
from keyrack.models.feeds import FeedErrorCode

MAX_SIZE_BYTES = 5 * 1024 * 1024
MAX_REDIRECT_COUNT = 5
MAX_PORT = 65535
# Covers resolution, redirects and the body. It is below the app's request timeout.
TIMEOUT_SECONDS = 10
CONNECT_TIMEOUT_SECONDS = 4

REQUEST_HEADERS = {"User-Agent": "Keyrack", "Accept": "*/*", "Accept-Encoding": "gzip"}
TEMPORARY_CLIENT_ERRORS = (HTTPStatus.REQUEST_TIMEOUT, HTTPStatus.TOO_MANY_REQUESTS)
GZIP_WINDOW_BITS = 16 + zlib.MAX_WBITS


@dataclass(frozen=True)
class Download:
    content: bytes
    etag: str | None
    last_modified: str | None


def is_http_url(url: httpx.URL) -> bool:
    has_valid_port = url.port is None or 0 < url.port <= MAX_PORT
    return url.scheme in ("http", "https") and bool(url.raw_host) and has_valid_port


def parse_ip_literal(url: httpx.URL) -> IpAddress | None:
    with suppress(ValueError):
        return ip_address(url.raw_host.decode())
    return None


async def download_feed(network: Network, url: str, headers: dict[str, str]) -> Download | None:
    """Return None if the server answers the conditional `headers` with 304 Not Modified."""
    try:
        async with asyncio.timeout(TIMEOUT_SECONDS):
            return await follow_redirects(network, httpx.URL(url), headers)
    except (TimeoutError, httpx.TimeoutException):
        raise FeedError(FeedErrorCode.TIMEOUT) from None
    except (OSError, ValueError, httpx.HTTPError, httpx.InvalidURL):
        raise FeedError(FeedErrorCode.UNREACHABLE) from None
    except zlib.error:
        raise FeedError(FeedErrorCode.INVALID_CALENDAR) from None


async def follow_redirects(
    network: Network, url: httpx.URL, headers: dict[str, str]
) -> Download | None:
    for _ in range(MAX_REDIRECT_COUNT + 1):
        async with open_response(network, url, headers) as response:
            if response.status_code == HTTPStatus.NOT_MODIFIED and headers:
                return None
            if not response.has_redirect_location:
                return await read_download(response)
            url = url.join(response.headers["Location"])
    raise FeedError(FeedErrorCode.UNREACHABLE)


async def resolve_permitted_addresses(network: Network, url: httpx.URL) -> list[IpAddress]:
    if not is_http_url(url):
        raise FeedError(FeedErrorCode.FORBIDDEN_ADDRESS)
    literal = parse_ip_literal(url)
    addresses = [literal] if literal else await network.resolve_host(url.raw_host.decode())
    if not all(network.is_permitted(address) for address in addresses):
        raise FeedError(FeedErrorCode.FORBIDDEN_ADDRESS)
    return addresses


@asynccontextmanager
async def open_response(
    network: Network, url: httpx.URL, headers: dict[str, str]
) -> AsyncIterator[httpx.Response]:
    addresses = await resolve_permitted_addresses(network, url)
    requests = [build_pinned_request(url, address, headers) for address in addresses]
    # A shared pool is keyed by IP address, and would reuse a connection verified for another host.
    async with (
        network.create_transport() as transport,
        aclosing(await send_first_reachable(transport, requests)) as response,
    ):
        yield response


def build_pinned_request(
    url: httpx.URL, address: IpAddress, headers: dict[str, str]
) -> httpx.Request:
    """Connect to the checked `address`, because a second resolution could return another one."""
    return httpx.Request(
        "GET",
        url.copy_with(host=str(address)),
        headers={**REQUEST_HEADERS, **headers, "Host": url.netloc.decode()},
        extensions={
            "sni_hostname": url.raw_host.decode(),
            "timeout": {"connect": CONNECT_TIMEOUT_SECONDS},
        },
    )


async def send_first_reachable(
    transport: httpx.AsyncBaseTransport, requests: list[httpx.Request]
) -> httpx.Response:
    for request in requests:
        with suppress(httpx.ConnectError, httpx.ConnectTimeout):
            return await transport.handle_async_request(request)
    raise FeedError(FeedErrorCode.UNREACHABLE)


async def read_download(response: httpx.Response) -> Download:
    if response.is_client_error and response.status_code not in TEMPORARY_CLIENT_ERRORS:
        raise FeedError(FeedErrorCode.NOT_FOUND)
    if response.status_code != HTTPStatus.OK:
        raise FeedError(FeedErrorCode.SERVER_ERROR)
    return Download(
        await read_limited_body(response),
        etag=response.headers.get("ETag"),
        last_modified=response.headers.get("Last-Modified"),
    )


async def read_limited_body(response: httpx.Response) -> bytes:
    """Decompress here, because httpx puts no limit on a decompressed chunk."""
    body = bytearray()
    async for chunk in response.aiter_raw():
        body += chunk
        check_size(len(body))
    if response.headers.get("Content-Encoding") != "gzip":
        return bytes(body)
    content = zlib.decompressobj(GZIP_WINDOW_BITS).decompress(body, MAX_SIZE_BYTES + 1)
    check_size(len(content))
    return content


def check_size(size_bytes: int) -> None:
    if size_bytes > MAX_SIZE_BYTES:
        raise FeedError(FeedErrorCode.TOO_LARGE)
