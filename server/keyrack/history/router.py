from typing import Annotated

from fastapi import APIRouter, Query

from keyrack.access.dependency import RequestAccess
from keyrack.access.parameters import RecordId
from keyrack.core.pagination import PageQuery
from keyrack.core.schemas import Page
from keyrack.history import service
from keyrack.history.schemas import HistoryEntryResponse
from keyrack.reservations.models import Reservation

router = APIRouter(tags=["reservations"])


@router.get("/reservations/{id}/history")
async def list_history(
    reservation_id: RecordId, query: Annotated[PageQuery, Query()], access: RequestAccess
) -> Page[HistoryEntryResponse]:
    """List a reservation's changes, newest first."""
    scope, reservation = await access.load_record(Reservation, reservation_id)
    return await service.list_history(scope, reservation.id, query)
