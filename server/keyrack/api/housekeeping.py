from fastapi import APIRouter
from pydantic import Field

from keyrack.api.common.access import CanEditReservations, CanManageCleaning
from keyrack.api.common.dependencies import PropertyId, RecordId
from keyrack.api.common.idempotency import RUN_ONCE, IdempotentRoute
from keyrack.core.fields import ShortNote
from keyrack.core.schemas import Schema
from keyrack.models.cleaning import CleaningEvent, CleaningStatus
from keyrack.models.reservations import Reservation
from keyrack.models.units import Unit
from keyrack.reports.housekeeping import overview
from keyrack.reports.housekeeping.schemas import HousekeepingItem, HousekeepingResponse
from keyrack.reports.reservations.detail import load_detail
from keyrack.reports.reservations.schemas import ReservationDetail
from keyrack.reservations.housekeeping import changes

router = APIRouter(tags=["housekeeping"], route_class=IdempotentRoute)


class CleaningStatusUpdate(Schema):
    status: CleaningStatus
    covers_departure: bool = Field(
        default=False,
        description="The departing guests have left, so their later check-out keeps `clean`.",
    )


class CleaningNoteUpdate(Schema):
    cleaning_note: ShortNote


@router.get("/housekeeping")
async def get_housekeeping(
    property_id: PropertyId, access: CanManageCleaning
) -> HousekeepingResponse:
    """List each unit's cleaning status, and the tasks of today and tomorrow."""
    return await overview.load_housekeeping(access.get_scope(property_id))


@router.put("/units/{id}/cleaning-status", dependencies=[RUN_ONCE])
async def set_cleaning_status(
    unit_id: RecordId, body: CleaningStatusUpdate, access: CanManageCleaning
) -> HousekeepingItem:
    async with access.change_record(Unit, unit_id) as (scope, unit):
        await changes.set_cleaning_status(
            scope, unit, body.status, covers_departure=body.covers_departure
        )
    return await overview.load_housekeeping_item(scope, unit)


@router.post("/cleanings/{id}/undo", status_code=204, dependencies=[RUN_ONCE])
async def undo_cleaning(cleaning_id: RecordId, access: CanManageCleaning) -> None:
    """Return the unit to the status that it would have without this cleaning."""
    async with access.change_record(CleaningEvent, cleaning_id) as (scope, event):
        await changes.undo_cleaning(scope, event)


@router.put("/reservations/{id}/cleaning-note", dependencies=[RUN_ONCE])
async def set_cleaning_note(
    reservation_id: RecordId, body: CleaningNoteUpdate, access: CanEditReservations
) -> ReservationDetail:
    """Replace the note that cleaners see for this stay."""
    async with access.change_record(Reservation, reservation_id) as (scope, reservation):
        await changes.set_cleaning_note(scope, reservation, body.cleaning_note)
    return await load_detail(scope, reservation)
