"""Reading guests. Only this module decrypts a document number for a response."""

from datetime import date
from uuid import UUID

from pydantic import Field

from keyrack.accounts.access.scope import PropertyScope
from keyrack.core.schemas import Schema
from keyrack.models.guests import (
    DocumentKind,
    DocumentType,
    Guest,
    RegistrationProblem,
    RegistrationStatus,
    Sex,
)

MAX_SUFFIX_LENGTH = 4


class GuestIdentity(Schema):
    """The stored fields that every representation of a guest has."""

    id: UUID
    reservation_id: UUID
    first_name: str
    last_name: str
    nationality: str
    document_type: DocumentType
    document_kind: DocumentKind | None
    is_added_online: bool = Field(description="The desk has accepted the guest's own entry.")
    is_reported: bool = Field(description="eTurizem may hold the guest, so a removal is sent too.")
    registration_status: RegistrationStatus
    registration_pending: bool = Field(description="True while an attempt is queued or running.")
    registration_problem: RegistrationProblem | None
    registration_error: str | None
    registration_error_code: str | None = Field(
        description="The service's code, if `registrationError` is the service's text."
    )


class GuestSummary(GuestIdentity):
    document_number_suffix: str = Field(description="At most 4 characters, and at most half.")


class GuestResponse(GuestIdentity):
    birth_date: date = Field(repr=False)
    sex: Sex
    address_country: str | None
    document_number: str = Field(repr=False)
    version: int


def build_guest_summary(scope: PropertyScope, guest: Guest) -> GuestSummary:
    document_number = scope.context.cipher.decrypt_text(guest.encrypted_document_number)
    suffix_length = min(MAX_SUFFIX_LENGTH, len(document_number) // 2)
    return GuestSummary(
        **dict(GuestIdentity.model_validate(guest)),
        document_number_suffix=document_number[len(document_number) - suffix_length :],
    )


def build_guest_response(scope: PropertyScope, guest: Guest) -> GuestResponse:
    return GuestResponse(
        **dict(GuestIdentity.model_validate(guest)),
        birth_date=guest.birth_date,
        sex=guest.sex,
        address_country=guest.address_country,
        document_number=scope.context.cipher.decrypt_text(guest.encrypted_document_number),
        version=guest.version,
    )
