"""Visitors of a booking page race across two server processes."""

import re
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from urllib.parse import urlsplit

import pytest

from tests.support.booking_page import (
    build_selection_query,
    post_details,
    submit_form,
    update_page,
)
from tests.support.guest_messages import store_reply_address
from tests.support.guest_pages import read_page_text
from tests.support.processes import wait_until

VISITOR_COUNT = 100


@pytest.fixture
def open_order_pages(hotel, database, http_client, smtp_server):
    """Return a function that opens the mailed links of `count` visitors who chose one unit."""
    store_reply_address(database, hotel)
    path = urlsplit(update_page(hotel, isEnabled=True)["url"]).path

    def open_pages(count):
        for index in range(count):
            post_details(hotel, build_selection_query(hotel), path, email=f"{index}@example.com")
        wait_until(lambda: len(list_links()) == count)
        return [http_client.get(link) for link in list_links()]

    def list_links():
        text = " ".join(message.get_content() for message in smtp_server.messages)
        return re.findall(rf"{path}/orders/\S+", text)

    return open_pages


def submit_at_once(order_pages, servers):
    with ThreadPoolExecutor(len(order_pages)) as executor:
        orders = [
            executor.submit(submit_form, servers[index % 2].http_client, page, False)
            for index, page in enumerate(order_pages)
        ]
    return [order.result() for order in orders]


def test_100_orders_of_the_last_unit_give_one_booking_and_99_refusals(
    hotel, open_order_pages, server, second_server
):
    responses = submit_at_once(open_order_pages(VISITOR_COUNT), [server, second_server])

    refusals = [response for response in responses if response.status_code == 409]
    assert Counter(response.status_code for response in responses) == {303: 1, 409: 99}
    assert all("Sorry, this is no longer" in read_page_text(item, 409) for item in refusals)
    assert len(hotel.load_resource("/reservations")["items"]) == 1


def test_simultaneous_repeats_of_one_order_give_one_booking(
    hotel, open_order_pages, server, second_server
):
    responses = submit_at_once(open_order_pages(1) * 8, [server, second_server])

    assert len({response.headers["Location"] for response in responses}) == 1
    assert len(hotel.load_resource("/reservations")["items"]) == 1
