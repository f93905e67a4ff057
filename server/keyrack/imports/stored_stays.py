"""Loads the reservations that the rows of a file could match."""

from collections.abc import Sequence
from datetime import date
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    LargeBinary,
    Text,
    and_,
    any_,
    exists,
    func,
    literal,
    or_,
    select,
    union_all,
)

from keyrack.access.scope import PropertyScope
from keyrack.feeds.models import FeedEvent
from keyrack.imports.models import ImportedRow
from keyrack.imports.rows import ImportRow
from keyrack.reservations.models import Reservation, ReservationStatus


class StoredStay(NamedTuple):
    id: UUID
    reference: str
    external_reference: str | None
    channel_id: UUID
    unit_id: UUID
    arrival: date
    departure: date
    main_guest_name: str
    status: ReservationStatus
    fingerprint: bytes | None
    is_incomplete_feed_stay: bool

    @property
    def is_cancelled(self) -> bool:
        return self.status is ReservationStatus.CANCELLED


STORED_STAY_QUERY = select(
    Reservation.id,
    Reservation.reference,
    Reservation.external_reference,
    Reservation.channel_id,
    Reservation.unit_id,
    Reservation.arrival,
    Reservation.departure,
    Reservation.main_guest_name,
    Reservation.status,
    ImportedRow.fingerprint,
    and_(
        exists().where(FeedEvent.reservation_id == Reservation.id),
        ImportedRow.fingerprint.is_(None),
        or_(Reservation.price_estimated, Reservation.contact_id.is_(None)),
    ),
).outerjoin_from(Reservation, ImportedRow)


async def load_stored_stays(scope: PropertyScope, rows: Sequence[ImportRow]) -> list[StoredStay]:
    references = [row.reference for row in rows if row.reference]
    numbers = [row.external_reference for row in rows if row.external_reference]
    fingerprints = [row.fingerprint for row in rows]
    stored_ids = select(Reservation.id).where(Reservation.property_id == scope.property.id)
    row_property_id = (
        select(Reservation.property_id)
        .where(Reservation.id == ImportedRow.reservation_id)
        .correlate(ImportedRow)
        .scalar_subquery()
    )
    # Each part uses its own index. An OR over both tables would scan them.
    candidate_ids = union_all(
        stored_ids.where(Reservation.arrival.in_({row.arrival for row in rows})),
        stored_ids.where(Reservation.reference == any_(literal(references, ARRAY(Text)))),
        stored_ids.where(Reservation.external_reference == any_(literal(numbers, ARRAY(Text)))),
        select(ImportedRow.reservation_id).where(
            ImportedRow.fingerprint == any_(literal(fingerprints, ARRAY(LargeBinary))),
            row_property_id == scope.property.id,
        ),
    )
    is_candidate = Reservation.id == any_(func.array(candidate_ids.scalar_subquery()))
    result = await scope.session.execute(STORED_STAY_QUERY.where(is_candidate))
    return [StoredStay(*values) for values in result]
