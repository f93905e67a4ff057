import pytest

from tests.personal_data.support import EXPIRED_DATES, create_documented_stay


@pytest.fixture
def recent_stay(hotel):
    return create_documented_stay(hotel)


@pytest.fixture
def expired_stay(hotel):
    return create_documented_stay(hotel, EXPIRED_DATES)
