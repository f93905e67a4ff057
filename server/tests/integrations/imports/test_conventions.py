import pytest

from tests.integrations.imports.support import (
    AIRBNB_ROW,
    BOOKING_ROW,
    SHEET_ROW,
    build_csv,
    list_error_codes,
    load_preview,
    preview_records,
)

AMBIGUOUS_ROW = SHEET_ROW | {"Arrival": "07/08/2027", "Departure": "09/08/2027"}


@pytest.mark.parametrize(("start", "end"), [("03/07/2027", "05/07/2027"), ("7/3/2027", "7/5/2027")])
def test_night_count_decides_the_date_order(hotel, start, end):
    [row] = preview_records(hotel, AIRBNB_ROW | {"Start date": start, "End date": end})

    assert (row["arrival"], row["departure"]) == ("2027-07-03", "2027-07-05")


def test_unambiguous_row_decides_the_date_order_if_the_others_agree(hotel):
    ambiguous_row = SHEET_ROW | {"Arrival": "07/08/2027", "Departure": "07/10/2027"}
    month_first_row = SHEET_ROW | {"Arrival": "12/20/2027", "Departure": "12/22/2027"}

    rows = preview_records(hotel, ambiguous_row, month_first_row)

    assert rows[0]["arrival"] == "2027-07-08"


@pytest.mark.parametrize(
    ("arrival", "departure"),
    [("02/09/2027", "05/08/2027"), ("03/04/2027", "05/14/2027"), ("10/10/2027", "10/14/2027")],
)
def test_one_mistyped_row_does_not_decide_the_date_order(hotel, arrival, departure):
    mistyped_row = SHEET_ROW | {"Arrival": arrival, "Departure": departure}

    preview = load_preview(hotel, build_csv(AMBIGUOUS_ROW, mistyped_row))

    assert preview["dateAmbiguity"]["value"] == "07/08/2027"


def test_one_mistyped_arrival_without_departures_does_not_decide_the_date_order(hotel):
    content = "Guest,Arrival,Nights\nAna,07/08/2027,2\nTina,05/14/2027,2"

    assert load_preview(hotel, content)["dateAmbiguity"]["value"] == "07/08/2027"


def test_preview_names_both_readings_of_an_ambiguous_date(hotel):
    preview = load_preview(hotel, build_csv(AMBIGUOUS_ROW))

    assert preview["dateAmbiguity"] == {
        "rowNumber": 2,
        "value": "07/08/2027",
        "readings": {"day_first": "2027-08-07", "month_first": "2027-07-08"},
    }


def test_ambiguous_date_is_not_guessed(hotel):
    [row] = preview_records(hotel, AMBIGUOUS_ROW)

    assert (row["arrival"], set(list_error_codes(row))) == (None, {"ambiguous_date"})


def test_date_order_option_resolves_the_ambiguity(hotel):
    [row] = preview_records(hotel, AMBIGUOUS_ROW, dateOrder="day_first")

    assert (row["arrival"], row["errors"]) == ("2027-08-07", [])


def test_decimal_comma_elsewhere_makes_a_point_group_digits(hotel):
    rows = preview_records(hotel, SHEET_ROW | {"Price": "1.200"}, SHEET_ROW | {"Price": "80,50"})

    assert rows[0]["totalPrice"] == "1200.00"


def test_three_decimals_in_an_own_sheet_are_not_guessed(hotel):
    rows = preview_records(hotel, SHEET_ROW | {"Price": "1.200"}, SHEET_ROW | {"Price": "80.50"})

    assert list_error_codes(rows[0]) == ["ambiguous_amount"]


def test_decimal_separator_option_resolves_the_ambiguity(hotel):
    [row] = preview_records(hotel, SHEET_ROW | {"Price": "1.200"}, decimalSeparator=",")

    assert row["totalPrice"] == "1200.00"


def test_three_decimals_from_booking_com_are_decimals(hotel):
    [row] = preview_records(hotel, BOOKING_ROW | {"Price": "126.631 EUR"})

    assert row["totalPrice"] == "126.63"
