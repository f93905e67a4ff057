"""The steps that all versioned changes of a reservation share."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field

from keyrack.access.scope import PropertyScope
from keyrack.history.changes import get_field_values, list_field_changes
from keyrack.history.models import HistoryAction
from keyrack.history.service import list_history_since, record_history
from keyrack.registration.changes import queue_registration_changes
from keyrack.reservations.detail import load_detail
from keyrack.reservations.errors import VersionConflictError
from keyrack.reservations.models import Reservation
from keyrack.reservations.nights import apply_stay, build_night_rows, load_stay, write_stay
from keyrack.reservations.restrictions import Violation
from keyrack.reservations.stay import Stay


@dataclass
class Revision:
    """The parts of a change that are not attributes of the Reservation."""

    stay: Stay
    overridden_violations: list[Violation] = field(default_factory=list)
    history_details: dict[str, str] = field(default_factory=dict)


@asynccontextmanager
async def revise_reservation(
    scope: PropertyScope, reservation: Reservation, action: HistoryAction, *, expected_version: int
) -> AsyncIterator[Revision]:
    """Check the version, run the block, then store the nights, the next version and the history.

    The caller holds the property's lock. A block that changes nothing leaves the version as it is.
    """
    await check_version(scope, reservation, expected_version)
    previous_values = get_field_values(reservation)
    previous_stay = await load_stay(scope.session, reservation)
    previous_night_rows = build_night_rows(reservation, previous_stay)
    revision = Revision(previous_stay)

    yield revision

    apply_stay(reservation, revision.stay)
    values = get_field_values(reservation)
    if values == previous_values and revision.stay == previous_stay:
        return
    reservation.version += 1
    reservation.updated_at = scope.get_current_time()
    if build_night_rows(reservation, revision.stay) != previous_night_rows:
        await write_stay(scope.session, reservation, revision.stay)
    await record_history(
        scope,
        reservation,
        action,
        changes=await list_field_changes(scope.session, previous_values, values),
        overridden_violations=revision.overridden_violations,
        details=revision.history_details,
    )
    await queue_registration_changes(scope, reservation, action)


async def check_version(
    scope: PropertyScope, reservation: Reservation, expected_version: int
) -> None:
    if expected_version != reservation.version:
        raise VersionConflictError(
            f"version is {expected_version}, but the stored version is {reservation.version}.",
            latest_reservation=await load_detail(scope, reservation),
            history=await list_history_since(scope, reservation.id, expected_version),
        )
