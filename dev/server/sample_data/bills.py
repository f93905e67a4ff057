"""A price list, and the charges and payments of generated reservations."""

from datetime import date
from decimal import Decimal
from heapq import nlargest
from operator import attrgetter
from types import SimpleNamespace
from typing import Any
from uuid import uuid4

from dev.server.sample_data.bookings import Booking
from dev.server.sample_data.properties import SampleProperty
from keyrack.billing.payments import add_paid_amount
from keyrack.core.money import round_amount
from keyrack.models.bill_documents import BillingProfile
from keyrack.models.charges import ChargeKind
from keyrack.models.extras import Extra, ExtraCategory, PricingUnit
from keyrack.models.payments import PaymentKind, PaymentMethod
from keyrack.models.reservations import SOLD_STATUSES, Reservation, ReservationStatus

# Name, icon, price, pricing unit, category, VAT rate.
EXTRA_TEMPLATES = (
    ("Breakfast", "breakfast", "12.00", "per_guest_night", "food", "9.5"),
    ("Bike hire", "bike", "15.00", "per_item", "other", "22"),
    ("Boat hire", "boat", "20.00", "per_item", "other", "22"),
    ("Late check-out", "clock", "30.00", "per_stay", "other", "9.5"),
    ("Pet", "pet", "10.00", "per_night", "other", "22"),
    ("Sauna", "wellness", "18.00", "per_guest", "other", "22"),
)
BREAKFAST_PROBABILITY = 0.25
DEPOSIT_PROBABILITY = 0.4
DEPOSIT_PCT = 30
DEBT_COUNT = 3

type Stay = SimpleNamespace | Reservation
type Rows = list[dict[str, Any]]


def insert_billing_settings(sample: SampleProperty) -> list[Extra]:
    extras = [
        Extra(
            property_id=sample.property.id,
            name=name,
            icon=icon,
            price=Decimal(price),
            pricing_unit=pricing_unit,
            category=category,
            vat_pct=Decimal(vat_pct),
            counts_children=True,
            is_automatic=False,
        )
        for name, icon, price, pricing_unit, category, vat_pct in EXTRA_TEMPLATES
    ]
    profile = BillingProfile(
        property_id=sample.property.id,
        company_name=f"{sample.property.name} d.o.o.",
        street="Jezerska pot 12",
        town="4260 Bled",
        vat_id="SI00000000",
        iban="SI56 0000 0000 1234 520",
        accommodation_vat_pct=Decimal("9.5"),
        footer="Thank you for staying with us.",
    )
    sample.session.add_all([*extras, profile])
    sample.session.flush()
    return extras


def generate_bills(sample: SampleProperty, bookings: list[Booking]) -> tuple[Rows, Rows]:
    """Return the Charge and Payment rows, and set their sums on the reservations.

    Past stays are paid in full, except the last DEBT_COUNT. Others can have a deposit, which a
    cancellation keeps as its fee.
    """
    breakfast, *_ = insert_billing_settings(sample)
    desk_stays = [
        booking.reservation for booking in bookings if not booking.channel.collects_payment
    ]
    past_stays = [stay for stay in desk_stays if stay.status is ReservationStatus.CHECKED_OUT]
    debtor_ids = {stay.id for stay in nlargest(DEBT_COUNT, past_stays, attrgetter("departure"))}
    charges, payments = [], []
    for stay in (booking.reservation for booking in bookings):
        is_sold, pays_at_desk = stay.status in SOLD_STATUSES, not stay.channel_collects
        if is_sold and pays_at_desk and sample.random.random() < BREAKFAST_PROBABILITY:
            charges.append(generate_breakfast(sample, stay, breakfast))
        if stay.status is ReservationStatus.CHECKED_OUT and stay.id not in debtor_ids:
            payments.append(generate_final_payment(sample, stay))
        elif stay.id in debtor_ids or (
            pays_at_desk and sample.random.random() < DEPOSIT_PROBABILITY
        ):
            payments.append(generate_deposit(sample, stay))
            if not is_sold:
                charges.append(generate_fee(sample, stay))
    return charges, payments


def build_record_row(sample: SampleProperty, stay: Stay) -> dict[str, Any]:
    return {
        "id": uuid4(),
        "property_id": sample.property.id,
        "reservation_id": stay.id,
        "created_at": stay.created_at,
        "created_by": sample.owner.id,
    }


def generate_fee(sample: SampleProperty, stay: SimpleNamespace) -> dict[str, Any]:
    return generate_charge(sample, stay, kind=ChargeKind.FEE, unit_price=stay.paid_amount)


def generate_breakfast(
    sample: SampleProperty, stay: SimpleNamespace, extra: Extra
) -> dict[str, Any]:
    return generate_charge(
        sample,
        stay,
        extra_id=extra.id,
        description=extra.name,
        category=extra.category,
        pricing_unit=extra.pricing_unit,
        quantity=(stay.adults + stay.children) * len(stay.night_prices),
        follows_stay=True,
        unit_price=extra.price,
        vat_pct=extra.vat_pct,
    )


def generate_charge(sample: SampleProperty, stay: SimpleNamespace, **values: Any) -> dict[str, Any]:
    row = build_record_row(sample, stay) | {
        "kind": ChargeKind.EXTRA,
        "extra_id": None,
        "description": "",
        "category": ExtraCategory.OTHER,
        "pricing_unit": PricingUnit.PER_ITEM,
        "counts_children": True,
        "quantity": 1,
        "follows_stay": False,
        "vat_pct": 0,
        "service_date": stay.arrival,
        "is_automatic": False,
        **values,
    }
    stay.charge_amount = row["quantity"] * row["unit_price"]
    return row


def choose_desk_method(sample: SampleProperty) -> PaymentMethod:
    return sample.random.choice([PaymentMethod.CARD, PaymentMethod.CARD, PaymentMethod.CASH])


def generate_final_payment(sample: SampleProperty, stay: SimpleNamespace) -> dict[str, Any]:
    desk_method = choose_desk_method(sample)
    method = PaymentMethod.CHANNEL if stay.channel_collects else desk_method
    return generate_payment(
        sample, stay, stay.total_price + stay.charge_amount, stay.departure, method
    )


def generate_deposit(sample: SampleProperty, stay: SimpleNamespace) -> dict[str, Any]:
    amount = round_amount(round(stay.total_price * DEPOSIT_PCT / 100), stay.currency)
    return generate_payment(sample, stay, amount, stay.created_at.date(), PaymentMethod.TRANSFER)


def generate_payment(
    sample: SampleProperty, stay: Stay, amount: Decimal, day: date, method: PaymentMethod
) -> dict[str, Any]:
    add_paid_amount(stay, amount, method)
    values = {"kind": PaymentKind.PAYMENT, "amount": amount, "date": day, "method": method}
    return build_record_row(sample, stay) | values
