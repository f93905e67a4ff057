from decimal import Decimal

import pytest

from keyrack.reports.calendar.schemas import CalendarResponse
from tests.inventory.units.support import put_unit
from tests.support.blocks import create_block
from tests.support.calendar import list_bars, load_calendar
from tests.support.clients import read_body, read_field_errors
from tests.support.rates import insert_day_rate
from tests.support.unit_groups import create_unit_group


def test_json_built_in_sql_equals_the_serialized_response_model(hotel, database):
    hotel.create_reservation(mainGuestName='Žiga "Z" \\ Kovačič')
    hotel.create_checked_in_reservation(arrival="2027-06-05", departure="2027-06-08")
    create_unit_group(hotel, name='The "doubles"')
    create_block(hotel, note="Shower\nTiles")
    insert_day_rate(database, hotel.unit_a_id, "2027-06-12", price=Decimal("80.50"), min_stay=2)

    body = load_calendar(hotel)

    assert all(body["units"][0].values())
    response = CalendarResponse.model_validate(body)
    assert body == response.model_dump(mode="json", by_alias=True, exclude_unset=True)


def test_free_units_are_counted_per_group_with_the_ungrouped_units_last(hotel):
    third_unit = {"propertyId": hotel.id, "name": "Unit C", "maxGuests": 4, "basePrice": "150"}
    unit_ids = [hotel.unit_b_id, read_body(hotel.owner.post("/units", third_unit))["id"]]
    group = create_unit_group(hotel, unitIds=unit_ids)
    hotel.create_reservation(unitId=hotel.unit_b_id)
    create_block(hotel, "2027-06-13", "2027-06-13")

    assert load_calendar(hotel)["unitGroups"] == [
        {"id": group["id"], "name": "Doubles", "freeUnitCounts": [1, 1, 2, 2]},
        {"freeUnitCounts": [1, 1, 1, 0]},
    ]


def test_free_units_are_counted_on_both_ends_of_the_longest_period(hotel):
    hotel.create_reservation(arrival="2027-06-05", departure="2027-06-11")
    hotel.create_reservation(arrival="2027-08-10", departure="2027-08-15")

    [group] = load_calendar(hotel, "2027-06-10", "2027-08-10")["unitGroups"]

    assert group["freeUnitCounts"] == [1, *[2] * 60, 1]


def test_period_without_a_unit_in_service_has_no_rows(hotel):
    put_unit(hotel, hotel.unit_a_id, firstServiceDate="2027-06-14")
    put_unit(hotel, hotel.unit_b_id, name="Unit B", firstServiceDate="2027-06-14")

    calendar = load_calendar(hotel)

    assert (calendar["units"], calendar["unitGroups"]) == ([], [])


def test_prices_of_a_fully_priced_period_are_in_the_order_of_their_dates(hotel, database):
    for day in (13, 11, 10, 12):
        insert_day_rate(database, hotel.unit_a_id, f"2027-06-{day}", price=Decimal(f"{day}.50"))

    assert load_calendar(hotel)["units"][0]["prices"] == ["10.50", "11.50", "12.50", "13.50"]


def test_price_falls_back_to_the_base_price(hotel, database):
    insert_day_rate(database, hotel.unit_a_id, "2027-06-11", price=Decimal("80.50"))
    insert_day_rate(database, hotel.unit_a_id, "2027-06-12", min_stay=2)

    assert load_calendar(hotel)["units"][0]["prices"] == ["100.00", "80.50", "100.00", "100.00"]


@pytest.mark.parametrize(
    ("overrides", "expected_fields"),
    [
        ({"open": False}, {"open": False}),
        ({"min_stay": 3}, {"minStay": 3}),
        ({"closed_to_arrival": True}, {"closedToArrival": True}),
        ({"closed_to_departure": True}, {"closedToDeparture": True}),
    ],
)
def test_only_restricted_dates_are_listed(hotel, database, overrides, expected_fields):
    insert_day_rate(database, hotel.unit_a_id, "2027-06-10", open=True, min_stay=1)
    insert_day_rate(database, hotel.unit_a_id, "2027-06-11", **overrides)

    restrictions = load_calendar(hotel)["units"][0]["restrictions"]

    defaults = {"open": True, "minStay": 1, "closedToArrival": False, "closedToDeparture": False}
    assert restrictions == [{"date": "2027-06-11", **defaults, **expected_fields}]


def test_back_to_back_stays_have_a_bar_each(hotel):
    hotel.create_reservation(arrival="2027-06-12", departure="2027-06-14")
    hotel.create_reservation(arrival="2027-06-10", departure="2027-06-12")

    assert list_bars(hotel) == [
        ("Unit A", "2027-06-10", "2027-06-11"),
        ("Unit A", "2027-06-12", "2027-06-13"),
    ]


def test_stay_moved_away_and_back_has_a_bar_per_segment(hotel):
    reservation = hotel.create_reservation(departure="2027-06-14")
    for unit_id, from_date in [(hotel.unit_b_id, "2027-06-11"), (hotel.unit_a_id, "2027-06-13")]:
        reservation = hotel.apply_action(reservation, "move", unitId=unit_id, fromDate=from_date)

    assert list_bars(hotel) == [
        ("Unit A", "2027-06-10", "2027-06-10"),
        ("Unit A", "2027-06-13", "2027-06-13"),
        ("Unit B", "2027-06-11", "2027-06-12"),
    ]


def test_bar_of_a_longer_stay_extends_one_night_beyond_the_period(hotel):
    hotel.create_reservation(arrival="2027-05-01", departure="2027-07-01")

    assert list_bars(hotel) == [("Unit A", "2027-06-09", "2027-06-14")]


def test_stays_adjacent_to_the_period_have_no_bar(hotel):
    hotel.create_reservation(arrival="2027-06-08", departure="2027-06-10")
    hotel.create_reservation(arrival="2027-06-14", departure="2027-06-16")

    assert list_bars(hotel) == []


@pytest.mark.parametrize(
    ("action", "fields", "expected_bar_count"),
    [("cancel", {}, 0), ("no-show", {}, 1), ("no-show", {"releaseNights": True}, 0)],
)
def test_only_held_nights_have_a_bar(hotel, action, fields, expected_bar_count):
    hotel.apply_action(hotel.create_reservation(), action, **fields)

    assert len(list_bars(hotel)) == expected_bar_count


def test_dates_before_a_unit_is_in_service_have_no_price(hotel):
    put_unit(hotel, hotel.unit_a_id, basePrice="90", firstServiceDate="2027-06-12")

    assert load_calendar(hotel)["units"][0]["prices"] == [None, None, "90.00", "90.00"]


def test_unit_out_of_service_for_the_whole_period_is_omitted(hotel):
    put_unit(hotel, hotel.unit_a_id, firstServiceDate="2027-06-14")

    assert [unit["name"] for unit in load_calendar(hotel)["units"]] == ["Unit B"]


def test_stays_of_another_property_are_omitted(hotel, other_hotel):
    other_hotel.create_reservation()

    assert list_bars(hotel) == []


@pytest.mark.parametrize(
    ("last_date", "expected_code"),
    [("2027-06-09", "period_reversed"), ("2027-08-11", "period_too_long")],
)
def test_invalid_period_is_refused(hotel, last_date, expected_code):
    query = {"propertyId": hotel.id, "from": "2027-06-10", "to": last_date}

    assert read_field_errors(hotel.owner.get("/calendar", query)) == {"to": expected_code}
