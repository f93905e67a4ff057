import pytest

from tests.support.clients import read_body


@pytest.fixture
def moved_stay(hotel):
    """Two nights at 80, then four at 200."""
    stay = hotel.create_checked_in_reservation(departure="2027-06-16", totalPrice="480")
    unit = {"name": "Suite", "maxGuests": 4, "basePrice": "200"}
    read_body(hotel.owner.put(f"/units/{hotel.unit_b_id}", unit))
    return hotel.apply_action(
        stay, "move", unitId=hotel.unit_b_id, fromDate="2027-06-12", totalPrice="960"
    )


def load_edit_price(hotel, reservation, departure):
    query = {
        "reservationId": reservation["id"],
        "arrival": reservation["arrival"],
        "departure": departure,
        "keepEarlierUnits": True,
    }
    quotes = hotel.load_resource("/availability", query)["items"]
    return next(quote["totalPrice"] for quote in quotes if quote["unitId"] == reservation["unitId"])


def test_early_check_out_proposes_prices_of_spent_nights(hotel, moved_stay, clock):
    clock.advance_time(days=3)

    assert hotel.reload_reservation(moved_stay)["earlyCheckOut"]["reducedPrice"] == "360.00"


def test_shortening_proposes_prices_of_remaining_nights(hotel, moved_stay):
    assert load_edit_price(hotel, moved_stay, "2027-06-12") == "160.00"


def test_extension_proposes_agreed_price_plus_rate(hotel):
    reservation = hotel.create_reservation(totalPrice="150")

    assert load_edit_price(hotel, reservation, "2027-06-13") == "250.00"


def test_bill_has_one_line_per_unit(moved_stay):
    lines = [(line["description"], line["unitPrice"]) for line in moved_stay["billLines"]]

    assert lines == [("Unit A", "80.00"), ("Suite", "200.00")]


def test_statistics_split_total_equally(hotel, moved_stay):
    statistics = hotel.load_resource("/stats", {"from": "2027-06-10", "to": "2027-06-10"})

    assert statistics["revenue"] == "160.00"


def test_entered_total_is_distributed_in_proportion(hotel, moved_stay):
    edited = hotel.update_reservation(moved_stay, totalPrice="480")

    assert edited["nightPrices"] == ["40.00"] * 2 + ["100.00"] * 4


def test_entered_total_of_free_nights_is_split_equally(hotel):
    reservation = hotel.create_reservation(totalPrice="0")

    edited = hotel.update_reservation(reservation, totalPrice="100.01")

    assert edited["nightPrices"] == ["50.01", "50.00"]


def test_free_upgrade_keeps_night_prices(hotel):
    reservation = hotel.create_reservation()

    moved = hotel.apply_action(reservation, "move", unitId=hotel.unit_b_id, fromDate="2027-06-11")

    assert moved["nightPrices"] == ["100.00", "100.00"]
