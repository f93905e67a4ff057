"""The report is for May, which has 31 days. The property has units A and B."""

import pytest

from tests.support.blocks import create_block
from tests.support.clients import read_body
from tests.support.rates import insert_day_rate
from tests.support.registration import FACILITY_ID, put_report

pytestmark = pytest.mark.usefixtures("account")


@pytest.fixture
def may_stay(hotel):
    return hotel.create_reservation(arrival="2027-05-03", departure="2027-05-06")


def load_report(hotel):
    [report] = hotel.load_resource("/registration/monthly-report", {"month": "2027-05-01"})[
        "reports"
    ]
    return report


def send_figures(hotel, figures, **changes):
    read_body(put_report(hotel, **figures | changes))


def block_both_units(hotel, first_date, last_date):
    for unit_id in (hotel.unit_a_id, hotel.unit_b_id):
        create_block(hotel, first_date, last_date, unitId=unit_id)


def test_day_is_closed_only_if_every_unit_is_blocked(hotel):
    create_block(hotel, "2027-04-20", "2027-05-10")
    create_block(hotel, "2027-05-07", "2027-05-20", unitId=hotel.unit_b_id)

    assert load_report(hotel)["openDayCount"] == 27


def test_unit_that_is_closed_for_sale_opens_no_day(hotel, database):
    create_block(hotel, "2027-05-07", "2027-05-07")
    insert_day_rate(database, hotel.unit_b_id, "2027-05-07", open=False)

    assert load_report(hotel)["openDayCount"] == 30


def test_blocked_day_with_a_guest_is_open(hotel, may_stay):
    block_both_units(hotel, "2027-05-01", "2027-05-31")

    assert load_report(hotel)["openDayCount"] == 3


def test_month_that_is_blocked_throughout_is_temporarily_closed(hotel):
    block_both_units(hotel, "2027-05-01", "2027-05-31")

    report = load_report(hotel)

    assert (report["operatingStatus"], report["openDayCount"]) == (50, 0)


def test_later_change_proposes_a_correction_that_keeps_the_owners_figures(hotel, may_stay):
    send_figures(hotel, load_report(hotel), extraBedCount=2, openDayCount=20)

    hotel.apply_action(may_stay, "cancel")

    assert load_report(hotel)["correction"] == {
        "facilityId": FACILITY_ID,
        "operatingStatus": 12,
        "extraBedCount": 2,
        "soldNightCount": 0,
        "openDayCount": 20,
    }


def test_later_blocks_outdate_the_days_open(hotel):
    send_figures(hotel, load_report(hotel))

    block_both_units(hotel, "2027-05-01", "2027-05-10")

    assert load_report(hotel)["correction"]["openDayCount"] == 21


def test_figure_that_the_owner_overrode_does_not_outdate_the_report(hotel, may_stay):
    send_figures(hotel, load_report(hotel), soldNightCount=9)

    assert load_report(hotel)["correction"] is None


def test_change_during_the_review_outdates_the_report(hotel, may_stay):
    reviewed_report = load_report(hotel)
    hotel.update_reservation(may_stay, departure="2027-05-08")

    send_figures(hotel, reviewed_report)

    assert load_report(hotel)["correction"]["soldNightCount"] == 5


def test_request_without_the_counted_figures_is_compared_with_those_of_its_time(hotel, may_stay):
    put_report(hotel, soldNightCount=9)

    assert load_report(hotel)["correction"] is None


def test_undone_change_leaves_the_report_current(hotel, may_stay):
    send_figures(hotel, load_report(hotel))
    extended_stay = hotel.update_reservation(may_stay, departure="2027-05-08")

    hotel.update_reservation(extended_stay, departure="2027-05-06")

    assert load_report(hotel)["correction"] is None


def test_sent_correction_makes_the_report_current(hotel, may_stay):
    send_figures(hotel, load_report(hotel))
    hotel.apply_action(may_stay, "cancel")

    send_figures(hotel, load_report(hotel)["correction"])

    assert load_report(hotel)["correction"] is None
