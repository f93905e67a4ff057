"""Which automatic mail is due. It is derived from the stays, so it follows changed dates."""

from datetime import datetime, time, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Date, DateTime, and_, cast, exists, func, or_, select, true
from sqlalchemy.orm import aliased
from sqlalchemy.sql import Select

from keyrack.guest_messages.settings import MAX_DAY_COUNT
from keyrack.models.guest_messages import (
    AutomaticMail,
    GuestMessage,
    MessageKind,
    MessageMedium,
    MessageStatus,
)
from keyrack.models.guest_site import HostProfile
from keyrack.models.history import HistoryAction, HistoryEntry
from keyrack.models.properties import Property
from keyrack.models.reservations import Reservation, ReservationStatus

SENDING_TIME = time(9)
# After an outage or a used-up quota, or for an address that is entered late, a message still
# goes within these times.
CONFIRMATION_WINDOW = timedelta(days=2)
THANKS_WINDOW = timedelta(days=7)


def convert_to_local_date(instant: Any) -> ColumnElement[Any]:
    return cast(func.timezone(Property.time_zone, instant), Date)


def convert_to_sending_time(day: ColumnElement[Any]) -> ColumnElement[datetime]:
    return func.timezone(Property.time_zone, day.op("+")(SENDING_TIME), type_=DateTime(True))


def match_mailed(kind: MessageKind) -> ColumnElement[bool]:
    """A message that a member has mailed replaces the automatic one, unless it failed."""
    return and_(
        GuestMessage.kind == kind,
        GuestMessage.medium == MessageMedium.EMAIL,
        or_(GuestMessage.is_automatic, GuestMessage.status != MessageStatus.FAILED),
    )


def match_due_confirmations(now: datetime) -> ColumnElement[bool]:
    earliest_time = func.greatest(AutomaticMail.enabled_at, now - CONFIRMATION_WINDOW)
    return and_(
        Reservation.status == ReservationStatus.CONFIRMED,
        Reservation.arrival >= convert_to_local_date(now),
        # The booking page sends its own confirmation, with the terms.
        Reservation.booking_order_id.is_(None),
        Reservation.updated_at >= earliest_time,
        exists().where(
            HistoryEntry.reservation_id == Reservation.id,
            HistoryEntry.action.in_([HistoryAction.CREATED, HistoryAction.CONFIRMED]),
            HistoryEntry.created_at >= earliest_time,
            # A stay from a file or a calendar feed was confirmed elsewhere, at an unknown time.
            func.coalesce(HistoryEntry.details["kind"].astext, "").in_(["", "rebooking"]),
        ),
    )


def match_due_arrivals(now: datetime) -> ColumnElement[bool]:
    today = convert_to_local_date(now)
    due_at = convert_to_sending_time(Reservation.arrival - AutomaticMail.day_count)
    original = aliased(Reservation)
    original_messages = (
        select(GuestMessage.id)
        .join(original, original.id == GuestMessage.reservation_id)
        .where(original.rebooked_as_id == Reservation.id, match_mailed(MessageKind.ARRIVAL))
    )
    return and_(
        Reservation.status == ReservationStatus.CONFIRMED,
        Reservation.arrival.between(today, today + AutomaticMail.day_count),
        due_at.between(AutomaticMail.enabled_at, now),
        # A guest who books on the day of arrival is usually at the desk.
        convert_to_local_date(Reservation.created_at) < Reservation.arrival,
        # "Book again" keeps the guest's link, so the original's message still applies.
        ~original_messages.exists(),
    )


def match_due_thanks(now: datetime) -> ColumnElement[bool]:
    due_at = convert_to_sending_time(Reservation.actual_departure + AutomaticMail.day_count)
    first_departure = (now - THANKS_WINDOW - timedelta(days=MAX_DAY_COUNT + 1)).date()
    return and_(
        Reservation.status == ReservationStatus.CHECKED_OUT,
        ~Reservation.imported_as_checked_out,
        # This bound follows from `due_at`, but can use an index.
        Reservation.departure >= first_departure,
        due_at.between(func.greatest(AutomaticMail.enabled_at, now - THANKS_WINDOW), now),
        # A stay that was entered after its end is a past stay.
        convert_to_local_date(Reservation.created_at) <= Reservation.actual_departure,
    )


CONDITIONS_BY_KIND = {
    MessageKind.CONFIRMATION: match_due_confirmations,
    MessageKind.ARRIVAL: match_due_arrivals,
    MessageKind.THANKS: match_due_thanks,
}


def select_due_reservations(kind: MessageKind, now: datetime) -> Select[Reservation]:
    was_mailed = exists().where(GuestMessage.reservation_id == Reservation.id, match_mailed(kind))
    return (
        select(Reservation)
        .join(AutomaticMail, AutomaticMail.property_id == Reservation.property_id)
        .join(Property, Property.id == Reservation.property_id)
        .join(HostProfile, HostProfile.property_id == Reservation.property_id)
        .where(
            AutomaticMail.kind == kind,
            AutomaticMail.enabled_at.is_not(None),
            HostProfile.reply_address.is_not(None),
            Reservation.email.is_not(None),
            CONDITIONS_BY_KIND[kind](now),
            ~was_mailed,
        )
        .order_by(Reservation.arrival, Reservation.created_at, Reservation.id)
    )


def select_all_due_ids(kind: MessageKind, now: datetime) -> Select[UUID, UUID]:
    """Select the property id and the id of each due reservation, in all properties."""
    rule = aliased(AutomaticMail)
    # The sorted subquery uses an index for each property. A plain join scans all reservations.
    due_ids = (
        select_due_reservations(kind, now)
        .with_only_columns(Reservation.id)
        .where(Reservation.property_id == rule.property_id)
        .lateral()
    )
    return (
        select(rule.property_id, due_ids.c.id)
        .join_from(rule, due_ids, true())
        .where(rule.kind == kind, rule.enabled_at.is_not(None))
    )
