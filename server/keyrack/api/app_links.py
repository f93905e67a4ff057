from typing import Annotated

from fastapi import APIRouter, Path
from fastapi.responses import HTMLResponse

from keyrack.api.common.access import PUBLIC
from keyrack.core.app_links.links import LinkedResource, render_link_page
from keyrack.core.fields import Language

router = APIRouter(prefix="/open", tags=["app links"])

# The page's URL can hold an invite code.
PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'",
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
}


@router.get("/{resource}/{identifier}", response_class=HTMLResponse, dependencies=[PUBLIC])
async def open_app_link(
    resource: LinkedResource,
    identifier: Annotated[str, Path(pattern=r"^[A-Za-z0-9-]{1,64}$")],
    language: Language = "en",
) -> HTMLResponse:
    """Serve a page that opens `keyrack://<resource>/<identifier>`. It reads no stored data."""
    page = render_link_page(f"keyrack://{resource}/{identifier}", language)
    return HTMLResponse(page, headers=PAGE_HEADERS)
