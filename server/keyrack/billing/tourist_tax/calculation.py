"""The tourist tax that guests owe, rounded per person and night."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from functools import lru_cache

from keyrack.billing.tourist_tax.categories import get_payable_pct, resolve_category
from keyrack.billing.tourist_tax.rates import TAX_CURRENCY, find_tax_rate
from keyrack.billing.tourist_tax.schemas import GuestTax, ReservationTax, TaxAmounts
from keyrack.core.dates import list_nights
from keyrack.core.money import round_amount
from keyrack.models.guests import Guest
from keyrack.models.reservations import SOLD_STATUSES, Reservation
from keyrack.models.tax_rates import TaxRate

PROMOTION_TAX_SHARE = Decimal("0.25")
ZERO_AMOUNT = round_amount(0, TAX_CURRENCY)


@dataclass(frozen=True)
class NightTax:
    municipal_amount: Decimal
    amount: Decimal


@lru_cache
def calculate_night_tax(rate_amount: Decimal, payable_pct: int) -> NightTax:
    municipal_amount = rate_amount * payable_pct / 100
    return NightTax(
        municipal_amount=round_amount(municipal_amount, TAX_CURRENCY),
        amount=round_amount(municipal_amount * (1 + PROMOTION_TAX_SHARE), TAX_CURRENCY),
    )


def calculate_taxes_by_night(
    rates: Sequence[TaxRate], category: int, arrival: date, departure: date
) -> dict[date, NightTax]:
    """Return one guest's tax for each night that has a rate."""
    return {
        night: calculate_night_tax(rate.amount, get_payable_pct(category, index, rate.partial_pct))
        for index, night in enumerate(list_nights(arrival, departure))
        if (rate := find_tax_rate(rates, night))
    }


def sum_night_taxes(night_taxes: Sequence[NightTax]) -> TaxAmounts:
    amount = sum((tax.amount for tax in night_taxes), ZERO_AMOUNT)
    municipal_amount = sum((tax.municipal_amount for tax in night_taxes), ZERO_AMOUNT)
    return TaxAmounts(
        municipal_amount=municipal_amount, promotion_amount=amount - municipal_amount, amount=amount
    )


def calculate_reservation_tax(
    rates: Sequence[TaxRate], reservation: Reservation, guests: Sequence[Guest], departure: date
) -> ReservationTax | None:
    """Return the tax of `guests` for the nights before `departure`, or None if none is taxed."""
    if not rates or reservation.status not in SOLD_STATUSES:
        return None
    arrival = reservation.arrival
    all_night_taxes: list[NightTax] = []
    guest_taxes = []
    for guest in guests:
        category = resolve_category(guest.tax_category, guest.birth_date, arrival)
        night_taxes = list(calculate_taxes_by_night(rates, category, arrival, departure).values())
        all_night_taxes += night_taxes
        guest_taxes.append(
            GuestTax(
                guest_id=guest.id,
                tax_category=category,
                is_proposed=guest.tax_category is None,
                amount=sum((tax.amount for tax in night_taxes), ZERO_AMOUNT),
            )
        )
    if erased_amount := reservation.erased_tax_amount:
        all_night_taxes.append(NightTax(reservation.erased_municipal_amount, erased_amount))
    if not all_night_taxes:
        return None
    amounts = sum_night_taxes(all_night_taxes)
    total_with_tax = reservation.total_price + amounts.amount
    return ReservationTax(**dict(amounts), total_with_tax=total_with_tax, guests=guest_taxes)
