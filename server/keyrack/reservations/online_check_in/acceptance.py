"""Moves submissions to the guest list, from which eTurizem is told."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from keyrack.accounts.access.scope import LockedScope
from keyrack.billing.tourist_tax.categories import ADULT_AGE, calculate_age
from keyrack.core.errors import ApiError
from keyrack.inventory.availability import has_capacity
from keyrack.models.guests import Guest
from keyrack.models.history import HistoryAction
from keyrack.models.reservations import Reservation
from keyrack.models.units import Unit
from keyrack.reservations.commands.guests import GuestInput, add_guest
from keyrack.reservations.commands.revisions import revise_reservation
from keyrack.reservations.contacts.matching import is_same_name
from keyrack.reservations.guest_list import list_guests
from keyrack.reservations.online_check_in.submissions import (
    decrypt_details,
    delete_submission,
    list_submissions,
)


class SubmissionChangedError(ApiError):
    code = "submission_changed"
    status_code = 409


class UnitTooSmallError(ApiError):
    code = "unit_too_small"


def is_among(details: GuestInput, people: Sequence[Guest | GuestInput]) -> bool:
    return any(
        person.birth_date == details.birth_date
        and is_same_name(person.full_name, details.full_name)
        for person in people
    )


def require_version(submission_id: UUID, stored_version: int | None, version: int) -> None:
    if stored_version != version:
        raise SubmissionChangedError(
            f"Submission {submission_id} has version {stored_version}; expected {version}."
        )


async def accept_submissions(
    scope: LockedScope, reservation: Reservation, versions_by_id: Mapping[UUID, int]
) -> None:
    """Accept only the versions that the desk has compared. A listed person is not added twice."""
    submissions = await list_submissions(scope, reservation)
    stored_versions = {submission.id: submission.version for submission in submissions}
    for submission_id, version in versions_by_id.items():
        require_version(submission_id, stored_versions.get(submission_id), version)

    listed_guests = await list_guests(scope.session, reservation.id)
    new_guests: list[GuestInput] = []
    for submission in submissions:
        if submission.id in versions_by_id:
            details = decrypt_details(scope, submission)
            if not is_among(details, [*listed_guests, *new_guests]):
                new_guests.append(details)
            await delete_submission(scope, submission)

    await enlarge_party(scope, reservation, [*listed_guests, *new_guests])
    for details in new_guests:
        guest = await add_guest(scope, reservation, details)
        guest.is_added_online = True


async def enlarge_party(
    scope: LockedScope, reservation: Reservation, people: Sequence[Guest | GuestInput]
) -> None:
    """If `people` are more than were booked, make them the party. The price stays."""
    if len(people) <= reservation.party_size:
        return
    unit = await scope.session.get_one(Unit, reservation.unit_id)
    if not has_capacity(unit, len(people)):
        raise UnitTooSmallError(
            f"The stay would have {len(people)} guests; maxGuests is {unit.max_guests}."
        )
    ages = sorted(calculate_age(person.birth_date, reservation.arrival) for person in people)
    # A party has at least one adult.
    child_ages = [max(age, 0) for age in ages[:-1] if age < ADULT_AGE]
    async with revise_reservation(scope, reservation, HistoryAction.EDITED):
        reservation.adults = len(people) - len(child_ages)
        reservation.children = len(child_ages)
        reservation.child_ages = child_ages
