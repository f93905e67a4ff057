"""The clock starts on 10 June at 12:00, an hour after the check-out time."""

import pytest

from tests.support.clients import read_body, read_error
from tests.support.housekeeping import (
    list_dirty_units,
    load_housekeeping,
    mark_clean,
    put_cleaning_status,
    set_cleaning_note,
    update_property,
)

STAYING = {"arrival": "2027-06-08", "departure": "2027-06-12"}
DEPARTING = {"arrival": "2027-06-08", "departure": "2027-06-10"}


def test_unit_without_stays_is_clean(hotel):
    assert [item["status"] for item in load_housekeeping(hotel)["items"]] == ["clean", "clean"]


def test_unit_out_of_service_is_not_listed(hotel, owner):
    read_body(owner.post(f"/units/{hotel.unit_a_id}/deactivate", {}))

    assert [item["unitId"] for item in load_housekeeping(hotel)["items"]] == [hotel.unit_b_id]


def test_occupied_unit_is_clean(hotel):
    hotel.create_checked_in_reservation(**STAYING)

    assert list_dirty_units(hotel) == []


def test_check_out_makes_a_cleaned_unit_dirty(hotel):
    reservation = hotel.create_checked_in_reservation(**DEPARTING)
    mark_clean(hotel)

    hotel.apply_action(reservation, "check-out")

    assert list_dirty_units(hotel) == ["Unit A"]


def test_check_out_keeps_a_cleaning_that_covers_the_departure(hotel):
    reservation = hotel.create_checked_in_reservation(**DEPARTING)
    mark_clean(hotel, coversDeparture=True)

    hotel.apply_action(reservation, "check-out")

    assert list_dirty_units(hotel) == []


def test_cleaning_for_the_previous_guests_does_not_cover_the_next_ones(hotel):
    mark_clean(hotel, coversDeparture=True)

    hotel.apply_action(hotel.create_checked_in_reservation(), "check-out")

    assert list_dirty_units(hotel) == ["Unit A"]


def test_booked_departure_of_an_early_check_out_leaves_the_unit_clean(hotel, clock):
    hotel.apply_action(hotel.create_checked_in_reservation(**STAYING), "check-out")
    mark_clean(hotel)

    clock.advance_time(days=2)

    assert list_dirty_units(hotel) == []


def test_early_check_out_makes_the_current_unit_of_a_split_stay_dirty(hotel):
    reservation = hotel.create_checked_in_reservation(**STAYING)
    moved = hotel.apply_action(reservation, "move", unitId=hotel.unit_b_id, fromDate="2027-06-11")

    hotel.apply_action(moved, "check-out")

    assert list_dirty_units(hotel) == ["Unit A"]


@pytest.mark.parametrize(("status", "expected"), [("clean", []), ("dirty", ["Unit A"])])
def test_undo_of_a_check_out_restores_the_status(hotel, owner, status, expected):
    reservation = hotel.create_checked_in_reservation(**STAYING)
    put_cleaning_status(owner, hotel.unit_a_id, status)
    checked_out = hotel.apply_action(reservation, "check-out", shortenStay=True)

    hotel.apply_action(checked_out, "undo-check-out")

    assert list_dirty_units(hotel) == expected


@pytest.mark.parametrize("from_date", ["2027-06-08", "2027-06-10"])
def test_move_of_present_guests_makes_their_previous_unit_dirty(hotel, from_date):
    update_property(hotel, checkOutTime="13:00")
    reservation = hotel.create_checked_in_reservation(**STAYING)

    hotel.apply_action(reservation, "move", unitId=hotel.unit_b_id, fromDate=from_date)

    assert list_dirty_units(hotel) == ["Unit A"]


def test_edit_of_present_guests_unit_makes_the_previous_one_dirty(hotel):
    hotel.update_reservation(hotel.create_checked_in_reservation(), unitId=hotel.unit_b_id)

    assert list_dirty_units(hotel) == ["Unit A"]


def test_move_before_the_check_in_leaves_the_unit_clean(hotel):
    hotel.update_reservation(hotel.create_reservation(), unitId=hotel.unit_b_id)

    assert list_dirty_units(hotel) == []


@pytest.mark.parametrize(("day_count", "expected"), [(0, []), (1, ["Unit A"])])
def test_planned_move_makes_the_unit_dirty_on_its_day(hotel, clock, day_count, expected):
    reservation = hotel.create_checked_in_reservation(**STAYING)
    hotel.apply_action(reservation, "move", unitId=hotel.unit_b_id, fromDate="2027-06-11")

    clock.advance_time(days=day_count)

    assert list_dirty_units(hotel) == expected


@pytest.mark.parametrize(("check_out_time", "expected"), [("12:00", ["Unit A"]), ("12:01", [])])
def test_unit_is_dirty_from_the_departure_time(hotel, check_out_time, expected):
    hotel.create_checked_in_reservation(**DEPARTING)

    update_property(hotel, checkOutTime=check_out_time)

    assert list_dirty_units(hotel) == expected


def test_departure_of_a_stay_that_nobody_checked_in_makes_the_unit_dirty(hotel):
    hotel.create_reservation(**DEPARTING)

    assert list_dirty_units(hotel) == ["Unit A"]


