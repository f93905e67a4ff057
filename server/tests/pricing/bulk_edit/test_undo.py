from tests.support.bulk_edit import (
    apply_bulk_edit,
    list_day_rates,
    list_prices,
    post_undo,
    undo_bulk_edit,
)
from tests.support.clients import read_body, read_error
from tests.support.quotes import list_quotes


def list_edits(hotel):
    return hotel.load_resource("/bulk-edit")["items"]


def test_undo_restores_each_previous_price(hotel, database):
    apply_bulk_edit(hotel, {"price": "80"})
    apply_bulk_edit(hotel, {"price": "90"}, first_date="2027-07-02", last_date="2027-07-02")
    edit = apply_bulk_edit(hotel, {"priceChangePct": "45"}, last_date="2027-07-02")

    undo_bulk_edit(hotel, edit)

    assert list_prices(database) == ["80.00", "90.00"]


def test_undone_day_follows_the_base_price_again(hotel):
    undo_bulk_edit(hotel, apply_bulk_edit(hotel, {"price": "80"}))

    read_body(hotel.owner.put(f"/units/{hotel.unit_a_id}", {"basePrice": "110"}))

    quote = list_quotes(hotel, arrival="2027-07-01", departure="2027-07-02")[0]
    assert quote["totalPrice"] == "110.00"


def test_undo_restores_restrictions(hotel, database):
    apply_bulk_edit(hotel, {"minStay": 2})

    undo_bulk_edit(hotel, apply_bulk_edit(hotel, {"minStay": 5, "open": False}))

    [rate] = list_day_rates(database)
    assert (rate.min_stay, rate.open) == (2, None)


def test_undo_keeps_a_later_change(hotel, database):
    edit = apply_bulk_edit(hotel, {"price": "80"}, last_date="2027-07-02")
    apply_bulk_edit(hotel, {"price": "95"})

    undo_bulk_edit(hotel, edit)

    assert list_prices(database) == ["95.00", "None"]


def test_undo_reports_the_days_that_changed_since(hotel):
    unit_ids = [hotel.unit_a_id, hotel.unit_b_id]
    edit = apply_bulk_edit(hotel, {"price": "80"}, unitIds=unit_ids, last_date="2027-07-02")
    apply_bulk_edit(hotel, {"minStay": 3})

    assert undo_bulk_edit(hotel, edit) == {
        "restoredUnitDayCount": 3,
        "skippedUnitDayCount": 1,
        "skippedDays": [{"date": "2027-07-01", "unitIds": [hotel.unit_a_id]}],
    }


def test_edits_can_be_undone_in_reverse_order(hotel, database):
    edits = [apply_bulk_edit(hotel, {"price": price}) for price in ("70", "80", "90")]

    undo_bulk_edit(hotel, edits[2])
    undo_bulk_edit(hotel, edits[1])

    assert list_prices(database) == ["70.00"]


def test_edit_with_skipped_days_is_listed_as_partly_restored(hotel):
    edit = apply_bulk_edit(hotel, {"price": "80"}, last_date="2027-07-02")
    apply_bulk_edit(hotel, {"price": "95"})

    undo_bulk_edit(hotel, edit)

    listed_edit = list_edits(hotel)[1]
    assert (listed_edit["restoredUnitDayCount"], listed_edit["undoneAt"]) == (1, None)


def test_skipped_days_can_be_restored_after_the_later_edit_is_undone(hotel, database):
    edit = apply_bulk_edit(hotel, {"price": "80"}, last_date="2027-07-02")
    later_edit = apply_bulk_edit(hotel, {"price": "95"})
    undo_bulk_edit(hotel, edit)
    undo_bulk_edit(hotel, later_edit)

    result = undo_bulk_edit(hotel, edit)

    assert (result["skippedUnitDayCount"], list_prices(database)) == (0, ["None", "None"])


def test_undo_ignores_the_unit_days_that_failed(hotel):
    unit_ids = [hotel.unit_a_id, hotel.unit_b_id]
    edit = apply_bulk_edit(hotel, {"priceChangeAmount": "-120"}, unitIds=unit_ids)

    result = undo_bulk_edit(hotel, edit)

    assert (result["restoredUnitDayCount"], result["skippedUnitDayCount"]) == (1, 0)


def test_undo_keeps_the_price_of_a_stay_booked_meanwhile(hotel):
    edit = apply_bulk_edit(hotel, {"price": "80"})
    reservation = hotel.create_reservation(arrival="2027-07-01", departure="2027-07-02")

    undo_bulk_edit(hotel, edit)

    assert hotel.reload_reservation(reservation)["totalPrice"] == "80.00"


def test_edit_can_be_undone_on_a_later_day(hotel, clock):
    edit = apply_bulk_edit(hotel, {"price": "80"})
    clock.advance_time(days=2)

    assert undo_bulk_edit(hotel, edit)["restoredUnitDayCount"] == 1


def test_second_undo_is_refused(hotel):
    edit = apply_bulk_edit(hotel, {"price": "80"})
    undo_bulk_edit(hotel, edit)

    assert read_error(post_undo(hotel, edit)) == (422, "edit_already_undone")


def test_retried_undo_gets_the_first_result(hotel):
    edit = apply_bulk_edit(hotel, {"price": "80"})
    headers = {"Idempotency-Key": "key-1"}
    first_result = read_body(post_undo(hotel, edit, headers=headers))

    assert read_body(post_undo(hotel, edit, headers=headers)) == first_result


def test_undo_after_a_currency_change_has_the_new_fraction_digits(hotel, database):
    apply_bulk_edit(hotel, {"price": "80"})
    edit = apply_bulk_edit(hotel, {"price": "90"})
    read_body(hotel.owner.put(f"/properties/{hotel.id}", {"currency": "JPY"}))

    undo_bulk_edit(hotel, edit)

    assert list_prices(database) == ["80"]


def test_list_says_who_changed_what_and_when(hotel):
    edit = apply_bulk_edit(hotel, {"price": None, "minStay": 3}, weekdays=[4])

    assert list_edits(hotel) == [
        {
            "id": edit["id"],
            "unitIds": [hotel.unit_a_id],
            "ranges": [{"from": "2027-07-01", "to": "2027-07-01"}],
            "weekdays": [4],
            "changes": {"price": None, "minStay": 3},
            "unitDayCount": 1,
            "restoredUnitDayCount": 0,
            "userName": "Maja Zupan",
            "createdAt": "2027-06-10T10:00:00Z",
            "undoneAt": None,
        }
    ]


def test_list_marks_an_undone_edit(hotel):
    undo_bulk_edit(hotel, apply_bulk_edit(hotel, {"price": "80"}))

    assert list_edits(hotel)[0]["undoneAt"] == "2027-06-10T10:00:00Z"


def test_only_the_last_20_edits_are_kept_newest_first(hotel):
    edit_ids = [apply_bulk_edit(hotel, {"price": str(price)})["id"] for price in range(21)]

    assert [edit["id"] for edit in list_edits(hotel)] == edit_ids[:0:-1]


def test_edits_of_another_property_do_not_count(hotel, other_hotel):
    apply_bulk_edit(hotel, {"price": "80"})

    for price in range(20):
        apply_bulk_edit(other_hotel, {"price": str(price)})

    assert len(list_edits(hotel)) == 1
