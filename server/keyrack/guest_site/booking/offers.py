"""Prices a visitor's selection with the desk's own availability, restrictions and quote."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass, replace
from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from keyrack.billing.charges.building import build_extra_charge
from keyrack.billing.opening import load_bill_opener
from keyrack.core.dates import ONE_DAY
from keyrack.guest_site.booking.parameters import (
    MAX_UNITS_PER_ORDER,
    Selection,
    find_date_errors,
)
from keyrack.guest_site.booking.public_page import PublicPage
from keyrack.guest_site.booking.setup.listings import Listing
from keyrack.guest_site.booking.setup.settings import is_optional, load_website_channel
from keyrack.inventory.allocations import Allocation, build_allocation
from keyrack.inventory.availability import has_capacity, load_availability
from keyrack.inventory.rate_table import load_rate_table
from keyrack.models.extras import PER_GUEST_UNITS, Extra, PricingUnit
from keyrack.models.nights import Night
from keyrack.models.units import Unit
from keyrack.pricing.default_prices import Party
from keyrack.reports.quotes.alternatives import AlternativeFinder, StayRequest
from keyrack.reports.quotes.lines import QuoteLine, QuoteLineKind, build_extra_line, sum_lines
from keyrack.reports.quotes.stays import Quote, StayQuoter


@dataclass(frozen=True)
class ChosenExtra:
    extra: Extra
    line: QuoteLine


@dataclass(frozen=True)
class PricedUnit:
    """The part of an offer that becomes one reservation."""

    listing: Listing
    allocation: Allocation
    party: Party
    quote: Quote
    # No other unit of the listing could take this party.
    is_last_unit: bool
    extras: Sequence[ChosenExtra] = ()

    @property
    def lines(self) -> list[QuoteLine]:
        """The tourist tax comes last, as on the bill."""
        lines = [*self.quote.lines, *(chosen.line for chosen in self.extras)]
        return sorted(lines, key=lambda line: line.kind is QuoteLineKind.TOURIST_TAX)

    @property
    def amount(self) -> Decimal:
        return sum_lines(self.lines)


@dataclass(frozen=True)
class Offer:
    selection: Selection
    units: list[PricedUnit]

    @property
    def amount(self) -> Decimal:
        return sum_lines(line for unit in self.units for line in unit.lines)

    @property
    def tax_amount(self) -> Decimal:
        lines = (line for unit in self.units for line in unit.lines)
        return sum_lines(line for line in lines if line.kind is QuoteLineKind.TOURIST_TAX)


async def load_finder(
    public_page: PublicPage,
    stay: StayRequest,
    units: Collection[Unit],
    margin: timedelta = timedelta(0),
) -> AlternativeFinder:
    """Load what decides whether `units` can take a stay within `margin` around `stay`."""
    scope = public_page.scope
    first_date, last_date = stay.arrival - margin, stay.departure + margin
    return AlternativeFinder(
        StayQuoter(scope, await load_website_channel(scope), await load_bill_opener(scope)),
        # The night before the arrival decides whether the stay leaves a gap.
        await load_availability(scope, units, Night.date.between(first_date - ONE_DAY, last_date)),
        await load_rate_table(scope.session, units, first_date, last_date),
        stay,
    )


def price_unit(
    finder: AlternativeFinder, listing: Listing, party: Party, taken_ids: Collection[UUID] = ()
) -> PricedUnit | None:
    """Take the listing's cheapest bookable unit, and among equals the one with the fewest gaps."""
    allocations = (
        build_allocation(unit.id, finder.request.arrival, finder.request.departure)
        for unit in listing.offered_units
        if has_capacity(unit, party.size) and unit.id not in taken_ids
    )
    availability, quoter = finder.availability, finder.quoter
    # The full check and the quote are slow, so only the best-ranked units get them.
    ranked_allocations = sorted(
        (item for item in allocations if not availability.find_conflict(item.unit_ids_by_night)),
        key=lambda item: (
            quoter.calculate_bill_amount(finder.rates, item, party),
            availability.count_gaps(item),
        ),
    )
    bookable_allocations = filter(finder.can_book, ranked_allocations)
    allocation = next(bookable_allocations, None)
    if allocation is None:
        return None
    quote = quoter.quote_stay(finder.rates, allocation, party)
    is_last_unit = next(bookable_allocations, None) is None
    return PricedUnit(listing, allocation, party, quote, is_last_unit)


