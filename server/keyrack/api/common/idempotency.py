"""Runs a write once per Idempotency-Key header.

A route opts in with `dependencies=[RUN_ONCE]`, on a router whose `route_class` is IdempotentRoute.
The key is stored in the write's transaction, so a refused write leaves it unused.
"""

import hashlib
import json
from collections.abc import Callable, Coroutine
from http import HTTPStatus
from typing import Annotated, Any, NamedTuple

from fastapi import Depends, Header, Request, Response, params
from fastapi.routing import APIRoute
from starlette.datastructures import UploadFile

from keyrack.accounts.access.caller import Caller, PropertyAccess
from keyrack.accounts.access.permissions import Permission
from keyrack.api.common.access import SignedInCaller
from keyrack.core.errors import ApiError
from keyrack.core.idempotency import claim_key, store_response

CHUNK_SIZE_BYTES = 256 * 1024


class IdempotencyKeyReusedError(ApiError):
    code = "idempotency_key_reused"


class RepeatedRequestError(Exception):
    """Skips the route's function. `content` is the response to the first request."""

    def __init__(self, content: bytes) -> None:
        self.content = content


class Claim(NamedTuple):
    caller: Caller
    key: str


async def claim_request_key(
    request: Request,
    caller: SignedInCaller,
    key: Annotated[
        str | None, Header(alias="Idempotency-Key", min_length=1, max_length=200)
    ] = None,
) -> None:
    assert isinstance(request.scope["route"], IdempotentRoute)
    if key is None:
        return
    context = caller.context
    request_digest = context.cipher.compute_digest(await hash_request(request))
    stored_key = await claim_key(
        caller.session, caller.user.id, key, request_digest, context.get_current_time()
    )
    if stored_key is None:
        request.state.idempotency_claim = Claim(caller, key)
        return

    assert stored_key.encrypted_response is not None
    content = context.cipher.decrypt_bytes(stored_key.encrypted_response)
    if content and stored_key.property_id and stored_key.permission:
        PropertyAccess(caller, Permission(stored_key.permission)).get_scope(stored_key.property_id)
    if stored_key.request_digest != request_digest:
        raise IdempotencyKeyReusedError(
            "Idempotency-Key was used with a different request.",
            first_response=json.loads(content) if content else None,
        )
    raise RepeatedRequestError(content)


RUN_ONCE = Depends(claim_request_key)


async def hash_request(request: Request) -> bytes:
    digest = hashlib.sha256(f"{request.method} {request.url.path}?{request.url.query} ".encode())
    # A form is hashed by its fields, because each attempt has another multipart boundary.
    if is_form_route(request.scope["route"]):
        for name, value in (await request.form()).multi_items():
            digest.update(name.encode())
            if isinstance(value, UploadFile):
                while chunk := await value.read(CHUNK_SIZE_BYTES):
                    digest.update(chunk)
                await value.seek(0)
            else:
                digest.update(value.encode())
    else:
        digest.update(await request.body())
    return digest.digest()


def is_form_route(route: APIRoute) -> bool:
    return route.body_field is not None and isinstance(route.body_field.field_info, params.Form)


async def complete_claim(claim: Claim, response: Response) -> None:
    caller, key = claim
    scope = next(iter(caller.granted_scopes), None)
    await store_response(
        caller.session,
        caller.user.id,
        key,
        caller.context.cipher.encrypt_bytes(bytes(response.body)),
        property_id=scope.property.id if scope else None,
        permission=scope.route_permission if scope else None,
    )


class IdempotentRoute(APIRoute):
    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_request_once(request: Request) -> Response:
            try:
                response = await handle_request(request)
            except RepeatedRequestError as error:
                status_code = self.status_code or HTTPStatus.OK
                return Response(error.content, status_code, media_type="application/json")
            # The request's transaction commits after this function returns.
            if claim := getattr(request.state, "idempotency_claim", None):
                await complete_claim(claim, response)
            return response

        return handle_request_once
