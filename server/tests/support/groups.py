from tests.support.clients import read_body


def build_reservation_group_body(hotel, **fields):
    """Book units A and B. `fields` apply to both stays."""
    unit_ids = [hotel.unit_a_id, hotel.unit_b_id]
    stays = [hotel.build_reservation_body(unitId=unit_id, **fields) for unit_id in unit_ids]
    return {"propertyId": hotel.id, "name": "Novak wedding", "reservations": stays}


def post_group(hotel, **fields):
    return hotel.owner.post("/reservation-groups", build_reservation_group_body(hotel, **fields))


def create_group(hotel, **fields):
    return read_body(post_group(hotel, **fields))


def build_members(reservations):
    return [{"reservationId": item["id"], "version": item["version"]} for item in reservations]


def create_spare_unit_id(hotel, name):
    body = {"propertyId": hotel.id, "name": name, "type": "room", "maxGuests": 2, "basePrice": "80"}
    return read_body(hotel.owner.post("/units", body))["id"]
