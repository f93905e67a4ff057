"""The legal term of the guest book: the calendar year and one more."""

from datetime import date
from functools import cache
from uuid import UUID

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    Date,
    Integer,
    Select,
    and_,
    bindparam,
    exists,
    extract,
    func,
    or_,
    select,
)
from sqlalchemy.orm import aliased

from keyrack.accounts.access.scope import PropertyScope
from keyrack.accounts.properties.registration import require_slovenia
from keyrack.core.database import Bound
from keyrack.core.prepared_queries import execute_prepared
from keyrack.integrations.eturizem.schemas import DeletionRecordResponse, RetentionStatus
from keyrack.models.guests import Guest
from keyrack.models.registration import DeletionRecord, GuestRecord
from keyrack.models.reservations import Reservation

MAX_LISTED_DELETION_COUNT = 100


def get_last_expired_year(today: date) -> int:
    return today.year - 2


def get_year_end(year: int) -> date:
    return date(year, 12, 31)


def get_retention_end(departure: date) -> date:
    return get_year_end(departure.year + 1)


def match_ended_stays(property_id: Bound[UUID], last_date: Bound[date]) -> ColumnElement[bool]:
    """Match by `departure`, so that a reservation that spans two years counts in the later."""
    return and_(Reservation.property_id == property_id, Reservation.departure <= last_date)


def build_later_departure(last_date: Bound[date]) -> ColumnElement[date]:
    """A departure after `last_date` of the booker, as a booker or a listed guest; else null."""
    other = aliased(Reservation)
    last_departure = select(func.max(other.departure)).where(other.departure > last_date)
    return func.coalesce(
        last_departure.where(other.contact_id == Reservation.contact_id).scalar_subquery(),
        last_departure.join(Guest, Guest.reservation_id == other.id)
        .where(Guest.contact_id == Reservation.contact_id)
        .scalar_subquery(),
    )


def match_expired_bookers(property_id: Bound[UUID], last_date: Bound[date]) -> ColumnElement[bool]:
    """Match the ended stays that identify a booker who has no stay after `last_date`."""
    return and_(
        match_ended_stays(property_id, last_date),
        or_(
            ~Reservation.is_unnamed, Reservation.phone.is_not(None), Reservation.email.is_not(None)
        ),
        func.coalesce(Reservation.booker_kept_until, last_date) <= last_date,
        build_later_departure(last_date).is_(None),
    )


@cache
def select_has_guest_data() -> Select[bool]:
    """Built once, because the Dashboard runs it."""
    property_id: BindParameter[UUID] = bindparam("property_id")
    last_date: BindParameter[date] = bindparam("last_date", type_=Date)
    has_ended = match_ended_stays(property_id, last_date)
    # With min(), PostgreSQL reads the partial index instead of scanning for a first match.
    first_departure = select(func.min(Reservation.departure))
    # The GuestRecord of a removed guest remains on a reservation without listed guests.
    has_record = exists().where(
        GuestRecord.property_id == property_id,
        GuestRecord.year <= extract("year", last_date).cast(Integer),
        GuestRecord.guest_id.is_(None),
        GuestRecord.reservation_id == Reservation.id,
        has_ended,
    )
    guest_departure = first_departure.where(has_ended, Reservation.listed_guest_count > 0)
    booker_departure = first_departure.where(match_expired_bookers(property_id, last_date))
    return select(
        or_(
            guest_departure.scalar_subquery().is_not(None),
            has_record,
            booker_departure.scalar_subquery().is_not(None),
        )
    )


async def has_guest_data(scope: PropertyScope, last_year: int) -> bool:
    parameters = {"property_id": scope.property.id, "last_date": get_year_end(last_year)}
    result = await execute_prepared(scope.session, select_has_guest_data(), parameters)
    return result.scalar_one()


async def count_guests(scope: PropertyScope, last_year: int) -> int:
    has_ended = match_ended_stays(scope.property.id, get_year_end(last_year))
    query = select(func.count()).join_from(Guest, Reservation).where(has_ended)
    return await scope.session.scalar(query) or 0


async def count_bookers(scope: PropertyScope, last_year: int) -> int:
    is_expired = match_expired_bookers(scope.property.id, get_year_end(last_year))
    query = select(func.count()).select_from(Reservation).where(is_expired)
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
        expired_booker_count=await count_bookers(scope, last_year),
        deletion_records=[DeletionRecordResponse.model_validate(record) for record in records],
    )
