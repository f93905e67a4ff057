"""Stores the statuses that an owner has chosen for unknown names, for the next import."""

from sqlalchemy import select

from keyrack.accounts.access.scope import LockedScope, PropertyScope
from keyrack.integrations.imports.reading.statuses import build_status_key
from keyrack.integrations.imports.schemas import ImportOptions, StatusName
from keyrack.models.imports import MappedStatus
from keyrack.models.reservations import ReservationStatus


async def load_mapped_statuses(
    scope: PropertyScope, options: ImportOptions
) -> dict[str, ReservationStatus]:
    """Return the statuses by key. `options.statuses_by_name` overrides the stored ones."""
    stored = await scope.session.scalars(
        select(MappedStatus).where(MappedStatus.property_id == scope.property.id)
    )
    return {item.status_key: item.status for item in stored} | {
        build_status_key(name): ReservationStatus(status)
        for name, status in options.statuses_by_name.items()
    }


async def store_mapped_statuses(scope: LockedScope, status_names: list[StatusName]) -> None:
    for item in status_names:
        if item.status:
            key = build_status_key(item.name)
            await scope.session.merge(
                MappedStatus(property_id=scope.property.id, status_key=key, status=item.status)
            )
