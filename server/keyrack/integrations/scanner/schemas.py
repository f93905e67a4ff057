from datetime import date, datetime
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from keyrack.core.schemas import Schema
from keyrack.models.guests import DocumentType, Sex


class DocumentScanRequest(Schema):
    """Exactly one of `file` and `mrzText` is required."""

    property_id: UUID
    file: UploadFile | None = None
    mrz_text: str | None = Field(default=None, max_length=500, repr=False)


class ScannedGuest(Schema):
    first_name: str | None
    last_name: str | None
    birth_date: date | None = Field(repr=False)
    sex: Sex | None
    nationality: str | None
    address_country: str | None = None
    document_type: DocumentType
    document_number: str = Field(repr=False)


class DocumentScan(Schema):
    guest: ScannedGuest
    uncertain_fields: list[str] = Field(
        description="The required fields of `guest` that are null or may be wrong."
    )
    expiry_date: date | None


class DocumentCopySummary(Schema):
    id: UUID
    created_at: datetime


class DocumentCopyResponse(DocumentCopySummary):
    data_uri: str = Field(repr=False)
