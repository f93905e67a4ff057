import pytest

from tests.support.blocks import create_block
from tests.support.clients import read_body
from tests.support.feeds import (
    build_airbnb_closure,
    build_airbnb_stay,
    build_event,
    connect_feed,
    create_direct_stay,
    load_only_reservation,
)
from tests.support.rates import insert_day_rate

PLACEHOLDER = ("2000-01-01", "2000-01-02", "Not available")


def test_export_has_stays_blocks_and_closed_days(airbnb, hotel, database):
    create_direct_stay(hotel, "06-20", "06-23")
    create_block(hotel, "2027-07-01", "2027-07-02")
    insert_day_rate(database, hotel.unit_a_id, "2027-08-01", open=False)
    insert_day_rate(database, hotel.unit_a_id, "2027-08-02", open=False)

    assert airbnb.download_export() == [
        ("06-20", "06-23", "Reserved"),
        ("07-01", "07-03", "Not available"),
        ("08-01", "08-03", "Not available"),
    ]


def test_export_is_an_all_day_calendar(airbnb, hotel, anonymous):
    create_direct_stay(hotel, "06-20", "06-23")

    response = anonymous.get(airbnb.export_url)

    assert response.headers["Content-Type"] == "text/calendar; charset=utf-8"
    assert "\r\nDTSTART;VALUE=DATE:20270620\r\nDTEND;VALUE=DATE:20270623\r\n" in response.text


def test_export_has_no_guest_data(airbnb, hotel, anonymous):
    create_direct_stay(hotel, mainGuestName="Lena", email="lena@example.com", note="Lena is late")

    assert "lena" not in anonymous.get(airbnb.export_url).text.lower()


def test_cancelled_stay_leaves_only_a_past_placeholder(airbnb, hotel):
    hotel.apply_action(create_direct_stay(hotel), "cancel")

    assert airbnb.download_export() == [PLACEHOLDER]


def test_channel_does_not_get_its_own_events(airbnb):
    airbnb.sync_events(build_airbnb_stay(), build_airbnb_closure())

    assert airbnb.download_export() == [PLACEHOLDER]


def test_feed_that_only_exports_omits_the_reservations_of_its_channel(hotel):
    create_direct_stay(hotel, channelId=hotel.find_channel_id("Airbnb"))

    assert connect_feed(hotel, "Airbnb", importUrl=None).download_export() == [PLACEHOLDER]


def test_other_channel_gets_the_bookings_but_not_the_certain_closures(airbnb, booking_com):
    airbnb.sync_events(build_airbnb_stay("06-20", "06-23"), build_airbnb_closure())

    assert booking_com.download_export() == [("06-20", "06-23", "Reserved")]


@pytest.mark.parametrize("summary", ["Blocked", "Blocked by a PMS", "Ana (parking not available)"])
def test_closure_that_may_be_a_stay_is_exported(airbnb, booking_com, summary):
    airbnb.sync_events(build_event("06-20", "06-23", summary, "1"))

    assert booking_com.download_export() == [("06-20", "06-23", "Not available")]


@pytest.mark.parametrize("summary", ["Blocked", "Not available"])
def test_closure_title_is_a_stay_in_a_feed_with_bookings_only(hotel, booking_com, summary):
    feed = connect_feed(hotel, "Direct", bookingsOnly=True)

    feed.sync_events(build_event("06-20", "06-23", summary, "1"))

    assert booking_com.download_export() == [("06-20", "06-23", "Reserved")]


def test_stay_that_the_channel_replaces_with_a_block_is_exported_as_one(airbnb, booking_com):
    airbnb.sync_events(build_event("06-20", "06-23", "Reserved - Ana", "1"))

    airbnb.sync_until_settled(build_event("06-20", "06-23", "Blocked", "2"))

    assert booking_com.download_export() == [("06-20", "06-23", "Not available")]


def test_moved_stay_closes_its_new_unit_on_its_own_channel(airbnb, hotel):
    airbnb.sync_events(build_airbnb_stay("06-20", "06-23"))

    hotel.update_reservation(load_only_reservation(hotel), unitId=hotel.unit_b_id)

    unit_b_feed = connect_feed(hotel, "Airbnb", unitId=hotel.unit_b_id)
    assert unit_b_feed.download_export() == [("06-20", "06-23", "Reserved")]


def test_nights_added_here_are_exported_to_the_channel_of_the_stay(airbnb, hotel):
    airbnb.sync_events(build_airbnb_stay("06-20", "06-23"))

    hotel.update_reservation(load_only_reservation(hotel), departure="2027-06-25")

    assert airbnb.download_export() == [("06-23", "06-25", "Reserved")]


def test_inactive_unit_is_closed_for_two_years(airbnb, hotel, owner):
    read_body(owner.post(f"/units/{hotel.unit_a_id}/deactivate", {"fromDate": "2027-07-01"}))

    assert airbnb.download_export() == [("07-01", "2029-06-12", "Not available")]


def test_download_is_recorded(airbnb):
    airbnb.download_export()

    assert airbnb.load_detail()["lastExportedAt"] == "2027-06-10T10:00:00Z"


def test_replaced_url_stops_working(airbnb, owner, anonymous):
    new_url = read_body(owner.post(f"{airbnb.path}/replace-export-url"))["exportUrl"]

    assert anonymous.get(airbnb.export_url).status_code == 404
    assert anonymous.get(new_url).status_code == 200
