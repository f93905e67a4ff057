"""What would be charged, before anything is stored."""

from decimal import Decimal
from uuid import UUID

from pydantic import Field

from keyrack.accounts.access.scope import PropertyScope
from keyrack.billing.charges.building import build_automatic_charges, build_extra_charge
from keyrack.billing.opening import load_bill_opener
from keyrack.core.money import sum_amounts
from keyrack.core.schemas import Schema
from keyrack.inventory.allocations import build_allocation
from keyrack.inventory.channels import load_channel
from keyrack.inventory.units import list_units
from keyrack.models.extras import ExtraIcon, PricingUnit
from keyrack.models.reservations import Reservation
from keyrack.pricing.extras import list_extras
from keyrack.reports.bills.lines import BillLine, build_charge_line, build_tourist_tax_lines
from keyrack.reservations.commands.creation import ReservationInput, build_reservation


class ProposedCharge(Schema):
    extra_id: UUID
    description: str
    icon: ExtraIcon
    pricing_unit: PricingUnit
    unit_price: Decimal
    quantity: int = Field(description="What `POST /charges` uses without a `quantity`.")


class ProposedSurcharges(Schema):
    bill_lines: list[BillLine] = Field(description="Automatic extras and the estimated tax.")
    amount: Decimal
    amounts_by_unit: dict[UUID, Decimal] = Field(description="`amount` for each unit's id.")


async def list_proposed_charges(
    scope: PropertyScope, reservation: Reservation
) -> list[ProposedCharge]:
    return [
        ProposedCharge(
            extra_id=extra.id,
            description=extra.name,
            icon=extra.icon,
            pricing_unit=extra.pricing_unit,
            unit_price=extra.price,
            quantity=build_extra_charge(scope, reservation, extra).quantity,
        )
        for extra in await list_extras(scope)
    ]


async def propose_surcharges(scope: PropertyScope, values: ReservationInput) -> ProposedSurcharges:
    """Return the lines that a new reservation would have besides its accommodation."""
    allocation = build_allocation(values.unit_id, values.arrival, values.departure)
    channel = await load_channel(scope, values.channel_id)
    reservation = build_reservation(scope, values, channel, allocation, Decimal(0))
    bill_opener = await load_bill_opener(scope)
    charges, tax_lines = bill_opener.open_bills([reservation])
    lines = list(map(build_charge_line, charges))
    if reservation.tax_amount:
        lines += build_tourist_tax_lines(tax_lines)
    amounts = {}
    for unit in await list_units(scope):
        reservation.unit_id = unit.id
        charges = build_automatic_charges(scope, reservation, bill_opener.extras)
        amounts[unit.id] = sum_amounts(
            [reservation.tax_amount, *(charge.amount for charge in charges)], reservation.currency
        )
    return ProposedSurcharges(
        bill_lines=lines, amount=amounts[values.unit_id], amounts_by_unit=amounts
    )
