"""Each file in `dumps/` holds the same hotel, as the revision in its name stored it."""

from collections import Counter
from pathlib import Path

import pytest
from sqlalchemy import select

from keyrack.core.database import create_blocking_engine
from keyrack.core.tables import Base
from keyrack.models.reservations import Reservation
from tests.migrations.upgrades import create_upgraded_database, sign_in_owner
from tests.support.clients import read_body
from tests.support.databases import count_rows
from tests.support.hotel import load_hotel

DUMP_FILES = sorted(Path(__file__).with_name("dumps").glob("*.sql"))
EXPORT_PATH = "/ical/toQUztfKUj7oX9AXJBYR1hBcMRGH7c2n.ics"


@pytest.fixture(scope="module", params=DUMP_FILES, ids=lambda file: file.stem)
def dump_file(request):
    return request.param


@pytest.fixture
def hotel(anonymous):
    owner = sign_in_owner(anonymous, "owner@example.com")
    [property] = read_body(owner.get("/properties"))["items"]
    return load_hotel(owner, property["id"])


def find_reservation(hotel, guest_name):
    [summary] = hotel.load_resource("/reservations", {"q": guest_name})["items"]
    return hotel.reload_reservation(summary)


def test_upgrade_loses_no_row(dump_file, upgraded_database_url):
    inserts = [line for line in dump_file.read_text().splitlines() if line.startswith("INSERT")]
    expected_counts = Counter(line.split()[2].removeprefix("public.") for line in inserts)

    with create_blocking_engine(upgraded_database_url).connect() as connection:
        tables = Base.metadata.sorted_tables
        row_counts = Counter({table.name: count_rows(connection, table) for table in tables})

    assert row_counts >= expected_counts


def test_upgraded_stay_in_the_house_also_owes_tax_for_its_unlisted_guest(hotel):
    reservation = find_reservation(hotel, "Hoffmann")

    assert (reservation["balance"], reservation["touristTax"]["unlistedAmount"]) == (
        "202.52",
        "6.26",
    )


def test_upgraded_guest_has_a_readable_document_number(hotel):
    [listed_guest] = find_reservation(hotel, "Hoffmann")["guests"]

    guest = read_body(hotel.owner.get(f"/guests/{listed_guest['id']}"))

    assert guest["documentNumber"] == "C01X00T47"


def test_upgraded_nights_count_in_the_statistics(hotel):
    statistics = hotel.load_resource("/stats", {"from": "2027-06-10", "to": "2027-06-11"})

    assert (statistics["soldNights"], statistics["revenue"]) == (3, "540.00")


def test_upgraded_own_booking_is_read_after_a_sign_in(hotel):
    notifications = read_body(hotel.owner.get("/notifications"))["items"]

    assert [item["read"] for item in notifications if item["kind"] == "new"] == [True]


def test_upgraded_feed_keeps_its_export_url(anonymous):
    assert "DTSTART;VALUE=DATE:20270610" in anonymous.get(EXPORT_PATH).text


@pytest.mark.parametrize(("guest_name", "expected"), [("Novak", True), ("Weber", False)])
def test_upgrade_marks_only_stays_imported_after_their_end(hotel, guest_name, expected):
    """Both were imported and are checked out, but Weber was checked out in Keyrack."""
    assert find_reservation(hotel, guest_name)["paymentsUnknown"] is expected


def test_upgrade_marks_stays_imported_without_a_booking_date(hotel):
    """May has one stay that was booked 10 days ahead, and one without a booking date."""
    statistics = hotel.load_resource("/stats", {"from": "2027-05-01", "to": "2027-05-31"})

    assert statistics["averageLeadTimeDays"] == 10.0


def test_upgrade_marks_only_an_imported_airbnb_price_as_a_payout():
    """The dump's own stay with a confirmation code came from a feed."""
    extra_sql = """
        UPDATE public.reservation SET external_reference = 'HMABCD1234'
        WHERE main_guest_name ~ 'Novak'
    """
    query = select(Reservation.external_reference).where(Reservation.price_is_payout)

    with (
        create_upgraded_database(DUMP_FILES[0], extra_sql) as database_url,
        create_blocking_engine(database_url).connect() as connection,
    ):
        assert connection.scalars(query).all() == ["HMABCD1234"]


def test_upgrade_marks_only_the_feed_stay_without_a_guest_as_unnamed(hotel):
    reservations = hotel.load_resource("/reservations")["items"]

    assert [item["mainGuestName"] for item in reservations if item["isUnnamed"]] == ["Airbnb"]


def test_upgrade_gives_each_channel_its_site(hotel):
    sites = {item["name"]: item["site"] for item in hotel.load_resource("/channels")["items"]}

    assert sites == {"Direct": "other", "Airbnb": "airbnb", "Booking.com": "booking_com"}
