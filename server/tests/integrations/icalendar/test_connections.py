import logging

import pytest
from sqlalchemy import func, select

from keyrack.models.feeds import CalendarFeed
from tests.support.clients import PASSWORD, read_field_errors
from tests.support.feeds import (
    build_airbnb_closure,
    build_airbnb_stay,
    build_feed_body,
    connect_feed,
    create_direct_stay,
    list_blocks,
    list_stay_dates,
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


def test_disconnecting_keeps_the_reservations_and_removes_the_blocks(airbnb, hotel, owner):
    airbnb.sync_events(build_airbnb_stay("06-20", "06-23"), build_airbnb_closure("07-01", "07-03"))

    owner.delete(airbnb.path)

    assert (list_stay_dates(hotel), list_blocks(hotel)) == ([("06-20", "06-23")], [])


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
