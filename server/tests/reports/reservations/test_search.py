import pytest

from keyrack.reports.reservations import search
from tests.support.reservations import list_guest_names


@pytest.mark.parametrize("search_text", ["ziga", "KOVAČIČ", "kovacic ziga", "Kovačič, Ž", "88123"])
def test_search_ignores_case_accents_and_word_order(hotel, search_text):
    hotel.create_reservation(mainGuestName="Žiga Kovačič", externalReference="4488123")
    hotel.create_reservation(mainGuestName="Lena Hoffmann", unitId=hotel.unit_b_id)

    assert list_guest_names(hotel, {"q": search_text}) == ["Žiga Kovačič"]


def test_search_matches_reference(hotel):
    reservation = hotel.create_reservation(mainGuestName="Expected")
    hotel.create_reservation(unitId=hotel.unit_b_id)

    assert list_guest_names(hotel, {"q": reservation["reference"].lower()}) == ["Expected"]


def test_search_matches_listed_guest(hotel):
    hotel.add_guest(hotel.create_reservation(), firstName="Jonas", lastName="Müller")

    assert list_guest_names(hotel, {"q": "muller"}) == ["Lena Hoffmann"]


@pytest.mark.parametrize("search_text", ["%", "_", "\\", "％", "' OR 1=1 --"])
def test_search_treats_wildcards_as_text(hotel, search_text):
    hotel.create_reservation()

    assert list_guest_names(hotel, {"q": search_text}) == []


@pytest.mark.parametrize(
    ("search_text", "max_search_count", "expected"),
    [("Lena", 1, (1, True)), ("Lena", 2, (2, False)), ("", 1, (2, False))],
)
def test_count_is_capped_only_for_search_above_limit(
    hotel, monkeypatch, search_text, max_search_count, expected
):
    monkeypatch.setattr(search, "MAX_SEARCH_COUNT", max_search_count)
    hotel.create_reservation()
    hotel.create_reservation(unitId=hotel.unit_b_id)

    page = hotel.load_resource("/reservations", {"q": search_text, "limit": 1})

    assert (page["totalCount"], page["isCountCapped"]) == expected
