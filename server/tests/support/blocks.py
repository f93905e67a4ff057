from tests.support.clients import read_body


def build_block_body(hotel, first_date="2027-06-10", last_date="2027-06-11", **fields):
    period = {"unitId": hotel.unit_a_id, "from": first_date, "to": last_date}
    return period | {"reason": "repair"} | fields


def create_block(hotel, *dates, **fields):
    return read_body(hotel.owner.post("/blocks", build_block_body(hotel, *dates, **fields)))
