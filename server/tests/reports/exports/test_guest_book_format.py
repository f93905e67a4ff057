"""The guest book is formatted in Python, and must follow the rules of the other exports."""

import pytest

from tests.support.statistics import JUNE


def export_guest_book(hotel, dialect):
    params = {"propertyId": hotel.id, **JUNE, "dialect": dialect}
    return hotel.owner.get("/registration/guest-book", params).raise_for_status().text


@pytest.mark.parametrize(
    ("last_name", "expected_cells"), [("=cmd|calc", r",'=cmd\|calc,"), ("Kos, Jr", ',"Kos, Jr",')]
)
def test_name_stays_one_text_cell(hotel, last_name, expected_cells):
    reservation = hotel.create_reservation()
    hotel.add_guest(reservation, lastName=last_name)
    hotel.apply_action(reservation, "check-in")

    assert expected_cells in export_guest_book(hotel, "comma")


def test_semicolon_dialect_has_decimal_commas(hotel):
    hotel.create_checked_in_reservation()

    assert ";0,00;" in export_guest_book(hotel, "semicolon")
