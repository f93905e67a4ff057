from io import BytesIO

import pytest
from PIL import Image

from keyrack.guest_site.assets import load_asset
from keyrack.guest_site.language import LANGUAGE_NAMES
from keyrack.pricing.extras import MAX_EXTRAS_PER_PROPERTY
from tests.support.bill_documents import save_profile
from tests.support.bills import CLEANING_FIELDS, create_extra
from tests.support.booking_page import (
    PAGE_PATH,
    STAY_QUERY,
    add_photo,
    build_selection_query,
    create_draft,
    load_page,
    publish_page,
    update_listing,
    update_page,
)
from tests.support.guest_pages import parse_page, read_page_text
from tests.support.hotel import create_hotel
from tests.support.registration import set_up_registration

MAX_PAGE_SIZE_BYTES = 100_000
MARKUP = '"><script>alert(1)</script>{{ 7 * 7 }}{name}'


def load_all_pages(hotel, http_client, language="en", **booker_fields):
    query = build_selection_query(hotel, lang=language)
    subpaths = [
        "",
        f"/units/{hotel.unit_a_id}",
        "/extras",
        "/details",
        "/sent",
        "/photos",
        "/terms",
    ]
    return [
        http_client.get(PAGE_PATH, params={"lang": language}),
        *(http_client.get(PAGE_PATH + subpath, params=query) for subpath in subpaths),
        http_client.get(create_draft(hotel, **booker_fields), params={"lang": language}),
    ]


def read_meta(response, name):
    return parse_page(response).xpath(f"//meta[@property='{name}']/@content")[0]


@pytest.mark.parametrize("language", LANGUAGE_NAMES)
def test_every_page_is_rendered_in_the_language(hotel, http_client, language):
    publish_page(hotel, depositPct="12.5", noticeDays=2, freeCancellationDays=7)
    create_extra(hotel, **CLEANING_FIELDS)
    create_extra(hotel)

    pages = map(parse_page, load_all_pages(hotel, http_client, language))

    assert {page.get("lang") for page in pages} == {language}


def test_no_page_has_a_script_a_cookie_or_a_link_to_another_host(
    hotel, published_page, http_client
):
    add_photo(hotel)

    for response in load_all_pages(hotel, http_client):
        page = parse_page(response)
        assert page.xpath("//script") == []
        assert "set-cookie" not in response.headers
        assert [link for _, _, link, _ in page.iterlinks() if "//" in link] == []


def test_texts_of_the_owner_and_the_visitor_stay_text(hotel, http_client):
    texts = {"en": MARKUP}
    publish_page(hotel, headline=texts, description=texts, terms=texts, registerDetails=MARKUP)
    update_listing(hotel, hotel.unit_a_id, title=texts, highlights=texts, description=texts)
    create_extra(hotel, name=MARKUP)

    for response in load_all_pages(hotel, http_client, name=MARKUP, message=MARKUP):
        assert parse_page(response).xpath("//script") == []
        assert MARKUP in read_page_text(response)


def test_pages_of_a_large_hotel_stay_under_100_kb_with_their_styles(owner, http_client):
    units = [{"name": f"Room {index:090}", "maxGuests": 2, "basePrice": 90} for index in range(50)]
    hotel = create_hotel(owner, units=units)
    publish_page(hotel, description={"en": "ž" * 2000}, terms={"en": "ž" * 8000})
    for index in range(MAX_EXTRAS_PER_PROPERTY):
        create_extra(hotel, name=f"Extra {index}")
    style_size = sum(len(load_asset(name).content) for name in ("site.css", "booking.css"))

    sizes = [len(response.content) for response in load_all_pages(hotel, http_client)]

    assert max(sizes) + style_size < MAX_PAGE_SIZE_BYTES


