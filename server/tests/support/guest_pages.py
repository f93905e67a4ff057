"""Readers of guest pages."""

import hashlib
from base64 import b64decode

from lxml import html

from tests.support.bill_documents import build_logo_request


def parse_page(response, expected_status_code=200):
    assert response.status_code == expected_status_code, response.text
    return html.fromstring(response.text)


def read_page_text(response, expected_status_code=200):
    """Return the body's text, with each run of white space as one space."""
    return " ".join(" ".join(parse_page(response, expected_status_code).body.itertext()).split())


def read_form_errors(response):
    """Return the error text of each field, by its name."""
    elements = parse_page(response, 422).find_class("field-error")
    return {element.get("id").removesuffix("-error"): element.text for element in elements}


def store_logo(hotel):
    """Return the digest in the logo's URL."""
    hotel.owner.put("/billing-profile/logo", **build_logo_request(hotel)).raise_for_status()
    logo_png = b64decode(hotel.load_resource("/billing-profile")["logoUri"].partition(",")[2])
    return hashlib.sha256(logo_png).hexdigest()[:16]
