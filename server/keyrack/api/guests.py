from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter
from pydantic import Field

from keyrack.api.common.access import CanEditGuests
from keyrack.api.common.dependencies import RecordId
from keyrack.api.common.idempotency import RUN_ONCE, IdempotentRoute
from keyrack.api.common.inputs import allow_omitted_fields, build_input
from keyrack.core.errors import VersionConflictError
from keyrack.core.fields import BlankAsNone, CountryCode, DocumentNumber, Name
from keyrack.core.schemas import Schema
from keyrack.models.guests import (
    DocumentKind,
    DocumentType,
    Guest,
    Sex,
)
from keyrack.models.reservations import Reservation
from keyrack.reports.guests import GuestResponse, build_guest_response
from keyrack.reservations.commands import guests
from keyrack.reservations.commands.guests import GuestInput

router = APIRouter(prefix="/guests", tags=["guests"], route_class=IdempotentRoute)


class GuestFields(Schema):
    first_name: Name
    last_name: Name
    birth_date: date = Field(repr=False)
    sex: Sex
    nationality: CountryCode
    address_country: Annotated[CountryCode | None, BlankAsNone] = None
    document_type: DocumentType
    document_kind: DocumentKind | None = Field(
        default=None, description="Needed to register a guest whose `documentType` is `other`."
    )
    document_number: Annotated[DocumentNumber | None, BlankAsNone] = Field(
        default=None, repr=False, description="Required, except for `child_without_document`."
    )


class GuestCreate(GuestFields):
    reservation_id: UUID


@allow_omitted_fields
class GuestUpdate(GuestFields):
    version: int | None = Field(
        default=None, ge=0, lt=2**31, description="The version that the caller last read."
    )


@router.post("", status_code=201, dependencies=[RUN_ONCE])
async def add_guest(body: GuestCreate, access: CanEditGuests) -> GuestResponse:
    async with access.change_record(Reservation, body.reservation_id) as (scope, reservation):
        guest = await guests.add_guest(scope, reservation, build_input(GuestInput, body))
    return build_guest_response(scope, guest)


@router.get("/{id}")
async def get_guest(guest_id: RecordId, access: CanEditGuests) -> GuestResponse:
    """Read a guest with the birth date and the full document number."""
    scope, guest = await access.load_record(Guest, guest_id)
    return build_guest_response(scope, guest)


@router.put("/{id}", dependencies=[RUN_ONCE])
async def update_guest(
    guest_id: RecordId, body: GuestUpdate, access: CanEditGuests
) -> GuestResponse:
    """Edit a guest. A stale `version` is refused with `version_conflict` and `latestGuest`."""
    async with access.change_record(Guest, guest_id) as (scope, guest):
        if body.version not in (None, guest.version):
            raise VersionConflictError(
                f"version is {body.version}, but the stored version is {guest.version}.",
                latest_guest=build_guest_response(scope, guest),
            )
        values = build_input(GuestInput, body, guests.read_guest_input(scope, guest))
        await guests.update_guest(scope, guest, values)
    return build_guest_response(scope, guest)


@router.delete("/{id}", status_code=204, dependencies=[RUN_ONCE])
async def remove_guest(guest_id: RecordId, access: CanEditGuests) -> None:
    """Remove a guest. A checked-in reservation keeps at least one."""
    async with access.change_record(Guest, guest_id) as (scope, guest):
        await guests.remove_guest(scope, guest)
