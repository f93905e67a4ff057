"""A real server handles every kind of secret, and then its output is searched for them."""

from pathlib import Path, PurePosixPath
from urllib.parse import urlsplit

import pytest
from sqlalchemy import select

from dev.server.eturizem.certificates import TEST_ACCOUNT
from keyrack.core.tables import Base
from keyrack.models.users import User
from tests.support.clients import PASSWORD, read_body
from tests.support.documents import PASSPORT_GUEST, build_mrz_text, post_mrz_text, store_copy
from tests.support.feeds import IMPORT_URL, build_airbnb_stay, build_calendar, build_feed_body
from tests.support.hotel import GUEST_FIELDS
from tests.support.notifications import list_notifications, register_device
from tests.support.password_reset import find_mailed_code
from tests.support.processes import wait_until
from tests.support.registration import CERTIFICATE_FILE, register_guest, set_up_registration
from tests.support.team import INVITED_EMAIL

SUBMITTED_SECRETS = {
    "password": PASSWORD.encode(),
    "eTurizem password": TEST_ACCOUNT["password"].encode(),
    "certificate passphrase": TEST_ACCOUNT["passphrase"].encode(),
    "certificate file": CERTIFICATE_FILE,
    "certificate or key as PEM": b"-----BEGIN",
    "document number": GUEST_FIELDS["documentNumber"].encode(),
    "birth date": GUEST_FIELDS["birthDate"].encode(),
    "scanned document number": PASSPORT_GUEST["documentNumber"].encode(),
    "document photo": b"\xff\xd8\xff\xe0\x00\x10JFIF",
    "import address": PurePosixPath(IMPORT_URL).stem.encode(),
}


def create_with_stored_response(hotel, path, **body):
    return read_body(hotel.owner.post(path, body, headers={"Idempotency-Key": path}))


@pytest.fixture
def registered_guest(hotel, eturizem):
    set_up_registration(hotel)
    read_body(post_mrz_text(hotel, build_mrz_text()))
    fields = GUEST_FIELDS | {"reservationId": hotel.create_reservation()["id"]}
    guest = create_with_stored_response(hotel, "/guests", **fields)
    store_copy(hotel, guest)
    hotel.load_resource("/reservations", {"q": guest["documentNumber"]})
    return register_guest(hotel, guest)


@pytest.fixture
def export_path(hotel, cluster):
    cluster.publish_calendar(build_calendar(build_airbnb_stay()))
    feed = create_with_stored_response(hotel, "/calendar-feeds", **build_feed_body(hotel))
    read_body(hotel.owner.post(f"/calendar-feeds/{feed['id']}/sync"))
    path = urlsplit(feed["exportUrl"]).path
    hotel.owner.get(path).raise_for_status()
    return path


@pytest.fixture
def invite_code(hotel):
    fields = {"propertyId": hotel.id, "email": INVITED_EMAIL, "role": "staff"}
    code = create_with_stored_response(hotel, "/team/invites", **fields)["inviteCode"]
    hotel.owner.get(f"/open/invites/{code}").raise_for_status()
    return code


@pytest.fixture
def reset_code(owner, smtp_server):
    email = owner.session["user"]["email"]
    owner.post("/auth/password-reset/code", {"email": email})
    [message] = wait_until(lambda: [item for item in smtp_server.messages if item["To"] == email])
    return find_mailed_code(message.get_content())


@pytest.fixture
def find_secrets(owner, registered_guest, export_path, invite_code, reset_code):
    """Return a function that lists the names of the secrets in a byte string."""
    secrets = SUBMITTED_SECRETS | {
        "access token": owner.session["accessToken"].encode(),
        "refresh token": owner.session["refreshToken"].encode(),
        "device token": register_device(owner).encode(),
        "export token": PurePosixPath(export_path).stem.encode(),
        "invite code": invite_code.encode(),
        "reset code": reset_code.encode(),
    }
    return lambda content: [name for name, secret in secrets.items() if secret in content]


def dump_database(database):
    return b"\n".join(
        value if isinstance(value, bytes) else str(value).encode()
        for table in Base.metadata.sorted_tables
        for row in database.execute(select(table))
        for value in row
    )


def test_database_holds_no_secret_but_the_birth_date(find_secrets, database):
    assert find_secrets(dump_database(database)) == ["birth date"]


def test_password_hash_has_the_argon2_cost_that_owasp_recommends(owner, database):
    password_hash = database.scalar(select(User.password_hash).filter_by(id=owner.user_id))

    assert password_hash.startswith("$argon2id$v=19$m=19456,t=2,p=1$")


def test_stored_files_hold_no_secret(find_secrets, cluster):
    paths = Path(cluster.environment["STORAGE_DIRECTORY"]).rglob("*")
    content = b"".join(path.read_bytes() for path in paths if path.is_file())

    assert content
    assert find_secrets(content) == []


def test_log_holds_no_secret(find_secrets, anonymous, cluster):
    last_request_id = anonymous.get("/health").headers["X-Request-Id"]
    wait_until(lambda: last_request_id in cluster.log_path.read_text())

    assert find_secrets(cluster.log_path.read_bytes()) == []


def test_notifications_hold_no_secret(find_secrets, owner):
    notifications = str(list_notifications(owner)).encode()

    assert b"Hoffmann" in notifications
    assert find_secrets(notifications) == []


def test_exported_calendar_holds_no_secret(find_secrets, anonymous, export_path):
    calendar = anonymous.get(export_path).content

    assert b"BEGIN:VEVENT" in calendar
    assert find_secrets(calendar) == []
