"""A property whose units are all in one group."""

from tests.support.clients import read_body
from tests.support.hotel import create_hotel


def build_group_body(hotel, **fields):
    unit_ids = [unit["id"] for unit in hotel.load_resource("/units")["items"]]
    return {"propertyId": hotel.id, "name": "Doubles", "unitIds": unit_ids, **fields}


def create_unit_group(hotel, **fields):
    return read_body(hotel.owner.post("/unit-groups", build_group_body(hotel, **fields)))


def create_grouped_hotel(owner, unit_count=2):
    units = [
        {"name": f"Room {number}", "maxGuests": 2, "basePrice": 90 + 10 * number}
        for number in range(1, unit_count + 1)
    ]
    hotel = create_hotel(owner, units=units)
    create_unit_group(hotel)
    return hotel


def build_dates(first_day, last_day):
    return {"arrival": f"2027-06-{first_day}", "departure": f"2027-06-{last_day}"}


def list_alternatives(hotel, kind, first_day, last_day, **params):
    query = build_dates(first_day, last_day) | params
    items = hotel.load_resource("/availability/alternatives", query)["items"]
    return [item for item in items if item["kind"] == kind]
