"""Short reservation references that can be read out over the phone."""

import secrets

from sqlalchemy import bindparam, exists, select

from keyrack.access.scope import PropertyScope
from keyrack.reservations.models import Reservation

# Omits 0, 1, I, L and O, which are easily confused.
REFERENCE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"

IS_USED_QUERY = select(
    exists().where(
        Reservation.property_id == bindparam("property_id"),
        Reservation.reference == bindparam("reference"),
    )
)


def generate_reference() -> str:
    return "KR-" + "".join(secrets.choice(REFERENCE_ALPHABET) for _ in range(6))


async def generate_unused_reference(scope: PropertyScope) -> str:
    while True:
        reference = generate_reference()
        parameters = {"property_id": scope.property.id, "reference": reference}
        if not await scope.session.scalar(IS_USED_QUERY, parameters):
            return reference
