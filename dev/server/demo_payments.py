"""Full payments for a share of the demo guesthouse's current and coming stays."""

from sqlalchemy import select

from dev.server.sample_data.bills import choose_desk_method, generate_payment
from dev.server.sample_data.properties import SampleProperty
from keyrack.models.payments import Payment, PaymentMethod
from keyrack.models.reservations import Reservation, ReservationStatus

PAID_PROBABILITY_BY_STATUS = {ReservationStatus.CHECKED_IN: 0.7, ReservationStatus.CONFIRMED: 0.6}


def insert_demo_payments(sample: SampleProperty) -> None:
    """Call it after `insert_registration`, so that each balance includes the tourist tax."""
    rows = sample.session.execute(
        select(Reservation, Reservation.balance)
        .where(
            Reservation.property_id == sample.property.id,
            Reservation.status.in_(PAID_PROBABILITY_BY_STATUS),
            Reservation.balance > 0,
        )
        .order_by(Reservation.arrival, Reservation.created_at)
    )
    for stay, balance in rows.all():
        if sample.random.random() >= PAID_PROBABILITY_BY_STATUS[stay.status]:
            continue
        if stay.status is ReservationStatus.CHECKED_IN:
            day, method = stay.arrival, choose_desk_method(sample)
        else:
            day, method = stay.booked_on, PaymentMethod.TRANSFER
        sample.session.add(Payment(**generate_payment(sample, stay, balance, day, method)))
