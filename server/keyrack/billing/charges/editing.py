"""Adding, editing and voiding charges and fees."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import bindparam, func, select

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.billing.balance import mark_voided
from keyrack.billing.charges.building import build_charge, build_extra_charge, build_fee
from keyrack.billing.events import BillChanged
from keyrack.core.errors import ApiError, InvalidFieldError
from keyrack.core.money import MAX_AMOUNT, validate_amount
from keyrack.core.prepared_queries import execute_prepared
from keyrack.models.charges import Charge, ChargeKind
from keyrack.models.extras import Extra, ExtraCategory
from keyrack.models.history import HistoryAction
from keyrack.models.reservations import CANCELLED_STATUSES, Reservation

# Includes voided charges, which every detail response lists.
MAX_CHARGES_PER_RESERVATION = 500
CHARGES_QUERY = (
    select(Charge)
    .filter_by(reservation_id=bindparam("reservation_id"), voided_at=None)
    .order_by(Charge.sequence_number)
)


class ChargeListFullError(ApiError):
    code = "charge_list_full"


class ChargeVoidedError(ApiError):
    code = "charge_voided"


class OnlyFeeAllowedError(ApiError):
    code = "only_fee_allowed"


class FeeNotAllowedError(ApiError):
    code = "fee_not_allowed"


@dataclass(frozen=True, kw_only=True)
class ChargeInput:
    """None takes the extra's value. Without `extra_id`, the next two fields are required."""

    extra_id: UUID | None = None
    description: str | None = None
    unit_price: Decimal | None = None
    quantity: int | None = None
    category: ExtraCategory | None = None
    vat_pct: Decimal | None = None


async def list_charges(scope: PropertyScope, reservation: Reservation) -> Sequence[Charge]:
    """List the charges that are not voided."""
    parameters = {"reservation_id": reservation.id}
    return (await execute_prepared(scope.session, CHARGES_QUERY, parameters)).scalars().all()


async def add_charges(
    scope: LockedScope, reservation: Reservation, inputs: Sequence[ChargeInput]
) -> list[Charge]:
    require_sold_status(reservation)
    charges = [await build_entered_charge(scope, reservation, values) for values in inputs]
    await insert_charges(scope, reservation, charges)
    return charges


async def build_entered_charge(
    scope: PropertyScope, reservation: Reservation, values: ChargeInput
) -> Charge:
    if values.extra_id is not None:
        extra = await scope.load_referenced_record(Extra, values.extra_id, field="extraId")
        charge = build_extra_charge(scope, reservation, extra)
    elif values.description is not None and values.unit_price is not None:
        charge = build_charge(scope, reservation, values.description, values.unit_price)
    else:
        field = "description" if values.description is None else "unitPrice"
        raise InvalidFieldError(field, "required", f"{field} is required without extraId.")
    if values.quantity is not None:
        charge.follows_stay = False
    for name, value in vars(values).items():
        if value is not None:
            setattr(charge, name, value)
    charge.unit_price = validate_amount(charge.unit_price, reservation.currency, field="unitPrice")
    return charge


async def insert_charges(
    scope: LockedScope, reservation: Reservation, charges: Sequence[Charge]
) -> None:
    query = select(func.count()).where(Charge.reservation_id == reservation.id)
    row_counts = await scope.session.scalars(query)
    if row_counts.one() + len(charges) > MAX_CHARGES_PER_RESERVATION:
        raise ChargeListFullError(
            f"A reservation has at most {MAX_CHARGES_PER_RESERVATION} charges."
        )
    for charge in charges:
        check_amount_limit(charge)
        scope.session.add(charge)
        reservation.charge_amount += charge.amount
        await publish_change(scope, reservation, charge, HistoryAction.CHARGE_ADDED)
    await scope.session.flush()


async def edit_quantity(scope: LockedScope, charge: Charge, quantity: int) -> None:
    reservation = await scope.session.get_one(Reservation, charge.reservation_id)
    if charge.voided_at:
        raise ChargeVoidedError(f"Charge {charge.id} was voided at {charge.voided_at}.")
    require_sold_status(reservation)
    if quantity != charge.quantity:
        charge.follows_stay = False
        set_quantity(reservation, charge, quantity)
        check_amount_limit(charge)
        await publish_change(scope, reservation, charge, HistoryAction.CHARGE_EDITED)


def set_quantity(reservation: Reservation, charge: Charge, quantity: int) -> None:
    reservation.charge_amount += charge.unit_price * (quantity - charge.quantity)
    charge.quantity = quantity


async def void_charge(scope: LockedScope, charge: Charge, reason: str = "") -> None:
    """A charge that is already voided keeps its user, time and reason."""
    if charge.voided_at is None:
        reservation = await scope.session.get_one(Reservation, charge.reservation_id)
        mark_voided(scope, charge, reason)
        reservation.charge_amount -= charge.amount
        await publish_change(scope, reservation, charge, HistoryAction.CHARGE_VOIDED)


async def replace_bill_with_fee(
    scope: LockedScope, reservation: Reservation, fee_amount: Decimal, reason: str = ""
) -> None:
    """Void the charges of a cancellation or a no-show with `reason`. A fee of 0 adds no charge."""
    if reservation.status not in CANCELLED_STATUSES:
        raise FeeNotAllowedError(f"A reservation with status {reservation.status} has no fee.")
    if reservation.rebooked_as_id:
        raise FeeNotAllowedError(f"The bill has moved to reservation {reservation.rebooked_as_id}.")
    fee_amount = validate_amount(fee_amount, reservation.currency, field="feeAmount")
    charges = await list_charges(scope, reservation)
    if [(charge.kind, charge.amount) for charge in charges] == [(ChargeKind.FEE, fee_amount)]:
        return
    for charge in charges:
        charge.voided_with_stay = charge.kind is ChargeKind.EXTRA
        await void_charge(scope, charge, reason)
    if fee_amount:
        await insert_charges(scope, reservation, [build_fee(scope, reservation, fee_amount)])


def require_sold_status(reservation: Reservation) -> None:
    if reservation.status in CANCELLED_STATUSES:
        raise OnlyFeeAllowedError(
            f"The bill of a reservation with status {reservation.status} is only its fee."
        )


def check_amount_limit(charge: Charge) -> None:
    if charge.amount > MAX_AMOUNT:
        raise InvalidFieldError(
            "quantity", "amount_too_large", f"quantity * unitPrice exceeds {MAX_AMOUNT}."
        )


async def publish_change(
    scope: LockedScope, reservation: Reservation, charge: Charge, action: HistoryAction
) -> None:
    details = {
        "kind": charge.kind,
        "description": charge.description,
        "quantity": str(charge.quantity),
        "amount": str(charge.amount),
    }
    if charge.void_reason:
        details["reason"] = charge.void_reason
    await scope.publish_event(BillChanged(reservation, action, details))
