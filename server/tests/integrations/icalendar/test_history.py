from tests.support.clients import read_body
from tests.support.feeds import (
    build_airbnb_stay,
    create_direct_stay,
    list_blocks,
    list_double_bookings,
    list_reservations,
    load_only_reservation,
    sync_ranges,
)


def list_history(hotel, reservation):
    """Return `(action, kind)` of each entry, oldest first."""
    entries = read_body(hotel.owner.get(f"/reservations/{reservation['id']}/history"))["items"]
    return [(entry["action"], entry["details"].get("kind")) for entry in reversed(entries)]


def test_changes_by_a_poll_are_attributed_to_the_channel(airbnb, hotel):
    airbnb.sync_events(build_airbnb_stay("06-20", "06-23"))
    airbnb.sync_events(build_airbnb_stay("06-20", "06-24"))
    airbnb.sync_until_settled()

    history = list_history(hotel, load_only_reservation(hotel))

    assert history == [("created", "sync"), ("edited", "sync"), ("cancelled", "sync")]


def test_resolved_double_booking_is_recorded_as_a_resolution(airbnb, hotel, owner):
    create_direct_stay(hotel)
    airbnb.sync_events(build_airbnb_stay())
    path = f"/double-bookings/{list_double_bookings(hotel)[0]['id']}/assign"

    reservation = read_body(owner.post(path, {"unitId": hotel.unit_b_id}))

    assert list_history(hotel, reservation) == [("created", "resolution")]


def test_conversion_to_a_block_is_recorded_as_a_conversion(booking_com, hotel):
    sync_ranges(booking_com, ("06-20", "06-23"))

    reservation = hotel.apply_action(load_only_reservation(hotel), "convert-to-block")

    assert list_history(hotel, reservation)[-1] == ("cancelled", "conversion")


def test_conversion_of_a_block_is_recorded_as_a_conversion(booking_com, hotel, owner):
    sync_ranges(booking_com, ("06-20", "08-01"))

    response = owner.post(f"/blocks/{list_blocks(hotel)[0]['id']}/convert-to-reservation")

    assert list_history(hotel, read_body(response)) == [("created", "conversion")]


def test_split_is_recorded_on_both_reservations(booking_com, hotel):
    sync_ranges(booking_com, ("06-20", "06-23"))
    sync_ranges(booking_com, ("06-20", "06-26"))

    hotel.apply_action(load_only_reservation(hotel), "extension-answer", sameGuest=False)

    last_entries = [list_history(hotel, item)[-1] for item in list_reservations(hotel)]
    assert last_entries == [("edited", "split"), ("created", "split")]