def test_further_offers_are_on_the_next_page(owner, http_client):
    units = [
        {"name": f"Room {index}", "maxGuests": 2, "basePrice": index} for index in range(1, 22)
    ]
    publish_page(create_hotel(owner, units=units))
    first_page = parse_page(http_client.get(PAGE_PATH, params=STAY_QUERY))

    response = http_client.get(first_page.xpath("//nav/a/@href")[0])

    assert parse_page(response).xpath("//h3/a/text()") == ["Room 21"]


def test_shared_link_shows_the_headline_and_the_cover(hotel, http_client):
    publish_page(hotel, headline={"en": "By the lake"})
    photo = add_photo(hotel)

    response = http_client.get(PAGE_PATH)

    assert read_meta(response, "og:title") == "By the lake · Vila Jezero"
    assert read_meta(response, "og:image") == photo["url"]


def test_page_without_photos_has_a_drawn_preview_image(published_page, http_client):
    response = http_client.get(read_meta(http_client.get(PAGE_PATH), "og:image"))

    assert Image.open(BytesIO(response.content)).size == (1200, 630)


@pytest.mark.parametrize(("language", "expected"), [("de", "Am See"), ("it", "By the lake")])
def test_owner_text_falls_back_to_english(hotel, http_client, language, expected):
    publish_page(hotel, headline={"de": "Am See", "en": "By the lake"})

    assert (
        parse_page(http_client.get(PAGE_PATH, params={"lang": language})).findtext(".//h1")
        == expected
    )


def test_footer_names_the_seller(hotel, http_client):
    publish_page(hotel, registrationNumber="1234567000")
    save_profile(hotel)

    text = read_page_text(http_client.get(PAGE_PATH))

    assert "Vila Jezero d.o.o., Župančičeva 12, 4260 Bled Registration no. 1234567000" in text


@pytest.mark.parametrize(
    ("day_count", "expected"), [(7, "Free cancellation until 24 June 2027"), (30, "No free cancel")]
)
def test_free_cancellation_is_promised_only_before_its_last_day(
    hotel, http_client, day_count, expected
):
    publish_page(hotel, freeCancellationDays=day_count)

    assert expected in read_page_text(http_client.get(PAGE_PATH, params=STAY_QUERY))


def test_hidden_unit_has_no_page(hotel, published_page, http_client):
    update_listing(hotel, hotel.unit_a_id, isOffered=False)

    assert http_client.get(f"{PAGE_PATH}/units/{hotel.unit_a_id}").status_code == 404


def test_only_optional_extras_that_are_not_hidden_are_offered_unticked(
    hotel, published_page, http_client
):
    create_extra(hotel, **CLEANING_FIELDS)
    create_extra(hotel, name="Breakfast")
    update_page(hotel, hiddenExtraIds=[create_extra(hotel, name="Damage")["id"]])

    page = parse_page(http_client.get(f"{PAGE_PATH}/extras", params=build_selection_query(hotel)))

    assert page.xpath("//*[@class='extras']//span/strong/text()") == ["Breakfast"]
    assert page.xpath("//*[@checked]") == []


def test_step_for_extras_is_skipped_without_any(hotel, published_page, http_client):
    response = http_client.get(f"{PAGE_PATH}/extras", params=build_selection_query(hotel))

    assert response.url.path == f"{PAGE_PATH}/details"


def test_changed_slug_moves_the_page(hotel, published_page, http_client):
    update_page(hotel, slug="by-the-lake")

    status_codes = [
        http_client.get(url).status_code for url in (PAGE_PATH, load_page(hotel)["url"])
    ]

    assert status_codes == [404, 200]


def test_tax_lines_of_children_name_their_reduction(hotel, published_page, http_client):
    set_up_registration(hotel)
    query = build_selection_query(hotel, hotel.unit_b_id, children=2, age=[3, 12])

    text = read_page_text(http_client.get(f"{published_page}/details", params=query))

    assert "Tourist tax at 50%, 3 × €1.56 €4.68 Tourist tax, exempt €0.00" in text
