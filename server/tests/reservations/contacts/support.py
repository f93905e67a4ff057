from tests.support.clients import read_body

APRIL_DATES = {"arrival": "2027-04-01", "departure": "2027-04-04"}
MAY_DATES = {"arrival": "2027-05-01", "departure": "2027-05-04"}
JULY_DATES = {"arrival": "2027-07-01", "departure": "2027-07-02"}
EMAIL = "lena@example.com"
PHONE = "+49 555 010 2030"
COMPANION = {"firstName": "Jonas", "birthDate": "2015-01-20", "documentNumber": "L9Z55K821"}


def list_contacts(hotel, search_text=""):
    return hotel.load_resource("/contacts", {"q": search_text})["items"]


def list_stay_counts(hotel):
    return sorted((contact["name"], contact["stayCount"]) for contact in list_contacts(hotel))


def load_contact(hotel, contact_id):
    return hotel.load_resource(f"/contacts/{contact_id}")


def update_contact(hotel, contact_id, **fields):
    return read_body(hotel.owner.put(f"/contacts/{contact_id}", fields))


def post_merge(hotel, contact_id, duplicate_id, headers=None):
    body = {"duplicateId": duplicate_id}
    return hotel.owner.post(f"/contacts/{contact_id}/merge", body, headers=headers)


def create_past_stay(hotel, dates=MAY_DATES, guests=({}, COMPANION), **fields):
    """Return a checked-out stay of Lena and Jonas Hoffmann."""
    reservation = hotel.create_reservation(**dates, **fields)
    for guest_fields in guests:
        hotel.add_guest(reservation, **guest_fields)
    checked_in = hotel.apply_action(hotel.reload_reservation(reservation), "check-in")
    return hotel.apply_action(checked_in, "check-out")
