"""What the guest directory says about a stay, as columns for a query of Reservation."""

from sqlalchemy import any_, func, or_, select
from sqlalchemy.orm import aliased

from keyrack.models.contacts import Contact
from keyrack.models.guests import Guest
from keyrack.models.reservations import SOLD_STATUSES, Reservation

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
# The main guest's standing note. Empty without one, and without a contact.
GUEST_NOTE = func.coalesce(
    select(Contact.note)
    .where(Contact.id == Reservation.contact_id)
    .correlate(Reservation)
    .scalar_subquery(),
    "",
)
