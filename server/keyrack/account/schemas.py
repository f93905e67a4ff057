from uuid import UUID

from pydantic import Field

from keyrack.auth.schemas import NewPassword, Password
from keyrack.core.fields import Name
from keyrack.core.schemas import Schema
from keyrack.locales.schemas import Language


class AccountUpdate(Schema):
    display_name: Name | None = None
    language: Language | None = None


class PasswordChangeRequest(Schema):
    current_password: Password
    new_password: NewPassword


class AccountDeletionRequest(Schema):
    current_password: Password


class AffectedProperty(Schema):
    id: UUID
    name: str
    reservation_count: int
    other_member_count: int


class AccountDeletionPreview(Schema):
    deleted_properties: list[AffectedProperty] = Field(description="Have no other owner.")
    retained_properties: list[AffectedProperty] = Field(description="Have another owner.")
