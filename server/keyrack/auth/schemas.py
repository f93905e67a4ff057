from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from keyrack.core.fields import Email, Name
from keyrack.core.schemas import Schema

Password = Annotated[str, Field(min_length=1, max_length=200, repr=False)]
NewPassword = Annotated[str, Field(min_length=8, max_length=200, repr=False)]


class SignInRequest(Schema):
    email: Email
    password: Password


class SignUpRequest(Schema):
    email: Email
    password: NewPassword
    display_name: Name


class RefreshTokenRequest(Schema):
    refresh_token: Annotated[str, Field(max_length=1000, repr=False)]


class UserResponse(Schema):
    id: UUID
    email: str
    display_name: str
    created_at: datetime


class SessionResponse(Schema):
    access_token: str
    refresh_token: str
    user: UserResponse
