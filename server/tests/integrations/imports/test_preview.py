import pytest

from tests.integrations.imports.support import (
    AIRBNB_ROW,
    BOOKING_ROW,
    SHEET_ROW,
    list_error_codes,
    list_reservations,
    load_preview,
    pick_fields,
    preview_records,
)
from tests.support.channels import set_commission


def test_row_has_the_reservation_fields(hotel):
    expected = {
        "rowNumber": 2,
        "unitId": hotel.unit_a_id,
        "arrival": "2027-07-03",
        "departure": "2027-07-05",
        "mainGuestName": "Žiga Kovačič",
        "adults": 2,
        "totalPrice": "1200.50",
        "channelName": "Direct",
        "status": "confirmed",
        "errors": [],
    }

    [row] = preview_records(hotel, SHEET_ROW)

    assert pick_fields(row, expected) == expected


def test_preview_writes_nothing(hotel):
    preview_records(hotel, SHEET_ROW)

    assert list_reservations(hotel) == []


@pytest.mark.parametrize(
    ("cells", "expected_code"),
    [
        ({"Guest": ""}, "missing_value"),
        ({"Guest": "x" * 101}, "too_long"),
        ({"Arrival": "31. 6. 2027"}, "invalid_date"),
        ({"Departure": "2027-07-03"}, "invalid_night_count"),
        ({"Nights": "3"}, "night_count_mismatch"),
        ({"Status": "Maybe"}, "unknown_status"),
        ({"Price": "$80"}, "other_currency"),
        ({"Currency": "USD"}, "other_currency"),
        ({"Total (USD)": "80"}, "other_currency"),
        ({"Adults": "3"}, "too_many_guests"),
        ({"Unit": "Attic"}, "unit_not_matched"),
    ],
)
def test_row_problem_is_reported(hotel, cells, expected_code):
    [row] = preview_records(hotel, SHEET_ROW | cells)

    assert list_error_codes(row) == [expected_code]


@pytest.mark.parametrize(
    ("arrival", "departure"), [("2027-07-01", "2027-07-04"), ("2027-07-04", "2027-07-06")]
)
def test_overlap_with_a_stored_reservation_is_reported(hotel, arrival, departure):
    hotel.create_reservation(arrival=arrival, departure=departure)

    [row] = preview_records(hotel, SHEET_ROW)

    assert list_error_codes(row) == ["overlap"]


def test_overlap_within_the_file_names_the_other_row(hotel):
    rows = preview_records(hotel, SHEET_ROW, SHEET_ROW | {"Guest": "Ana Novak"})

    [error] = rows[1]["errors"]
    assert (error["code"], error["otherRowNumber"]) == ("overlap", 2)


def test_back_to_back_rows_do_not_overlap(hotel):
    next_row = SHEET_ROW | {"Arrival": "2027-07-05", "Departure": "2027-07-06"}

    rows = preview_records(hotel, next_row, SHEET_ROW)

    assert [row["outcome"] for row in rows] == ["create", "create"]


def test_repeated_booking_is_reported(hotel):
    rows = preview_records(hotel, AIRBNB_ROW, AIRBNB_ROW)

    assert list(map(list_error_codes, rows)) == [[], ["repeated_row"]]


def test_invalid_email_is_left_out_with_a_warning(hotel):
    [row] = preview_records(hotel, SHEET_ROW | {"E-mail": "ask at arrival"})

    assert (row["outcome"], row["email"]) == ("create", None)
    assert [warning["field"] for warning in row["warnings"]] == ["email"]


def test_zero_adults_become_one(hotel):
    [row] = preview_records(hotel, SHEET_ROW | {"Adults": "0"})

    assert row["adults"] == 1


def test_first_and_last_name_columns_are_joined(hotel):
    [row] = preview_records(hotel, SHEET_ROW | {"Guest": "Ana", "Priimek": "Novak"})

    assert row["mainGuestName"] == "Ana Novak"


