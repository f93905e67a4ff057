"""Runs a write once per Idempotency-Key header."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Header, Request
from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert

from keyrack.access.dependency import Access, RequestAccess
from keyrack.core.errors import ApiError
from keyrack.core.schemas import Schema
from keyrack.idempotency.models import IdempotencyKey

KEY_LIFETIME = timedelta(hours=24)

INSERT_KEY = insert(IdempotencyKey)
CLAIM_KEY = (
    INSERT_KEY.on_conflict_do_update(
        index_elements=[IdempotencyKey.user_id, IdempotencyKey.key],
        set_={
            "request_digest": INSERT_KEY.excluded.request_digest,
            "encrypted_response": None,
            "expires_at": INSERT_KEY.excluded.expires_at,
        },
        where=IdempotencyKey.expires_at <= bindparam("now"),
    )
    .returning(IdempotencyKey)
    .execution_options(dml_strategy="orm")
)


class IdempotencyKeyReusedError(ApiError):
    code = "idempotency_key_reused"


@dataclass(frozen=True)
class Idempotency:
    access: Access
    path: str
    key: str | None

    async def run_once[Result: Schema](
        self, body: Schema, result_type: type[Result], write: Callable[[], Awaitable[Result]]
    ) -> Result:
        """Return the result of `write`, or the stored result of the first request with this key.

        The key is stored in the write's transaction, so a refused write leaves it unused.
        """
        if self.key is None:
            return await write()

        cipher = self.access.context.cipher
        request_json = body.model_dump_json(exclude_unset=True)
        request_digest = cipher.compute_digest(f"{self.path} {request_json}".encode())
        stored_key = await claim_key(self.access, self.key, request_digest)
        if stored_key.request_digest != request_digest:
            raise IdempotencyKeyReusedError("Idempotency-Key was used with a different request.")
        if stored_key.encrypted_response is not None:
            return result_type.model_validate_json(
                cipher.decrypt_bytes(stored_key.encrypted_response)
            )

        result = await write()
        stored_key.encrypted_response = cipher.encrypt_text(result.model_dump_json())
        return result


async def claim_key(access: Access, key: str, request_digest: str) -> IdempotencyKey:
    """Insert the key or return its stored row. The insert waits for a concurrent duplicate."""
    now = access.context.get_current_time()
    parameters = {
        "user_id": access.user.id,
        "key": key,
        "request_digest": request_digest,
        "expires_at": now + KEY_LIFETIME,
        "now": now,
    }
    claimed_key = await access.session.scalar(CLAIM_KEY, parameters)
    return claimed_key or await access.session.get_one(IdempotencyKey, (access.user.id, key))


async def read_idempotency_key(
    request: Request,
    access: RequestAccess,
    key: Annotated[
        str | None, Header(alias="Idempotency-Key", min_length=1, max_length=200)
    ] = None,
) -> Idempotency:
    return Idempotency(access, request.url.path, key)


RequestIdempotency = Annotated[Idempotency, Depends(read_idempotency_key)]
