from datetime import date
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field

from keyrack.core.fields import Name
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


class UnitResponse(Schema):
    id: UUID
    property_id: UUID
    name: str
    type: UnitType
    max_guests: int
    base_price: Decimal
    active: bool
    first_service_date: date | None
