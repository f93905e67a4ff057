import pytest

from tests.support.feeds import connect_feed


@pytest.fixture
def network(runtime):
    return runtime.feed_network


@pytest.fixture
def airbnb(hotel):
    return connect_feed(hotel, "Airbnb")


@pytest.fixture
def booking_com(hotel):
    return connect_feed(hotel, "Booking.com")
