from uuid import UUID

from fastapi import APIRouter
from pydantic import Field

from keyrack.accounts.access.permissions import Permission
from keyrack.api.common.access import CanEditGuests
from keyrack.api.common.dependencies import RecordId
from keyrack.api.common.idempotency import RUN_ONCE, IdempotentRoute
from keyrack.api.common.inputs import build_input
from keyrack.api.common.reservations import VersionedRequest
from keyrack.api.guests import GuestFields
from keyrack.core.schemas import ItemList, Schema
from keyrack.models.guest_submissions import GuestSubmission
from keyrack.models.reservations import Reservation, ReservationStatus
from keyrack.models.units import MAX_GUESTS_PER_UNIT
from keyrack.reports.guest_submissions import GuestSubmissionResponse, list_submission_responses
from keyrack.reports.reservations.detail import load_detail
from keyrack.reports.reservations.schemas import ReservationDetail
from keyrack.reservations.commands.guests import GuestInput
from keyrack.reservations.commands.transitions import check_in_reservation
from keyrack.reservations.online_check_in import acceptance, submissions

router = APIRouter(tags=["online check-in"], route_class=IdempotentRoute)


class SubmissionVersion(VersionedRequest):
    id: UUID


class AcceptanceRequest(Schema):
    submissions: list[SubmissionVersion] = Field(max_length=MAX_GUESTS_PER_UNIT)
    check_in: bool = Field(default=False, description="Also check the stay in, unless it is.")


class GuestSubmissionUpdate(GuestFields, VersionedRequest):
    pass


@router.get("/reservations/{id}/guest-submissions")
async def list_guest_submissions(
    reservation_id: RecordId, access: CanEditGuests
) -> ItemList[GuestSubmissionResponse]:
    """List what the guests have entered on their page, with birth dates and document numbers."""
    scope, reservation = await access.load_record(Reservation, reservation_id)
    return ItemList(items=await list_submission_responses(scope, reservation))


@router.post("/reservations/{id}/guest-submissions/accept", dependencies=[RUN_ONCE])
async def accept_guest_submissions(
    reservation_id: RecordId, body: AcceptanceRequest, access: CanEditGuests
) -> ReservationDetail:
    """Add submissions to the guest list. A stale `version` is refused with `submission_changed`.

    If the list becomes longer than the party, the party grows and the price stays.
    """
    async with access.change_record(Reservation, reservation_id) as (scope, reservation):
        versions_by_id = {item.id: item.version for item in body.submissions}
        await acceptance.accept_submissions(scope, reservation, versions_by_id)
        if body.check_in and reservation.status is not ReservationStatus.CHECKED_IN:
            scope.require_permission(Permission.EDIT_RESERVATIONS)
            await check_in_reservation(scope, reservation)
    return await load_detail(scope, reservation)


@router.put("/guest-submissions/{id}", dependencies=[RUN_ONCE])
async def correct_guest_submission(
    submission_id: RecordId, body: GuestSubmissionUpdate, access: CanEditGuests
) -> SubmissionVersion:
    async with access.change_record(GuestSubmission, submission_id) as (scope, submission):
        acceptance.require_version(submission.id, submission.version, body.version)
        submissions.update_submission(scope, submission, build_input(GuestInput, body))
    return SubmissionVersion.model_validate(submission)


@router.delete("/guest-submissions/{id}", status_code=204, dependencies=[RUN_ONCE])
async def discard_guest_submission(submission_id: RecordId, access: CanEditGuests) -> None:
    async with access.change_record(GuestSubmission, submission_id) as (scope, submission):
        await submissions.delete_submission(scope, submission)
