import pytest

from keyrack.integrations.eturizem.delivery import send_due_records
from tests.support.registration import register_guest, set_up_registration


@pytest.fixture
def account(hotel):
    return set_up_registration(hotel)["account"]


@pytest.fixture
def reservation(hotel, account):
    return hotel.create_reservation()


@pytest.fixture
def guest(hotel, reservation):
    return hotel.add_guest(reservation)


@pytest.fixture
def registered_guest(hotel, guest):
    return register_guest(hotel, guest)


@pytest.fixture
def send_queued_records(run_job):
    return lambda: run_job(send_due_records)
