"""One person of the guest directory, with their totals."""

from decimal import Decimal
from uuid import UUID

from pydantic import Field
from sqlalchemy import func, select

from keyrack.accounts.access.permissions import Permission
from keyrack.accounts.access.scope import PropertyScope
from keyrack.billing.balance import IS_UNPAID
from keyrack.core.fields import GuestLanguage
from keyrack.core.money import round_amount
from keyrack.core.schemas import Schema
from keyrack.models.contacts import Contact
from keyrack.models.reservations import (
    SOLD_STATUSES,
    Reservation,
    ReservationStatus,
)
from keyrack.reports.contacts.directory import ContactSummary, select_summaries
from keyrack.reservations.contacts.stay_columns import STAY_NUMBER, match_active_stay
from keyrack.reservations.guest_language import get_country_language


class CurrentStay(Schema):
    id: UUID
    stay_number: int
    is_active: bool = Field(description="The guests are expected or in the house.")


class ContactProfile(ContactSummary):
    """The amounts are those of the stays as main guest."""

    language: GuestLanguage | None
    default_language: GuestLanguage = Field(description="Applies while `language` is null.")
    note: str
    version: int
    current_stay: CurrentStay | None = Field(
        description="The running or next stay as main guest, or else the latest one."
    )
    amount_due: Decimal
    revenue: Decimal | None = Field(description="The accommodation that was sold. Null for staff.")
    bill_total: Decimal | None = Field(description="Includes charges and tax. Null for staff.")


async def load_profile(scope: PropertyScope, contact: Contact) -> ContactProfile:
    amounts = (
        select(
            func.sum(Reservation.balance).filter(IS_UNPAID).label("amount_due"),
            func.sum(Reservation.total_price)
            .filter(Reservation.status.in_(SOLD_STATUSES))
            .label("revenue"),
            func.sum(Reservation.bill_amount)
            .filter(Reservation.status != ReservationStatus.TENTATIVE)
            .label("bill_total"),
        )
        .where(Reservation.contact_id == contact.id)
        .subquery()
    )
    query = select_summaries(scope, [contact.id]).join(amounts, Contact.id == contact.id)
    row = (await scope.session.execute(query.add_columns(amounts))).one()._asdict()
    for name in ("amount_due", "revenue", "bill_total"):
        row[name] = round_amount(row[name] or 0, scope.property.currency)
    if not scope.has_permission(Permission.VIEW_REVENUE):
        row |= {"revenue": None, "bill_total": None}
    return ContactProfile(
        **row,
        language=contact.language,
        default_language=get_country_language(contact.country),
        note=contact.note,
        version=contact.version,
        current_stay=await find_current_stay(scope, contact.id),
    )


async def find_current_stay(scope: PropertyScope, contact_id: UUID) -> CurrentStay | None:
    today = scope.get_today()
    is_active = match_active_stay(today)
    result = await scope.session.execute(
        select(Reservation.id, STAY_NUMBER.label("stay_number"), is_active.label("is_active"))
        .where(Reservation.contact_id == contact_id)
        .order_by(
            ~is_active,
            Reservation.status.not_in(SOLD_STATUSES),
            Reservation.status != ReservationStatus.CHECKED_IN,
            func.abs(Reservation.arrival - today),
        )
        .limit(1)
    )
    row = result.first()
    return row and CurrentStay.model_validate(row)
