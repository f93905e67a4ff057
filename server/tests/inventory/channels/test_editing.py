from decimal import Decimal

import pytest
from sqlalchemy import select

from keyrack.inventory.channels import MAX_CHANNELS_PER_PROPERTY
from keyrack.models.reservations import Reservation
from tests.support.channels import list_channel_names, put_channel
from tests.support.clients import read_body, read_error, read_field_errors

INITIAL_NAMES = ["Direct", "Airbnb", "Booking.com"]


def post_channel(hotel, **fields):
    return hotel.owner.post("/channels", {"propertyId": hotel.id, "name": "Expedia", **fields})


def delete_channel(hotel, name):
    return hotel.owner.delete(f"/channels/{hotel.find_channel_id(name)}")


def test_new_channel_has_commission_with_two_decimals(hotel):
    assert read_body(post_channel(hotel, commissionPct="17.5"))["commissionPct"] == "17.50"


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"name": "AIRBNB"}, {"name": "duplicate_name"}),
        ({"commissionPct": "-1"}, {"commissionPct": "greater_than_equal"}),
        ({"commissionPct": "100.01"}, {"commissionPct": "less_than_equal"}),
        ({"commissionPct": "1.005"}, {"commissionPct": "decimal_max_places"}),
    ],
)
def test_invalid_channel_is_refused_and_not_stored(hotel, fields, expected):
    assert read_field_errors(post_channel(hotel, **fields)) == expected
    assert list_channel_names(hotel) == INITIAL_NAMES


def test_channel_count_is_limited(hotel):
    for index in range(MAX_CHANNELS_PER_PROPERTY - len(INITIAL_NAMES)):
        read_body(post_channel(hotel, name=f"Agency {index}"))

    assert read_error(post_channel(hotel)) == (422, "channel_limit_reached")


def test_rename_keeps_omitted_commission(hotel):
    post_channel(hotel, commissionPct="18")

    channel = read_body(put_channel(hotel, "Expedia", name="Vrbo"))

    assert (channel["name"], channel["commissionPct"]) == ("Vrbo", "18.00")


def test_rename_refuses_name_of_another_channel(hotel):
    response = put_channel(hotel, "Airbnb", name="direct")

    assert read_field_errors(response) == {"name": "duplicate_name"}


def test_new_commission_applies_only_to_later_bookings(hotel, database):
    channel_id = read_body(post_channel(hotel, commissionPct="18"))["id"]
    hotel.create_reservation(channelId=channel_id)

    put_channel(hotel, "Expedia", commissionPct="20")
    hotel.create_reservation(channelId=channel_id, unitId=hotel.unit_b_id)

    assert set(database.scalars(select(Reservation.commission_pct))) == {Decimal(18), Decimal(20)}


@pytest.mark.parametrize(("booked_pct", "expected"), [("0", 20), ("18", 20), ("12", 12)])
def test_applied_commission_replaces_only_zero_and_the_previous_one(
    hotel, database, booked_pct, expected
):
    channel_id = read_body(post_channel(hotel, commissionPct=booked_pct))["id"]
    hotel.create_reservation(channelId=channel_id)
    put_channel(hotel, "Expedia", commissionPct="18")

    put_channel(hotel, "Expedia", commissionPct="20", applyToReservations=True)

    assert database.scalar(select(Reservation.commission_pct)) == expected


def test_applied_commission_leaves_the_reservations_of_other_channels(hotel, database):
    hotel.create_reservation()

    read_body(put_channel(hotel, "Airbnb", commissionPct="20", applyToReservations=True))

    assert database.scalar(select(Reservation.commission_pct)) == 0


def test_unused_channel_can_be_deleted(hotel):
    delete_channel(hotel, "Airbnb")

    assert list_channel_names(hotel) == ["Direct", "Booking.com"]


def test_default_channel_cannot_be_deleted(hotel):
    assert read_error(delete_channel(hotel, "Direct")) == (422, "channel_is_default")


def test_channel_with_reservation_cannot_be_deleted(hotel):
    hotel.create_reservation(channelId=hotel.find_channel_id("Airbnb"))

    assert read_error(delete_channel(hotel, "Airbnb")) == (422, "channel_in_use")
