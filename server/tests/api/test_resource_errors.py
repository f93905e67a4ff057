import errno

import pytest

from tests.support.clients import read_error, read_field_errors


@pytest.fixture
def full_disk(monkeypatch):
    def refuse_file(*_arguments, **_options):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr("os.open", refuse_file)


def test_full_disk_is_answered_and_logged_with_its_errno(hotel, request, caplog):
    params = {"propertyId": hotel.id, "from": "2027-06-01", "to": "2027-06-30"}
    request.getfixturevalue("full_disk")

    response = hotel.owner.get("/exports/nights", params)

    assert read_error(response) == (507, "storage_full")
    assert f"errno {errno.ENOSPC}" in caplog.text


def test_many_unknown_keys_give_one_error(owner):
    kinds = dict.fromkeys(map(str, range(20_000)), 1)

    assert len(read_field_errors(owner.put("/notification-preferences", {"kinds": kinds}))) == 1
