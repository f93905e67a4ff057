"""Short reservation references that can be read out over the phone."""

import secrets

from sqlalchemy import exists, select

from keyrack.access.scope import PropertyScope
from keyrack.reservations.models import Reservation

# Omits 0, 1, I, L and O, which are easily confused.
REFERENCE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def generate_reference() -> str:
    return "KR-" + "".join(secrets.choice(REFERENCE_ALPHABET) for _ in range(6))


async def generate_unused_reference(scope: PropertyScope) -> str:
    while True:
        reference = generate_reference()
        is_used = exists().where(
            Reservation.property_id == scope.property.id, Reservation.reference == reference
        )
        if not await scope.session.scalar(select(is_used)):
            return reference
