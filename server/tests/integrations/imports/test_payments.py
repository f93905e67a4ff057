"""An import has no payments, so the balance of a stay that ended before it is unknown."""

from tests.integrations.imports.support import PAST_ROW, SHEET_ROW, import_records
from tests.support.feeds import load_only_reservation


def test_payments_of_an_imported_past_stay_are_unknown(hotel):
    import_records(hotel, PAST_ROW)

    assert load_only_reservation(hotel)["paymentsUnknown"] is True


def test_payments_are_known_once_one_is_recorded(hotel):
    import_records(hotel, PAST_ROW)

    hotel.add_payment(load_only_reservation(hotel))

    assert load_only_reservation(hotel)["paymentsUnknown"] is False


def test_imported_future_stay_is_unpaid(hotel):
    import_records(hotel, SHEET_ROW)

    assert load_only_reservation(hotel)["paymentsUnknown"] is False


def test_stay_checked_out_without_a_payment_is_unpaid(hotel):
    reservation = hotel.apply_action(hotel.create_checked_in_reservation(), "check-out")

    assert reservation["paymentsUnknown"] is False
