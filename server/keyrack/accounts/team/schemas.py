from datetime import datetime
from uuid import UUID

from pydantic import Field

from keyrack.core.schemas import Schema
from keyrack.models.properties import Role


class InviteResponse(Schema):
    id: UUID
    email: str
    role: Role
    expires_at: datetime
    expired: bool
    is_undeliverable: bool = Field(description="The mail with the code could not be sent.")


class IssuedInvite(InviteResponse):
    invite_code: str = Field(description="Returned only here. The server stores its digest.")
    invite_url: str


class InvitePreview(Schema):
    property_id: UUID
    property_name: str
    inviter_name: str
    email: str
    role: Role


class MemberResponse(Schema):
    user_id: UUID
    display_name: str
    email: str
    role: Role
    last_owner: bool = Field(description="The last owner cannot be demoted or removed.")
