"""What the guest directory says about a stay, as columns for a query of Reservation."""

from datetime import date

from sqlalchemy import ColumnElement, any_, func, literal, or_, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import aliased

from keyrack.models.contacts import Contact
from keyrack.models.guests import Guest
from keyrack.models.reservations import (
    EXPECTED_STATUSES,
    SOLD_STATUSES,
    Reservation,
    ReservationStatus,
)

EarlierStay = aliased(Reservation, name="earlier_stay")

LISTED_STAY_IDS = (
    select(Guest.reservation_id)
    .where(Guest.contact_id == Reservation.contact_id)
    .correlate(Reservation)
    .scalar_subquery()
)
# 1 plus the main guest's sold stays that have ended by the arrival, as booker or listed guest.
# Several units with one arrival are one stay.
STAY_NUMBER = (
    select(func.count(EarlierStay.arrival.distinct()) + 1)
    .where(
        or_(
            EarlierStay.contact_id == Reservation.contact_id,
            EarlierStay.id == any_(func.array(LISTED_STAY_IDS)),
        ),
        EarlierStay.status.in_(SOLD_STATUSES),
        EarlierStay.departure <= Reservation.arrival,
    )
    .correlate(Reservation)
    .scalar_subquery()
)
MAIN_GUEST_NOTE = (
    select(func.nullif(Contact.note, ""))
    .where(Contact.id == Reservation.contact_id)
    .correlate(Reservation)
    .scalar_subquery()
)
COMPANION_NOTES = (
    select(
        func.string_agg(
            Guest.first_name + ": " + Contact.note,
            aggregate_order_by(literal("\n"), Guest.sort_index),
        )
    )
    .join_from(Guest, Contact)
    .where(
        Guest.reservation_id == Reservation.id,
        Guest.contact_id.is_distinct_from(Reservation.contact_id),
        Contact.note != "",
    )
    .correlate(Reservation)
    .scalar_subquery()
)
# The standing notes of the party, one to a line. Empty without any.
GUEST_NOTE = func.concat_ws("\n", MAIN_GUEST_NOTE, COMPANION_NOTES)


def match_active_stay(today: date | ColumnElement[date]) -> ColumnElement[bool]:
    """A past stay that nobody checked in or cancelled is not active."""
    return or_(
        Reservation.status == ReservationStatus.CHECKED_IN,
        Reservation.status.in_(EXPECTED_STATUSES) & (Reservation.departure >= today),
    )
