from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from keyrack.core.fields import BlankAsNone, CountryCode, Name, limit_line
from keyrack.core.schemas import Schema
from keyrack.guests.models import DocumentKind, DocumentType, RegistrationStatus, Sex
from keyrack.registration.problems import RegistrationProblem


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
    document_number: Annotated[str, limit_line(40)] = Field(repr=False)


class GuestCreate(GuestFields):
    reservation_id: UUID


class GuestIdentity(Schema):
    """The stored fields that every representation of a guest has."""

    id: UUID
    reservation_id: UUID
    first_name: str
    last_name: str
    nationality: str
    document_type: DocumentType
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
    document_kind: DocumentKind | None
    document_number: str = Field(repr=False)
