"""Validates requests against AJPES's XSD files, which are not part of this repository."""

import os
from pathlib import Path

import pytest
from lxml import etree

from keyrack.models.guests import DocumentKind
from tests.support.registration import put_report, register_guest, remove_guest, set_up_registration


def load_schema(file_name):
    if "SAMPLES_DIRECTORY" not in os.environ:
        pytest.skip("SAMPLES_DIRECTORY is not set.")
    return etree.XMLSchema(file=Path(os.environ["SAMPLES_DIRECTORY"], "eturizem", file_name))


def find_last_element(eturizem, tag):
    return etree.fromstring(eturizem.envelopes[-1]).find(f".//{tag}")


def read_valid_guest_row(eturizem):
    payload = find_last_element(eturizem, "knjigaGostov")
    load_schema("GuestBookSchema.xsd").assertValid(payload)
    return payload.find("row")


def test_name_with_markup_and_diacritics_is_valid(hotel, reservation, eturizem):
    last_name = 'Kovačič & <Sinovi> "Ž"'

    register_guest(hotel, hotel.add_guest(reservation, lastName=last_name))

    assert read_valid_guest_row(eturizem).get("pri") == last_name


def test_every_document_has_distinct_valid_code(hotel, reservation, eturizem):
    documents = [{"documentType": "passport"}, {"documentType": "id_card"}]
    documents += [{"documentType": "other", "documentKind": kind} for kind in DocumentKind]

    codes = []
    for fields in documents:
        guest = register_guest(hotel, hotel.add_guest(reservation, **fields))
        codes.append(read_valid_guest_row(eturizem).get("vrstaDok"))
        remove_guest(hotel, guest)

    assert codes == list("PIVFHOUL")


def test_correction_is_valid(hotel, reservation, registered_guest, eturizem, send_queued_records):
    hotel.update_reservation(reservation, departure="2027-06-15")
    send_queued_records()

    assert read_valid_guest_row(eturizem).get("casOdhoda") == "2027-06-15T00:00:00"


def test_cancellation_is_valid(hotel, registered_guest, eturizem, send_queued_records):
    remove_guest(hotel, registered_guest)
    send_queued_records()

    assert read_valid_guest_row(eturizem).get("status") == "2"


def test_monthly_report_is_valid(hotel, account, eturizem):
    put_report(hotel)

    payload = find_last_element(eturizem, "knjigaGostovMesecnoPorocilo")
    assert load_schema("GuestBookMRschema.xsd").validate(payload)


def test_password_with_markup_is_escaped(hotel, guest, eturizem):
    set_up_registration(hotel, password=" <č&> ")

    register_guest(hotel, guest)

    assert find_last_element(eturizem, "{http://www.ajpes.si/eturizem/}pwd").text == " <č&> "
