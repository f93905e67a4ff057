"""Charges and payments as responses, with the names of their users."""

import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from pydantic import Field
from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from keyrack.core.database import list_dicts
from keyrack.core.schemas import Schema
from keyrack.models.charges import Charge, ChargeKind
from keyrack.models.extras import ExtraCategory, PricingUnit
from keyrack.models.payments import MoneyRecord, Payment, PaymentKind, PaymentMethod
from keyrack.models.users import User


class MoneyRecordResponse(Schema):
    id: UUID
    reservation_id: UUID
    created_at: datetime.datetime
    user_name: str | None = Field(description="Who recorded it. Null if that is not known.")
    voided_at: datetime.datetime | None
    voided_by_name: str | None
    void_reason: str


class PaymentResponse(MoneyRecordResponse):
    kind: PaymentKind
    amount: Decimal
    date: datetime.date
    method: PaymentMethod
    note: str
    settlement_id: UUID | None = Field(description="Set if `POST /settlements` recorded it.")


class ChargeResponse(MoneyRecordResponse):
    kind: ChargeKind
    extra_id: UUID | None
    description: str = Field(description="Empty for a fee.")
    category: ExtraCategory
    pricing_unit: PricingUnit
    counts_children: bool
    quantity: int
    follows_stay: bool = Field(description="Until check-out, `quantity` follows dates and party.")
    unit_price: Decimal = Field(description="Includes VAT.")
    amount: Decimal
    vat_pct: Decimal
    service_date: datetime.date
    is_automatic: bool


def select_named_records(model: type[MoneyRecord]) -> Select[*tuple[Any, ...]]:
    creator, voider = aliased(User), aliased(User)
    return (
        select(
            model.__table__,
            creator.display_name.label("user_name"),
            voider.display_name.label("voided_by_name"),
        )
        .outerjoin(creator, creator.id == model.created_by)
        .outerjoin(voider, voider.id == model.voided_by)
    )


PAYMENTS_QUERY = select_named_records(Payment).order_by(Payment.date, Payment.sequence_number)
CHARGES_QUERY = (
    select_named_records(Charge)
    .add_columns(Charge.amount.label("amount"))
    .order_by(Charge.sequence_number)
)


async def load_payments(
    session: AsyncSession, condition: ColumnElement[bool]
) -> list[PaymentResponse]:
    result = await session.execute(PAYMENTS_QUERY.where(condition))
    return [PaymentResponse.model_validate(row) for row in list_dicts(result)]


async def load_charges(
    session: AsyncSession, condition: ColumnElement[bool]
) -> list[ChargeResponse]:
    result = await session.execute(CHARGES_QUERY.where(condition))
    return [ChargeResponse.model_validate(row) for row in list_dicts(result)]
