from keyrack.accounts.cleanup import delete_expired_rows
from keyrack.models.users import DeviceSession, RevokedToken
from tests.support.auth import post_account_deletion
from tests.support.databases import count_rows


def test_expired_device_session_is_deleted(owner, clock, run_job, database):
    clock.advance_time(days=90)

    run_job(delete_expired_rows)

    assert count_rows(database, DeviceSession) == 0


def test_valid_device_session_is_kept(owner, clock, run_job, database):
    clock.advance_time(days=89)

    run_job(delete_expired_rows)

    assert count_rows(database, DeviceSession) == 1


def test_sign_out_reason_is_deleted_when_its_token_expires(owner, clock, run_job, database):
    post_account_deletion(owner)
    clock.advance_time(days=90)

    run_job(delete_expired_rows)

    assert count_rows(database, RevokedToken) == 0
