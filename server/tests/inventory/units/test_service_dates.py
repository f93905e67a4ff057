from datetime import date, timedelta

from tests.inventory.units.support import (
    add_unit,
    deactivate_unit,
    post_deactivation,
    put_unit,
    reactivate_unit,
)
from tests.support.clients import read_error, read_field_errors
from tests.support.dashboard import load_dashboard


def list_bookable_days(hotel, unit_id=None):
    """Book each night from 8 to 13 June, and return the days of the month that were accepted."""
    nights = [date(2027, 6, day) for day in range(8, 14)]
    return [
        night.day
        for night in nights
        if hotel.post_reservation(
            unitId=unit_id or hotel.unit_a_id,
            arrival=str(night),
            departure=str(night + timedelta(days=1)),
        ).is_success
    ]


def test_unit_is_in_service_from_first_service_date(hotel):
    unit_id = add_unit(hotel, firstServiceDate="2027-06-12")

    assert list_bookable_days(hotel, unit_id) == [12, 13]


def test_deactivation_starts_today_by_default(hotel):
    deactivate_unit(hotel, hotel.unit_a_id)

    assert list_bookable_days(hotel) == [8, 9]


def test_deactivation_can_start_on_last_departure_day(hotel):
    hotel.create_reservation(departure="2027-06-12")

    unit = deactivate_unit(hotel, hotel.unit_a_id, "2027-06-12")

    assert unit["deactivationDate"] == "2027-06-12"


def test_unit_is_active_before_its_deactivation_date(hotel):
    assert deactivate_unit(hotel, hotel.unit_a_id, "2027-06-11")["active"] is True


def test_unit_is_inactive_on_its_deactivation_date(hotel, clock):
    deactivate_unit(hotel, hotel.unit_a_id, "2027-06-11")

    clock.advance_time(days=1)

    assert [unit["active"] for unit in hotel.load_resource("/units")["items"]] == [False, True]


def test_deactivation_keeps_past_occupancy(hotel):
    hotel.create_reservation(arrival="2027-06-01", departure="2027-06-02")

    deactivate_unit(hotel, hotel.unit_a_id)

    assert load_dashboard(hotel, date="2027-06-01")["occupancyPct"] == 50


def test_deactivation_in_past_is_refused(hotel):
    response = post_deactivation(hotel, hotel.unit_a_id, "2027-06-09")

    assert read_field_errors(response) == {"fromDate": "date_in_past"}


def test_deactivation_is_refused_while_unit_has_future_stays(hotel):
    hotel.create_reservation(arrival="2027-07-01", departure="2027-07-04")

    response = post_deactivation(hotel, hotel.unit_a_id)

    assert read_error(response) == (422, "unit_has_future_stays")
    assert response.json()["earliestFromDate"] == "2027-07-04"


def test_repeated_deactivation_keeps_past_date(hotel, clock):
    deactivate_unit(hotel, hotel.unit_a_id)
    clock.advance_time(days=2)

    assert deactivate_unit(hotel, hotel.unit_a_id)["deactivationDate"] == "2027-06-10"


def test_scheduled_deactivation_can_be_postponed(hotel):
    deactivate_unit(hotel, hotel.unit_a_id, "2027-06-11")

    deactivate_unit(hotel, hotel.unit_a_id, "2027-06-13")

    assert list_bookable_days(hotel) == [8, 9, 10, 11, 12]


def test_reactivation_keeps_past_nights_out_of_service(hotel, clock):
    deactivate_unit(hotel, hotel.unit_a_id)
    clock.advance_time(days=2)

    reactivate_unit(hotel, hotel.unit_a_id)

    assert list_bookable_days(hotel) == [8, 9, 12, 13]


def test_reactivation_cancels_scheduled_deactivation(hotel):
    deactivate_unit(hotel, hotel.unit_a_id, "2027-06-12")

    reactivate_unit(hotel, hotel.unit_a_id)

    assert list_bookable_days(hotel) == [8, 9, 10, 11, 12, 13]


def test_first_service_date_can_be_corrected(hotel):
    put_unit(hotel, hotel.unit_a_id, firstServiceDate="2027-06-11")

    assert list_bookable_days(hotel) == [11, 12, 13]


def test_first_service_date_after_first_stay_is_refused(hotel):
    hotel.create_reservation(arrival="2027-06-10")

    response = put_unit(hotel, hotel.unit_a_id, firstServiceDate="2027-06-11")

    assert read_field_errors(response) == {"firstServiceDate": "after_first_stay"}


def test_first_service_date_on_deactivation_date_is_refused(hotel):
    deactivate_unit(hotel, hotel.unit_a_id)

    response = put_unit(hotel, hotel.unit_a_id, firstServiceDate="2027-06-10")

    assert read_field_errors(response) == {"firstServiceDate": "after_deactivation"}
