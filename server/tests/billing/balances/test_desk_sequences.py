"""After any sequence of desk actions, the bill adds up and every view of it agrees."""

import itertools
from decimal import Decimal

import pytest
from hypothesis import HealthCheck, seed, strategies
from hypothesis import settings as hypothesis_settings
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from keyrack.core.money import get_minor_unit, round_amount
from keyrack.models.extras import PricingUnit
from keyrack.models.payments import PaymentKind
from tests.support import bills
from tests.support.clients import read_body
from tests.support.exports import load_rows
from tests.support.hotel import PAYMENT_FIELDS, create_hotel
from tests.support.registration import put_tax_rate, set_up_registration

SEED = 20270610
RUN_SETTINGS = hypothesis_settings(
    max_examples=8,
    stateful_step_count=20,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.too_slow, HealthCheck.filter_too_much],
)

FACILITY_IDS = itertools.count(1)
MINOR_UNITS = strategies.integers(1, 50_000)
INDEXES = strategies.integers(0, 20)
FLAGS = strategies.booleans()


def sum_field(items, name="amount"):
    return sum(Decimal(item[name]) for item in items)


def pick_item(items, index):
    return items[index % len(items)]


class DeskMachine(RuleBasedStateMachine):
    """Acts on one stay. A request may be refused with 422; the invariants hold in either case."""

    def __init__(self, owner, currency):
        super().__init__()
        self.hotel = create_hotel(owner, currency=currency)
        self.currency = currency
        set_up_registration(self.hotel, facilityId=next(FACILITY_IDS))

    def format_amount(self, minor_units):
        return str(minor_units * get_minor_unit(self.currency))

    def accept_response(self, response):
        assert response.is_success or response.status_code == 422, response.text
        self.stay = self.hotel.reload_reservation(self.stay)

    @initialize(channel_name=strategies.sampled_from(["Direct", "Airbnb"]), is_checked_in=FLAGS)
    def create_stay(self, channel_name, is_checked_in):
        hotel = self.hotel
        self.extras = [
            bills.create_extra(
                hotel,
                name=unit,
                pricingUnit=unit,
                price=self.format_amount(1201),
                isAutomatic=unit == "per_guest_night",
            )
            for unit in PricingUnit
        ]
        self.stay = hotel.create_reservation(
            arrival="2027-06-08",
            departure="2027-06-15",
            channelId=hotel.find_channel_id(channel_name),
        )
        hotel.add_guest(self.stay)
        if is_checked_in:
            hotel.apply_action(self.stay, "check-in")
        self.stay = hotel.reload_reservation(self.stay)

    @rule(day=strategies.integers(9, 20), adults=strategies.integers(1, 2))
    def change_dates_and_party(self, day, adults):
        changes = {"departure": f"2027-06-{day:02}", "adults": adults}
        self.accept_response(self.hotel.put_reservation(self.stay, **changes))

    @rule(price=MINOR_UNITS)
    def move_stay(self, price):
        fields = {"unitId": self.hotel.unit_b_id, "totalPrice": self.format_amount(price)}
        self.accept_response(
            self.hotel.post_action(self.stay, "move", fromDate="2027-06-10", **fields)
        )

    @rule(
        amount=MINOR_UNITS, pct=strategies.none() | strategies.decimals(0, 100, places=2).map(str)
    )
    def set_discount(self, amount, pct):
        fields = {"pct": pct} if pct else {"amount": self.format_amount(amount)}
        self.accept_response(bills.put_bill_part(self.hotel, self.stay, "discount", **fields))

    @rule(index=INDEXES, quantity=strategies.none() | strategies.integers(1, 9))
    def add_charge(self, index, quantity):
        fields = {"extraId": pick_item(self.extras, index)["id"], "quantity": quantity}
        self.accept_response(bills.post_charge(self.hotel, self.stay, **fields))

    @precondition(lambda self: self.stay["charges"])
    @rule(index=INDEXES, quantity=strategies.integers(0, 3))
    def edit_or_void_charge(self, index, quantity):
        owner, path = self.hotel.owner, f"/charges/{pick_item(self.stay['charges'], index)['id']}"
        if quantity:
            self.accept_response(owner.put(path, {"quantity": quantity}))
        else:
            self.accept_response(owner.post(f"{path}/void", {"reason": "Mistake"}))

    @rule(
        amount=MINOR_UNITS,
        kind=strategies.sampled_from(PaymentKind),
        method=strategies.sampled_from(["cash", "channel"]),
    )
    def add_payment(self, amount, kind, method):
        fields = {"amount": self.format_amount(amount), "kind": kind, "method": method}
        body = {"reservationId": self.stay["id"], **PAYMENT_FIELDS, **fields}
        self.accept_response(self.hotel.owner.post("/payments", body))

    @precondition(lambda self: self.stay["payments"])
    @rule(index=INDEXES, amount=MINOR_UNITS, action=strategies.sampled_from(["correct", "void"]))
    def correct_or_void_payment(self, index, amount, action):
        payment = pick_item(self.stay["payments"], index)
        body = PAYMENT_FIELDS | {"amount": self.format_amount(amount), "reason": "Mistake"}
        self.accept_response(self.hotel.owner.post(f"/payments/{payment['id']}/{action}", body))

    @rule(rate=strategies.sampled_from(["1.01", "2.35"]))
    def change_tax_rate(self, rate):
        self.accept_response(put_tax_rate(self.hotel, "2027-06-09", rate))

    @precondition(lambda self: self.stay["status"] == "confirmed" and self.stay["payments"])
    @rule(action=strategies.sampled_from(["cancel", "no-show"]), fee=MINOR_UNITS)
    def cancel_stay(self, action, fee):
        fields = {"feeAmount": self.format_amount(fee)}
        self.accept_response(self.hotel.post_action(self.stay, action, **fields))

    @precondition(lambda self: self.stay["earlyCheckOut"])
    @rule(is_stored=FLAGS)
    def check_out_early(self, is_stored):
        plan, path = (
            self.stay["earlyCheckOut"],
            f"/reservations/{self.stay['id']}/check-out-preview",
        )
        options = {"shortenStay": True, "totalPrice": plan["reducedPrice"]}
        assert read_body(self.hotel.owner.get(path, options))["balance"] == plan["reducedBalance"]
        if is_stored:
            self.stay = self.hotel.apply_action(self.stay, "check-out", **options)
            assert self.stay["balance"] == plan["reducedBalance"]

    @invariant()
    def check_lines_add_up_to_bill(self):
        assert sum_field(self.stay["billLines"]) == Decimal(self.stay["billAmount"])

    @invariant()
    def check_balance_is_bill_minus_payments(self):
        stay = self.stay
        refunds = [payment for payment in stay["payments"] if payment["kind"] == "refund"]
        paid_amount = sum_field(stay["payments"]) - 2 * sum_field(refunds)
        expected = Decimal(stay["billAmount"]) - Decimal(stay["channelAmount"]) - paid_amount
        assert stay["balance"] == str(round_amount(expected, self.currency))

    @invariant()
    def check_detail_list_and_export_agree(self):
        [item] = self.hotel.load_resource("/reservations")["items"]
        [row] = load_rows(self.hotel, "reservations")
        expected = (self.stay["billAmount"], self.stay["balance"])
        assert (item["billAmount"], item["balance"]) == (row["Bill"], row["Balance"]) == expected


@pytest.mark.parametrize("currency", ["EUR", "JPY", "KWD"])
def test_bill_is_consistent_after_any_desk_actions(owner, currency):
    @seed(SEED)
    def create_machine():
        return DeskMachine(owner, currency)

    run_state_machine_as_test(create_machine, settings=RUN_SETTINGS)
