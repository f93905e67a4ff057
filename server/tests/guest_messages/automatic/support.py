import re

from tests.support.clients import read_body
from tests.support.groups import build_reservation_group_body, create_spare_unit_id
from tests.support.guest_messages import (
    GUEST_ADDRESS,
)

STAY_FIELDS = {"arrival": "2027-06-20", "departure": "2027-06-22", "email": GUEST_ADDRESS}


def book_stay(hotel, **fields):
    return hotel.create_reservation(**STAY_FIELDS | fields)


def book_three_units(hotel, **third_unit_fields):
    body = build_reservation_group_body(hotel, **STAY_FIELDS)
    unit_id = create_spare_unit_id(hotel, "Unit C")
    body["reservations"].append(body["reservations"][0] | {"unitId": unit_id} | third_unit_fields)
    return read_body(hotel.owner.post("/reservation-groups", body))["reservations"]


def list_unit_lines(mails):
    bodies = [mail.get_body().get_content() for mail in mails]
    return sorted(re.findall(r"Accommodation: ([\w ,]+)", "\n".join(bodies)))