def build_offer(
    public_page: PublicPage, finder: AlternativeFinder, selection: Selection
) -> Offer | None:
    """Return None if any unit of `selection` cannot be booked. The offer has no chosen extras."""
    if len(selection.units) > MAX_UNITS_PER_ORDER:
        return None
    units_by_index: dict[int, PricedUnit] = {}
    # The largest party chooses first, because the units of a listing can differ in size.
    for index, (listing_id, party) in sorted(
        enumerate(selection.units), key=lambda item: -item[1].party.size
    ):
        listing = public_page.catalog.find_listing(listing_id)
        taken_ids = [unit.allocation.arrival_unit_id for unit in units_by_index.values()]
        priced_unit = price_unit(finder, listing, party, taken_ids) if listing else None
        if priced_unit is None:
            return None
        units_by_index[index] = priced_unit
    return Offer(selection, [units_by_index[index] for index in sorted(units_by_index)])


def list_offered_extras(public_page: PublicPage, quoter: StayQuoter) -> list[Extra]:
    hidden_ids = public_page.settings.hidden_extra_ids
    extras = quoter.bill_opener.extras
    return [extra for extra in extras if is_optional(extra) and extra.id not in hidden_ids]


def price_extra(
    quoter: StayQuoter, unit: PricedUnit, extra: Extra, item_count: int = 1
) -> ChosenExtra:
    """`item_count` applies to a price per item. Any other quantity follows the stay."""
    charge = build_extra_charge(
        quoter.scope, quoter.build_draft(unit.allocation, unit.party), extra
    )
    quantity = item_count if extra.pricing_unit is PricingUnit.PER_ITEM else charge.quantity
    return ChosenExtra(extra, build_extra_line(charge, quantity))


def is_charged_to(extra: Extra, unit_index: int) -> bool:
    """An extra per guest covers the whole party. Any other is bought once, for the first unit."""
    return unit_index == 0 or extra.pricing_unit in PER_GUEST_UNITS


@dataclass(frozen=True)
class Cart:
    """An offer with the extras that the visitor has chosen, and all that could be."""

    offer: Offer
    quoter: StayQuoter
    extras: list[Extra]

    def calculate_extra_amount(self, extra: Extra) -> Decimal:
        """Return what choosing one of `extra` adds."""
        return sum_lines(
            price_extra(self.quoter, unit, extra).line
            for index, unit in enumerate(self.offer.units)
            if is_charged_to(extra, index)
        )


async def load_cart(public_page: PublicPage, selection: Selection) -> Cart | None:
    """Return None if `selection` cannot be booked now. An extra that is not offered is left out."""
    stay = selection.stay
    if find_date_errors(public_page, stay.arrival, stay.departure):
        return None
    listings = (public_page.catalog.find_listing(unit.listing_id) for unit in selection.units)
    units = {unit for listing in filter(None, listings) for unit in listing.offered_units}
    finder = await load_finder(public_page, stay, units)
    offer = build_offer(public_page, finder, selection)
    if offer is None:
        return None
    extras, quantities = (
        list_offered_extras(public_page, finder.quoter),
        selection.quantities_by_extra_id,
    )
    priced_units = [
        replace(
            unit,
            extras=[
                price_extra(finder.quoter, unit, extra, quantities[extra.id])
                for extra in extras
                if extra.id in quantities and is_charged_to(extra, index)
            ],
        )
        for index, unit in enumerate(offer.units)
    ]
    return Cart(Offer(selection, priced_units), finder.quoter, extras)
