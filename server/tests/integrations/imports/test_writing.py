from concurrent.futures import ThreadPoolExecutor
from datetime import date, timedelta

import pytest
from sqlalchemy import select, update

from keyrack.integrations.imports.limits import BATCH_NIGHT_COUNT
from keyrack.models.nights import Night
from keyrack.models.notifications import Notification
from keyrack.models.properties import Property
from keyrack.models.reservations import MAX_NIGHT_COUNT
from tests.integrations.imports.support import (
    AIRBNB_ROW,
    PAST_ROW,
    SHEET_ROW,
    build_upload,
    import_records,
    list_reservations,
    pick_fields,
)
from tests.support.clients import read_body, read_error
from tests.support.databases import count_rows
from tests.support.locks import build_property_lock, hold_lock, wait_until_blocked


def test_imported_stay_holds_its_nights(hotel):
    import_records(hotel, SHEET_ROW)

    response = hotel.post_reservation(arrival="2027-07-04", departure="2027-07-05")

    assert response.json()["code"] == "overlap"


def test_rows_with_errors_are_listed_and_the_others_stored(hotel):
    result = import_records(hotel, SHEET_ROW, PAST_ROW | {"Price": "free"})

    assert [row["rowNumber"] for row in result["errorRows"]] == [3]
    assert len(list_reservations(hotel)) == 1


@pytest.mark.parametrize(
    ("status", "expected"),
    [
        ("Confirmed", {"status": "checked_out", "nightsReleased": False}),
        ("cancelled_by_guest", {"status": "cancelled", "nightsReleased": True}),
        ("no_show", {"status": "no_show", "nightsReleased": False}),
    ],
)
def test_status_of_a_past_stay(hotel, status, expected):
    import_records(hotel, PAST_ROW | {"Status": status})

    [reservation] = list_reservations(hotel)
    assert pick_fields(reservation, expected) == expected


def test_no_show_whose_nights_were_sold_again_is_released(hotel):
    import_records(hotel, PAST_ROW | {"Status": "No-show"}, PAST_ROW | {"Guest": "Ana Novak"})

    released = {item["status"]: item["nightsReleased"] for item in list_reservations(hotel)}
    assert released == {"no_show": True, "checked_out": False}


def test_restrictions_do_not_apply(hotel):
    selection = {"unitIds": [hotel.unit_a_id], "from": "2027-07-01", "to": "2027-07-07"}
    body = {"propertyId": hotel.id, **selection, "changes": {"open": False}}
    read_body(hotel.owner.post("/bulk-edit", body))

    assert import_records(hotel, SHEET_ROW)["createCount"] == 1


def test_unknown_channel_is_created(hotel):
    import_records(hotel, SHEET_ROW | {"Channel": "Expedia"}, PAST_ROW | {"Channel": "EXPEDIA"})

    assert {item["channelName"] for item in list_reservations(hotel)} == {"Expedia"}


def test_reference_that_is_in_use_is_replaced(hotel):
    reference = hotel.create_reservation()["reference"]

    import_records(hotel, SHEET_ROW | {"Reference": reference, "Unit moves": ""})

    assert len({item["reference"] for item in list_reservations(hotel)}) == 2


def test_history_records_the_import(hotel):
    import_records(hotel, SHEET_ROW)
    [reservation] = list_reservations(hotel)

    [entry] = read_body(hotel.owner.get(f"/reservations/{reservation['id']}/history"))["items"]

    expected = {"action": "created", "userName": "Maja Zupan", "details": {"kind": "import"}}
    assert pick_fields(entry, expected) == expected


def test_rows_of_one_guest_share_a_contact(hotel):
    email = {"E-mail": "ziga@example.com"}

    import_records(hotel, SHEET_ROW | email, PAST_ROW | email)

    first, second = list_reservations(hotel)
    assert first["contactId"] == second["contactId"] is not None


def test_returning_guest_is_linked_to_the_stored_contact(hotel):
    stored = hotel.create_reservation(mainGuestName="Žiga Kovačič", phone="+386 40 123 456")

    import_records(hotel, SHEET_ROW | {"Phone": "00386 40123456"})

    assert [item["contactId"] for item in list_reservations(hotel)] == [stored["contactId"]] * 2


@pytest.mark.parametrize("note", ['Said "late", twice', "C:\\new\\N", "First\n\\.\nLast", ""])
def test_note_is_stored_unchanged(hotel, note):
    import_records(hotel, SHEET_ROW | {"Note": note})

    [reservation] = list_reservations(hotel)
    assert hotel.reload_reservation(reservation)["note"] == note


def test_rows_of_two_batches_are_stored_with_one_contact(hotel, database):
    row_count = BATCH_NIGHT_COUNT // MAX_NIGHT_COUNT + 2
    duration = timedelta(days=MAX_NIGHT_COUNT)
    arrivals = [date(2020, 1, 1) + index * duration for index in range(row_count)]
    records = [
        SHEET_ROW | {"Arrival": day, "Departure": day + duration, "Phone": "040 123 456"}
        for day in arrivals
    ]

    import_records(hotel, *records)

    assert count_rows(database, Night) == row_count * MAX_NIGHT_COUNT
    assert len({item["contactId"] for item in list_reservations(hotel)}) == 1


def test_one_summary_replaces_the_notifications_of_the_rows(hotel, database):
    other_row = AIRBNB_ROW | {"Confirmation code": "HMABCD5678", "Listing": "Unit B"}

    import_records(hotel, AIRBNB_ROW, other_row)

    notifications = database.execute(select(Notification.kind, Notification.parameters)).all()
    assert notifications == [("import_summary", {"count": 2, "sourceName": "Airbnb"})]


def test_finished_import_has_no_progress(hotel):
    import_records(hotel, SHEET_ROW)

    assert hotel.load_resource("/imports/progress") == {"savedCount": 0, "totalCount": 0}


def test_unreadable_file_is_refused_without_the_lock_of_its_property(hotel, database):
    with hold_lock(database, build_property_lock(hotel)):
        response = hotel.owner.post("/imports", **build_upload(hotel, b"\0"))

    assert read_error(response) == (422, "unreadable_file")


def test_currency_changed_after_the_file_was_parsed_applies(hotel, database):
    change = update(Property).values(currency="CHF")

    with ThreadPoolExecutor(1) as executor, hold_lock(database, change):
        wait_until_blocked(database, [executor.submit(import_records, hotel, SHEET_ROW)])

    assert [item["currency"] for item in list_reservations(hotel)] == ["CHF"]
