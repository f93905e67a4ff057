from tests.support.access import OWNER_ONLY, PUBLIC, SIGNED_IN, AccessCase, build_property_query
from tests.support.hotel import create_hotel
from tests.support.team import INVITED_EMAIL, add_member, create_invite


def build_creation_request(hotel):
    return {"json": {"propertyId": hotel.id, "email": INVITED_EMAIL, "role": "staff"}}


def build_code_request(hotel):
    """The code belongs to a property of which no caller is a member."""
    invite = create_invite(create_hotel(add_member(hotel, "staff")))
    return {"json": {"inviteCode": invite["inviteCode"]}}


def build_invite_request(hotel):
    return {"path_params": {"id": create_invite(hotel)["id"]}}


def build_member_request(hotel):
    return {
        "path_params": {"userId": add_member(hotel, "staff").user_id},
        "params": {"propertyId": hotel.id},
    }


def build_role_request(hotel):
    return build_member_request(hotel) | {"json": {"role": "owner"}}


ACCESS_CASES = [
    AccessCase("GET /team", OWNER_ONLY, build_property_query()),
    AccessCase("POST /team/invites", OWNER_ONLY, build_creation_request),
    AccessCase("GET /team/invites/received", SIGNED_IN),
    AccessCase("POST /team/invites/preview", PUBLIC, build_code_request),
    AccessCase("POST /team/invites/accept", SIGNED_IN, build_code_request),
    AccessCase("POST /team/invites/{id}/resend", OWNER_ONLY, build_invite_request),
    AccessCase("DELETE /team/invites/{id}", OWNER_ONLY, build_invite_request),
    AccessCase("PUT /team/members/{userId}", OWNER_ONLY, build_role_request),
    AccessCase("DELETE /team/members/{userId}", OWNER_ONLY, build_member_request),
]
