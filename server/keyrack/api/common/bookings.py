"""The body of a booking, and its conversion to commands."""

from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from keyrack.accounts.access.scope import LockedScope
from keyrack.api.common.inputs import build_input
from keyrack.api.common.reservations import VersionedRequest, authorize_override
from keyrack.core.fields import (
    BlankAsNone,
    CalendarDate,
    CountryCode,
    Email,
    LocalTime,
    Name,
    Note,
    Phone,
)
from keyrack.core.money import Amount
from keyrack.core.schemas import Schema
from keyrack.inventory.reassignment.search import MAX_MOVE_COUNT
from keyrack.models.reservations import Reservation
from keyrack.models.units import MAX_GUESTS_PER_UNIT
from keyrack.reservations.commands import creation
from keyrack.reservations.commands.creation import ReservationInput
from keyrack.reservations.commands.options import HoldInput
from keyrack.reservations.commands.reassignment import MoveInput, apply_moves

ChildAges = Annotated[
    list[Annotated[int, Field(ge=0, le=17)]],
    Field(max_length=MAX_GUESTS_PER_UNIT, description="The known ages, for the tax estimate."),
]


class HoldFields(Schema):
    hold_until: AwareDatetime | None = Field(
        default=None, description="Makes an option, which is cancelled then unless it is confirmed."
    )
    requested_deposit: Amount | None = Field(default=None, description="Read with `holdUntil`.")


class MoveFields(VersionedRequest):
    reservation_id: UUID
    unit_id: UUID


class MoveList(Schema):
    moves: list[MoveFields] = Field(
        default=[],
        max_length=MAX_MOVE_COUNT,
        description="Other stays to move within their unit group first, all or none.",
    )


class ReservationFields(MoveList):
    unit_id: UUID
    arrival: CalendarDate
    departure: CalendarDate
    adults: Annotated[int, Field(ge=1, le=MAX_GUESTS_PER_UNIT)]
    children: Annotated[int, Field(ge=0, le=MAX_GUESTS_PER_UNIT)] = 0
    child_ages: ChildAges = Field(default=[])
    arrival_time: LocalTime | None = Field(
        default=None, description="The expected time, in the property's time zone."
    )
    main_guest_name: Name
    guest_country: Annotated[CountryCode | None, BlankAsNone] = None
    phone: Annotated[Phone | None, BlankAsNone] = None
    email: Annotated[Email | None, BlankAsNone] = None
    contact_id: UUID | None = Field(
        default=None,
        description="The main guest in the directory. Null matches by name with e-mail or phone.",
    )
    channel_id: UUID | None = Field(default=None, description="Null means the default channel.")
    external_reference: Annotated[Name | None, BlankAsNone] = None
    total_price: Amount | None = Field(
        default=None, description="Null means the default price, or the stored price."
    )
    note: Note = ""
    is_pinned: bool = Field(default=False, description="No reassignment moves the stay.")
    override_restrictions: bool = False


class LaterUnit(Schema):
    unit_id: UUID
    from_date: CalendarDate


class ReservationCreate(ReservationFields, HoldFields):
    later_unit: LaterUnit | None = Field(
        default=None, description="Splits the stay over two units."
    )


async def apply_requested_moves(scope: LockedScope, body: MoveList) -> None:
    await apply_moves(scope, [build_input(MoveInput, move) for move in body.moves])


async def book_reservation(
    scope: LockedScope, body: ReservationCreate, group_id: UUID | None = None
) -> Reservation:
    authorize_override(scope, body.override_restrictions)
    await apply_requested_moves(scope, body)
    return await creation.create_reservation(
        scope,
        build_input(ReservationInput, body),
        later_unit=(later.unit_id, later.from_date) if (later := body.later_unit) else None,
        hold=build_input(HoldInput, body) if body.hold_until else None,
        group_id=group_id,
        total_price=body.total_price,
        override_restrictions=body.override_restrictions,
    )
