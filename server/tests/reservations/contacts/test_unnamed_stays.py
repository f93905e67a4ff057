"""A stay from a calendar feed without a guest name is named after its channel."""

import pytest

from tests.integrations.imports.support import SHEET_ROW, import_records
from tests.support.channels import put_channel
from tests.support.clients import read_body
from tests.support.feeds import build_airbnb_stay, connect_feed, load_only_reservation

PHONE = "+49 555 010 2030"


@pytest.fixture
def unnamed_stay(hotel):
    connect_feed(hotel, "Airbnb").sync_events(build_airbnb_stay("06-10", "06-13"))
    return load_only_reservation(hotel)


def list_contacts(hotel):
    return [(item["name"], item["phone"]) for item in hotel.load_resource("/contacts")["items"]]


def test_unnamed_stay_has_no_contact(hotel, unnamed_stay):
    assert list_contacts(hotel) == []


def test_added_phone_creates_no_contact(hotel, unnamed_stay):
    hotel.update_reservation(unnamed_stay, phone=PHONE)

    assert list_contacts(hotel) == []


def test_added_name_creates_a_contact_with_the_earlier_phone(hotel, unnamed_stay):
    stay = hotel.update_reservation(unnamed_stay, phone=PHONE)

    hotel.update_reservation(stay, mainGuestName="Ana Novak")

    assert list_contacts(hotel) == [("Ana Novak", PHONE)]


def test_imported_unnamed_stay_has_no_contact(hotel):
    import_records(hotel, SHEET_ROW | {"Guest": "Airbnb", "Channel": "Airbnb"})

    assert load_only_reservation(hotel)["contactId"] is None


def test_check_in_names_the_stay_after_its_first_guest(hotel, unnamed_stay):
    hotel.add_guest(unnamed_stay)

    assert hotel.apply_action(unnamed_stay, "check-in")["mainGuestName"] == "Lena Hoffmann"


def test_check_in_links_the_stay_to_its_first_guests_contact(hotel, unnamed_stay):
    hotel.add_guest(unnamed_stay)

    stay = hotel.apply_action(unnamed_stay, "check-in")

    [contact] = hotel.load_resource("/contacts")["items"]
    assert stay["contactId"] == contact["id"]


def test_check_in_keeps_a_contact_who_has_the_name_of_the_channel(hotel):
    stay = hotel.create_reservation(mainGuestName="Kompas")
    read_body(put_channel(hotel, "Direct", name="Kompas"))
    hotel.add_guest(stay)

    assert hotel.apply_action(stay, "check-in")["mainGuestName"] == "Kompas"


def test_stay_remains_unnamed_after_its_channel_is_renamed(hotel, unnamed_stay):
    read_body(put_channel(hotel, "Airbnb", name="Lake listing"))

    assert hotel.reload_reservation(unnamed_stay)["isUnnamed"] is True


def test_check_in_names_the_stay_after_its_channel_is_renamed(hotel, unnamed_stay):
    read_body(put_channel(hotel, "Airbnb", name="Lake listing"))
    hotel.add_guest(unnamed_stay)

    assert hotel.apply_action(unnamed_stay, "check-in")["mainGuestName"] == "Lena Hoffmann"


def test_entered_name_clears_is_unnamed(hotel, unnamed_stay):
    assert hotel.update_reservation(unnamed_stay, mainGuestName="Ana Novak")["isUnnamed"] is False
