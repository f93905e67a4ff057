from tests.support.feeds import connect_feed, load_only_reservation, sync_ranges
from tests.support.statistics import JUNE


def test_stay_converted_to_a_block_is_not_exported(hotel):
    sync_ranges(connect_feed(hotel, "Booking.com"), ("06-20", "06-23"))
    hotel.apply_action(load_only_reservation(hotel), "convert-to-block")

    response = hotel.owner.get("/exports/reservations", {"propertyId": hotel.id, **JUNE})

    assert (response.status_code, response.text.splitlines()[1:]) == (200, [])
