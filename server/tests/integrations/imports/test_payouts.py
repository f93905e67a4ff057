"""Airbnb's earnings are net of its fee, so a channel's commission must not be deducted again."""

import pytest

from tests.integrations.imports.support import AIRBNB_ROW, SHEET_ROW, import_records
from tests.support.channels import put_channel
from tests.support.clients import read_body
from tests.support.feeds import build_airbnb_stay, connect_feed


def apply_commission(hotel):
    read_body(put_channel(hotel, "Airbnb", commissionPct="10", applyToReservations=True))


def load_net_revenue(hotel):
    return hotel.load_resource("/stats", {"from": "2027-07-01", "to": "2027-07-31"})["netRevenue"]


def test_applied_commission_skips_an_imported_payout(hotel):
    import_records(hotel, AIRBNB_ROW)

    apply_commission(hotel)

    assert load_net_revenue(hotel) == "1096.50"


def test_applied_commission_skips_a_feed_stay_that_was_given_its_payout(hotel):
    number = AIRBNB_ROW["Confirmation code"]
    connect_feed(hotel).sync_events(build_airbnb_stay("07-03", "07-05", number=number))
    import_records(hotel, AIRBNB_ROW)

    apply_commission(hotel)

    assert load_net_revenue(hotel) == "1096.50"


@pytest.mark.parametrize(
    "record",
    [SHEET_ROW | {"Channel": "Airbnb", "Price": "200"}, AIRBNB_ROW | {"Earnings": ""}],
    ids=["sheet price", "estimated price"],
)
def test_applied_commission_changes_other_imported_stays(hotel, record):
    import_records(hotel, record)

    apply_commission(hotel)

    assert load_net_revenue(hotel) == "180.00"
