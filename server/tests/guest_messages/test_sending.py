import pytest
from sqlalchemy import select, update

from keyrack.core.mail.delivery import MAX_ATTEMPTS
from keyrack.core.mail.rendering import MailContent
from keyrack.guest_messages.quota import MailQuotaError
from keyrack.guest_messages.sending import queue_guest_mail
from keyrack.models.guest_messages import GuestMessage
from keyrack.models.properties import Property
from tests.support.clients import read_error, read_field_errors
from tests.support.groups import create_group
from tests.support.guest_messages import (
    REPLY_ADDRESS,
    list_messages,
    load_drafts,
    post_mail,
    read_attachment_text,
    record_opened_message,
    send_mail,
    store_reply_address,
)
from tests.support.notifications import list_kinds, run_in_job_scope
from tests.support.team import delete_member

pytestmark = pytest.mark.usefixtures("mailing_hotel")

REFUSAL_REPLY = "550 No such user"
TEMPORARY_FAILURE_REPLY = "451 Try again later"


def list_statuses(hotel, reservation):
    return [message["status"] for message in list_messages(hotel, reservation)]


def queue_visitor_mail(scope):
    return queue_guest_mail(scope, "visitor@example.com", MailContent("Subject", "Body"))


def test_mail_comes_from_the_property(owner, reservation, deliver_mail):
    send_mail(owner, reservation)

    assert deliver_mail()[0]["From"] == "Vila Jezero via Keyrack <no-reply@localhost>"


def test_replies_go_to_the_verified_address(owner, reservation, deliver_mail):
    send_mail(owner, reservation)

    assert deliver_mail()[0]["Reply-To"] == REPLY_ADDRESS


def test_mail_needs_a_reply_address(other_hotel):
    response = post_mail(other_hotel.owner, other_hotel.create_reservation())

    assert read_error(response) == (409, "reply_address_required")


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ('Bank" <help@bank.example.com>, "x', "Bank help bank.example.com x via Keyrack"),
        ("=?utf-8?q?a=0D=0ABcc:_b?=", "?utf-8?q?a 0D 0ABcc _b? via Keyrack"),
        ("Hiša\u2028Črnuče", "Hiša Črnuče via Keyrack"),
    ],
)
def test_property_name_stays_a_display_name(
    owner, reservation, deliver_mail, database, name, expected
):
    database.execute(update(Property).values(name=name))

    send_mail(owner, reservation)

    [sender] = deliver_mail()[0]["From"].addresses
    assert (sender.display_name, sender.addr_spec) == (expected, "no-reply@localhost")


def test_markup_is_sent_as_plain_text(owner, reservation, deliver_mail):
    send_mail(owner, reservation, body="<script>{link}</script>")

    [mail] = deliver_mail()
    assert (mail.get_content_type(), mail.get_content()) == (
        "text/plain",
        "<script>{link}</script>",
    )


@pytest.mark.parametrize("field", ["recipient", "subject"])
def test_header_with_a_line_break_is_refused(owner, reservation, field):
    response = post_mail(owner, reservation, **{field: "a@example.com\r\nBcc: b@example.com"})

    assert list(read_field_errors(response)) == [field]


def test_bill_is_attached_in_the_chosen_language(owner, reservation, deliver_mail):
    send_mail(owner, reservation, pdfLanguage="it")

    assert "Saldo da pagare 200,00 €" in read_attachment_text(deliver_mail()[0])


def test_request_for_a_deposit_attaches_a_pro_forma(hotel, deliver_mail):
    option = hotel.create_reservation(holdUntil="2027-06-11T10:00:00Z", requestedDeposit="60")

    send_mail(hotel.owner, option, kind="offer", pdfLanguage="en")

    assert "To pay now €60.00" in read_attachment_text(deliver_mail()[0])


def test_group_mail_attaches_the_joint_bill(hotel, deliver_mail):
    member = create_group(hotel)["reservations"][0]

    send_mail(hotel.owner, member, isForGroup=True, pdfLanguage="en")

    assert "Balance due €500.00" in read_attachment_text(deliver_mail()[0])


def test_group_mail_is_listed_on_every_member(hotel, deliver_mail):
    members = create_group(hotel)["reservations"]
    send_mail(hotel.owner, members[0], isForGroup=True)

    deliver_mail()

    assert [list_statuses(hotel, member) for member in members] == [["sent"], ["sent"]]


@pytest.mark.parametrize("add_message", [send_mail, record_opened_message])
def test_group_message_names_its_payer_on_another_room(hotel, add_message):
    group = create_group(hotel)
    payer_id = group["payerReservationId"]
    [room] = [member for member in group["reservations"] if member["id"] != payer_id]

    add_message(hotel.owner, room, isForGroup=True)

    assert list_messages(hotel, room)[0]["payerReservationId"] == payer_id


