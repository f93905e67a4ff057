"""What the desk compares with the guests' documents."""

from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.schemas import Schema
from keyrack.models.guests import DocumentKind, DocumentType, Sex
from keyrack.models.reservations import Reservation
from keyrack.reservations.guest_list import list_guests
from keyrack.reservations.online_check_in.acceptance import is_among
from keyrack.reservations.online_check_in.submissions import decrypt_details, list_submissions


class GuestSubmissionResponse(Schema):
    id: UUID
    version: int
    created_at: datetime
    first_name: str
    last_name: str
    birth_date: date = Field(repr=False)
    sex: Sex
    nationality: str
    address_country: str | None
    document_type: DocumentType
    document_kind: DocumentKind | None
    document_number: str | None = Field(repr=False)
    is_duplicate: bool = Field(
        description="A listed guest or an earlier submission has this name and birth date."
    )


async def list_submission_responses(
    scope: PropertyScope, reservation: Reservation
) -> list[GuestSubmissionResponse]:
    submissions = await list_submissions(scope, reservation)
    listed_guests = await list_guests(scope.session, reservation.id)
    people = [decrypt_details(scope, submission) for submission in submissions]
    return [
        GuestSubmissionResponse(
            id=submission.id,
            version=submission.version,
            created_at=submission.created_at,
            is_duplicate=is_among(people[index], [*listed_guests, *people[:index]]),
            **vars(people[index]),
        )
        for index, submission in enumerate(submissions)
    ]
