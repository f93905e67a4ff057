from datetime import UTC, datetime
from pathlib import Path

import pytest
from sqlalchemy import delete, select

from dev.server.eturizem.certificates import TEST_ACCOUNT, create_authority, issue_pkcs12_file
from keyrack.core.settings import Settings
from keyrack.models.properties import Property
from keyrack.models.registration import RegistrationAccount
from tests.support.clients import read_body, read_error, read_field_errors
from tests.support.hotel import create_hotel
from tests.support.registration import (
    FACILITY_ID,
    build_key,
    put_account,
    register_guest,
    set_unit_facility,
    set_up_registration,
)

EXPIRED_FILE = issue_pkcs12_file(create_authority(), datetime(2027, 6, 1, tzinfo=UTC))


def test_service_address_defaults_to_production():
    assert Settings.model_fields["eturizem_url"].default.host == "www.ajpes.si"


def test_settings_have_no_account_before_set_up(hotel):
    assert hotel.load_resource("/registration/settings")["account"] is None


def test_account_shows_certificate_expiry_and_no_secret(account):
    assert account == {
        "username": TEST_ACCOUNT["username"],
        "certificateName": "Maja Zupan",
        "certificateExpiresAt": "2035-01-01T00:00:00Z",
        "isCertificateExpiring": False,
        "facilityId": FACILITY_ID,
        "nextSerialNumber": 1,
        "registerAtCheckIn": False,
        "stopProblem": None,
    }


@pytest.mark.filterwarnings("ignore:PKCS#12 bundle could not be parsed as DER")
def test_certificate_exported_by_firefox_is_accepted(hotel):
    """The file is from `pk12util -o` of NSS, Firefox's library, which writes BER instead of DER.

    `cryptography` warns that it may stop reading BER. Keep its pin below a release that does so.
    """
    certificate = Path(__file__).with_name("nss_export.p12").read_bytes()

    account = set_up_registration(hotel, certificate=certificate)["account"]

    assert account["certificateName"] == "Maja Zupan"


def test_secrets_are_stored_encrypted(account, database):
    stored_text = repr(tuple(database.execute(select(RegistrationAccount.__table__)).one()))

    for secret in (TEST_ACCOUNT["password"], TEST_ACCOUNT["passphrase"], "PRIVATE KEY"):
        assert secret not in stored_text


def test_only_owner_sees_username_on_property(account, owner, staff):
    properties = [read_body(user.get("/properties"))["items"][0] for user in (owner, staff)]

    assert [(item["registrationEnabled"], item["registrationUsername"]) for item in properties] == [
        (True, TEST_ACCOUNT["username"]),
        (True, None),
    ]


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("username", "", "required"),
        ("facilityId", "", "required"),
        ("password", "", "required"),
        ("certificate", None, "required"),
        ("taxRate", "", "required"),
        ("passphrase", "another", "wrong_passphrase"),
        ("certificate", b"%PDF-1.7", "invalid_certificate"),
        pytest.param("certificate", EXPIRED_FILE, "certificate_expired", id="expired"),
    ],
)
def test_invalid_set_up_stores_nothing(hotel, field, value, expected_code):
    assert read_field_errors(put_account(hotel, **{field: value})) == {field: expected_code}
    assert hotel.load_resource("/registration/settings")["account"] is None


def test_property_outside_slovenia_cannot_be_set_up(owner):
    response = put_account(create_hotel(owner, countryCode="AT"))

    assert read_error(response) == (422, "registration_unavailable")


def test_omitted_secrets_are_kept(hotel, guest):
    set_up_registration(hotel, password="", certificate=None, taxRate="")

    assert register_guest(hotel, guest)["registrationStatus"] == "sent"


def test_numbering_continues_from_next_serial_number(hotel, guest, eturizem):
    set_up_registration(hotel, nextSerialNumber=120)

    register_guest(hotel, guest)

    assert list(eturizem.guest_rows) == [build_key(120)]


def test_used_serial_number_cannot_be_next(hotel, registered_guest):
    response = put_account(hotel, nextSerialNumber=1)

    assert read_field_errors(response) == {"nextSerialNumber": "serial_number_used"}


def test_unit_overrides_facility(hotel, guest, eturizem):
    set_unit_facility(hotel, hotel.unit_a_id, facilityId=900, nextSerialNumber=7)

    register_guest(hotel, guest)

    assert list(eturizem.guest_rows) == [build_key(7, facility_id=900)]


def test_unit_facility_can_be_removed(hotel, account):
    set_unit_facility(hotel, hotel.unit_a_id, facilityId=900)

    assert set_unit_facility(hotel, hotel.unit_a_id, facilityId=None)["unitFacilities"] == []


def test_two_properties_of_one_owner_cannot_share_facility(owner, account):
    response = put_account(create_hotel(owner, name="Hotel Planina"))

    assert read_field_errors(response) == {"facilityId": "facility_in_use"}


def test_deleting_property_deletes_credentials(hotel, registered_guest, database):
    set_unit_facility(hotel, hotel.unit_b_id, facilityId=900)

    database.execute(delete(Property))

    assert database.scalars(select(RegistrationAccount)).all() == []