def test_retry_after_a_lost_response_sends_one_mail(owner, reservation, deliver_mail):
    for _ in range(2):
        send_mail(owner, reservation, headers={"Idempotency-Key": "key-1"})

    assert len(deliver_mail()) == 1


def test_list_has_the_text_and_its_sender(hotel, staff, reservation):
    send_mail(staff, reservation)

    [message] = list_messages(hotel, reservation)

    assert (message["body"], message["userName"]) == ("See you soon.", "Luka Kranjc")


def test_list_starts_with_the_newest_and_tells_opened_from_sent(hotel, reservation, deliver_mail):
    send_mail(hotel.owner, reservation)
    record_opened_message(hotel.owner, reservation)

    deliver_mail()

    assert list_statuses(hotel, reservation) == ["opened", "sent"]


def test_opened_message_sends_no_mail(owner, reservation, deliver_mail):
    record_opened_message(owner, reservation, medium="mail_app", recipient="lena@example.com")

    assert deliver_mail() == []


def test_stored_message_is_encrypted(owner, reservation, database):
    send_mail(owner, reservation, recipient="secret@example.com", subject="secret", body="secret")

    assert "secret" not in str(tuple(database.execute(select(GuestMessage.__table__)).one()))


def test_mail_is_sending_while_it_is_retried(hotel, reservation, deliver_mail, smtp_server):
    smtp_server.recipient_reply = TEMPORARY_FAILURE_REPLY
    send_mail(hotel.owner, reservation)

    deliver_mail()

    assert list_statuses(hotel, reservation) == ["sending"]


def test_mail_fails_after_its_last_attempt(hotel, reservation, deliver_mail, smtp_server, clock):
    smtp_server.recipient_reply = TEMPORARY_FAILURE_REPLY
    send_mail(hotel.owner, reservation)

    for _ in range(MAX_ATTEMPTS):
        deliver_mail()
        clock.advance_time(days=1)

    assert list_statuses(hotel, reservation) == ["failed"]


def test_only_the_sender_is_told_of_a_failure(hotel, reservation, staff, deliver_mail, smtp_server):
    smtp_server.recipient_reply = REFUSAL_REPLY
    send_mail(staff, reservation)

    deliver_mail()

    assert ["message_failed" in list_kinds(user) for user in (staff, hotel.owner)] == [True, False]


def test_team_is_told_of_a_failure_once_the_sender_has_left(
    hotel, reservation, staff, deliver_mail, smtp_server
):
    smtp_server.recipient_reply = REFUSAL_REPLY
    send_mail(staff, reservation)
    delete_member(hotel, staff).raise_for_status()

    deliver_mail()

    assert "message_failed" in list_kinds(hotel.owner)


def test_mail_of_a_deleted_property_does_not_block_the_outbox(
    hotel, reservation, deliver_mail, smtp_server
):
    send_mail(hotel.owner, reservation)
    send_mail(hotel.owner, reservation)
    hotel.post_deletion().raise_for_status()

    assert len(deliver_mail()) == 2


class TestQuota:
    @pytest.fixture(autouse=True)
    def limit_to_two(self, settings):
        settings.guest_mail_daily_quota = 2

    @pytest.fixture
    def used_quota(self, mailing_hotel, owner, reservation):
        send_mail(owner, reservation)
        send_mail(owner, reservation)

    @pytest.mark.parametrize("pdf_language", [None, "en"])
    def test_mail_beyond_it_is_refused(self, used_quota, owner, reservation, pdf_language):
        response = post_mail(owner, reservation, pdfLanguage=pdf_language)

        assert read_error(response) == (429, "mail_quota_exceeded")

    def test_it_starts_again_at_the_local_midnight(self, used_quota, hotel, reservation, clock):
        clock.set_time("2027-06-10T22:00:00Z")

        send_mail(hotel.owner, reservation)

        assert load_drafts(hotel, reservation)["remainingMailCount"] == 1

    def test_each_property_has_its_own(self, used_quota, other_hotel, database):
        store_reply_address(database, other_hotel)
        reservation = other_hotel.create_reservation()

        send_mail(other_hotel.owner, reservation)

        assert load_drafts(other_hotel, reservation)["remainingMailCount"] == 1

    def test_opened_message_does_not_count(self, hotel, reservation):
        record_opened_message(hotel.owner, reservation)

        assert load_drafts(hotel, reservation)["remainingMailCount"] == 2

    def test_visitors_can_use_only_half(self, hotel, run_job):
        run_in_job_scope(run_job, hotel, queue_visitor_mail)

        with pytest.raises(MailQuotaError):
            run_in_job_scope(run_job, hotel, queue_visitor_mail)
