from tests.support.rates import insert_day_rate


def list_quotes(hotel, **params):
    dates = {"arrival": "2027-06-10", "departure": "2027-06-12"}
    return hotel.load_resource("/availability", dates | params)["items"]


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
