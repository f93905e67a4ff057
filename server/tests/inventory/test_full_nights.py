import pytest

from tests.support.unit_groups import build_dates


@pytest.mark.parametrize(
    ("party_size", "expected"), [(2, ["2027-06-21"]), (3, ["2027-06-21", "2027-06-22"])]
)
def test_night_is_full_if_no_free_unit_holds_party(hotel, party_size, expected):
    hotel.create_reservation(unitId=hotel.unit_a_id, **build_dates(20, 22))
    hotel.create_reservation(unitId=hotel.unit_b_id, **build_dates(21, 23))

    params = {"from": "2027-06-15", "to": "2027-06-30", "partySize": party_size}
    assert hotel.load_resource("/availability/full-nights", params)["items"] == expected
