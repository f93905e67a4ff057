"""Short reservation references that can be read out over the phone."""

import secrets
from collections.abc import Sequence

from sqlalchemy import ARRAY, Text, any_, bindparam, func, select

from keyrack.accounts.access.scope import LockedScope
from keyrack.models.reservations import Reservation

# Omits 0, 1, I, L and O, which are easily confused.
REFERENCE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
REFERENCE_LENGTH = 6
USED_REFERENCES_QUERY = select(Reservation.reference).where(
    Reservation.property_id == bindparam("property_id"),
    Reservation.reference == any_(bindparam("references", type_=ARRAY(Text))),
)


def generate_reference() -> str:
    # A `secrets.choice` for each character would make six system calls.
    base = len(REFERENCE_ALPHABET)
    number = secrets.randbelow(base**REFERENCE_LENGTH)
    digits = [number // base**position % base for position in range(REFERENCE_LENGTH)]
    return "KR-" + "".join([REFERENCE_ALPHABET[digit] for digit in digits])


async def replace_used_references(scope: LockedScope, reservations: Sequence[Reservation]) -> None:
    """Give each of the unsaved `reservations` a reference that is unique in the property."""
    while True:
        references = [reservation.reference for reservation in reservations]
        parameters = {"property_id": scope.property.id, "references": references}
        used_references = set(await scope.session.scalars(USED_REFERENCES_QUERY, parameters))
        if not used_references and len(set(references)) == len(references):
            return
        make_references_unique(reservations, used_references)


async def load_references(scope: LockedScope) -> set[str]:
    """Load all references of the property, which is cheaper than many `replace_used_references`."""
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
