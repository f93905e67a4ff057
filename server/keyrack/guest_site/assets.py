"""The stylesheets and the font. Browsers keep them for a year, so a link names their digest."""

import gzip
import hashlib
from dataclasses import dataclass
from functools import cache
from importlib.resources import files

from keyrack.core.errors import NotFoundError

# A subset of Inter; fonts/README.md has the commands that build it.
FONT_NAME = "inter-latin.woff2"
IMMUTABLE_HEADERS = {"Cache-Control": "public, max-age=31536000, immutable"}
ASSET_FILES = {
    FONT_NAME: files(__package__) / "fonts" / FONT_NAME,
    **{file.name: file for file in (files(__package__) / "static").iterdir()},
}


@dataclass(frozen=True)
class Asset:
    media_type: str
    content: bytes
    gzip_content: bytes
    digest: str


@cache
def load_asset(name: str) -> Asset:
    if name not in ASSET_FILES:
        raise NotFoundError("The asset was not found.")
    content = ASSET_FILES[name].read_bytes()
    return Asset(
        media_type="font/woff2" if name == FONT_NAME else "text/css",
        content=content,
        gzip_content=gzip.compress(content),
        digest=hashlib.sha256(content).hexdigest()[:12],
    )


def build_asset_path(name: str) -> str:
    return f"/site/assets/{name}?v={load_asset(name).digest}"
