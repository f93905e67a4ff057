from sqlalchemy import text

from keyrack.core.tables import Base
from tests.reservations.contacts.support import (
    EMAIL,
    MAY_DATES,
    PHONE,
    create_past_stay,
    update_contact,
)
from tests.support.documents import store_copy
from tests.support.registration import register_guest, set_up_registration

LENAS_DATA_PATTERN = r"\mlena|555 ?010 ?2030|lindenweg"
EXPIRED_DATES = {"arrival": "2025-12-28", "departure": "2025-12-31"}


def post_erasure(hotel, contact_id, headers=None):
    return hotel.owner.post(f"/contacts/{contact_id}/erasure", headers=headers)


def erase_main_guest(hotel, reservation):
    post_erasure(hotel, reservation["contactId"]).raise_for_status()


def create_cancelled_registration(hotel):
    """Return a cancelled stay of Lena, whose cancellation waits to be sent to eTurizem."""
    set_up_registration(hotel)
    reservation = hotel.create_reservation()
    register_guest(hotel, hotel.add_guest(reservation))
    return hotel.apply_action(hotel.reload_reservation(reservation), "cancel")


def record_message(hotel, reservation, recipient=PHONE, **fields):
    body = {"medium": "sms", "recipient": recipient, "body": "See you soon.", **fields}
    path = f"/reservations/{reservation['id']}/opened-messages"
    hotel.owner.post(path, body).raise_for_status()


def create_documented_stay(hotel, dates=MAY_DATES):
    """Return a past stay of Lena and Jonas, with Lena's name or address in each kind of record."""
    stay = create_past_stay(hotel, dates, phone=PHONE, email=EMAIL)
    stay = hotel.update_reservation(stay, note="Lena comes by train.")
    update_contact(hotel, stay["contactId"], note="Lena is allergic to nuts.")
    hotel.add_payment(stay, note="Transfer by Lena")
    payer = {"payerName": "Lena Hoffmann", "payerStreet": "Lindenweg 8"}
    hotel.owner.put(f"/reservations/{stay['id']}/bill-details", payer).raise_for_status()
    store_copy(hotel, stay["guests"][0])
    record_message(hotel, stay)
    return hotel.reload_reservation(stay)


def list_tables_with(database, pattern):
    """Return the tables with a row that matches the regular expression `pattern`, in any case."""
    return [
        name
        for name in sorted(Base.metadata.tables)
        if database.scalar(
            text(f'SELECT EXISTS (SELECT FROM "{name}" AS row WHERE row::text ~* :pattern)'),
            {"pattern": pattern},
        )
    ]
