"""Encoding of access tokens and derivation of refresh tokens."""

import hmac
from datetime import timedelta
from uuid import UUID

import jwt

from keyrack.core.context import AppContext
from keyrack.core.errors import UnauthorizedError
from keyrack.models.users import DeviceSession

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
SIGNING_ALGORITHM = "HS256"


def load_signing_key(context: AppContext) -> jwt.Key:
    return jwt.Key.load(context.settings.secret_key.get_secret_value(), SIGNING_ALGORITHM)


def encode_access_token(context: AppContext, device_session: DeviceSession) -> str:
    claims = {
        "sub": str(device_session.user_id),
        "sid": str(device_session.id),
        "exp": context.get_current_time() + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(claims, load_signing_key(context), SIGNING_ALGORITHM)


def decode_access_token(context: AppContext, access_token: str) -> UUID:
    """Return the id of the token's DeviceSession."""
    try:
        claims = jwt.decode(
            access_token,
            load_signing_key(context),
            algorithms=[SIGNING_ALGORITHM],
            # PyJWT would compare `exp` with the system clock instead of the context's clock.
            options={"require": ["exp", "sid"], "verify_exp": False},
        )
    except jwt.InvalidTokenError:
        raise UnauthorizedError("The access token is invalid.") from None
    if claims["exp"] <= context.get_current_time().timestamp():
        raise UnauthorizedError("The access token has expired.")
    return UUID(claims["sid"])


def derive_next_refresh_token(context: AppContext, refresh_token: str) -> str:
    """Derive the successor of `refresh_token`, so that a retry gets it without its storage."""
    secret_key = context.settings.secret_key.get_secret_value()
    return hmac.digest(secret_key.encode(), f"refresh:{refresh_token}".encode(), "sha256").hex()
