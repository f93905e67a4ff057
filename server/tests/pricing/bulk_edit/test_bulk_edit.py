import pytest

from tests.support.bulk_edit import (
    apply_bulk_edit,
    build_bulk_edit_body,
    list_day_rates,
    list_prices,
    preview_bulk_edit,
)
from tests.support.clients import read_body
from tests.support.hotel import create_hotel
from tests.support.quotes import list_quotes

WEEKEND = [6, 7]


def test_preview_counts_units_times_selected_weekdays(hotel):
    unit_ids = [hotel.unit_a_id, hotel.unit_b_id]

    preview = preview_bulk_edit(
        hotel, {}, unitIds=unit_ids, last_date="2027-07-07", weekdays=WEEKEND
    )

    assert (preview["unitCount"], preview["dayCount"], preview["unitDayCount"]) == (2, 2, 4)


def test_preview_counts_sold_nights_as_booked(hotel):
    hotel.create_reservation(arrival="2027-06-30", departure="2027-07-03")
    hotel.create_reservation(arrival="2027-07-01", departure="2027-07-03", unitId=hotel.unit_b_id)

    assert preview_bulk_edit(hotel, {}, last_date="2027-07-07")["bookedUnitDayCount"] == 2


def test_preview_stores_nothing(hotel, database):
    preview_bulk_edit(hotel, {"price": "80"})

    assert list_day_rates(database) == []


def test_only_selected_weekdays_change(hotel, database):
    apply_bulk_edit(hotel, {"price": "80"}, last_date="2027-07-07", weekdays=WEEKEND)

    assert [str(rate.date) for rate in list_day_rates(database)] == ["2027-07-03", "2027-07-04"]


def test_period_without_selected_weekday_changes_nothing(hotel):
    assert apply_bulk_edit(hotel, {"price": "80"}, weekdays=WEEKEND)["unitDayCount"] == 0


def test_repeated_unit_id_is_changed_once(hotel, database):
    apply_bulk_edit(hotel, {"priceChangeAmount": "10"}, unitIds=[hotel.unit_a_id] * 2)

    assert list_prices(database) == ["110.00"]


def test_result_has_one_item_per_day(hotel):
    result = apply_bulk_edit(hotel, {"open": False}, last_date="2027-07-02")

    assert result["dayResults"] == [
        {"date": "2027-07-01", "appliedUnitCount": 1, "failures": []},
        {"date": "2027-07-02", "appliedUnitCount": 1, "failures": []},
    ]


@pytest.mark.parametrize(
    ("changes", "expected_code"),
    [
        ({"open": False}, "closed"),
        ({"minStay": 3}, "min_stay"),
        ({"closedToArrival": True}, "closed_to_arrival"),
        ({"closedToDeparture": True}, "closed_to_departure"),
    ],
)
def test_restriction_applies_to_new_stays(hotel, changes, expected_code):
    apply_bulk_edit(hotel, changes, last_date="2027-07-02")

    quote = list_quotes(hotel, arrival="2027-07-01", departure="2027-07-02")[0]

    assert [violation["code"] for violation in quote["violations"]] == [expected_code]


def test_omitted_price_is_untouched(hotel, database):
    apply_bulk_edit(hotel, {"price": "80"})

    apply_bulk_edit(hotel, {"minStay": 3})

    assert list_prices(database) == ["80.00"]


def test_null_resets_only_that_field(hotel, database):
    apply_bulk_edit(hotel, {"price": "80", "minStay": 3, "open": False})

    apply_bulk_edit(hotel, {"price": None, "open": None})

    [day_rate] = list_day_rates(database)
    assert (day_rate.price, day_rate.open, day_rate.min_stay) == (None, None, 3)


@pytest.mark.parametrize(
    ("changes", "expected_prices"),
    [
        ({"priceChangePct": "10"}, ["88.00", "110.00"]),
        ({"priceChangePct": "-12.5"}, ["70.00", "87.50"]),
        ({"priceChangeAmount": "5.50"}, ["85.50", "105.50"]),
        ({"priceChangeAmount": "-80"}, ["0.00", "20.00"]),
    ],
)
def test_relative_change_starts_from_day_or_base_price(hotel, database, changes, expected_prices):
    apply_bulk_edit(hotel, {"price": "80"})

    apply_bulk_edit(hotel, changes, last_date="2027-07-02")

    assert list_prices(database) == expected_prices


def test_percentage_rounds_half_up_to_minor_unit(owner, database):
    apply_bulk_edit(create_hotel(owner, currency="JPY"), {"priceChangePct": "2.5"})

    assert list_prices(database) == ["103"]


def test_reservation_on_changed_days_is_untouched(hotel):
    reservation = hotel.create_reservation(arrival="2027-07-01", departure="2027-07-02")

    apply_bulk_edit(hotel, {"price": "80", "open": False})

    assert hotel.reload_reservation(reservation) == reservation


def test_repeated_request_is_applied_once(hotel, database):
    body = build_bulk_edit_body(hotel, {"priceChangePct": "10"})

    for _ in range(2):
        read_body(hotel.owner.post("/bulk-edit", body, headers={"Idempotency-Key": "key-1"}))

    assert list_prices(database) == ["110.00"]
