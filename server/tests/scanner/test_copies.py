import os
from base64 import b64decode
from io import BytesIO
from uuid import uuid4

import pytest
from cryptography.fernet import InvalidToken
from PIL import Image
from sqlalchemy import func, select

from keyrack.scanner.jobs import delete_orphaned_files
from keyrack.scanner.models import DocumentCopy
from tests.support.clients import PASSWORD, read_body
from tests.support.documents import post_photo, put_copy, store_copy, take_photo


@pytest.fixture
def guest(hotel):
    return hotel.add_guest(hotel.create_reservation())


def count_copies(database):
    return database.scalar(select(func.count()).select_from(DocumentCopy))


def list_files(settings):
    return list(settings.storage_directory.glob("document-copies/*/*"))


def backdate_files(settings):
    for path in list_files(settings):
        os.utime(path, (0, 0))


def list_copies(hotel, guest):
    return read_body(hotel.owner.get("/document-copies", {"guestId": guest["id"]}))["items"]


def download_jpeg(hotel, copy):
    data_uri = read_body(hotel.owner.get(f"/document-copies/{copy['id']}"))["dataUri"]
    return b64decode(data_uri.removeprefix("data:image/jpeg;base64,"))


def test_scan_stores_nothing(hotel, database, settings):
    read_body(post_photo(hotel, take_photo()))

    assert (count_copies(database), list_files(settings)) == (0, [])


def test_copy_is_upright_and_has_no_metadata(hotel, guest):
    copy = read_body(put_copy(hotel, guest, take_photo()))

    image = Image.open(BytesIO(download_jpeg(hotel, copy)))

    assert (image.size, dict(image.getexif())) == ((1200, 1600), {})


def test_copy_is_stored_encrypted(hotel, guest, settings):
    jpeg = download_jpeg(hotel, store_copy(hotel, guest))

    [path] = list_files(settings)
    assert jpeg[:16] not in path.read_bytes()


def test_encryption_key_alone_cannot_decrypt_a_file(hotel, guest, settings, http_client):
    store_copy(hotel, guest)
    [path] = list_files(settings)

    with pytest.raises(InvalidToken):
        http_client.app.state.context.cipher.decrypt_bytes(path.read_bytes())


def test_copy_without_its_file_is_not_found(hotel, guest, settings):
    copy = store_copy(hotel, guest)
    list_files(settings)[0].unlink()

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

    assert count_copies(database) == 0


def test_copy_is_deleted_with_the_account(hotel, guest, database):
    store_copy(hotel, guest)

    hotel.owner.post("/account/deletion", {"currentPassword": PASSWORD})

    assert count_copies(database) == 0


def test_copy_is_deleted_by_retention_erasure(hotel, database):
    reservation = hotel.create_reservation(arrival="2025-12-29", departure="2025-12-31")
    store_copy(hotel, hotel.add_guest(reservation))

    hotel.owner.post("/registration/erasures", {"propertyId": hotel.id, "lastYear": 2025})

    assert count_copies(database) == 0


def test_job_deletes_the_file_of_a_removed_guest(hotel, guest, settings, run_job):
    store_copy(hotel, guest)
    hotel.owner.delete(f"/guests/{guest['id']}")
    backdate_files(settings)

    run_job(delete_orphaned_files)

    assert list_files(settings) == []


def test_job_keeps_only_the_file_of_the_current_copy(hotel, guest, settings, run_job):
    store_copy(hotel, guest)
    current_copy = store_copy(hotel, guest)
    backdate_files(settings)

    run_job(delete_orphaned_files)

    assert [path.name for path in list_files(settings)] == [current_copy["id"]]


def test_job_keeps_a_new_file_without_a_row(hotel, guest, settings, run_job):
    hotel.owner.delete(f"/document-copies/{store_copy(hotel, guest)['id']}")

    run_job(delete_orphaned_files)

    assert len(list_files(settings)) == 1


def test_file_of_another_database_is_kept(settings, run_job):
    path = settings.storage_directory / "document-copies" / str(uuid4()) / str(uuid4())
    path.parent.mkdir(parents=True)
    path.touch()
    backdate_files(settings)

    run_job(delete_orphaned_files)

    assert list_files(settings) == [path]
