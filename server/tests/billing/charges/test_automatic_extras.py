from tests.support.bills import (
    CLEANING_FIELDS,
    create_extra,
    list_line_amounts,
    post_extra,
    void_charge,
)
from tests.support.clients import read_field_errors
from tests.support.hotel import create_hotel
from tests.support.registration import save_tax_rate, set_up_registration


def list_descriptions(reservation):
    return [charge["description"] for charge in reservation["charges"]]


def test_new_reservation_gets_only_automatic_extras(hotel):
    create_extra(hotel)
    create_extra(hotel, **CLEANING_FIELDS)

    reservation = hotel.create_reservation()

    assert (list_descriptions(reservation), reservation["balance"]) == (["Cleaning"], "240.00")


def test_new_bill_has_each_of_several_extras_and_tax_rates_once(hotel):
    set_up_registration(hotel)
    save_tax_rate(hotel, "2027-06-11", "2.00")
    create_extra(hotel, **CLEANING_FIELDS)
    create_extra(hotel, isAutomatic=True)

    assert list_line_amounts(hotel.create_reservation()) == [
        ("accommodation", "200.00"),
        ("extra", "48.00"),
        ("extra", "40.00"),
        ("tourist_tax", "6.26"),
        ("tourist_tax", "5.00"),
    ]


def test_extra_is_not_automatic_in_another_unit(hotel):
    create_extra(hotel, **CLEANING_FIELDS, unitIds=[hotel.unit_b_id])

    assert list_descriptions(hotel.create_reservation()) == []


def test_extra_is_not_automatic_on_another_channel(hotel):
    create_extra(hotel, **CLEANING_FIELDS, channelIds=[hotel.find_channel_id("Booking.com")])

    assert list_descriptions(hotel.create_reservation()) == []


def test_new_unit_before_arrival_adds_its_extra(hotel):
    create_extra(hotel, **CLEANING_FIELDS, unitIds=[hotel.unit_b_id])

    moved = hotel.update_reservation(hotel.create_reservation(), unitId=hotel.unit_b_id)

    assert list_descriptions(moved) == ["Cleaning"]


def test_new_channel_before_arrival_voids_extra_of_previous_one(hotel):
    create_extra(hotel, **CLEANING_FIELDS, channelIds=[hotel.find_channel_id("Direct")])
    airbnb_id = hotel.find_channel_id("Airbnb")

    edited = hotel.update_reservation(hotel.create_reservation(), channelId=airbnb_id)

    assert list_descriptions(edited) == []


def test_move_does_not_restore_voided_extra(hotel):
    create_extra(hotel, **CLEANING_FIELDS)
    reservation = hotel.create_reservation()
    void_charge(hotel, reservation["charges"][0])

    assert list_descriptions(hotel.update_reservation(reservation, unitId=hotel.unit_b_id)) == []


def test_unit_of_another_property_is_refused(hotel):
    response = post_extra(hotel, unitIds=[create_hotel(hotel.owner).unit_a_id])

    assert read_field_errors(response) == {"unitIds": "not_found"}


def test_name_is_unique(hotel):
    create_extra(hotel)

    assert list(read_field_errors(post_extra(hotel, name="breakfast"))) == ["name"]


def test_surcharges_are_what_new_reservation_gets(hotel):
    create_extra(hotel, **CLEANING_FIELDS)
    set_up_registration(hotel)

    surcharges = hotel.load_resource("/availability/surcharges", hotel.build_reservation_body())

    assert surcharges["amount"] == "52.52"
    assert list_line_amounts(surcharges) == list_line_amounts(hotel.create_reservation())[1:]
