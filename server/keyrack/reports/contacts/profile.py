"""One person of the guest directory, with their totals."""

from decimal import Decimal
from uuid import UUID

from pydantic import Field
from sqlalchemy import Date, bindparam, func, select, true

from keyrack.accounts.access.permissions import Permission
from keyrack.accounts.access.scope import PropertyScope
from keyrack.billing.balance import IS_UNPAID
from keyrack.core.fields import GuestLanguage
from keyrack.core.money import round_amount
from keyrack.core.schemas import Schema
from keyrack.models.contacts import Contact
from keyrack.models.reservations import SOLD_STATUSES, Reservation, ReservationStatus
from keyrack.reports.contacts.directory import ContactSummary, select_summaries
from keyrack.reservations.contacts.stay_columns import STAY_NUMBER, match_active_stay
from keyrack.reservations.guest_language import get_country_language

TODAY = bindparam("today", type_=Date)
IS_ACTIVE = match_active_stay(TODAY)
AMOUNTS = (
    select(
        func.sum(Reservation.balance).filter(IS_UNPAID).label("amount_due"),
        func.sum(Reservation.total_price)
        .filter(Reservation.status.in_(SOLD_STATUSES))
        .label("revenue"),
        func.sum(Reservation.bill_amount)
        .filter(Reservation.status != ReservationStatus.TENTATIVE)
        .label("bill_total"),
    )
    .where(Reservation.contact_id == Contact.id)
    .correlate(Contact)
    .lateral()
)
CURRENT_STAY = (
    select(
        Reservation.id.label("current_id"),
        STAY_NUMBER.label("current_stay_number"),
        IS_ACTIVE.label("current_is_active"),
    )
    .where(Reservation.contact_id == Contact.id)
    .order_by(
        ~IS_ACTIVE,
        Reservation.status.not_in(SOLD_STATUSES),
        Reservation.status != ReservationStatus.CHECKED_IN,
        func.abs(Reservation.arrival - TODAY),
    )
    .limit(1)
    .correlate(Contact)
    .lateral()
)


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
    query = (
        select_summaries(scope, [contact.id])
        .add_columns(AMOUNTS, CURRENT_STAY)
        .join(AMOUNTS, true())
        .outerjoin(CURRENT_STAY, true())
    )
    result = await scope.session.execute(query, {"today": scope.get_today()})
    row = result.one()._asdict()
    for name in ("amount_due", "revenue", "bill_total"):
        row[name] = round_amount(row[name] or 0, scope.property.currency)
    if not scope.has_permission(Permission.VIEW_REVENUE):
        row |= {"revenue": None, "bill_total": None}
    stay = {name: row.pop(f"current_{name}") for name in CurrentStay.model_fields}
    return ContactProfile(
        **row,
        current_stay=CurrentStay(**stay) if stay["id"] else None,
        language=contact.language,
        default_language=get_country_language(contact.country),
        note=contact.note,
        version=contact.version,
    )
