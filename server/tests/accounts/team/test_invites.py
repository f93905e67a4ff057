import pytest
from sqlalchemy import select

from keyrack.accounts.cleanup import delete_expired_rows
from keyrack.models.properties import Invite
from tests.support.clients import read_body, read_error, read_field_errors
from tests.support.team import INVITED_EMAIL, create_invite, post_acceptance, post_invite


def list_invites(hotel):
    return hotel.load_resource("/team")["invites"]


def post_resend(hotel, invite):
    return hotel.owner.post(f"/team/invites/{invite['id']}/resend")


@pytest.mark.parametrize("role", ["staff", "owner"])
def test_invite_is_mailed_with_its_code_and_link(hotel, deliver_mail, role):
    invite = create_invite(hotel, role=role)

    [message] = deliver_mail()

    assert (message["To"], message["Subject"]) == (INVITED_EMAIL, "Join Vila Jezero on Keyrack")
    assert {invite["inviteCode"], invite["inviteUrl"]} <= set(message.get_content().splitlines())


def test_invite_mail_to_a_cleaner_describes_that_role(hotel, deliver_mail):
    create_invite(hotel, role="cleaner")

    [message] = deliver_mail()

    assert "as a cleaner" in message.get_content()


def test_mail_to_a_new_user_is_in_the_language_of_the_inviter(hotel, deliver_mail):
    hotel.owner.put("/account", {"language": "sl"})
    create_invite(hotel)

    assert "Maja Zupan vas vabi" in deliver_mail()[0].get_content()


def test_mail_to_an_existing_user_is_in_their_language(hotel, non_member, deliver_mail):
    non_member.put("/account", {"language": "sl"})
    create_invite(hotel, email="other@example.com")

    assert "Maja Zupan vas vabi" in deliver_mail()[0].get_content()


def test_invite_is_listed_without_its_code(hotel):
    invite = create_invite(hotel)

    assert list_invites(hotel) == [
        {
            "id": invite["id"],
            "email": INVITED_EMAIL,
            "role": "staff",
            "expiresAt": "2027-06-17T10:00:00Z",
            "expired": False,
            "isUndeliverable": False,
        }
    ]


def test_code_is_not_stored(hotel, database):
    invite_code = create_invite(hotel)["inviteCode"]

    stored_row = str(database.execute(select(Invite.__table__)).one())

    assert invite_code.replace("-", "") not in stored_row.replace("-", "")


def test_member_cannot_be_invited(hotel, staff):
    response = post_invite(hotel, email="Staff@example.com")

    assert read_field_errors(response) == {"email": "member_exists"}


def test_second_invite_to_an_email_replaces_the_first(hotel):
    create_invite(hotel, role="staff")
    create_invite(hotel, role="owner")

    assert [invite["role"] for invite in list_invites(hotel)] == ["owner"]


def test_repeated_request_sends_one_mail(hotel, deliver_mail):
    body = {"propertyId": hotel.id, "email": INVITED_EMAIL, "role": "staff"}
    for _ in range(2):
        read_body(hotel.owner.post("/team/invites", body, headers={"Idempotency-Key": "key-1"}))

    assert len(deliver_mail()) == 1


def test_resending_invalidates_the_previous_code(hotel, non_member):
    invite = create_invite(hotel)
    post_resend(hotel, invite)

    assert read_error(post_acceptance(non_member, invite)) == (422, "invalid_invite_code")


def test_resending_renews_an_expired_invite(hotel, non_member, clock):
    invite = create_invite(hotel)
    clock.advance_time(days=8)

    renewed_invite = read_body(post_resend(hotel, invite))

    assert read_body(post_acceptance(non_member, renewed_invite))["id"] == hotel.id


def test_revoked_code_is_rejected(hotel, non_member):
    invite = create_invite(hotel)
    hotel.owner.delete(f"/team/invites/{invite['id']}")

    assert read_error(post_acceptance(non_member, invite)) == (422, "invalid_invite_code")


@pytest.mark.parametrize(("age_days", "expected_flags"), [(36, [True]), (37, [])])
def test_expired_invite_is_listed_for_30_days(hotel, clock, run_job, age_days, expected_flags):
    create_invite(hotel)
    clock.advance_time(days=age_days)

    run_job(delete_expired_rows)

    assert [invite["expired"] for invite in list_invites(hotel)] == expected_flags


def test_mail_to_one_recipient_is_rate_limited(hotel):
    invite = create_invite(hotel)
    for _ in range(9):
        read_body(post_resend(hotel, invite))

    assert read_error(post_resend(hotel, invite)) == (429, "rate_limited")


def test_mail_from_one_owner_is_rate_limited(hotel):
    for index in range(30):
        create_invite(hotel, email=f"person{index}@example.com")

    assert read_error(post_invite(hotel)) == (429, "rate_limited")


def test_team_size_limit_counts_members_and_invites(hotel, monkeypatch):
    monkeypatch.setattr("keyrack.accounts.team.invites.MAX_TEAM_SIZE", 2)
    create_invite(hotel)

    assert read_error(post_invite(hotel, email="third@example.com")) == (422, "team_limit_reached")
