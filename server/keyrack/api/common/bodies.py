"""The parts of request bodies that several routers share."""

from decimal import Decimal
from typing import Annotated

from pydantic import Field

from keyrack.core.fields import CalendarDate, Name, Reason, ShortNote
from keyrack.core.money import MAX_AMOUNT, Amount
from keyrack.core.schemas import Schema
from keyrack.models.payments import PaymentKind, PaymentMethod
from keyrack.models.units import MAX_GUESTS_PER_UNIT, UnitType


class PaymentFields(Schema):
    kind: PaymentKind = PaymentKind.PAYMENT
    amount: Annotated[Decimal, Field(gt=0, le=MAX_AMOUNT)]
    date: CalendarDate
    method: PaymentMethod
    note: ShortNote = ""


class VoidRequest(Schema):
    reason: Reason


class UnitFields(Schema):
    name: Name
    type: UnitType = UnitType.ROOM
    max_guests: Annotated[int, Field(ge=1, le=MAX_GUESTS_PER_UNIT)]
    base_price: Amount
