import logging
from decimal import Decimal

import pytest
from sqlalchemy import func, select

from keyrack.models.feeds import CalendarFeed
from keyrack.models.reservations import Reservation
from tests.support.clients import PASSWORD, read_body, read_field_errors
from tests.support.feeds import (
    IMPORT_URL,
    build_airbnb_closure,
    build_airbnb_stay,
    build_feed_body,
    connect_feed,
    create_direct_stay,
    list_blocks,
)


def post_feed(hotel, **fields):
    return hotel.owner.post("/calendar-feeds", build_feed_body(hotel, **fields))


@pytest.mark.parametrize(
    ("url", "expected"),
    [
        ("airbnb", "invalid_feed_url"),
        ("ftp://channel.example/a.ics", "invalid_feed_url"),
        ("https://channel.example:99999/a.ics", "invalid_feed_url"),
        ("https://name:password@channel.example/a.ics", "invalid_feed_url"),
        ("http://192.168.1.1/a.ics", "forbidden_feed_address"),
        ("http://[::1]/a.ics", "forbidden_feed_address"),
    ],
)
def test_unusable_url_is_refused(hotel, url, expected):
    assert read_field_errors(post_feed(hotel, importUrl=url)) == {"importUrl": expected}


def test_oversized_body_is_refused(hotel):
    assert post_feed(hotel, importUrl="a" * 300_000).status_code == 413


def test_webcal_url_is_read_over_https(hotel, network):
    connect_feed(hotel, importUrl="webcal://channel.example/a.ics").sync_events()

    assert network.requests[0].url.scheme == "https"


def test_unit_connects_to_a_channel_only_once(hotel, airbnb):
    assert read_field_errors(post_feed(hotel)) == {"unitId": "already_connected"}


@pytest.mark.parametrize(
    ("first_url", "second_url"),
    [
        (IMPORT_URL, IMPORT_URL),
        ("http://channel.example/a.ics?a=1&b=2", "webcal://CHANNEL.example/a.ics?b=2&a=1#top"),
        ("https://www.airbnb.example/ical/1.ics?s=a", "https://sl.airbnb.example/ical/1.ics?s=b"),
    ],
)
def test_address_of_a_booking_site_serves_one_unit(hotel, first_url, second_url):
    connect_feed(hotel, importUrl=first_url)

    response = post_feed(hotel, unitId=hotel.unit_b_id, importUrl=second_url)

    assert read_field_errors(response) == {"importUrl": "feed_url_in_use"}


def test_edit_refuses_the_address_of_another_feed(hotel, owner, airbnb):
    feed = connect_feed(hotel, unitId=hotel.unit_b_id)

    response = owner.put(feed.path, {"importUrl": IMPORT_URL})

    assert read_field_errors(response) == {"importUrl": "feed_url_in_use"}


def test_edit_accepts_the_current_address(owner, airbnb):
    feed = read_body(owner.put(airbnb.path, {"importUrl": IMPORT_URL}))

    assert (feed["importHost"], feed["status"]) == ("channel.example", "pending")


@pytest.mark.parametrize(
    ("event", "expected"), [(build_airbnb_closure(), 201), (build_airbnb_stay(), 422)]
)
def test_personal_calendar_serves_several_units_unless_it_has_bookings(hotel, event, expected):
    connect_feed(hotel, "Direct").sync_events(event)

    response = post_feed(hotel, channel_name="Direct", unitId=hotel.unit_b_id, importUrl=IMPORT_URL)

    assert response.status_code == expected


def test_own_export_address_is_refused(owner, airbnb):
    response = owner.put(airbnb.path, {"importUrl": airbnb.export_url})

    assert read_field_errors(response) == {"importUrl": "own_export_url"}


def test_export_address_of_the_unit_for_another_channel_is_refused(hotel, booking_com):
    response = post_feed(hotel, importUrl=booking_com.export_url)

    assert read_field_errors(response) == {"importUrl": "own_export_url"}


def test_commission_of_a_new_feed_applies_to_its_first_import(hotel, database):
    connect_feed(hotel, commissionPct="15.5").sync_events(build_airbnb_stay())

    assert database.scalar(select(Reservation.commission_pct)) == Decimal("15.5")


def test_feed_without_a_commission_keeps_that_of_its_channel(hotel):
    connect_feed(hotel, commissionPct="15.5")

    connect_feed(hotel, unitId=hotel.unit_b_id)

    channels = {item["name"]: item for item in hotel.load_resource("/channels")["items"]}
    assert channels["Airbnb"]["commissionPct"] == "15.50"


def test_channel_of_another_property_is_refused(hotel, other_hotel):
    response = post_feed(hotel, channelId=other_hotel.find_channel_id("Airbnb"))

    assert read_field_errors(response) == {"channelId": "not_found"}


def test_addresses_are_not_stored_in_readable_form(airbnb, database):
    stored_text = str(database.execute(select(CalendarFeed.__table__)).one()._asdict())

    assert "secret-token" not in stored_text
    assert airbnb.export_url.split("/")[-1].removesuffix(".ics") not in stored_text


def test_only_the_host_of_the_import_url_is_returned(hotel, airbnb):
    [feed] = hotel.load_resource("/calendar-feeds")["items"]

    assert feed["importHost"] == "channel.example"
    assert "secret-token" not in str(feed)


def test_import_url_is_not_logged(airbnb, caplog):
    with caplog.at_level(logging.DEBUG):
        airbnb.sync_events(build_airbnb_stay())

    assert "secret-token" not in caplog.text


def test_deleting_a_channel_removes_its_feeds_and_blocks(airbnb, hotel, owner):
    airbnb.sync_events(build_airbnb_closure("07-01", "07-03"))

    owner.delete(f"/channels/{hotel.find_channel_id('Airbnb')}")

    assert hotel.load_resource("/calendar-feeds")["items"] == list_blocks(hotel) == []


def test_deleting_the_account_removes_its_feeds(airbnb, hotel, owner, database):
    create_direct_stay(hotel, "07-01", "07-03")
    airbnb.download_export()
    airbnb.sync_events(build_airbnb_stay(), build_airbnb_closure())

    owner.post("/account/deletion", {"currentPassword": PASSWORD}).raise_for_status()

    assert database.scalar(select(func.count(CalendarFeed.id))) == 0
