import pytest
from sqlalchemy import func, select

from keyrack.core.tables import Base
from keyrack.models.guests import Guest
from keyrack.models.registration import GuestRecord
from tests.support.clients import PASSWORD, read_body, read_error, read_field_errors
from tests.support.registration import (
    find_attention_item,
    register_guest,
    remove_guest,
    set_up_registration,
)


@pytest.fixture
def old_reservation(hotel, anonymous, clock):
    clock.set_time("2025-12-29T15:00:00Z")
    set_up_registration(hotel)
    reservation = hotel.create_reservation(
        arrival="2025-12-29", departure="2025-12-31", adults=1, guestCountry="DE"
    )
    register_guest(hotel, hotel.add_guest(reservation, firstName="Jonas", lastName="Vogel"))
    clock.set_time("2027-06-10T10:00:00Z")
    # The refresh token from 2025 has expired.
    login = {"email": hotel.owner.session["user"]["email"], "password": PASSWORD}
    hotel.owner.session = read_body(anonymous.post("/auth/sign-in", login))
    return hotel.reload_reservation(reservation)


def post_erasure(hotel, last_year=2025):
    body = {"propertyId": hotel.id, "lastYear": last_year}
    return hotel.owner.post("/registration/erasures", body)


def erase_guest_data(hotel):
    return read_body(post_erasure(hotel))


def test_expired_data_needs_attention(hotel, old_reservation):
    assert find_attention_item(hotel, "guest_data_expired")


def test_erased_data_needs_no_attention(hotel, old_reservation):
    erase_guest_data(hotel)

    assert find_attention_item(hotel, "guest_data_expired") is None


def test_staff_are_not_told_of_expired_data(hotel, old_reservation, staff):
    items = read_body(staff.get("/dashboard", {"propertyId": hotel.id}))["attentionItems"]

    assert "guest_data_expired" not in [item["kind"] for item in items]


def test_erasure_removes_guest_from_every_view(hotel, old_reservation):
    erase_guest_data(hotel)

    views = [
        hotel.reload_reservation(old_reservation),
        hotel.load_resource(f"/reservations/{old_reservation['id']}/history"),
        hotel.load_resource("/contacts"),
    ]
    assert "Vogel" not in str(views)
    assert hotel.load_resource("/reservations", {"q": "Vogel"})["items"] == []


def test_erasure_leaves_no_name_or_document_digest_in_any_table(hotel, old_reservation, database):
    document_digest = database.scalar(select(Guest.document_digest))

    erase_guest_data(hotel)

    dump = str([database.execute(table.select()).all() for table in Base.metadata.sorted_tables])
    assert "vogel" not in dump.lower()
    assert document_digest not in dump


def test_batches_share_one_deletion_record(hotel, old_reservation, monkeypatch):
    monkeypatch.setattr("keyrack.integrations.eturizem.erasure.BATCH_RESERVATION_COUNT", 1)
    hotel.add_guest(hotel.create_reservation(arrival="2025-06-10", departure="2025-06-12"))

    erase_guest_data(hotel)

    records = hotel.load_resource("/registration/retention")["deletionRecords"]
    assert [record["guestCount"] for record in records] == [2]


def test_erasure_removes_record_of_removed_guest(hotel, old_reservation, database):
    remove_guest(hotel, old_reservation["guests"][0])

    erase_guest_data(hotel)

    assert database.scalar(select(func.count(GuestRecord.id))) == 0


def test_erasure_writes_deletion_record(hotel, old_reservation):
    record = erase_guest_data(hotel)

    assert (record["lastYear"], record["guestCount"], record["userName"]) == (2025, 1, "Maja Zupan")
    assert hotel.load_resource("/registration/retention")["deletionRecords"] == [record]


def test_erasure_sends_no_cancellation(hotel, old_reservation, eturizem, send_queued_records):
    erase_guest_data(hotel)

    hotel.update_reservation(hotel.reload_reservation(old_reservation), note="Edited afterwards.")
    send_queued_records()

    assert len(eturizem.envelopes) == 1


def test_erasure_changes_no_statistics(hotel, old_reservation):
    period = {"from": "2025-01-01", "to": "2025-12-31"}
    statistics = hotel.load_resource("/stats", period)

    erase_guest_data(hotel)

    assert hotel.load_resource("/stats", period) == statistics


def test_erasure_keeps_balance(hotel, old_reservation):
    hotel.add_payment(old_reservation, amount="206.26")

    erase_guest_data(hotel)

    assert hotel.reload_reservation(old_reservation)["balance"] == "0.00"


def test_erasure_keeps_municipal_part_of_tax(hotel, old_reservation):
    erase_guest_data(hotel)

    assert hotel.reload_reservation(old_reservation)["touristTax"]["municipalAmount"] == "5.00"


def test_erasure_removes_guest_of_untaxed_stay_from_search(hotel):
    stay = hotel.create_reservation(arrival="2025-06-10", departure="2025-06-12")
    hotel.add_guest(stay, lastName="Vogel")

    erase_guest_data(hotel)

    assert hotel.load_resource("/reservations", {"q": "Vogel"})["items"] == []


def test_erasure_keeps_stay_that_ended_in_later_year(hotel, old_reservation):
    later_stay = hotel.create_reservation(arrival="2025-12-31", departure="2026-01-01")
    hotel.add_guest(later_stay)

    erase_guest_data(hotel)

    assert len(hotel.reload_reservation(later_stay)["guests"]) == 1


def test_erasure_keeps_other_properties(hotel, old_reservation, other_hotel):
    other_stay = other_hotel.create_reservation(arrival="2025-06-10", departure="2025-06-12")
    other_hotel.add_guest(other_stay)

    erase_guest_data(hotel)

    assert len(other_hotel.reload_reservation(other_stay)["guests"]) == 1


def test_data_within_its_term_cannot_be_erased(hotel):
    assert read_field_errors(post_erasure(hotel, 2026)) == {"lastYear": "retention_not_ended"}


def test_erasure_needs_expired_data(hotel):
    assert read_error(post_erasure(hotel)) == (422, "nothing_to_erase")
