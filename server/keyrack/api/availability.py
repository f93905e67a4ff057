from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from pydantic import Field

from keyrack.api.common.access import CanEditReservations, CanViewInventory
from keyrack.api.common.dependencies import RecordId
from keyrack.core.fields import (
    CalendarDate,
)
from keyrack.core.night_ranges import get_range
from keyrack.core.schemas import ItemList, Schema
from keyrack.models.reservations import Reservation
from keyrack.models.units import MAX_GUESTS_PER_UNIT
from keyrack.pricing import quotes
from keyrack.pricing.quotes import UnitAvailability
from keyrack.reservations.status import ReservationAction, require_action

router = APIRouter(tags=["reservations"])


class AvailabilityQuery(Schema):
    property_id: UUID
    arrival: CalendarDate
    departure: CalendarDate
    party_size: int = Field(
        default=1, ge=1, le=2 * MAX_GUESTS_PER_UNIT, description="Adults plus children."
    )
    reservation_id: UUID | None = Field(
        default=None, description="A reservation being changed: its nights are free at their price."
    )
    keep_earlier_units: bool = Field(
        default=False, description="Quote an edit: nights before the last move keep their unit."
    )


@router.get("/availability")
async def list_unit_availability(
    query: Annotated[AvailabilityQuery, Query()], access: CanViewInventory
) -> ItemList[UnitAvailability]:
    """List each unit's availability, default price and violated restrictions for a stay."""
    scope, dates = access.get_scope(query.property_id), get_range(query)
    if query.reservation_id is None:
        return ItemList(items=await quotes.list_unit_quotes(scope, dates, query.party_size))
    reservation = await scope.load_referenced_record(
        Reservation, query.reservation_id, field="reservationId"
    )
    items = await quotes.list_edit_quotes(
        scope, reservation, dates, query.party_size, keep_earlier_units=query.keep_earlier_units
    )
    return ItemList(items=items)


@router.get("/reservations/{id}/move-quotes")
async def list_move_quotes(
    reservation_id: RecordId,
    from_date: Annotated[CalendarDate, Query(alias="fromDate")],
    access: CanEditReservations,
) -> ItemList[UnitAvailability]:
    """Quote a move from `fromDate` to each other unit. `totalPrice` covers the whole stay."""
    scope, reservation = await access.load_record(Reservation, reservation_id)
    require_action(reservation, ReservationAction.MOVE, scope.get_today())
    return ItemList(items=await quotes.list_move_quotes(scope, reservation, from_date))
