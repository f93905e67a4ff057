import pytest

from tests.integrations.imports.support import (
    AIRBNB_ROW,
    SHEET_ROW,
    build_csv,
    import_records,
    list_error_codes,
    load_preview,
    preview_records,
)
from tests.support.statistics import load_statistics

UNKNOWN_STATUS_ROW = SHEET_ROW | {"Status": "Dropped"}


@pytest.mark.parametrize(
    ("name", "expected_status"),
    [
        ("Confirmada", "confirmed"),
        ("Bestätigt", "confirmed"),
        ("Check-Out", "checked_out"),
        ("Zakończona", "checked_out"),
        ("Ancien voyageur", "checked_out"),
        ("Cancelación por parte del viajero", "cancelled"),
        ("Vom Gast storniert", "cancelled"),
        ("Annulée par le voyageur", "cancelled"),
        ("Otkazano", "cancelled"),
        ("Nicht erschienen", "no_show"),
    ],
)
def test_status_is_read_in_the_languages_of_the_channels(hotel, name, expected_status):
    [row] = preview_records(hotel, SHEET_ROW | {"Arrival": "2027-06-09", "Status": name})

    assert row["status"] == expected_status


def test_requested_cancellation_is_not_read_as_cancelled(hotel):
    [row] = preview_records(hotel, SHEET_ROW | {"Status": "Cancellation requested"})

    assert list_error_codes(row) == ["unknown_status"]


def test_unknown_status_is_listed_once(hotel):
    content = build_csv(UNKNOWN_STATUS_ROW, SHEET_ROW | {"Status": "DROPPED"})

    status_names = load_preview(hotel, content)["statusNames"]

    assert status_names == [{"name": "Dropped", "rowCount": 2, "status": None}]


def test_owner_maps_an_unknown_status(hotel):
    [row] = preview_records(hotel, UNKNOWN_STATUS_ROW, statusesByName={"Dropped": "cancelled"})

    assert (row["status"], row["errors"]) == ("cancelled", [])


def test_symbols_are_mapped_separately(hotel):
    records = [SHEET_ROW | {"Status": "✓"}, SHEET_ROW | {"Status": "✗"}]

    rows = preview_records(hotel, *records, statusesByName={"✓": "confirmed", "✗": "cancelled"})

    assert [row["status"] for row in rows] == ["confirmed", "cancelled"]


def test_last_mapping_of_a_status_is_remembered(hotel):
    for status in ("no_show", "cancelled"):
        import_records(hotel, UNKNOWN_STATUS_ROW, statusesByName={"Dropped": status})

    [row] = preview_records(hotel, UNKNOWN_STATUS_ROW | {"Guest": "Ana Novak"})

    assert row["status"] == "cancelled"


def test_mapping_does_not_apply_to_another_property(hotel, other_hotel):
    import_records(other_hotel, UNKNOWN_STATUS_ROW, statusesByName={"Dropped": "cancelled"})

    [row] = preview_records(hotel, UNKNOWN_STATUS_ROW)

    assert list_error_codes(row) == ["unknown_status"]


def test_cancellation_in_an_unassigned_column_gives_a_warning(hotel):
    [row] = preview_records(hotel, SHEET_ROW | {"Situation": "Cancelled"})

    assert [warning["code"] for warning in row["warnings"]] == ["unassigned_status"]


def test_cancelled_group_beyond_the_capacity_counts_as_a_cancellation(hotel):
    group = SHEET_ROW | {"Guest": "Choir", "Adults": "20", "Status": "Cancelled"}

    import_records(hotel, group, SHEET_ROW)

    assert load_statistics(hotel, "2027-07-01", "2027-07-31")["cancellationPct"] == 50.0


def test_negative_amount_of_a_cancelled_row_is_zero_with_a_warning(hotel):
    record = AIRBNB_ROW | {"Status": "Canceled by you", "Earnings": "-€50.00"}

    [row] = preview_records(hotel, record)

    assert (row["outcome"], row["totalPrice"]) == ("create", "0.00")
    assert [warning["code"] for warning in row["warnings"]] == ["negative_amount"]
