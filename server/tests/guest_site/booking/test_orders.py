import re
from uuid import UUID

import pytest
from sqlalchemy import func, select

from keyrack.guest_site.booking.drafts import delete_expired_drafts
from keyrack.models.booking_page import BookingOrder
from tests.support.bills import CLEANING_FIELDS, create_extra
from tests.support.booking_page import (
    BOOKER_FIELDS,
    PAGE_PATH,
    STAY_QUERY,
    build_selection_query,
    build_two_unit_query,
    create_draft,
    list_reservations,
    place_order,
    post_details,
    publish_page,
    submit_form,
    submit_order,
    update_page,
)
from tests.support.guest_pages import parse_page, read_form_errors, read_page_text
from tests.support.hotel import create_hotel
from tests.support.notifications import list_notifications, list_pushes, register_device
from tests.support.registration import save_tax_rate, set_up_registration
from tests.support.unit_groups import create_grouped_hotel, create_unit_group


def build_extra_value(extra, quantity=1):
    return f"{UUID(extra['id']).hex}-{quantity}"


def find_link(message):
    return re.search(r"http\S+", message.get_content())[0]


def test_visitor_books_from_the_search_to_their_own_page(published_page, http_client, deliver_mail):
    results = submit_form(http_client, http_client.get(PAGE_PATH), **STAY_QUERY)
    submit_form(http_client, submit_form(http_client, results), **BOOKER_FIELDS)

    response = submit_form(http_client, http_client.get(find_link(deliver_mail()[0])))

    assert response.url.path.startswith("/stay/")
    assert "Unit A" in read_page_text(response)


def test_order_is_an_option_for_24_hours_under_the_channel_website(hotel, published_page):
    [reservation] = place_order(hotel)

    assert (reservation["status"], reservation["isBookingRequest"]) == ("tentative", True)
    assert (reservation["channelName"], reservation["holdUntil"]) == (
        "Website",
        "2027-06-11T10:00:00Z",
    )


def test_request_for_tonight_ends_with_its_night(hotel, published_page):
    query = build_selection_query(hotel, arrival="2027-06-10", departure="2027-06-11")

    [reservation] = place_order(hotel, query)

    assert reservation["holdUntil"] == "2027-06-10T22:00:00Z"


def test_instant_confirmation_makes_no_option(hotel):
    publish_page(hotel, confirmsInstantly=True)

    [reservation] = place_order(hotel)

    assert (reservation["status"], reservation["isBookingRequest"]) == ("confirmed", False)


def test_order_is_pushed_to_the_owner(hotel, published_page):
    register_device(hotel.owner)

    [reservation] = place_order(hotel)

    assert [push["reservationId"] for push in list_pushes(hotel.owner)] == [reservation["id"]]


def test_reservation_has_the_details_of_the_visitor(hotel, published_page):
    query = build_selection_query(hotel, hotel.unit_b_id, children=1, age=9)

    [reservation] = place_order(hotel, query, phone="+49 171 5550142", country="DE", message="Late")

    expected = {"mainGuestName": "Katrin Krüger", "email": "katrin@example.com", "childAges": [9]}
    expected |= {"phone": "+49 171 5550142", "guestCountry": "DE", "note": "Late"}
    assert {name: reservation[name] for name in expected} == expected


def test_bill_is_the_total_above_the_order_button(hotel, published_page, http_client):
    set_up_registration(hotel)
    save_tax_rate(hotel, "2027-06-15", "2.00")
    create_extra(hotel, **CLEANING_FIELDS)
    bike = create_extra(hotel, name="Bike", price="5", pricingUnit="per_item")
    extras = [build_extra_value(create_extra(hotel)), build_extra_value(bike, 3)]
    link_path = create_draft(hotel, build_selection_query(hotel, extra=extras))
    shown_total = parse_page(http_client.get(link_path)).find_class("amount")[0].text

    submit_order(hotel, link_path)

    # 300 for the nights, 40 for cleaning, 72 for breakfast, 15 for bikes and 15 of tax.
    assert (shown_total, list_reservations(hotel)[0]["billAmount"]) == ("€442.00", "442.00")


@pytest.mark.parametrize("is_instant", [False, True])
def test_order_ends_on_the_payment_code_of_the_deposit(hotel, is_instant):
    hotel.owner.put("/billing-profile", {"propertyId": hotel.id, "iban": "SI56263300012039086"})
    publish_page(hotel, depositPct="30", confirmsInstantly=is_instant)

    response = submit_order(hotel, create_draft(hotel))

    assert "€90.00" in read_page_text(response)
    assert parse_page(response).xpath("//img[starts-with(@src, 'data:image/svg')]")


