from tests.support.clients import read_body

UNIT_FIELDS = {"name": "Unit C", "maxGuests": 3, "basePrice": "90"}


def post_unit(hotel, **fields):
    return hotel.owner.post("/units", {"propertyId": hotel.id, **UNIT_FIELDS, **fields})


def put_unit(hotel, unit_id, **fields):
    return hotel.owner.put(f"/units/{unit_id}", UNIT_FIELDS | fields)


def list_unit_names(hotel):
    return [unit["name"] for unit in hotel.load_resource("/units")["items"]]


def add_unit(hotel, **fields):
    """Return the id of the new unit."""
    return read_body(post_unit(hotel, **fields))["id"]


def post_deactivation(hotel, unit_id, from_date=None):
    body = {"fromDate": str(from_date)} if from_date else None
    return hotel.owner.post(f"/units/{unit_id}/deactivate", body)


def deactivate_unit(hotel, unit_id, from_date=None):
    return read_body(post_deactivation(hotel, unit_id, from_date))


def reactivate_unit(hotel, unit_id):
    return read_body(hotel.owner.post(f"/units/{unit_id}/reactivate"))
