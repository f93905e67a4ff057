"""What a bar and a unit's heading show besides the stay's name and dates."""

from tests.support.calendar import load_calendar
from tests.support.groups import create_group


def load_bar(hotel):
    [bar] = load_calendar(hotel)["units"][0]["stays"]
    return bar


def list_overdue_stays(hotel, *dates):
    return load_calendar(hotel, *dates)["units"][0]["overdueStays"]


def test_bar_refers_to_its_channel(hotel):
    hotel.create_reservation(channelId=hotel.find_channel_id("Booking.com"))

    channel = load_calendar(hotel)["channels"][load_bar(hotel)["channelIndex"]]

    assert channel == {"name": "Booking.com", "kind": "booking_com"}


def test_stay_with_a_balance_is_unpaid(hotel):
    hotel.add_payment(hotel.create_reservation(), amount="199.99")

    assert load_bar(hotel)["isUnpaid"] is True


def test_settled_stay_is_not_unpaid(hotel):
    hotel.add_payment(hotel.create_reservation(), amount="200.00")

    assert "isUnpaid" not in load_bar(hotel)


def test_option_is_not_unpaid(hotel):
    hotel.create_reservation(holdUntil="2027-06-10T20:00:00Z")

    assert "isUnpaid" not in load_bar(hotel)


def test_option_has_the_end_of_its_hold(hotel):
    hotel.create_reservation(holdUntil="2027-06-10T20:00:00Z")

    assert load_bar(hotel)["holdUntil"] == "2027-06-10T20:00:00+00:00"


def test_pinned_stay_is_marked(hotel):
    hotel.update_reservation(hotel.create_reservation(), isPinned=True)

    assert load_bar(hotel)["isPinned"] is True


def test_member_of_a_group_has_its_id(hotel):
    group = create_group(hotel)

    assert load_bar(hotel)["groupId"] == group["id"]


def test_stay_checked_in_after_its_departure_day_is_overdue_on_any_page(hotel):
    reservation = hotel.create_checked_in_reservation(arrival="2027-06-05", departure="2027-06-09")

    assert list_overdue_stays(hotel, "2027-07-01", "2027-07-14") == [
        {
            "reservationId": reservation["id"],
            "mainGuestName": "Lena Hoffmann",
            "departure": "2027-06-09",
        }
    ]


def test_stay_is_not_overdue_on_its_departure_day(hotel):
    hotel.create_checked_in_reservation(arrival="2027-06-05", departure="2027-06-10")

    assert list_overdue_stays(hotel) == []


def test_check_out_ends_the_overdue_mark(hotel):
    reservation = hotel.create_checked_in_reservation(arrival="2027-06-05", departure="2027-06-09")

    hotel.apply_action(reservation, "check-out")

    assert list_overdue_stays(hotel) == []
