import pytest

from tests.support.channels import put_channel
from tests.support.clients import read_body


@pytest.mark.parametrize(
    ("name", "expected_site"),
    [("Vrbo", "vrbo"), ("Booking.com annex", "booking_com"), ("Bookings by phone", "other")],
)
def test_site_of_a_new_channel_is_proposed_from_its_name(hotel, name, expected_site):
    channel = read_body(hotel.owner.post("/channels", {"propertyId": hotel.id, "name": name}))

    assert channel["site"] == expected_site


def test_renamed_channel_keeps_its_site(hotel):
    assert read_body(put_channel(hotel, "Airbnb", name="Lake listing"))["site"] == "airbnb"


def test_site_can_be_changed(hotel):
    assert read_body(put_channel(hotel, "Airbnb", site="vrbo"))["site"] == "vrbo"
