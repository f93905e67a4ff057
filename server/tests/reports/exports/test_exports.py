import codecs
import re
from decimal import Decimal

import pytest

from keyrack.reports.exports.csv_files import BATCH_ROW_COUNT
from keyrack.reports.exports.periods import ExportKind
from tests.support.bills import add_charge
from tests.support.channels import set_commission
from tests.support.clients import read_field_errors
from tests.support.exports import get_export, load_rows
from tests.support.feeds import connect_feed, load_only_reservation, sync_ranges
from tests.support.statistics import import_stay, load_statistics

KINDS = ["reservations", "nights", "payments"]


def sum_column(rows, header):
    return str(sum(Decimal(row[header]) for row in rows))


def test_empty_export_is_a_byte_order_mark_and_a_header(hotel):
    expected = codecs.BOM_UTF8 + b"Date,Reference,Guest,Type,Method,Amount,Currency\r\n"

    assert get_export(hotel, "payments").content == expected


def test_export_is_a_named_csv_attachment(hotel):
    headers = get_export(hotel, "nights").headers

    assert headers["Content-Type"] == "text/csv; charset=utf-8"
    assert 'filename="nights_2027-06-01_2027-06-30.csv"' in headers["Content-Disposition"]


@pytest.mark.parametrize("kind", KINDS)
def test_name_with_accents_and_delimiters_is_preserved(hotel, kind):
    name = 'Kovačič, Žiga; "Miško"'
    hotel.add_payment(hotel.create_reservation(mainGuestName=name))

    assert load_rows(hotel, kind)[0]["Guest"] == name


@pytest.mark.parametrize(
    ("dialect", "note", "expected_cells"),
    [
        ("comma", "Cot, crib", ',"Cot, crib",'),
        ("comma", "Cot; crib", ",Cot; crib,"),
        ("semicolon", "Cot; crib", ';"Cot; crib";'),
        ("semicolon", "Cot, crib", ";Cot, crib;"),
        ("comma", 'A 60" cot', ',"A 60"" cot",'),
        ("comma", "Cot\n=1+1", ',"Cot\n=1+1",'),
        ("semicolon", "Cot\r=1+1", ';"Cot\r=1+1";'),
        ("semicolon", '@"a";|b', r""";"'@""a"";\|b";"""),
        ("comma", "\t=1+1", ",'=1+1,"),
        ("comma", "=1,2", ""","'=1,2","""),
    ],
)
def test_text_is_quoted_only_where_the_dialect_needs_it(hotel, dialect, note, expected_cells):
    hotel.create_reservation(note=note)

    assert expected_cells in get_export(hotel, "reservations", dialect=dialect).text


@pytest.mark.parametrize("name", ["=1+1", "+1+1", "-1+1", "@SUM(A1)", "%1", "-5"])
def test_formula_stays_text(hotel, name):
    hotel.create_reservation(mainGuestName=name)

    assert load_rows(hotel, "reservations")[0]["Guest"] == f"'{name}"


def test_formula_stays_text_below_an_empty_cell(hotel):
    hotel.create_reservation()
    hotel.create_reservation(arrival="2027-06-20", departure="2027-06-21", phone="+386 41 123 456")

    phones = [row["Phone"] for row in load_rows(hotel, "reservations")]

    assert phones == ["", "'+386 41 123 456"]


def test_pipe_in_a_formula_is_escaped(hotel):
    hotel.create_reservation(mainGuestName="=cmd|calc")

    assert load_rows(hotel, "nights")[0]["Guest"] == r"'=cmd\|calc"


def test_semicolon_dialect_has_decimal_commas(hotel):
    reservation = hotel.create_reservation()
    hotel.add_payment(reservation, amount="80.50", date="2027-06-09")
    hotel.add_payment(reservation, amount="20.25", kind="refund")

    rows = load_rows(hotel, "payments", delimiter=";", dialect="semicolon")

    assert [row["Amount"] for row in rows] == ["80,50", "-20,25"]


def test_semicolon_dialect_has_a_decimal_comma_in_every_amount(hotel):
    reservation = hotel.create_reservation()
    add_charge(hotel, reservation)
    hotel.add_payment(reservation)

    texts = [get_export(hotel, kind, dialect="semicolon").text for kind in ExportKind]

    assert re.findall(r";-?\d+\.\d+[;\r]", "".join(texts)) == []


