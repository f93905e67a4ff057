from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.clients import read_body, read_error, sign_up_user
from tests.support.team import INVITED_EMAIL, create_invite, list_roles, post_acceptance


@pytest.mark.parametrize("role", ["staff", "owner"])
def test_acceptance_grants_the_role_of_the_invite(hotel, non_member, role):
    post_acceptance(non_member, create_invite(hotel, role=role))

    assert list_roles(non_member) == {hotel.id: role}


def test_code_ignores_case_and_separators(hotel, non_member):
    typed_code = create_invite(hotel)["inviteCode"].lower().replace("-", " ")

    post_acceptance(non_member, {"inviteCode": typed_code})

    assert list_roles(non_member) == {hotel.id: "staff"}


def test_concurrent_acceptances_admit_one_user(hotel, anonymous):
    invite = create_invite(hotel)
    users = [sign_up_user(anonymous, f"user{index}@example.com", "Ana") for index in range(5)]

    with ThreadPoolExecutor(len(users)) as executor:
        responses = list(executor.map(lambda user: post_acceptance(user, invite), users))

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422, 422]


def test_code_expires_after_seven_days(hotel, non_member, clock):
    invite = create_invite(hotel)
    clock.advance_time(days=7)

    assert read_error(post_acceptance(non_member, invite)) == (422, "invalid_invite_code")


def test_member_cannot_change_role_through_an_invite(hotel, staff):
    response = post_acceptance(staff, create_invite(hotel, role="owner"))

    assert read_error(response) == (422, "already_member")


def test_acceptance_also_deletes_the_invite_to_the_own_email(hotel, non_member):
    create_invite(hotel, email="other@example.com")

    post_acceptance(non_member, create_invite(hotel))

    assert hotel.load_resource("/team")["invites"] == []


def test_preview_describes_the_invite(hotel, anonymous):
    body = {"inviteCode": create_invite(hotel)["inviteCode"]}

    assert read_body(anonymous.post("/team/invites/preview", body)) == {
        "propertyId": hotel.id,
        "propertyName": "Vila Jezero",
        "inviterName": "Maja Zupan",
        "email": INVITED_EMAIL,
        "role": "staff",
    }


@pytest.mark.parametrize(
    ("email", "expected"), [("other@example.com", True), (INVITED_EMAIL, False)]
)
def test_user_learns_whether_their_email_is_invited(hotel, non_member, email, expected):
    create_invite(hotel, email=email)

    assert read_body(non_member.get("/team/invites/received")) == {"hasPendingInvite": expected}


def test_code_attempts_are_rate_limited(hotel, non_member):
    for _ in range(60):
        post_acceptance(non_member, {"inviteCode": "AAAA-AAAA-AAAA"})

    assert read_error(post_acceptance(non_member, create_invite(hotel))) == (429, "rate_limited")
