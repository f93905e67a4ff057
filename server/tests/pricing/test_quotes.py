import pytest

from tests.support.quotes import list_quotes
from tests.support.rates import insert_day_rate


def test_each_unit_has_its_default_price(hotel):
    assert [quote["totalPrice"] for quote in list_quotes(hotel)] == ["200.00", "300.00"]


def test_unit_with_one_booked_night_is_not_free(hotel):
    hotel.create_reservation(arrival="2027-06-11", departure="2027-06-15")

    assert [quote["isFree"] for quote in list_quotes(hotel)] == [False, True]


def test_unit_booked_from_departure_day_is_free(hotel):
    hotel.create_reservation(arrival="2027-06-12", departure="2027-06-15")

    assert list_quotes(hotel)[0]["isFree"] is True


def test_nights_of_edited_reservation_count_as_free(hotel):
    reservation = hotel.create_reservation()

    assert list_quotes(hotel, reservationId=reservation["id"])[0]["isFree"] is True


def test_quote_lists_violations(hotel, database):
    insert_day_rate(database, hotel.unit_a_id, "2027-06-10", min_stay=3)

    [violation] = list_quotes(hotel)[0]["violations"]

    assert (violation["code"], violation["minStay"]) == ("min_stay", 3)


@pytest.fixture
def moved_stay_params(hotel):
    """Quote an edit of a stay that has 10 June in unit A and 11 June in unit B."""
    reservation = hotel.create_reservation()
    hotel.apply_action(reservation, "move", unitId=hotel.unit_b_id, fromDate="2027-06-11")
    return {"reservationId": reservation["id"], "keepEarlierUnits": True}


def test_extension_of_moved_stay_adds_rate_of_last_unit_to_agreed_price(hotel, moved_stay_params):
    quotes = list_quotes(hotel, **moved_stay_params, departure="2027-06-13")

    assert quotes[1]["totalPrice"] == "350.00"


def test_edit_of_moved_stay_ignores_booking_before_the_move(hotel, moved_stay_params):
    hotel.create_reservation(unitId=hotel.unit_b_id, departure="2027-06-11")

    assert list_quotes(hotel, **moved_stay_params)[1]["isFree"] is True


def test_earlier_arrival_of_moved_stay_needs_its_first_unit(hotel, moved_stay_params):
    hotel.create_reservation(arrival="2027-06-09", departure="2027-06-10")

    assert list_quotes(hotel, **moved_stay_params, arrival="2027-06-09")[1]["isFree"] is False


def test_moved_stay_is_quoted_in_one_unit_by_default(hotel, moved_stay_params):
    quotes = list_quotes(hotel, reservationId=moved_stay_params["reservationId"])

    assert quotes[1]["totalPrice"] == "250.00"


def test_only_a_unit_that_fits_the_party_is_bookable(hotel):
    params = {"arrival": "2027-06-10", "departure": "2027-06-12", "partySize": 3}

    quotes = hotel.load_resource("/availability", params)["items"]

    assert [quote["unitName"] for quote in quotes if quote["isBookable"]] == ["Unit B"]
