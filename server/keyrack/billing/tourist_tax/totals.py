"""The tourist tax of a period, for the monthly report."""

from collections.abc import Iterable, Sequence
from datetime import timedelta

from sqlalchemy import func, select

from keyrack.accounts.access.scope import PropertyScope
from keyrack.billing.tourist_tax.calculation import count_nights_in_range, sum_tax_lines
from keyrack.billing.tourist_tax.schemas import MAX_UNTAXED_STAY_COUNT, PeriodTax, UntaxedStay
from keyrack.core.dates import ONE_DAY, Period
from keyrack.core.night_ranges import NightRange
from keyrack.models.reservations import (
    ARRIVED_STATUSES,
    MAX_NIGHT_COUNT,
    Reservation,
    group_by_reservation,
)
from keyrack.models.tax_lines import TaxLine


async def calculate_period_tax(scope: PropertyScope, period: Period) -> PeriodTax:
    """Sum the stored tax of the parties that have arrived, for their nights in `period`."""
    nights = NightRange(period.first_date, period.last_date + ONE_DAY)
    departure = func.coalesce(Reservation.actual_departure, Reservation.departure)
    result = await scope.session.execute(
        select(Reservation.id, Reservation.main_guest_name, Reservation.arrival, departure)
        .where(
            Reservation.property_id == scope.property.id,
            Reservation.status.in_(ARRIVED_STATUSES),
            Reservation.arrival < nights.departure,
            Reservation.departure > nights.arrival,
        )
        .order_by(Reservation.arrival, Reservation.id)
    )
    lines = await list_lines_in_range(scope, nights)
    lines_by_id = group_by_reservation(lines)
    untaxed_stays = []
    for reservation_id, main_guest_name, arrival, actual_departure in result:
        # Every night from the first rate on has a rate, so the untaxed nights come first.
        first_nights = [line.first_night for line in lines_by_id[reservation_id]]
        first_night = max(arrival, nights.arrival)
        night_count = (min(*first_nights, actual_departure, nights.departure) - first_night).days
        if night_count > 0:
            untaxed_stays.append(
                UntaxedStay(
                    reservation_id=reservation_id,
                    main_guest_name=main_guest_name,
                    first_night=first_night,
                    night_count=night_count,
                )
            )

    def count_guest_nights(counted_lines: Iterable[TaxLine]) -> int:
        return sum(line.guest_count * count_nights_in_range(line, nights) for line in counted_lines)

    return PeriodTax(
        **dict(sum_tax_lines(lines, nights)),
        taxed_night_count=count_guest_nights(line for line in lines if line.unit_price),
        exempt_night_count=count_guest_nights(line for line in lines if not line.unit_price),
        untaxed_stay_count=len(untaxed_stays),
        untaxed_stays=untaxed_stays[:MAX_UNTAXED_STAY_COUNT],
    )


async def list_lines_in_range(scope: PropertyScope, nights: NightRange) -> Sequence[TaxLine]:
    """A checked-out stay's lines keep their dates when its own dates are edited."""
    earliest_night = nights.arrival - timedelta(days=MAX_NIGHT_COUNT)
    lines = await scope.session.scalars(
        select(TaxLine)
        .join(Reservation)
        .where(
            TaxLine.property_id == scope.property.id,
            TaxLine.first_night.between(earliest_night, nights.departure - ONE_DAY),
            TaxLine.first_night + TaxLine.night_count > nights.arrival,
            Reservation.status.in_(ARRIVED_STATUSES),
        )
    )
    return lines.all()
