"""Contacts and reservations that were stored before the spelling keys are found by them."""

from pathlib import Path

import pytest

from tests.migrations.upgrades import create_upgraded_database, sign_in_owner
from tests.support.clients import read_body
from tests.support.hotel import load_hotel

DUMP_FILE = Path(__file__).with_name("dumps") / "0017.sql"
STORED_PERSON_SQL = """
    UPDATE public.contact
    SET name = 'Jörg Müller', phone = '+386 41 555 001', phone_key = 'jorg muller|38641555001'
    WHERE name = 'Lena Hoffmann';
    UPDATE public.reservation SET main_guest_name = 'Jörg Müller', phone = '+386 41 555 001'
    WHERE main_guest_name = 'Lena Hoffmann'
"""


@pytest.fixture(scope="module")
def upgraded_database_url():
    with create_upgraded_database(DUMP_FILE, STORED_PERSON_SQL) as database_url:
        yield database_url


@pytest.fixture
def hotel(anonymous):
    owner = sign_in_owner(anonymous, "owner@example.com")
    return load_hotel(owner, read_body(owner.get("/properties"))["items"][0]["id"])


@pytest.mark.parametrize("path", ["/contacts", "/reservations"])
@pytest.mark.parametrize("search_text", ["Mueller", "041 555 001"])
def test_a_stored_person_is_found_by_the_new_keys(hotel, path, search_text):
    assert hotel.load_resource(path, {"q": search_text})["items"] != []


def test_a_new_booking_joins_a_stored_contact_by_the_new_keys(hotel):
    reservation = hotel.create_reservation(
        arrival="2028-03-01",
        departure="2028-03-05",
        mainGuestName="JOERG MUELLER",
        phone="041 555 001",
    )

    assert reservation["stayNumber"] > 1
