import pytest

from tests.support.clients import read_body, read_error
from tests.support.registration import register_guest, reload_guest, set_up_registration


@pytest.fixture
def guest(hotel):
    return hotel.add_guest(hotel.create_reservation())


def put_guest(hotel, guest, headers=None, **fields):
    return hotel.owner.put(f"/guests/{guest['id']}", fields, headers=headers)


def test_edit_increments_version(hotel, guest):
    edited_guest = read_body(put_guest(hotel, guest, version=1, firstName="Mia"))

    assert (guest["version"], edited_guest["version"]) == (1, 2)


def test_edit_without_a_change_keeps_version(hotel, guest):
    assert read_body(put_guest(hotel, guest, version=1, firstName="Lena"))["version"] == 1


def test_registration_keeps_version(hotel, guest):
    set_up_registration(hotel)

    assert register_guest(hotel, guest)["version"] == 1


def test_stale_version_changes_nothing(hotel, guest):
    put_guest(hotel, guest, documentNumber="X99")

    response = put_guest(hotel, guest, version=1, documentNumber="Y11")

    assert read_error(response) == (409, "version_conflict")
    assert reload_guest(hotel, guest)["documentNumber"] == "X99"


def test_conflict_returns_the_latest_guest(hotel, guest):
    latest_guest = read_body(put_guest(hotel, guest, documentNumber="X99"))

    response = put_guest(hotel, guest, version=1, firstName="Mia")

    assert response.json()["latestGuest"] == latest_guest


def test_repeated_edit_is_not_a_conflict(hotel, guest):
    headers = {"Idempotency-Key": "key-1"}
    put_guest(hotel, guest, headers, version=1, firstName="Mia")

    assert read_body(put_guest(hotel, guest, headers, version=1, firstName="Mia"))["version"] == 2
