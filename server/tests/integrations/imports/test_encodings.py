import pytest

from tests.integrations.imports.support import (
    SHEET_ROW,
    build_csv,
    build_upload,
    load_preview,
    post_preview,
)
from tests.support.clients import read_error


def encode_names(encoding, *names):
    return build_csv(*(SHEET_ROW | {"Guest": name} for name in names)).encode(encoding)


def load_readings(hotel, content):
    return post_preview(hotel, content).json()["readings"]


def test_file_that_is_not_unicode_is_not_imported_without_its_encoding(hotel):
    upload = build_upload(hotel, encode_names("cp1252", "Hélène Roux"))

    assert read_error(hotel.owner.post("/imports", **upload)) == (422, "unknown_encoding")


def test_question_shows_a_name_in_each_encoding(hotel):
    readings = load_readings(hotel, encode_names("cp1252", "Hélène Roux"))

    assert (readings["windows-1252"], readings["windows-1250"]) == ("Hélène", "Hélčne")


def test_question_shows_the_name_on_which_encodings_differ(hotel):
    names = ["Müller", "Jörg", "Süß", "Hélène", "Bäcker", "Köhler", "Günter"]

    readings = load_readings(hotel, encode_names("cp1252", *names))

    assert "Hélčne" in readings["windows-1250"]


def test_encodings_with_equal_readings_are_offered_once(hotel):
    readings = load_readings(hotel, encode_names("cp1252", "Jörg Roux"))

    assert list(readings.values()).count("Jörg") == 1


def test_question_shows_that_a_stray_byte_garbles_a_utf_8_file(hotel):
    content = encode_names("utf-8", "Hélène", "Rene").replace(b"Rene", b"Ren\xe9")

    assert load_readings(hotel, content)["windows-1252"] == "René, HÃ©lÃ¨ne"


@pytest.mark.parametrize(
    ("encoding", "name"),
    [
        ("windows-1250", "Žiga Kovačič"),
        ("windows-1252", "Hélène Roux"),
        ("windows-1251", "Иван Петров"),
        ("macintosh", "Jörg Müller"),
    ],
)
def test_chosen_encoding_decodes_the_file(hotel, encoding, name):
    [row] = load_preview(hotel, encode_names(encoding, name), encoding=encoding)["rows"]

    assert row["mainGuestName"] == name


def test_file_that_contradicts_its_byte_order_mark_is_refused(hotel):
    content = b"\xef\xbb\xbf" + encode_names("cp1252", "Hélène Roux")

    assert read_error(post_preview(hotel, content)) == (422, "unreadable_file")
