from datetime import date

import segno
from fastapi import APIRouter
from pydantic import Field

from keyrack.accounts.access.scope import PropertyScope
from keyrack.api.common.access import CanEditReservations
from keyrack.api.common.dependencies import RecordId
from keyrack.api.common.idempotency import RUN_ONCE, IdempotentRoute
from keyrack.core.schemas import Schema
from keyrack.models.reservations import Reservation
from keyrack.reservations import guest_links

router = APIRouter(
    prefix="/reservations/{id}/guest-link", tags=["guest pages"], route_class=IdempotentRoute
)


class GuestLinkResponse(Schema):
    url: str | None = Field(repr=False, description="Null while the reservation has no link.")
    qr_code_uri: str | None = Field(repr=False, description="`url` as a PNG data URI.")
    valid_until: date = Field(description="The last day on which the page opens.")
    is_expired: bool


def build_response(
    scope: PropertyScope, reservation: Reservation, url: str | None
) -> GuestLinkResponse:
    return GuestLinkResponse(
        url=url,
        qr_code_uri=segno.make_qr(url).png_data_uri(scale=12) if url else None,
        valid_until=guest_links.get_last_valid_date(reservation),
        is_expired=guest_links.is_link_expired(reservation, scope.get_today()),
    )


@router.get("")
async def get_guest_link(
    reservation_id: RecordId, access: CanEditReservations
) -> GuestLinkResponse:
    scope, reservation = await access.load_record(Reservation, reservation_id)
    return build_response(scope, reservation, await guest_links.find_guest_url(scope, reservation))


@router.post("", dependencies=[RUN_ONCE])
async def create_guest_link(
    reservation_id: RecordId, access: CanEditReservations
) -> GuestLinkResponse:
    """Return the secret link to the guest's page. It stays the same until it is revoked."""
    async with access.change_record(Reservation, reservation_id) as (scope, reservation):
        url = await guest_links.ensure_guest_url(scope, reservation)
    return build_response(scope, reservation, url)


@router.delete("", status_code=204, dependencies=[RUN_ONCE])
async def revoke_guest_link(reservation_id: RecordId, access: CanEditReservations) -> None:
    """Make the link a 404 for good. What the guests have submitted stays."""
    async with access.change_record(Reservation, reservation_id) as (scope, reservation):
        await guest_links.revoke_guest_link(scope, reservation)
