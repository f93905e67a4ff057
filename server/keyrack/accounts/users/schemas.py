from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from keyrack.core.fields import BlankAsNone, Email, Language, Name, OneTimeCode
from keyrack.core.schemas import Schema

Password = Annotated[str, Field(min_length=1, max_length=200, repr=False)]
NewPassword = Annotated[str, Field(min_length=8, max_length=200, repr=False)]


class SignInRequest(Schema):
    email: Email
    password: Password
    invite_code: Annotated[OneTimeCode | None, BlankAsNone] = None


class SignUpRequest(Schema):
    email: Email
    password: NewPassword
    display_name: Name
    language: Language = "en"
    invite_code: Annotated[OneTimeCode | None, BlankAsNone] = None


class ResetCodeRequest(Schema):
    email: Email


class PasswordResetRequest(Schema):
    email: Email
    reset_code: OneTimeCode
    new_password: NewPassword


class RefreshTokenRequest(Schema):
    refresh_token: Annotated[str, Field(max_length=1000, repr=False)]


class UserResponse(Schema):
    id: UUID
    email: str
    display_name: str
    language: Language
    created_at: datetime


class SessionResponse(Schema):
    access_token: str
    refresh_token: str
    user: UserResponse


class AccountUpdate(Schema):
    display_name: Name | None = None
    language: Language | None = None


class PasswordChangeRequest(Schema):
    current_password: Password
    new_password: NewPassword


class EmailCodeRequest(Schema):
    new_email: Email
    current_password: Password


class EmailChangeRequest(Schema):
    new_email: Email
    email_code: OneTimeCode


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
