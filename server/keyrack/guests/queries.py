"""Reading guests. Only this module decrypts a document number for a response."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.access.scope import PropertyScope
from keyrack.guests.models import Guest
from keyrack.guests.schemas import GuestIdentity, GuestResponse, GuestSummary

MAX_SUFFIX_LENGTH = 4


async def list_guests(session: AsyncSession, reservation_id: UUID) -> Sequence[Guest]:
    guests = await session.scalars(
        select(Guest).where(Guest.reservation_id == reservation_id).order_by(Guest.sort_index)
    )
    return guests.all()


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
        document_kind=guest.document_kind,
        document_number=scope.context.cipher.decrypt_text(guest.encrypted_document_number),
    )
