from datetime import date
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field

from keyrack.core.fields import CalendarDate, Name
from keyrack.core.money import Amount
from keyrack.core.schemas import Schema
from keyrack.units.models import UnitType

MAX_UNITS_PER_PROPERTY = 500
MAX_GUESTS_PER_UNIT = 50


class UnitFields(Schema):
    name: Name
    type: UnitType = UnitType.ROOM
    max_guests: Annotated[int, Field(ge=1, le=MAX_GUESTS_PER_UNIT)]
    base_price: Amount


class UnitUpdate(UnitFields):
    first_service_date: CalendarDate | None = Field(
        default=None, description="Null: the unit counts towards occupancy on all past dates."
    )


class UnitCreate(UnitUpdate):
    property_id: UUID


class UnitDeactivation(Schema):
    from_date: CalendarDate | None = Field(
        default=None, description="The first night out of service: today (the default) or later."
    )


class UnitOrder(Schema):
    property_id: UUID
    unit_ids: Annotated[list[UUID], Field(max_length=MAX_UNITS_PER_PROPERTY)]


class UnitResponse(Schema):
    id: UUID
    property_id: UUID
    name: str
    type: UnitType
    max_guests: int
    base_price: Decimal
    active: bool
    first_service_date: date | None
    deactivation_date: date | None = Field(
        description="The first night out of service of an inactive unit. It may be in the future."
    )
