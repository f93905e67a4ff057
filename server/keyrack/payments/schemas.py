import datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field

from keyrack.core.fields import CalendarDate
from keyrack.core.money import MAX_AMOUNT
from keyrack.core.schemas import Schema
from keyrack.payments.models import PaymentKind, PaymentMethod


class PaymentFields(Schema):
    kind: PaymentKind = PaymentKind.PAYMENT
    amount: Annotated[Decimal, Field(gt=0, le=MAX_AMOUNT)]
    date: CalendarDate
    method: PaymentMethod


class PaymentCreate(PaymentFields):
    reservation_id: UUID


class PaymentResponse(Schema):
    id: UUID
    reservation_id: UUID
    kind: PaymentKind
    amount: Decimal
    date: datetime.date
    method: PaymentMethod
