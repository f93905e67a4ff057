import pytest

from tests.support.dashboard import load_dashboard


@pytest.mark.parametrize(("date", "expected"), [("2027-06-09", False), ("2027-06-10", True)])
def test_payment_counts_on_its_date_only(hotel, date, expected):
    hotel.add_payment(hotel.create_reservation())

    assert load_dashboard(hotel, date=date)["hasPayments"] is expected


def test_payment_of_another_property_does_not_count(hotel, other_hotel):
    other_hotel.add_payment(other_hotel.create_reservation())

    assert load_dashboard(hotel)["hasPayments"] is False
