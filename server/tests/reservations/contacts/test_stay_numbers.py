from tests.reservations.contacts.support import APRIL_DATES, MAY_DATES


def test_a_stay_is_numbered_after_the_earlier_stays_of_its_main_guest(hotel):
    contact_id = hotel.create_reservation(**APRIL_DATES)["contactId"]
    hotel.create_reservation(**MAY_DATES, contactId=contact_id)

    assert hotel.create_reservation(contactId=contact_id)["stayNumber"] == 3


def test_a_later_stay_does_not_raise_the_number(hotel):
    earlier = hotel.create_reservation(**MAY_DATES)
    hotel.create_reservation(contactId=earlier["contactId"])

    assert hotel.reload_reservation(earlier)["stayNumber"] == 1


def test_a_cancellation_is_not_counted(hotel):
    cancelled = hotel.apply_action(hotel.create_reservation(**MAY_DATES), "cancel")

    assert hotel.create_reservation(contactId=cancelled["contactId"])["stayNumber"] == 1


def test_two_units_with_one_arrival_are_one_stay(hotel):
    contact_id = hotel.create_reservation(**MAY_DATES)["contactId"]
    hotel.create_reservation(**MAY_DATES, contactId=contact_id, unitId=hotel.unit_b_id)

    assert hotel.create_reservation(contactId=contact_id)["stayNumber"] == 2


def test_a_stay_as_a_companion_is_counted(hotel):
    hotel.add_guest(hotel.create_reservation(**MAY_DATES), firstName="Jonas")
    [contact] = hotel.load_resource("/contacts", {"q": "jonas"})["items"]

    reservation = hotel.create_reservation(contactId=contact["id"], mainGuestName=contact["name"])

    assert reservation["stayNumber"] == 2
