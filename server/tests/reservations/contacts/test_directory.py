import pytest

from tests.reservations.contacts.support import JULY_DATES, MAY_DATES
from tests.support.clients import read_body


@pytest.fixture
def profile_path(hotel):
    """A person with 3 nights in May, 2 nights from today and a cancelled night in July."""
    contact_id = hotel.create_reservation(**MAY_DATES)["contactId"]
    hotel.create_reservation(contactId=contact_id)
    hotel.apply_action(hotel.create_reservation(**JULY_DATES, contactId=contact_id), "cancel")
    return f"/contacts/{contact_id}"


def list_page_values(hotel, path, field):
    """Return `field` of each item of the two pages that a limit of 2 gives."""
    first_page = hotel.load_resource(path, {"limit": 2})
    last_page = hotel.load_resource(path, {"limit": 2, "cursor": first_page["nextCursor"]})
    assert last_page["nextCursor"] is None
    return [item[field] for item in first_page["items"] + last_page["items"]]


@pytest.mark.parametrize(
    ("search_text", "expected_names"),
    [
        ("ŽIGA", ["Žiga Kovačič"]),
        ("kovacic zi", ["Žiga Kovačič"]),
        ("ziga hoffmann", []),
        ("%", []),
    ],
)
def test_search_ignores_case_accents_and_word_order(hotel, search_text, expected_names):
    hotel.create_reservation(mainGuestName="Žiga Kovačič")
    hotel.create_reservation(**MAY_DATES)

    contacts = hotel.load_resource("/contacts", {"q": search_text})["items"]

    assert [contact["name"] for contact in contacts] == expected_names


def test_the_directory_is_paged_from_the_newest_booking(hotel, clock):
    for name, dates in (("Ana", MAY_DATES), ("Cene", JULY_DATES), ("Blaž", {})):
        hotel.create_reservation(mainGuestName=name, **dates)
        clock.advance_time(minutes=1)

    assert list_page_values(hotel, "/contacts", "name") == ["Blaž", "Cene", "Ana"]


def test_totals_exclude_cancellations(hotel, profile_path):
    expected_totals = {
        "stayCount": 2,
        "earlierStayCount": 1,
        "nightCount": 5,
        "latestArrival": "2027-06-10",
        "revenue": "500.00",
    }

    assert hotel.load_resource(profile_path).items() >= expected_totals.items()


def test_a_person_with_only_a_cancellation_has_zero_totals(hotel):
    contact_id = hotel.apply_action(hotel.create_reservation(), "cancel")["contactId"]

    profile = hotel.load_resource(f"/contacts/{contact_id}")

    assert (profile["stayCount"], profile["latestArrival"], profile["revenue"]) == (0, None, "0.00")


def test_staff_get_no_revenue(staff, profile_path):
    profile = read_body(staff.get(profile_path))

    assert (profile["revenue"], profile["billTotal"]) == (None, None)


def test_the_amount_due_sums_the_unpaid_stays(hotel):
    earlier = hotel.create_reservation(**MAY_DATES)
    hotel.add_payment(hotel.create_reservation(contactId=earlier["contactId"]), amount="50.00")

    assert hotel.load_resource(f"/contacts/{earlier['contactId']}")["amountDue"] == "450.00"


def test_the_current_stay_is_the_next_one(hotel):
    contact_id = hotel.create_reservation(**MAY_DATES)["contactId"]
    hotel.create_reservation(**JULY_DATES, contactId=contact_id)
    next_stay = hotel.create_reservation(contactId=contact_id)

    current_stay = hotel.load_resource(f"/contacts/{contact_id}")["currentStay"]

    assert current_stay == {"id": next_stay["id"], "stayNumber": 2, "isActive": True}


def test_stays_are_paged_from_the_latest_arrival(hotel, profile_path):
    arrivals = list_page_values(hotel, f"{profile_path}/stays", "arrival")

    assert arrivals == ["2027-07-01", "2027-06-10", "2027-05-01"]


def test_a_listed_guest_has_the_stay_that_another_person_booked(hotel):
    reservation = hotel.create_reservation()
    hotel.add_guest(reservation, firstName="Jonas")
    [contact] = hotel.load_resource("/contacts", {"q": "jonas"})["items"]

    stays = hotel.load_resource(f"/contacts/{contact['id']}/stays")["items"]

    assert [stay["id"] for stay in stays] == [reservation["id"]]
