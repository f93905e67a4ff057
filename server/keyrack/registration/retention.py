"""The legal term of the guest book: the calendar year and one more."""

from datetime import date
from uuid import UUID

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    Select,
    and_,
    bindparam,
    exists,
    func,
    or_,
    select,
)

from keyrack.access.scope import PropertyScope
from keyrack.guests.models import Guest
from keyrack.registration.availability import require_slovenia
from keyrack.registration.models import DeletionRecord, GuestRecord
from keyrack.registration.schemas import DeletionRecordResponse, RetentionStatus
from keyrack.reservations.models import Reservation

MAX_LISTED_DELETION_COUNT = 100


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
