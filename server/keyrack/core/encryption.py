"""Encryption of stored secrets, and hashing of random tokens."""

import hashlib
import hmac
from base64 import urlsafe_b64encode

from cryptography.fernet import Fernet


class Cipher:
    """Authenticated encryption and keyed hashing under keys derived from ENCRYPTION_KEY."""

    def __init__(self, encryption_key: str) -> None:
        fernet_key = hmac.digest(encryption_key.encode(), b"encryption", "sha256")
        self._fernet = Fernet(urlsafe_b64encode(fernet_key))
        self._digest_key = hmac.digest(encryption_key.encode(), b"digest", "sha256")

    def encrypt_bytes(self, plaintext: bytes) -> bytes:
        return self._fernet.encrypt(plaintext)

    def decrypt_bytes(self, ciphertext: bytes) -> bytes:
        return self._fernet.decrypt(ciphertext)

    def encrypt_text(self, plaintext: str) -> bytes:
        return self.encrypt_bytes(plaintext.encode())

    def decrypt_text(self, ciphertext: bytes) -> str:
        return self.decrypt_bytes(ciphertext).decode()

    def compute_digest(self, value: bytes) -> str:
        """Hash a guessable value, so that it can be compared but not recovered without the key."""
        return hmac.digest(self._digest_key, value, "sha256").hex()


def hash_token(token: str) -> str:
    """Hash a long random token for storage."""
    return hashlib.sha256(token.encode()).hexdigest()
