"""What the routes that change a reservation share: request parts and conflicts."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from fastapi import Depends
from pydantic import Field

from keyrack.accounts.access.caller import PropertyAccess
from keyrack.accounts.access.permissions import Permission
from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.api.common.dependencies import RequestSession
from keyrack.core.errors import VersionConflictError
from keyrack.core.money import Amount, Total
from keyrack.core.schemas import Schema
from keyrack.inventory.availability import OverlapError
from keyrack.models.reservations import Reservation
from keyrack.reports.reservations.detail import load_detail
from keyrack.reports.reservations.history import list_history_since
from keyrack.reports.reservations.summaries import load_summary


class VersionedRequest(Schema):
    version: int = Field(ge=0, lt=2**31, description="The version that the caller last read.")


class BalanceExpectation(Schema):
    expected_balance: Total | None = Field(
        default=None,
        description="The balance after this request. Any other is refused with `balance_changed`.",
    )


@asynccontextmanager
async def change_reservation(
    access: PropertyAccess, reservation_id: UUID, body: VersionedRequest
) -> AsyncIterator[tuple[LockedScope, Reservation]]:
    """Run `access.change_record`, provided that `body.version` is the stored version."""
    async with access.change_record(Reservation, reservation_id) as (scope, reservation):
        await check_version(scope, reservation, body.version)
        yield scope, reservation


async def check_version(scope: PropertyScope, reservation: Reservation, version: int) -> None:
    if version != reservation.version:
        raise VersionConflictError(
            f"version is {version}, but the stored version is {reservation.version}.",
            latest_reservation=await load_detail(scope, reservation),
            history=await list_history_since(scope, reservation.id, version),
        )


async def describe_overlap(session: RequestSession) -> AsyncIterator[None]:
    """Add `conflictingReservation` to an OverlapError, which by itself names no other guest."""
    try:
        yield
    except OverlapError as error:
        error.details["conflicting_reservation"] = await load_summary(session, error.reservation_id)
        raise


DESCRIBE_OVERLAP = Depends(describe_overlap, scope="function")


def authorize_override(scope: PropertyScope, override_restrictions: bool) -> None:
    if override_restrictions:
        scope.require_permission(Permission.OVERRIDE_RESTRICTIONS)


class CheckOutOptions(Schema):
    shorten_stay: bool = Field(default=False, description="End the stay today, after 1+ nights.")
    total_price: Amount | None = Field(default=None, description="Null keeps the price.")
    adults: int | None = Field(
        default=None, ge=1, description="Fewer than booked, if unlisted guests never came."
    )
    children: int | None = Field(default=None, ge=0)
