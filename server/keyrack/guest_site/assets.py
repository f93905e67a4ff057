"""The stylesheets and the font. Browsers keep them for a year, so a link names their digest."""

import gzip
import hashlib
from dataclasses import dataclass
from functools import cache
from importlib.resources import files

from keyrack.core.errors import NotFoundError

FONT_NAME = "inter.ttf"
IMMUTABLE_HEADERS = {"Cache-Control": "public, max-age=31536000, immutable"}
ASSET_FILES = {
    FONT_NAME: files("fontpkg_inter") / "files" / "Inter[opsz,wght].ttf",
    **{file.name: file for file in (files(__package__) / "static").iterdir()},
}


@dataclass(frozen=True)
class Asset:
    media_type: str
    content: bytes
    # Compressed once, because compressing the font for each request would block the event loop.
    gzip_content: bytes
    digest: str


@cache
def load_asset(name: str) -> Asset:
    if name not in ASSET_FILES:
        raise NotFoundError("The asset was not found.")
    content = ASSET_FILES[name].read_bytes()
    return Asset(
        media_type="font/ttf" if name == FONT_NAME else "text/css",
        content=content,
        gzip_content=gzip.compress(content, compresslevel=6),
        digest=hashlib.sha256(content).hexdigest()[:12],
    )


def build_asset_path(name: str) -> str:
    return f"/site/assets/{name}?v={load_asset(name).digest}"