def test_last_name_is_not_added_to_a_full_name(hotel):
    [row] = preview_records(hotel, SHEET_ROW | {"Guest": "Ana Novak", "Surname": "NOVAK"})

    assert row["mainGuestName"] == "Ana Novak"


@pytest.mark.parametrize("headers", ["Remarks,Notes", "Notes,Remarks", "Notes,Notes"])
def test_note_columns_are_joined(hotel, headers):
    content = f"Guest,Arrival,Departure,{headers}\nAna,2027-07-03,2027-07-05,Late arrival,Cot"

    [row] = load_preview(hotel, content)["rows"]

    assert row["note"] == "Late arrival\nCot"


def test_several_columns_can_be_assigned_to_the_note(hotel):
    columns = ["mainGuestName", "note", "arrival", "departure", "note", None]

    [row] = preview_records(hotel, SHEET_ROW, columns=columns)

    assert row["note"] == "Unit A\n2"


def test_booker_is_the_guest_of_a_row_without_a_guest_name(hotel):
    [row] = preview_records(hotel, BOOKING_ROW | {"Guest name(s)": ""})

    assert row["mainGuestName"] == "Lena Hoffmann"


def test_night_count_replaces_a_missing_departure(hotel):
    [row] = preview_records(hotel, SHEET_ROW | {"Departure": "", "Nights": "4"})

    assert row["departure"] == "2027-07-07"


def test_nightly_price_is_multiplied_by_the_nights(hotel):
    [row] = preview_records(hotel, SHEET_ROW | {"Price": "", "Price (per night)": "80"})

    assert row["totalPrice"] == "160.00"


def test_missing_price_is_estimated_from_the_rates(hotel):
    [row] = preview_records(hotel, SHEET_ROW | {"Price": ""})

    assert (row["totalPrice"], row["priceEstimated"]) == ("200.00", True)


def test_airbnb_earnings_are_the_price_without_commission(hotel):
    set_commission(hotel, "Airbnb", 15)

    [row] = preview_records(hotel, AIRBNB_ROW)

    assert (row["totalPrice"], row["commissionPct"]) == ("1096.50", "0.00")


def test_row_without_commission_takes_its_channels(hotel):
    set_commission(hotel, "Booking.com", 15)

    [row] = preview_records(hotel, SHEET_ROW | {"Channel": "booking"})

    assert (row["channelName"], row["commissionPct"]) == ("Booking.com", "15.00")


@pytest.mark.parametrize("name", ["airbnb.com", "www.Airbnb.co.uk", "https://www.airbnb.si/"])
def test_domain_name_matches_its_channel(hotel, name):
    [row] = preview_records(hotel, SHEET_ROW | {"Channel": name})

    assert row["channelId"] == hotel.find_channel_id("Airbnb")


def test_overlap_names_the_stored_stay(hotel):
    stored = hotel.create_reservation(
        arrival="2027-07-04", departure="2027-07-06", mainGuestName="Tina Kos"
    )

    [row] = preview_records(hotel, SHEET_ROW)

    expected = {"value": stored["reference"], "otherGuestName": "Tina Kos"}
    assert pick_fields(row["errors"][0], expected) == expected


@pytest.mark.parametrize("separator", [", ", "; ", "\n"])
def test_first_of_several_names_is_the_main_guest_and_all_are_noted(hotel, separator):
    names = separator.join(["Max Hoffmann", *["Maximiliane von Hohenberg"] * 5])

    [row] = preview_records(hotel, BOOKING_ROW | {"Guest name(s)": names, "Remarks": "Cot"})

    assert (row["mainGuestName"], row["note"]) == ("Max Hoffmann", f"Cot\n{names}")


@pytest.mark.parametrize(
    ("record", "header", "name"),
    [(BOOKING_ROW, "Guest name(s)", "de Vries, Tom"), (SHEET_ROW, "Guest", "Ruiz Gil, Ana Sofía")],
)
def test_last_name_before_a_comma_is_not_a_list_of_names(hotel, record, header, name):
    [row] = preview_records(hotel, record | {header: name})

    assert row["mainGuestName"] == name
