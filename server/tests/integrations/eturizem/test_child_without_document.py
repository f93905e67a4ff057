import pytest

from tests.support.clients import read_body, read_field_errors
from tests.support.registration import build_key, register_guest

CHILD_FIELDS = {
    "firstName": "Zala",
    "lastName": "Novak",
    "birthDate": "2025-02-03",
    "sex": "F",
    "nationality": "SI",
    "documentType": "other",
    "documentKind": "child_without_document",
}


def post_child(hotel, reservation, **fields):
    return hotel.owner.post("/guests", CHILD_FIELDS | {"reservationId": reservation["id"]} | fields)


@pytest.mark.parametrize(
    ("fields", "expected_number"),
    [
        ({}, "--"),
        ({"documentNumber": None}, "--"),
        ({"documentNumber": " "}, "--"),
        ({"documentNumber": "0302025505012"}, "0302025505012"),
    ],
)
def test_child_is_registered_with_or_without_a_number(
    hotel, reservation, eturizem, fields, expected_number
):
    register_guest(hotel, read_body(post_child(hotel, reservation, **fields)))

    row = eturizem.guest_rows[build_key(1)]
    assert (row["vrstaDok"], row["idStDok"]) == ("L", expected_number)


@pytest.mark.parametrize(
    "fields", [{"documentType": "passport"}, {"documentKind": "driving_licence"}]
)
def test_any_document_needs_a_number(hotel, reservation, fields):
    response = post_child(hotel, reservation, documentNumber="", **fields)

    assert read_field_errors(response) == {"documentNumber": "required"}


def test_twins_without_documents_are_two_people_in_the_directory(hotel, reservation):
    post_child(hotel, reservation)
    post_child(hotel, hotel.create_reservation(unitId=hotel.unit_b_id), firstName="Neža")

    contacts = hotel.load_resource("/contacts", {"q": "Novak"})["items"]

    assert sorted(contact["name"] for contact in contacts) == ["Neža Novak", "Zala Novak"]
