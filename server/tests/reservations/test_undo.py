import pytest

from keyrack.models.reservations import Reservation
from tests.support.bills import create_extra, set_discount
from tests.support.clients import read_error
from tests.support.hotel import PAYMENT_FIELDS
from tests.support.registration import set_up_registration

# They differ after any change.
CHANGE_MARKERS = {"version": None, "updatedAt": None}


@pytest.fixture
def stay(hotel):
    """Checked in for 4 nights in two units, with a discount, breakfast and tourist tax."""
    set_up_registration(hotel)
    create_extra(hotel, isAutomatic=True)
    stay = hotel.create_checked_in_reservation(departure="2027-06-14")
    moved = hotel.apply_action(
        stay, "move", unitId=hotel.unit_b_id, fromDate="2027-06-12", totalPrice="500"
    )
    return set_discount(hotel, moved, pct="10")


def check_out_early(hotel, stay, **fields):
    return hotel.apply_action(
        stay, "check-out", shortenStay=True, totalPrice="70", adults=1, **fields
    )


def test_undone_check_in_can_be_repeated(hotel):
    undone = hotel.apply_action(hotel.create_checked_in_reservation(), "undo-check-in")

    assert undone["status"] == "confirmed"
    assert hotel.apply_action(undone, "check-in")["status"] == "checked_in"


def test_check_in_cannot_be_undone_after_check_out(hotel):
    checked_out = hotel.apply_action(hotel.create_checked_in_reservation(), "check-out")

    assert read_error(hotel.post_action(checked_out, "undo-check-in")) == (
        422,
        "invalid_transition",
    )


def test_undo_restores_shortened_stay(hotel, stay):
    undone = hotel.apply_action(check_out_early(hotel, stay), "undo-check-out")

    assert undone | CHANGE_MARKERS == stay | CHANGE_MARKERS


def test_undo_restores_tax_of_stay_that_kept_its_dates(hotel, stay):
    undone = hotel.apply_action(hotel.apply_action(stay, "check-out"), "undo-check-out")

    assert undone | CHANGE_MARKERS == stay | CHANGE_MARKERS


def test_second_check_out_can_be_undone_too(hotel, stay):
    undone = hotel.apply_action(check_out_early(hotel, stay), "undo-check-out")

    undone_again = hotel.apply_action(check_out_early(hotel, undone), "undo-check-out")

    assert undone_again | CHANGE_MARKERS == stay | CHANGE_MARKERS


def test_undo_keeps_payments(hotel, stay):
    checked_out = check_out_early(hotel, stay, payment=PAYMENT_FIELDS)

    assert hotel.apply_action(checked_out, "undo-check-out")["paidAmount"] == "50.00"


def test_undo_restores_shortened_stay_whose_price_was_edited(hotel, stay):
    edited = hotel.update_reservation(check_out_early(hotel, stay), totalPrice="80")

    undone = hotel.apply_action(edited, "undo-check-out")

    assert (undone["departure"], undone["totalPrice"]) == ("2027-06-14", stay["totalPrice"])


def test_undo_keeps_later_price_of_stay_that_kept_its_dates(hotel, stay):
    checked_out = hotel.apply_action(stay, "check-out", totalPrice="70")
    edited = hotel.update_reservation(checked_out, totalPrice="80")

    assert hotel.apply_action(edited, "undo-check-out")["totalPrice"] == "80.00"


def test_undo_restores_party_of_stay_whose_price_was_edited(hotel, stay):
    checked_out = hotel.apply_action(stay, "check-out", adults=1)
    edited = hotel.update_reservation(checked_out, totalPrice="80")

    assert hotel.apply_action(edited, "undo-check-out")["adults"] == 2


@pytest.mark.parametrize(
    ("discount", "expected_price"),
    [({"pct": "20"}, "400.00"), ({"amount": "5"}, "495.00"), ({"amount": "0"}, "500.00")],
)
def test_undo_applies_later_discount_to_restored_nights(hotel, stay, discount, expected_price):
    discounted = set_discount(hotel, check_out_early(hotel, stay), **discount)

    assert hotel.apply_action(discounted, "undo-check-out")["totalPrice"] == expected_price


def test_price_that_a_later_discount_confirmed_is_no_estimate_after_undo(hotel, stay, database):
    database.get_one(Reservation, stay["id"]).price_estimated = True
    database.commit()
    checked_out = hotel.apply_action(stay, "check-out", shortenStay=True)
    discounted = set_discount(hotel, checked_out, pct="20")

    assert hotel.apply_action(discounted, "undo-check-out")["priceEstimated"] is False


def test_undo_is_refused_if_released_night_is_sold(hotel, stay):
    checked_out = check_out_early(hotel, stay)
    hotel.create_reservation(unitId=hotel.unit_b_id, arrival="2027-06-13", departure="2027-06-14")

    assert read_error(hotel.post_action(checked_out, "undo-check-out")) == (422, "overlap")


@pytest.mark.parametrize(
    ("local_time", "expected_status_code"),
    [("2027-06-11T23:59+02:00", 200), ("2027-06-12T00:00+02:00", 422)],
)
def test_check_out_can_be_undone_until_end_of_next_day(
    hotel, clock, local_time, expected_status_code
):
    checked_out = hotel.apply_action(hotel.create_checked_in_reservation(), "check-out")
    clock.set_time(local_time)

    assert hotel.post_action(checked_out, "undo-check-out").status_code == expected_status_code


def test_undo_is_in_history(hotel):
    checked_out = hotel.apply_action(hotel.create_checked_in_reservation(), "check-out")
    hotel.apply_action(hotel.apply_action(checked_out, "undo-check-out"), "undo-check-in")

    entries = hotel.load_resource(f"/reservations/{checked_out['id']}/history")["items"]

    assert [entry["action"] for entry in entries[:2]] == ["check_in_undone", "check_out_undone"]
