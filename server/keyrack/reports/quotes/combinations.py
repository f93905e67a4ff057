"""Spreads a party over several units."""

from collections.abc import Sequence
from heapq import nlargest
from itertools import accumulate, islice

from keyrack.pricing.default_prices import Party


def choose_units(capacities: Sequence[int], party_size: int) -> list[int]:
    """Return the fewest indexes whose capacities hold the party, preferring lower indexes."""
    running_totals = accumulate(sorted(capacities, reverse=True))
    unit_count = next(
        (count for count, total in enumerate(running_totals, 1) if total >= party_size), 0
    )
    indexes: list[int] = []
    for index, capacity in enumerate(capacities):
        if len(indexes) == unit_count:
            break
        later_capacities = nlargest(unit_count - len(indexes) - 1, capacities[index + 1 :])
        if capacity + sum(later_capacities) >= party_size:
            indexes.append(index)
            party_size -= capacity
    return indexes


def distribute_party(party: Party, capacities: Sequence[int]) -> list[Party]:
    """Assign the adults, then the children, to the units in turn."""
    beds = sorted((bed, index) for index, size in enumerate(capacities) for bed in range(size))
    unit_indexes = [index for _, index in beds[: party.size]]
    adult_indexes, child_indexes = unit_indexes[: party.adults], unit_indexes[party.adults :]
    ages = iter(party.child_ages)
    parties = []
    for index in range(len(capacities)):
        child_count = child_indexes.count(index)
        child_ages = tuple(islice(ages, child_count))
        parties.append(Party(adult_indexes.count(index), child_count, child_ages))
    return parties
