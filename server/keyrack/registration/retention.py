"""Erasure of the guest book, which is kept for the calendar year and one more."""

from datetime import date
from uuid import UUID

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    Select,
    and_,
    bindparam,
    delete,
    exists,
    func,
    or_,
    select,
    update,
)

from keyrack.access.scope import PropertyScope
from keyrack.contacts.models import Contact
from keyrack.core.errors import ApiError, InvalidFieldError
from keyrack.guests.models import Guest
from keyrack.history.models import HistoryAction, HistoryEntry
from keyrack.registration.availability import require_slovenia
from keyrack.registration.models import DeletionRecord, GuestRecord
from keyrack.registration.schemas import DeletionRecordResponse, RetentionStatus
from keyrack.reservations.models import Reservation
from keyrack.tourist_tax.reservations import store_tax_before_erasure

MAX_LISTED_DELETION_COUNT = 100
# The history entries that name a listed guest.
GUEST_ACTIONS = (HistoryAction.GUEST_ADDED, HistoryAction.GUEST_EDITED, HistoryAction.GUEST_REMOVED)


class NothingToEraseError(ApiError):
    code = "nothing_to_erase"


def get_last_expired_year(today: date) -> int:
    return today.year - 2


def get_year_end(year: int) -> date:
    return date(year, 12, 31)


def match_ended_stays(
    property_id: UUID | BindParameter[UUID], last_date: date | BindParameter[date]
) -> ColumnElement[bool]:
    """A stay over New Year is kept as long as the later year."""
    return and_(Reservation.property_id == property_id, Reservation.departure <= last_date)


def build_guest_data_query() -> Select[bool]:
    has_ended = match_ended_stays(bindparam("property_id"), bindparam("last_date"))
    # With min(), PostgreSQL reads the partial index instead of scanning for a first match.
    first_departure = select(func.min(Reservation.departure)).where(
        has_ended, Reservation.guest_names != ""
    )
    # The record of a removed guest remains on a stay without listed guests.
    has_record = exists().where(
        GuestRecord.property_id == bindparam("property_id"),
        GuestRecord.year <= bindparam("last_year"),
        GuestRecord.guest_id.is_(None),
        GuestRecord.reservation_id == Reservation.id,
        has_ended,
    )
    return select(or_(first_departure.scalar_subquery().is_not(None), has_record))


# The Dashboard runs this query, and building it takes longer than running it.
GUEST_DATA_QUERY = build_guest_data_query()


async def has_guest_data(scope: PropertyScope, last_year: int) -> bool:
    parameters = {
        "property_id": scope.property.id,
        "last_year": last_year,
        "last_date": get_year_end(last_year),
    }
    return bool(await scope.session.scalar(GUEST_DATA_QUERY, parameters))


async def count_guests(scope: PropertyScope, last_year: int) -> int:
    has_ended = match_ended_stays(scope.property.id, get_year_end(last_year))
    query = select(func.count()).join_from(Guest, Reservation).where(has_ended)
    return await scope.session.scalar(query) or 0


async def load_retention_status(scope: PropertyScope) -> RetentionStatus:
    require_slovenia(scope.property)
    last_year = get_last_expired_year(scope.get_today())
    records = await scope.session.scalars(
        select(DeletionRecord)
        .filter_by(property_id=scope.property.id)
        .order_by(DeletionRecord.created_at.desc())
        .limit(MAX_LISTED_DELETION_COUNT)
    )
    return RetentionStatus(
        last_year=last_year,
        has_expired_data=await has_guest_data(scope, last_year),
        expired_guest_count=await count_guests(scope, last_year),
        deletion_records=[DeletionRecordResponse.model_validate(record) for record in records],
    )


async def erase_guest_data(
    scope: PropertyScope, last_year: int, user_name: str
) -> DeletionRecordResponse:
    """Reservations and nights remain, and nothing is queued. The caller holds the lock."""
    require_slovenia(scope.property)
    if last_year > get_last_expired_year(scope.get_today()):
        raise InvalidFieldError(
            "lastYear", "retention_not_ended", f"The legal term of {last_year} has not ended."
        )
    if not await has_guest_data(scope, last_year):
        raise NothingToEraseError(f"No guest data remains from {last_year} or earlier.")
    record = DeletionRecord(
        property_id=scope.property.id,
        last_year=last_year,
        guest_count=await count_guests(scope, last_year),
        user_name=user_name,
        created_at=scope.get_current_time(),
    )
    has_ended = match_ended_stays(scope.property.id, get_year_end(last_year))
    reservation_ids = select(Reservation.id).where(has_ended)
    has_listed_guests = and_(has_ended, Reservation.guest_names != "")
    await store_tax_before_erasure(scope, has_listed_guests)
    for statement in (
        delete(GuestRecord).where(GuestRecord.reservation_id.in_(reservation_ids)),
        delete(Guest).where(Guest.reservation_id.in_(reservation_ids)),
        delete(HistoryEntry).where(
            HistoryEntry.reservation_id.in_(reservation_ids), HistoryEntry.action.in_(GUEST_ACTIONS)
        ),
        update(Reservation).where(has_listed_guests).values(guest_names=""),
        delete(Contact).where(
            Contact.property_id == scope.property.id,
            ~exists().where(Reservation.contact_id == Contact.id),
            ~exists().where(Guest.contact_id == Contact.id),
        ),
    ):
        await scope.session.execute(statement, execution_options={"synchronize_session": False})
    scope.session.add(record)
    await scope.session.flush()
    return DeletionRecordResponse.model_validate(record)
