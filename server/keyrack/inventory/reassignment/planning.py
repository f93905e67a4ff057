"""Runs the search on a property's grouped units."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from functools import cache
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, select

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.dates import list_nights
from keyrack.core.night_ranges import NightRange
from keyrack.core.schemas import Schema
from keyrack.core.threads import run_in_thread
from keyrack.inventory.availability import Availability, Hold, has_capacity
from keyrack.inventory.rate_table import RateTable
from keyrack.inventory.reassignment.search import ReassignmentSearch, Stay
from keyrack.models.feeds import FeedEvent
from keyrack.models.reservations import EXPECTED_STATUSES, Reservation
from keyrack.models.units import Unit

# A chain of moves can reach this far beyond the requested dates.
SEARCH_MARGIN = timedelta(days=14)


class MovableReservation(NamedTuple):
    id: UUID
    version: int
    main_guest_name: str
    unit_id: UUID
    arrival: date
    departure: date
    party_size: int


class PlannedMove(Schema):
    reservation_id: UUID
    version: int
    main_guest_name: str
    arrival: date
    departure: date
    previous_unit_id: UUID
    previous_unit_name: str
    unit_id: UUID
    unit_name: str


class Reassignment(NamedTuple):
    freed_unit: Unit
    moves: list[PlannedMove]


def match_movable_reservations(today: date) -> ColumnElement[bool]:
    """A stay in several units is not movable either, which its nights show."""
    return and_(
        Reservation.status.in_(EXPECTED_STATUSES),
        Reservation.arrival >= today,
        ~Reservation.is_pinned,
        ~exists().where(FeedEvent.reservation_id == Reservation.id),
    )


@dataclass(frozen=True)
class ReassignmentPlanner:
    """`availability` and `rates` cover `window`. A stay that extends beyond it is not moved."""

    availability: Availability
    rates: RateTable
    window: NightRange

    async def find_reassignment(
        self, scope: PropertyScope, nights: Iterable[date], candidates: Sequence[Unit]
    ) -> Reassignment | None:
        """Free `nights` in one of `candidates`."""
        group_ids = {unit.unit_group_id for unit in candidates} - {None}
        units = [
            unit for unit in self.availability.units.values() if unit.unit_group_id in group_ids
        ]
        if not units:
            return None
        rows = await scope.session.execute(
            select(
                Reservation.id,
                Reservation.version,
                Reservation.main_guest_name,
                Reservation.unit_id,
                Reservation.arrival,
                Reservation.departure,
                Reservation.adults + Reservation.children,
            ).where(
                Reservation.property_id == scope.property.id,
                Reservation.arrival.between(*self.window),
                match_movable_reservations(scope.get_today()),
            )
        )
        reservations = list(map(MovableReservation._make, rows))
        return await run_in_thread(self.search_units, units, reservations, nights, candidates)

    def search_units(
        self,
        units: list[Unit],
        reservations: list[MovableReservation],
        nights: Iterable[date],
        candidates: Sequence[Unit],
    ) -> Reassignment | None:
        @cache
        def list_fitting_units(group_id: UUID, party_size: int) -> list[int]:
            return [
                index
                for index, unit in enumerate(units)
                if unit.unit_group_id == group_id and has_capacity(unit, party_size)
            ]

        reservations_by_hold = {
            Hold(item.arrival, item.departure, item.id): item for item in reservations
        }
        reservations_by_stay = {}
        search = ReassignmentSearch(list(map(self.mask_closed_nights, units)), [[] for _ in units])
        for index, unit in enumerate(units):
            for hold in self.availability.holds[unit.id]:
                held_nights = self.mask_nights(list_nights(hold.arrival, hold.departure))
                if reservation := reservations_by_hold.get(hold):
                    stay = Stay(
                        held_nights, list_fitting_units(unit.unit_group_id, reservation.party_size)
                    )
                    search.movable_stays[index].append(stay)
                    reservations_by_stay[stay] = reservation
                else:
                    search.locked_nights[index] |= held_nights

        candidate_indexes = [index for index, unit in enumerate(units) if unit in candidates]
        request = Stay(self.mask_nights(nights), candidate_indexes)
        plan = search.find_plan(request)
        if plan is None:
            return None
        freed_unit = units[plan.pop(request)]
        moves = [self.build_move(reservations_by_stay[stay], units[plan[stay]]) for stay in plan]
        return Reassignment(freed_unit, moves)

    def mask_nights(self, nights: Iterable[date]) -> int:
        return sum(1 << (night - self.window.arrival).days for night in nights)

    def mask_closed_nights(self, unit: Unit) -> int:
        nights = list_nights(*self.window)
        return self.mask_nights(night for night in nights if not self.rates.is_on_sale(unit, night))

    def build_move(self, reservation: MovableReservation, unit: Unit) -> PlannedMove:
        return PlannedMove(
            reservation_id=reservation.id,
            version=reservation.version,
            main_guest_name=reservation.main_guest_name,
            arrival=reservation.arrival,
            departure=reservation.departure,
            previous_unit_id=reservation.unit_id,
            previous_unit_name=self.availability.units[reservation.unit_id].name,
            unit_id=unit.id,
            unit_name=unit.name,
        )