def test_reservation_row_has_every_booking_field(hotel):
    channel_id = set_commission(hotel, "Booking.com", 15)
    reservation = hotel.create_reservation(
        arrival="2027-06-30",
        departure="2027-07-03",
        adults=1,
        children=1,
        totalPrice="100.00",
        channelId=channel_id,
        externalReference="4711",
        guestCountry="DE",
        phone="040 123 456",
        email="lena@example.com",
        note="Late arrival\nCot",
    )

    assert load_rows(hotel, "reservations") == [
        {
            "Reference": reservation["reference"],
            "Booking number": "4711",
            "Status": "confirmed",
            "Guest": "Lena Hoffmann",
            "Country": "DE",
            "Arrival": "2027-06-30",
            "Departure": "2027-07-03",
            "Nights": "3",
            "Unit": "Unit A",
            "Unit moves": "",
            "Adults": "1",
            "Children": "1",
            "Channel": "Booking.com",
            "Commission %": "15.00",
            "Total price": "100.00",
            "Currency": "EUR",
            "Sold nights in period": "1",
            "Revenue in period": "33.34",
            "Price estimated": "no",
            "Nights released": "no",
            "Created": "2027-06-10 12:00:00",
            "Phone": "040 123 456",
            "E-mail": "lena@example.com",
            "Note": "Late arrival\nCot",
            "Charges": "0.00",
            "Tourist tax": "0.00",
            "Bill": "100.00",
            "Collected by channel": "0.00",
            "Payments": "0.00",
            "Balance": "100.00",
            "Payer": "",
            "Invoice number": "",
            "Cancellation date": "",
        }
    ]


def test_moved_stay_lists_each_move(hotel):
    reservation = hotel.create_reservation(departure="2027-06-15")
    moved = hotel.apply_action(reservation, "move", unitId=hotel.unit_b_id, fromDate="2027-06-12")
    hotel.apply_action(moved, "move", unitId=hotel.unit_a_id, fromDate="2027-06-14")

    [row] = load_rows(hotel, "reservations")

    assert (row["Unit"], row["Unit moves"]) == ("Unit A", "2027-06-12 Unit B\n2027-06-14 Unit A")


def test_cancelled_reservation_is_listed_without_revenue(hotel):
    hotel.apply_action(hotel.create_reservation(), "cancel")

    [row] = load_rows(hotel, "reservations")

    assert (row["Status"], row["Unit"], row["Revenue in period"]) == ("cancelled", "Unit A", "0.00")


def test_stay_converted_to_a_block_is_not_exported(hotel):
    sync_ranges(connect_feed(hotel, "Booking.com"), ("06-20", "06-23"))
    hotel.apply_action(load_only_reservation(hotel), "convert-to-block")

    assert load_rows(hotel, "reservations") == []


@pytest.mark.parametrize(
    ("booked_on", "expected"), [("2027-05-01", "2027-05-01 00:00:00"), ("", "")]
)
def test_imported_stay_has_its_booking_date_as_created(hotel, booked_on, expected):
    import_stay(hotel, "2027-06-20", booked_on=booked_on)

    assert load_rows(hotel, "reservations")[0]["Created"] == expected


def test_nights_add_up_to_the_statistics(hotel):
    set_commission(hotel, "Direct", "12.5")
    hotel.create_reservation(arrival="2027-06-26", departure="2027-07-03", totalPrice="701.03")
    hotel.apply_action(hotel.create_reservation(), "no-show")

    rows = load_rows(hotel, "nights")

    statistics = load_statistics(hotel)
    assert len(rows) == statistics["soldNights"]
    assert sum_column(rows, "Revenue") == statistics["revenue"]
    assert sum_column(rows, "Commission") == statistics["commission"]
    assert sum_column(rows, "Net revenue") == statistics["netRevenue"]


def test_export_longer_than_one_batch_is_complete(hotel):
    for year in (2029, 2030, 2031):
        hotel.create_reservation(arrival=f"{year}-01-01", departure=f"{year + 1}-01-01")

    assert len(load_rows(hotel, "nights", to="2031-12-31")) == 3 * 365 > BATCH_ROW_COUNT


@pytest.mark.parametrize("kind", KINDS)
def test_another_property_is_not_exported(hotel, other_hotel, kind):
    other_hotel.add_payment(other_hotel.create_reservation())

    assert load_rows(hotel, kind) == []


def test_period_over_five_years_is_refused(hotel):
    response = get_export(hotel, "nights", to="2033-01-01")

    assert read_field_errors(response) == {"to": "period_too_long"}
