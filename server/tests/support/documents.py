from functools import cache
from io import BytesIO

from PIL import Image

from dev.server.sample_documents.identities import Identity, build_mrz_lines
from dev.server.sample_documents.pages import draw_page
from dev.server.sample_documents.photos import Conditions, photograph_page
from tests.support.clients import read_body

PASSPORT = Identity()
PASSPORT_GUEST = {
    "firstName": "Anna Maria",
    "lastName": "Gruber",
    "birthDate": "1988-03-14",
    "sex": "F",
    "nationality": "AT",
    "addressCountry": None,
    "documentType": "passport",
    "documentNumber": "U4821730",
}
# The examples of ICAO 9303, parts 4 to 6.
ICAO_EXAMPLES = {
    "TD3": "P<UTOERIKSSON<<ANNA<MARIA<<<<<<<<<<<<<<<<<<< "
    "L898902C36UTO7408122F1204159ZE184226B<<<<<10",
    "TD1": "I<UTOD231458907<<<<<<<<<<<<<<< 7408122F1204159UTO<<<<<<<<<<<6 "
    "ERIKSSON<<ANNA<MARIA<<<<<<<<<<",
    "TD2": "I<UTOERIKSSON<<ANNA<MARIA<<<<<<<<<<< D231458907UTO7408122F1204159<<<<<<<6",
}


def build_mrz_text(**fields):
    return "\n".join(build_mrz_lines(Identity(**fields)))


@cache
def take_photo(identity=PASSPORT, **conditions):
    return photograph_page(draw_page(identity), Conditions(**conditions))


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_blank_image(size=(64, 48), image_format="JPEG", **options):
    return encode_image(Image.new("L", size, 255), image_format, **options)


def build_files(content):
    return {"file": ("document.jpg", content, "image/jpeg")}


def post_photo(hotel, content):
    data = {"propertyId": hotel.id}
    return hotel.owner.post("/document-scans", data=data, files=build_files(content))


def post_mrz_text(hotel, mrz_text):
    parts = {"propertyId": (None, hotel.id), "mrzText": (None, mrz_text)}
    return hotel.owner.post("/document-scans", files=parts)


def put_copy(hotel, guest, content):
    return hotel.owner.put(f"/guests/{guest['id']}/document-copy", files=build_files(content))


def store_copy(hotel, guest):
    return read_body(put_copy(hotel, guest, create_blank_image()))


def list_stored_files(settings):
    return list(settings.storage_directory.glob("document-copies/*/*"))
