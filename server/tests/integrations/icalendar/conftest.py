import pytest

from tests.support.feeds import connect_feed, create_direct_stay


@pytest.fixture
def network(runtime):
    return runtime.feed_network


@pytest.fixture
def airbnb(hotel):
    return connect_feed(hotel, "Airbnb")


@pytest.fixture
def booking_com(hotel):
    return connect_feed(hotel, "Booking.com")


@pytest.fixture
def direct_stay(hotel):
    return create_direct_stay(hotel, "06-20", "06-23")
