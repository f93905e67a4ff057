import pytest

from tests.support.clients import read_body
from tests.support.dashboard import load_dashboard
from tests.support.housekeeping import (
    load_housekeeping,
    mark_clean,
    put_cleaning_status,
    set_cleaning_note,
    update_property,
)
from tests.support.notifications import list_kinds

DEPARTING = {"arrival": "2027-06-08", "departure": "2027-06-10"}


def list_task_units(hotel, list_name="todayTasks"):
    return [task["unitName"] for task in load_housekeeping(hotel)[list_name]]


def test_unit_is_listed_before_its_guests_leave(hotel):
    update_property(hotel, checkOutTime="13:00")
    hotel.create_checked_in_reservation(**DEPARTING)

    [task] = load_housekeeping(hotel)["todayTasks"]

    assert (task["presence"], task["departure"]) == ("departing", "2027-06-10")


def test_unit_is_empty_after_the_check_out(hotel):
    hotel.apply_action(hotel.create_checked_in_reservation(**DEPARTING), "check-out")

    [task] = load_housekeeping(hotel)["todayTasks"]

    assert (task["presence"], task["departure"]) == ("empty", "2027-06-10")


def test_unit_is_empty_after_a_move_before_the_check_out_time(hotel):
    update_property(hotel, checkOutTime="13:00")
    reservation = hotel.create_checked_in_reservation(arrival="2027-06-08")

    hotel.apply_action(reservation, "move", unitId=hotel.unit_b_id, fromDate="2027-06-10")

    assert [task["presence"] for task in load_housekeeping(hotel)["todayTasks"]] == ["empty"]


def test_cleaned_unit_has_no_task(hotel):
    hotel.create_checked_in_reservation(**DEPARTING)

    mark_clean(hotel)

    assert list_task_units(hotel) == []


def test_task_describes_the_next_party(hotel):
    hotel.create_reservation(**DEPARTING)
    arriving = hotel.create_reservation(adults=1, children=1, arrivalTime="18:30")
    set_cleaning_note(hotel, arriving, "Cot")

    assert load_housekeeping(hotel)["todayTasks"][0]["arrivingParty"] == {
        "adults": 1,
        "children": 1,
        "cleaningNote": "Cot",
        "date": "2027-06-10",
        "time": "18:30:00",
    }


def test_unit_with_an_arrival_today_is_first(hotel):
    hotel.create_reservation(**DEPARTING)
    hotel.create_reservation(**DEPARTING, unitId=hotel.unit_b_id)
    hotel.create_reservation(unitId=hotel.unit_b_id)

    assert list_task_units(hotel) == ["Unit B", "Unit A"]


def test_arrival_without_a_time_ranks_at_the_check_in_time(hotel):
    for unit_id, arrival_time in [(hotel.unit_a_id, "16:00"), (hotel.unit_b_id, None)]:
        hotel.create_reservation(**DEPARTING, unitId=unit_id)
        hotel.create_reservation(unitId=unit_id, arrivalTime=arrival_time)

    assert list_task_units(hotel) == ["Unit B", "Unit A"]


def test_service_comes_after_a_turnover(hotel):
    update_property(hotel, serviceIntervalNights=2)
    hotel.create_checked_in_reservation(arrival="2027-06-08")
    hotel.create_reservation(**DEPARTING, unitId=hotel.unit_b_id)

    assert list_task_units(hotel) == ["Unit B", "Unit A"]


def test_clean_unit_is_listed_for_the_cleaning_note_of_todays_arrival(hotel):
    set_cleaning_note(hotel, hotel.create_reservation(), "Cot")

    assert list_task_units(hotel) == ["Unit A"]


def test_tomorrow_lists_departures_and_services(hotel):
    update_property(hotel, serviceIntervalNights=3)
    hotel.create_checked_in_reservation(arrival="2027-06-08")
    hotel.create_reservation(departure="2027-06-11", unitId=hotel.unit_b_id)

    tasks = load_housekeeping(hotel)["tomorrowTasks"]

    assert [task["urgency"] for task in tasks] == ["turnover", "service"]


def test_tomorrow_leaves_out_guests_who_have_checked_out(hotel):
    hotel.apply_action(hotel.create_checked_in_reservation(departure="2027-06-11"), "check-out")

    assert list_task_units(hotel, "tomorrowTasks") == []


def test_cleaning_note_is_apart_from_the_note(hotel):
    reservation = set_cleaning_note(hotel, hotel.create_reservation(note="VIP"), "Cot")

    assert (reservation["note"], reservation["cleaningNote"]) == ("VIP", "Cot")


def test_cleaning_note_is_recorded_in_the_history(hotel, owner):
    reservation = set_cleaning_note(hotel, hotel.create_reservation(), "Cot")

    history = read_body(owner.get(f"/reservations/{reservation['id']}/history"))["items"]

    assert history[0]["changes"] == [{"field": "cleaningNote", "before": "", "after": "Cot"}]


def test_cleaning_note_sends_no_notification(hotel, staff):
    set_cleaning_note(hotel, hotel.create_reservation(), "Cot")

    assert list_kinds(staff) == ["new"]


def test_rebooking_keeps_the_cleaning_note(hotel):
    reservation = set_cleaning_note(hotel, hotel.create_reservation(), "Cot")

    rebooked = hotel.apply_action(hotel.apply_action(reservation, "cancel"), "rebook")

    assert rebooked["cleaningNote"] == "Cot"


def load_dashboard_arrival(hotel, _reservation):
    return load_dashboard(hotel)["arrivals"][0]


def load_detail(hotel, reservation):
    return hotel.reload_reservation(reservation)


@pytest.mark.parametrize("load_stay", [load_dashboard_arrival, load_detail])
class TestUnitReadiness:
    @pytest.mark.parametrize(("status", "expected"), [("clean", "ready"), ("dirty", "dirty")])
    def test_follows_the_cleaning_status(self, hotel, cleaner, load_stay, status, expected):
        reservation = hotel.create_reservation()

        put_cleaning_status(cleaner, hotel.unit_a_id, status)

        assert load_stay(hotel, reservation)["unitReadiness"] == expected

    def test_is_occupied_until_the_previous_guests_check_out(self, hotel, load_stay):
        hotel.create_checked_in_reservation(**DEPARTING)

        assert load_stay(hotel, hotel.create_reservation())["unitReadiness"] == "occupied"

    def test_is_that_of_the_first_unit_of_a_split_stay(self, hotel, cleaner, load_stay):
        later_unit = {"unitId": hotel.unit_b_id, "fromDate": "2027-06-11"}
        reservation = hotel.create_reservation(laterUnit=later_unit)

        put_cleaning_status(cleaner, hotel.unit_b_id, "dirty")

        assert load_stay(hotel, reservation)["unitReadiness"] == "ready"

    def test_is_null_after_the_check_in(self, hotel, load_stay):
        assert load_stay(hotel, hotel.create_checked_in_reservation())["unitReadiness"] is None
