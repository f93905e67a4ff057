import asyncio
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from sqlalchemy import text

from keyrack.api.common.guest_pages import REQUEST_LIMIT, get_client_network
from keyrack.api.stay_page import PDF_LIMIT
from keyrack.core.concurrency import ConcurrencyLimit
from keyrack.core.rate_limits import RateLimitCounter
from keyrack.core.tables import Base
from keyrack.guest_site.stay.linked_stay import WRITE_LIMIT
from tests.support.guest_pages import parse_page, read_page_text
from tests.support.processes import wait_until
from tests.support.stay_page import create_link, get_page, post_guest_form, submit_guest

SUBPATHS = ["", "/bill.pdf", "/arrival", f"/guests/{uuid4()}"]


@pytest.fixture
def reservation(hotel):
    return hotel.create_reservation()


@pytest.fixture
def path(hotel, reservation):
    return create_link(hotel, reservation)


def dump_tables(database):
    names = Base.metadata.tables.keys() - {RateLimitCounter.__tablename__}
    return {name: database.execute(text(f'SELECT * FROM "{name}"')).all() for name in names}


def test_get_and_head_change_nothing(hotel, http_client, reservation, path, database):
    submission = submit_guest(hotel, reservation)
    subpaths = [*SUBPATHS, f"/guests/{submission['id']}", f"/guests/{submission['id']}/removal"]
    tables = dump_tables(database)

    for subpath in subpaths:
        http_client.get(path + subpath)
        http_client.head(path + subpath)

    assert dump_tables(database) == tables


@pytest.mark.parametrize("subpath", [*SUBPATHS, "x"], ids=lambda subpath: subpath[:8])
def test_response_is_private(hotel, path, subpath):
    headers = get_page(hotel, path + subpath).headers

    assert headers["Cache-Control"] == "no-store"
    assert headers["X-Robots-Tag"] == "noindex"
    assert headers["Referrer-Policy"] == "same-origin"
    assert headers["Content-Security-Policy"].startswith("default-src 'none'")
    assert "Set-Cookie" not in headers


def test_page_loads_only_from_this_server(hotel, path):
    urls = parse_page(get_page(hotel, path)).xpath("//link/@href | //@src")

    assert {url[:6] for url in urls} == {"/site/", "data:,"}


@pytest.mark.parametrize(
    ("headers", "status_code"),
    [
        ({"Sec-Fetch-Site": "same-origin"}, 200),
        ({"Sec-Fetch-Site": "same-site"}, 403),
        ({"Sec-Fetch-Site": "cross-site", "Origin": "http://testserver"}, 403),
        ({"Origin": "http://testserver"}, 200),
        ({"Origin": "http://localhost:8000"}, 200),
        ({"Origin": "http://testserver.example"}, 403),
        ({"Origin": "null"}, 403),
    ],
)
def test_form_is_accepted_only_from_the_same_origin(hotel, path, headers, status_code):
    assert post_guest_form(hotel, path, headers=headers).status_code == status_code


def test_link_from_another_site_opens(http_client, path):
    response = http_client.get(path, headers={"Sec-Fetch-Site": "cross-site"})

    assert "See you today, Lena" in read_page_text(response)


def test_client_over_its_limit_gets_a_page_that_says_so(hotel, path, exhaust_limit):
    exhaust_limit(REQUEST_LIMIT, "testclient")

    response = get_page(hotel, path)

    assert "Too many attempts" in read_page_text(response, 429)
    assert response.headers["Retry-After"] == "60"


def test_writes_of_one_link_are_limited(hotel, reservation, path, exhaust_limit):
    exhaust_limit(WRITE_LIMIT, reservation["id"])

    assert post_guest_form(hotel, path).status_code == 429


def test_pdfs_of_one_link_are_limited(hotel, reservation, path, exhaust_limit):
    exhaust_limit(PDF_LIMIT, reservation["id"])

    assert get_page(hotel, f"{path}/bill.pdf").status_code == 429


@pytest.mark.parametrize(
    ("address", "expected"),
    [
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("192.0.2.1", "192.0.2.1"),
    ],
)
def test_ipv6_clients_are_counted_by_network(address, expected):
    assert asyncio.run(get_client_network(address)) == expected


def test_request_beyond_the_queue_is_refused_at_once(hotel, context, path):
    context.anonymous_scheduler.connection_limit = ConcurrencyLimit(
        max_running_count=0, max_waiting_count=0
    )

    assert "We are busy right now" in read_page_text(get_page(hotel, path), 503)


def test_waiting_guests_leave_connections_for_the_desk(hotel, http_client, context, path):
    request_count = context.engine.pool.size() + 5
    limit = ConcurrencyLimit(max_running_count=0, max_waiting_count=request_count)
    context.anonymous_scheduler.connection_limit = limit

    with ThreadPoolExecutor(request_count) as executor:
        futures = [executor.submit(get_page, hotel, path) for _ in range(request_count)]
        try:
            wait_until(lambda: limit.waiting_count == request_count)
            dashboard = hotel.load_resource("/dashboard")
        finally:
            http_client.portal.call(limit.semaphore.release)

    assert len(dashboard["arrivals"]) == 1
    assert {future.result().status_code for future in futures} == {200}
