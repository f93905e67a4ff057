"""A feed's stay that has extras, tax, payments or registered guests when its channel changes it."""

import pytest

from keyrack.integrations.eturizem.delivery import send_due_records
from tests.support.bills import CLEANING_FIELDS, add_charge, create_extra, set_discount
from tests.support.feeds import build_airbnb_stay, list_reservations, load_only_reservation
from tests.support.registration import build_key, register_guest, set_up_registration

STAY = build_airbnb_stay("06-20", "06-23")


@pytest.fixture
def stay(airbnb, hotel):
    """One adult, three nights: 300.00, cleaning 40.00, breakfast 36.00 and tax 9.39."""
    set_up_registration(hotel)
    create_extra(hotel, **CLEANING_FIELDS)
    airbnb.sync_events(STAY)
    add_charge(hotel, load_only_reservation(hotel), extraId=create_extra(hotel)["id"])
    return load_only_reservation(hotel)


def test_nightly_extras_and_tax_follow_an_extension(airbnb, hotel, stay):
    airbnb.sync_events(build_airbnb_stay("06-20", "06-24"))

    assert hotel.reload_reservation(stay)["billAmount"] == "500.52"


def test_service_dates_move_with_the_stay(airbnb, hotel, stay):
    airbnb.sync_events(build_airbnb_stay("07-20", "07-23"))

    charges = hotel.reload_reservation(stay)["charges"]
    assert [charge["serviceDate"] for charge in charges] == ["2027-07-20"] * 2


def test_price_after_a_discount_survives_an_extension(airbnb, hotel, stay):
    set_discount(hotel, stay, pct="10", reason="Returning guest")

    airbnb.sync_events(build_airbnb_stay("06-20", "06-24"))

    assert hotel.reload_reservation(stay)["totalPrice"] == "270.00"


def test_cancellation_voids_the_bill_and_leaves_the_payment_to_refund(airbnb, hotel, stay):
    hotel.add_payment(stay)

    airbnb.sync_until_settled()

    reservation = hotel.reload_reservation(stay)
    assert (reservation["billAmount"], reservation["balance"]) == ("0.00", "-50.00")


@pytest.mark.usefixtures("stay")
def test_returning_event_restores_each_extra_once(airbnb, hotel):
    airbnb.sync_until_settled()

    airbnb.sync_events(STAY)

    bills = [hotel.reload_reservation(item)["billAmount"] for item in list_reservations(hotel)]
    assert bills == ["0.00", "385.39"]


def test_new_departure_of_a_registered_guest_is_reported(airbnb, hotel, run_job, eturizem):
    set_up_registration(hotel)
    airbnb.sync_events(build_airbnb_stay("06-10", "06-12"))
    guest = hotel.add_guest(load_only_reservation(hotel))
    hotel.apply_action(load_only_reservation(hotel), "check-in")
    register_guest(hotel, guest)
    run_job(send_due_records)

    airbnb.sync_events(build_airbnb_stay("06-10", "06-14"))
    run_job(send_due_records)

    assert eturizem.guest_rows[build_key(1)]["casOdhoda"].startswith("2027-06-14")
