"""A guest's visits to their own page, and the desk's side of the online check-in."""

from urllib.parse import urlsplit
from uuid import uuid4

from tests.support.clients import read_body
from tests.support.guest_pages import read_page_text

GUEST_FORM = {
    "first_name": "Lena",
    "last_name": "Hoffmann",
    "birth_day": "14",
    "birth_month": "3",
    "birth_year": "1988",
    "sex": "F",
    "nationality": "DE",
    "address_country": "DE",
    "document": "passport",
    "document_number": "C01X00T47",
}
FAMILY_FORMS = [
    {},
    {"first_name": "Jonas", "sex": "M", "document": "id_card", "document_number": "L9Z558K21"},
    {"first_name": "Mia", "birth_year": "2016", "document_number": "C7KK21P90"},
    {"first_name": "Ben", "birth_year": "2024", "document": "none", "document_number": ""},
]


def create_link(hotel, reservation):
    """Return the path of the guest's page."""
    body = read_body(hotel.owner.post(f"/reservations/{reservation['id']}/guest-link"))
    return urlsplit(body["url"]).path


def get_page(hotel, path, **params):
    return hotel.owner.http_client.get(path, params=params or None)


def read_stay_page(hotel, reservation, **params):
    return read_page_text(get_page(hotel, create_link(hotel, reservation), **params))


def post_guest_form(hotel, path, submission_id=None, params=None, headers=None, **fields):
    url = f"{path}/guests/{submission_id or uuid4()}"
    data = GUEST_FORM | fields
    return hotel.owner.http_client.post(url, data=data, params=params, headers=headers)


def list_submissions(hotel, reservation):
    path = f"/reservations/{reservation['id']}/guest-submissions"
    return read_body(hotel.owner.get(path))["items"]


def submit_guest(hotel, reservation, **fields):
    """Return the submission as the desk reads it."""
    post_guest_form(hotel, create_link(hotel, reservation), **fields).raise_for_status()
    return list_submissions(hotel, reservation)[-1]


def create_family_stay(hotel, **fields):
    return hotel.create_reservation(unitId=hotel.unit_b_id, adults=2, children=2, **fields)


def submit_family(hotel, reservation):
    return [submit_guest(hotel, reservation, **fields) for fields in FAMILY_FORMS]


def build_acceptance_body(submissions, **fields):
    items = [{"id": item["id"], "version": item["version"]} for item in submissions]
    return {"submissions": items, **fields}


def post_acceptance(hotel, reservation, submissions, **fields):
    path = f"/reservations/{reservation['id']}/guest-submissions/accept"
    return hotel.owner.post(path, build_acceptance_body(submissions, **fields))


def accept_submissions(hotel, reservation, submissions, **fields):
    return read_body(post_acceptance(hotel, reservation, submissions, **fields))


def put_host_profile(hotel, **fields):
    return hotel.owner.put("/host-profile", {"propertyId": hotel.id, **fields})
