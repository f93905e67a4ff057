import pytest

from tests.support.bills import (
    CHARGE_FIELDS,
    add_charge,
    create_extra,
    load_balance,
    post_charge,
    void_charge,
)
from tests.support.clients import read_body, read_error, read_field_errors
from tests.support.hotel import create_hotel


@pytest.fixture
def reservation(hotel):
    """2 adults and 1 child for 2 nights at 150."""
    return hotel.create_reservation(unitId=hotel.unit_b_id, children=1)


@pytest.fixture
def breakfast(hotel):
    return create_extra(hotel)


def list_quantities(reservation):
    return [charge["quantity"] for charge in reservation["charges"]]


@pytest.mark.parametrize(
    ("pricing_unit", "expected_quantity"),
    [("per_item", 1), ("per_stay", 1), ("per_night", 2), ("per_guest", 3), ("per_guest_night", 6)],
)
def test_quantity_defaults_from_pricing_unit(hotel, reservation, pricing_unit, expected_quantity):
    extra = create_extra(hotel, pricingUnit=pricing_unit)

    assert add_charge(hotel, reservation, extraId=extra["id"])["quantity"] == expected_quantity


def test_extra_can_exempt_children(hotel, reservation):
    extra = create_extra(hotel, countsChildren=False)

    assert add_charge(hotel, reservation, extraId=extra["id"])["quantity"] == 4


def test_proposal_has_default_quantity(hotel, reservation, breakfast):
    [proposal] = hotel.load_resource(f"/reservations/{reservation['id']}/proposed-charges")["items"]

    assert (proposal["extraId"], proposal["quantity"]) == (breakfast["id"], 6)


def test_charge_raises_balance_but_not_total_price(hotel, reservation):
    add_charge(hotel, reservation, quantity=2)

    detail = hotel.reload_reservation(reservation)
    assert (detail["totalPrice"], detail["balance"]) == ("300.00", "336.00")


def test_charge_is_not_accommodation_revenue(hotel, reservation):
    add_charge(hotel, reservation)

    statistics = hotel.load_resource("/stats", {"from": "2027-06-01", "to": "2027-06-30"})
    assert (statistics["revenue"], statistics["adr"]) == ("300.00", "150.00")


def test_new_price_changes_no_bill(hotel, reservation, breakfast):
    add_charge(hotel, reservation, extraId=breakfast["id"])

    read_body(hotel.owner.put(f"/extras/{breakfast['id']}", {"name": "Brunch", "price": "20"}))

    [charge] = hotel.reload_reservation(reservation)["charges"]
    assert (charge["description"], charge["amount"]) == ("Breakfast", "72.00")


def test_deleted_extra_stays_on_bill(hotel, reservation, breakfast):
    add_charge(hotel, reservation, extraId=breakfast["id"])

    hotel.owner.delete(f"/extras/{breakfast['id']}").raise_for_status()

    assert load_balance(hotel, reservation) == "372.00"


def test_quantity_follows_dates_and_party(hotel, reservation, breakfast):
    add_charge(hotel, reservation, extraId=breakfast["id"])

    edited = hotel.update_reservation(reservation, departure="2027-06-13", children=2)

    assert (list_quantities(edited), edited["balance"]) == ([12], "444.00")


def test_entered_quantity_does_not_follow_stay(hotel, reservation, breakfast):
    add_charge(hotel, reservation, extraId=breakfast["id"], quantity=2)

    assert list_quantities(hotel.update_reservation(reservation, departure="2027-06-13")) == [2]


def test_edited_quantity_does_not_follow_stay(hotel, reservation, breakfast):
    charge = add_charge(hotel, reservation, extraId=breakfast["id"])
    read_body(hotel.owner.put(f"/charges/{charge['id']}", {"quantity": 5}))

    edited = hotel.update_reservation(reservation, departure="2027-06-13")

    assert (list_quantities(edited), edited["balance"]) == ([5], "360.00")


def test_quantity_follows_shortened_check_out(hotel, breakfast):
    stay = hotel.create_checked_in_reservation()
    add_charge(hotel, stay, extraId=breakfast["id"])

    assert list_quantities(hotel.apply_action(stay, "check-out", shortenStay=True)) == [2]


def test_quantity_is_fixed_after_check_out(hotel, breakfast):
    stay = hotel.create_checked_in_reservation()
    add_charge(hotel, stay, extraId=breakfast["id"])
    checked_out = hotel.apply_action(stay, "check-out")

    assert list_quantities(hotel.update_reservation(checked_out, departure="2027-06-15")) == [4]


def test_local_tax_covers_only_spent_nights(hotel):
    create_extra(hotel, name="City tax", category="local_tax", isAutomatic=True)
    stay = hotel.create_checked_in_reservation()

    assert list_quantities(hotel.apply_action(stay, "check-out")) == [2]


def test_service_date_moves_with_arrival(hotel, reservation):
    add_charge(hotel, reservation)

    edited = hotel.update_reservation(reservation, arrival="2027-07-01", departure="2027-07-03")

    assert edited["charges"][0]["serviceDate"] == "2027-07-01"


def test_voided_charge_leaves_balance(hotel, reservation):
    void_charge(hotel, add_charge(hotel, reservation))

    assert load_balance(hotel, reservation) == "300.00"


def test_voided_charge_keeps_user_time_and_reason(hotel, reservation):
    void_charge(hotel, add_charge(hotel, reservation), "Not ordered")

    [charge] = hotel.reload_reservation(reservation)["voidedCharges"]
    assert (charge["voidedByName"], charge["voidedAt"], charge["voidReason"]) == (
        "Maja Zupan",
        "2027-06-10T10:00:00Z",
        "Not ordered",
    )


def test_second_void_changes_nothing(hotel, reservation):
    charge = add_charge(hotel, reservation)
    first_result = void_charge(hotel, charge)

    assert void_charge(hotel, charge, "Another reason") == first_result
    assert load_balance(hotel, reservation) == "300.00"


def test_voided_charge_cannot_be_edited(hotel, reservation):
    charge = void_charge(hotel, add_charge(hotel, reservation))

    response = hotel.owner.put(f"/charges/{charge['id']}", {"quantity": 2})

    assert read_error(response) == (422, "charge_voided")


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"description": None}, {"description": "required"}),
        ({"unitPrice": None}, {"unitPrice": "required"}),
        ({"unitPrice": "1.005"}, {"unitPrice": "too_many_decimals"}),
        ({"unitPrice": "999999999", "quantity": 2}, {"quantity": "amount_too_large"}),
    ],
)
def test_invalid_charge_is_refused(hotel, reservation, fields, expected_errors):
    assert read_field_errors(post_charge(hotel, reservation, **fields)) == expected_errors


def test_extra_of_another_property_is_refused(hotel, reservation):
    extra = create_extra(create_hotel(hotel.owner))

    response = post_charge(hotel, reservation, extraId=extra["id"])

    assert read_field_errors(response) == {"extraId": "not_found"}


def test_batch_with_invalid_item_adds_nothing(hotel, reservation):
    body = {"reservationId": reservation["id"], "items": [CHARGE_FIELDS, {"description": "Tea"}]}

    assert hotel.owner.post("/charges/batch", body).status_code == 422
    assert load_balance(hotel, reservation) == "300.00"
