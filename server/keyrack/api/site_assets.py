from typing import Annotated

from fastapi import Path, Request, Response

from keyrack.api.common.dependencies import RecordId, RequestSession
from keyrack.api.common.guest_pages import create_guest_router
from keyrack.guest_site.assets import IMMUTABLE_HEADERS, load_asset
from keyrack.guest_site.brand import load_logo

static_router = create_guest_router(tag="guest pages", prefix="/site", holds_slot=False)
logo_router = create_guest_router(tag="guest pages", prefix="/site")


@static_router.get(
    "/assets/{name}",
    response_class=Response,
    responses={200: {"content": {"text/css": {}, "font/ttf": {}}}},
)
async def get_site_asset(name: Annotated[str, Path(max_length=50)], request: Request) -> Response:
    asset = load_asset(name)
    headers = IMMUTABLE_HEADERS | {"Vary": "Accept-Encoding"}
    if "gzip" not in request.headers.get("Accept-Encoding", ""):
        return Response(asset.content, media_type=asset.media_type, headers=headers)
    headers["Content-Encoding"] = "gzip"
    return Response(asset.gzip_content, media_type=asset.media_type, headers=headers)


@logo_router.get(
    "/logos/{id}/{digest}.png",
    response_class=Response,
    responses={200: {"content": {"image/png": {}}}},
)
async def get_site_logo(
    property_id: RecordId,
    digest: Annotated[str, Path(pattern="^[0-9a-f]+$", max_length=16)],
    session: RequestSession,
) -> Response:
    logo_png = await load_logo(session, property_id, digest)
    return Response(logo_png, media_type="image/png", headers=IMMUTABLE_HEADERS)
