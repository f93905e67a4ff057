"""The reservation list and the guest directory find a person by the same keys."""

import pytest
from sqlalchemy import func, select

from keyrack.core.spelling import (
    ROMANIZATIONS,
    romanize_serbian_text,
    romanize_text,
    shorten_digraphs,
)
from tests.integrations.imports.support import import_content
from tests.reservations.contacts.support import MAY_DATES, list_contacts
from tests.support.reservations import list_guest_names


def search_names(hotel, search_text):
    """Return the names that both searches find."""
    names = sorted(list_guest_names(hotel, {"q": search_text}))
    assert sorted(contact["name"] for contact in list_contacts(hotel, search_text)) == names
    return names


@pytest.mark.parametrize(
    ("name", "other_spelling"),
    [
        ("Jörg Müller", "JOERG MUELLER"),
        ("Jörg Müller", "Jorg Muller"),
        ("Sean O'Hara", "Sean OHara"),
        ("Sean O’Hara", "Sean O'Hara"),
        ("Ana Đorđević", "Ana Djordjevic"),
        ("Ana Dordevic", "Ana Djordjevic"),
        ("Νίκος Παππάς", "ΝΙΚΟΣ ΠΑΠΠΑΣ"),
        ("Ελευθερία Παππά", "Eleftheria Pappa"),
        ("Юлия Жукова", "IULIIA ZHUKOVA"),
        ("Милош Живковић", "Miloš Živković"),
        ("Милош", "MILOS"),
        ("Søren Åström", "Soeren Aastroem"),
        ("Aino Jääskeläinen", "AINO JAEAESKELAEINEN"),
        ("Łucja Weiß", "Lucja Weiss"),
        ("Anne-Marie Roux", "Anne Marie Roux"),
    ],
)
def test_each_spelling_of_a_name_finds_the_other(hotel, name, other_spelling):
    hotel.create_reservation(mainGuestName=name)
    hotel.create_reservation(**MAY_DATES, mainGuestName=other_spelling)

    assert [len(search_names(hotel, text)) for text in (name, other_spelling)] == [2, 2]


def test_imported_guests_are_found_by_spelling_phone_and_email(hotel):
    unit_name = hotel.load_resource("/units")["items"][0]["name"]
    rows = [
        "Guest,Room,Arrival,Departure,Phone,E-mail",
        f"Jürgen Müller,{unit_name},2027-11-01,2027-11-02,+386 41 555 001,first@example.com",
        f"Maeve O'Hara,{unit_name},2027-11-02,2027-11-03,,",
        f"Mila Đorđević,{unit_name},2027-11-03,2027-11-04,,",
        f"Κώστας Παππάς,{unit_name},2027-11-04,2027-11-05,,",
    ]
    expected = {
        "Mueller": ["Jürgen Müller"],
        "OHara": ["Maeve O'Hara"],
        "Djordjevic": ["Mila Đorđević"],
        "ΠΑΠΠΑΣ": ["Κώστας Παππάς"],
        "555 001": ["Jürgen Müller"],
        "first@example.com": ["Jürgen Müller"],
    }

    import_content(hotel, "\n".join(rows).encode())

    assert {text: search_names(hotel, text) for text in expected} == expected


def test_each_start_of_a_name_finds_it(hotel):
    hotel.create_reservation(mainGuestName="Samuel Bauer")

    results = [search_names(hotel, "Samuel Bauer"[:end]) for end in range(1, 13)]

    assert results == [["Samuel Bauer"]] * 12


def test_a_short_name_keeps_its_digraph(hotel):
    hotel.create_reservation(mainGuestName="Joe Carter")
    hotel.create_reservation(**MAY_DATES, mainGuestName="John Carter")

    assert search_names(hotel, "Joe") == ["Joe Carter"]


@pytest.mark.parametrize("phone", ["+386 41 555 001", "041/555-001", "+386 (0)41 555 001"])
def test_a_phone_number_is_found_in_national_and_international_form(hotel, phone):
    hotel.create_reservation(phone=phone)
    hotel.create_reservation(**MAY_DATES, mainGuestName="Ana Novak", phone="+386 31 555 002")
    forms = ["555 001", "041 555 001", "+38641555001", "00386 41 555 001", "38641555001"]

    assert [search_names(hotel, form) for form in forms] == [["Lena Hoffmann"]] * len(forms)


@pytest.mark.parametrize("search_text", ["First.One@Example.com", "first.one@", "@example.com"])
def test_an_email_address_is_found(hotel, search_text):
    hotel.create_reservation(email="first.one@example.com")
    hotel.create_reservation(**MAY_DATES, mainGuestName="Ana Novak", email="ana@example.org")

    assert search_names(hotel, search_text) == ["Lena Hoffmann"]


def test_a_name_does_not_match_the_domain_of_an_email_address(hotel):
    hotel.create_reservation(email="lhoffm.123456@guest.booking.com")

    assert search_names(hotel, "King") == []


def test_a_reference_is_found_without_its_hyphen(hotel):
    reference = hotel.create_reservation()["reference"]
    hotel.create_reservation(**MAY_DATES, mainGuestName="Ana Novak")

    assert list_guest_names(hotel, {"q": reference.replace("-", "")}) == ["Lena Hoffmann"]


@pytest.mark.parametrize("booking_number", ["0012345", "2027/15", "1234 5678", "4455-667788"])
def test_a_booking_number_that_looks_like_a_phone_number_is_found(hotel, booking_number):
    hotel.create_reservation(externalReference=booking_number)

    assert list_guest_names(hotel, {"q": booking_number}) == ["Lena Hoffmann"]


def test_the_database_spells_a_text_as_the_server_does(database):
    text = " ".join([*ROMANIZATIONS, *map(str.upper, ROMANIZATIONS), "İpek O´Neil-Bäuerle 김민준"])

    search_text = database.scalar(select(func.build_search_text(text, None, None)))

    spellings = f"{romanize_text(text)} {romanize_serbian_text(text)}"
    assert search_text == f"{spellings} {shorten_digraphs(spellings)}"
