"""The owner's requests for the booking page, and a visitor who fills in its forms."""

from io import BytesIO
from urllib.parse import urlsplit
from uuid import UUID

from PIL import Image
from sqlalchemy import select
from sqlalchemy.orm import Session

from keyrack.core.database import create_blocking_engine
from keyrack.guest_site.booking.drafts import build_order_token
from keyrack.models.booking_page import BookingOrder
from tests.support.clients import read_body
from tests.support.guest_messages import store_reply_address
from tests.support.guest_pages import parse_page

PAGE_PATH = "/book/vila-jezero"
STAY_QUERY = {"arrival": "2027-07-01", "departure": "2027-07-04", "adults": 2}
BOOKER_FIELDS = {"name": "Katrin Krüger", "email": "katrin@example.com"}


def put_page(hotel, **fields):
    return hotel.owner.put("/booking-page", {"propertyId": hotel.id, **fields})


def update_page(hotel, **fields):
    return read_body(put_page(hotel, **fields))


def load_page(hotel):
    return hotel.load_resource("/booking-page")


def update_listing(hotel, unit_id, **fields):
    hotel.owner.put(f"/booking-page/listings/{unit_id}", fields).raise_for_status()


def build_photo_file(size=(300, 200), color="teal", image_format="JPEG", **options):
    output = BytesIO()
    Image.new("RGB", size, color).save(output, image_format, **options)
    return output.getvalue()


def build_photo_request(hotel, content=None, **params):
    files = {"file": ("photo.jpg", content or build_photo_file())}
    return {"params": {"propertyId": hotel.id, **params}, "files": files}


def post_photo(hotel, content=None, **params):
    return hotel.owner.post("/booking-page/photos", **build_photo_request(hotel, content, **params))


def add_photo(hotel, content=None, **params):
    return read_body(post_photo(hotel, content, **params))


def get_context(hotel):
    return hotel.owner.http_client.app.state.context


def open_database(hotel):
    """For an access case, which has no fixture but `hotel`."""
    return Session(
        create_blocking_engine(get_context(hotel).settings.database_url.get_secret_value())
    )


def publish_page(hotel, **fields):
    """Enable a page that takes orders, and return its path."""
    with open_database(hotel) as database, database.begin():
        store_reply_address(database, hotel)
    return urlsplit(update_page(hotel, isEnabled=True, **fields)["url"]).path


def build_selection_query(hotel, unit_id=None, **params):
    """The whole party in unit A, unless the arguments say otherwise."""
    query = STAY_QUERY | params
    choice = f"{UUID(unit_id or hotel.unit_a_id).hex}-{query['adults']}-{query.get('children', 0)}"
    return {"choice": choice} | query


def submit_form(http_client, response, follow_redirects=True, **fields):
    """Send the last form of a page as a browser does, with `fields` in place of its values."""
    form = parse_page(response, response.status_code).forms[-1]
    values = {}
    for name, value in form.form_values():
        values.setdefault(name, []).append(value)
    argument = "data" if form.method == "POST" else "params"
    return http_client.request(
        form.method, form.action, follow_redirects=follow_redirects, **{argument: values | fields}
    )


def post_details(hotel, query=None, path=PAGE_PATH, **fields):
    http_client = hotel.owner.http_client
    response = http_client.get(f"{path}/details", params=query or build_selection_query(hotel))
    return submit_form(http_client, response, **BOOKER_FIELDS | fields)


def create_draft(hotel, query=None, **fields):
    """Return the path of the link that is mailed for a new draft."""
    with open_database(hotel) as database:
        earlier_ids = set(database.scalars(select(BookingOrder.id)))
        post_details(hotel, query, **fields).raise_for_status()
        [order_id] = set(database.scalars(select(BookingOrder.id))) - earlier_ids
    return f"{PAGE_PATH}/orders/{build_order_token(get_context(hotel), order_id)}"


def submit_order(hotel, link_path, **fields):
    http_client = hotel.owner.http_client
    return submit_form(http_client, http_client.get(link_path), **fields)


def list_reservations(hotel):
    return [
        hotel.reload_reservation(item) for item in hotel.load_resource("/reservations")["items"]
    ]


def place_order(hotel, query=None, **fields):
    """Book through the page, and return the new reservations by unit name."""
    earlier_ids = {item["id"] for item in hotel.load_resource("/reservations")["items"]}
    submit_order(hotel, create_draft(hotel, query, **fields)).raise_for_status()
    reservations = [item for item in list_reservations(hotel) if item["id"] not in earlier_ids]
    return sorted(reservations, key=lambda item: item["unitName"])


def build_two_unit_query(hotel):
    """Two adults in unit A, and three in unit B."""
    choice = f"{UUID(hotel.unit_a_id).hex}-2-0_{UUID(hotel.unit_b_id).hex}-3-0"
    return STAY_QUERY | {"adults": 5, "choice": choice}
