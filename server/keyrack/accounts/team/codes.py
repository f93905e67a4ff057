"""Invite codes: 60 random bits in Crockford's Base32, such as `7KQM-2XHD-9RTB`."""

import secrets

from keyrack.core.encryption import Cipher

ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
GROUP_COUNT = 3
GROUP_LENGTH = 4
# Maps the letters that resemble a digit to that digit, and removes separators.
NORMALIZATION_TABLE = str.maketrans("OIL", "011", "- ")


def generate_invite_code() -> str:
    return "-".join(
        "".join(secrets.choice(ALPHABET) for _ in range(GROUP_LENGTH)) for _ in range(GROUP_COUNT)
    )


def compute_code_digest(cipher: Cipher, invite_code: str) -> str:
    return cipher.compute_digest(invite_code.upper().translate(NORMALIZATION_TABLE).encode())
