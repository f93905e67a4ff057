from tests.support.clients import ApiClient, read_body, sign_up_user

INVITED_EMAIL = "ana@example.com"


def post_invite(hotel, **fields):
    body = {"propertyId": hotel.id, "email": INVITED_EMAIL, "role": "staff", **fields}
    return hotel.owner.post("/team/invites", body)


def create_invite(hotel, **fields):
    return read_body(post_invite(hotel, **fields))


def post_acceptance(client, invite):
    return client.post("/team/invites/accept", {"inviteCode": invite["inviteCode"]})


def add_member(hotel, role):
    """Return the client of a new user who has accepted an invite with `role`."""
    anonymous = ApiClient(hotel.owner.http_client, hotel.owner.clock)
    member = sign_up_user(anonymous, "member@example.com", "Nina Vidmar")
    read_body(post_acceptance(member, create_invite(hotel, email="member@example.com", role=role)))
    return member


def list_roles(client):
    """Return the role of the client's user by property id."""
    return {item["id"]: item["role"] for item in read_body(client.get("/properties"))["items"]}


def delete_member(hotel, member, caller=None):
    return (caller or hotel.owner).delete(
        f"/team/members/{member.user_id}", {"propertyId": hotel.id}
    )
