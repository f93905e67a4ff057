from tests.support.clients import read_body


def put_cleaning_status(client, unit_id, status, headers=None, **fields):
    body = {"status": status, **fields}
    return client.put(f"/units/{unit_id}/cleaning-status", body, headers=headers)


def mark_clean(hotel, **fields):
    """Mark Unit A as clean, and return the cleaning."""
    response = put_cleaning_status(hotel.owner, hotel.unit_a_id, "clean", **fields)
    return read_body(response)["cleaning"]


def set_cleaning_note(hotel, reservation, note):
    path = f"/reservations/{reservation['id']}/cleaning-note"
    return read_body(hotel.owner.put(path, {"cleaningNote": note}))


def load_housekeeping(hotel):
    return hotel.load_resource("/housekeeping")


def list_dirty_units(hotel):
    items = load_housekeeping(hotel)["items"]
    return [item["unitName"] for item in items if item["status"] == "dirty"]


def update_property(hotel, **fields):
    return read_body(hotel.owner.put(f"/properties/{hotel.id}", fields))
