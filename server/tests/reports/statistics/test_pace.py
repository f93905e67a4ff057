"""Today is Thursday 10 June 2027, and the same time last year is 11 June 2026."""

from datetime import date, timedelta

import pytest

from keyrack.core.dates import list_dates
from tests.integrations.imports.support import import_records
from tests.support.blocks import create_block
from tests.support.bulk_edit import apply_bulk_edit
from tests.support.clients import read_field_errors
from tests.support.statistics import (
    JULY,
    build_stay_row,
    create_hotel_with_rooms,
    import_stay,
    load_figure_rows,
    load_pace,
)

TODAY = date(2027, 6, 10)
JULY_STAY = {"arrival": "2027-07-10", "departure": "2027-07-12"}


def import_history(hotel, day_count, has_booking_dates=True):
    """Sell Unit A for each of the last `day_count` nights, always 3 days ahead."""
    nights = list_dates(TODAY - timedelta(days=day_count), TODAY - timedelta(days=1))
    import_records(
        hotel,
        *(
            build_stay_row(night, 1, night - timedelta(days=3) if has_booking_dates else "")
            for night in nights
        ),
    )


def load_outlook(hotel):
    return hotel.load_resource("/stats/outlook")


def test_last_year_is_364_days_earlier(hotel):
    import_stay(hotel, "2026-07-31", 3, booked_on="2026-06-11")
    import_stay(hotel, "2026-07-10", 4, booked_on="2026-06-12")

    pace = load_pace(hotel)

    assert (pace["lastYearBookedNights"], pace["lastYear"]["finalNights"]) == (2, 6)


def test_new_property_has_no_last_year(hotel):
    hotel.create_reservation(**JULY_STAY)

    pace = load_pace(hotel)

    assert (pace["lastYearGap"], pace["pacePoints"], pace["trend"]) == ("no_records", None, None)


def test_last_year_without_booking_dates_is_not_compared(hotel):
    import_stay(hotel, "2026-07-10")

    assert load_pace(hotel)["lastYearGap"] == "unknown_booking_dates"


@pytest.mark.parametrize(("night_count", "expected"), [(9, "level"), (12, "ahead")])
def test_one_more_stay_is_not_ahead(hotel, night_count, expected):
    import_stay(hotel, "2026-07-10", 2, booked_on="2026-05-01")
    import_stay(hotel, "2027-07-10", night_count, booked_on="2027-05-01")

    assert load_pace(hotel)["trend"] == expected


def test_curve_shows_how_the_period_filled_up(hotel):
    import_stay(hotel, "2027-03-01", booked_on="2027-01-01")
    import_stay(hotel, "2027-07-01", 31, booked_on="2027-05-01")

    curve = {point["date"]: point["bookedPct"] for point in load_pace(hotel)["curve"]}

    assert (curve["2027-04-02"], curve["2027-06-10"], curve["2027-07-31"]) == (0, 50, None)


def test_pickup_is_net_of_cancellations_and_covers_seven_days(hotel):
    import_stay(hotel, "2027-07-01", 2, booked_on="2027-06-03")
    import_stay(hotel, "2027-07-05", 5, booked_on="2027-06-04")
    import_stay(hotel, "2027-08-01", 1, booked_on="2027-05-01", cancelled_on="2027-06-10")

    pickup = load_outlook(hotel)["pickup"]

    assert [day["nightCount"] for day in pickup["days"]] == [5, 0, 0, 0, 0, 0, -1]
    assert (pickup["revenue"], pickup["reservationCount"], pickup["cancelledCount"]) == (
        "400.00",
        1,
        1,
    )


def test_rows_add_up_to_the_pickup(hotel):
    import_stay(hotel, "2027-07-05", 5, booked_on="2027-06-04")
    import_stay(hotel, "2027-07-20", 3, booked_on="2027-06-05", cancelled_on="2027-06-06")
    import_stay(hotel, "2027-07-30", 4, booked_on="2027-05-01", cancelled_on="2027-06-10")

    rows = load_figure_rows(hotel, **JULY, figure="pickup")

    assert [row["nightCount"] for row in rows["items"]] == [5, -2]
    assert rows["totalNightCount"] == load_pace(hotel)["pickupNights"]


def test_outlook_has_twelve_months_from_the_current_one(hotel):
    hotel.create_reservation(**JULY_STAY)

    months = load_outlook(hotel)["months"]

    assert (months[0]["from"], months[-1]["to"]) == ("2027-06-01", "2028-05-31")
    assert (months[1]["bookedNights"], months[1]["revenue"]) == (2, "200.00")


