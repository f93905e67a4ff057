"""The tourist tax that a party owes, rounded per person and night."""

from collections.abc import Iterable, Iterator, Sequence
from datetime import date, timedelta
from decimal import Decimal
from itertools import groupby
from typing import NamedTuple
from uuid import UUID

from keyrack.billing.tourist_tax.categories import (
    AGE_7_TO_18,
    CHILD_UNDER_7,
    NO_EXEMPTION,
    categorize_age,
    get_age_category,
    get_payable_pct,
    resolve_category,
)
from keyrack.billing.tourist_tax.rates import TAX_CURRENCY, find_tax_rate
from keyrack.billing.tourist_tax.schemas import TaxAmounts
from keyrack.core.dates import list_nights
from keyrack.core.money import round_amount
from keyrack.core.night_ranges import NightRange
from keyrack.models.guests import Guest
from keyrack.models.reservations import Reservation
from keyrack.models.tax_lines import TaxLine
from keyrack.models.tax_rates import TaxRate

PROMOTION_TAX_SHARE = Decimal("0.25")
ALL_NIGHTS = NightRange(date.min, date.max)


class Taxpayer(NamedTuple):
    """One listed guest, or all unlisted guests of one category."""

    guest_id: UUID | None
    guest_count: int
    category: int


def list_taxpayers(reservation: Reservation, guests: Sequence[Guest]) -> list[Taxpayer]:
    """An unlisted adult pays in full, and an unlisted child whose age is unknown pays half."""
    arrival = reservation.arrival
    taxpayers = [
        Taxpayer(guest.id, 1, resolve_category(guest.tax_category, guest.birth_date, arrival))
        for guest in guests
    ]
    listed_categories = [get_age_category(guest.birth_date, arrival) for guest in guests]
    booked_categories = list(map(categorize_age, reservation.child_ages))
    listed_child_count = len(guests) - listed_categories.count(NO_EXEMPTION)
    unlisted_count = max(reservation.party_size - len(guests), 0)
    child_count = min(max(reservation.children - listed_child_count, 0), unlisted_count)
    taxpayers.append(Taxpayer(None, unlisted_count - child_count, NO_EXEMPTION))
    exempt_count = booked_categories.count(CHILD_UNDER_7) - listed_categories.count(CHILD_UNDER_7)
    exempt_count = min(max(exempt_count, 0), child_count)
    taxpayers.append(Taxpayer(None, child_count - exempt_count, AGE_7_TO_18))
    taxpayers.append(Taxpayer(None, exempt_count, CHILD_UNDER_7))
    return [taxpayer for taxpayer in taxpayers if taxpayer.guest_count]


def build_tax_lines(
    rates: Sequence[TaxRate], reservation: Reservation, guests: Sequence[Guest]
) -> list[TaxLine]:
    """Tax the whole party for each night that it spends and that has a rate."""
    lines = [
        line
        for taxpayer in (list_taxpayers(reservation, guests) if rates else [])
        for line in build_taxpayer_lines(rates, reservation, taxpayer)
    ]
    for sort_index, line in enumerate(lines):
        line.sort_index = sort_index
    return lines


def build_taxpayer_lines(
    rates: Sequence[TaxRate], reservation: Reservation, taxpayer: Taxpayer
) -> Iterator[TaxLine]:
    """Yield one line for each run of nights with the same rate and share."""
    arrival = reservation.arrival

    def find_rate_and_share(night: date) -> tuple[Decimal, int] | None:
        if rate := find_tax_rate(rates, night):
            night_index = (night - arrival).days
            return rate.amount, get_payable_pct(taxpayer.category, night_index, rate.partial_pct)
        return None

    spent_nights = list_nights(arrival, reservation.actual_departure or reservation.departure)
    for rate_and_share, run in groupby(spent_nights, find_rate_and_share):
        if rate_and_share is None:
            continue
        nights = list(run)
        rate_amount, payable_pct = rate_and_share
        municipal_amount = rate_amount * payable_pct / 100
        yield TaxLine(
            property_id=reservation.property_id,
            reservation_id=reservation.id,
            guest_id=taxpayer.guest_id,
            guest_count=taxpayer.guest_count,
            first_night=nights[0],
            night_count=len(nights),
            payable_pct=payable_pct,
            municipal_unit_price=round_amount(municipal_amount, TAX_CURRENCY),
            unit_price=round_amount(municipal_amount * (1 + PROMOTION_TAX_SHARE), TAX_CURRENCY),
        )


def calculate_billed_tax(reservation: Reservation, lines: Sequence[TaxLine]) -> Decimal:
    """A bill in another currency than TAX_CURRENCY cannot include the tax."""
    billed_lines = lines if reservation.currency == TAX_CURRENCY else []
    return sum((line.amount for line in billed_lines), Decimal(0))


def count_nights_in_range(line: TaxLine, nights: NightRange) -> int:
    line_end = line.first_night + timedelta(days=line.night_count)
    return max((min(line_end, nights.departure) - max(line.first_night, nights.arrival)).days, 0)


def sum_tax_lines(lines: Iterable[TaxLine], nights: NightRange = ALL_NIGHTS) -> TaxAmounts:
    """Sum the part of `lines` that is within `nights`."""
    amount = municipal_amount = round_amount(0, TAX_CURRENCY)
    for line in lines:
        quantity = line.guest_count * count_nights_in_range(line, nights)
        amount += line.unit_price * quantity
        municipal_amount += line.municipal_unit_price * quantity
    return TaxAmounts(
        municipal_amount=municipal_amount, promotion_amount=amount - municipal_amount, amount=amount
    )
