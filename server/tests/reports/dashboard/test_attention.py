from tests.support.blocks import create_block
from tests.support.dashboard import load_dashboard, read_guest_names
from tests.support.registration import set_up_registration

DEPARTING_TODAY = {"arrival": "2027-06-08", "departure": "2027-06-10"}
DEPARTING_YESTERDAY = {"arrival": "2027-06-08", "departure": "2027-06-09"}


def find_attention_item(hotel, kind):
    items = load_dashboard(hotel)["attentionItems"]
    return next((item for item in items if item["kind"] == kind), None)


def test_stays_on_schedule_need_no_attention(hotel):
    hotel.create_reservation()
    hotel.create_checked_in_reservation(arrival="2027-06-08", unitId=hotel.unit_b_id)

    assert load_dashboard(hotel)["attentionItems"] == []


def test_arrival_is_overdue_after_property_midnight(hotel, clock):
    hotel.create_reservation()

    clock.set_time("2027-06-10T22:00:00Z")

    assert read_guest_names(find_attention_item(hotel, "overdue_arrival")["stays"]) == [
        "Lena Hoffmann"
    ]


class TestStayPaidThroughChannel:
    def create_stay(self, hotel, **dates):
        hotel.create_reservation(channelId=hotel.find_channel_id("Airbnb"), **dates)

    def test_is_overdue_while_it_lasts(self, hotel):
        self.create_stay(hotel, arrival="2027-06-09", departure="2027-06-11")

        assert find_attention_item(hotel, "overdue_arrival")["count"] == 1

    def test_is_not_overdue_once_it_has_ended(self, hotel):
        self.create_stay(hotel, **DEPARTING_TODAY)

        assert find_attention_item(hotel, "overdue_arrival") is None

    def test_stays_overdue_where_guests_are_registered(self, hotel):
        set_up_registration(hotel)
        self.create_stay(hotel, **DEPARTING_TODAY)

        assert find_attention_item(hotel, "overdue_arrival")["count"] == 1


def test_no_show_is_not_overdue(hotel):
    hotel.apply_action(hotel.create_reservation(**DEPARTING_TODAY), "no-show")

    assert load_dashboard(hotel)["attentionItems"] == []


def test_item_counts_more_stays_than_it_lists(hotel):
    for index in range(51):
        month = f"{2020 + index // 12}-{index % 12 + 1:02}"
        hotel.create_reservation(arrival=f"{month}-01", departure=f"{month}-02")

    item = find_attention_item(hotel, "overdue_arrival")

    assert (item["count"], len(item["stays"])) == (51, 50)


def test_departure_is_overdue_from_next_day(hotel):
    hotel.create_checked_in_reservation(**DEPARTING_YESTERDAY, mainGuestName="Overdue")
    hotel.create_checked_in_reservation(**DEPARTING_TODAY, unitId=hotel.unit_b_id)

    assert read_guest_names(find_attention_item(hotel, "overdue_departure")["stays"]) == ["Overdue"]


def test_unpaid_part_is_due_on_departure_date(hotel):
    reservation = hotel.create_checked_in_reservation(**DEPARTING_TODAY, totalPrice="200")
    hotel.add_payment(reservation, amount="150")
    hotel.add_payment(reservation, amount="20", kind="refund")

    assert find_attention_item(hotel, "balance_due")["balances"] == {reservation["id"]: "70.00"}


def test_paid_stay_has_no_balance_due(hotel):
    reservation = hotel.create_checked_in_reservation(**DEPARTING_TODAY, totalPrice="200")
    hotel.add_payment(reservation, amount="200")

    assert find_attention_item(hotel, "balance_due") is None


def test_balance_of_overdue_departure_is_due(hotel):
    hotel.create_checked_in_reservation(**DEPARTING_YESTERDAY)

    assert find_attention_item(hotel, "balance_due")["count"] == 1


def test_another_date_has_no_items(hotel):
    hotel.create_reservation(arrival="2027-06-09")

    assert load_dashboard(hotel, date="2027-06-11")["attentionItems"] == []


def test_block_over_a_booked_night_needs_attention(hotel):
    hotel.create_reservation(arrival="2027-07-01", departure="2027-07-04")

    create_block(hotel, "2027-07-02", "2027-07-09")

    assert find_attention_item(hotel, "blocked_stay")["count"] == 1


def test_block_from_the_departure_day_needs_no_attention(hotel):
    hotel.create_reservation(arrival="2027-07-01", departure="2027-07-04")

    create_block(hotel, "2027-07-04", "2027-07-09")

    assert find_attention_item(hotel, "blocked_stay") is None


def test_blocked_stay_of_another_property_needs_no_attention(hotel, other_hotel):
    other_hotel.create_reservation(arrival="2027-07-01", departure="2027-07-04")

    create_block(other_hotel, "2027-07-02", "2027-07-09")

    assert find_attention_item(hotel, "blocked_stay") is None


def test_money_ranks_before_an_overdue_stay(hotel):
    hotel.create_checked_in_reservation(**DEPARTING_YESTERDAY)

    kinds = [item["kind"] for item in load_dashboard(hotel)["attentionItems"]]

    assert kinds == ["balance_due", "overdue_departure"]
