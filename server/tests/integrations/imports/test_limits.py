"""Small files whose shape would cost much time or memory."""

from datetime import date, timedelta

import pytest
from sqlalchemy import text

from tests.integrations.imports.support import (
    SHEET_ROW,
    build_csv,
    import_records,
    load_preview,
    post_preview,
)
from tests.support.clients import read_error

TOO_LARGE = (413, "payload_too_large")
HEADER, ROW = build_csv(SHEET_ROW).splitlines(keepends=True)


def build_consecutive_rows(row_count, night_count):
    arrivals = (date(2027, 7, 1) + timedelta(days=index) for index in range(row_count))
    return [
        SHEET_ROW | {"Arrival": arrival, "Departure": arrival + timedelta(days=night_count)}
        for arrival in arrivals
    ]


@pytest.mark.parametrize(
    "padding",
    ["x," * 200_000 + "\n", "x," * 20_000 + "\n", "\n" * 300_000],
    ids=["long line", "many columns", "many empty lines"],
)
def test_oversized_shape_is_refused(hotel, padding):
    assert read_error(post_preview(hotel, HEADER + padding + ROW)) == TOO_LARGE


def test_empty_rows_to_the_end_of_an_excel_sheet_are_ignored(hotel):
    assert load_preview(hotel, HEADER + ROW + ",,,,,\r\n" * 1_048_574)["createCount"] == 1


def test_more_than_500000_nights_are_refused(hotel):
    content = build_csv(*build_consecutive_rows(1400, night_count=365))

    assert read_error(post_preview(hotel, content)) == TOO_LARGE


def test_import_tells_the_query_planner_about_its_property(hotel, database):
    import_records(hotel, *build_consecutive_rows(100, night_count=1))

    query = f"EXPLAIN (FORMAT JSON) SELECT FROM night WHERE property_id = '{hotel.id}'"
    [explanation] = database.scalar(text(query))
    assert explanation["Plan"]["Plan Rows"] == 100
