"""Two Keyrack properties, each of which imports the other's export."""

import httpx
import pytest

from keyrack.integrations.icalendar.scheduling import poll_due_feeds
from tests.support.blocks import create_block
from tests.support.clients import read_body
from tests.support.feeds import (
    connect_feed,
    create_direct_stay,
    list_blocks,
    list_double_bookings,
    list_reservations,
)


@pytest.fixture(autouse=True)
def connect_properties(hotel, other_hotel, network, http_client):
    network.handler = httpx.ASGITransport(http_client.app).handle_async_request
    feed = connect_feed(hotel, importUrl=None)
    other_feed = connect_feed(other_hotel, importUrl=feed.export_url)
    read_body(hotel.owner.put(feed.path, {"importUrl": other_feed.export_url}))


@pytest.fixture
def poll_for_half_an_hour(clock, run_job):
    def run_polls():
        for _ in range(6):
            clock.advance_time(minutes=5)
            run_job(poll_due_feeds)

    return run_polls


def list_statuses(hotel):
    return [reservation["status"] for reservation in list_reservations(hotel)]


def test_booking_reaches_the_other_property_without_an_echo(
    hotel, other_hotel, poll_for_half_an_hour
):
    create_direct_stay(hotel)

    poll_for_half_an_hour()

    assert list_statuses(hotel) == list_statuses(other_hotel) == ["confirmed"]
    assert list_double_bookings(hotel) == list_blocks(hotel) == []


def test_cancellation_frees_the_nights_in_both_properties(
    hotel, other_hotel, poll_for_half_an_hour
):
    reservation = create_direct_stay(hotel)
    poll_for_half_an_hour()

    hotel.apply_action(reservation, "cancel")
    poll_for_half_an_hour()

    assert list_statuses(hotel) == list_statuses(other_hotel) == ["cancelled"]
    assert list_blocks(hotel) == list_blocks(other_hotel) == []


def test_block_reaches_the_other_property_without_an_echo(
    hotel, other_hotel, poll_for_half_an_hour
):
    create_block(hotel)

    poll_for_half_an_hour()

    assert len(list_blocks(hotel)) == len(list_blocks(other_hotel)) == 1
