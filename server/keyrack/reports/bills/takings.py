"""One day's payments and refunds, by method and by the user who took them."""

import datetime
from collections import defaultdict
from decimal import Decimal
from typing import Any
from uuid import UUID

from pydantic import Field

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.database import list_dicts
from keyrack.core.money import sum_amounts
from keyrack.core.schemas import Schema
from keyrack.models.payments import Payment, PaymentMethod
from keyrack.models.reservation_groups import ReservationGroup
from keyrack.models.reservations import Reservation
from keyrack.reports.bills.records import PAYMENTS_QUERY, PaymentResponse

type Rows = list[dict[str, Any]]


class TakenPayment(PaymentResponse):
    main_guest_name: str
    group_id: UUID | None = Field(
        description="The shares of a group's payment have the same `groupId` and `createdAt`."
    )
    group_name: str | None


class MethodTakings(Schema):
    method: PaymentMethod
    amount: Decimal


class UserTakings(Schema):
    user_id: UUID | None
    user_name: str | None = Field(description="Null if the user is not known.")
    amount: Decimal
    methods: list[MethodTakings]


class Takings(Schema):
    """Each `amount` is payments minus refunds, without voided ones."""

    date: datetime.date
    currency: str
    amount: Decimal
    methods: list[MethodTakings]
    users: list[UserTakings]
    payments: list[TakenPayment]
    voided_payments: list[TakenPayment]


async def load_takings(scope: PropertyScope, day: datetime.date) -> Takings:
    result = await scope.session.execute(
        PAYMENTS_QUERY.add_columns(
            Reservation.main_guest_name,
            Reservation.group_id,
            ReservationGroup.name.label("group_name"),
        )
        .join(Reservation, Reservation.id == Payment.reservation_id)
        .outerjoin(ReservationGroup, ReservationGroup.id == Reservation.group_id)
        .where(Payment.property_id == scope.property.id, Payment.date == day)
    )
    all_rows = list_dicts(result)
    rows = [row for row in all_rows if not row["voided_at"]]
    currency = scope.property.currency
    return Takings(
        date=day,
        currency=currency,
        amount=sum_rows(rows, currency),
        methods=sum_by_method(rows, currency),
        users=[
            UserTakings(
                user_id=user_id,
                user_name=user_rows[0]["user_name"],
                amount=sum_rows(user_rows, currency),
                methods=sum_by_method(user_rows, currency),
            )
            for user_id, user_rows in group_rows(rows, "created_by").items()
        ],
        payments=[TakenPayment.model_validate(row) for row in rows],
        voided_payments=[TakenPayment.model_validate(row) for row in all_rows if row["voided_at"]],
    )


def group_rows(rows: Rows, column_name: str) -> dict[Any, Rows]:
    rows_by_value = defaultdict(list)
    for row in rows:
        rows_by_value[row[column_name]].append(row)
    return rows_by_value


def sum_rows(rows: Rows, currency: str) -> Decimal:
    return sum_amounts((row["signed_amount"] for row in rows), currency)


def sum_by_method(rows: Rows, currency: str) -> list[MethodTakings]:
    rows_by_method = group_rows(rows, "method")
    return [
        MethodTakings(method=method, amount=sum_rows(rows_by_method[method], currency))
        for method in PaymentMethod
        if method in rows_by_method
    ]
