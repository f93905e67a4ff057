"""Mail clients do not link `keyrack://` addresses, so mail links to a page that opens one."""

from typing import Literal

from keyrack.core.settings import Settings
from keyrack.locales.schemas import Language

LinkedResource = Literal["invites", "reservations"]


def build_app_link(
    settings: Settings, resource: LinkedResource, identifier: str, language: Language
) -> str:
    """Return the public URL of the page that opens `keyrack://<resource>/<identifier>`."""
    return settings.build_public_url(f"/open/{resource}/{identifier}?language={language}")
