"""What would be charged, before anything is stored."""

from decimal import Decimal
from uuid import UUID

from pydantic import Field

from keyrack.accounts.access.scope import PropertyScope
from keyrack.billing.charges.building import build_extra_charge
from keyrack.core.schemas import Schema
from keyrack.models.extras import ExtraIcon, PricingUnit
from keyrack.models.reservations import Reservation
from keyrack.pricing.extras import list_extras


class ProposedCharge(Schema):
    extra_id: UUID
    description: str
    icon: ExtraIcon
    pricing_unit: PricingUnit
    unit_price: Decimal
    quantity: int = Field(description="What `POST /charges` uses without a `quantity`.")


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
