"""The steps that all versioned changes of a reservation share."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field

from keyrack.access.scope import PropertyScope
from keyrack.history.changes import list_field_changes
from keyrack.history.models import HistoryAction
from keyrack.history.service import list_history_since, record_history
from keyrack.reservations.detail import load_detail
from keyrack.reservations.errors import VersionConflictError
from keyrack.reservations.models import Reservation
from keyrack.reservations.nights import load_stay, write_stay
from keyrack.reservations.restrictions import Violation
from keyrack.reservations.stay import Stay
from keyrack.reservations.summaries import load_summary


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
    previous_summary = await load_summary(scope.session, reservation.id)
    previous_stay = await load_stay(scope.session, reservation)
    revision = Revision(previous_stay)

    yield revision

    await write_stay(scope.session, reservation, revision.stay)
    summary = await load_summary(scope.session, reservation.id)
    if summary == previous_summary and revision.stay == previous_stay:
        return
    reservation.version += 1
    reservation.updated_at = scope.get_current_time()
    await record_history(
        scope,
        reservation,
        action,
        changes=list_field_changes(previous_summary, summary),
        overridden_violations=revision.overridden_violations,
        details=revision.history_details,
    )


async def check_version(
    scope: PropertyScope, reservation: Reservation, expected_version: int
) -> None:
    if expected_version != reservation.version:
        raise VersionConflictError(
            f"version is {expected_version}, but the stored version is {reservation.version}.",
            latest_reservation=await load_detail(scope, reservation),
            history=await list_history_since(scope, reservation.id, expected_version),
        )
