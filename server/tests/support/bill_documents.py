"""Requests for a bill's PDF, and readers of its text and payment code."""

from io import BytesIO

import pypdfium2
import zxingcpp
from PIL import Image

PROFILE_FIELDS = {
    "companyName": "Vila Jezero d.o.o.",
    "street": "Župančičeva 12",
    "town": "4260 Bled",
    "vatId": "SI12345678",
    "iban": "SI56263300012039086",
    "accommodationVatPct": "9.5",
}


def put_profile(hotel, **fields):
    return hotel.owner.put("/billing-profile", {"propertyId": hotel.id, **fields})


def save_profile(hotel, **fields):
    put_profile(hotel, **PROFILE_FIELDS | fields).raise_for_status()


def build_logo_file(size=(1200, 600), exif=None):
    output = BytesIO()
    Image.new("1", size).save(output, "PNG", exif=exif)
    return output.getvalue()


def build_logo_request(hotel, content=None):
    files = {"file": ("logo.png", content or build_logo_file())}
    return {"params": {"propertyId": hotel.id}, "files": files}


def load_pdf(hotel, reservation, name="bill", **params):
    response = hotel.owner.get(f"/reservations/{reservation['id']}/{name}.pdf", params)
    return pypdfium2.PdfDocument(response.raise_for_status().content)


def read_pdf_text(pdf):
    return " ".join(word for page in pdf for word in page.get_textpage().get_text_bounded().split())


def decode_payment_codes(pdf):
    """Return the fields of each QR code on the last page, rendered at 216 dpi."""
    codes = zxingcpp.read_barcodes(pdf[len(pdf) - 1].render(scale=3).to_pil())
    return [code.text.split("\n") for code in codes]
