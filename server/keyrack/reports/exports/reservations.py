"""One row per reservation, with every field that its statistics depend on."""

from decimal import Decimal

from sqlalchemy import (
    ColumnElement,
    Date,
    DateTime,
    Numeric,
    SQLColumnExpression,
    Text,
    case,
    cast,
    exists,
    func,
    literal,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import aliased

from keyrack.models.bill_documents import BillDetails
from keyrack.models.channels import Channel
from keyrack.models.nights import Night
from keyrack.models.reservations import Reservation
from keyrack.models.units import Unit
from keyrack.reports.exports.csv_sql import ExportTable
from keyrack.reports.statistics.queries import (
    IS_SOLD,
    MATCH_BOOKINGS,
    MINOR_UNIT,
    PERIOD_NIGHT_COUNT,
    PERIOD_REVENUE,
    STAY_LENGTH,
    TIME_ZONE,
)

IS_OWN_NIGHT = Night.reservation_id == Reservation.id
HAS_MOVE = exists().where(IS_OWN_NIGHT, Night.unit_id != Reservation.unit_id).correlate(Reservation)
# OFFSET evaluates HAS_MOVE once for both columns that depend on it.
STAY = select(HAS_MOVE.label("has_move")).offset(0).lateral("stay")


def build_arrival_unit_name() -> ColumnElement[str]:
    first_unit_name = (
        select(Unit.name)
        .join_from(Night, Unit)
        .where(IS_OWN_NIGHT, Night.date == Reservation.arrival)
        .correlate(Reservation)
    )
    return case((STAY.c.has_move, first_unit_name.scalar_subquery()), else_=Unit.name)


def build_unit_moves() -> ColumnElement[str]:
    """One line per move: the first night in the new unit, a space, and the unit's name."""
    previous_night = aliased(Night)
    line = func.concat(Night.date, " ", Unit.name)
    lines = (
        select(func.string_agg(line, aggregate_order_by(literal("\n"), Night.date), type_=Text))
        .join_from(Night, Unit)
        .join(previous_night, previous_night.reservation_id == Night.reservation_id)
        .where(
            IS_OWN_NIGHT,
            previous_night.date == Night.date - 1,
            previous_night.unit_id != Night.unit_id,
        )
        .correlate(Reservation)
    )
    return case((STAY.c.has_move, lines.scalar_subquery()))


def build_booking_time() -> ColumnElement[object]:
    """For an import of this time, `choose_booking_date` must return the same `booked_on`."""
    entry_time = func.date_trunc("second", func.timezone(TIME_ZONE, Reservation.created_at))
    entry_date = cast(entry_time, Date)
    imported_date = case((entry_date <= Reservation.arrival, entry_date))
    return case(
        (Reservation.booked_on.is_not_distinct_from(imported_date), entry_time),
        else_=cast(Reservation.booked_on, DateTime),
    )


def round_to_minor_unit(amount: SQLColumnExpression[Decimal]) -> ColumnElement[Decimal]:
    """An empty sum is stored as 0, without the currency's fraction digits."""
    return func.round(amount, func.scale(MINOR_UNIT), type_=Numeric)


RESERVATION_TABLE = ExportTable(
    columns={
        "Reference": Reservation.reference,
        "Booking number": Reservation.external_reference,
        "Status": Reservation.status,
        "Guest": case((Reservation.is_unnamed, Channel.name), else_=Reservation.main_guest_name),
        "Country": Reservation.guest_country,
        "Arrival": Reservation.arrival,
        "Departure": Reservation.departure,
        "Nights": STAY_LENGTH,
        "Unit": build_arrival_unit_name(),
        "Unit moves": build_unit_moves(),
        "Adults": Reservation.adults,
        "Children": Reservation.children,
        "Channel": Channel.name,
        "Commission %": Reservation.commission_pct,
        "Total price": Reservation.total_price,
        "Currency": Reservation.currency,
        "Sold nights in period": case((IS_SOLD, PERIOD_NIGHT_COUNT), else_=0),
        "Revenue in period": round_to_minor_unit(case((IS_SOLD, PERIOD_REVENUE), else_=0)),
        "Price estimated": Reservation.price_estimated,
        "Nights released": Reservation.nights_released,
        "Created": build_booking_time(),
        "Phone": Reservation.phone,
        "E-mail": Reservation.email,
        "Note": Reservation.note,
        "Charges": round_to_minor_unit(Reservation.charge_amount),
        "Tourist tax": round_to_minor_unit(Reservation.tax_amount),
        "Bill": Reservation.bill_amount,
        "Collected by channel": Reservation.channel_amount,
        "Payments": round_to_minor_unit(Reservation.paid_amount),
        "Balance": case((~Reservation.payments_unknown, Reservation.balance)),
        "Payer": BillDetails.payer_name,
        "Invoice number": BillDetails.invoice_number,
        "Cancellation date": Reservation.cancelled_on,
    },
    rows=select()
    .join_from(Reservation, Unit, Unit.id == Reservation.unit_id)
    .join(Channel, Channel.id == Reservation.channel_id)
    .outerjoin_from(Reservation, BillDetails)
    .join(STAY, true())
    .where(MATCH_BOOKINGS)
    .order_by(Reservation.arrival, Reservation.reference),
)
