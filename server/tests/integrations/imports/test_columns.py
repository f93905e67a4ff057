import pytest

from tests.integrations.imports.support import load_preview


def list_fields(hotel, *headers):
    content = ";".join(["Guest", "Arrival", "Departure", *headers])
    return [column["field"] for column in load_preview(hotel, content)["columns"][3:]]


@pytest.mark.parametrize(
    ("header", "expected_field"),
    [
        ("Cena (z DDV)", "totalPrice"),
        ("Price (EUR/night)", "nightlyPrice"),
        ("Cena (EUR na noč)", "nightlyPrice"),
        ("Cena (na osebo)", None),
        ("Children (ages)", None),
    ],
)
def test_text_in_parentheses_decides_the_field(hotel, header, expected_field):
    assert list_fields(hotel, header) == [expected_field]


@pytest.mark.parametrize("headers", [("Children", "Total", "Price"), ("Otroci", "Skupaj", "Cena")])
def test_total_between_children_and_price_counts_guests(hotel, headers):
    assert list_fields(hotel, *headers) == ["children", "guestCount", "totalPrice"]


def test_total_after_children_is_the_price_if_no_price_follows(hotel):
    assert list_fields(hotel, "Price", "Children", "Total") == [None, "children", "totalPrice"]


@pytest.mark.parametrize(
    "headers",
    [
        "Name,Check in Date,Check out Date,Room Number,Accommodation Total",
        "Name,DateArrival,DateDeparture,HouseName,TotalAmount",
        "Inquirer,Check-in,Check-out,apartment_name,Grand Total",
        "Nombre del huésped,Fecha de inicio,Fecha de finalización,Anuncio,Ganancias",
    ],
)
def test_headers_of_other_systems_are_recognized(hotel, headers):
    fields = [column["field"] for column in load_preview(hotel, headers)["columns"]]

    assert fields == ["mainGuestName", "arrival", "departure", "unit", "totalPrice"]


def test_accommodation_total_is_preferred_to_the_total_with_taxes(hotel):
    assert list_fields(hotel, "Grand Total", "Accommodation Total") == [None, "totalPrice"]


def test_translated_airbnb_export_has_the_airbnb_layout(hotel):
    assert load_preview(hotel, "Código de confirmación,Estado,Ganancias")["layout"] == "airbnb"
