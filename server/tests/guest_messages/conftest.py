import pytest

from tests.support.guest_messages import GUEST_ADDRESS, store_reply_address


@pytest.fixture
def mailing_hotel(hotel, database):
    """The hotel, with a verified reply address."""
    store_reply_address(database, hotel)
    return hotel


@pytest.fixture
def reservation(hotel):
    """Two nights for 200.00, ten days after the tests' start time."""
    return hotel.create_reservation(
        arrival="2027-06-20", departure="2027-06-22", email=GUEST_ADDRESS
    )
