def load_dashboard(hotel, **params):
    return hotel.load_resource("/dashboard", params)


def list_names(reservations):
    return [reservation["mainGuestName"] for reservation in reservations]


def test_date_defaults_to_today_in_property_time_zone(hotel, clock):
    clock.set_time("2027-06-10T22:30:00Z")

    assert load_dashboard(hotel)["date"] == "2027-06-11"


def test_occupancy_is_sold_units_over_active_units(hotel):
    hotel.create_reservation()

    assert load_dashboard(hotel)["occupancyPct"] == 50.0


def test_daily_occupancy_excludes_departure_day(hotel):
    hotel.create_reservation(arrival="2027-06-11", departure="2027-06-13")

    days = load_dashboard(hotel)["dailyOccupancy"]

    assert [day["soldUnitCount"] for day in days] == [0, 1, 1, 0, 0, 0, 0]


def test_no_show_is_not_sold(hotel):
    hotel.apply_action(hotel.create_reservation(), "no-show")

    assert load_dashboard(hotel)["occupancyPct"] == 0.0


def test_arrivals_exclude_cancelled_reservations(hotel):
    hotel.apply_action(hotel.create_reservation(mainGuestName="Cancelled"), "cancel")
    hotel.create_reservation(mainGuestName="Arriving")

    assert list_names(load_dashboard(hotel)["arrivals"]) == ["Arriving"]


def test_departures_follow_requested_date(hotel):
    hotel.create_reservation(mainGuestName="Departing", departure="2027-06-12")

    assert list_names(load_dashboard(hotel, date="2027-06-12")["departures"]) == ["Departing"]


def test_in_house_today_means_checked_in(hotel):
    hotel.create_checked_in_reservation(mainGuestName="Checked in")
    hotel.create_reservation(mainGuestName="Confirmed", unitId=hotel.unit_b_id)

    assert list_names(load_dashboard(hotel)["inHouse"]) == ["Checked in"]


def test_in_house_on_another_date_means_sold_that_night(hotel):
    hotel.create_reservation(mainGuestName="Confirmed")

    assert list_names(load_dashboard(hotel, date="2027-06-11")["inHouse"]) == ["Confirmed"]


def test_newest_reservations_are_last_five_created(hotel, clock):
    for day in range(1, 7):
        clock.advance_time(minutes=1)
        hotel.create_reservation(
            mainGuestName=str(day), arrival=f"2027-07-0{day}", departure=f"2027-07-0{day + 1}"
        )

    assert list_names(load_dashboard(hotel)["newestReservations"]) == ["6", "5", "4", "3", "2"]
