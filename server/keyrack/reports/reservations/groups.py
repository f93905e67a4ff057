"""A group with its members and their sums."""

from collections.abc import Sequence
from decimal import Decimal
from operator import attrgetter
from uuid import UUID

from pydantic import Field

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.money import sum_amounts
from keyrack.core.schemas import Schema
from keyrack.models.reservation_groups import ReservationGroup
from keyrack.models.reservations import Reservation
from keyrack.reports.reservations.detail import load_details
from keyrack.reports.reservations.schemas import ReservationDetail
from keyrack.reservations.commands.groups import load_members

SUMMED_FIELDS = ("bill_amount", "paid_amount", "channel_amount", "balance")


class GroupDetail(Schema):
    id: UUID
    property_id: UUID
    name: str
    payer_reservation_id: UUID = Field(description="Its main guest and bill details are the payer.")
    reservations: list[ReservationDetail]
    currency: str
    bill_amount: Decimal
    paid_amount: Decimal
    channel_amount: Decimal
    balance: Decimal


async def load_group_detail(
    scope: PropertyScope, group: ReservationGroup, members: Sequence[Reservation] | None = None
) -> GroupDetail:
    """`members` limits it to a part of the group, in the order of `load_members`."""
    details = await load_details(scope, members or await load_members(scope, group))
    currency = scope.property.currency
    sums = {name: sum_amounts(map(attrgetter(name), details), currency) for name in SUMMED_FIELDS}
    # An imported past stay whose payments are unknown is not a debt.
    sums["balance"] -= sum(detail.balance for detail in details if detail.payments_unknown)
    return GroupDetail(
        id=group.id,
        property_id=group.property_id,
        name=group.name,
        payer_reservation_id=details[0].id,
        reservations=sorted(details, key=attrgetter("is_cancelled", "arrival", "unit_name")),
        currency=currency,
        **sums,
    )
