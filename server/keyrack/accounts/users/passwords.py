"""Password hashing, off the event loop."""

import asyncio
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

# Argon2id with the parameters that OWASP recommends: 19 MiB, 2 iterations, 1 lane.
PASSWORD_CONTEXT = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19 * 1024, argon2__rounds=2, argon2__parallelism=1
)

# The worker count bounds the memory that simultaneous sign-ins use.
HASHING_EXECUTOR = ThreadPoolExecutor(max_workers=2, thread_name_prefix="password-hashing")


async def hash_password(password: str) -> str:
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(HASHING_EXECUTOR, PASSWORD_CONTEXT.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """With `password_hash=None`, take as long as a real verification and return False."""
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(
        HASHING_EXECUTOR, PASSWORD_CONTEXT.verify, password, password_hash
    )
