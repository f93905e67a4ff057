from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from keyrack.models.guest_site import HostProfile

REPLY_ADDRESS = "hello@vilajezero.example.com"


def store_reply_address(database, hotel):
    """Give the property a verified reply address, without the mail that verifies it."""
    values = {"reply_address": REPLY_ADDRESS}
    database.execute(
        insert(HostProfile)
        .values(property_id=UUID(hotel.id), **values)
        .on_conflict_do_update(index_elements=[HostProfile.property_id], set_=values)
    )
