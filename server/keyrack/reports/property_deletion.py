"""What the deletion of a property takes with it."""

from datetime import date
from itertools import batched

from pydantic import Field
from sqlalchemy import func, select

from keyrack.accounts.access.scope import PropertyScope
from keyrack.accounts.users.schemas import AffectedProperty
from keyrack.core.schemas import Schema
from keyrack.models.payments import Payment
from keyrack.models.properties import Membership
from keyrack.models.reservations import Reservation

YEARS_PER_EXPORT = 5


class ExportPeriod(Schema):
    first_date: date = Field(serialization_alias="from")
    last_date: date = Field(serialization_alias="to")


class PropertyDeletionPreview(AffectedProperty):
    export_periods: list[ExportPeriod] = Field(
        description="Whole years that hold every reservation and payment, latest first."
    )


async def preview_property_deletion(scope: PropertyScope) -> PropertyDeletionPreview:
    property = scope.property
    reservation_count = select(func.count()).where(Reservation.property_id == property.id)
    other_member_count = select(func.count()).where(
        Membership.property_id == property.id, Membership.user_id != scope.actor.user_id
    )
    return PropertyDeletionPreview(
        id=property.id,
        name=property.name,
        reservation_count=await scope.session.scalar(reservation_count),
        other_member_count=await scope.session.scalar(other_member_count),
        export_periods=await list_export_periods(scope),
    )


async def list_export_periods(scope: PropertyScope) -> list[ExportPeriod]:
    stay_dates = select(func.min(Reservation.arrival), func.max(Reservation.departure)).where(
        Reservation.property_id == scope.property.id
    )
    payment_dates = select(func.min(Payment.date), func.max(Payment.date)).where(
        Payment.property_id == scope.property.id
    )
    rows = await scope.session.execute(stay_dates.union_all(payment_dates))
    years = [day.year for row in rows for day in row if day is not None]
    if not years:
        return []
    return [
        ExportPeriod(first_date=date(batch[-1], 1, 1), last_date=date(batch[0], 12, 31))
        for batch in batched(range(max(years), min(years) - 1, -1), YEARS_PER_EXPORT)
    ]
