import pytest

from tests.inventory.units.support import deactivate_unit
from tests.support.bulk_edit import (
    apply_bulk_edit,
    list_day_rates,
    preview_bulk_edit,
)


@pytest.fixture
def inactive_unit_id(hotel):
    """Unit A, whose last night in service is 1 July."""
    return deactivate_unit(hotel, hotel.unit_a_id, "2027-07-02")["id"]


def test_day_of_inactive_unit_is_reported(hotel, inactive_unit_id):
    result = apply_bulk_edit(hotel, {"price": "80"}, last_date="2027-07-02")

    assert result["dayResults"][1] == {
        "date": "2027-07-02",
        "appliedUnitCount": 0,
        "failures": [{"reason": "unit_inactive", "unitIds": [inactive_unit_id]}],
    }


@pytest.mark.usefixtures("inactive_unit_id")
def test_other_days_are_stored_despite_a_failure(hotel, database):
    apply_bulk_edit(hotel, {"price": "80"}, last_date="2027-07-03")

    assert [str(rate.date) for rate in list_day_rates(database)] == ["2027-07-01"]


@pytest.mark.usefixtures("inactive_unit_id")
@pytest.mark.parametrize("send_request", [preview_bulk_edit, apply_bulk_edit])
def test_failed_unit_days_are_counted_separately(hotel, send_request):
    counts = send_request(hotel, {"price": "80"}, last_date="2027-07-03")

    assert (counts["unitDayCount"], counts["failedUnitDayCount"]) == (1, 2)


@pytest.mark.parametrize(
    ("amount", "expected_reason"),
    [("-100.01", "price_below_zero"), ("999999999", "price_too_high")],
)
def test_price_out_of_range_is_reported(hotel, amount, expected_reason):
    [day_result] = apply_bulk_edit(hotel, {"priceChangeAmount": amount})["dayResults"]

    assert day_result["failures"] == [{"reason": expected_reason, "unitIds": [hotel.unit_a_id]}]


def test_failed_unit_day_takes_none_of_the_changes(hotel, database):
    apply_bulk_edit(hotel, {"priceChangeAmount": "-120", "minStay": 3})

    assert list_day_rates(database) == []
