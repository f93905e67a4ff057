import pytest

from tests.support.clients import read_field_errors
from tests.support.stay_page import put_host_profile


def test_new_property_has_the_default_color(hotel):
    assert hotel.load_resource("/host-profile")["brandColor"] == "#17455c"


def test_omitted_field_keeps_its_value(hotel):
    put_host_profile(hotel, address="Jezerska pot 12", brandColor="#7C2D12")

    put_host_profile(hotel, phone="+386 4 555 01 20")

    assert hotel.load_resource("/host-profile") == {
        "brandColor": "#7c2d12",
        "address": "Jezerska pot 12",
        "directions": "",
        "phone": "+386 4 555 01 20",
    }


def test_lightest_readable_grey_is_accepted(hotel):
    put_host_profile(hotel, brandColor="#767676")

    assert hotel.load_resource("/host-profile")["brandColor"] == "#767676"


@pytest.mark.parametrize("color", ["#777777", "#ffcc00"])
def test_color_with_low_contrast_is_refused(hotel, color):
    response = put_host_profile(hotel, brandColor=color)

    assert read_field_errors(response) == {"brandColor": "color_too_light"}


@pytest.mark.parametrize("color", ["red", "#000", "#000000}", "#00000\n"])
def test_only_a_hex_color_can_reach_the_stylesheet(hotel, color):
    assert list(read_field_errors(put_host_profile(hotel, brandColor=color))) == ["brandColor"]
