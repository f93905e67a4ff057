UNIT_FIELDS = {"name": "Unit C", "maxGuests": 3, "basePrice": "90"}


def post_unit(hotel, **fields):
    return hotel.owner.post("/units", {"propertyId": hotel.id, **UNIT_FIELDS, **fields})


def put_unit(hotel, unit_id, **fields):
    return hotel.owner.put(f"/units/{unit_id}", UNIT_FIELDS | fields)


def list_unit_names(hotel):
    return [unit["name"] for unit in hotel.load_resource("/units")["items"]]
