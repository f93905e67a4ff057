from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from pydantic import Field

from keyrack.api.common.access import CanEditReservations, CanViewInventory
from keyrack.api.common.bookings import ChildAges
from keyrack.api.common.dependencies import RecordId
from keyrack.api.common.workloads import COMPUTATION
from keyrack.core.fields import CalendarDate
from keyrack.core.night_ranges import get_range
from keyrack.core.schemas import ItemList, Schema
from keyrack.inventory import full_nights
from keyrack.models.reservations import Reservation
from keyrack.models.units import MAX_GUESTS_PER_UNIT, Unit
from keyrack.pricing.default_prices import Party
from keyrack.reports.quotes import alternatives, units
from keyrack.reports.quotes.alternatives import Alternative, StayRequest
from keyrack.reports.quotes.surcharges import ProposedSurcharges, propose_surcharges
from keyrack.reports.quotes.units import UnitAvailability
from keyrack.reservations.status import ReservationAction, require_action

router = APIRouter(tags=["reservations"])


class StayQuery(Schema):
    arrival: CalendarDate
    departure: CalendarDate
    children: int = Field(default=0, ge=0, le=MAX_GUESTS_PER_UNIT)
    child_ages: ChildAges = Field(default=[])
    channel_id: UUID | None = Field(
        default=None, description="Null means the default channel, or that of the reservation."
    )

    def build_party(self, adults: int) -> Party:
        return Party(adults, self.children, tuple(self.child_ages[: self.children]))


class AvailabilityQuery(StayQuery):
    property_id: UUID
    adults: int | None = Field(
        default=None,
        ge=1,
        le=MAX_GUESTS_PER_UNIT,
        description="Null quotes the party of the reservation, or `partySize` guests.",
    )
    party_size: int | None = Field(
        default=None, ge=1, le=2 * MAX_GUESTS_PER_UNIT, description="Adults plus children."
    )
    reservation_id: UUID | None = Field(
        default=None, description="A reservation being changed: its nights are free at their price."
    )
    keep_earlier_units: bool = Field(
        default=False, description="Quote an edit: nights before the last move keep their unit."
    )


class AlternativeQuery(StayQuery):
    property_id: UUID
    adults: int = Field(default=1, ge=1, le=MAX_GUESTS_PER_UNIT)
    unit_id: UUID | None = Field(
        default=None, description="Only free this unit, as for an extension or a double booking."
    )


class SurchargeQuery(StayQuery):
    unit_id: UUID
    adults: int = Field(ge=1, le=MAX_GUESTS_PER_UNIT)


class FullNightQuery(Schema):
    property_id: UUID
    first_date: CalendarDate = Field(alias="from")
    last_date: CalendarDate = Field(alias="to")
    party_size: int = Field(default=1, ge=1, le=2 * MAX_GUESTS_PER_UNIT)


def resolve_party(query: AvailabilityQuery, default_party: Party) -> Party:
    """A `party_size` other than that of `default_party` is quoted as adults."""
    if query.adults is not None:
        return query.build_party(query.adults)
    if query.party_size is None or query.party_size == default_party.size:
        return default_party
    return Party(adults=query.party_size)


@router.get("/availability")
async def list_unit_availability(
    query: Annotated[AvailabilityQuery, Query()], access: CanViewInventory
) -> ItemList[UnitAvailability]:
    """List each unit's availability, quote and violated restrictions for a stay."""
    scope, dates = access.get_scope(query.property_id), get_range(query)
    if query.reservation_id is None:
        party = resolve_party(query, Party(adults=1))
        return ItemList(items=await units.list_unit_quotes(scope, dates, party, query.channel_id))
    reservation = await scope.load_referenced_record(
        Reservation, query.reservation_id, field="reservationId"
    )
    items = await units.list_edit_quotes(
        scope,
        reservation,
        dates,
        resolve_party(query, units.get_party(reservation)),
        channel_id=query.channel_id,
        keep_earlier_units=query.keep_earlier_units,
    )
    return ItemList(items=items)


@router.get("/reservations/{id}/move-quotes")
async def list_move_quotes(
    reservation_id: RecordId,
    access: CanEditReservations,
    from_date: Annotated[
        CalendarDate | None,
        Query(alias="fromDate", description="Null means the stay's night nearest to today."),
    ] = None,
) -> ItemList[UnitAvailability]:
    """Quote a move from `fromDate` to each other unit. `totalPrice` covers the whole stay."""
    scope, reservation = await access.load_record(Reservation, reservation_id)
    require_action(reservation, ReservationAction.MOVE, scope.get_today())
    return ItemList(items=await units.list_move_quotes(scope, reservation, from_date))


@router.get("/availability/surcharges")
async def get_surcharges(
    query: Annotated[SurchargeQuery, Query()], access: CanEditReservations
) -> ProposedSurcharges:
    """Return what a new reservation would be charged on top of its `totalPrice`."""
    scope, _unit = await access.load_record(Unit, query.unit_id)
    party = query.build_party(query.adults)
    return await propose_surcharges(scope, query.unit_id, get_range(query), party, query.channel_id)


@router.get("/availability/alternatives", dependencies=[COMPUTATION])
async def list_alternatives(
    query: Annotated[AlternativeQuery, Query()], access: CanEditReservations
) -> ItemList[Alternative]:
    """List the ways to take a party. There are none to list if a single unit is free."""
    items = await alternatives.list_alternatives(
        access.get_scope(query.property_id),
        StayRequest(query.arrival, query.departure, **query.build_party(query.adults)._asdict()),
        channel_id=query.channel_id,
        unit_id=query.unit_id,
    )
    return ItemList(items=items)


@router.get("/availability/full-nights")
async def list_full_nights(
    query: Annotated[FullNightQuery, Query()], access: CanViewInventory
) -> ItemList[date]:
    """List the nights, within at most 62, on which no unit for `partySize` is free."""
    scope = access.get_scope(query.property_id)
    return ItemList(
        items=await full_nights.list_full_nights(
            scope, query.first_date, query.last_date, query.party_size
        )
    )
