"""The cancellations that the service has not accepted yet."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select

from keyrack.accounts.access.scope import PropertyScope
from keyrack.integrations.eturizem.guest_rows import decrypt_row, get_row_name
from keyrack.integrations.eturizem.schemas import OpenCancellation
from keyrack.models.registration import GuestRecord

REJECTION_DISPLAY_PERIOD = timedelta(days=30)
MAX_LISTED_REJECTION_COUNT = 20

IS_WAITING_CANCELLATION = and_(GuestRecord.is_cancelled, GuestRecord.next_attempt_at.is_not(None))


def match_rejected_cancellations(scope: PropertyScope) -> ColumnElement[bool]:
    return and_(
        GuestRecord.rejected_at > scope.get_current_time() - REJECTION_DISPLAY_PERIOD,
        GuestRecord.is_cancelled,
        GuestRecord.is_possibly_stored,
    )


async def list_open_cancellations(
    scope: PropertyScope, reservation_id: UUID
) -> list[OpenCancellation]:
    records = await scope.session.scalars(
        select(GuestRecord)
        .where(
            GuestRecord.reservation_id == reservation_id,
            or_(IS_WAITING_CANCELLATION, match_rejected_cancellations(scope)),
        )
        .order_by(GuestRecord.serial_number)
    )
    return [build_open_cancellation(scope, record) for record in records]


def build_open_cancellation(scope: PropertyScope, record: GuestRecord) -> OpenCancellation:
    return OpenCancellation(
        guest_name=get_row_name(decrypt_row(scope.context.cipher, record)),
        serial_number=record.serial_number,
        is_rejected=record.next_attempt_at is None,
    )


async def list_waiting_reservation_ids(scope: PropertyScope) -> list[UUID]:
    """Return the `reservation_id` of each waiting cancellation, so an id can repeat."""
    reservation_ids = await scope.session.scalars(
        select(GuestRecord.reservation_id)
        .where(GuestRecord.property_id == scope.property.id, IS_WAITING_CANCELLATION)
        .order_by(GuestRecord.next_attempt_at)
    )
    return list(reservation_ids)


async def list_uncancelled_serial_numbers(scope: PropertyScope) -> list[int]:
    serial_numbers = await scope.session.scalars(
        select(GuestRecord.serial_number)
        .where(GuestRecord.property_id == scope.property.id, match_rejected_cancellations(scope))
        .order_by(GuestRecord.rejected_at.desc())
        .limit(MAX_LISTED_REJECTION_COUNT)
    )
    return list(serial_numbers)
