import pytest
from sqlalchemy import select

from keyrack.models.guests import Guest
from tests.support.clients import read_body
from tests.support.hotel import GUEST_FIELDS

DOCUMENT_NUMBER = GUEST_FIELDS["documentNumber"]
BIRTH_DATE = GUEST_FIELDS["birthDate"]


@pytest.fixture
def guest(hotel):
    return hotel.add_guest(hotel.create_reservation())


@pytest.mark.usefixtures("guest")
def test_the_document_number_is_not_stored_in_plain_text(database):
    row = database.execute(select(Guest.__table__)).one()

    assert DOCUMENT_NUMBER not in repr(tuple(row))


@pytest.mark.parametrize(
    ("document_number", "expected_suffix"), [("C01X00T47", "0T47"), ("AB12", "12"), ("7", "")]
)
def test_the_detail_shows_only_a_suffix(hotel, document_number, expected_suffix):
    reservation = hotel.create_reservation()
    hotel.add_guest(reservation, documentNumber=document_number)

    [summary] = hotel.reload_reservation(reservation)["guests"]

    assert summary["documentNumberSuffix"] == expected_suffix
    assert summary.keys().isdisjoint({"documentNumber", "birthDate"})


def test_the_history_holds_no_document_number_or_birth_date(hotel, guest):
    changes = {"documentNumber": "L9Z55K821", "birthDate": "1990-07-21"}
    read_body(hotel.owner.put(f"/guests/{guest['id']}", guest | changes))

    history = str(hotel.load_resource(f"/reservations/{guest['reservationId']}/history"))

    for value in (DOCUMENT_NUMBER, BIRTH_DATE, *changes.values()):
        assert value not in history


@pytest.mark.parametrize(
    ("field", "value"), [("documentNumber", "L9Z55K821" * 5), ("birthDate", "2031-07-21")]
)
def test_an_error_does_not_repeat_the_refused_value(hotel, guest, field, value):
    response = hotel.owner.put(f"/guests/{guest['id']}", guest | {field: value})

    assert response.status_code == 422
    assert value not in response.text
