from base64 import b64decode
from io import BytesIO

import pytest
import zxingcpp
from PIL import Image

from tests.inventory.units.support import deactivate_unit
from tests.support.bill_documents import save_profile
from tests.support.booking_page import (
    PAGE_PATH,
    add_photo,
    build_selection_query,
    load_page,
    post_details,
    publish_page,
    put_page,
    update_listing,
    update_page,
)
from tests.support.clients import read_field_errors
from tests.support.guest_pages import read_page_text
from tests.support.hotel import create_hotel
from tests.support.unit_groups import create_unit_group


def list_website_channels(hotel):
    return [item for item in hotel.load_resource("/channels")["items"] if item["site"] == "website"]


def test_page_is_off_by_default(hotel, http_client):
    page = load_page(hotel)

    assert (page["isEnabled"], http_client.get(page["url"]).status_code) == (False, 404)


def test_enabling_needs_no_other_field(hotel, http_client):
    page = update_page(hotel, isEnabled=True)

    assert "Unit A" in read_page_text(http_client.get(page["url"]))


def test_disabled_page_looks_like_an_unknown_one(hotel, published_page, http_client):
    update_page(hotel, isEnabled=False)

    assert http_client.get(PAGE_PATH).text == http_client.get("/book/unknown").text


def test_enabling_twice_creates_one_channel_without_commission(hotel):
    update_page(hotel, isEnabled=True)
    update_page(hotel, isEnabled=True)

    [channel] = list_website_channels(hotel)
    assert (channel["name"], channel["commissionPct"]) == ("Website", "0.00")


def test_enabling_adopts_a_channel_that_is_already_named_website(hotel):
    channel = hotel.owner.post("/channels", {"propertyId": hotel.id, "name": "website"}).json()

    update_page(hotel, isEnabled=True)

    assert [item["id"] for item in list_website_channels(hotel)] == [channel["id"]]


@pytest.mark.parametrize(("name", "expected"), [("Hiša Črt & Co.", "hisa-crt-co"), ("東京", None)])
def test_proposed_slug_follows_the_name(owner, name, expected):
    hotel = create_hotel(owner, name=name)

    assert load_page(hotel)["slug"] == (expected or hotel.id[:8])


def test_property_with_the_same_name_is_proposed_another_slug(published_page, non_member):
    hotel = create_hotel(non_member)

    assert update_page(hotel, isEnabled=True)["slug"] == f"vila-jezero-{hotel.id[:8]}"


def test_slug_of_another_property_is_refused(published_page, other_hotel):
    assert read_field_errors(put_page(other_hotel, slug="vila-jezero")) == {"slug": "slug_taken"}


@pytest.mark.parametrize("slug", ["ab", "Vila", "vila jezero", "vila--jezero", "preview.1"])
def test_malformed_slug_is_refused(hotel, slug):
    assert "slug" in read_field_errors(put_page(hotel, slug=slug))


def test_edit_keeps_omitted_fields_and_languages(hotel):
    update_page(hotel, noticeDays=2, headline={"en": "By the lake", "de": "Am See", "it": "Lago"})

    page = update_page(hotel, headline={"de": "Direkt am See", "it": ""})

    assert (page["noticeDays"], page["headline"]) == (
        2,
        {"en": "By the lake", "de": "Direkt am See"},
    )


def test_qr_code_encodes_the_url(hotel):
    page = load_page(hotel)

    image = Image.open(BytesIO(b64decode(page["qrCodeUri"].partition(",")[2])))

    assert zxingcpp.read_barcode(image.convert("L")).text == page["url"]


def test_open_steps_name_what_is_missing(hotel):
    page = update_page(hotel, depositPct="30")

    assert page["openSteps"] == ["reply_address", "seller", "iban", "photos"]


def test_complete_page_has_no_open_step(hotel):
    publish_page(hotel, depositPct="30")
    save_profile(hotel)
    add_photo(hotel)

    assert load_page(hotel)["openSteps"] == []


def test_preview_shows_a_disabled_page_to_no_search_engine(hotel, http_client):
    response = http_client.get(load_page(hotel)["previewUrl"])

    assert "This is a preview" in read_page_text(response)
    assert response.headers["X-Robots-Tag"] == "noindex"


def test_preview_mails_no_link(hotel, published_page, deliver_mail):
    response = post_details(hotel, path=load_page(hotel)["previewUrl"])

    assert (response.status_code, deliver_mail()) == (409, [])


def test_preview_expires_after_a_day(hotel, http_client, clock):
    url = load_page(hotel)["previewUrl"]
    clock.advance_time(days=1)

    assert http_client.get(url).status_code == 404


def test_preview_address_fits_no_other_property(hotel, other_hotel, http_client):
    url = load_page(hotel)["previewUrl"]

    other_url = url.replace(hotel.id.replace("-", ""), other_hotel.id.replace("-", ""))

    assert http_client.get(other_url).status_code == 404


def test_page_without_a_reply_address_asks_to_make_contact(hotel, http_client):
    update_page(hotel, isEnabled=True)

    response = http_client.get(f"{PAGE_PATH}/details", params=build_selection_query(hotel))

    assert "Please contact us to book" in read_page_text(response)


def test_group_is_one_listing_with_the_text_and_photos_of_its_units(hotel):
    update_listing(hotel, hotel.unit_b_id, title={"en": "Lake view"})
    photo = add_photo(hotel, unitId=hotel.unit_b_id)

    create_unit_group(hotel)

    [listing] = load_page(hotel)["listings"]
    assert (listing["name"], listing["title"]) == ("Doubles", {"en": "Lake view"})
    assert listing["photos"] == [photo]


def test_group_keeps_the_text_and_photos_of_a_deactivated_unit(hotel):
    create_unit_group(hotel)
    update_listing(hotel, hotel.unit_a_id, title={"en": "Lake view"})
    photo = add_photo(hotel, unitId=hotel.unit_a_id)

    deactivate_unit(hotel, hotel.unit_a_id)

    [listing] = load_page(hotel)["listings"]
    assert (listing["unitCount"], listing["title"]) == (1, {"en": "Lake view"})
    assert listing["photos"] == [photo]


def test_hidden_units_stay_hidden_when_their_group_is_dissolved(hotel):
    group = create_unit_group(hotel)
    update_listing(hotel, hotel.unit_a_id, isOffered=False)

    hotel.owner.delete(f"/unit-groups/{group['id']}")

    assert [item["offeredUnitCount"] for item in load_page(hotel)["listings"]] == [0, 0]


def test_hidden_unit_can_be_offered_again(hotel):
    update_listing(hotel, hotel.unit_a_id, isOffered=False)

    update_listing(hotel, hotel.unit_a_id, isOffered=True)

    assert load_page(hotel)["listings"][0]["offeredUnitCount"] == 1
