"""Stops a server with the wrong key, such as after a restore, before it encrypts data with it."""

from cryptography.fernet import InvalidToken
from sqlalchemy import select

from keyrack.core.database import create_blocking_engine
from keyrack.core.encryption import Cipher
from keyrack.core.errors import StartupError
from keyrack.core.settings import Settings
from keyrack.guests.models import Guest


def check_encryption_key(settings: Settings) -> None:
    with create_blocking_engine(settings.database_url.get_secret_value()).connect() as connection:
        ciphertext = connection.scalar(select(Guest.encrypted_document_number).limit(1))
    if ciphertext is None:
        return
    try:
        Cipher(settings.encryption_key.get_secret_value()).decrypt_bytes(ciphertext)
    except InvalidToken:
        raise StartupError("ENCRYPTION_KEY does not decrypt the data at DATABASE_URL.") from None
