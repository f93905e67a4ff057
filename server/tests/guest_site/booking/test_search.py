import pytest

from tests.support.bills import CLEANING_FIELDS, create_extra
from tests.support.blocks import create_block
from tests.support.booking_page import (
    PAGE_PATH,
    STAY_QUERY,
    publish_page,
    update_listing,
    update_page,
)
from tests.support.feeds import build_airbnb_stay, connect_feed
from tests.support.guest_pages import parse_page, read_form_errors, read_page_text
from tests.support.rates import insert_day_rate
from tests.support.registration import save_tax_rate, set_up_registration
from tests.support.unit_groups import create_grouped_hotel

STAY_DATES = {"arrival": "2027-07-01", "departure": "2027-07-04"}


@pytest.fixture
def search(http_client):
    return lambda **params: http_client.get(PAGE_PATH, params=STAY_QUERY | params)


@pytest.fixture
def unit_a_only(hotel, published_page):
    update_listing(hotel, hotel.unit_b_id, isOffered=False)


def list_offers(response):
    """Return the title and the total of each offer."""
    return [
        (card.find(".//h3").text_content(), card.find(".//strong").text)
        for card in parse_page(response).find_class("offer-card")
    ]


def list_other_dates(response):
    """Return the arrival and the departure that each link searches for."""
    links = parse_page(response).xpath("//*[@class='other-dates']//a/@href")
    return [tuple(part[-5:] for part in link.split("&")[:2]) for link in links]


def test_offers_are_listed_cheapest_first(hotel, published_page, search, database):
    insert_day_rate(database, hotel.unit_a_id, "2027-07-02", price=300)

    assert list_offers(search()) == [("Unit B", "€450.00"), ("Unit A", "€500.00")]


def test_total_includes_cleaning_and_the_tax_by_age(hotel, published_page, search):
    create_extra(hotel, **CLEANING_FIELDS)
    set_up_registration(hotel)
    save_tax_rate(hotel, "2027-06-15", "2.00")

    response = search(children=2, age=[9, 3])

    # Two adults pay 2.50 a night, the older child half, and the younger one nothing.
    assert list_offers(response) == [("Unit B", "€508.75")]
    assert "Totals include €18.75 tourist tax" in read_page_text(response)


def test_extra_of_another_channel_is_left_out(hotel, unit_a_only, search):
    create_extra(hotel, **CLEANING_FIELDS, channelIds=[hotel.find_channel_id("Direct")])

    assert list_offers(search()) == [("Unit A", "€300.00")]


def test_hidden_unit_is_not_offered(unit_a_only, search):
    assert "Unit B" not in search().text


@pytest.mark.parametrize(
    ("day", "overrides", "expected"),
    [
        ("07-01", {"min_stay": 5}, "at least 5 nights"),
        ("07-01", {"closed_to_arrival": True}, "no arrivals on Thu 1 Jul"),
        ("07-04", {"closed_to_departure": True}, "no departures on Sun 4 Jul"),
        ("07-02", {"open": False}, "free on all of these nights"),
    ],
)
def test_restriction_is_obeyed_and_explained(
    hotel, unit_a_only, search, database, day, overrides, expected
):
    insert_day_rate(database, hotel.unit_a_id, f"2027-{day}", **overrides)

    response = search()

    assert list_offers(response) == []
    assert expected in read_page_text(response).replace(",", "")


def test_blocked_unit_is_not_offered(hotel, unit_a_only, search):
    create_block(hotel, "2027-07-03", "2027-07-03")

    assert list_offers(search()) == []


def test_unit_that_a_feed_has_booked_is_not_offered(hotel, unit_a_only, search):
    connect_feed(hotel).sync_events(build_airbnb_stay("07-03", "07-05"))

    assert list_offers(search()) == []


def test_full_property_offers_the_nearest_dates(hotel, unit_a_only, search):
    hotel.create_reservation(**STAY_DATES)

    assert list_other_dates(search()) == [("06-28", "07-01"), ("07-04", "07-07")]


def test_nearest_dates_keep_the_notice_period(hotel, unit_a_only, search):
    hotel.create_reservation(**STAY_DATES)
    update_page(hotel, noticeDays=20)

    assert list_other_dates(search()) == [("07-04", "07-07")]


def test_short_stay_is_offered_at_the_minimum_length(hotel, unit_a_only, search, database):
    insert_day_rate(database, hotel.unit_a_id, "2027-07-01", min_stay=5)

    assert ("07-01", "07-06") in list_other_dates(search())


def test_large_party_is_offered_several_units(published_page, search):
    response = search(adults=5)

    assert list_offers(response) == [("2 rooms or apartments", "€750.00")]
    assert "No single room or apartment sleeps 5" in read_page_text(response)


def test_large_party_is_offered_other_dates_in_several_units(hotel, published_page, search):
    hotel.create_reservation(**STAY_DATES)

    assert list_other_dates(search(adults=5)) == [("06-28", "07-01"), ("07-04", "07-07")]


def test_group_is_one_offer_that_names_its_last_unit(owner, search):
    hotel = create_grouped_hotel(owner)
    publish_page(hotel)
    hotel.create_reservation(**STAY_DATES)

    response = search()

    assert list_offers(response) == [("Doubles", "€330.00")]
    assert "1 left" in read_page_text(response)


def test_group_skips_its_cheapest_unit_if_that_is_restricted(owner, search, database):
    hotel = create_grouped_hotel(owner)
    publish_page(hotel)
    insert_day_rate(database, hotel.unit_a_id, "2027-07-01", min_stay=5)

    assert list_offers(search()) == [("Doubles", "€330.00")]


def test_group_compares_its_units_with_their_automatic_extras(owner, search):
    hotel = create_grouped_hotel(owner)
    publish_page(hotel)
    create_extra(hotel, **CLEANING_FIELDS, unitIds=[hotel.unit_a_id])

    assert list_offers(search()) == [("Doubles", "€330.00")]


def test_page_without_offered_units_says_that_nothing_fits(hotel, unit_a_only, search):
    update_listing(hotel, hotel.unit_a_id, isOffered=False)

    assert "Nothing fits these dates" in read_page_text(search())


@pytest.mark.parametrize(
    ("params", "expected"),
    [
        ({"arrival": "2027-06-09"}, {"arrival": "This day has passed."}),
        ({"arrival": "2027-06-11"}, {"arrival": "This is too soon to book online."}),
        ({"arrival": "2029-07-01"}, {"arrival": "You can book up to two years ahead."}),
        ({"arrival": "soon"}, {"arrival": "Please check this entry."}),
        ({"departure": ""}, {"departure": "This is required."}),
        ({"departure": "2027-07-01"}, {"departure": "Choose a day after your arrival."}),
        ({"departure": "2027-09-01"}, {"departure": "For more than 60 nights, please contact us."}),
        ({"adults": 0}, {"adults": "Please check this entry."}),
        ({"children": 2, "age": [9, ""]}, {"age1": "Choose the age on arrival."}),
    ],
)
def test_invalid_search_shows_its_error_at_the_field(hotel, search, params, expected):
    publish_page(hotel, noticeDays=2)

    assert read_form_errors(search(**params)) == expected
