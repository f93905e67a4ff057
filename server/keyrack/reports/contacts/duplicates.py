"""Proposes the contacts that are likely to be the same person as a given one."""

from collections.abc import Sequence
from datetime import date
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, false, or_, select, union

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.phones import get_national_digits
from keyrack.models.contacts import Contact, DismissedDuplicate
from keyrack.models.guests import Guest
from keyrack.models.reservations import Reservation
from keyrack.reports.contacts.directory import ContactSummary, load_contact_summaries
from keyrack.reservations.contacts.matching import is_same_name, is_similar_name, split_name
from keyrack.reservations.contacts.search import match_email, match_phone, match_search_text
from keyrack.reservations.contacts.storage import select_reservation_ids

# An agency's phone number can be that of thousands of contacts.
MAX_CANDIDATE_COUNT = 100
MAX_DUPLICATE_COUNT = 3


class DuplicateReason(StrEnum):
    """The strongest comes first. Each also needs a similar name."""

    SAME_BIRTH_DATE = auto()
    SAME_EMAIL = auto()
    SAME_PHONE = auto()
    SAME_STAY = auto()
    SAME_NAME = auto()


class Duplicate(ContactSummary):
    reason: DuplicateReason


async def list_duplicates(scope: PropertyScope, contact: Contact) -> list[Duplicate]:
    birth_dates = await scope.session.scalars(
        select(Guest.birth_date).filter_by(contact_id=contact.id).distinct()
    )
    reasons_by_id: dict[UUID, DuplicateReason] = {}
    for candidate, is_listed, shares_stay in await load_candidates(
        scope, contact, birth_dates.all()
    ):
        if reason := find_reason(contact, candidate, is_listed, shares_stay):
            reasons_by_id[candidate.id] = reason
    reasons = list(DuplicateReason)
    ids = sorted(reasons_by_id, key=lambda id: reasons.index(reasons_by_id[id]))
    del ids[MAX_DUPLICATE_COUNT:]
    if not ids:
        return []
    duplicates = [
        Duplicate(**dict(summary), reason=reasons_by_id[summary.id])
        for summary in await load_contact_summaries(scope, ids)
    ]
    return sorted(duplicates, key=lambda duplicate: ids.index(duplicate.id))


async def load_candidates(
    scope: PropertyScope, contact: Contact, birth_dates: Sequence[date]
) -> list[tuple[Contact, bool, bool]]:
    """Return each candidate, whether it has one of `birth_dates`, and whether it shares a stay."""
    is_listed = exists().where(Guest.contact_id == Contact.id)
    has_birth_date = is_listed.where(Guest.birth_date.in_(birth_dates)) if birth_dates else false()
    reservation_ids = select_reservation_ids(contact.id)
    party_ids = list(
        await scope.session.scalars(
            union(
                select(Guest.contact_id).where(Guest.reservation_id.in_(reservation_ids)),
                select(Reservation.contact_id).where(Reservation.id.in_(reservation_ids)),
            ).limit(MAX_CANDIDATE_COUNT)
        )
    )
    has_same_name = match_search_text(Contact, " ".join(split_name(contact.name)) or contact.name)
    strong_conditions: list[ColumnElement[bool]] = [
        Contact.id.in_(party_ids),
        and_(has_same_name, has_birth_date),
    ]
    if contact.email:
        strong_conditions.append(match_email(Contact, contact.email))
    if contact.phone and contact.phone_key:
        strong_conditions.append(match_phone(Contact, contact.phone))
    is_strong = or_(*strong_conditions)
    query = select(Contact, has_birth_date).where(
        Contact.property_id == scope.property.id,
        Contact.id != contact.id,
        or_(is_strong, and_(has_same_name, *list_compatible_conditions(contact))),
        ~exists().where(
            DismissedDuplicate.contact_id == contact.id,
            DismissedDuplicate.other_contact_id == Contact.id,
        ),
    )
    if birth_dates:
        # Another birth date means another person, such as a child named after a parent.
        query = query.where(or_(has_birth_date, ~is_listed))
    rows = await scope.session.execute(
        query.order_by(is_strong.is_not(True)).limit(MAX_CANDIDATE_COUNT)
    )
    return [(candidate, is_match, candidate.id in party_ids) for candidate, is_match in rows]


def list_compatible_conditions(contact: Contact) -> list[ColumnElement[bool]]:
    """Namesakes are left out if they have another country, phone number or e-mail address."""
    return [
        or_(column.is_(None), column == value)
        for column in (Contact.country, Contact.phone, Contact.email)
        if (value := getattr(contact, column.key))
    ]


def find_reason(
    contact: Contact, candidate: Contact, has_same_birth_date: bool, shares_stay: bool
) -> DuplicateReason | None:
    if not is_similar_name(contact.name, candidate.name):
        return None
    if has_same_birth_date:
        return DuplicateReason.SAME_BIRTH_DATE
    if contact.email and contact.email == candidate.email:
        return DuplicateReason.SAME_EMAIL
    phone, other_phone = (get_national_digits(item.phone or "") for item in (contact, candidate))
    if contact.phone_key and phone == other_phone:
        return DuplicateReason.SAME_PHONE
    if shares_stay:
        return DuplicateReason.SAME_STAY
    return DuplicateReason.SAME_NAME if is_same_name(contact.name, candidate.name) else None
