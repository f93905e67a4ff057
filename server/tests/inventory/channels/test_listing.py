from tests.support.channels import list_channel_names
from tests.support.clients import read_body
from tests.support.hotel import create_hotel


def test_new_property_has_default_channels(hotel):
    assert list_channel_names(hotel) == ["Direct", "Airbnb", "Booking.com"]


def test_default_channel_is_named_in_the_language_of_the_owner(owner):
    read_body(owner.put("/account", {"language": "sl"}))

    channels = create_hotel(owner).load_resource("/channels")["items"]

    assert [channel["name"] for channel in channels if channel["isDefault"]] == ["Neposredno"]


def test_owner_sees_commission(hotel):
    assert hotel.load_resource("/channels")["items"][0]["commissionPct"] == "0.00"


def test_staff_do_not_see_commission(hotel, staff):
    channels = read_body(staff.get("/channels", {"propertyId": hotel.id}))["items"]

    assert "commissionPct" not in channels[0]
