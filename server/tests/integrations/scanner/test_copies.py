from base64 import b64decode
from io import BytesIO

import pytest
from cryptography.fernet import InvalidToken
from PIL import Image

from keyrack.models.guests import DocumentCopy
from tests.support.clients import PASSWORD, read_body
from tests.support.databases import count_rows
from tests.support.documents import list_stored_files, post_photo, put_copy, store_copy, take_photo


def list_copies(hotel, guest):
    return read_body(hotel.owner.get("/document-copies", {"guestId": guest["id"]}))["items"]


def download_jpeg(hotel, copy):
    data_uri = read_body(hotel.owner.get(f"/document-copies/{copy['id']}"))["dataUri"]
    return b64decode(data_uri.removeprefix("data:image/jpeg;base64,"))


def test_scan_stores_nothing(hotel, database, settings):
    read_body(post_photo(hotel, take_photo()))

    assert (count_rows(database, DocumentCopy), list_stored_files(settings)) == (0, [])


@pytest.fixture
def copied_photo(hotel, guest):
    copy = read_body(put_copy(hotel, guest, take_photo()))
    return Image.open(BytesIO(download_jpeg(hotel, copy)))


def test_copy_is_rotated_by_its_exif_orientation(copied_photo):
    assert copied_photo.size == (1200, 1600)


def test_copy_has_no_metadata(copied_photo):
    assert dict(copied_photo.getexif()) == {}


def test_copy_is_stored_encrypted(hotel, guest, settings):
    jpeg = download_jpeg(hotel, store_copy(hotel, guest))

    [path] = list_stored_files(settings)
    assert jpeg[:16] not in path.read_bytes()


def test_encryption_key_alone_cannot_decrypt_a_file(hotel, guest, settings, http_client):
    store_copy(hotel, guest)
    [path] = list_stored_files(settings)

    with pytest.raises(InvalidToken):
        http_client.app.state.context.cipher.decrypt_bytes(path.read_bytes())


def test_copy_without_its_file_is_not_found(hotel, guest, settings):
    copy = store_copy(hotel, guest)
    list_stored_files(settings)[0].unlink()

    assert hotel.owner.get(f"/document-copies/{copy['id']}").status_code == 404


def test_copy_must_not_be_cached(hotel, guest):
    response = hotel.owner.get(f"/document-copies/{store_copy(hotel, guest)['id']}")

    assert response.headers["Cache-Control"] == "no-store"


def test_second_copy_replaces_the_first(hotel, guest):
    store_copy(hotel, guest)

    second_copy = store_copy(hotel, guest)

    assert list_copies(hotel, guest) == [second_copy]


def test_refused_upload_keeps_the_previous_copy(hotel, guest):
    copy = store_copy(hotel, guest)

    put_copy(hotel, guest, b"no image")

    assert list_copies(hotel, guest) == [copy]


def test_copy_can_be_deleted(hotel, guest):
    hotel.owner.delete(f"/document-copies/{store_copy(hotel, guest)['id']}")

    assert list_copies(hotel, guest) == []


def test_copy_is_deleted_with_its_guest(hotel, guest, database):
    store_copy(hotel, guest)

    hotel.owner.delete(f"/guests/{guest['id']}")

    assert count_rows(database, DocumentCopy) == 0


def test_copy_is_deleted_with_the_account(hotel, guest, database):
    store_copy(hotel, guest)

    hotel.owner.post("/account/deletion", {"currentPassword": PASSWORD})

    assert count_rows(database, DocumentCopy) == 0


def test_copy_is_deleted_by_retention_erasure(hotel, database):
    reservation = hotel.create_reservation(arrival="2025-12-29", departure="2025-12-31")
    store_copy(hotel, hotel.add_guest(reservation))

    hotel.owner.post("/registration/erasures", {"propertyId": hotel.id, "lastYear": 2025})

    assert count_rows(database, DocumentCopy) == 0
