from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field

from keyrack.core.fields import Name
from keyrack.core.money import BoundedExponent
from keyrack.core.schemas import Schema

CommissionPct = Annotated[Decimal, Field(ge=0, le=100, decimal_places=2), BoundedExponent]


class ChannelFields(Schema):
    name: Name
    commission_pct: CommissionPct = Decimal(0)


class ChannelCreate(ChannelFields):
    property_id: UUID


class ChannelUpdate(ChannelFields):
    apply_to_reservations: bool = Field(
        default=False,
        description="Also change the reservations that have no commission or the previous one.",
    )


class ChannelResponse(Schema):
    id: UUID
    property_id: UUID
    name: str
    is_default: bool
    commission_pct: Decimal | None = Field(default=None, description="Omitted for staff.")
