"""Short reservation references that can be read out over the phone."""

import secrets
from collections.abc import Sequence

from sqlalchemy import bindparam, func, select

from keyrack.accounts.access.scope import LockedScope
from keyrack.core.prepared_queries import execute_prepared
from keyrack.models.reservations import Reservation

# Omits 0, 1, I, L and O, which are easily confused.
REFERENCE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
REFERENCE_LENGTH = 6
REFERENCE_QUERY = select(Reservation.id).filter_by(
    property_id=bindparam("property_id"), reference=bindparam("reference")
)


def generate_reference() -> str:
    # A `secrets.choice` for each character would make six system calls.
    base = len(REFERENCE_ALPHABET)
    number = secrets.randbelow(base**REFERENCE_LENGTH)
    digits = [number // base**position % base for position in range(REFERENCE_LENGTH)]
    return "KR-" + "".join([REFERENCE_ALPHABET[digit] for digit in digits])


async def replace_used_reference(scope: LockedScope, reservation: Reservation) -> None:
    """Give the unsaved `reservation` a reference that is unique in the property."""
    while await is_reference_used(scope, reservation.reference):
        reservation.reference = generate_reference()


async def is_reference_used(scope: LockedScope, reference: str) -> bool:
    parameters = {"property_id": scope.property.id, "reference": reference}
    return (await execute_prepared(scope.session, REFERENCE_QUERY, parameters)).first() is not None


async def load_references(scope: LockedScope) -> set[str]:
    """Load all references of the property, for `make_references_unique`."""
    query = select(func.array_agg(Reservation.reference)).where(
        Reservation.property_id == scope.property.id
    )
    return set(await scope.session.scalar(query) or ())


def make_references_unique(reservations: Sequence[Reservation], used_references: set[str]) -> None:
    """Replace each reference that is in `used_references`, and add the results to that set."""
    for reservation in reservations:
        while reservation.reference in used_references:
            reservation.reference = generate_reference()
        used_references.add(reservation.reference)
