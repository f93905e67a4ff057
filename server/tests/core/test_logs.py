import io
import logging

import httpx
import pytest
from fastapi.testclient import TestClient
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from keyrack.core.logs import LogFormatter, format_traceback
from keyrack.main import create_app
from keyrack.models.guests import Guest
from tests.support.feeds import IMPORT_URL, connect_feed
from tests.support.hotel import GUEST_FIELDS


@pytest.fixture
def read_log_lines(caplog):
    caplog.set_level(logging.INFO, "keyrack")
    handler = logging.StreamHandler(io.StringIO())
    handler.setFormatter(LogFormatter())
    logging.root.addHandler(handler)
    yield lambda: handler.stream.getvalue().splitlines()
    logging.root.removeHandler(handler)


@pytest.fixture
def failing_feed(hotel):
    def raise_unexpected_error(request):
        raise RuntimeError(f"Cannot download {request.url}.")

    feed = connect_feed(hotel)
    feed.network.handler = raise_unexpected_error
    return feed


def test_each_request_has_its_own_id(anonymous):
    request_ids = {anonymous.get("/health").headers["X-Request-Id"] for _ in range(3)}

    assert len(request_ids) == 3


@pytest.mark.parametrize(
    ("url", "expected_text"),
    [
        ("/ical/secret.ics", "GET /ical/{token}.ics 404"),
        ("/open/invites/secret", "GET /open/{resource}/{identifier} 200"),
        ("/reservations?q=secret", "GET /reservations 401"),
        ("/unknown/secret", "GET - 404"),
    ],
)
def test_request_is_logged_with_its_route_instead_of_its_url(
    anonymous, read_log_lines, url, expected_text
):
    anonymous.get(url)

    [line] = read_log_lines()
    assert expected_text in line
    assert "secret" not in line


def test_every_line_of_a_request_has_the_id_of_its_response(owner, failing_feed, read_log_lines):
    request_id = owner.post(f"{failing_feed.path}/sync").headers["X-Request-Id"]

    assert len(read_log_lines()) > 1
    assert all(f"[{request_id}]" in line for line in read_log_lines())


def test_logged_exception_omits_the_feed_address(failing_feed, read_log_lines):
    failing_feed.sync_now()

    log = "\n".join(read_log_lines())
    assert "RuntimeError" in log
    assert httpx.URL(IMPORT_URL).path not in log


def test_database_error_names_the_column_and_omits_the_row(hotel, database):
    hotel.add_guest(hotel.create_reservation())
    with pytest.raises(IntegrityError, match=GUEST_FIELDS["birthDate"]) as error:
        database.execute(update(Guest).values(first_name=None))

    text = format_traceback(error.value)

    assert "NotNullViolation: first_name" in text
    assert GUEST_FIELDS["birthDate"] not in text


def test_unexpected_error_answers_with_a_request_id_and_no_details(settings, runtime):
    def raise_unexpected_error():
        raise RuntimeError("secret")

    app = create_app(settings, runtime, jobs=[])
    app.add_api_route("/failure", raise_unexpected_error)

    response = TestClient(app, raise_server_exceptions=False).get("/failure")

    assert response.json() == {"code": "internal_error", "message": "Internal server error."}
    assert response.headers["X-Request-Id"].isalnum()
