"""Builds the charges of a reservation without storing them."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from uuid import uuid4

from keyrack.accounts.access.scope import PropertyScope
from keyrack.models.charges import Charge, ChargeKind
from keyrack.models.extras import NIGHTLY_UNITS, PER_GUEST_UNITS, Extra, ExtraCategory, PricingUnit
from keyrack.models.reservations import Reservation
from keyrack.pricing.extras import filter_automatic_extras

NO_VAT_PCT = Decimal("0.00")
COPIED_CHARGE_FIELDS = (
    "extra_id",
    "category",
    "vat_pct",
    "pricing_unit",
    "counts_children",
    "follows_stay",
    "quantity",
    "service_date",
    "is_automatic",
)


def build_charge(
    scope: PropertyScope, reservation: Reservation, description: str, unit_price: Decimal
) -> Charge:
    """Build a charge for one item. Its service date is the date of the stay nearest to today."""
    return Charge(
        id=uuid4(),
        property_id=scope.property.id,
        reservation_id=reservation.id,
        kind=ChargeKind.EXTRA,
        description=description,
        category=ExtraCategory.OTHER,
        pricing_unit=PricingUnit.PER_ITEM,
        counts_children=True,
        quantity=1,
        follows_stay=False,
        unit_price=unit_price,
        vat_pct=NO_VAT_PCT,
        service_date=clamp_to_stay(scope.get_today(), reservation),
        is_automatic=False,
        created_at=scope.get_current_time(),
        created_by=scope.actor.user_id,
    )


def build_extra_charge(scope: PropertyScope, reservation: Reservation, extra: Extra) -> Charge:
    charge = build_charge(scope, reservation, extra.name, extra.price)
    charge.extra_id = extra.id
    charge.category = extra.category
    charge.vat_pct = extra.vat_pct
    charge.pricing_unit = extra.pricing_unit
    charge.counts_children = extra.counts_children
    charge.follows_stay = extra.pricing_unit in (*NIGHTLY_UNITS, *PER_GUEST_UNITS)
    charge.quantity = calculate_quantity(charge, reservation)
    return charge


def build_automatic_charges(
    scope: PropertyScope, reservation: Reservation, extras: Sequence[Extra]
) -> list[Charge]:
    """Build a charge for each of `extras` that is automatic for the unit and the channel."""
    charges = [
        build_extra_charge(scope, reservation, extra)
        for extra in filter_automatic_extras(extras, reservation.unit_id, reservation.channel_id)
    ]
    for charge in charges:
        charge.is_automatic = True
    return charges


def build_fee(scope: PropertyScope, reservation: Reservation, amount: Decimal) -> Charge:
    fee = build_charge(scope, reservation, "", amount)
    fee.kind = ChargeKind.FEE
    fee.service_date = reservation.arrival
    return fee


def copy_charge(scope: PropertyScope, reservation: Reservation, original: Charge) -> Charge:
    charge = build_charge(scope, reservation, original.description, original.unit_price)
    for name in COPIED_CHARGE_FIELDS:
        setattr(charge, name, getattr(original, name))
    return charge


def calculate_quantity(charge: Charge, reservation: Reservation) -> int:
    return count_charged_guests(charge, reservation) * count_charged_nights(charge, reservation)


def count_charged_guests(charge: Charge, reservation: Reservation) -> int:
    if charge.pricing_unit not in PER_GUEST_UNITS:
        return 1
    return reservation.party_size if charge.counts_children else reservation.adults


def count_charged_nights(charge: Charge, reservation: Reservation) -> int:
    if charge.pricing_unit not in NIGHTLY_UNITS:
        return 1
    is_tax = charge.category is ExtraCategory.LOCAL_TAX
    return reservation.spent_night_count if is_tax else reservation.night_count


def clamp_to_stay(day: date, reservation: Reservation) -> date:
    return min(max(day, reservation.arrival), reservation.departure)
