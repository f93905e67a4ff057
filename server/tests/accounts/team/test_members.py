from concurrent.futures import ThreadPoolExecutor

from tests.support.clients import read_error
from tests.support.team import add_member, create_invite, delete_member, list_roles, post_acceptance


def put_role(hotel, member, role):
    params = {"propertyId": hotel.id}
    return hotel.owner.put(f"/team/members/{member.user_id}", {"role": role}, params=params)


def test_team_lists_owners_first(hotel, staff):
    members = hotel.load_resource("/team")["members"]

    assert [(member["displayName"], member["role"], member["lastOwner"]) for member in members] == [
        ("Maja Zupan", "owner", True),
        ("Luka Kranjc", "staff", False),
    ]


def test_role_change_takes_effect_on_the_next_request(hotel, staff):
    put_role(hotel, staff, "owner")

    assert list_roles(staff) == {hotel.id: "owner"}


def test_removal_takes_effect_on_the_next_request(hotel, staff):
    delete_member(hotel, staff)

    assert read_error(staff.get("/units", {"propertyId": hotel.id})) == (404, "not_found")


def test_staff_can_leave(hotel, staff):
    delete_member(hotel, staff, caller=staff)

    assert list_roles(staff) == {}


def test_last_owner_cannot_leave(hotel, owner, staff):
    assert read_error(delete_member(hotel, owner)) == (422, "last_owner")


def test_last_owner_cannot_be_demoted(hotel, owner, staff):
    assert read_error(put_role(hotel, owner, "staff")) == (422, "last_owner")


def test_one_of_two_concurrently_leaving_owners_is_refused(hotel, owner):
    owners = [owner, add_member(hotel, "owner")]

    with ThreadPoolExecutor(2) as executor:
        responses = list(executor.map(lambda user: delete_member(hotel, user, caller=user), owners))

    assert sorted(response.status_code for response in responses) == [204, 422]


def test_removed_owner_cannot_rejoin_with_a_code_that_they_issued(hotel, owner):
    invite = create_invite(hotel, role="owner")
    delete_member(hotel, owner, caller=add_member(hotel, "owner"))

    assert read_error(post_acceptance(owner, invite)) == (422, "invalid_invite_code")


def test_role_cannot_be_given_to_a_non_member(hotel, non_member):
    assert read_error(put_role(hotel, non_member, "owner")) == (404, "not_found")
