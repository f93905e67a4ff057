"""Today is in 2027, so the term of 2025 has ended. No stay has a listed guest unless it says so."""

import pytest
from sqlalchemy import update

from keyrack.core.tables import Base
from keyrack.models.feeds import FeedEvent
from tests.support.clients import read_body, read_error
from tests.support.feeds import build_airbnb_stay, connect_feed
from tests.support.registration import find_attention_item

BOOKER = {"mainGuestName": "Jonas Vogel", "phone": "+49 171 5550123", "email": "jv@example.org"}
OLD_DATES = {"arrival": "2025-06-10", "departure": "2025-06-12"}


@pytest.fixture
def old_stay(hotel):
    return hotel.create_reservation(**BOOKER, **OLD_DATES)


def erase_guest_data(hotel, last_year=2025):
    body = {"propertyId": hotel.id, "lastYear": last_year}
    return read_body(hotel.owner.post("/registration/erasures", body))


def load_booker(hotel, reservation):
    stored_reservation = hotel.reload_reservation(reservation)
    return {name: stored_reservation[name] for name in BOOKER}


def list_stored_traces(database):
    dump = str([database.execute(table.select()).all() for table in Base.metadata.sorted_tables])
    return [text for text in ("vogel", "5550123", "jv@example.org") if text in dump.lower()]


def test_expired_booker_needs_attention(hotel, old_stay):
    assert find_attention_item(hotel, "guest_data_expired")["count"] == 1


def test_expired_booker_is_counted(hotel, old_stay):
    assert hotel.load_resource("/registration/retention")["expiredBookerCount"] == 1


def test_deletion_record_counts_the_booker(hotel, old_stay):
    record = erase_guest_data(hotel)

    assert (record["guestCount"], record["bookerCount"]) == (0, 1)


def test_erased_stay_has_its_channel_as_a_placeholder_name(hotel, old_stay):
    erase_guest_data(hotel)

    assert load_booker(hotel, old_stay) == {"mainGuestName": "Direct", "phone": None, "email": None}
    assert hotel.reload_reservation(old_stay)["isUnnamed"] is True


def test_erasure_leaves_the_booker_in_no_table(hotel, database):
    stay = hotel.update_reservation(hotel.create_reservation(**OLD_DATES), **BOOKER)
    hotel.add_guest(stay, firstName="Jonas", lastName="Vogel")

    erase_guest_data(hotel)

    assert list_stored_traces(database) == []


def test_erasure_covers_the_name_of_a_group(hotel, old_stay, database):
    body = {
        "propertyId": hotel.id,
        "name": BOOKER["mainGuestName"],
        "reservationIds": [old_stay["id"]],
    }
    hotel.owner.post("/reservation-groups", body).raise_for_status()

    erase_guest_data(hotel)

    assert list_stored_traces(database) == []


def test_erasure_covers_a_cancelled_stay(hotel, old_stay, database):
    hotel.apply_action(old_stay, "cancel")

    erase_guest_data(hotel)

    assert list_stored_traces(database) == []


def test_erasure_removes_the_name_that_a_calendar_listed(hotel, old_stay, database):
    connect_feed(hotel).sync_events(build_airbnb_stay())
    database.execute(
        update(FeedEvent).values(
            guest_name="Jonas Vogel", reservation_id=old_stay["id"], **OLD_DATES
        )
    )

    erase_guest_data(hotel)

    assert list_stored_traces(database) == []


def test_erasure_keeps_the_other_changes_of_a_history_entry(hotel, old_stay):
    hotel.update_reservation(old_stay, phone="+49 171 5550999", adults=1)

    erase_guest_data(hotel)

    entries = hotel.load_resource(f"/reservations/{old_stay['id']}/history")["items"]
    assert [change["field"] for entry in entries for change in entry["changes"]] == ["adults"]


def test_form_from_before_the_erasure_cannot_store_the_name_again(hotel, old_stay):
    erase_guest_data(hotel)

    assert read_error(hotel.put_reservation(old_stay)) == (409, "version_conflict")


def test_booker_with_a_later_stay_is_kept(hotel, old_stay):
    hotel.add_guest(old_stay)
    hotel.create_reservation(**BOOKER, arrival="2025-12-31", departure="2026-01-01")

    erase_guest_data(hotel)

    assert load_booker(hotel, old_stay) == BOOKER


def test_booker_who_is_a_listed_guest_of_a_later_stay_is_kept(hotel, old_stay):
    for stay in (old_stay, hotel.create_reservation()):
        hotel.add_guest(stay, firstName="Jonas", lastName="Vogel")

    erase_guest_data(hotel)

    assert load_booker(hotel, old_stay) == BOOKER


def test_booker_with_a_later_stay_needs_no_attention(hotel, old_stay):
    hotel.create_reservation(**BOOKER)

    assert find_attention_item(hotel, "guest_data_expired") is None


def test_booker_of_expired_stays_in_two_batches_is_erased(hotel, old_stay, database, monkeypatch):
    monkeypatch.setattr("keyrack.integrations.eturizem.erasure.BATCH_RESERVATION_COUNT", 1)
    hotel.create_reservation(**BOOKER, arrival="2025-08-01", departure="2025-08-03")

    erase_guest_data(hotel)

    assert list_stored_traces(database) == []


def test_kept_booker_is_erased_with_the_later_stay(hotel, old_stay, database):
    hotel.add_guest(
        hotel.create_reservation(**BOOKER, arrival="2024-08-01", departure="2024-08-03")
    )
    erase_guest_data(hotel, 2024)

    erase_guest_data(hotel, 2025)

    assert list_stored_traces(database) == []
