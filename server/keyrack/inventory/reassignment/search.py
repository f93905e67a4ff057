"""Finds the fewest moves that make room for a stay, by iterative deepening.

A set of nights is an integer with one bit per night, and a unit is an index.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple

MAX_MOVE_COUNT = 4
# The problem is NP-complete. Counting the work, instead of timing it, keeps results reproducible.
MAX_CHECK_COUNT = 400_000


@dataclass(frozen=True, eq=False)
class Stay:
    nights: int
    # The units that are large enough for it.
    fitting_units: Sequence[int]


type Plan = dict[Stay, int]


class Placement(NamedTuple):
    unit: int
    displaced_stays: list[Stay]


@dataclass
class ReassignmentSearch:
    """Both lists have one item per unit."""

    # The nights that cannot be freed. A placed stay adds its own while the search explores it.
    locked_nights: list[int]
    movable_stays: list[list[Stay]]
    check_count: int = 0

    def find_plan(self, request: Stay) -> Plan | None:
        """Return the units of `request` and of each moved stay, or None if no plan was found."""
        for move_budget in range(MAX_MOVE_COUNT + 1):
            if plan := self.place_stays([request], {}, move_budget):
                return plan
        return None

    def place_stays(self, pending: list[Stay], plan: Plan, move_budget: int) -> Plan | None:
        if not pending:
            return plan
        if self.check_count > MAX_CHECK_COUNT:
            return None
        moved_stays = {*pending, *plan}
        placements = {
            stay: self.list_placements(stay, moved_stays, move_budget) for stay in pending
        }
        # The stay with the fewest placements ends a hopeless branch soonest.
        stay = min(pending, key=lambda item: len(placements[item]))
        other_stays = [item for item in pending if item is not stay]
        for unit, displaced_stays in placements[stay]:
            self.locked_nights[unit] |= stay.nights
            complete_plan = self.place_stays(
                other_stays + displaced_stays,
                plan | {stay: unit},
                move_budget - len(displaced_stays),
            )
            self.locked_nights[unit] &= ~stay.nights
            if complete_plan:
                return complete_plan
        return None

    def list_placements(
        self, stay: Stay, moved_stays: set[Stay], move_budget: int
    ) -> list[Placement]:
        """List the placements that displace at most `move_budget` stays, cheapest first."""
        self.check_count += len(stay.fitting_units)
        placements = []
        for unit in stay.fitting_units:
            if stay.nights & self.locked_nights[unit]:
                continue
            displaced_stays = [
                other
                for other in self.movable_stays[unit]
                if other.nights & stay.nights and other not in moved_stays
            ]
            if len(displaced_stays) <= move_budget:
                placements.append(Placement(unit, displaced_stays))
        return sorted(placements, key=lambda placement: len(placement.displaced_stays))
