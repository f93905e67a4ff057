"""The offers for a stay. Without any, the reason and the nearest ways to stay."""

from dataclasses import dataclass, field, replace
from datetime import timedelta
from operator import attrgetter

from starlette.concurrency import run_in_threadpool

from keyrack.core.dates import ONE_DAY
from keyrack.guest_site.booking.offers import Offer, build_offer, load_finder, price_unit
from keyrack.guest_site.booking.parameters import (
    MAX_STAY_NIGHT_COUNT,
    ChosenUnit,
    Selection,
    find_date_errors,
    select_listing,
)
from keyrack.guest_site.booking.public_page import PublicPage
from keyrack.inventory.allocations import build_allocation
from keyrack.inventory.reassignment.planning import SEARCH_MARGIN
from keyrack.inventory.restrictions import Violation, find_violations
from keyrack.pricing.default_prices import Party
from keyrack.reports.quotes.alternatives import AlternativeFinder, StayRequest

# The unit nights that a search for other dates checks in each direction. It bounds the CPU time
# that one visitor can take.
MAX_CHECKED_NIGHT_COUNT = 10_000


@dataclass(frozen=True)
class SearchResult:
    # Cheapest first. If no single unit can take the party, at most one offer of several units.
    offers: list[Offer]
    # The next three are set only if no single unit can take the party.
    is_party_too_large: bool = False
    # The restrictions of the free unit that has the fewest.
    violations: list[Violation] = field(default_factory=list)
    other_dates: list[Offer] = field(default_factory=list)


async def search_offers(public_page: PublicPage, stay: StayRequest) -> SearchResult:
    units = [unit for listing in public_page.listings for unit in listing.offered_units]
    finder = await load_finder(public_page, stay, units)
    if offers := await run_in_threadpool(list_single_offers, public_page, finder):
        return SearchResult(offers)

    combination = await run_in_threadpool(find_combined_offer, public_page, finder)
    is_party_too_large = bool(units) and not finder.list_fitting_units()
    # No other date would put such a party in a single unit.
    if combination and is_party_too_large:
        return SearchResult([combination], is_party_too_large)

    violations = find_obstructing_violations(finder)
    longer_stay = extend_to_min_stay(finder, violations)
    unit_night_count = max(len(units) * (longer_stay.departure - longer_stay.arrival).days, 1)
    margin = min(SEARCH_MARGIN, ONE_DAY * (MAX_CHECKED_NIGHT_COUNT // unit_night_count))
    wide_finder = await load_finder(public_page, longer_stay, units, margin)
    other_dates = await run_in_threadpool(list_other_dates, public_page, wide_finder, stay, margin)
    offers = [combination] if combination else []
    return SearchResult(offers, is_party_too_large, violations, other_dates)


def list_single_offers(public_page: PublicPage, finder: AlternativeFinder) -> list[Offer]:
    stay = finder.request
    offers = [
        Offer(select_listing(stay, listing.id), [priced_unit])
        for listing in public_page.listings
        if (priced_unit := price_unit(finder, listing, stay.party))
    ]
    return sorted(offers, key=attrgetter("amount"))


def find_combined_offer(public_page: PublicPage, finder: AlternativeFinder) -> Offer | None:
    combination = finder.find_combination()
    if combination is None:
        return None
    units = [
        ChosenUnit(
            public_page.catalog.get_listing(part.unit_id).id,
            Party(part.adults, part.children, tuple(part.child_ages)),
        )
        for part in combination.parts
    ]
    return build_offer(public_page, finder, Selection(stay=finder.request, units=units))


def find_obstructing_violations(finder: AlternativeFinder) -> list[Violation]:
    """Return what keeps the party out of a free unit, or nothing if no such unit is free."""
    stay = finder.request
    allocations = (
        build_allocation(unit.id, stay.arrival, stay.departure)
        for unit in finder.list_fitting_units() or finder.availability.units.values()
    )
    violation_lists = [
        find_violations(finder.rates, allocation, None)
        for allocation in allocations
        if finder.availability.is_free(finder.rates, allocation.unit_ids_by_night)
    ]
    return min(
        violation_lists,
        key=lambda items: (len(items), max((item.min_stay or 0 for item in items), default=0)),
        default=[],
    )


def extend_to_min_stay(finder: AlternativeFinder, violations: list[Violation]) -> StayRequest:
    """A stay that is too short would be refused on the neighbouring dates too."""
    stay = finder.request
    min_stays = [item.min_stay for item in violations if item.min_stay] or [
        finder.rates.get_rate(unit.id, stay.arrival).min_stay
        for unit in finder.list_fitting_units() or finder.availability.units.values()
    ]
    night_count = min(min(min_stays, default=1), MAX_STAY_NIGHT_COUNT)
    return stay._replace(departure=max(stay.departure, stay.arrival + timedelta(night_count)))


def list_other_dates(
    public_page: PublicPage,
    finder: AlternativeFinder,
    requested_stay: StayRequest,
    margin: timedelta,
) -> list[Offer]:
    """List the nearest earlier and later stay, and a longer one that meets the minimum stay."""
    day_counts = range(1, margin.days + 1)
    shift_lists = [
        [-ONE_DAY * count for count in day_counts],
        [timedelta(0)] if finder.request != requested_stay else [],
        [ONE_DAY * count for count in day_counts],
    ]
    offers = []
    for shifts in shift_lists:
        for shift in shifts:
            if offer := find_shifted_offer(public_page, finder, shift):
                offers.append(offer)
                break
    return offers


def find_shifted_offer(
    public_page: PublicPage, finder: AlternativeFinder, shift: timedelta
) -> Offer | None:
    stay = finder.request
    stay = stay._replace(arrival=stay.arrival + shift, departure=stay.departure + shift)
    if find_date_errors(public_page, stay.arrival, stay.departure):
        return None
    shifted_finder = replace(finder, request=stay)
    if finder.list_fitting_units():
        return next(iter(list_single_offers(public_page, shifted_finder)), None)
    return find_combined_offer(public_page, shifted_finder)
