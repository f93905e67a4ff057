import pytest

from tests.support.dashboard import load_dashboard


def test_date_defaults_to_today_in_property_time_zone(hotel, clock):
    clock.set_time("2027-06-10T22:30:00Z")

    assert load_dashboard(hotel)["date"] == "2027-06-11"


@pytest.mark.parametrize(
    ("current_time", "expected_date"),
    [
        ("2027-03-27T22:59:00Z", "2027-03-27"),
        ("2027-03-28T22:00:00Z", "2027-03-29"),
        ("2027-10-30T22:00:00Z", "2027-10-31"),
        ("2027-10-31T22:59:00Z", "2027-10-31"),
    ],
)
def test_today_follows_daylight_saving_time(request, clock, current_time, expected_date):
    clock.set_time(current_time)
    # A session from June would have expired by October, so the owner signs up now.
    hotel = request.getfixturevalue("hotel")

    assert load_dashboard(hotel)["date"] == expected_date
