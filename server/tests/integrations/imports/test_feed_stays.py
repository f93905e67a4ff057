"""An import that completes a stay from a calendar feed whose guests are already listed."""

import pytest

from tests.integrations.imports.support import AIRBNB_ROW, import_records
from tests.support.feeds import build_airbnb_stay, connect_feed, load_only_reservation


@pytest.fixture
def stay_with_two_guests(hotel):
    event = build_airbnb_stay(
        arrival="2027-07-03", departure="2027-07-05", number=AIRBNB_ROW["Confirmation code"]
    )
    connect_feed(hotel).sync_events(event)
    reservation = hotel.update_reservation(load_only_reservation(hotel), adults=2, totalPrice=None)
    hotel.add_guest(reservation, firstName="Tom", documentNumber="NL1000001")
    hotel.add_guest(reservation, firstName="Sanne", documentNumber="NL1000002")
    return reservation


def test_guest_count_does_not_fall_below_the_listed_guests(hotel, stay_with_two_guests):
    import_records(hotel, AIRBNB_ROW | {"# of adults": "1"})

    assert hotel.reload_reservation(stay_with_two_guests)["adults"] == 2


def test_row_with_too_few_guests_still_fills_in_the_price(hotel, stay_with_two_guests):
    import_records(hotel, AIRBNB_ROW | {"# of adults": "1"})

    assert hotel.reload_reservation(stay_with_two_guests)["totalPrice"] == "1096.50"