def test_no_show_leaves_the_unit_clean(hotel):
    hotel.apply_action(hotel.create_reservation(**DEPARTING), "no-show")

    assert list_dirty_units(hotel) == []


def test_added_night_reverts_a_passed_departure(hotel):
    reservation = hotel.create_checked_in_reservation(**DEPARTING)

    hotel.update_reservation(reservation, departure="2027-06-11")

    assert list_dirty_units(hotel) == []


def test_cleaning_before_the_departure_time_covers_it(hotel, clock):
    update_property(hotel, checkOutTime="13:00")
    hotel.create_reservation(**DEPARTING)
    mark_clean(hotel)

    clock.advance_time(hours=5)

    assert list_dirty_units(hotel) == []


def test_unit_stays_dirty_under_the_next_guests(hotel, clock):
    hotel.create_reservation(**DEPARTING)
    hotel.create_checked_in_reservation()

    clock.advance_time(days=1)

    assert list_dirty_units(hotel) == ["Unit A"]


@pytest.mark.parametrize(("interval", "expected"), [(1, ["Unit A"]), (2, ["Unit A"]), (3, [])])
def test_occupied_unit_is_dirty_after_the_service_interval(hotel, interval, expected):
    hotel.create_checked_in_reservation(**STAYING)

    update_property(hotel, serviceIntervalNights=interval)

    assert list_dirty_units(hotel) == expected


def test_missed_service_stays_due(hotel, clock):
    hotel.create_checked_in_reservation(**STAYING)
    update_property(hotel, serviceIntervalNights=2)

    clock.advance_time(days=1)

    assert list_dirty_units(hotel) == ["Unit A"]


def test_service_lasts_until_the_next_interval_ends(hotel, clock):
    hotel.create_checked_in_reservation(**STAYING)
    update_property(hotel, serviceIntervalNights=2)
    mark_clean(hotel)

    clock.advance_time(days=1)

    assert list_dirty_units(hotel) == []


def test_cleaning_names_its_author_and_time(hotel, cleaner):
    put_cleaning_status(cleaner, hotel.unit_a_id, "clean")

    cleaning = load_housekeeping(hotel)["items"][0]["cleaning"]

    assert (cleaning["userName"], cleaning["cleanedAt"]) == ("Vesna Pirc", "2027-06-10T10:00:00Z")


def test_second_cleaning_of_a_clean_unit_keeps_the_first_author(hotel, cleaner):
    put_cleaning_status(cleaner, hotel.unit_a_id, "clean")

    assert mark_clean(hotel)["userName"] == "Vesna Pirc"


def test_cleaning_is_not_listed_on_the_next_day(hotel, clock):
    mark_clean(hotel)

    clock.advance_time(days=1)

    assert load_housekeeping(hotel)["items"][0]["cleaning"] is None


def test_retry_of_a_cleaning_does_not_cover_a_later_check_out(hotel, cleaner):
    reservation = hotel.create_checked_in_reservation(**STAYING)
    headers = {"Idempotency-Key": "first"}
    put_cleaning_status(cleaner, hotel.unit_a_id, "clean", headers)
    hotel.apply_action(reservation, "check-out")

    put_cleaning_status(cleaner, hotel.unit_a_id, "clean", headers)

    assert list_dirty_units(hotel) == ["Unit A"]


def test_undo_of_a_cleaning_restores_the_task(hotel, cleaner):
    hotel.apply_action(hotel.create_checked_in_reservation(**DEPARTING), "check-out")
    expected = load_housekeeping(hotel)

    cleaner.post(f"/cleanings/{mark_clean(hotel)['id']}/undo").raise_for_status()

    assert load_housekeeping(hotel) == expected


def test_second_undo_of_a_cleaning_is_refused(hotel, cleaner):
    path = f"/cleanings/{mark_clean(hotel)['id']}/undo"
    cleaner.post(path)

    assert read_error(cleaner.post(path)) == (404, "not_found")


@pytest.mark.parametrize(("arrival", "expected"), [("2027-06-10", ["Unit A"]), ("2027-06-11", [])])
def test_new_note_of_todays_arrival_reopens_a_cleaned_unit(hotel, arrival, expected):
    reservation = hotel.create_reservation(arrival=arrival, departure="2027-06-13")
    mark_clean(hotel)

    set_cleaning_note(hotel, reservation, "Cot")

    assert list_dirty_units(hotel) == expected


@pytest.mark.parametrize(("note", "expected"), [("Cot", ["Unit A"]), ("", [])])
def test_move_of_an_arrival_with_a_note_reopens_a_cleaned_unit(hotel, note, expected):
    reservation = set_cleaning_note(hotel, hotel.create_reservation(unitId=hotel.unit_b_id), note)
    mark_clean(hotel)

    hotel.update_reservation(reservation, unitId=hotel.unit_a_id)

    assert list_dirty_units(hotel) == expected


def test_other_edit_of_an_arrival_with_a_note_keeps_the_cleaning(hotel):
    reservation = set_cleaning_note(hotel, hotel.create_reservation(), "Cot")
    mark_clean(hotel)

    hotel.update_reservation(reservation, note="Arrives by train")

    assert list_dirty_units(hotel) == []