def test_order_of_several_units_is_a_group(hotel, published_page):
    reservations = place_order(hotel, build_two_unit_query(hotel))

    assert [(item["unitName"], item["adults"]) for item in reservations] == [
        ("Unit A", 2),
        ("Unit B", 3),
    ]
    assert reservations[0]["groupId"] == reservations[1]["groupId"] is not None


def test_order_of_several_units_sends_one_notification(hotel, published_page):
    place_order(hotel, build_two_unit_query(hotel))

    [notification] = list_notifications(hotel.owner)

    assert notification["parameters"]["unitName"] == "Unit A, Unit B"


def test_group_pays_an_extra_per_guest_for_all_and_one_per_stay_once(hotel, published_page):
    parking = create_extra(hotel, name="Parking", price="10", pricingUnit="per_stay")
    extras = [build_extra_value(create_extra(hotel)), build_extra_value(parking)]

    reservations = place_order(hotel, build_two_unit_query(hotel) | {"extra": extras})

    assert [item["billAmount"] for item in reservations] == ["382.00", "558.00"]


def test_order_takes_another_unit_of_the_group_if_the_first_is_gone(owner):
    hotel = create_grouped_hotel(owner)
    publish_page(hotel)
    link_path = create_draft(hotel)
    hotel.create_reservation(arrival="2027-07-01", departure="2027-07-02")

    assert "Room 2" in read_page_text(submit_order(hotel, link_path))


def test_order_takes_the_unit_whose_previous_guest_leaves_on_arrival(owner):
    hotel = create_hotel(
        owner, units=[{"name": name, "maxGuests": 2, "basePrice": 100} for name in "AB"]
    )
    create_unit_group(hotel)
    publish_page(hotel)
    hotel.create_reservation(unitId=hotel.unit_b_id, arrival="2027-06-30", departure="2027-07-01")

    assert place_order(hotel)[0]["unitName"] == "B"


def test_order_recreates_a_deleted_channel(hotel, published_page):
    hotel.owner.delete(f"/channels/{hotel.find_channel_id('Website')}").raise_for_status()

    assert place_order(hotel)[0]["channelKind"] == "website"


def test_order_stores_the_accepted_terms_and_drops_the_draft_details(hotel, database):
    publish_page(hotel, terms={"en": "No parties."})

    place_order(hotel)

    order = database.scalar(select(BookingOrder))
    assert (order.total_amount, order.encrypted_booker) == (300, None)
    assert order.accepted_terms.endswith("No parties.")


def test_repeated_order_gives_the_same_booking(hotel, published_page, http_client):
    order_page = http_client.get(create_draft(hotel))

    urls = {submit_form(http_client, order_page).url for _ in range(2)}

    assert (len(urls), len(list_reservations(hotel))) == (1, 1)


def test_repeated_details_mail_the_same_link(hotel, published_page, deliver_mail):
    post_details(hotel)
    post_details(hotel)

    first_message, second_message = deliver_mail()

    assert find_link(first_message) == find_link(second_message)


def test_invalid_details_are_shown_again_with_their_errors(hotel, published_page):
    response = post_details(hotel, name=" ", email="katrin@", message="Late")

    assert read_form_errors(response).keys() == {"name", "email"}
    assert parse_page(response, 422).findtext(".//textarea") == "Late"


def test_expired_link_books_nothing_and_leads_back(hotel, published_page, http_client, clock):
    order_page = http_client.get(create_draft(hotel))
    clock.advance_time(minutes=30)

    response = submit_form(http_client, order_page)

    assert "Get a new link" in read_page_text(response, 410)
    assert list_reservations(hotel) == []


def test_link_of_a_disabled_page_books_nothing(hotel, published_page, http_client):
    order_page = http_client.get(create_draft(hotel))
    update_page(hotel, isEnabled=False)

    assert submit_form(http_client, order_page).status_code == 404


def test_cleanup_deletes_only_drafts(hotel, published_page, clock, run_job, database):
    create_draft(hotel, email="other@example.com")
    place_order(hotel)
    clock.advance_time(days=2)

    run_job(delete_expired_drafts)

    assert database.scalars(select(BookingOrder.status)).all() == ["placed"]


def test_orders_are_deleted_with_the_property(hotel, published_page, database):
    place_order(hotel)

    hotel.post_deletion().raise_for_status()

    assert database.scalar(select(func.count()).select_from(BookingOrder)) == 0