def test_forecast_adds_the_usual_share_of_the_free_nights(hotel):
    """Half of the 62 free nights sell. The margin is 0.8 * √62 + 31 / 3."""
    import_history(hotel, 450)

    assert load_pace(hotel)["forecast"] == {
        "nights": 31,
        "lowerNights": 14,
        "upperNights": 48,
        "isSeasonal": True,
    }


def test_forecast_from_recent_weeks_has_a_wider_range(hotel):
    import_history(hotel, 120)

    assert load_pace(hotel)["forecast"] == {
        "nights": 31,
        "lowerNights": 10,
        "upperNights": 52,
        "isSeasonal": False,
    }


def test_blocked_and_closed_nights_are_not_expected_to_sell(hotel):
    import_history(hotel, 120)
    create_block(hotel, "2027-07-01", "2027-07-10")
    apply_bulk_edit(hotel, {"open": False}, first_date="2027-07-05", last_date="2027-07-20")

    assert load_pace(hotel)["forecast"]["nights"] == (62 - 20) / 2


def test_forecast_ignores_bookings_after_as_of(hotel):
    import_history(hotel, 120)
    expected = load_pace(hotel, asOf="2027-06-09")["forecast"]

    hotel.create_reservation(arrival="2027-07-01", departure="2027-07-20")

    assert load_pace(hotel, asOf="2027-06-09")["forecast"] == expected


def test_forecast_of_the_current_month_is_never_below_its_past_nights(hotel):
    import_history(hotel, 120)

    assert load_outlook(hotel)["months"][0]["forecast"]["lowerNights"] >= 9


@pytest.mark.parametrize(
    ("first_date", "last_date", "expected"),
    [
        ("2027-05-01", "2027-05-31", "ended"),
        ("2027-07-01", "2027-07-01", "single_day"),
        ("2027-07-01", "2027-07-24", "too_few_nights"),
        ("2027-09-09", "2027-10-08", "too_far_ahead"),
        ("2027-09-08", "2027-10-08", "too_little_history"),
    ],
)
def test_missing_forecast_has_a_reason(hotel, first_date, last_date, expected):
    import_history(hotel, 40)

    pace = load_pace(hotel, **{"from": first_date, "to": last_date})

    assert (pace["forecast"], pace["forecastGap"]) == (None, expected)


def test_eight_weeks_without_a_stay_give_no_forecast(hotel):
    import_stay(hotel, "2026-01-10", booked_on="2025-06-01")

    assert load_pace(hotel)["forecastGap"] == "no_recent_stays"


def test_history_without_booking_dates_gives_no_forecast(hotel):
    import_history(hotel, 120, has_booking_dates=False)

    assert load_pace(hotel)["forecastGap"] == "unknown_booking_dates"


def import_early_bookings(hotel, arrival, night_count, unit_count):
    booked_on = date.fromisoformat(arrival) - timedelta(days=100)
    units = (f"Room {index}" for index in range(unit_count))
    import_records(
        hotel, *(build_stay_row(arrival, night_count, booked_on, unit=unit) for unit in units)
    )


def list_notable_dates(hotel):
    return [(item["from"], item["to"], item["trend"]) for item in load_pace(hotel)["notableDates"]]


def test_dates_that_are_clearly_behind_are_notable(owner):
    hotel = create_hotel_with_rooms(owner, 12)
    import_early_bookings(hotel, "2026-06-01", 90, unit_count=7)
    import_early_bookings(hotel, "2027-07-01", 20, unit_count=7)
    import_early_bookings(hotel, "2027-07-25", 7, unit_count=6)

    assert list_notable_dates(hotel) == [("2027-07-21", "2027-07-24", "behind")]


def test_two_units_have_no_notable_dates(owner):
    hotel = create_hotel_with_rooms(owner, 2)
    import_early_bookings(hotel, "2026-06-01", 90, unit_count=2)

    assert list_notable_dates(hotel) == []


def test_notable_dates_are_unknown_without_last_year(hotel):
    assert load_pace(hotel)["notableDates"] is None


@pytest.mark.parametrize(
    ("params", "expected"),
    [
        ({"asOf": "2027-06-11"}, {"asOf": "date_in_future"}),
        ({"to": "2028-07-01"}, {"to": "period_too_long"}),
    ],
)
def test_invalid_request_is_refused(hotel, params, expected):
    response = hotel.owner.get("/stats/pace", {"propertyId": hotel.id, **JULY, **params})

    assert read_field_errors(response) == expected
