import os
from pathlib import Path

import pytest

from tests.integrations.imports.support import (
    build_decisions,
    import_content,
    list_error_codes,
    list_stored_values,
    load_preview,
    post_preview,
)
from tests.inventory.units.support import post_unit
from tests.support.clients import read_body
from tests.support.statistics import load_statistics

SAMPLES_DIRECTORY = os.environ.get("SAMPLES_DIRECTORY")
UNIT_NAMES = ["Room 0", "Lake Studio", "Family Room", "Double Room", "Twin Room", "Apartment"]

pytestmark = pytest.mark.skipif(not SAMPLES_DIRECTORY, reason="SAMPLES_DIRECTORY is not set")


@pytest.fixture(autouse=True)
def units(hotel):
    for name in UNIT_NAMES:
        read_body(post_unit(hotel, name=name))


def read_sample(name):
    return Path(SAMPLES_DIRECTORY, "failing", f"{name}.csv").read_bytes()


@pytest.mark.parametrize(
    ("name", "field", "expected_values"),
    [
        ("05-other-statuses", "status", ["checked_out"] * 3),
        ("05-airbnb-spanish", "status", ["confirmed", "cancelled"]),
        ("06-cloudbeds-totals", "totalPrice", ["420.00"]),
        ("06-lodgify-dates", "arrival", ["2027-07-15"]),
        ("07-host-penalty", "status", ["cancelled"]),
    ],
)
def test_sample_is_read_without_options(hotel, name, field, expected_values):
    rows = load_preview(hotel, read_sample(name))["rows"]

    assert [row[field] for row in rows if row["outcome"] == "create"] == expected_values


def test_cancelled_group_counts_in_the_cancellation_rate(hotel):
    import_content(hotel, read_sample("07-cancelled-group"))

    assert load_statistics(hotel, "2027-11-01", "2027-11-30")["cancellationPct"] == 50.0


def test_corrected_sheet_updates_its_four_stays(hotel):
    import_content(hotel, read_sample("12-sheet-first"))
    content = read_sample("12-sheet-corrected")
    decisions = build_decisions(load_preview(hotel, content)["rows"], "update")

    import_content(hotel, content, decisions=decisions)

    assert list_stored_values(hotel, "arrival", "unitName", "totalPrice") == [
        ("2027-11-01", "Lake Studio", "200.00"),
        ("2027-11-05", "Lake Studio", "250.00"),
        ("2027-11-13", "Lake Studio", "100.00"),
        ("2027-11-20", "Family Room", "100.00"),
    ]


def test_mistyped_date_gives_a_question_and_then_one_error(hotel):
    content = read_sample("13-one-mistyped-date")
    assert load_preview(hotel, content)["dateAmbiguity"]["value"] == "03/04/2027"

    rows = load_preview(hotel, content, dateOrder="day_first")["rows"]

    assert list(map(list_error_codes, rows)) == [[], [], ["invalid_night_count"]]


def test_row_without_dates_is_the_only_error(hotel):
    result = import_content(hotel, read_sample("14-row-without-dates"))

    assert (result["createCount"], [row["rowNumber"] for row in result["errorRows"]]) == (3, [3])


def test_western_code_page_gives_a_question_and_then_the_name(hotel):
    content = read_sample("15-western-code-page")
    assert post_preview(hotel, content).json()["readings"]["windows-1252"] == "Hélène"

    [row] = load_preview(hotel, content, encoding="windows-1252")["rows"]

    assert row["mainGuestName"] == "Hélène Exemple"
