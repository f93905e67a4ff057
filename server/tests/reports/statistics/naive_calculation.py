"""The statistics of a Scenario, night by night. It shares no code with the server."""

from dataclasses import dataclass
from datetime import date
from decimal import ROUND_HALF_UP, Decimal

from tests.reports.statistics.scenarios import COMMISSIONS, TODAY

CENT = Decimal("0.01")


@dataclass
class SoldNight:
    date: date
    unit_id: str
    channel_name: str
    amount: Decimal
    commission: Decimal


def is_sold(booking):
    return booking.status not in ("cancelled", "no_show")


def divide_amount(amount, divisor):
    return str((Decimal(amount) / divisor).quantize(CENT, ROUND_HALF_UP)) if divisor else None


def divide_number(number, divisor):
    if divisor == 0:
        return None
    return float((Decimal(number) / divisor).quantize(Decimal("0.1"), ROUND_HALF_UP))


def sum_amounts(amounts):
    return str(sum(amounts, Decimal("0.00")))


def list_bookings(scenario, dates):
    return [booking for booking in scenario.bookings if booking.unit_ids_by_night.keys() & dates]


def list_sold_nights(scenario, dates):
    sold_nights = []
    for booking in filter(is_sold, scenario.bookings):
        cents, extra_cent_count = divmod(booking.total_cents, len(booking.unit_ids_by_night))
        for index, (night, unit_id) in enumerate(booking.unit_ids_by_night.items()):
            amount = (cents + 1 if index < extra_cent_count else cents) * CENT
            commission = Decimal(divide_amount(amount * COMMISSIONS[booking.channel_name], 100))
            sold_nights.append(SoldNight(night, unit_id, booking.channel_name, amount, commission))
    return [night for night in sold_nights if night.date in dates]


def calculate_night_figures(scenario, dates):
    nights = list_sold_nights(scenario, dates)
    revenue = sum_amounts(night.amount for night in nights)
    available_nights = sum(
        day in service_dates
        for service_dates in scenario.service_dates_by_unit.values()
        for day in dates
    )
    return {
        "soldNights": len(nights),
        "availableNights": available_nights,
        "occupancyPct": divide_number(100 * len(nights), available_nights),
        "revenue": revenue,
        "adr": divide_amount(revenue, len(nights)),
        "revpar": divide_amount(revenue, available_nights),
        "commission": sum_amounts(night.commission for night in nights),
        "netRevenue": sum_amounts(night.amount - night.commission for night in nights),
    }


def calculate_booking_figures(scenario, dates):
    bookings = list_bookings(scenario, dates)
    sold_stays = [booking.unit_ids_by_night for booking in bookings if is_sold(booking)]
    cancelled_count = sum(booking.status == "cancelled" for booking in bookings)
    lead_times = [(min(stay) - TODAY).days for stay in sold_stays if min(stay) >= TODAY]
    return {
        "reservationCount": len(sold_stays),
        "cancelledCount": cancelled_count,
        "cancellationPct": divide_number(100 * cancelled_count, len(bookings)) or 0.0,
        "averageStayNights": divide_number(sum(map(len, sold_stays)), len(sold_stays)),
        "averageLeadTimeDays": divide_number(sum(lead_times), len(lead_times)),
    }


def group_revenue(scenario, dates, attribute_name):
    """Sum the sold nights by `unit_id` or `channel_name`."""
    revenue = {}
    for night in list_sold_nights(scenario, dates):
        key = getattr(night, attribute_name)
        revenue[key] = revenue.get(key, 0) + night.amount
    return revenue
