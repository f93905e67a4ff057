"""Renders a guest page. Pages have no script and no cookie, and load nothing from another host."""

import hashlib
from base64 import b64encode
from dataclasses import dataclass, field, replace
from http import HTTPStatus
from typing import Self
from urllib.parse import urlencode

from jinja2 import Environment, PackageLoader, StrictUndefined
from starlette.responses import HTMLResponse, RedirectResponse

from keyrack.core.fields import GuestLanguage
from keyrack.guest_site.assets import build_asset_path
from keyrack.guest_site.brand import Brand
from keyrack.guest_site.language import LANGUAGE_NAMES, Translator

LANGUAGE_PARAMETER = "lang"
# Any other status is shown as an invalid request or as a server error.
ERROR_NAMES_BY_STATUS = {403: "forbidden", 404: "notFound", 429: "rateLimited", 503: "unavailable"}

ENVIRONMENT = Environment(
    loader=PackageLoader(__package__),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
    auto_reload=False,
)


def build_content_security_policy(inline_style: str) -> str:
    style_digest = b64encode(hashlib.sha256(inline_style.encode()).digest()).decode()
    return (
        f"default-src 'none'; style-src 'self' 'sha256-{style_digest}'; font-src 'self'; "
        "img-src 'self' data:; form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    )


@dataclass(frozen=True)
class Page:
    """What a request decides about its response. Templates receive it as `page`."""

    # The path of PUBLIC_URL without its last slash. It is empty unless a proxy adds a prefix.
    root_path: str
    path: str
    query: tuple[tuple[str, str], ...]
    # From the `lang` parameter.
    chosen_language: GuestLanguage | None
    default_language: GuestLanguage
    brand: Brand = field(default_factory=Brand)

    @property
    def language(self) -> GuestLanguage:
        return self.chosen_language or self.default_language

    @property
    def translator(self) -> Translator:
        return Translator(self.language)

    def apply_brand(self, brand: Brand, default_language: GuestLanguage | None = None) -> Self:
        return replace(
            self, brand=brand, default_language=default_language or self.default_language
        )

    def build_url(self, path: str, /, **query: object) -> str:
        """Return a URL of this site that keeps the chosen language. None values are omitted."""
        values = {LANGUAGE_PARAMETER: self.chosen_language, **query}
        query_string = urlencode(
            {name: value for name, value in values.items() if value is not None}, doseq=True
        )
        return f"{self.root_path}{path}{'?' if query_string else ''}{query_string}"

    def build_asset_url(self, name: str) -> str:
        return self.root_path + build_asset_path(name)

    def build_language_url(self, language: GuestLanguage) -> str:
        query = [item for item in self.query if item[0] != LANGUAGE_PARAMETER]
        return f"{self.root_path}{self.path}?{urlencode([*query, (LANGUAGE_PARAMETER, language)])}"

    def render_template(
        self,
        template_name: str,
        /,
        *,
        status_code: int = HTTPStatus.OK,
        is_indexable: bool = False,
        **values: object,
    ) -> HTMLResponse:
        translator = self.translator
        brand_style = f":root{{--brand:{self.brand.color}}}"
        content = ENVIRONMENT.get_template(template_name).render(
            page=self,
            t=translator.translate,
            translator=translator,
            language_names=LANGUAGE_NAMES,
            brand_style=brand_style,
            **values,
        )
        headers = {
            "Content-Language": self.language,
            "Content-Security-Policy": build_content_security_policy(brand_style),
            "X-Robots-Tag": "all" if is_indexable else "noindex",
        }
        return HTMLResponse(content, status_code, headers)

    def render_error(self, status_code: int) -> HTMLResponse:
        """Name no property and no cause, so that all missing pages look the same."""
        default_name = "invalid" if status_code < HTTPStatus.INTERNAL_SERVER_ERROR else "internal"
        error_name = ERROR_NAMES_BY_STATUS.get(status_code, default_name)
        return self.render_template("error.html", status_code=status_code, error_name=error_name)

    def redirect_to(self, path: str, /, **query: object) -> RedirectResponse:
        """Answer a successful POST, so that a reload does not repeat it."""
        return RedirectResponse(self.build_url(path, **query), HTTPStatus.SEE_OTHER)
