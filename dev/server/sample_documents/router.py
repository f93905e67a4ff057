"""The photos that the browser preview's camera takes."""

from functools import cache
from typing import Literal

from fastapi import APIRouter, Response

from dev.server.sample_documents.identities import Identity
from dev.server.sample_documents.pages import draw_page
from dev.server.sample_documents.photos import Conditions, photograph_page

type PhotoName = Literal["passport", "id-card", "expired-passport", "blurred-passport"]

IDENTITIES: dict[PhotoName, Identity] = {
    "passport": Identity(),
    "id-card": Identity(
        format="TD1",
        document_code="ID",
        issuer="D<<",
        surname="HOFFMANN",
        given_names="LENA",
        number="L01X00T47",
        nationality="D<<",
        birth_date="910702",
        sex="<",
    ),
    "expired-passport": Identity(
        given_names="FELIX", number="P7710254", birth_date="851130", sex="M", expiry_date="210131"
    ),
    "blurred-passport": Identity(),
}

router = APIRouter(prefix="/dev/document-photos", include_in_schema=False)


@cache
def render_photo(name: PhotoName) -> bytes:
    conditions = Conditions(
        coverage=0.62,
        rotation_degrees=-2,
        tilt_degrees=(-8, 4),
        blur_sigma=12 if name == "blurred-passport" else 0.8,
    )
    return photograph_page(draw_page(IDENTITIES[name]), conditions)


@router.get("/{name}")
def get_document_photo(name: PhotoName) -> Response:
    return Response(render_photo(name), media_type="image/jpeg")
