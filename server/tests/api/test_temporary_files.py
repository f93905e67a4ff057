"""Neither an upload nor a download leaves readable data in a temporary file."""

import tempfile

import pytest

from keyrack.reports.exports import csv_files
from tests.integrations.imports.support import load_preview
from tests.support.clients import read_body
from tests.support.documents import (
    PASSPORT_GUEST,
    create_blank_image,
    list_stored_files,
    post_photo,
    put_copy,
    take_photo,
)
from tests.support.statistics import JUNE

LARGE_FILE_SIZE_BYTES = 2 * 1024 * 1024


@pytest.fixture
def without_temporary_directory(monkeypatch, tmp_path):
    """Make the creation of any temporary file fail."""
    monkeypatch.setattr(tempfile, "tempdir", str(tmp_path / "missing"))


def test_scanned_photo_stays_in_memory(hotel, without_temporary_directory):
    photo = take_photo().ljust(LARGE_FILE_SIZE_BYTES)

    assert read_body(post_photo(hotel, photo))["guest"] == PASSPORT_GUEST


def test_copied_photo_stays_in_memory(hotel, settings, without_temporary_directory):
    guest = hotel.add_guest(hotel.create_reservation())
    photo = create_blank_image().ljust(LARGE_FILE_SIZE_BYTES)

    read_body(put_copy(hotel, guest, photo))

    assert len(list_stored_files(settings)) == 1


def test_imported_file_stays_in_memory(hotel, without_temporary_directory):
    row = "Lena Hoffmann," + "a" * 10_000 + "\n"
    content = "Guest,Note\n" + row * (LARGE_FILE_SIZE_BYTES // len(row))

    assert len(load_preview(hotel, content)["columns"]) == 2


def test_export_is_encrypted_in_its_temporary_file(hotel, monkeypatch, tmp_path):
    file_path = tmp_path / "export"
    monkeypatch.setattr(csv_files, "TemporaryFile", lambda: file_path.open("w+b"))
    hotel.create_reservation(mainGuestName="Lena Hoffmann")

    response = hotel.owner.get("/exports/reservations", {"propertyId": hotel.id, **JUNE})

    assert b"Lena Hoffmann" in response.content
    assert b"Lena Hoffmann" not in file_path.read_bytes()
