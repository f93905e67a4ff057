import pytest


@pytest.fixture
def guest(hotel):
    return hotel.add_guest(hotel.create_reservation())
