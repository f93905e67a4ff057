"""The address guard and the limits, with a fake resolver and transport."""

import asyncio
import gzip
from ipaddress import ip_address

import httpx
import pytest

from keyrack.integrations.icalendar.errors import FeedError
from keyrack.integrations.icalendar.reading import download
from tests.support.feeds import IMPORT_URL
from tests.support.network import PUBLIC_ADDRESS, FakeNetwork, build_response

NON_PUBLIC_ADDRESSES = [
    "127.0.0.1",
    "0.0.0.0",
    "10.0.0.8",
    "172.16.0.1",
    "192.168.1.1",
    "169.254.10.10",
    "100.64.0.1",
    "224.0.0.1",
    "::1",
    "fd00::1",
    "fe80::1",
    "fec0::1",
    "::ffff:10.0.0.8",
    "2002:a00:8::1",
    "64:ff9b::a00:8",
]


@pytest.fixture
def network():
    return FakeNetwork()


def download_content(network, url=IMPORT_URL):
    return asyncio.run(download.download_feed(network, url, {})).content


def read_error_code(network):
    with pytest.raises(FeedError) as error:
        download_content(network)
    return error.value.code


@pytest.mark.parametrize("address", NON_PUBLIC_ADDRESSES)
def test_host_with_a_non_public_address_is_refused_without_a_request(network, address):
    network.addresses_by_host["channel.example"] = [PUBLIC_ADDRESS, address]

    assert read_error_code(network) == "forbidden_address"
    assert network.requests == []


@pytest.mark.parametrize(
    "location", ["https://internal.example/", "http://10.0.0.8/", "ftp://a.example"]
)
def test_redirect_to_a_forbidden_location_is_not_followed(network, location):
    network.addresses_by_host["internal.example"] = ["192.168.1.1"]
    network.set_response(302, headers={"Location": location})

    assert read_error_code(network) == "forbidden_address"
    assert len(network.requests) == 1


def test_allowing_loopback_does_not_allow_private_addresses(network):
    network.allows_loopback = True

    assert network.is_permitted(ip_address("127.0.0.1"))
    assert not network.is_permitted(ip_address("10.0.0.8"))


def test_request_goes_to_the_checked_address_under_the_original_host_name(network):
    network.set_response()

    download_content(network)

    [request] = network.requests
    assert network.resolved_hosts == ["channel.example"]
    assert request.url.host == PUBLIC_ADDRESS
    assert request.headers["Host"] == request.extensions["sni_hostname"] == "channel.example"


def test_next_address_is_tried_when_the_first_is_unreachable(network):
    def refuse_ipv6(request):
        if request.url.host != PUBLIC_ADDRESS:
            raise httpx.ConnectError("No route to host.")
        return build_response(content=b"calendar")

    network.addresses_by_host["channel.example"] = ["2606:2800:220:1::1", PUBLIC_ADDRESS]
    network.handler = refuse_ipv6

    assert download_content(network) == b"calendar"


def test_relative_redirect_is_followed(network):
    responses = [
        build_response(301, headers={"Location": "/new.ics"}),
        build_response(content=b"calendar"),
    ]
    network.handler = lambda _request: responses.pop(0)

    assert download_content(network) == b"calendar"


def test_redirect_loop_ends(network):
    network.set_response(302, headers={"Location": IMPORT_URL})

    assert read_error_code(network) == "unreachable"


def test_body_over_5_mb_is_refused(network):
    network.set_response(content=bytes(download.MAX_SIZE_BYTES + 1))

    assert read_error_code(network) == "too_large"


def test_gzip_body_is_decompressed(network):
    network.set_response(200, gzip.compress(b"calendar"), {"Content-Encoding": "gzip"})

    assert download_content(network) == b"calendar"


def test_gzip_body_that_expands_over_5_mb_is_refused(network):
    content = gzip.compress(bytes(download.MAX_SIZE_BYTES + 1))
    network.set_response(200, content, {"Content-Encoding": "gzip"})

    assert read_error_code(network) == "too_large"


def test_server_that_never_answers_times_out(network, monkeypatch):
    monkeypatch.setattr(download, "TIMEOUT_SECONDS", 0)
    network.handler = lambda _request: asyncio.Event().wait()

    assert read_error_code(network) == "timeout"


@pytest.mark.parametrize(
    ("status_code", "expected"),
    [(403, "not_found"), (404, "not_found"), (429, "server_error"), (503, "server_error")],
)
def test_error_status_has_an_error_code(network, status_code, expected):
    network.set_response(status_code)

    assert read_error_code(network) == expected
