import os
from uuid import uuid4

from keyrack.integrations.scanner.copies import delete_orphaned_files
from tests.support.documents import list_stored_files, store_copy


def backdate_files(settings):
    for path in list_stored_files(settings):
        os.utime(path, (0, 0))


def test_job_deletes_the_file_of_a_removed_guest(hotel, guest, settings, run_job):
    store_copy(hotel, guest)
    hotel.owner.delete(f"/guests/{guest['id']}")
    backdate_files(settings)

    run_job(delete_orphaned_files)

    assert list_stored_files(settings) == []


def test_job_deletes_the_files_of_a_deleted_property(hotel, guest, settings, run_job):
    store_copy(hotel, guest)
    hotel.post_deletion()
    backdate_files(settings)

    run_job(delete_orphaned_files)

    assert list_stored_files(settings) == []


def test_job_keeps_only_the_file_of_the_current_copy(hotel, guest, settings, run_job):
    store_copy(hotel, guest)
    current_copy = store_copy(hotel, guest)
    backdate_files(settings)

    run_job(delete_orphaned_files)

    assert [path.name for path in list_stored_files(settings)] == [current_copy["id"]]


def test_job_keeps_a_new_file_without_a_row(hotel, guest, settings, run_job):
    hotel.owner.delete(f"/document-copies/{store_copy(hotel, guest)['id']}")

    run_job(delete_orphaned_files)

    assert len(list_stored_files(settings)) == 1


def test_file_of_another_database_is_kept(settings, run_job):
    path = settings.storage_directory / "document-copies" / str(uuid4()) / str(uuid4())
    path.parent.mkdir(parents=True)
    path.touch()
    backdate_files(settings)

    run_job(delete_orphaned_files)

    assert list_stored_files(settings) == [path]
