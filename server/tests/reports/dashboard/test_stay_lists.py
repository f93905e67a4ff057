import pytest

from tests.support.dashboard import load_dashboard, read_guest_names


def test_arrivals_exclude_cancelled_reservations(hotel):
    hotel.apply_action(hotel.create_reservation(mainGuestName="Cancelled"), "cancel")
    hotel.create_reservation(mainGuestName="Arriving")

    assert read_guest_names(load_dashboard(hotel)["arrivals"]) == ["Arriving"]


def test_departures_follow_requested_date(hotel):
    hotel.create_reservation(mainGuestName="Departing", departure="2027-06-12")

    assert read_guest_names(load_dashboard(hotel, date="2027-06-12")["departures"]) == ["Departing"]


def test_in_house_today_means_checked_in(hotel):
    hotel.create_checked_in_reservation(mainGuestName="Checked in")
    hotel.create_reservation(mainGuestName="Confirmed", unitId=hotel.unit_b_id)

    assert read_guest_names(load_dashboard(hotel)["inHouse"]) == ["Checked in"]


def test_in_house_on_another_date_means_sold_that_night(hotel):
    hotel.create_reservation(mainGuestName="Confirmed")

    assert read_guest_names(load_dashboard(hotel, date="2027-06-11")["inHouse"]) == ["Confirmed"]


def test_newest_reservations_are_last_five_created(hotel, clock):
    for day in range(1, 7):
        clock.advance_time(minutes=1)
        hotel.create_reservation(
            mainGuestName=str(day), arrival=f"2027-07-0{day}", departure=f"2027-07-0{day + 1}"
        )

    assert read_guest_names(load_dashboard(hotel)["newestReservations"]) == list("65432")


def test_stay_is_not_in_house_on_its_departure_date(hotel):
    hotel.create_reservation(departure="2027-06-12")

    assert load_dashboard(hotel, date="2027-06-12")["inHouse"] == []


def test_longest_stay_is_listed_on_its_arrival_date(hotel):
    hotel.create_reservation(arrival="2029-01-01", departure="2030-01-01")

    assert len(load_dashboard(hotel, date="2029-01-01")["arrivals"]) == 1


def test_stays_are_ordered_by_name_without_accents(hotel):
    hotel.create_reservation(mainGuestName="Dana Kos")
    hotel.create_reservation(mainGuestName="Črt Novak", unitId=hotel.unit_b_id)

    assert read_guest_names(load_dashboard(hotel)["arrivals"]) == ["Črt Novak", "Dana Kos"]


@pytest.mark.parametrize(
    ("requested_date", "list_name", "expected_unit_name"),
    [
        ("2027-06-10", "newestReservations", "Unit A"),
        ("2027-06-20", "arrivals", "Unit A"),
        ("2027-06-21", "inHouse", "Unit A"),
        ("2027-06-22", "inHouse", "Unit B"),
        ("2027-06-24", "departures", "Unit B"),
    ],
)
def test_moved_stay_has_unit_of_requested_date(
    hotel, requested_date, list_name, expected_unit_name
):
    reservation = hotel.create_reservation(arrival="2027-06-20", departure="2027-06-24")
    hotel.apply_action(reservation, "move", unitId=hotel.unit_b_id, fromDate="2027-06-22")

    [stay] = load_dashboard(hotel, date=requested_date)[list_name]

    assert stay["unitName"] == expected_unit_name


def test_cancelled_reservation_stays_among_newest(hotel):
    hotel.apply_action(hotel.create_reservation(), "cancel")

    assert load_dashboard(hotel)["newestReservations"][0]["status"] == "cancelled"


@pytest.mark.parametrize(
    ("arrival", "expected"), [("2027-06-10", "check_in"), ("2027-06-11", None)]
)
def test_check_in_is_due_from_arrival_date(hotel, arrival, expected):
    hotel.create_reservation(arrival=arrival)

    assert load_dashboard(hotel, date=arrival)["arrivals"][0]["dueAction"] == expected


@pytest.mark.parametrize(
    ("departure", "expected"), [("2027-06-10", "check_out"), ("2027-06-11", None)]
)
def test_check_out_is_due_from_departure_date(hotel, departure, expected):
    hotel.create_checked_in_reservation(arrival="2027-06-08", departure=departure)

    assert load_dashboard(hotel, date=departure)["departures"][0]["dueAction"] == expected


def test_date_without_arrivals_names_next_sold_arrival(hotel):
    hotel.apply_action(hotel.create_reservation(arrival="2027-06-11"), "cancel")
    hotel.create_reservation(arrival="2027-06-20", departure="2027-06-21")
    hotel.create_reservation(arrival="2027-06-15", departure="2027-06-16")

    assert load_dashboard(hotel)["nextArrival"]["arrival"] == "2027-06-15"


def test_stays_of_another_property_are_not_listed(hotel, other_hotel):
    other_hotel.create_reservation()

    dashboard = load_dashboard(hotel)

    assert (dashboard["arrivals"], dashboard["newestReservations"]) == ([], [])


@pytest.mark.parametrize(
    ("requested_date", "list_name", "expected_count"),
    [
        ("2027-06-09", "inHouse", 1),
        ("2027-06-11", "inHouse", 0),
        ("2027-06-10", "departures", 1),
        ("2027-06-12", "departures", 0),
    ],
)
def test_early_check_out_that_keeps_the_dates_ends_the_stay_in_the_lists(
    hotel, requested_date, list_name, expected_count
):
    hotel.apply_action(hotel.create_checked_in_reservation(arrival="2027-06-08"), "check-out")

    assert len(load_dashboard(hotel, date=requested_date)[list_name]) == expected_count


def test_departure_has_its_check_out_time(hotel):
    hotel.apply_action(hotel.create_checked_in_reservation(arrival="2027-06-08"), "check-out")

    assert load_dashboard(hotel)["departures"][0]["checkedOutAt"] == "2027-06-10T10:00:00Z"


def test_undo_clears_the_check_out_time(hotel):
    checked_out = hotel.apply_action(hotel.create_checked_in_reservation(), "check-out")

    hotel.apply_action(checked_out, "undo-check-out")

    assert load_dashboard(hotel)["inHouse"][0]["checkedOutAt"] is None


def test_arrival_of_a_returning_guest_has_its_stay_number(hotel):
    hotel.create_reservation(email="lena@example.com", arrival="2027-05-01", departure="2027-05-03")
    hotel.create_reservation(email="lena@example.com")

    assert load_dashboard(hotel)["arrivals"][0]["stayNumber"] == 2
