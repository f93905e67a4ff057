"""The language in which Keyrack addresses a reservation's guest."""

from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.core.fields import GuestLanguage
from keyrack.models.contacts import Contact
from keyrack.models.reservations import Reservation

LANGUAGES_BY_COUNTRY: dict[str | None, GuestLanguage] = {
    "AT": "de",
    "CH": "de",
    "DE": "de",
    "IT": "it",
    "LI": "de",
    "SI": "sl",
    "SM": "it",
}


def get_country_language(country: str | None) -> GuestLanguage:
    return LANGUAGES_BY_COUNTRY.get(country, "en")


async def load_guest_language(session: AsyncSession, reservation: Reservation) -> GuestLanguage:
    """Use the stay's language, else the contact's, else that of the guest's country."""
    if reservation.guest_language:
        return reservation.guest_language
    contact = await session.get(Contact, reservation.contact_id) if reservation.contact_id else None
    if contact and contact.language:
        return contact.language
    return get_country_language(reservation.guest_country)
